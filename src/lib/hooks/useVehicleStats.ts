import { skipToken, useQuery } from '@tanstack/react-query';

import type { Vehicle } from '@/lib/db/vehicles';
import { useIsScreenActive } from '@/lib/hooks/useIsScreenActive';
import { useToolAccess } from '@/lib/hooks/useToolAccess';
import { readVehicleStats, type VehicleStats } from '@/lib/operations/liveData/readVehicleStats';

/** Reads the car each time that the screen becomes active. Null while it is not connected. */
export function useVehicleStats(vehicle: Vehicle): VehicleStats | null {
  const { connection } = useToolAccess(vehicle, 'liveData');
  const { data } = useQuery({
    queryKey: ['vehicleStats', vehicle.id, connection !== null],
    queryFn: connection
      ? ({ signal }) => readVehicleStats({ connection, vehicle }, signal)
      : skipToken,
    enabled: () => connection?.getState().activity === null,
    // Unsubscribing aborts a running read, which leaves the link to the tool that was opened.
    subscribed: useIsScreenActive(),
  });
  return data ?? null;
}
