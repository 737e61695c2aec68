import { runInTransaction, type SqlExecutor } from './sqlExecutor';

/** Applies each script in `migrations` beyond `PRAGMA user_version`, in its own transaction. */
export async function applyMigrations(
  connection: SqlExecutor,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `Schema version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, async (transaction) => {
      await transaction.executeScript(script);
      await transaction.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
