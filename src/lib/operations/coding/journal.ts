import { decodeSetting } from '../../catalog/coding/settingDefinition';
import { findSetting } from '../../catalog/coding/settings';
import type { Database } from '../../db/database';
import { saveHistoryEntry } from '../../db/historyEntries';
import { saveKnownRecord } from '../../db/knownRecords';
import type { SqlExecutor } from '../../db/sqlExecutor';
import {
  listOpenRecordRows,
  listWriteRows,
  saveJournalRow,
  type JournalRow,
  type JournalState,
  type WriteOutcome,
  type WriteSummary,
} from '../../db/writeJournal';
import { parseHex } from '../../protocol/hex';
import { WriteRefusedError } from './writeRefusedError';

/** The state of `row` when its record holds `currentHex`. */
export function getJournalState(row: JournalRow, currentHex: string): JournalState {
  if (currentHex === row.afterHex) return 'verified';
  return currentHex === row.beforeHex ? 'failed' : 'open';
}

/** The outcome of the write that `rows` belong to. */
export function getWriteOutcome(rows: readonly JournalRow[]): WriteOutcome {
  if (rows.some(({ state }) => state === 'open')) return 'unfinished';
  if (rows.some(({ state }) => state === 'superseded')) return 'interrupted';
  const verifiedCount = rows.filter(({ state }) => state === 'verified').length;
  if (verifiedCount === 0) return 'failed';
  return verifiedCount === rows[0]?.stepCount ? 'verified' : 'interrupted';
}

function getSettingChange({ settingId, beforeHex, afterHex }: JournalRow): WriteSummary['change'] {
  const setting = findSetting(settingId);
  if (!setting) return null;
  return {
    oldValue: decodeSetting(setting, parseHex(beforeHex)),
    newValue: decodeSetting(setting, parseHex(afterHex)),
  };
}

/** Saves `row` with what follows from it: the record's last known bytes and the history entry. */
export async function commitJournalRow(transaction: SqlExecutor, row: JournalRow): Promise<void> {
  const { writeId, vehicleId, action, settingId, record, createdAt } = row;
  await saveJournalRow(transaction, row);
  if (row.state === 'verified') {
    await saveKnownRecord(transaction, vehicleId, record.id, row.afterHex);
  }
  // A procedure has a history entry of its own.
  if (action === 'procedure') return;
  const outcome = getWriteOutcome(await listWriteRows(transaction, writeId));
  await saveHistoryEntry(transaction, {
    id: writeId,
    vehicleId,
    kind: 'write',
    createdAt,
    summary: {
      action,
      moduleKind: record.moduleKind,
      settingId,
      outcome,
      change: getSettingChange(row),
    },
  });
}

/** A change of some bits keeps all the others, so it must not start from unverified bytes. */
export async function assertNoOpenRow(
  executor: SqlExecutor,
  vehicleId: string,
  recordId: string,
): Promise<void> {
  if ((await listOpenRecordRows(executor, vehicleId, recordId)).length === 0) return;
  throw new WriteRefusedError('unfinishedWrite', `Record ${recordId} has an open journal row`);
}

/** Closes the open rows of a record whose content has been rewritten or accepted. */
export async function supersedeOpenRows(
  transaction: SqlExecutor,
  vehicleId: string,
  recordId: string,
): Promise<void> {
  for (const row of await listOpenRecordRows(transaction, vehicleId, recordId)) {
    await commitJournalRow(transaction, { ...row, state: 'superseded' });
  }
}

/**
 * Runs `task` in a transaction and ignores its failure. The car has changed by then, so the caller
 * must still get its result. The journal rows stay open, and the next connection resolves them.
 */
export async function commitAfterWrite(
  database: Database,
  task: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
  await database.runTransaction(task).catch(() => undefined);
}
