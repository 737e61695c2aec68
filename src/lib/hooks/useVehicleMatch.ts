import { useConnectionStore } from '@/lib/hooks/useConnectionStore';
import { useServices } from '@/lib/hooks/useServices';
import { useActiveVehicle, useVehicles } from '@/lib/hooks/useVehicles';
import { matchVehicle, type VehicleMatch } from '@/lib/operations/connection/matchVehicle';
import type { VehicleConnection } from '@/lib/operations/connection/vehicleConnection';

/** How the connected car relates to the garage. Null until `useVehicles` has loaded. */
export function useVehicleMatch({ vin }: VehicleConnection): VehicleMatch | null {
  const { clock } = useServices();
  const confirmedVehicle = useConnectionStore((state) => state.confirmedVehicle);
  const { data: vehicles } = useVehicles();
  const activeVehicleId = useActiveVehicle()?.id ?? null;
  if (!vehicles) return null;
  const currentYear = new Date(clock.getTimeMs()).getFullYear();
  return matchVehicle({ vin, confirmedVehicle }, { vehicles, activeVehicleId }, currentYear);
}
