import type { FeatureGroup } from '../../catalog/vehicleProfile';
import type { GarageVehicle } from '../../db/vehicles';

/** The feature groups in which stored results prove that the car has responded. */
export function listConfirmedGroups({ lastScan }: GarageVehicle): FeatureGroup[] {
  const hasReadFaults =
    lastScan && (lastScan.summary.isComplete || lastScan.summary.faultCount > 0);
  return hasReadFaults ? ['diagnostics'] : [];
}
