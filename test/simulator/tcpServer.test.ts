import { once } from 'node:events';
import { createConnection } from 'node:net';

import { startSimulatorServer } from './tcpServer';

test('the server answers an ELM327 command over TCP', async () => {
  const server = await startSimulatorServer('golf', 'genuine');
  const socket = createConnection(server.port, server.host).setEncoding('latin1');
  try {
    socket.write('ATI\r');
    expect(await once(socket, 'data')).toEqual(['ATI\rELM327 v1.4b\r\r>']);
  } finally {
    socket.destroy();
    await server.close();
  }
});
