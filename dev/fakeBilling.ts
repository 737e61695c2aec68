import { addMonths } from 'date-fns/addMonths';

import type { BillingDependencies } from '@/lib/billing/backendBilling';
import { PurchaseError, type BillingService, type PlanOffer } from '@/lib/billing/billingService';
import { isTrialOffered, TRIAL_MONTH_COUNT, type TrialEligibility } from '@/lib/billing/trial';
import { wasMakerAdapterSeen } from '@/lib/db/adapters';
import { waitForDelay, type Clock } from '@/lib/device/clock';

import {
  FREE_ENTITLEMENT,
  PLAN_MONTH_COUNTS,
  type Entitlement,
  type PlanCode,
} from '../contract/billing';

/** `delay` succeeds after `PURCHASE_DELAY_MS`. */
export type PurchaseOutcome = 'succeed' | 'cancel' | 'refuse' | 'delay';

export const PURCHASE_DELAY_MS = 8_000;

/**
 * An in-memory store with one store account. A purchase belongs to the app account that made it.
 * An account without one has the entitlement that the backend reports.
 */
export class FakeBilling implements BillingService {
  private purchaseOutcome: PurchaseOutcome = 'succeed';
  private hasUsedTrial = false;
  private readonly entitlementsByAccountId = new Map<string, Entitlement>();

  constructor(private readonly dependencies: BillingDependencies & { clock: Clock }) {}

  setPurchaseOutcome(outcome: PurchaseOutcome): void {
    this.purchaseOutcome = outcome;
  }

  /** Ends the entitlement of the account that is signed in. */
  async expireEntitlement(): Promise<void> {
    const account = await this.dependencies.apiClient.getAccount();
    this.entitlementsByAccountId.set(account.id, FREE_ENTITLEMENT);
  }

  async getPlans(): Promise<PlanOffer[]> {
    const plans = await this.dependencies.apiClient.getPlans();
    const eligibility = await this.getTrialEligibility();
    return plans.map((plan) => ({ ...plan, hasTrial: isTrialOffered(plan.code, eligibility) }));
  }

  async purchase(plan: PlanCode): Promise<Entitlement> {
    const { apiClient, clock, networkStatus } = this.dependencies;
    if (!networkStatus.isOnline()) throw new PurchaseError('offline');
    if (this.purchaseOutcome === 'cancel') throw new PurchaseError('cancelled');
    if (this.purchaseOutcome === 'refuse') throw new PurchaseError('refused');

    const account = await apiClient.getAccount();
    if (this.purchaseOutcome === 'delay') await waitForDelay(clock, PURCHASE_DELAY_MS);

    const inTrial = isTrialOffered(plan, await this.getTrialEligibility());
    const monthCount = inTrial ? TRIAL_MONTH_COUNT : PLAN_MONTH_COUNTS[plan];
    const expiresAt = addMonths(clock.getTimeMs(), monthCount).toISOString();
    const entitlement = { pro: true, plan, expiresAt, inTrial };
    this.hasUsedTrial ||= inTrial;
    this.entitlementsByAccountId.set(account.id, entitlement);
    return entitlement;
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    const { apiClient, clock } = this.dependencies;
    const account = await apiClient.getAccount();
    const entitlement = this.entitlementsByAccountId.get(account.id) ?? account.entitlement;
    const { expiresAt } = entitlement;
    const isExpired = expiresAt !== null && Date.parse(expiresAt) <= clock.getTimeMs();
    return isExpired ? FREE_ENTITLEMENT : entitlement;
  }

  private async getTrialEligibility(): Promise<TrialEligibility> {
    const makerAdapterSeen = await wasMakerAdapterSeen(this.dependencies.database);
    return { makerAdapterSeen, hasUsedTrial: this.hasUsedTrial };
  }
}
