import { expect, test } from '../support/fixtures';

test('unknown route', async ({ app }) => {
  await app.openApp({ url: '/missing' });
  await expect(app.getText('shell.notFound.title')).toBeVisible();
  await app.saveScreenshot('shell-not-found');
});

test('database that cannot be opened', async ({ app, page }) => {
  await page.context().route('**/*.wasm', (route) => route.abort());
  await app.openApp();
  await expect(app.getText('shell.storageError.title')).toBeVisible();
  await app.saveScreenshot('shell-storage-error');
});

test('scenario panel', async ({ app, page }) => {
  await page.goto('/garage');
  await expect(page.getByRole('tablist')).toBeVisible();
  await app.saveScreenshot('shell-scenario-bar');
  await page.getByRole('button', { name: 'Scenario' }).click();
  await app.saveScreenshot('shell-scenario-panel');
});
