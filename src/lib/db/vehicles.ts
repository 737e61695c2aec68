import type { VehicleProfile } from '../catalog/vehicles/vehicleProfile';
import type { ScanSummary } from './scans';
import type { SqlExecutor } from './sqlExecutor';

export interface Vehicle extends VehicleProfile {
  id: string;
  nickname: string;
  engine: string | null;
  registration: string | null;
  vin: string | null;
  createdAt: number;
}

/** The fields that the user edits. */
export type VehicleDetails = Omit<Vehicle, 'id' | 'createdAt'>;

export interface LastScan {
  createdAt: number;
  summary: ScanSummary;
}

export interface GarageVehicle extends Vehicle {
  lastScan: LastScan | null;
  /** Whether the car has answered a live data request. */
  hasLiveData: boolean;
}

interface GarageVehicleRow extends Vehicle {
  scanCreatedAt: number | null;
  scanSummaryJson: string | null;
  hasLiveData: number;
}

/** The last scan is the last one inserted, as in `findLatestScan`: one index seek per vehicle. */
const SELECT_VEHICLES = `
  SELECT vehicles.id, nickname, make, model, year, engine, fuel, registration, vin,
    vehicles.created_at AS createdAt,
    scan.created_at AS scanCreatedAt, scan.summary_json AS scanSummaryJson,
    EXISTS (
      SELECT 1 FROM live_parameters
      WHERE vehicle_id = vehicles.id AND (selected_ids_json <> '[]' OR supported_json <> '[]')
    ) AS hasLiveData
  FROM vehicles
  LEFT JOIN history_entries AS scan ON scan.id = (
    SELECT id FROM history_entries
    WHERE vehicle_id = vehicles.id AND kind = 'scan'
    ORDER BY rowid DESC LIMIT 1
  )`;

function parseVehicleRow(row: GarageVehicleRow): GarageVehicle {
  const { scanCreatedAt, scanSummaryJson, ...columns } = row;
  const vehicle = { ...columns, hasLiveData: row.hasLiveData === 1 };
  if (scanCreatedAt === null || scanSummaryJson === null) return { ...vehicle, lastScan: null };
  const summary = JSON.parse(scanSummaryJson) as ScanSummary;
  return { ...vehicle, lastScan: { createdAt: scanCreatedAt, summary } };
}

/** Lists every vehicle, the most recently added first. */
export async function listVehicles(executor: SqlExecutor): Promise<GarageVehicle[]> {
  const rows = await executor.selectRows<GarageVehicleRow>(
    `${SELECT_VEHICLES} ORDER BY vehicles.created_at DESC, vehicles.rowid DESC`,
  );
  return rows.map(parseVehicleRow);
}

async function findVehicleByColumn(
  executor: SqlExecutor,
  column: 'id' | 'vin',
  value: string,
): Promise<GarageVehicle | null> {
  const sql = `${SELECT_VEHICLES} WHERE vehicles.${column} = ?`;
  const [row] = await executor.selectRows<GarageVehicleRow>(sql, [value]);
  return row ? parseVehicleRow(row) : null;
}

export function findVehicle(executor: SqlExecutor, id: string): Promise<GarageVehicle | null> {
  return findVehicleByColumn(executor, 'id', id);
}

export function findVehicleByVin(
  executor: SqlExecutor,
  vin: string,
): Promise<GarageVehicle | null> {
  return findVehicleByColumn(executor, 'vin', vin);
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

export async function updateVehicle(
  executor: SqlExecutor,
  vehicleId: string,
  details: VehicleDetails,
): Promise<void> {
  const { nickname, make, model, year, engine, fuel, registration, vin } = details;
  await executor.runStatement(
    `UPDATE vehicles
     SET nickname = ?, make = ?, model = ?, year = ?, engine = ?, fuel = ?, registration = ?, vin = ?
     WHERE id = ?`,
    [nickname, make, model, year, engine, fuel, registration, vin, vehicleId],
  );
}

/** Foreign keys cascade the deletion to every row of the vehicle. */
export async function deleteVehicle(executor: SqlExecutor, vehicleId: string): Promise<void> {
  await executor.runStatement('DELETE FROM vehicles WHERE id = ?', [vehicleId]);
}
