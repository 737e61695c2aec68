import { createVehicle } from '../test/support/vehicleFixtures';
import { expect, test } from './support/fixtures';
import { fillProfile, swipeCard } from './support/garageActions';

test('an added vehicle is still listed after a reload', async ({ app, page }) => {
  await app.openApp();

  await app.getButton('garage.addVehicle').click();
  await fillProfile(app, 'Volkswagen', 'golf', '2018');
  await app.getButton('common.save').click();
  await page.waitForURL('/garage');
  await page.reload();

  await expect(page.getByText('Volkswagen Golf · 2018')).toBeVisible();
});

test('a swipe deletes a vehicle after confirmation', async ({ app }) => {
  const vehicle = createVehicle();
  await app.openApp({ vehicles: [vehicle] });

  await swipeCard(app, vehicle.nickname);
  await app.getButton('garage.deletion.action', { name: vehicle.nickname }).tap();
  await app.getSheetButton('garage.deletion.confirm').click();

  await expect(app.getText('garage.empty.title')).toBeVisible();
});
