import { useQuery } from '@tanstack/react-query';

import { findLastAdapter, type StoredAdapter } from '@/lib/db/adapters';
import { useServices } from '@/lib/hooks/useServices';

/** Prefix of every query on the `adapters` table. It is invalidated after each connection attempt. */
export const ADAPTERS_QUERY_KEY = ['adapters'] as const;

/** Null until loaded, and when no adapter has been connected. */
export function useLastAdapter(): StoredAdapter | null {
  const { database } = useServices();
  const { data: lastAdapter = null } = useQuery({
    queryKey: [...ADAPTERS_QUERY_KEY, 'last'],
    queryFn: () => findLastAdapter(database),
  });
  return lastAdapter;
}
