import { useCallback, useEffect, useState } from 'react';

import type { DiscoveredAdapter } from '@/lib/adapter/adapterTransport';
import { useLastAdapter } from '@/lib/hooks/connection/useLastAdapter';
import { useServices } from '@/lib/hooks/useServices';
import {
  listAdapterChoices,
  type AdapterChoices,
} from '@/lib/operations/connection/adapterChoices';
import { searchAdapters } from '@/lib/operations/connection/searchAdapters';

interface SearchState {
  status: 'searching' | 'finished' | 'failed';
  adapters: DiscoveredAdapter[];
  error?: unknown;
}

export interface AdapterSearch extends Pick<SearchState, 'status' | 'error'> {
  choices: AdapterChoices;
  restartSearch: () => void;
}

const INITIAL_STATE: SearchState = { status: 'searching', adapters: [] };

/** Starts a search whenever `isEnabled` becomes true, and keeps its result while it is false. */
export function useAdapterSearch(isEnabled: boolean): AdapterSearch {
  const services = useServices();
  const [{ status, adapters, error }, setState] = useState(INITIAL_STATE);
  const [restartCount, setRestartCount] = useState(0);
  const lastAdapter = useLastAdapter();

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    function updateState(changes: Partial<SearchState>): void {
      if (!controller.signal.aborted) setState((state) => ({ ...state, ...changes }));
    }
    updateState(INITIAL_STATE);
    searchAdapters(services, (adapters) => updateState({ adapters }), controller.signal).then(
      () => updateState({ status: 'finished' }),
      (error: unknown) => updateState({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [isEnabled, restartCount, services]);

  const restartSearch = useCallback(() => setRestartCount((count) => count + 1), []);
  return { status, error, choices: listAdapterChoices(adapters, lastAdapter), restartSearch };
}
