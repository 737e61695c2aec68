import { createDiagnosticsStore } from '@/lib/stores/diagnosticsStore';

import { connectSimulatedCar } from '../support/connectSimulatedCar';

test('a scan does not start during a procedure', async () => {
  const { connection } = await connectSimulatedCar({ link: 'instant' });
  const store = createDiagnosticsStore();
  const runScan = jest.fn();

  await connection.runExclusive('procedure', () =>
    store.getState().startTask({ kind: 'scan', vehicleId: 'vehicle-1' }, connection, runScan),
  );

  expect(runScan).not.toHaveBeenCalled();
  expect(store.getState().failure?.error).toMatchObject({ code: 'connectionBusy' });
});

test('a double tap runs one clear', async () => {
  const { connection } = await connectSimulatedCar({ link: 'instant' });
  const { startTask } = createDiagnosticsStore().getState();
  const runClear = jest.fn();
  const startClear = () =>
    startTask({ kind: 'clear', vehicleId: 'vehicle-1' }, connection, runClear);

  await Promise.all([startClear(), startClear()]);

  expect(runClear).toHaveBeenCalledTimes(1);
});
