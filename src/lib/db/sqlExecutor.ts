export type SqlValue = string | number | null;

/** A SQLite connection or transaction. Query modules take one as their first parameter. */
export interface SqlExecutor {
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, values?: readonly SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, values?: readonly SqlValue[]): Promise<Row[]>;
}

export async function runInTransaction<Result>(
  connection: SqlExecutor,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on SQLITE_FULL. ROLLBACK then fails and would mask `error`.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
