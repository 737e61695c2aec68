import { runObd } from '../../dev/obd/runObd';
import { startSimulatorServer } from '../simulator/tcpServer';
import { applyUsedCarCondition } from '../simulator/usedCarConditions';

const TEST_TIMEOUT_MS = 60_000;

test(
  'check-used-car prints one line for each finding',
  async () => {
    const server = await startSimulatorServer('golf', 'genuine');
    applyUsedCarCondition(server.car, 'rollback');
    const lines: object[] = [];
    const commandArguments = [
      'check-used-car',
      '--tcp',
      `${server.host}:${server.port}`,
      '--make',
      'volkswagen',
    ];
    const exitCode = await runObd(commandArguments, (line) => lines.push(line));
    await server.close();

    const passedIds = ['recentClear', 'airbag', 'vin', 'faults', 'service', 'battery', 'dpf'];
    expect(exitCode).toBe(0);
    expect(lines).toMatchObject([
      { checkId: 'mileage', result: 'flagged' },
      ...passedIds.map((checkId) => ({ checkId, result: 'passed' })),
    ]);
  },
  TEST_TIMEOUT_MS,
);
