import { deleteAllRows } from '@/lib/db/deleteAllRows';

import { createMemoryDatabase } from '../support/memoryDatabase';
import { insertTestVehicle } from '../support/vehicleFixtures';

test('a later table without a cascade is emptied together with its parent', async () => {
  const database = await createMemoryDatabase();
  await insertTestVehicle(database);
  await database.executeScript(`
    CREATE TABLE notes (vehicle_id TEXT NOT NULL REFERENCES vehicles (id));
    INSERT INTO notes SELECT id FROM vehicles;
  `);
  await deleteAllRows(database);
  expect(await database.selectRows('SELECT 1 FROM notes UNION SELECT 1 FROM vehicles')).toEqual([]);
});
