import type { ModuleKind } from '../catalog/diagnostics/moduleKinds';
import type { QuantityId } from '../catalog/liveData/quantities';
import type { SqlExecutor } from './sqlExecutor';

/** What the picker needs to list a parameter. */
export interface ParameterSummary {
  id: string;
  quantity: QuantityId;
  moduleKind: ModuleKind;
}

/** Null when the vehicle has never had a selection. */
export async function findSelectedIds(
  executor: SqlExecutor,
  vehicleId: string,
): Promise<string[] | null> {
  const [row] = await executor.selectRows<{ json: string | null }>(
    'SELECT selected_ids_json AS json FROM live_parameters WHERE vehicle_id = ?',
    [vehicleId],
  );
  return row?.json ? (JSON.parse(row.json) as string[]) : null;
}

export function saveSelectedIds(
  executor: SqlExecutor,
  vehicleId: string,
  ids: readonly string[],
): Promise<void> {
  return executor.runStatement(
    `INSERT INTO live_parameters (vehicle_id, selected_ids_json) VALUES (?, ?)
     ON CONFLICT (vehicle_id) DO UPDATE SET selected_ids_json = excluded.selected_ids_json`,
    [vehicleId, JSON.stringify(ids)],
  );
}

/** Null unless parameters were saved under the same `cacheKey`. */
export async function findSupportedParameters(
  executor: SqlExecutor,
  vehicleId: string,
  cacheKey: string,
): Promise<ParameterSummary[] | null> {
  const [row] = await executor.selectRows<{ json: string }>(
    'SELECT supported_json AS json FROM live_parameters WHERE vehicle_id = ? AND cache_key = ?',
    [vehicleId, cacheKey],
  );
  return row ? (JSON.parse(row.json) as ParameterSummary[]) : null;
}

export function saveSupportedParameters(
  executor: SqlExecutor,
  vehicleId: string,
  cacheKey: string,
  parameters: readonly ParameterSummary[],
): Promise<void> {
  return executor.runStatement(
    `INSERT INTO live_parameters (vehicle_id, cache_key, supported_json) VALUES (?, ?, ?)
     ON CONFLICT (vehicle_id) DO UPDATE
     SET cache_key = excluded.cache_key, supported_json = excluded.supported_json`,
    [vehicleId, cacheKey, JSON.stringify(parameters)],
  );
}
