import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/lib/db/database';
import { useServices } from '@/lib/hooks/useServices';

/** The key prefix of the queries on the vehicles and on the rows stored under them. */
export const VEHICLES_QUERY_KEY = ['vehicles'] as const;

/** A database query that `invalidateVehicleData` refetches. */
export function useVehicleDataQuery<Data>(
  key: QueryKey,
  readData: (database: Database) => Data | Promise<Data>,
  options: { gcTime?: number } = {},
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    ...options,
    queryKey: [...VEHICLES_QUERY_KEY, ...key],
    queryFn: () => readData(database),
  });
}

/** Call it after a change to a vehicle or to a row stored under one. */
export function invalidateVehicleData(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: VEHICLES_QUERY_KEY });
}
