import { sql } from 'kysely';

import { PLAN_MONTH_COUNTS, type PlanCode } from '../../../contract/billing.ts';
import type { Database } from './database.ts';

/** Adds one period of `plan` to the user's remaining time. Returns the new expiry. */
export async function extendEntitlement(
  database: Database,
  userId: string,
  plan: PlanCode,
): Promise<Date> {
  const period = sql`make_interval(months => ${PLAN_MONTH_COUNTS[plan]})`;
  const row = await database
    .insertInto('entitlements')
    .values({ user_id: userId, plan, expires_at: sql`now() + ${period}` })
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet({
        plan,
        expires_at: sql`greatest(entitlements.expires_at, now()) + ${period}`,
      }),
    )
    .returning('expires_at')
    .executeTakeFirstOrThrow();
  return row.expires_at;
}

export async function deleteEntitlement(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('entitlements').where('user_id', '=', userId).execute();
}
