import type { Page } from '@playwright/test';

import { createDatabase } from '@/lib/db/database';
import type { SqlExecutor, SqlValue } from '@/lib/db/sqlExecutor';

/** A `Database` in the test process whose statements run on the page's SQLite database. */
export function createPageDatabase(page: Page) {
  const executor: SqlExecutor = {
    executeScript: (sql) =>
      page.evaluate((script) => telltale.services.database.executeScript(script), sql),
    runStatement: (sql, values) =>
      page.evaluate((query) => telltale.services.database.runStatement(query.sql, query.values), {
        sql,
        values,
      }),
    selectRows: <Row>(sql: string, values?: readonly SqlValue[]) =>
      page.evaluate(
        (query) => telltale.services.database.selectRows<Row>(query.sql, query.values),
        { sql, values },
      ),
  };
  return createDatabase(() => Promise.resolve(executor));
}
