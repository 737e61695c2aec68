import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';

import { CARS } from '../../simulator/cars';
import { startSimulatorServer } from '../../simulator/tcpServer';
import { runCommandOnSimulator, runObdCommand } from './runObdCommand';

async function runAgainstServer(handleSocket: (socket: Socket) => void) {
  const server = createServer(handleSocket).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const result = await runObdCommand(port, ['connect']);
  await once(server.close(), 'close');
  return { ...result, port };
}

describe('connect', () => {
  it('prints the adapter and the car', async () => {
    const server = await startSimulatorServer('golf', 'genuine');
    const result = await runCommandOnSimulator(server, ['connect']);
    expect(result).toMatchObject({
      exitCode: 0,
      lines: [
        {
          adapter: { kind: 'thirdParty', firmware: 'ELM327 v1.4b' },
          protocol: 'can11Bit500k',
          vin: CARS.golf.vin,
          batteryVoltage: 12.6,
        },
      ],
    });
  });

  it('fails when the adapter closes the socket', async () => {
    const result = await runAgainstServer((socket) => socket.on('data', () => socket.destroy()));
    expect(result).toMatchObject({ exitCode: 1, lines: [{ error: { code: 'connectionLost' } }] });
  });

  it('fails when the server has stopped', async () => {
    const { port } = await runAgainstServer((socket) => socket.destroy());
    expect(await runObdCommand(port, ['connect'])).toMatchObject({
      exitCode: 1,
      lines: [{ error: { code: 'connectionFailed' } }],
    });
  });
});
