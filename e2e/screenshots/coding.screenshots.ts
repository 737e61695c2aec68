import type { MessageKey } from '@/lib/i18n/messageFormatter';

import type { Scenario } from '../../dev/scenario/scenario';
import { createVehicleForCar } from '../../test/support/vehicleFixtures';
import type { AppPage } from '../support/appPage';
import {
  chooseValue,
  dropLinkDuringNextWrite,
  openCustomize,
  requestWrite,
} from '../support/codingActions';
import { connectCar, openConnectedApp } from '../support/connectCar';
import { test } from '../support/fixtures';

const FAILURES: [name: string, expectedKey: MessageKey, scenario: Partial<Scenario>][] = [
  ['engine-running', 'errors.engineRunning.title', { voltage: null, engine: 'running' }],
  ['not-stored', 'errors.readBackMismatch.title', { engine: 'off', writes: 'discarded' }],
  ['locked', 'errors.moduleLocked.title', { writes: 'locked' }],
];

async function saveState(app: AppPage, name: string, expectedKey: MessageKey) {
  await app.getText(expectedKey).first().waitFor();
  await app.saveScreenshot(`customize-${name}`);
}

test('list, write, backup and undo', async ({ app }) => {
  await openConnectedApp(app, { url: '/customize', account: 'pro', scenario: { link: 'typical' } });
  await app.saveScreenshot('customize-loading');
  await saveState(app, 'list', 'carSettings.needleSweep.title');
  await chooseValue(app, 'needleSweep', 'on');
  await saveState(app, 'sheet', 'customize.conditions.parked');
  await app.getSheetButton('customize.sheet.write').click();
  await saveState(app, 'progress', 'customize.progress.setting');
  await app.setScenario({ link: 'instant' });
  await saveState(app, 'verified', 'customize.results.verified.title');
  await app.getSheetButton('common.done').click();
  await app.getText('customize.unavailable.footnote').scrollIntoViewIfNeeded();
  await app.saveScreenshot('customize-list-end');
  await app.getField('customize.search').fill('xyz');
  await saveState(app, 'no-matches', 'customize.noMatches.title');
  await app.getButton('customize.backups.title').click();
  await saveState(app, 'backups', 'customize.backups.recentWrites');
  await app.getByRole('button', 'customize.backups.reasons.firstWrite').click();
  await saveState(app, 'backup', 'customize.changes.planned');
  await app.page.goBack();
  await app.getByRole('button', 'customize.write.outcomes.verified').click();
  await app.getButton('shell.technicalDetails').click();
  await saveState(app, 'write', 'customize.changes.made');
  await app.getButton('customize.write.undo').click();
  await saveState(app, 'undo', 'customize.changes.planned');
});

test('refusals and failures', async ({ app }) => {
  await openCustomize(app, { scenario: { voltage: 11.8 } });
  await chooseValue(app, 'lapTimer', 'on');
  await saveState(app, 'sheet-low-battery', 'errors.lowBattery.title');
  await app.getSheetButton('customize.sheet.write').click();
  await saveState(app, 'low-battery', 'customize.results.refused.title');
  for (const [name, expectedKey, scenario] of FAILURES) {
    await app.setScenario(scenario);
    await app.getSheetButton('common.retry').click();
    await saveState(app, name, expectedKey);
  }
});

test('a setting with many values', async ({ app }) => {
  await openCustomize(app, { scenario: { car: 'pathfinder' } });
  await app.saveScreenshot('customize-list-nissan');
  await chooseValue(app, 'headlightOffDelay', 'seconds60');
  await app.saveScreenshot('customize-sheet-long');
});

test('confirmations', async ({ app }) => {
  await openCustomize(app, { scenario: { car: 'prius' } });
  await requestWrite(app, 'driverBeltChime', 'off');
  await saveState(app, 'confirm-reminder', 'customize.confirmations.safetyReminder.title');
  await app.getSheetButton('customize.confirmations.safetyReminder.confirm').click();
  await saveState(app, 'confirm-ready', 'customize.confirmations.notReady.title');
});

test('a car without a VIN', async ({ app, page }) => {
  const vehicle = createVehicleForCar('golf', { vin: null });
  await app.openApp({
    url: '/customize',
    account: 'pro',
    vehicles: [vehicle],
    scenario: { link: 'instant' },
  });
  await page.evaluate(() => {
    const engine = telltale.services.transport.car.getEcu('engine');
    engine.vehicleInformation.delete(0x02);
    engine.dataIdentifiers.delete(0xf190);
  });
  await connectCar(app, vehicle.nickname);
  await requestWrite(app, 'needleSweep', 'on');
  await saveState(app, 'confirm-car', 'customize.confirmations.sameCar.title');
});

test('an interrupted write', async ({ app, page }) => {
  const vehicle = await openCustomize(app);
  await dropLinkDuringNextWrite(app);
  await requestWrite(app, 'needleSweep', 'on');
  await saveState(app, 'unfinished', 'customize.results.unfinished.title');
  await page.evaluate(() =>
    telltale.services.transport.car.getEcu('cluster').dataIdentifiers.set(0x0600, 'FF'.repeat(20)),
  );
  await app.getSheetButton('connection.actions.reconnect').click();
  await saveState(app, 'restore-prompt', 'customize.changes.planned');
  await app.getSheetButton('customize.prompt.later').click();
  await page.goto('/customize');
  await saveState(app, 'disconnected', 'customize.unfinished.title');
  await app.getByRole('button', 'customize.unfinished.title').click();
  await saveState(app, 'write-unfinished', 'customize.changes.attempted');
  await app.getButton('customize.write.dismiss').click();
  await saveState(app, 'keep-as-is', 'customize.write.dismissTitle');
  await page.goto(`/vehicle-form?vehicleId=${vehicle.id}`);
  await app.getButton('garage.deletion.action', { name: vehicle.nickname }).click();
  await saveState(app, 'vehicle-deletion', 'garage.deletion.message');
  await page.goto('/settings');
  await app.getButton('settings.deletion.accountAction').click();
  await saveState(app, 'account-deletion', 'settings.deletion.message');
});

test('editing the VIN of a vehicle that has a backup', async ({ app, page }) => {
  const vehicle = await openCustomize(app);
  await requestWrite(app, 'needleSweep', 'on');
  await app.getSheetButton('common.done').click();
  await page.goto(`/vehicle-form?vehicleId=${vehicle.id}`);
  await app.getField('garage.form.vin').fill('WVWZZZAUZJW654321');
  await app.getButton('common.save').click();
  await saveState(app, 'vin-has-backups', 'garage.errors.vinHasBackups');
});

test('a car without settings', async ({ app }) => {
  await app.openApp({ url: '/customize', vehicles: [createVehicleForCar('bmwG31')] });
  await saveState(app, 'no-settings', 'customize.noSettings.title');
  await app.getButton('customize.backups.title').click();
  await saveState(app, 'no-backups', 'customize.backups.empty.title');
});

test('a setting that only an undo switches back on', async ({ app }) => {
  await openCustomize(app, { scenario: { car: 'fabia' } });
  await chooseValue(app, 'seatBeltWarning', 'off');
  await saveState(app, 'undo-only', 'customize.sheet.undoOnly');
});
