import type { Scan } from '@/lib/db/scans';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useLatestScan } from '@/lib/hooks/diagnostics/useScans';
import { useToolAccess } from '@/lib/hooks/connection/useToolAccess';
import { useActiveVehicle } from '@/lib/hooks/garage/useVehicles';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';

/** The active vehicle if `scan` is its latest scan, or else null. */
export function useScannedVehicle(scan: Scan): GarageVehicle | null {
  const vehicle = useActiveVehicle();
  const isLatest = useLatestScan(scan.vehicleId).data?.id === scan.id;
  return isLatest && vehicle?.id === scan.vehicleId ? vehicle : null;
}

/** The car to retry or clear on. Null unless `scan` is the latest of the connected active vehicle. */
export function useScannedCar(scan: Scan): ConnectedVehicle | null {
  const vehicle = useScannedVehicle(scan);
  const { connection } = useToolAccess(vehicle, 'diagnostics');
  return vehicle && connection ? { vehicle, connection } : null;
}
