import type { FeatureGroup } from '../../catalog/vehicles/vehicleProfile';
import type { GarageVehicle } from '../../db/vehicles';

/** The feature groups in which stored results prove that the car has responded. */
export function listConfirmedGroups({ lastScan, hasLiveData }: GarageVehicle): FeatureGroup[] {
  const hasReadFaults =
    lastScan && (lastScan.summary.isComplete || lastScan.summary.faultCount > 0);
  const groups: FeatureGroup[] = [];
  if (hasReadFaults) groups.push('diagnostics');
  if (hasLiveData) groups.push('liveData');
  return groups;
}
