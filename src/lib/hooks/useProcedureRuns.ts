import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { listOpenBrakeVehicleIds } from '@/lib/db/openParkingBrakes';
import {
  findProcedureRun,
  isRunActive,
  listUnfinishedRuns,
  type ProcedureRun,
} from '@/lib/db/procedureRuns';
import { useServices } from '@/lib/hooks/useServices';
import { VEHICLES_QUERY_KEY } from '@/lib/hooks/useVehicles';

/** The data is null when no run has `runId`. */
export function useProcedureRun(runId: string): UseQueryResult<ProcedureRun | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...VEHICLES_QUERY_KEY, 'procedureRun', runId],
    queryFn: () => findProcedureRun(database, runId),
  });
}

/** Of all vehicles, the active run included. Empty until loaded. */
export function useUnfinishedRuns(): ProcedureRun[] {
  const { database } = useServices();
  const queryKey = [...VEHICLES_QUERY_KEY, 'unfinishedRuns'];
  return useQuery({ queryKey, queryFn: () => listUnfinishedRuns(database) }).data ?? [];
}

/** Read once for each mount, so that a run interrupted later waits for the next connection. */
export function useInterruptedRuns(vehicleId: string): ProcedureRun[] {
  const { database } = useServices();
  const { data: runs = [] } = useQuery({
    queryKey: ['interruptedRuns', useId()],
    queryFn: () => listUnfinishedRuns(database),
    staleTime: 'static',
    gcTime: 0,
  });
  return runs.filter((run) => run.vehicleId === vehicleId && !isRunActive(run));
}

export function useIsBrakeOpen(vehicleId: string): boolean {
  const { database } = useServices();
  const { data: vehicleIds } = useQuery({
    queryKey: [...VEHICLES_QUERY_KEY, 'openParkingBrakes'],
    queryFn: () => listOpenBrakeVehicleIds(database),
  });
  return vehicleIds?.includes(vehicleId) ?? false;
}
