import { defineConfig } from '@playwright/test';

import type { AppOptions } from './e2e/support/fixtures';
import baseConfig from './playwright.config';

export default defineConfig<AppOptions>({
  ...baseConfig,
  testMatch: '*.screenshots.ts',
  projects: [
    { name: 'en' },
    { name: 'pl', use: { language: 'pl' } },
    { name: 'pl-small', use: { language: 'pl', viewport: { width: 360, height: 640 } } },
  ],
});
