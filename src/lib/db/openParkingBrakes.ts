import type { SqlExecutor } from './sqlExecutor';

export function markBrakeOpen(executor: SqlExecutor, vehicleId: string): Promise<void> {
  return executor.runStatement(
    'INSERT INTO open_parking_brakes (vehicle_id) VALUES (?) ON CONFLICT DO NOTHING',
    [vehicleId],
  );
}

export function markBrakeClosed(executor: SqlExecutor, vehicleId: string): Promise<void> {
  return executor.runStatement('DELETE FROM open_parking_brakes WHERE vehicle_id = ?', [vehicleId]);
}

export async function listOpenBrakeVehicleIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectRows<{ vehicleId: string }>(
    'SELECT vehicle_id AS vehicleId FROM open_parking_brakes',
  );
  return rows.map(({ vehicleId }) => vehicleId);
}

export async function isBrakeOpen(executor: SqlExecutor, vehicleId: string): Promise<boolean> {
  return (await listOpenBrakeVehicleIds(executor)).includes(vehicleId);
}
