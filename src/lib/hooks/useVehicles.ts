import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listVehicles, type GarageVehicle } from '@/lib/db/vehicles';
import { usePreferences } from '@/lib/hooks/usePreferences';
import { useServices } from '@/lib/hooks/useServices';

/** Invalidate it after a change to a vehicle or to its latest scan. */
export const VEHICLES_QUERY_KEY = ['vehicles'] as const;

export function useVehicles(): UseQueryResult<GarageVehicle[]> {
  const { database } = useServices();
  return useQuery({ queryKey: VEHICLES_QUERY_KEY, queryFn: () => listVehicles(database) });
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
