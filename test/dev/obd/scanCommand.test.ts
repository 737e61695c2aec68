import { startSimulatorServer } from '../../simulator/tcpServer';
import { runCommandOnSimulator } from './runObdCommand';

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
    const { exitCode, lines } = await runCommandOnSimulator(server, ['scan', ...makeArguments]);

    expect(exitCode).toBe(0);
    expect(lines.find((line) => 'address' in line && line.address === address)).toMatchObject({
      name,
      status: 'faults',
      faults: expectedCodes.map((code) => ({ code })),
    });
  },
);
