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
import { useVehicleDataQuery } from '@/lib/hooks/queries/useVehicleDataQuery';

/** The data is null when no run has `runId`. */
export function useProcedureRun(runId: string): UseQueryResult<ProcedureRun | null> {
  return useVehicleDataQuery(['procedureRun', runId], (database) =>
    findProcedureRun(database, runId),
  );
}

/** Of all vehicles, the active run included. Empty until loaded. */
export function useUnfinishedRuns(): ProcedureRun[] {
  return useVehicleDataQuery(['unfinishedRuns'], listUnfinishedRuns).data ?? [];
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
  const { data: vehicleIds } = useVehicleDataQuery(['openParkingBrakes'], listOpenBrakeVehicleIds);
  return vehicleIds?.includes(vehicleId) ?? false;
}
