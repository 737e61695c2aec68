import type { Database } from './database';

/** Empties every table of the schema in one transaction, including those of later migrations. */
export async function deleteAllRows(database: Database): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const tables = await transaction.selectRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
    );
    await transaction.executeScript('PRAGMA defer_foreign_keys = ON');
    for (const { name } of tables) await transaction.executeScript(`DELETE FROM "${name}"`);
  });
  // A write-ahead log keeps old versions of the deleted pages until it is truncated.
  await database.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
}
