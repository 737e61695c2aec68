import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Entitlement, PlanCode, PlanOffer } from '@/lib/billing/billingService';
import { createEntitlementCache } from '@/lib/billing/entitlementCache';
import { getEntitlementQueryKey } from '@/lib/hooks/account/useEntitlement';
import { useServices } from '@/lib/hooks/useServices';
import { ACCOUNT_QUERY_KEY, useAccount } from '@/lib/hooks/account/useSession';

/** Not kept between visits, because an outdated price or trial offer must not be shown. */
export function usePlans(): UseQueryResult<PlanOffer[]> {
  const { billing } = useServices();
  const account = useAccount();
  return useQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, account?.id, 'plans'],
    queryFn: () => billing.getPlans(),
    enabled: account !== null,
    refetchOnReconnect: true,
    gcTime: 0,
  });
}

/** Caches the result under the account that was signed in when the request started. */
function useEntitlementMutation<Input = void>(
  requestEntitlement: (input: Input) => Promise<Entitlement>,
): UseMutationResult<Entitlement, Error, Input> {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const queryKey = getEntitlementQueryKey(useAccount()?.id);
  return useMutation({
    async mutationFn(input) {
      const entitlement = await requestEntitlement(input);
      // A fetch that started before the purchase would overwrite its result.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, createEntitlementCache(entitlement, clock.getTimeMs()));
      return entitlement;
    },
  });
}

export function usePurchase(): UseMutationResult<Entitlement, Error, PlanCode> {
  const { billing } = useServices();
  return useEntitlementMutation((plan: PlanCode) => billing.purchase(plan));
}

export function useRestorePurchases(): UseMutationResult<Entitlement, Error, void> {
  const { billing } = useServices();
  return useEntitlementMutation(() => billing.restore());
}
