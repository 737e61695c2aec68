import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppStores } from '@/lib/hooks/useAppStores';
import { checkEntitlement } from '@/lib/hooks/account/useEntitlement';
import { useServices } from '@/lib/hooks/useServices';
import type { ProFeature } from '@/lib/operations/proAccess';
import type { ProAction } from '@/lib/stores/proGateStore';

/**
 * Returns `runWithPro`. With Pro it calls `runAction` at once. Otherwise it opens the paywall, and
 * calls `runAction` after the paywall has closed, if the user then has Pro.
 */
export function useProGate(): (feature: ProFeature, runAction: ProAction) => void {
  const queryClient = useQueryClient();
  const { clock } = useServices();
  const { proGate } = useAppStores();
  return useCallback(
    (feature, runAction) => {
      const entitlement = checkEntitlement(queryClient, clock);
      if (entitlement.pro) {
        runAction(entitlement);
        return;
      }
      proGate.setState({ blockedRequest: { feature, runAction } });
      router.navigate('/paywall');
    },
    [queryClient, clock, proGate],
  );
}

export function useBlockedFeature(): ProFeature | null {
  return useStore(useAppStores().proGate, ({ blockedRequest }) => blockedRequest?.feature ?? null);
}

/** For the paywall. On unmount it runs the blocked action if the user has Pro, or else drops it. */
export function useBlockedActionRelease(): void {
  const queryClient = useQueryClient();
  const { clock } = useServices();
  const { proGate } = useAppStores();
  useEffect(() => {
    return () => {
      const { blockedRequest } = proGate.getState();
      proGate.setState({ blockedRequest: null });
      const entitlement = checkEntitlement(queryClient, clock);
      if (entitlement.pro) blockedRequest?.runAction(entitlement);
    };
  }, [queryClient, clock, proGate]);
}
