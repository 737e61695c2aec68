import type { Plan } from '../../contract/billing.ts';

/** The price list that `GET /plans` serves, in display order. */
export const PLANS: Plan[] = [
  { code: 'year', priceMinorUnits: 4999, currency: 'GBP' },
  { code: 'quarter', priceMinorUnits: 2499, currency: 'GBP' },
  { code: 'month', priceMinorUnits: 1299, currency: 'GBP' },
];
