import { skipToken, useQuery } from '@tanstack/react-query';

import type { Vehicle } from '@/lib/db/vehicles';
import { useIsScreenActive } from '@/lib/hooks/useIsScreenActive';
import { useToolAccess } from '@/lib/hooks/connection/useToolAccess';
import { readVehicleStats, type VehicleStats } from '@/lib/operations/liveData/readVehicleStats';

/** Reads the car each time that the screen becomes active. Null until this connection has read it. */
export function useVehicleStats(vehicle: Vehicle): VehicleStats | null {
  const { connection } = useToolAccess(vehicle, 'liveData');
  const { data } = useQuery({
    queryKey: ['vehicleStats', vehicle.id],
    queryFn: connection
      ? async ({ signal }) => ({
          connection,
          stats: await readVehicleStats({ connection, vehicle }, signal),
        })
      : skipToken,
    structuralSharing: false,
    enabled: connection?.getState().activity === null,
    // Unsubscribing aborts a running read, which leaves the link to the tool that was opened.
    subscribed: useIsScreenActive(),
  });
  return data?.connection === connection ? data.stats : null;
}
