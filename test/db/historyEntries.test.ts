import {
  findHistoryEntry,
  HISTORY_PAGE_SIZE,
  listHistoryPage,
  saveHistoryEntry,
  type HistoryCursor,
  type HistoryFilter,
  type HistoryPage,
} from '@/lib/db/historyEntries';
import type { SqlExecutor } from '@/lib/db/sqlExecutor';

import { createMemoryDatabase } from '../support/memoryDatabase';
import { insertScanEntry, insertTestVehicle } from '../support/vehicleFixtures';

const ALL_ENTRIES: HistoryFilter = { vehicleId: 'vehicle-1', kind: 'all' };

/** A vehicle with one snapshot entry for each of `timestamps`. */
async function createHistory(timestamps: number[]) {
  const database = await createMemoryDatabase();
  const { id: vehicleId } = await insertTestVehicle(database);
  for (const [index, createdAt] of timestamps.entries()) {
    const entry = { id: `snapshot-${index}`, vehicleId, createdAt };
    await saveHistoryEntry(database, { ...entry, kind: 'snapshot', summary: { quantities: [] } });
  }
  return database;
}

async function listAllIds(executor: SqlExecutor, filter = ALL_ENTRIES) {
  const ids: string[] = [];
  let cursor: HistoryCursor | null = null;
  do {
    const page: HistoryPage = await listHistoryPage(executor, filter, cursor);
    ids.push(...page.entries.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

function createEqualTimestamps(count: number) {
  return new Array<number>(count).fill(1000);
}

test('the newest entry comes first', async () => {
  const database = await createHistory([20, 30, 10]);
  expect(await listAllIds(database)).toEqual(['snapshot-1', 'snapshot-0', 'snapshot-2']);
});

test('paging lists each entry once when all timestamps are equal', async () => {
  const timestamps = createEqualTimestamps(HISTORY_PAGE_SIZE * 2 + 1);
  const expectedIds = timestamps.map((_, index) => `snapshot-${index}`);
  const ids = await listAllIds(await createHistory(timestamps));
  expect(ids.sort()).toEqual(expectedIds.sort());
});

test('a full last page has no cursor', async () => {
  const database = await createHistory(createEqualTimestamps(HISTORY_PAGE_SIZE));
  expect((await listHistoryPage(database, ALL_ENTRIES, null)).nextCursor).toBeNull();
});

test('a new entry does not shift the next page', async () => {
  const database = await createHistory(createEqualTimestamps(HISTORY_PAGE_SIZE + 1));
  const { nextCursor } = await listHistoryPage(database, ALL_ENTRIES, null);
  await insertScanEntry(database, 'vehicle-1', { createdAt: 2000 });
  const { entries } = await listHistoryPage(database, ALL_ENTRIES, nextCursor);
  expect(entries.map(({ id }) => id)).toEqual(['snapshot-0']);
});

test('a kind filter excludes the other kinds', async () => {
  const database = await createHistory([10]);
  await insertScanEntry(database, 'vehicle-1');
  expect(await listAllIds(database, { ...ALL_ENTRIES, kind: 'snapshot' })).toEqual(['snapshot-0']);
});

test('the entries of another vehicle are excluded', async () => {
  const database = await createHistory([10]);
  await insertTestVehicle(database, { id: 'vehicle-2' });
  await insertScanEntry(database, 'vehicle-2');
  expect(await listAllIds(database)).toEqual(['snapshot-0']);
});

test.each(['all', 'scan'] as const)('a page of kind %s is an index seek', async (kind) => {
  const database = await createHistory([]);
  const selectRows = jest.spyOn(database, 'selectRows');
  await listHistoryPage(database, { ...ALL_ENTRIES, kind }, { createdAt: 10, id: 'entry' });
  const [sql = '', values] = selectRows.mock.calls[0] ?? [];
  const plan = await database.selectRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, values);
  expect(plan.map(({ detail }) => detail)).toEqual([
    expect.stringMatching(/^SEARCH .* USING INDEX .*created_at/),
  ]);
});

test('an unknown id finds no entry', async () => {
  expect(await findHistoryEntry(await createHistory([10]), 'unknown')).toBeNull();
});
