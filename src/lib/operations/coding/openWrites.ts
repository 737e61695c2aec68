import {
  listOpenRecordRows,
  listOpenRows,
  listWriteRows,
  type JournalRow,
} from '../../db/writeJournal';
import { formatHex } from '../../protocol/hex';
import type { ConnectedVehicle } from '../connection/connectedCar';
import type { OperationContext } from '../operationContext';
import { enqueueRecordAccess } from './enqueueRecordAccess';
import { commitJournalRow, getJournalState, supersedeOpenRows } from './journal';
import { readMatchingRecords } from './readMatchingRecords';

/** An open repair is not shown: the write that it repairs is still open, and has the intact bytes. */
export function omitRepairs(openRows: readonly JournalRow[]): JournalRow[] {
  return openRows.filter(({ action }) => action !== 'repair');
}

async function resolveRow(
  { database }: OperationContext,
  car: ConnectedVehicle,
  row: JournalRow,
): Promise<void> {
  const storedRecord = { record: row.record, rawHex: row.beforeHex };
  const [comparedRecord] = await readMatchingRecords(car, row.identity, [storedRecord]);
  if (!comparedRecord) return;
  const state = getJournalState(row, formatHex(comparedRecord.currentBytes));
  if (state === 'open') return;
  const failure = state === 'verified' ? null : row.failure;
  await database.runTransaction(async (transaction) => {
    await commitJournalRow(transaction, { ...row, state, failure });
    // A repair must not stay open without the write that it repairs.
    const openRows = await listOpenRecordRows(transaction, row.vehicleId, row.record.id);
    if (omitRepairs(openRows).length > 0) return;
    await supersedeOpenRows(transaction, row.vehicleId, row.record.id);
  });
}

/**
 * Reads the record of each open journal row, and closes the row if it holds the old or the new
 * bytes. Resolves to the ids of all writes that were open, the oldest first: each raises a prompt.
 */
export async function resolveOpenWrites(
  context: OperationContext,
  car: ConnectedVehicle,
): Promise<string[]> {
  // The row of a running write is open too, so the list waits for that write to end.
  const rows = await enqueueRecordAccess(car.connection, () =>
    listOpenRows(context.database, car.vehicle.id),
  );
  for (const row of rows) {
    // A row that cannot be checked stays open, and must still raise its prompt.
    await resolveRow(context, car, row).catch(() => undefined);
  }
  return [...new Set(omitRepairs(rows).map(({ writeId }) => writeId))];
}

/** Closes an unfinished write without changing the car, as after a workshop has recoded it. */
export function dismissOpenWrite({ database }: OperationContext, writeId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const { state, vehicleId, record } of await listWriteRows(transaction, writeId)) {
      if (state === 'open') await supersedeOpenRows(transaction, vehicleId, record.id);
    }
  });
}
