import type { UseQueryResult } from '@tanstack/react-query';

import { listVehicles, type GarageVehicle } from '@/lib/db/vehicles';
import { usePreferences } from '@/lib/hooks/usePreferences';
import { useVehicleDataQuery } from '@/lib/hooks/queries/useVehicleDataQuery';

export function useVehicles(): UseQueryResult<GarageVehicle[]> {
  return useVehicleDataQuery([], listVehicles);
}

/** Null until `useVehicles` has loaded, and when no vehicle has `vehicleId`. */
export function useVehicle(vehicleId: string | null | undefined): GarageVehicle | null {
  return useVehicles().data?.find(({ id }) => id === vehicleId) ?? null;
}

/** The selected vehicle, or else the newest. Null until loaded, and when the garage is empty. */
export function useActiveVehicle(): GarageVehicle | null {
  const selectedVehicle = useVehicle(usePreferences((state) => state.activeVehicleId));
  const newestVehicle = useVehicles().data?.[0];
  return selectedVehicle ?? newestVehicle ?? null;
}
