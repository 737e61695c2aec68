import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { CAR_QUERY_OPTIONS } from '@/lib/hooks/queries/carQueryOptions';
import { useServices } from '@/lib/hooks/useServices';
import { invalidateVehicleData } from '@/lib/hooks/queries/useVehicleDataQuery';
import { readSettings, type ModuleSettings } from '@/lib/operations/coding/readSettings';
import type { RecordDifference } from '@/lib/operations/coding/recordChanges';
import { planRecovery, type Recovery } from '@/lib/operations/coding/recoveryPlan';
import { resolveOpenWrites } from '@/lib/operations/coding/openWrites';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import { readVehicleState, type VehicleState } from '@/lib/operations/connection/readVehicleState';

/** The prefix of the queries that a write makes stale. */
export const CAR_RECORDS_QUERY_KEY = ['carRecords'] as const;

const STATE_POLL_INTERVAL_MS = 1500;

export function useCarSettings(car: ConnectedVehicle): UseQueryResult<ModuleSettings[]> {
  return useQuery({
    ...CAR_QUERY_OPTIONS,
    queryKey: [...CAR_RECORDS_QUERY_KEY, 'settings', car.vehicle.id],
    queryFn: () => readSettings(car),
    // Definitions are compared by reference, and structural sharing can replace one with a copy.
    structuralSharing: false,
  });
}

/** What `recovery` would change in the car now. */
export function useRecoveryPlan(
  car: ConnectedVehicle,
  recovery: Recovery,
): UseQueryResult<RecordDifference[]> {
  const { vehicleId, identity, targets, setting } = recovery;
  return useQuery({
    ...CAR_QUERY_OPTIONS,
    queryKey: [
      ...CAR_RECORDS_QUERY_KEY,
      'recoveryPlan',
      vehicleId,
      identity,
      targets,
      setting?.name,
    ],
    queryFn: () => planRecovery(car, recovery),
  });
}

export function usePolledVehicleState({
  connection,
  vehicle,
}: ConnectedVehicle): UseQueryResult<VehicleState> {
  return useQuery({
    ...CAR_QUERY_OPTIONS,
    queryKey: ['vehicleState', vehicle.id],
    queryFn: () => readVehicleState(connection),
    refetchInterval: STATE_POLL_INTERVAL_MS,
  });
}

/** The ids of the writes that were open when the caller mounted, after they have been resolved. */
export function useInterruptedWriteIds(car: ConnectedVehicle): string[] {
  const services = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    ...CAR_QUERY_OPTIONS,
    queryKey: ['interruptedWrites', car.vehicle.id],
    // A refetch during a later write would take that write's open row for an interrupted one.
    staleTime: 'static',
    async queryFn() {
      const writeIds = await resolveOpenWrites(services, car);
      if (writeIds.length > 0) await invalidateVehicleData(queryClient);
      return writeIds;
    },
  });
  return data ?? [];
}
