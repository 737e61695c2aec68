import { randomBytes } from 'node:crypto';

import pg from 'pg';

/** The PostgreSQL server on which development, tests and benchmarks create their own databases. */
export const POSTGRES_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export async function runQuery<Row extends pg.QueryResultRow>(
  connectionString: string,
  sql: string,
  values: unknown[] = [],
) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5_000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(name: string) {
  const rows = await runQuery(POSTGRES_URL, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rows.length === 0) {
    await runQuery(POSTGRES_URL, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return url.href;
}

export async function createTemporaryDatabase() {
  const name = `telltale_test_${randomBytes(8).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    drop: async () => {
      await runQuery(POSTGRES_URL, `DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`);
    },
  };
}

/** Returns every row of the application's tables as text, keyed by table name. */
export async function dumpTables(databaseUrl: string) {
  const tables = await runQuery<{ name: string }>(
    databaseUrl,
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename NOT LIKE 'kysely%'`,
  );
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const sql = `SELECT entry::text AS text FROM ${name} AS entry`;
    dump[name] = (await runQuery<{ text: string }>(databaseUrl, sql)).map(({ text }) => text);
  }
  return dump;
}
