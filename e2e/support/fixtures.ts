import { expect, test as baseTest } from '@playwright/test';

import type { Language } from '@/lib/i18n/messageTypes';

import { AppPage } from './appPage';

export interface AppOptions {
  language: Language;
}

/** Adds the `app` fixture, which also fails the test on an uncaught error in the page. */
export const test = baseTest.extend<AppOptions & { app: AppPage }>({
  language: ['en', { option: true }],
  app: async ({ page, language }, runTest, testInfo) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(new AppPage(page, language, testInfo));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
