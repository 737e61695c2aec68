import { useConnectionStore } from '@/lib/hooks/connection/useConnectionStore';
import { useVehicleConnection } from '@/lib/hooks/connection/useVehicleConnection';
import { useVehicles } from '@/lib/hooks/garage/useVehicles';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import { selectVehicleStatus } from '@/lib/stores/connectionStore';

/** The saved vehicle that the live connection is to. It need not be the active one. */
export function useConnectedVehicle(): ConnectedVehicle | null {
  const { data: vehicles } = useVehicles();
  const vehicle = useConnectionStore((state) =>
    vehicles?.find((candidate) => selectVehicleStatus(state, candidate) === 'connected'),
  );
  const connection = useVehicleConnection(vehicle);
  return vehicle && connection ? { vehicle, connection } : null;
}
