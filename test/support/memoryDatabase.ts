import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { createDatabase } from '@/lib/db/database';
import type { SqlExecutor, SqlValue } from '@/lib/db/sqlExecutor';

const sqlJsModule = initSqlJs();

/** Opens an in-memory SQLite database, optionally from the bytes of a database file. */
export async function openSqlJsDatabase(fileBytes?: Uint8Array) {
  return new (await sqlJsModule).Database(fileBytes);
}

/** Turns an exception of the synchronous `task` into a rejection, as expo-sqlite reports it. */
function runAsPromise<Result>(task: () => Result) {
  return new Promise<Result>((resolve) => resolve(task()));
}

export function createSqlJsExecutor(sqlJsDatabase: SqlJsDatabase): SqlExecutor {
  return {
    executeScript: (sql) => runAsPromise(() => void sqlJsDatabase.exec(sql)),
    runStatement: (sql, values = []) =>
      runAsPromise(() => void sqlJsDatabase.run(sql, [...values])),
    selectRows: <Row>(sql: string, values: readonly SqlValue[] = []) =>
      runAsPromise(() => {
        const statement = sqlJsDatabase.prepare(sql, [...values]);
        try {
          const rows: Row[] = [];
          while (statement.step()) rows.push(statement.getAsObject() as Row);
          return rows;
        } finally {
          statement.free();
        }
      }),
  };
}

/** An empty in-memory database with the app's schema. */
export async function createMemoryDatabase() {
  const executor = createSqlJsExecutor(await openSqlJsDatabase());
  return createDatabase(() => Promise.resolve(executor));
}

/** The rows of every table by table name, in the order of creation. */
export async function readAllTables(executor: SqlExecutor) {
  const tables = await executor.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY rowid",
  );
  const rowsByTable: Record<string, Record<string, SqlValue>[]> = {};
  for (const { name } of tables) {
    rowsByTable[name] = await executor.selectRows(`SELECT * FROM ${name}`);
  }
  return rowsByTable;
}

export async function copyAllRows(source: SqlExecutor, target: SqlExecutor) {
  for (const [tableName, rows] of Object.entries(await readAllTables(source))) {
    for (const values of rows.map((row) => Object.values(row))) {
      const placeholders = values.map(() => '?').join(', ');
      await target.runStatement(`INSERT INTO ${tableName} VALUES (${placeholders})`, values);
    }
  }
}
