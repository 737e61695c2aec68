import type { PlanCode } from './billingService';

export const TRIAL_MONTH_COUNT = 1;

export interface TrialEligibility {
  makerAdapterSeen: boolean;
  /** Whether the store account has already had the trial. */
  hasUsedTrial: boolean;
}

export function isTrialOffered(plan: PlanCode, eligibility: TrialEligibility): boolean {
  return plan === 'year' && eligibility.makerAdapterSeen && !eligibility.hasUsedTrial;
}
