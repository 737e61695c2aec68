import type { ModuleKind } from '../catalog/diagnostics/moduleKinds';
import type { SqlExecutor } from './sqlExecutor';

/** The module of each backup and of each open journal row. */
export interface RecoveryData {
  backups: ModuleKind[];
  unfinishedWrites: ModuleKind[];
}

/** What deleting a vehicle would lose. A null `vehicleId` selects every vehicle. */
export async function listRecoveryData(
  executor: SqlExecutor,
  vehicleId: string | null,
): Promise<RecoveryData> {
  async function selectModuleKinds(sql: string): Promise<ModuleKind[]> {
    const rows = await executor.selectRows<{ kind: ModuleKind }>(sql, [vehicleId]);
    return rows.map(({ kind }) => kind);
  }
  return {
    backups: await selectModuleKinds(
      'SELECT module_kind AS kind FROM backups WHERE vehicle_id = IFNULL(?, vehicle_id)',
    ),
    unfinishedWrites: await selectModuleKinds(
      `SELECT json_extract(record_json, '$.moduleKind') AS kind FROM write_journal
       WHERE state = 'open' AND vehicle_id = IFNULL(?, vehicle_id)`,
    ),
  };
}
