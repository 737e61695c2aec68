import { createTaskQueue } from '../taskQueue';
import { applyMigrations } from './applyMigrations';
import { MIGRATIONS } from './migrations';
import { runInTransaction, type SqlExecutor } from './sqlExecutor';

/** With the default `synchronous` and `fullfsync`, a power loss can undo a committed backup. */
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA synchronous = EXTRA;
  PRAGMA fullfsync = ON;
`;

export interface Database extends SqlExecutor {
  /**
   * Commits when `task` resolves and rolls back when it rejects. `task` must use `transaction`:
   * a call on the database itself waits for this transaction to end.
   */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each committed statement or transaction. Returns its remover. */
  subscribeToWrites(listener: () => void): () => void;
}

/**
 * Opens and migrates the database at its first use. Calls run one at a time, so no statement
 * becomes part of another caller's transaction and is rolled back with it.
 */
export function createDatabase(openConnection: () => Promise<SqlExecutor>): Database {
  const queue = createTaskQueue();
  const writeListeners = new Set<() => void>();
  let connection: SqlExecutor | null = null;

  async function openMigratedConnection(): Promise<SqlExecutor> {
    const newConnection = await openConnection();
    await newConnection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(newConnection, MIGRATIONS);
    return newConnection;
  }

  function runQueued<Result>(task: (executor: SqlExecutor) => Promise<Result>): Promise<Result> {
    return queue.enqueueTask(async () => {
      connection ??= await openMigratedConnection();
      return task(connection);
    });
  }

  async function runWrite<Result>(
    task: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    const result = await runQueued(task);
    writeListeners.forEach((listener) => listener());
    return result;
  }

  return {
    executeScript: (sql) => runQueued((executor) => executor.executeScript(sql)),
    runStatement: (sql, values) => runWrite((executor) => executor.runStatement(sql, values)),
    selectRows: (sql, values) => runQueued((executor) => executor.selectRows(sql, values)),
    runTransaction: (task) => runWrite((executor) => runInTransaction(executor, task)),
    subscribeToWrites(listener) {
      writeListeners.add(listener);
      return () => void writeListeners.delete(listener);
    },
  };
}
