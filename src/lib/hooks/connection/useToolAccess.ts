import { useMemo } from 'react';

import { requiresMakerAdapter } from '@/lib/catalog/vehicles/models';
import type { FeatureGroup } from '@/lib/catalog/vehicles/vehicleProfile';
import type { Vehicle } from '@/lib/db/vehicles';
import { useConnectionStore } from '@/lib/hooks/connection/useConnectionStore';
import {
  useConnectionStatus,
  useVehicleConnection,
} from '@/lib/hooks/connection/useVehicleConnection';
import type { VehicleConnection } from '@/lib/operations/connection/vehicleConnection';

export type ToolBlockReason = 'disconnected' | 'lost' | 'otherCar' | 'adapterLocked';

export type ToolAccess =
  | { connection: VehicleConnection; blockReason: null }
  | { connection: null; blockReason: ToolBlockReason };

/** The connection that a tool of `featureGroup` may use on `vehicle`, or why there is none. */
export function useToolAccess(vehicle: Vehicle | null, featureGroup?: FeatureGroup): ToolAccess {
  const connection = useVehicleConnection(vehicle);
  const status = useConnectionStatus(vehicle);
  const isAnyCarConnected = useConnectionStore((state) => state.status === 'connected');
  const isGated = useMemo(
    () => vehicle && featureGroup && requiresMakerAdapter(vehicle, featureGroup),
    [vehicle, featureGroup],
  );

  if (status === 'lost') return { connection: null, blockReason: 'lost' };
  if (!connection) {
    return { connection: null, blockReason: isAnyCarConnected ? 'otherCar' : 'disconnected' };
  }
  return isGated && connection.adapter.kind !== 'maker'
    ? { connection: null, blockReason: 'adapterLocked' }
    : { connection, blockReason: null };
}
