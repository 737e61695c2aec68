import type { VehicleProfile } from '../catalog/vehicleProfile';
import type { SqlExecutor } from './sqlExecutor';

export interface Vehicle extends VehicleProfile {
  id: string;
  nickname: string;
  engine: string | null;
  registration: string | null;
  vin: string | null;
  createdAt: number;
}

export async function insertVehicle(executor: SqlExecutor, vehicle: Vehicle): Promise<void> {
  const { id, nickname, make, model, year, engine, fuel, registration, vin, createdAt } = vehicle;
  await executor.runStatement(
    `INSERT INTO vehicles
       (id, nickname, make, model, year, engine, fuel, registration, vin, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, nickname, make, model, year, engine, fuel, registration, vin, createdAt],
  );
}
