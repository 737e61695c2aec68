import {
  findLastAdapter,
  wasMakerAdapterSeen,
  saveAdapter,
  type StoredAdapter,
} from '@/lib/db/adapters';

import { createMemoryDatabase } from '../support/memoryDatabase';

const ADAPTER: StoredAdapter = {
  id: 'ble:AA:01',
  name: "Ola's adapter",
  kind: 'thirdParty',
  firmware: 'ELM327 v1.4b',
  transport: 'ble',
  lastUsedAt: 1_800_000_000_000,
};

async function createDatabaseWithAdapters(...overrides: Partial<StoredAdapter>[]) {
  const database = await createMemoryDatabase();
  for (const fields of overrides) await saveAdapter(database, { ...ADAPTER, ...fields });
  return database;
}

it('finds no last adapter on a fresh install', async () => {
  expect(await findLastAdapter(await createDatabaseWithAdapters())).toBeNull();
});

it('finds the most recently used adapter', async () => {
  const database = await createDatabaseWithAdapters(
    { lastUsedAt: 1 },
    { id: 'ble:AA:02', lastUsedAt: 2 },
    {},
  );
  expect(await findLastAdapter(database)).toEqual(ADAPTER);
});

it('does not count a third-party adapter as a maker adapter', async () => {
  expect(await wasMakerAdapterSeen(await createDatabaseWithAdapters({}))).toBe(false);
});

it('keeps makerAdapterSeen after the same adapter fails a later test', async () => {
  const database = await createDatabaseWithAdapters({ kind: 'maker' }, { kind: 'unknown' });
  expect(await wasMakerAdapterSeen(database)).toBe(true);
});
