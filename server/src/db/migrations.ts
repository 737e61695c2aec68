import { type Migration, Migrator, sql } from 'kysely';

import type { Database } from './database.ts';

/** Applied in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': {
    async up(database) {
      await sql`
        CREATE TABLE users (
          id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
          email text NOT NULL UNIQUE,
          language text NOT NULL,
          created_at timestamptz NOT NULL
        );

        CREATE TABLE sessions (
          token_hash bytea PRIMARY KEY,
          user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
          expires_at timestamptz NOT NULL
        );
        CREATE INDEX sessions_by_user ON sessions (user_id);
        CREATE INDEX sessions_by_expiry ON sessions (expires_at);

        CREATE TABLE entitlements (
          user_id uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
          plan text NOT NULL,
          expires_at timestamptz NOT NULL
        );

        CREATE TABLE sign_in_codes (
          address_hash bytea PRIMARY KEY,
          code_hash bytea NOT NULL,
          language text NOT NULL,
          expires_at timestamptz NOT NULL
        );

        CREATE TABLE sign_in_failures (
          address_hash bytea PRIMARY KEY,
          failure_count integer NOT NULL,
          expires_at timestamptz NOT NULL
        );

        CREATE TABLE request_counts (
          address_hash bytea NOT NULL,
          action text NOT NULL,
          request_count integer NOT NULL,
          expires_at timestamptz NOT NULL,
          PRIMARY KEY (address_hash, action)
        );
      `.execute(database);
    },
  },
  // Every signed-in request runs this join, and planning it takes longer than executing it.
  // PL/pgSQL caches the plan per connection; Kysely has no prepared statements.
  '002_account_lookup': {
    async up(database) {
      await sql`
        CREATE FUNCTION find_account_by_session(session_token_hash bytea, request_time timestamptz)
        RETURNS TABLE (
          id uuid, email text, language text, created_at timestamptz,
          plan text, expires_at timestamptz
        )
        LANGUAGE plpgsql STABLE AS $$
        BEGIN
          RETURN QUERY
            SELECT users.id, users.email, users.language, users.created_at,
              entitlements.plan, entitlements.expires_at
            FROM sessions
            JOIN users ON users.id = sessions.user_id
            LEFT JOIN entitlements ON entitlements.user_id = users.id
            WHERE sessions.token_hash = session_token_hash AND sessions.expires_at > request_time;
        END
        $$
      `.execute(database);
    },
  },
};

/** Kysely holds a database lock while it migrates, so several instances can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error === undefined) return;
  throw error instanceof Error ? error : new Error('Migration failed', { cause: error });
}
