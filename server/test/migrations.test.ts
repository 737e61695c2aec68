import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test, type TestContext } from 'node:test';

import { hashSessionToken } from '../src/auth/secrets.ts';
import { createDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrations.ts';
import { findAccountBySession } from '../src/db/users.ts';
import { createTemporaryDatabase, dumpTables, runQuery } from './support/localPostgres.ts';

const FIXTURE_URL = new URL('fixtures/001_accounts.sql', import.meta.url);
const FIXTURE_TIME = new Date('2027-01-08T09:00:00Z');

async function openFixture(context: TestContext) {
  const { url, drop } = await createTemporaryDatabase();
  const database = createDatabase(url);
  context.after(async () => {
    await database.destroy();
    await drop();
  });
  await runQuery(url, await readFile(FIXTURE_URL, 'utf8'));
  return { url, database };
}

await test('migrating the first schema keeps the one row of each table', async (context) => {
  const { url, database } = await openFixture(context);
  const tableNames = Object.keys(await dumpTables(url));

  await migrateDatabase(database);

  const tables = await dumpTables(url);
  assert.deepEqual(
    tableNames.map((name) => tables[name]?.length),
    [1, 1, 1, 1, 1, 1],
  );
});

await test('a subscriber of the first schema stays signed in with Pro', async (context) => {
  const { database } = await openFixture(context);

  await migrateDatabase(database);

  const account = await findAccountBySession(
    database,
    hashSessionToken('fixture-token'),
    FIXTURE_TIME,
  );
  assert.deepEqual([account?.email, account?.entitlement.plan], ['driver@example.com', 'year']);
});
