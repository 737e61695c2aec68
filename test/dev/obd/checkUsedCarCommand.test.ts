import { startSimulatorServer } from '../../simulator/tcpServer';
import { applyUsedCarCondition } from '../../simulator/usedCarConditions';
import { runCommandOnSimulator } from './runObdCommand';

test('check-used-car prints one line for each finding', async () => {
  const server = await startSimulatorServer('golf', 'genuine');
  applyUsedCarCondition(server.car, 'rollback');
  const args = ['check-used-car', '--make', 'volkswagen'];
  const { exitCode, lines } = await runCommandOnSimulator(server, args);

  const passedIds = ['recentClear', 'airbag', 'vin', 'faults', 'service', 'battery', 'dpf'];
  expect(exitCode).toBe(0);
  expect(lines).toMatchObject([
    { checkId: 'mileage', result: 'flagged' },
    ...passedIds.map((checkId) => ({ checkId, result: 'passed' })),
  ]);
});
