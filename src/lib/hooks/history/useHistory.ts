import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import {
  findHistoryEntry,
  listHistoryPage,
  type HistoryCursor,
  type HistoryEntry,
  type HistoryFilter,
  type HistoryPage,
} from '@/lib/db/historyEntries';
import { useServices } from '@/lib/hooks/useServices';

const HISTORY_QUERY_KEY = ['history'] as const;

function selectEntries({ pages }: InfiniteData<HistoryPage>): HistoryEntry[] {
  return pages.flatMap(({ entries }) => entries);
}

export function useHistoryEntries(filter: HistoryFilter): UseInfiniteQueryResult<HistoryEntry[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [...HISTORY_QUERY_KEY, 'pages', filter],
    queryFn: ({ pageParam }) => listHistoryPage(database, filter, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: selectEntries,
  });
}

/**
 * Returns a function that requests the next page of `query`. A list reports its end only once, so
 * the request stays pending through a refetch instead of cancelling it or being lost.
 */
export function useNextPageRequest(query: UseInfiniteQueryResult<HistoryEntry[]>): () => void {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const [requestedCount, setRequestedCount] = useState(0);
  const loadedCount = data?.length ?? 0;
  const canFetch = hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (canFetch && loadedCount < requestedCount) void fetchNextPage();
  }, [canFetch, loadedCount, requestedCount, fetchNextPage]);
  return () => setRequestedCount(loadedCount + 1);
}

/** The data is null when no entry has `entryId`. */
export function useHistoryEntry(entryId: string | null): UseQueryResult<HistoryEntry | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...HISTORY_QUERY_KEY, 'entry', entryId],
    queryFn: () => (entryId ? findHistoryEntry(database, entryId) : null),
  });
}

/**
 * Refetches the history queries when the screen gains focus, and after each database write while
 * it has focus. A feature that saves an entry therefore needs no invalidation of its own.
 */
export function useHistoryRefresh(): void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const invalidateHistory = (): void =>
        void queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
      invalidateHistory();
      return database.subscribeToWrites(invalidateHistory);
    }, [database, queryClient]),
  );
}
