import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { invalidateVehicleData } from '@/lib/hooks/queries/useVehicleDataQuery';

/** Runs the given change to stored runs, and then refreshes the queries that show them. */
export function useRunUpdate(): UseMutationResult<void, Error, () => Promise<void>> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (updateRuns) => updateRuns(),
    onSettled: () => invalidateVehicleData(queryClient),
  });
}
