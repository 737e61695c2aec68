import type { Entitlement, Plan, PlanCode } from '../../../contract/billing';

export type { Entitlement, PlanCode };

export interface PlanOffer extends Plan {
  /** Whether a purchase of this plan starts with the free month. */
  hasTrial: boolean;
}

export class PurchaseError extends Error {
  constructor(readonly code: 'cancelled' | 'offline' | 'refused') {
    super(`The purchase ended as "${code}"`);
  }
}

/** Every method acts for the account that is signed in. */
export interface BillingService {
  getPlans(): Promise<PlanOffer[]>;
  /** Rejects with `PurchaseError`. */
  purchase(plan: PlanCode): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
