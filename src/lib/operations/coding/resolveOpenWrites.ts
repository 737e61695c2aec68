import { listOpenRows, listWriteRows, type JournalRow } from '../../db/writeJournal';
import { formatHex } from '../../protocol/hex';
import type { OperationContext } from '../operationContext';
import { commitJournalRow, getJournalState } from './journal';
import { readMatchingRecords } from './readMatchingRecords';
import type { ConnectedVehicle } from './writeRequest';

async function resolveRow(
  { database }: OperationContext,
  car: ConnectedVehicle,
  row: JournalRow,
): Promise<void> {
  const storedRecord = { record: row.record, rawHex: row.beforeHex };
  for (const { currentBytes } of await readMatchingRecords(car, row.identity, [storedRecord])) {
    const state = getJournalState(row, formatHex(currentBytes));
    const failure = state === 'verified' ? null : row.failure;
    await database.runTransaction((transaction) =>
      commitJournalRow(transaction, { ...row, state, failure }),
    );
  }
}

/**
 * Reads the record of each open journal row, and closes the row if it holds the old or the new
 * bytes. Resolves to the ids of all writes that were open, the oldest first: each raises a prompt.
 */
export async function resolveOpenWrites(
  context: OperationContext,
  car: ConnectedVehicle,
): Promise<string[]> {
  const rows = await listOpenRows(context.database, car.vehicle.id);
  for (const row of rows) {
    // A row that cannot be checked stays open, and must still raise its prompt.
    await resolveRow(context, car, row).catch(() => undefined);
  }
  return [...new Set(rows.map(({ writeId }) => writeId))];
}

/** Closes an unfinished write without changing the car, such as after a garage has recoded it. */
export function dismissOpenWrite({ database }: OperationContext, writeId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const row of await listWriteRows(transaction, writeId)) {
      if (row.state === 'open')
        await commitJournalRow(transaction, { ...row, state: 'superseded' });
    }
  });
}
