import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Most queries read SQLite or the car, so by default none pauses offline and none retries. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A query that is garbage-collected also disappears from the persisted cache.
      queries: { networkMode: 'always', retry: false, gcTime: CACHE_MAX_AGE_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** An HTTP error can hold the request's session token, which must stay out of AsyncStorage. */
function serializeWithoutErrors(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/** Persists only the queries that have `meta: { persist: true }`. */
export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'telltale.queryCache',
      serialize: serializeWithoutErrors,
    }),
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      // The default requires status 'success', and would drop the data after one failed refetch.
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
