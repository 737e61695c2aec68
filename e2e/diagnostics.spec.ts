import { connectCar } from './support/connectCar';
import { expect, test } from './support/fixtures';
import { fillProfile } from './support/garageActions';
import { FRESH_INSTALL } from './support/signInActions';

/** The default scenario runs the link at the speed of a real adapter. */
const SCAN_TIMEOUT_MS = 45_000;

test('a new user adds the Golf, connects, scans and reads a fault', async ({ app, page }) => {
  test.slow();
  await app.openApp(FRESH_INSTALL);
  await page.getByRole('button', { name: /^Skip/ }).click();

  await app.getButton('garage.addVehicle').click();
  await fillProfile(app, 'Volkswagen', 'Golf', '2018');
  await app.getButton('common.save').click();
  await page.waitForURL('/garage');
  await page.getByText('Volkswagen Golf · 2018').click();
  await connectCar(app, 'Volkswagen Golf');

  await page.getByRole('button', { name: /^Diagnose/ }).click();
  await app.getButton('diagnostics.actions.scan').click();
  await expect(page.getByText('17 of 17 modules answered')).toBeVisible({
    timeout: SCAN_TIMEOUT_MS,
  });
  await page.getByRole('button', { name: /^Engine.*2 faults/ }).click();
  await page.getByRole('button', { name: 'P0401' }).click();

  await expect(page.getByRole('heading', { name: /exhaust gas|EGR/i })).toBeVisible();
  await expect(page.getByText('84,032 km')).toBeVisible();
});
