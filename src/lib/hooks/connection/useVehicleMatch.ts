import { useConnectionStore } from '@/lib/hooks/connection/useConnectionStore';
import { useCurrentYear } from '@/lib/hooks/useCurrentYear';
import { useActiveVehicle, useVehicles } from '@/lib/hooks/garage/useVehicles';
import { matchVehicle, type VehicleMatch } from '@/lib/operations/connection/matchVehicle';
import type { VehicleConnection } from '@/lib/operations/connection/vehicleConnection';

/** How the connected car relates to the garage. Null until `useVehicles` has loaded. */
export function useVehicleMatch({ vin }: VehicleConnection): VehicleMatch | null {
  const currentYear = useCurrentYear();
  const confirmedVehicle = useConnectionStore((state) => state.confirmedVehicle);
  const { data: vehicles } = useVehicles();
  const activeVehicleId = useActiveVehicle()?.id ?? null;
  if (!vehicles) return null;
  return matchVehicle({ vin, confirmedVehicle }, { vehicles, activeVehicleId }, currentYear);
}
