import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';

import {
  createEntitlementCache,
  recordClockReading,
  resolveEntitlement,
  type EffectiveEntitlement,
  type EntitlementCache,
} from '@/lib/billing/entitlementCache';
import type { Clock } from '@/lib/device/clock';
import { useServices } from '@/lib/hooks/useServices';
import {
  ACCOUNT_QUERY_KEY,
  PERSISTED_QUERY_OPTIONS,
  SESSION_QUERY_KEY,
  useAccount,
  useSessionQueryOptions,
  type SessionState,
} from '@/lib/hooks/account/useSession';

export function getEntitlementQueryKey(accountId: string | undefined): QueryKey {
  return [...ACCOUNT_QUERY_KEY, accountId, 'entitlement'];
}

function useEntitlementQueryOptions(): UseQueryOptions<EntitlementCache> {
  const { billing, clock } = useServices();
  const account = useAccount();
  return {
    queryKey: getEntitlementQueryKey(account?.id),
    queryFn: async () => createEntitlementCache(await billing.getEntitlement(), clock.getTimeMs()),
    enabled: account !== null,
    ...PERSISTED_QUERY_OPTIONS,
  };
}

/** For display. An action takes its entitlement from `useProGate`. */
export function useEntitlement(): EffectiveEntitlement {
  const { clock } = useServices();
  return resolveEntitlement(useQuery(useEntitlementQueryOptions()).data, clock.getTimeMs());
}

/** Evaluates the cache now, and stores the clock reading so that a later rollback is detected. */
export function checkEntitlement(queryClient: QueryClient, clock: Clock): EffectiveEntitlement {
  const nowMs = clock.getTimeMs();
  const account = queryClient.getQueryData<SessionState>(SESSION_QUERY_KEY)?.account;
  const cache = queryClient.setQueryData<EntitlementCache>(
    getEntitlementQueryKey(account?.id),
    (storedCache) => storedCache && recordClockReading(storedCache, nowMs),
  );
  return resolveEntitlement(cache, nowMs);
}

interface AccountRefresh {
  isRefreshing: boolean;
  refreshAccount: () => void;
}

/** Fetches the session and the entitlement again when the caller mounts. */
export function useAccountRefresh(): AccountRefresh {
  const mountOptions = { refetchOnMount: 'always', retryOnMount: true } as const;
  const session = useQuery({ ...useSessionQueryOptions(), ...mountOptions });
  const entitlement = useQuery({ ...useEntitlementQueryOptions(), ...mountOptions });
  return {
    isRefreshing: session.isFetching || entitlement.isFetching,
    refreshAccount: () => {
      void session.refetch();
      if (entitlement.isEnabled) void entitlement.refetch();
    },
  };
}
