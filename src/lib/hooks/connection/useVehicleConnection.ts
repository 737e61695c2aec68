import { useConnectionStore } from '@/lib/hooks/connection/useConnectionStore';
import type { SavedVehicleIdentity } from '@/lib/operations/connection/matchVehicle';
import type { VehicleConnection } from '@/lib/operations/connection/vehicleConnection';
import { selectVehicleStatus, type ConnectionStatus } from '@/lib/stores/connectionStore';

/** The live connection to `vehicle`. Null when there is none, it is lost or it is to another car. */
export function useVehicleConnection(
  vehicle: SavedVehicleIdentity | null | undefined,
): VehicleConnection | null {
  return useConnectionStore((state) =>
    selectVehicleStatus(state, vehicle) === 'connected' ? state.connection : null,
  );
}

export function useConnectionStatus(
  vehicle: SavedVehicleIdentity | null | undefined,
): ConnectionStatus {
  return useConnectionStore((state) => selectVehicleStatus(state, vehicle));
}
