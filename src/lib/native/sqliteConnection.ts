import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlExecutor } from '../db/sqlExecutor';

export async function openSqliteConnection(fileName = 'telltale.db'): Promise<SqlExecutor> {
  const database = await openDatabaseAsync(fileName);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, values = []) {
      await database.runAsync(sql, [...values]);
    },
    selectRows: (sql, values = []) => database.getAllAsync(sql, [...values]),
  };
}
