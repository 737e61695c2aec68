import { sql } from 'kysely';

import type { Database } from './database.ts';

/** Runs `task` in a transaction. Tasks for one address run one at a time across all instances. */
export function runWithAddressLock<Result>(
  database: Database,
  addressHash: Buffer,
  task: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const lockId = addressHash.readBigInt64BE();
  return database.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(${lockId})`.execute(transaction);
    return task(transaction);
  });
}
