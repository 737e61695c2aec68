import { createVehicleForCar, insertScanEntry } from '../test/support/vehicleFixtures';
import { openConnectedApp } from './support/connectCar';
import { expect, test } from './support/fixtures';

test('a scan is found in History after a reload and exported as a report', async ({
  app,
  page,
  context,
}) => {
  const nickname = '<b>&"';
  await openConnectedApp(app, {
    url: '/diagnose',
    vehicles: [createVehicleForCar('golf', { nickname })],
  });
  await app.getButton('diagnostics.actions.scan').click();
  await app.getButton('diagnostics.actions.scanAgain').waitFor();

  await page.goto('/history');
  await app.getByRole('button', 'history.scan.fullTitle').click();
  await app.getButton('history.export.action').click();
  await app.getByRole('button', 'history.export.pdf.title').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const html = await page.evaluate(() => telltale.services.files.sharedFiles[0]?.content ?? '');
  const reportPage = await context.newPage();
  await reportPage.setContent(html);
  await expect(reportPage.getByText(nickname, { exact: true })).toBeVisible();
  await expect(reportPage.getByText('P0401')).toBeVisible();
});

test('scrolling reaches the oldest of 100 entries', async ({ app, page }) => {
  const vehicle = createVehicleForCar();
  await app.openApp({
    url: '/history',
    vehicles: [vehicle],
    async seedDatabase(database) {
      for (let index = 0; index < 100; index++) {
        await insertScanEntry(database, vehicle.id, { createdAt: index, faultCount: index });
      }
    },
  });
  await page.getByText('99 faults').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getText('garage.scan.noFaults')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100] });
});
