import type { ProcedureBinding } from '../../../catalog/procedures/procedureBinding';
import type { RecordDefinition } from '../../../catalog/coding/recordDefinition';
import { describeError } from '../../../i18n/describeError';
import { encodeSensorIds } from '../../../protocol/maker/toyotaSensorIds';
import { listRequiredConfirmations } from '../../coding/writePreconditions';
import { writeRecord, type RecordWriteRequest } from '../../coding/writeRecord';
import type { WriteResult } from '../../coding/writeRequest';
import type { ActiveRun } from '../activeRun';
import { INPUT_LIMITS } from '../inputSchemas';
import { ProcedureError } from '../procedureError';

/** A cancel counts until the first record is about to change. After that, all are written. */
function writeOneRecord(
  activeRun: ActiveRun,
  record: RecordDefinition,
  createBytes: RecordWriteRequest['createBytes'],
): Promise<WriteResult> {
  const { context, request } = activeRun;
  return writeRecord(context, {
    connection: request.connection,
    vehicle: request.vehicle,
    confirmations: listRequiredConfirmations(request).filter((confirmation) =>
      request.confirmations.includes(confirmation),
    ),
    record,
    createBytes(currentBytes) {
      if (activeRun.progress.isCancellable) activeRun.control.assertRequestIsCurrent();
      activeRun.updateProgress({ isCancellable: false });
      return createBytes(currentBytes);
    },
  });
}

/** A refused record fails the run like a failed one. A `ProcedureError` keeps its own reason. */
function convertRefusalToResult(error: unknown): WriteResult {
  if (error instanceof ProcedureError) throw error;
  return { outcome: 'failed', failure: describeError(error).kind };
}

async function writeRecords(
  activeRun: ActiveRun,
  records: readonly RecordDefinition[],
  createBytes: RecordWriteRequest['createBytes'],
): Promise<void> {
  let isPartlyWritten = false;
  for (const record of records) {
    const { outcome, failure } = await writeOneRecord(activeRun, record, createBytes).catch(
      convertRefusalToResult,
    );
    isPartlyWritten ||= outcome === 'verified' || outcome === 'unfinished';
    if (record === records.at(-1)) activeRun.startStep('verify');
    // The read-back has decided the write, so a link failure here only leaves older readings.
    await activeRun.readCurrentValues().catch(() => undefined);
    if (failure) throw new ProcedureError({ kind: 'error', code: failure, isPartlyWritten });
  }
}

export function writeCounters(
  activeRun: ActiveRun,
  { records }: ProcedureBinding<'counterWrite'>,
): Promise<void> {
  return writeRecords(activeRun, records, (bytes) => bytes.fill(0));
}

/** `writeRecord` refuses a list of another length, so the sensor count cannot change. */
export function writeSensorIds(
  activeRun: ActiveRun,
  { sensorRecord }: ProcedureBinding<'sensorIdWrite'>,
): Promise<void> {
  const { sensorIds = [] } = activeRun.request.input;
  return writeRecords(activeRun, [sensorRecord], () => encodeSensorIds(sensorIds));
}

export function writeBattery(
  activeRun: ActiveRun,
  { record, byteOffsets, technologyCodes }: ProcedureBinding<'batteryWrite'>,
): Promise<void> {
  const { battery } = activeRun.request.input;
  if (!battery) throw new TypeError('input.battery is undefined');
  const serialNumber = battery.serialNumber.padEnd(INPUT_LIMITS.maxSerialLength);
  return writeRecords(activeRun, [record], (bytes) => {
    bytes.set([battery.capacityAh], byteOffsets.capacity);
    bytes.set([technologyCodes[battery.technology]], byteOffsets.technology);
    bytes.set(new TextEncoder().encode(serialNumber), byteOffsets.serialNumber);
    return bytes;
  });
}
