import { defineConfig } from '@playwright/test';

import { getBackendPorts } from './dev/ports';
import { APP_PORT } from './e2e/support/appPort';
import { CHROMIUM_OPTIONS } from './e2e/support/chromiumOptions';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM_OPTIONS,
  },
  webServer: [
    {
      command: 'node --import tsx e2e/support/serveBackend.ts',
      port: getBackendPorts(APP_PORT).apiPort,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    {
      command: 'npm run -s preview:export && tsx e2e/support/servePreview.ts',
      port: APP_PORT,
      timeout: 600_000,
    },
  ],
});
