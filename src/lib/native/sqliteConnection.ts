import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlExecutor } from '../db/sqlExecutor';

export async function openSqliteConnection(fileName = 'telltale.db'): Promise<SqlExecutor> {
  // By default a retry shares the native connection of the failed attempt, and Android closes that
  // connection when the first handle is garbage-collected.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, values = []) {
      await database.runAsync(sql, [...values]);
    },
    selectRows: (sql, values = []) => database.getAllAsync(sql, [...values]),
  };
}
