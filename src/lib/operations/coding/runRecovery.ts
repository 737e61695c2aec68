import { getSettingId } from '../../catalog/coding/settingDefinition';
import type { ModuleIdentity } from '../../db/backups';
import { listOpenRows, type JournalRow, type WriteOrigin } from '../../db/writeJournal';
import { describeError, type ErrorKind } from '../../i18n/describeError';
import { formatHex, parseHex } from '../../protocol/hex';
import type { ConnectedVehicle } from '../connection/connectedCar';
import type { OperationContext } from '../operationContext';
import { assertNoOpenRow, commitAfterWrite, getJournalState, supersedeOpenRows } from './journal';
import { listWritableFields } from './protocols/writeProtocols';
import { readMatchingRecords } from './readMatchingRecords';
import {
  applyTarget,
  listStepFields,
  planRecovery,
  type Recovery,
  type RecoveryStep,
} from './recoveryPlan';
import { writeRecord } from './writeRecord';
import type { WriteRequest, WriteResult } from './writeRequest';

/** `interrupted`: some records were written, and the others are unchanged. */
export type RecoveryResult = WriteResult | { outcome: 'interrupted'; failure: ErrorKind };

function replacesCorruptBytes(
  { record, beforeHex }: RecoveryStep,
  openRows: readonly JournalRow[],
): boolean {
  return openRows.some(
    (row) => row.record.id === record.id && getJournalState(row, beforeHex) === 'open',
  );
}

function writeStep(
  context: OperationContext,
  request: WriteRequest & { origin: WriteOrigin; expectedIdentity: ModuleIdentity },
  { record, field, afterHex }: RecoveryStep,
): Promise<WriteResult> {
  const byteCount = parseHex(afterHex).length;
  return writeRecord(context, {
    ...request,
    // `expectedIdentity` is stricter than any identity guard.
    record: { ...record, identityGuard: {}, length: { min: byteCount, max: byteCount } },
    createBytes: (currentBytes) => applyTarget(afterHex, currentBytes, field),
  });
}

async function writeSteps(
  context: OperationContext,
  request: WriteRequest,
  recovery: Recovery,
): Promise<RecoveryResult> {
  const steps = await planRecovery(request, recovery);
  const [firstStep, ...laterSteps] = steps;
  if (!firstStep) return { outcome: 'unchanged', failure: null };
  const openRows = await listOpenRows(context.database, recovery.vehicleId);
  const origin: WriteOrigin = {
    writeId: context.createUuid(),
    action: steps.some((step) => replacesCorruptBytes(step, openRows)) ? 'repair' : recovery.action,
    settingId: recovery.setting && getSettingId(recovery.setting),
    stepCount: steps.length,
  };
  const stepRequest = { ...request, origin, expectedIdentity: recovery.identity };

  const firstResult = await writeStep(context, stepRequest, firstStep);
  if (firstResult.failure) return firstResult;
  // The car has changed by now, so a refusal becomes a result instead of a rejection.
  for (const step of laterSteps) {
    const { outcome, failure } = await writeStep(context, stepRequest, step).catch(
      (error: unknown): WriteResult => ({ outcome: 'failed', failure: describeError(error).kind }),
    );
    if (outcome === 'unfinished') return { outcome, failure };
    if (outcome === 'failed') return { outcome: 'interrupted', failure };
  }
  return { outcome: 'verified', failure: null };
}

/** Whether an unfinished write has left bits wrong that lie outside every writable field. */
async function hasUnrepairableBits(
  { database }: OperationContext,
  car: ConnectedVehicle,
  recovery: Recovery,
): Promise<boolean> {
  const openRows = await listOpenRows(database, recovery.vehicleId);
  const unfinishedTargets = recovery.targets.filter(
    ({ record }) =>
      listWritableFields(record.protocol) && openRows.some((row) => row.record.id === record.id),
  );
  const targets = await readMatchingRecords(car, recovery.identity, unfinishedTargets);
  return targets.some(({ record, rawHex, currentBytes }) => {
    const repairedBytes = listStepFields(recovery, record).reduce(
      (bytes, field) => applyTarget(rawHex, bytes, field),
      currentBytes,
    );
    return formatHex(repairedBytes) !== rawHex;
  });
}

/**
 * Writes each record that differs, and stops at the first write that is not verified. A rejection
 * means that no state-changing request was sent.
 */
export function runRecovery(
  context: OperationContext,
  request: WriteRequest,
  recovery: Recovery,
): Promise<RecoveryResult> {
  const { vehicleId, setting, targets } = recovery;
  return request.connection.runExclusive('write', async () => {
    if (setting) await assertNoOpenRow(context.database, vehicleId, setting.record.id);
    const isUnrepairable = await hasUnrepairableBits(context, request, recovery);
    const result = await writeSteps(context, request, recovery);
    // Only a complete recovery of whole records can close their open journal rows.
    if (result.failure || setting) return result;
    if (isUnrepairable) return { outcome: 'interrupted', failure: 'unrepairableRecord' };
    await commitAfterWrite(context.database, async (transaction) => {
      for (const { record } of targets) {
        await supersedeOpenRows(transaction, vehicleId, record.id);
      }
    });
    return result;
  });
}
