import type { VehicleProfile } from '../../catalog/vehicleProfile';
import type { VehicleConnection } from '../connection/vehicleConnection';

/** A link, and the profile that selects the catalog entries for the car behind it. */
export interface ConnectedCar {
  connection: VehicleConnection;
  vehicle: VehicleProfile;
}
