import type { ModuleKind } from '../catalog/diagnostics/moduleKinds';
import type { RecordLocation } from '../catalog/coding/recordDefinition';
import type { SqlExecutor } from './sqlExecutor';

/** The car and module that bytes were read from. A field is null when it was not reported. */
export interface ModuleIdentity {
  vin: string | null;
  partNumber: string | null;
  softwareVersion: string | null;
}

export interface StoredRecord {
  record: RecordLocation;
  rawHex: string;
}

/** With `unfinishedWrite` the bytes are what an interrupted write left, and may be corrupt. */
export type BackupReason = 'firstWrite' | 'moduleChanged' | 'valuesChanged' | 'unfinishedWrite';

/** The records of one module at one time. */
export interface Backup {
  id: string;
  vehicleId: string;
  moduleAddress: string;
  moduleKind: ModuleKind;
  identity: ModuleIdentity;
  records: StoredRecord[];
  reason: BackupReason;
  createdAt: number;
}

interface BackupRow extends Omit<Backup, 'identity' | 'records'> {
  identityJson: string;
  recordsJson: string;
}

export async function insertBackup(executor: SqlExecutor, backup: Backup): Promise<void> {
  const { id, vehicleId, moduleAddress, moduleKind, identity, records, reason, createdAt } = backup;
  await executor.runStatement(
    `INSERT INTO backups
       (id, vehicle_id, module_address, module_kind, identity_json, records_json, reason, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      vehicleId,
      moduleAddress,
      moduleKind,
      JSON.stringify(identity),
      JSON.stringify(records),
      reason,
      createdAt,
    ],
  );
}

/** Lists the newest first, in insertion order, which a change of the phone's date cannot affect. */
export async function listBackups(executor: SqlExecutor, vehicleId: string): Promise<Backup[]> {
  const rows = await executor.selectRows<BackupRow>(
    `SELECT id, vehicle_id AS vehicleId, module_address AS moduleAddress, module_kind AS moduleKind,
       identity_json AS identityJson, records_json AS recordsJson, reason, created_at AS createdAt
     FROM backups WHERE vehicle_id = ? ORDER BY rowid DESC`,
    [vehicleId],
  );
  return rows.map(({ identityJson, recordsJson, ...row }) => ({
    ...row,
    identity: JSON.parse(identityJson) as ModuleIdentity,
    records: JSON.parse(recordsJson) as StoredRecord[],
  }));
}
