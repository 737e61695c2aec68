import {
  hasExpectedLength,
  getRecordLocation,
  matchesIdentityGuard,
  type RecordLocation,
} from '../../catalog/coding/recordDefinition';
import { listSettingRecords, listSettings } from '../../catalog/coding/settings';
import type { VehicleProfile } from '../../catalog/vehicles/vehicleProfile';
import {
  insertBackup,
  listBackups,
  type Backup,
  type BackupReason,
  type StoredRecord,
} from '../../db/backups';
import { getKnownRecords, saveKnownRecord } from '../../db/knownRecords';
import type { ModuleIdentification } from '../../db/modules';
import type { SqlExecutor } from '../../db/sqlExecutor';
import { listOpenRows } from '../../db/writeJournal';
import { readOptional } from '../../protocol/errors';
import { formatHex } from '../../protocol/hex';
import { formatModuleAddress } from '../../protocol/moduleAddress';
import type { ModuleChannel } from '../diagnostics/moduleChannel';
import { isSameIdentity } from './moduleIdentity';
import { readStableBytes } from './readStableBytes';

type BackupCandidate = Omit<Backup, 'reason'>;

/**
 * Reads the module's other settings records for its backup. One that cannot be read is left out,
 * and gets a backup before its own first write.
 */
export async function readOtherRecords(
  channel: ModuleChannel,
  { vehicle, record }: { vehicle: VehicleProfile; record: RecordLocation },
  fields: ModuleIdentification,
): Promise<StoredRecord[]> {
  const otherRecords = listSettingRecords(listSettings(vehicle)).filter(
    (otherRecord) =>
      otherRecord.id !== record.id &&
      formatModuleAddress(otherRecord.address) === formatModuleAddress(record.address) &&
      matchesIdentityGuard(otherRecord, fields),
  );
  const storedRecords: StoredRecord[] = [];
  for (const otherRecord of otherRecords) {
    const bytes = await readOptional(() => readStableBytes(channel, otherRecord));
    if (!bytes || !hasExpectedLength(otherRecord, bytes)) continue;
    storedRecords.push({ record: getRecordLocation(otherRecord), rawHex: formatHex(bytes) });
  }
  return storedRecords;
}

async function findBackupReason(
  executor: SqlExecutor,
  { vehicleId, moduleAddress, identity, records }: BackupCandidate,
): Promise<BackupReason | null> {
  const backups = await listBackups(executor, vehicleId);
  const lastBackup = backups.find((backup) => backup.moduleAddress === moduleAddress);
  if (!lastBackup) return 'firstWrite';
  if (!isSameIdentity(identity, lastBackup.identity)) return 'moduleChanged';

  const knownHexById = await getKnownRecords(executor, vehicleId);
  const changedIds = records
    .filter(({ record, rawHex }) => knownHexById.get(record.id) !== rawHex)
    .map(({ record }) => record.id);
  if (changedIds.length === 0) return null;
  const openRows = await listOpenRows(executor, vehicleId);
  return openRows.some(({ record }) => changedIds.includes(record.id))
    ? 'unfinishedWrite'
    : 'valuesChanged';
}

/** Adds a backup if the module has none, or if `candidate` differs from its last known state. */
export async function saveBackupIfChanged(
  executor: SqlExecutor,
  candidate: BackupCandidate,
): Promise<void> {
  const reason = await findBackupReason(executor, candidate);
  if (!reason) return;
  await insertBackup(executor, { ...candidate, reason });
  for (const { record, rawHex } of candidate.records) {
    await saveKnownRecord(executor, candidate.vehicleId, record.id, rawHex);
  }
}
