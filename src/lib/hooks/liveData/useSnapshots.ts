import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { findSnapshot, type Snapshot } from '@/lib/db/snapshots';
import { useServices } from '@/lib/hooks/useServices';
import {
  invalidateVehicleData,
  useVehicleDataQuery,
} from '@/lib/hooks/queries/useVehicleDataQuery';
import type { LiveParameter } from '@/lib/operations/liveData/liveParameter';
import type { SeriesById } from '@/lib/operations/liveData/sampleSeries';
import { saveSnapshot } from '@/lib/operations/liveData/saveSnapshot';

/** The data is null when the snapshot has been deleted. */
export function useSnapshot(snapshotId: string): UseQueryResult<Snapshot | null> {
  return useVehicleDataQuery(['snapshot', snapshotId], (database) =>
    findSnapshot(database, snapshotId),
  );
}

export function useSaveSnapshot(
  vehicleId: string,
  parameters: readonly LiveParameter[],
): UseMutationResult<Snapshot, Error, SeriesById> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    gcTime: 0,
    mutationFn: (seriesById) => saveSnapshot(services, vehicleId, parameters, seriesById),
    onSuccess: () => invalidateVehicleData(queryClient),
  });
}
