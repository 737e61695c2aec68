import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

function readCarState(page: Page) {
  return page.evaluate(() => telltale.services.transport.car.state);
}

test('the scenario panel changes the simulated car', async ({ app: { page } }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Scenario' }).click();

  await page.getByRole('radio', { name: '11.8 V' }).click();

  expect(await readCarState(page)).toMatchObject({ fixedVoltage: 11.8 });
});

test('the simulated engine runs on the live data route', async ({ app, page }) => {
  await app.openApp({ url: '/live-data' });

  await expect.poll(() => readCarState(page)).toMatchObject({ isEngineRunning: true });
});

test('the simulated engine stops after leaving the live data route', async ({ app, page }) => {
  await app.openApp({ url: '/live-data' });

  await app.getButton('shell.back').click();

  await expect.poll(() => readCarState(page)).toMatchObject({ isEngineRunning: false });
});

test('a sheet reopens after a tap on its backdrop closed it', async ({ app, page }) => {
  await app.openApp({ url: '/vehicle-form' });
  const makeButton = page.getByRole('button', { name: 'Make' });
  await makeButton.click();
  await app.getButton('shell.dismissSheet').click({ position: { x: 10, y: 10 } });
  await expect(page.getByRole('dialog')).toBeHidden();

  await makeButton.click();

  await expect(page.getByRole('dialog')).toBeInViewport();
});

test.describe('on a Polish phone', () => {
  test.use({ locale: 'pl-PL' });

  test('a fresh install is in Polish', async ({ app: { page } }) => {
    await page.goto('/garage');

    await expect(page.getByRole('tab', { name: 'Garaż' })).toBeVisible();
  });
});
