import type { IdentificationFieldId } from '../catalog/diagnostics/diagnosticProfile';
import { getFamily, type FamilyCode } from '../catalog/vehicles/makes';
import type { ModuleKind } from '../catalog/diagnostics/moduleKinds';
import type { ModuleAddress } from '../protocol/moduleAddress';
import type { SqlExecutor } from './sqlExecutor';
import type { Vehicle } from './vehicles';

/** One module of one car, and how to reach it. */
export interface ModuleLocation {
  /** Unique in a car: the formatted `canAddress`, or the source byte on K-line and J1850. */
  address: string;
  kind: ModuleKind;
  canAddress: ModuleAddress | null;
  /** `EmissionModule.sourceId` when the module also answers OBD-II. */
  emissionSourceId: number | null;
}

export type ModuleIdentification = Partial<Record<IdentificationFieldId, string>>;

/** A module that has answered on this vehicle at least once. */
export interface KnownModule {
  location: ModuleLocation;
  identification: ModuleIdentification;
}

/** Inserts the module, or updates its location and keeps its identification. */
export async function saveKnownModule(
  executor: SqlExecutor,
  owner: { vehicleId: string; family: FamilyCode | null },
  { address, kind, canAddress, emissionSourceId }: ModuleLocation,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO modules (vehicle_id, address, family, location_json) VALUES (?, ?, ?, ?)
     ON CONFLICT (vehicle_id, address)
     DO UPDATE SET family = excluded.family, location_json = excluded.location_json`,
    [
      owner.vehicleId,
      address,
      owner.family,
      JSON.stringify({ address, kind, canAddress, emissionSourceId }),
    ],
  );
}

export async function updateModuleIdentification(
  executor: SqlExecutor,
  vehicleId: string,
  address: string,
  identification: ModuleIdentification,
): Promise<void> {
  await executor.runStatement(
    'UPDATE modules SET identification_json = ? WHERE vehicle_id = ? AND address = ?',
    [JSON.stringify(identification), vehicleId, address],
  );
}

/** Leaves out modules that were found while the vehicle was saved under a make of another family. */
export async function listKnownModules(
  executor: SqlExecutor,
  vehicle: Pick<Vehicle, 'id' | 'make'>,
): Promise<KnownModule[]> {
  const rows = await executor.selectRows<{ locationJson: string; identificationJson: string }>(
    `SELECT location_json AS locationJson, identification_json AS identificationJson
     FROM modules WHERE vehicle_id = ? AND family IS ? ORDER BY rowid`,
    [vehicle.id, getFamily(vehicle.make)],
  );
  return rows.map((row) => ({
    location: JSON.parse(row.locationJson) as ModuleLocation,
    identification: JSON.parse(row.identificationJson) as ModuleIdentification,
  }));
}
