import type { Database } from './database.ts';

export interface SignInFailures {
  failureCount: number;
  expiresAt: Date;
}

export function findSignInFailures(
  database: Database,
  addressHash: Buffer,
  now: Date,
): Promise<SignInFailures | undefined> {
  return database
    .selectFrom('sign_in_failures')
    .select(['failure_count as failureCount', 'expires_at as expiresAt'])
    .where('address_hash', '=', addressHash)
    .where('expires_at', '>', now)
    .executeTakeFirst();
}

export async function saveSignInFailures(
  database: Database,
  addressHash: Buffer,
  failures: SignInFailures,
): Promise<void> {
  const columns = { failure_count: failures.failureCount, expires_at: failures.expiresAt };
  await database
    .insertInto('sign_in_failures')
    .values({ address_hash: addressHash, ...columns })
    .onConflict((conflict) => conflict.column('address_hash').doUpdateSet(columns))
    .execute();
}

export async function deleteSignInFailures(database: Database, addressHash: Buffer): Promise<void> {
  await database.deleteFrom('sign_in_failures').where('address_hash', '=', addressHash).execute();
}
