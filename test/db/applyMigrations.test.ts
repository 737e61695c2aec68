import { applyMigrations } from '@/lib/db/applyMigrations';

import { createSqlJsExecutor, openSqlJsDatabase } from '../support/memoryDatabase';

const FIRST_MIGRATION = 'CREATE TABLE steps (number INTEGER); INSERT INTO steps VALUES (1)';
const SECOND_MIGRATION = 'INSERT INTO steps VALUES (2)';
const FAILING_MIGRATION = 'INSERT INTO steps VALUES (9); INSERT INTO missing_table VALUES (1)';

async function openAtFirstVersion() {
  const connection = createSqlJsExecutor(await openSqlJsDatabase());
  await applyMigrations(connection, [FIRST_MIGRATION]);
  return connection;
}

describe('applyMigrations', () => {
  it('applies only the scripts beyond the stored version', async () => {
    const connection = await openAtFirstVersion();

    await applyMigrations(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

    expect(await connection.selectRows('SELECT * FROM steps')).toEqual([
      { number: 1 },
      { number: 2 },
    ]);
  });

  it('rolls back every statement of a failed script', async () => {
    const connection = await openAtFirstVersion();

    await expect(applyMigrations(connection, [FIRST_MIGRATION, FAILING_MIGRATION])).rejects.toThrow(
      'missing_table',
    );

    expect(await connection.selectRows('SELECT * FROM steps')).toEqual([{ number: 1 }]);
  });

  it('keeps the version of the last successful script', async () => {
    const connection = await openAtFirstVersion();
    const migrations = [FIRST_MIGRATION, SECOND_MIGRATION, FAILING_MIGRATION];

    await expect(applyMigrations(connection, migrations)).rejects.toThrow('missing_table');

    expect(await connection.selectRows('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
  });

  it('rejects a schema that is newer than the app', async () => {
    const connection = await openAtFirstVersion();

    await expect(applyMigrations(connection, [])).rejects.toThrow(
      'Schema version 1 is newer than the supported version 0',
    );
  });
});
