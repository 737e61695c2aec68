import { createDatabase } from '@/lib/db/database';
import type { SqlExecutor } from '@/lib/db/sqlExecutor';
import { listVehicles } from '@/lib/db/vehicles';

import {
  createMemoryDatabase,
  createSqlJsExecutor,
  openSqlJsDatabase,
} from '../support/memoryDatabase';
import { insertScanEntry, insertTestVehicle } from '../support/vehicleFixtures';

async function insertThenReject(transaction: SqlExecutor) {
  await insertTestVehicle(transaction, { id: 'rolled-back' });
  throw new Error('Task failed');
}

describe('createDatabase', () => {
  it('flushes each commit with synchronous = EXTRA', async () => {
    const database = await createMemoryDatabase();

    expect(await database.selectRows('PRAGMA synchronous')).toEqual([{ synchronous: 3 }]);
  });

  it('commits a transaction whose task resolves', async () => {
    const database = await createMemoryDatabase();

    await database.runTransaction((transaction) => insertTestVehicle(transaction));

    expect(await listVehicles(database)).toHaveLength(1);
  });

  it('rolls back a transaction whose task rejects', async () => {
    const database = await createMemoryDatabase();

    await expect(database.runTransaction(insertThenReject)).rejects.toThrow('Task failed');

    expect(await listVehicles(database)).toEqual([]);
  });

  it('keeps a concurrent statement out of a transaction that rolls back', async () => {
    const database = await createMemoryDatabase();

    await Promise.allSettled([
      database.runTransaction(insertThenReject),
      insertTestVehicle(database, { id: 'concurrent' }),
    ]);

    expect(await listVehicles(database)).toMatchObject([{ id: 'concurrent' }]);
  });

  it('enforces foreign keys', async () => {
    const database = await createMemoryDatabase();

    await expect(insertScanEntry(database, 'missing')).rejects.toThrow('FOREIGN KEY');
  });

  it('opens the connection again after a failed attempt', async () => {
    const openConnection = jest
      .fn<Promise<SqlExecutor>, []>()
      .mockRejectedValueOnce(new Error('Database is locked'))
      .mockResolvedValue(createSqlJsExecutor(await openSqlJsDatabase()));
    const database = createDatabase(openConnection);

    await expect(listVehicles(database)).rejects.toThrow('Database is locked');

    expect(await listVehicles(database)).toEqual([]);
  });
});

describe('subscribeToWrites', () => {
  async function createObservedDatabase() {
    const database = await createMemoryDatabase();
    const listener = jest.fn();
    return { database, listener, removeListener: database.subscribeToWrites(listener) };
  }

  it('reports a transaction once', async () => {
    const { database, listener } = await createObservedDatabase();
    await database.runTransaction(async (transaction) => {
      await insertTestVehicle(transaction, { id: 'first' });
      await insertTestVehicle(transaction, { id: 'second' });
    });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not report a read', async () => {
    const { database, listener } = await createObservedDatabase();
    await listVehicles(database);
    expect(listener).not.toHaveBeenCalled();
  });

  it('does not call a removed listener', async () => {
    const { database, listener, removeListener } = await createObservedDatabase();
    removeListener();
    await insertTestVehicle(database);
    expect(listener).not.toHaveBeenCalled();
  });
});
