import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createSqlJsExecutor, openSqlJsDatabase } from './memoryDatabase';

/** Each has a dump in `test/db/fixtures/`. A release with a new migration adds one. */
export const FIXTURE_VERSIONS = [1, 7];

/** The vehicle that every fixture holds. */
export const STORED_VEHICLE_ID = 'stored-golf';

/** Opens the dump of schema `version` without migrating it. */
export async function openSchemaFixture(version: number) {
  const connection = createSqlJsExecutor(await openSqlJsDatabase());
  const path = join(__dirname, '../db/fixtures', `version${version}.sql`);
  await connection.executeScript(readFileSync(path, 'utf8'));
  return connection;
}
