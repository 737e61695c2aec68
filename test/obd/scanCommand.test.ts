import { runObd } from '../../dev/obd/runObd';
import { startSimulatorServer } from '../simulator/tcpServer';

const TEST_TIMEOUT_MS = 60_000;

interface ModuleLine {
  address?: string;
}

test.each([
  ['golf', ['--make', 'volkswagen'], '7E0', 'Engine', ['P0401', 'P0671']],
  ['prius', ['--make', 'toyota'], '7E2', 'Hybrid control', ['P0571']],
  ['bmwE90', ['--make', 'bmw'], '6F1/12', 'Engine', ['4A5E', '4A6E', '480A']],
  ['pathfinder', ['--make', 'nissan'], '7E1', 'Gearbox', ['P0725', 'U1000', 'P1722']],
  ['f150', ['--make', 'ford'], '726', 'Body', ['U3003']],
  ['golf', [], '7E0', 'Engine', ['P0401', 'P0671']],
] as const)(
  'scan of %s with %j prints the faults of %s',
  async (carId, makeArguments, address, name, expectedCodes) => {
    const server = await startSimulatorServer(carId, 'genuine');
    const lines: ModuleLine[] = [];
    const exitCode = await runObd(
      ['scan', '--tcp', `${server.host}:${server.port}`, ...makeArguments],
      (line) => lines.push(line),
    );
    await server.close();

    expect(exitCode).toBe(0);
    expect(lines.find((line) => line.address === address)).toMatchObject({
      name,
      status: 'faults',
      faults: expectedCodes.map((code) => ({ code })),
    });
  },
  TEST_TIMEOUT_MS,
);
