import type { PlanOffer } from '@/lib/billing/billingService';
import type { Language } from '@/lib/i18n/messageTypes';

const MINOR_UNITS_PER_UNIT = 100;

/** Formats the price of `offer`, or its monthly share when `monthCount` is given. */
export function formatPrice(offer: PlanOffer, language: Language, monthCount = 1): string {
  const amount = offer.priceMinorUnits / MINOR_UNITS_PER_UNIT / monthCount;
  return amount.toLocaleString(language, { style: 'currency', currency: offer.currency });
}
