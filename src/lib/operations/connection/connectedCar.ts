import type { VehicleProfile } from '../../catalog/vehicles/vehicleProfile';
import type { Vehicle } from '../../db/vehicles';
import type { VehicleConnection } from './vehicleConnection';

/** A link, and the profile that selects the catalog entries for the car behind it. */
export interface ConnectedCar {
  connection: VehicleConnection;
  vehicle: VehicleProfile;
}

/** A connected car that is saved in the garage, so that results can be stored under it. */
export interface ConnectedVehicle extends ConnectedCar {
  vehicle: Vehicle;
}
