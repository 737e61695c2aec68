import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { findSelectedIds, saveSelectedIds, type ParameterSummary } from '@/lib/db/liveParameters';
import { useIsScreenActive } from '@/lib/hooks/useIsScreenActive';
import { useServices } from '@/lib/hooks/useServices';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import {
  discoverParameters,
  loadSupportedParameters,
  summarizeParameter,
} from '@/lib/operations/liveData/discoverParameters';
import type { LiveParameter } from '@/lib/operations/liveData/liveParameter';
import { loadSelectedIds } from '@/lib/operations/liveData/parameterSelection';
import { resolveParameterIds } from '@/lib/operations/liveData/resolveParameters';
import { hasErrorCode } from '@/lib/protocol/errors';

const IGNITION_RETRY_INTERVAL_MS = 2000;

/** Rendering the list can take longer than a request, so it is not updated after each one. */
const MIN_PROGRESS_STEP = 0.1;

/** A result lasts as long as its screen. A read that found the ignition off repeats by itself. */
const LIVE_QUERY_OPTIONS = {
  gcTime: 0,
  staleTime: Infinity,
  retry: (_: number, error: Error) => hasErrorCode(error, ['ignitionOff']),
  retryDelay: IGNITION_RETRY_INTERVAL_MS,
};

/** The parameters to poll. A changed selection is resolved when the caller's screen is active again. */
export function useSelectedParameters(car: ConnectedVehicle): UseQueryResult<LiveParameter[]> {
  const { database } = useServices();
  return useQuery({
    ...LIVE_QUERY_OPTIONS,
    queryKey: ['selectedParameters', car.vehicle.id],
    queryFn: async () => resolveParameterIds(car, await loadSelectedIds(database, car)),
    enabled: useIsScreenActive(),
  });
}

export function useStoredSelection(vehicleId: string): UseQueryResult<string[]> {
  const { database } = useServices();
  return useQuery({
    ...LIVE_QUERY_OPTIONS,
    queryKey: ['storedSelection', vehicleId],
    queryFn: async () => (await findSelectedIds(database, vehicleId)) ?? [],
  });
}

export function useSaveSelection(
  vehicleId: string,
): UseMutationResult<void, Error, readonly string[]> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ids) => saveSelectedIds(database, vehicleId, ids),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['selectedParameters', vehicleId] }),
  });
}

export interface Discovery {
  /** While `progress` is set, the parameters found so far. */
  parameters: readonly ParameterSummary[];
  /** From 0 to 1 while the car is being asked, otherwise null. */
  progress: number | null;
  error: Error | null;
  isComplete: boolean;
  /** Asks the car again, including the modules that were silent. */
  refresh: () => void;
}

interface PartialDiscovery {
  parameters: readonly ParameterSummary[];
  progress: number;
}

const EMPTY_DISCOVERY: PartialDiscovery = { parameters: [], progress: 0 };

export function useSupportedParameters(car: ConnectedVehicle): Discovery {
  const { database } = useServices();
  const isRefreshRef = useRef(false);
  const [partialResult, setPartialResult] = useState(EMPTY_DISCOVERY);
  const query = useQuery({
    ...LIVE_QUERY_OPTIONS,
    queryKey: ['supportedParameters', car.vehicle.id],
    queryFn({ signal }) {
      const isRefresh = isRefreshRef.current;
      const loadParameters = isRefresh ? discoverParameters : loadSupportedParameters;
      return loadParameters(database, car, {
        signal,
        isExhaustive: isRefresh,
        onProgress: (progress, readings) =>
          setPartialResult((previous) => {
            const isThrottled =
              previous.progress > 0 && progress - previous.progress < MIN_PROGRESS_STEP;
            if (isThrottled) return previous;
            return { progress, parameters: readings.map(summarizeParameter) };
          }),
      });
    },
  });
  return {
    parameters: query.data ?? partialResult.parameters,
    progress: query.isFetching ? partialResult.progress : null,
    error: query.failureReason,
    isComplete: query.isSuccess && !query.isFetching,
    refresh() {
      isRefreshRef.current = query.data !== undefined;
      setPartialResult(EMPTY_DISCOVERY);
      void query.refetch();
    },
  };
}
