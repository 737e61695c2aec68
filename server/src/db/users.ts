import { sql } from 'kysely';

import type { Account, AccountLanguage } from '../../../contract/account.ts';
import { FREE_ENTITLEMENT, type PlanCode } from '../../../contract/billing.ts';
import type { Database } from './database.ts';

interface AccountRow {
  id: string;
  email: string;
  language: AccountLanguage;
  created_at: Date;
  plan: PlanCode | null;
  /** The end of the entitlement. */
  expires_at: Date | null;
}

/** Creates the user, or updates the language of an existing one. Returns the user's id. */
export async function upsertUser(
  database: Database,
  { email, language }: Pick<Account, 'email' | 'language'>,
  now: Date,
): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values({ email, language, created_at: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ language }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function findUserId(database: Database, email: string): Promise<string | null> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return row?.id ?? null;
}

/** Reads the user and the entitlement of an unexpired session in one query. */
export async function findAccountBySession(
  database: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<Account | null> {
  const query = sql<AccountRow>`SELECT * FROM find_account_by_session(${tokenHash}, ${now})`;
  const [row] = (await query.execute(database)).rows;
  if (!row) return null;

  const { id, email, language, plan, expires_at: expiresAt } = row;
  const entitlement =
    expiresAt && expiresAt > now
      ? { pro: true, plan, expiresAt: expiresAt.toISOString(), inTrial: false }
      : FREE_ENTITLEMENT;
  return { id, email, language, createdAt: row.created_at.toISOString(), entitlement };
}

export async function updateUserLanguage(
  database: Database,
  userId: string,
  language: AccountLanguage,
): Promise<void> {
  await database.updateTable('users').set({ language }).where('id', '=', userId).execute();
}

/** The user's sessions and entitlement are deleted by cascade. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
