import { connectCar, openConnectedApp } from './support/connectCar';
import { expect, test } from './support/fixtures';
import { selectProcedure, startWithConfirmation } from './support/procedureActions';

/** The simulated filter needs about 40 s. */
const RUN_TIMEOUT = { timeout: 75_000 };

test('the guided drive cleans the filter in the default scenario', async ({ app, page }) => {
  test.slow();
  await openConnectedApp(app, { account: 'pro' });
  await page.getByRole('button', { name: /^Service/ }).click();
  await selectProcedure(app, 'dpfRegenerationDrive');

  await startWithConfirmation(app);
  await app.getButton('common.continue').click();

  await expect(app.getText('service.result.success')).toBeVisible(RUN_TIMEOUT);
  await expect(page.getByText('20.5 g → 4.1 g')).toBeVisible();
});

test('an open parking brake persists across a reload until it is closed', async ({ app, page }) => {
  test.slow();
  const vehicle = await openConnectedApp(app, { url: '/service', account: 'pro' });
  await selectProcedure(app, 'parkingBrakeOpen');
  await startWithConfirmation(app);
  await app.getButton('common.continue').click();
  await expect(page.getByText('12.6 V')).toBeVisible();
  await expect(app.getText('procedures.steps.retractMotors.title')).toBeVisible();

  await page.goto('/vehicle');
  await connectCar(app, vehicle.nickname);
  await expect(page.getByText('Telltale was closed during the procedure')).toBeVisible();
  await app.getSheetButton('service.interruption.open').click();
  await page.waitForURL('/service');
  await app.getByRole('button', 'service.openBrake.title').click();
  await startWithConfirmation(app);

  await expect(app.getText('service.result.success')).toBeVisible(RUN_TIMEOUT);
  await expect(app.getText('service.openBrake.title')).toBeHidden();
});
