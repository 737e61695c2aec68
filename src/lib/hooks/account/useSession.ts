import {
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getApiFailure } from '@/lib/api/apiError';
import { useAppStores } from '@/lib/hooks/useAppStores';
import { useServices } from '@/lib/hooks/useServices';

import type { Account } from '../../../../contract/account';

export type SessionState =
  { status: 'signedIn'; account: Account } | { status: 'signedOut' | 'expired'; account: null };

export const SIGNED_OUT_SESSION: SessionState = { status: 'signedOut', account: null };
export const EXPIRED_SESSION: SessionState = { status: 'expired', account: null };

export const SESSION_QUERY_KEY = ['session'];

/** The prefix of every query whose data belongs to one account. The account id follows it. */
export const ACCOUNT_QUERY_KEY = ['account'];

/** Refetches on resume and reconnection. Only `useAccountRefresh` refetches on mount. */
export const PERSISTED_QUERY_OPTIONS = {
  meta: { persist: true },
  staleTime: Infinity,
  refetchOnWindowFocus: 'always',
  refetchOnReconnect: 'always',
  retryOnMount: false,
} as const;

export function useSessionQueryOptions(): UseQueryOptions<SessionState> {
  const { apiClient, tokenStore } = useServices();
  const { preferences } = useAppStores();
  return {
    queryKey: SESSION_QUERY_KEY,
    async queryFn() {
      // The iOS keychain keeps the token of an earlier installation.
      if (!preferences.getState().hasCompletedWelcome) return SIGNED_OUT_SESSION;
      if ((await tokenStore.getToken()) === null) return SIGNED_OUT_SESSION;
      try {
        return { status: 'signedIn', account: await apiClient.getAccount() };
      } catch (error) {
        if (getApiFailure(error)?.code === 'invalidSession') return EXPIRED_SESSION;
        throw error;
      }
    },
    ...PERSISTED_QUERY_OPTIONS,
  };
}

/** Has no data while a stored token is neither cached nor confirmed by the server. */
export function useSession(): UseQueryResult<SessionState> {
  return useQuery(useSessionQueryOptions());
}

export function useAccount(): Account | null {
  return useSession().data?.account ?? null;
}

/** Also discards what was cached, or is being fetched, for the previous session. */
export async function replaceSession(
  queryClient: QueryClient,
  session: SessionState,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: SESSION_QUERY_KEY });
  queryClient.setQueryData(SESSION_QUERY_KEY, session);
  queryClient.removeQueries({ queryKey: ACCOUNT_QUERY_KEY });
}
