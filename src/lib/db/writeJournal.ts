import type { ModuleKind } from '../catalog/diagnostics/moduleKinds';
import type { RecordLocation } from '../catalog/coding/recordDefinition';
import type { SettingValue } from '../catalog/coding/settingDefinition';
import type { ErrorKind } from '../i18n/describeError';
import type { ModuleIdentity } from './backups';
import type { SqlExecutor, SqlValue } from './sqlExecutor';

/** `repair` is a restore or an undo that replaces what an unfinished write has corrupted. */
type WriteAction = 'setting' | 'restore' | 'undo' | 'repair' | 'procedure';

/** What the user asked for. Its journal rows share `writeId`, which is also its history entry's id. */
export interface WriteOrigin {
  writeId: string;
  action: WriteAction;
  /** Set when the write concerns one setting only. */
  settingId: string | null;
  /** How many journal rows complete the write. A restore can need several. */
  stepCount: number;
}

/**
 * - `open`: the request may have been sent, and the module is not known to hold either value.
 * - `verified`: the module holds `afterHex`.
 * - `failed`: the module holds `beforeHex`.
 * - `superseded`: it was open until the record was rewritten or the user chose to keep it as it is.
 */
export type JournalState = 'open' | 'verified' | 'failed' | 'superseded';

/** One write request. It is committed before the request is sent. */
export interface JournalRow extends WriteOrigin {
  id: string;
  vehicleId: string;
  record: RecordLocation;
  identity: ModuleIdentity;
  beforeHex: string;
  afterHex: string;
  state: JournalState;
  failure: ErrorKind | null;
  createdAt: number;
}

/** `interrupted` stopped midway, and unlike `unfinished` leaves no record in doubt. */
export type WriteOutcome = 'verified' | 'failed' | 'unfinished' | 'interrupted';

/** The history entry of a write, restore or undo. */
export interface WriteSummary extends Pick<WriteOrigin, 'action' | 'settingId'> {
  moduleKind: ModuleKind;
  outcome: WriteOutcome;
  /** Set with `settingId`. A value is null when the definition does not know it. */
  change: { oldValue: SettingValue | null; newValue: SettingValue | null } | null;
}

interface StoredJournalRow extends Omit<JournalRow, 'record' | 'identity'> {
  recordJson: string;
  identityJson: string;
}

async function selectJournalRows(
  executor: SqlExecutor,
  condition: string,
  values: readonly SqlValue[],
): Promise<JournalRow[]> {
  const rows = await executor.selectRows<StoredJournalRow>(
    `SELECT id, vehicle_id AS vehicleId, write_id AS writeId, action, setting_id AS settingId,
       step_count AS stepCount, record_json AS recordJson, identity_json AS identityJson,
       before_hex AS beforeHex, after_hex AS afterHex, state, failure, created_at AS createdAt
     FROM write_journal WHERE ${condition} ORDER BY rowid`,
    values,
  );
  return rows.map(({ recordJson, identityJson, ...row }) => ({
    ...row,
    record: JSON.parse(recordJson) as RecordLocation,
    identity: JSON.parse(identityJson) as ModuleIdentity,
  }));
}

/** The rows of one write, the oldest first. */
export function listWriteRows(executor: SqlExecutor, writeId: string): Promise<JournalRow[]> {
  return selectJournalRows(executor, 'write_id = ?', [writeId]);
}

/** The open rows of a vehicle, the oldest first. */
export function listOpenRows(executor: SqlExecutor, vehicleId: string): Promise<JournalRow[]> {
  return selectJournalRows(executor, "vehicle_id = ? AND state = 'open'", [vehicleId]);
}

export async function listOpenRecordRows(
  executor: SqlExecutor,
  vehicleId: string,
  recordId: string,
): Promise<JournalRow[]> {
  const openRows = await listOpenRows(executor, vehicleId);
  return openRows.filter(({ record }) => record.id === recordId);
}

/** Inserts `row`, or updates its state and failure when the id exists. */
export async function saveJournalRow(executor: SqlExecutor, row: JournalRow): Promise<void> {
  await executor.runStatement(
    `INSERT INTO write_journal (id, vehicle_id, write_id, action, setting_id, step_count,
       record_json, identity_json, before_hex, after_hex, state, failure, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET state = excluded.state, failure = excluded.failure`,
    [
      row.id,
      row.vehicleId,
      row.writeId,
      row.action,
      row.settingId,
      row.stepCount,
      JSON.stringify(row.record),
      JSON.stringify(row.identity),
      row.beforeHex,
      row.afterHex,
      row.state,
      row.failure,
      row.createdAt,
    ],
  );
}
