import { deleteVehicle, listVehicles, updateVehicle } from '@/lib/db/vehicles';

import { createMemoryDatabase } from '../support/memoryDatabase';
import { insertScanEntry, insertTestVehicle } from '../support/vehicleFixtures';

describe('vehicles', () => {
  it('stores text that contains SQL unchanged', async () => {
    const database = await createMemoryDatabase();
    const vehicle = await insertTestVehicle(database, { nickname: "Dad's'); DROP TABLE vehicles" });

    expect(await listVehicles(database)).toEqual([
      { ...vehicle, lastScan: null, hasLiveData: false },
    ]);
  });

  it('lists the most recently added vehicle first', async () => {
    const database = await createMemoryDatabase();
    await insertTestVehicle(database, { id: 'older', createdAt: 1 });
    await insertTestVehicle(database, { id: 'newer', createdAt: 2 });

    expect(await listVehicles(database)).toMatchObject([{ id: 'newer' }, { id: 'older' }]);
  });

  it('lists a vehicle with its latest scan, also after the date was set back', async () => {
    const database = await createMemoryDatabase();
    const { id } = await insertTestVehicle(database);
    await insertScanEntry(database, id, { createdAt: 2000, faultCount: 2 });
    await insertScanEntry(database, id, { createdAt: 1000, faultCount: 1 });

    expect(await listVehicles(database)).toMatchObject([
      { lastScan: { createdAt: 1000, summary: { faultCount: 1 } } },
    ]);
  });

  it('finds the latest scan without a full scan of history_entries', async () => {
    const database = await createMemoryDatabase();
    const selectRows = jest.spyOn(database, 'selectRows');
    await listVehicles(database);

    const sql = selectRows.mock.calls[0]?.[0] ?? '';
    const planRows = await database.selectRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`);
    const scanSteps = planRows
      .map(({ detail }) => detail)
      .filter((step) => step.startsWith('SCAN'));

    expect(scanSteps).toEqual([expect.stringMatching(/^SCAN vehicles/)]);
  });

  it('updates only the given vehicle', async () => {
    const database = await createMemoryDatabase();
    const vehicle = await insertTestVehicle(database, { id: 'first' });
    await insertTestVehicle(database, { id: 'second' });

    await updateVehicle(database, 'first', { ...vehicle, year: 2015 });

    expect(await listVehicles(database)).toMatchObject([{ year: 2018 }, { year: 2015 }]);
  });

  it('cascades a deletion to the history of that vehicle only', async () => {
    const database = await createMemoryDatabase();
    await insertTestVehicle(database, { id: 'deleted' });
    await insertTestVehicle(database, { id: 'retained' });
    await insertScanEntry(database, 'deleted');
    await insertScanEntry(database, 'retained');

    await deleteVehicle(database, 'deleted');

    expect(await database.selectRows('SELECT vehicle_id FROM history_entries')).toEqual([
      { vehicle_id: 'retained' },
    ]);
  });
});
