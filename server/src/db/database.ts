import { clearTimeout, setTimeout } from 'node:timers';

import { type Generated, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { AccountLanguage } from '../../../contract/account.ts';
import type { PlanCode } from '../../../contract/billing.ts';
import { getErrorCode } from '../errors.ts';

interface Tables {
  users: { id: Generated<string>; email: string; language: AccountLanguage; created_at: Date };
  sessions: { token_hash: Buffer; user_id: string; expires_at: Date };
  entitlements: { user_id: string; plan: PlanCode; expires_at: Date };
  sign_in_codes: {
    address_hash: Buffer;
    code_hash: Buffer;
    language: AccountLanguage;
    expires_at: Date;
  };
  sign_in_failures: { address_hash: Buffer; failure_count: number; expires_at: Date };
  request_counts: { address_hash: Buffer; action: string; request_count: number; expires_at: Date };
}

/** A connection pool or a transaction. Query modules take one as their first parameter. */
export type Database = Kysely<Tables>;

/** Short enough for the client to receive a 503 before its own 15 s timeout. */
const DATABASE_TIMEOUT_MS = 5_000;

/**
 * Socket and DNS errors, then the SQLSTATE classes for connection exception (08), insufficient
 * resources (53) and operator intervention (57).
 */
const OUTAGE_CODE_PATTERN = /^(E[A-Z]+|EAI_AGAIN|(08|53|57)\w{3})$/;

/** node-postgres reports these connection failures without a code. */
const OUTAGE_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded|Client .* not queryable)/;

/**
 * Closes a connection that stays checked out beyond the timeout, which rejects its query. The
 * `query_timeout` option would return it to the pool, possibly inside an open transaction.
 */
function limitCheckoutDuration(pool: pg.Pool): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    timers.set(
      client,
      setTimeout(() => void client.end(), DATABASE_TIMEOUT_MS),
    );
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

export function createDatabase(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    statement_timeout: DATABASE_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. The pool discards a broken connection,
  // and a query that was using it rejects.
  const ignoreConnectionError = (): void => undefined;
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  limitCheckoutDuration(pool);
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export function isDatabaseOutage(error: Error): boolean {
  return (
    OUTAGE_CODE_PATTERN.test(getErrorCode(error) ?? '') ||
    OUTAGE_MESSAGE_PATTERN.test(error.message)
  );
}
