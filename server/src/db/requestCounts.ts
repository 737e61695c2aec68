import { sql } from 'kysely';

import type { Database } from './database.ts';

interface CounterKey {
  addressHash: Buffer;
  action: string;
}

/** Counts one request atomically. A missing or expired counter restarts with `newExpiry`. */
export function incrementRequestCount(
  database: Database,
  { addressHash, action }: CounterKey,
  { now, newExpiry }: { now: Date; newExpiry: Date },
): Promise<{ requestCount: number; expiresAt: Date }> {
  const isExpired = sql`request_counts.expires_at <= ${now}`;
  return database
    .insertInto('request_counts')
    .values({ address_hash: addressHash, action, request_count: 1, expires_at: newExpiry })
    .onConflict((conflict) =>
      conflict.columns(['address_hash', 'action']).doUpdateSet({
        request_count: sql`CASE WHEN ${isExpired} THEN 1 ELSE request_counts.request_count + 1 END`,
        expires_at: sql`CASE WHEN ${isExpired} THEN ${newExpiry} ELSE request_counts.expires_at END`,
      }),
    )
    .returning(['request_count as requestCount', 'expires_at as expiresAt'])
    .executeTakeFirstOrThrow();
}

export async function decrementRequestCount(
  database: Database,
  { addressHash, action }: CounterKey,
): Promise<void> {
  await database
    .updateTable('request_counts')
    .set({ request_count: sql`greatest(request_count - 1, 0)` })
    .where('address_hash', '=', addressHash)
    .where('action', '=', action)
    .execute();
}
