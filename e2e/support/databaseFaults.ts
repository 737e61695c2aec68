import type { Page } from '@playwright/test';

/** Makes each query whose SQL contains `sqlFragment` reject or stay pending, until a reload. */
export function injectQueryFault(page: Page, fault: 'error' | 'pending', sqlFragment: string) {
  return page.evaluate(
    (options) => {
      const { database } = telltale.services;
      const selectRows = database.selectRows.bind(database);
      database.selectRows = (sql, values) => {
        if (!sql.includes(options.sqlFragment)) return selectRows(sql, values);
        if (options.fault === 'error') return Promise.reject(new Error('SQLITE_IOERR'));
        return new Promise(() => undefined);
      };
    },
    { fault, sqlFragment },
  );
}
