import {
  getRecordLocation,
  hasExpectedLength,
  matchesIdentityGuard,
  type RecordDefinition,
} from '../../catalog/coding/recordDefinition';
import type { ModuleIdentity, StoredRecord } from '../../db/backups';
import type { ModuleIdentification } from '../../db/modules';
import type { JournalRow, WriteOrigin } from '../../db/writeJournal';
import { areBytesEqual } from '../../protocol/bytes';
import { formatHex } from '../../protocol/hex';
import { formatModuleAddress } from '../../protocol/moduleAddress';
import { createModuleChannel, type ModuleChannel } from '../diagnostics/moduleChannel';
import { createExpiringCheck } from '../expiringCheck';
import type { OperationContext } from '../operationContext';
import { enqueueRecordAccess } from './enqueueRecordAccess';
import { commitJournalRow } from './journal';
import { readOtherRecords, saveBackupIfChanged } from './moduleBackup';
import {
  assertKnownPartNumber,
  assertSameIdentity,
  createIdentity,
  IDENTITY_FIELD_IDS,
  listGuardFieldIds,
  readModuleFields,
} from './moduleIdentity';
import { readStableBytes } from './readStableBytes';
import { sendAndVerifyWrite } from './sendAndVerifyWrite';
import { assertWritePreconditions } from './writePreconditions';
import { WriteRefusedError } from './writeRefusedError';
import type { WriteRequest, WriteResult } from './writeRequest';
import { keepSessionOpen, runInWriteSession } from './writeSession';

export interface RecordWriteRequest extends WriteRequest {
  record: RecordDefinition;
  /** Returns the new record, of the same length. It can throw to refuse the write. */
  createBytes: (currentBytes: Uint8Array) => Uint8Array;
  /** The default is one step of a procedure, which adds no history entry. */
  origin?: WriteOrigin;
  /** Set when the new bytes were read from a module earlier. */
  expectedIdentity?: ModuleIdentity;
}

async function verifyModuleIdentity(
  { database }: OperationContext,
  request: RecordWriteRequest,
  fields: ModuleIdentification,
): Promise<ModuleIdentity> {
  const { record, expectedIdentity } = request;
  const identity = createIdentity(request, fields);
  if (expectedIdentity) assertSameIdentity(identity, expectedIdentity);
  if (!matchesIdentityGuard(record, fields)) {
    throw new WriteRefusedError(
      'unknownModuleVersion',
      `${JSON.stringify(fields)} does not match the identityGuard of record ${record.id}`,
    );
  }
  if (identity.vin === null) await assertKnownPartNumber(database, request, identity.partNumber);
  return identity;
}

async function readCurrentBytes(
  channel: ModuleChannel,
  record: RecordDefinition,
): Promise<Uint8Array> {
  const bytes = await readStableBytes(channel, record);
  if (hasExpectedLength(record, bytes)) return bytes;
  throw new WriteRefusedError(
    'unknownModuleVersion',
    `Record ${record.id} has ${bytes.length} bytes; expected ${JSON.stringify(record.length)}`,
  );
}

/** Returns null when the record needs no change. */
function createJournalRow(
  { clock, createUuid }: OperationContext,
  { vehicle, record, createBytes, origin }: RecordWriteRequest,
  identity: ModuleIdentity,
  oldBytes: Uint8Array,
): JournalRow | null {
  const newBytes = createBytes(oldBytes.slice());
  if (newBytes.length !== oldBytes.length) {
    throw new RangeError(
      `createBytes returned ${newBytes.length} bytes; expected ${oldBytes.length}`,
    );
  }
  if (areBytesEqual(newBytes, oldBytes)) return null;
  return {
    ...(origin ?? { writeId: createUuid(), action: 'procedure', settingId: null, stepCount: 1 }),
    id: createUuid(),
    vehicleId: vehicle.id,
    record: getRecordLocation(record),
    identity,
    beforeHex: formatHex(oldBytes),
    afterHex: formatHex(newBytes),
    state: 'open',
    failure: null,
    createdAt: clock.getTimeMs(),
  };
}

function commitBackupAndJournal(
  { database, createUuid }: OperationContext,
  row: JournalRow,
  otherRecords: readonly StoredRecord[],
): Promise<void> {
  const { vehicleId, record, identity, createdAt } = row;
  return database.runTransaction(async (transaction) => {
    await saveBackupIfChanged(transaction, {
      id: createUuid(),
      vehicleId,
      moduleAddress: formatModuleAddress(record.address),
      moduleKind: record.moduleKind,
      identity,
      records: [{ record, rawHex: row.beforeHex }, ...otherRecords],
      createdAt,
    });
    await commitJournalRow(transaction, row);
  });
}

async function runWriteSteps(
  context: OperationContext,
  request: RecordWriteRequest,
): Promise<WriteResult> {
  const { record, onProgress } = request;
  const { protocol } = record;
  onProgress?.('checking');
  const assertPreconditions = createExpiringCheck(context.clock, () =>
    assertWritePreconditions(request),
  );
  await assertPreconditions();
  const fieldIds = [...IDENTITY_FIELD_IDS, ...listGuardFieldIds(record.identityGuard)];
  const fields = await readModuleFields(request, record, fieldIds);
  const channel = createModuleChannel(request, record.address);

  return runInWriteSession(channel, protocol, async () => {
    const identity = await verifyModuleIdentity(context, request, fields);
    const currentBytes = await readCurrentBytes(channel, record);
    const row = createJournalRow(context, request, identity, currentBytes);
    if (!row) return { outcome: 'unchanged', failure: null };

    onProgress?.('backingUp');
    const otherRecords = await readOtherRecords(channel, request, fields);
    // The system can have suspended the app since the first check.
    await assertPreconditions();
    await keepSessionOpen(channel, { protocol, clock: context.clock }, () =>
      commitBackupAndJournal(context, row, otherRecords),
    );
    return sendAndVerifyWrite(context, channel, row, { onProgress, assertPreconditions });
  });
}

/**
 * The only way to change a record in a car (docs/write-safety.md). The caller holds the
 * connection's lock. A rejection means that no state-changing request was sent.
 */
export async function writeRecord(
  context: OperationContext,
  request: RecordWriteRequest,
): Promise<WriteResult> {
  const { connection } = request;
  if (!connection.getState().activity) {
    throw new Error('writeRecord must be called inside connection.runExclusive');
  }
  return enqueueRecordAccess(connection, () => runWriteSteps(context, request));
}
