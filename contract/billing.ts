import { z } from 'zod';

export const planCodeSchema = z.enum(['year', 'quarter', 'month']);
export type PlanCode = z.infer<typeof planCodeSchema>;

export const PLAN_MONTH_COUNTS: Record<PlanCode, number> = { year: 12, quarter: 3, month: 1 };

const planSchema = z.object({
  code: planCodeSchema,
  /** Price of one billing period in hundredths of `currency`. */
  priceMinorUnits: z.int().positive(),
  /** ISO 4217 code. */
  currency: z.string().regex(/^[A-Z]{3}$/),
});
export type Plan = z.infer<typeof planSchema>;

export const planListSchema = z.array(planSchema).min(1);

export const entitlementSchema = z.object({
  pro: z.boolean(),
  plan: planCodeSchema.nullable(),
  expiresAt: z.iso.datetime().nullable(),
  inTrial: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  plan: null,
  expiresAt: null,
  inTrial: false,
};
