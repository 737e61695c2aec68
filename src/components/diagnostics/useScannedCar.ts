import type { ConnectedVehicle } from '@/components/connection/ConnectionGate';
import type { Scan } from '@/lib/db/scans';
import { useLatestScan } from '@/lib/hooks/useScans';
import { useToolAccess } from '@/lib/hooks/useToolAccess';
import { useActiveVehicle } from '@/lib/hooks/useVehicles';

/** The car to retry or clear on. Null unless `scan` is the latest of the connected active vehicle. */
export function useScannedCar(scan: Scan): ConnectedVehicle | null {
  const vehicle = useActiveVehicle();
  const { connection } = useToolAccess(vehicle, 'diagnostics');
  const isLatest = useLatestScan(scan.vehicleId).data?.id === scan.id;
  return isLatest && connection && vehicle?.id === scan.vehicleId ? { vehicle, connection } : null;
}
