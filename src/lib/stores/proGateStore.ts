import { createStore, type StoreApi } from 'zustand';

import type { Entitlement } from '@/lib/billing/billingService';
import type { ProFeature } from '@/lib/operations/proAccess';

export type ProAction = (entitlement: Entitlement) => void;

interface ProGateState {
  /** The action for which the paywall is open. */
  blockedRequest: { feature: ProFeature; runAction: ProAction } | null;
}

export type ProGateStore = StoreApi<ProGateState>;

export function createProGateStore(): ProGateStore {
  return createStore<ProGateState>(() => ({ blockedRequest: null }));
}
