import type { InitialState } from '../../test/support/initialState';
import { createVehicle, insertScanEntry } from '../../test/support/vehicleFixtures';
import { openConnectedApp } from '../support/connectCar';
import { injectQueryFault } from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';
import { fillProfile, swipeCard } from '../support/garageActions';

const GOLF = createVehicle({ registration: 'AB18CDE', vin: 'WVWZZZAUZJW123456' });
const RAV4 = createVehicle({
  id: 'rav4',
  nickname: 'Family RAV4',
  make: 'toyota',
  model: 'RAV4',
  createdAt: 2,
});
const PICKUP = createVehicle({
  id: 'pickup',
  nickname: 'The pickup that tows the boat on Sundays',
  make: 'ford',
  model: 'F-150',
  engine: '3.5 EcoBoost',
  createdAt: 1,
});

const FULL_GARAGE: InitialState = {
  vehicles: [GOLF, RAV4, PICKUP],
  async seedDatabase(database) {
    await insertScanEntry(database, GOLF.id, { faultCount: 3 });
    await insertScanEntry(database, RAV4.id, { createdAt: Date.UTC(2026, 11, 12, 10) });
    await insertScanEntry(database, PICKUP.id, { isComplete: false });
  },
};

test('empty garage', async ({ app, page }) => {
  await app.openApp();
  await expect(app.getText('garage.empty.title')).toBeVisible();
  await app.saveScreenshot('garage-empty');
  await page.goto('/vehicle');
  await expect(app.getText('connection.gate.noVehicleTitle')).toBeVisible();
  await app.saveScreenshot('vehicle-none');
  await page.goto('/vehicle-form?vehicleId=deleted');
  await expect(app.getText('garage.form.missingTitle')).toBeVisible();
  await app.saveScreenshot('vehicle-form-missing');
});

test('loading garage', async ({ app, page }) => {
  await app.openApp({ seedDatabase: () => injectQueryFault(page, 'pending', 'FROM vehicles') });
  await app.getField('shell.loading').waitFor();
  await app.saveScreenshot('garage-loading');
});

test('garage that cannot be read', async ({ app }) => {
  await app.openApp({ seedDatabase: (database) => database.executeScript('DROP TABLE vehicles') });
  await expect(app.getText('garage.loadError.title')).toBeVisible();
  await app.saveScreenshot('garage-error');
});

test('garage cards and deletion', async ({ app }) => {
  await app.openApp(FULL_GARAGE);
  await expect(app.getText('garage.scan.noFaults')).toBeVisible();
  await app.saveScreenshot('garage-cards');
  await swipeCard(app, GOLF.nickname);
  await app.saveScreenshot('garage-swiped');
  await app.getButton('garage.deletion.action', { name: GOLF.nickname }).click();
  await app.saveScreenshot('garage-delete');
});

test('long nickname and partial scan', async ({ app }) => {
  await app.openApp(FULL_GARAGE);
  await app.getText('compatibility.invitation').scrollIntoViewIfNeeded();
  await app.saveScreenshot('garage-partial-scan');
  await app.getText('garage.scan.partial').click();
  await app.saveScreenshot('vehicle-disconnected');
});

test('vehicle form', async ({ app }) => {
  await app.openApp();
  await app.getButton('garage.addVehicle').click();
  await app.saveScreenshot('vehicle-form-empty');
  await app.getButton('common.save').click();
  await app.saveScreenshot('vehicle-form-errors');
  await fillProfile(app, 'Volkswagen', 'go', '2018');
  await app.saveScreenshot('vehicle-form-suggestions');
  await app.getButton('common.close').click();
  await app.saveScreenshot('vehicle-form-discard');
});

test('vehicle form prefilled from a VIN', async ({ app }) => {
  await app.openApp({ url: '/vehicle-form?vin=WVWZZZAUZJW123456' });
  await expect(app.getText('garage.form.fromVin')).toBeVisible();
  await app.saveScreenshot('vehicle-form-from-vin');
  await app.getText('compatibility.coverage.knownModel').scrollIntoViewIfNeeded();
  await app.saveScreenshot('vehicle-form-compatibility');
  await app.getByRole('button', 'garage.form.make').click();
  await app.saveScreenshot('vehicle-form-makes');
});

test('compatibility check', async ({ app }) => {
  await app.openApp({ url: '/compatibility' });
  await expect(app.getText('compatibility.question')).toBeVisible();
  await app.saveScreenshot('compatibility-empty');
  await fillProfile(app, 'BMW', '3 Series', '2009');
  await app.saveScreenshot('compatibility-result');
});

test('connected vehicle', async ({ app }) => {
  await openConnectedApp(app, FULL_GARAGE);
  await app.saveScreenshot('vehicle-connected');
  await app.getByRole('tab', 'shell.tabs.garage').click();
  await app.saveScreenshot('garage-connected');
  await app.getByRole('tab', 'shell.tabs.vehicle').click();
  await app.getByRole('button', 'compatibility.summary').click();
  await app.saveScreenshot('compatibility-saved');
  await app.getButton('common.close').click();
  await app.getByRole('button', 'garage.form.editTitle').click();
  await app.saveScreenshot('vehicle-form-edit');
});

test('tools locked by an unknown adapter, then a lost link', async ({ app }) => {
  await openConnectedApp(app, { scenario: { car: 'bmwE90', adapter: 'fake' } });
  await app.saveScreenshot('vehicle-locked');
  await app.dropLink();
  await app.saveScreenshot('vehicle-lost');
});
