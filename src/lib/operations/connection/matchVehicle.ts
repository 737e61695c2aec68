import { decodeVin, type DecodedVin } from '../../catalog/vehicles/decodeVin';
import { listMakesByVin } from '../../catalog/vehicles/manufacturerIdentifiers';
import { findModel } from '../../catalog/vehicles/models';
import type { Vehicle } from '../../db/vehicles';

/** The model year in a VIN can differ by one from the year of first registration. */
const YEAR_TOLERANCE = 1;

export type SavedVehicleIdentity = Pick<Vehicle, 'id' | 'vin'>;

/** What identifies the car at the other end of a connection. */
interface CarIdentity {
  /** The VIN read on this connection. */
  vin: string | null;
  /** The user's choice for a car without a VIN, as that vehicle was at the time of the choice. */
  confirmedVehicle: SavedVehicleIdentity | null;
}

export type VehicleMatch =
  | { kind: 'activeVehicle'; vehicle: Vehicle }
  | { kind: 'otherVehicle'; vehicle: Vehicle }
  /** `vehicle` has no VIN and could be this car. It takes `vin` once the user confirms that. */
  | { kind: 'plausibleVehicle'; vehicle: Vehicle; vin: string }
  | { kind: 'unknownVin'; vin: string }
  | { kind: 'noVin' };

/** Whether data read from `car` may be stored under `vehicle`. */
export function isSameVehicle(car: CarIdentity, vehicle: SavedVehicleIdentity): boolean {
  if (car.vin !== null) return car.vin === vehicle.vin;
  return car.confirmedVehicle?.id === vehicle.id && car.confirmedVehicle.vin === vehicle.vin;
}

function hasPlausibleModel(vehicle: Vehicle, { model }: DecodedVin): boolean {
  const savedModel = findModel(vehicle)?.name;
  if (model === null || savedModel === undefined) return true;
  // A variant, such as the Golf Sportsvan, can share the model code of its base model.
  return model.startsWith(savedModel) || savedModel.startsWith(model);
}

/** Whether nothing that `vin` encodes contradicts `vehicle`. */
function isPlausibleVin(vehicle: Vehicle, vin: string, currentYear: number): boolean {
  const decodedVin = decodeVin(vin, currentYear);
  const { make, year } = decodedVin;
  return (
    [make, ...listMakesByVin(vin)].includes(vehicle.make) &&
    (year === null || Math.abs(year - vehicle.year) <= YEAR_TOLERANCE) &&
    hasPlausibleModel(vehicle, decodedVin)
  );
}

/** Finds the saved vehicle that `car` is, or could be. The active vehicle has precedence. */
export function matchVehicle(
  car: CarIdentity,
  garage: { vehicles: readonly Vehicle[]; activeVehicleId: string | null },
  currentYear: number,
): VehicleMatch {
  const isActive = (vehicle: Vehicle): boolean => vehicle.id === garage.activeVehicleId;
  const inactiveVehicles = garage.vehicles.filter((vehicle) => !isActive(vehicle));
  const vehicles = [...garage.vehicles.filter(isActive), ...inactiveVehicles];

  const vehicle = vehicles.find((candidate) => isSameVehicle(car, candidate));
  if (vehicle) return { kind: isActive(vehicle) ? 'activeVehicle' : 'otherVehicle', vehicle };

  const { vin } = car;
  if (vin === null) return { kind: 'noVin' };
  const plausibleVehicle = vehicles.find(
    (candidate) => candidate.vin === null && isPlausibleVin(candidate, vin, currentYear),
  );
  return plausibleVehicle
    ? { kind: 'plausibleVehicle', vehicle: plausibleVehicle, vin }
    : { kind: 'unknownVin', vin };
}
