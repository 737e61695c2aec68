import type { ModuleKind } from '../catalog/diagnostics/moduleKinds';
import type { QuantityId } from '../catalog/liveData/quantities';
import type { Measurement } from '../units/measurement';
import type { SqlExecutor } from './sqlExecutor';

export interface SnapshotValue extends Measurement {
  paramId: string;
  quantity: QuantityId;
  moduleKind: ModuleKind;
}

export interface Snapshot {
  id: string;
  vehicleId: string;
  takenAt: number;
  values: SnapshotValue[];
}

export interface SnapshotSummary {
  /** One for each value. */
  quantities: QuantityId[];
}

export function insertSnapshot(
  executor: SqlExecutor,
  { id, vehicleId, takenAt, values }: Snapshot,
): Promise<void> {
  return executor.runStatement(
    'INSERT INTO snapshots (id, vehicle_id, taken_at, values_json) VALUES (?, ?, ?, ?)',
    [id, vehicleId, takenAt, JSON.stringify(values)],
  );
}

export async function findSnapshot(executor: SqlExecutor, id: string): Promise<Snapshot | null> {
  const [row] = await executor.selectRows<Omit<Snapshot, 'values'> & { valuesJson: string }>(
    `SELECT id, vehicle_id AS vehicleId, taken_at AS takenAt, values_json AS valuesJson
     FROM snapshots WHERE id = ?`,
    [id],
  );
  if (!row) return null;
  const { valuesJson, ...snapshot } = row;
  return { ...snapshot, values: JSON.parse(valuesJson) as SnapshotValue[] };
}
