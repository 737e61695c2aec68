import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useIsScreenActive } from '@/lib/hooks/useIsScreenActive';
import { useScreenAwake } from '@/lib/hooks/useScreenAwake';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import type { LiveParameter } from '@/lib/operations/liveData/liveParameter';
import { EMPTY_SERIES, type SampleSeries } from '@/lib/operations/liveData/sampleSeries';
import { createLiveStore, type LiveStore } from '@/lib/stores/liveStore';

/** Polls `parameters` into the returned store while the screen is active and not paused. */
export function useLivePolling(
  { connection, vehicle }: ConnectedVehicle,
  parameters: readonly LiveParameter[],
  isPaused: boolean,
): LiveStore {
  const [store] = useState(() => createLiveStore(connection.clock));
  const hasFailed = useStore(store, ({ error }) => error !== null);
  const isPolling = useIsScreenActive() && !isPaused && !hasFailed;
  useScreenAwake(isPolling);
  useEffect(
    () =>
      isPolling ? store.getState().startPolling({ connection, vehicle }, parameters) : undefined,
    [store, isPolling, connection, vehicle, parameters],
  );
  return store;
}

export function useSampleSeries(store: LiveStore, parameterId: string): SampleSeries {
  return useStore(store, ({ seriesById }) => seriesById[parameterId] ?? EMPTY_SERIES);
}
