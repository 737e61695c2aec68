import { findSetting } from '../../catalog/coding/settings';
import { listWriteRows, type JournalRow } from '../../db/writeJournal';
import { groupBy } from '../../groupBy';
import type { OperationContext } from '../operationContext';
import type { Recovery } from './recoveryPlan';
import { runRecovery, type RecoveryResult } from './runRecovery';
import type { WriteRequest } from './writeRequest';

/**
 * A verified write of a setting is undone in that setting's bits only, which keeps later changes.
 * Any other write is undone in whole records. Returns null when `rows` changed nothing, and for a
 * repair, whose old bytes are corrupt.
 */
export function createUndo(rows: readonly JournalRow[]): Recovery | null {
  const appliedRows = rows.filter(({ state }) => state !== 'failed');
  const [firstRow] = appliedRows;
  if (!firstRow || firstRow.action === 'repair') return null;
  const { vehicleId, identity, settingId, state } = firstRow;
  // A record that was written field by field has several rows. The first has its original bytes.
  const targets = groupBy(appliedRows, ({ record }) => record.id).map(
    ([{ record, beforeHex }]) => ({ record, rawHex: beforeHex }),
  );
  const setting = state === 'verified' ? findSetting(settingId) : null;
  return { action: 'undo', vehicleId, identity, targets, setting: setting ?? null };
}

/** Restores what the write with `writeId` replaced, also when that write is unfinished. */
export async function undoWrite(
  context: OperationContext,
  request: WriteRequest & { writeId: string },
): Promise<RecoveryResult> {
  const undo = createUndo(await listWriteRows(context.database, request.writeId));
  return undo ? runRecovery(context, request, undo) : { outcome: 'unchanged', failure: null };
}
