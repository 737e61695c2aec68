import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';

import { parseArguments } from '../../dev/obd/parseArguments';
import { runObd } from '../../dev/obd/runObd';
import { CARS } from '../simulator/cars';
import { startSimulatorServer } from '../simulator/tcpServer';

async function runConnect(port: number) {
  const lines: object[] = [];
  const exitCode = await runObd(['connect', '--tcp', `127.0.0.1:${port}`], (line) =>
    lines.push(line),
  );
  return { exitCode, lines };
}

async function runAgainstServer(handleSocket: (socket: Socket) => void) {
  const server = createServer(handleSocket).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const result = await runConnect(port);
  await once(server.close(), 'close');
  return { ...result, port };
}

describe('connect', () => {
  it('prints the adapter and the car', async () => {
    const server = await startSimulatorServer('golf', 'genuine');
    const result = await runConnect(server.port);
    await server.close();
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
    expect(await runConnect(port)).toMatchObject({
      exitCode: 1,
      lines: [{ error: { code: 'connectionFailed' } }],
    });
  });
});

describe('parseArguments', () => {
  it.each([
    [['--make', ' Škoda '], 'skoda'],
    [['--make', 'VW'], 'volkswagen'],
    [['--make=MINI'], 'mini'],
    [[], 'other'],
  ])('reads %j as make %s', (args, make) => {
    expect(parseArguments(['connect', '--tcp', 'host:1', ...args]).vehicle.make).toBe(make);
  });

  it.each([
    ['erase --tcp host:1', 'Command "erase"'],
    ['connect', '--tcp ""'],
    ['connect --tcp host:70000', '--tcp "host:70000"'],
    ['connect --tcp host:1 --make volkswagon', '--make "volkswagon"'],
    ['connect --tcp host:1 --year 18', '--year "18"'],
    ['connect --tcp host:1 --colour red', '--colour'],
  ])('rejects "%s"', (commandLine, message) => {
    expect(() => parseArguments(commandLine.split(' '))).toThrow(message);
  });
});
