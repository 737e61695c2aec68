import { createStore, type StoreApi } from 'zustand/vanilla';

import { waitForDelay, type Clock } from '@/lib/device/clock';
import type { ConnectedCar } from '@/lib/operations/connection/connectedCar';
import type { LiveParameter } from '@/lib/operations/liveData/liveParameter';
import {
  pollParameters,
  type PollStatus,
  type Sample,
} from '@/lib/operations/liveData/pollParameters';
import {
  appendSample,
  EMPTY_SERIES,
  type SeriesById,
} from '@/lib/operations/liveData/sampleSeries';

/** Longer than a cycle over eight modules on a slow link. */
const MAX_SAMPLE_AGE_MS = 4000;
const STALENESS_CHECK_INTERVAL_MS = 1000;

interface LiveState {
  /** A sample replaces only its own series, so only that series' subscribers render again. */
  seriesById: SeriesById;
  status: PollStatus;
  /** The link failure that ended polling. */
  error: unknown;
  addSample: (parameterId: string, sample: Sample) => void;
  clearError: () => void;
  /** Returns a function that stops polling. */
  startPolling: (car: ConnectedCar, parameters: readonly LiveParameter[]) => () => void;
}

export type LiveStore = StoreApi<LiveState>;

/** The samples of one visit to the Live data screen. */
export function createLiveStore(clock: Clock): LiveStore {
  return createStore<LiveState>((setState, getState) => {
    function addSample(parameterId: string, sample: Sample): void {
      setState(({ seriesById }) => ({
        seriesById: {
          ...seriesById,
          [parameterId]: appendSample(seriesById[parameterId] ?? EMPTY_SERIES, sample),
        },
      }));
    }

    /** Adds a gap, which shows a value as stale, to each series without a sample in `maxAgeMs`. */
    function expireSeries(maxAgeMs: number): void {
      const timeMs = clock.getMonotonicTimeMs();
      for (const [parameterId, series] of Object.entries(getState().seriesById)) {
        const ageMs = timeMs - (series?.samples.at(-1)?.timeMs ?? timeMs);
        if (ageMs >= maxAgeMs) addSample(parameterId, { timeMs, value: null });
      }
    }

    async function watchStaleness(signal: AbortSignal): Promise<void> {
      while (!signal.aborted) {
        expireSeries(MAX_SAMPLE_AGE_MS);
        await waitForDelay(clock, STALENESS_CHECK_INTERVAL_MS, signal);
      }
    }

    function setStatus(status: PollStatus): void {
      expireSeries(0);
      setState({ status });
    }

    return {
      seriesById: {},
      status: 'live',
      error: null,
      addSample,
      clearError: () => setState({ error: null }),
      startPolling(car, parameters) {
        const controller = new AbortController();
        const { signal } = controller;
        setStatus('live');
        void watchStaleness(signal);
        pollParameters(car, parameters, {
          signal,
          onSample: addSample,
          onStatusChange: setStatus,
        }).catch((error: unknown) => {
          if (signal.aborted) return;
          expireSeries(0);
          setState({ error });
        });
        return () => controller.abort();
      },
    };
  });
}
