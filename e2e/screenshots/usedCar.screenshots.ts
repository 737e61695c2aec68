import type { CheckId } from '@/lib/db/usedCarFindings';

import type { Scenario } from '../../dev/scenario/scenario';
import { createVehicle } from '../../test/support/vehicleFixtures';
import type { AppPage } from '../support/appPage';
import { openConnectedApp, selectAdapter } from '../support/connectCar';
import { injectQueryFault } from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';

const URL = '/used-car-check';

const FINDING_CASES: readonly [name: string, CheckId, Partial<Scenario>][] = [
  ['rollback', 'mileage', { usedCarCondition: 'rollback', voltage: 11.8 }],
  ['recent-clear', 'recentClear', { usedCarCondition: 'recentClear' }],
  ['crash', 'airbag', { usedCarCondition: 'crash' }],
  ['foreign-module', 'vin', { usedCarCondition: 'foreignModule' }],
  ['consistent', 'service', { usedCarCondition: 'consistent' }],
  ['typical', 'faults', {}],
  ['generic', 'airbag', { car: 'iso9141', usedCarCondition: 'consistent' }],
];

async function openReport(app: AppPage, scenario: Partial<Scenario>) {
  await openConnectedApp(app, { url: URL, scenario });
  await app.getButton('usedCar.actions.start').click();
  await expect(app.getButton('usedCar.actions.checkAgain')).toBeVisible();
}

for (const [name, checkId, scenario] of FINDING_CASES) {
  test(name, async ({ app }) => {
    await openReport(app, scenario);
    await app.saveScreenshot(`used-car-${name}`);
    await app.getText(`usedCar.checks.${checkId}.title`).click();
    await app.saveScreenshot(`used-car-${name}-sheet`);
  });
}

test('from the empty Garage', async ({ app }) => {
  await app.openApp({ url: '/garage', scenario: { car: 'f150', link: 'instant' } });
  await expect(app.getText('usedCar.title')).toBeVisible();
  await app.saveScreenshot('used-car-garage');
  await app.getByRole('button', 'usedCar.title').click();
  await selectAdapter(app);
  await app.getButton('connection.match.createFromVin').click();
  await app.saveScreenshot('used-car-garage-form');
  await app.getButton('common.save').click();
  await expect(app.getButton('usedCar.actions.start')).toBeVisible();
  await app.saveScreenshot('used-car-garage-ready');
});

test('disconnected', async ({ app }) => {
  await app.openApp({ url: URL, vehicles: [createVehicle()] });
  await expect(app.getButton('connection.actions.connect')).toBeVisible();
  await app.saveScreenshot('used-car-disconnected');
});

test('locked', async ({ app }) => {
  await openConnectedApp(app, { url: URL, scenario: { car: 'bmwE90', adapter: 'genuine' } });
  await app.saveScreenshot('used-car-locked');
});

test('start, progress and a lost link', async ({ app }) => {
  await openConnectedApp(app, { url: URL });
  await app.saveScreenshot('used-car-start');
  await app.setScenario({ link: 'typical' });
  await app.getButton('usedCar.actions.start').click();
  const moduleName = app.formatMessage('modules.engine');
  await app.getText('usedCar.progress.reading', { moduleName }).waitFor();
  await app.saveScreenshot('used-car-progress');
  await app.dropLink();
  await expect(app.getText('usedCar.outcomes.interrupted')).toBeVisible();
  await app.saveScreenshot('used-car-interrupted');
});

test('a dashboard that cannot be read', async ({ app }) => {
  await openReport(app, { car: 'corolla' });
  await app.saveScreenshot('used-car-dashboard-unread');
  await app.getButton('usedCar.dashboard.enter').click();
  await app.getButton('usedCar.dashboard.compare').click();
  await app.saveScreenshot('used-car-dashboard-form');
  await app.getField('usedCar.dashboard.field').fill('37 190');
  await app.getButton('usedCar.dashboard.compare').click();
  await expect(app.getText('usedCar.mileage.passed')).toBeVisible();
  await app.saveScreenshot('used-car-dashboard-entered');
  await app.getButton('usedCar.actions.checkAgain').scrollIntoViewIfNeeded();
  await app.saveScreenshot('used-car-end');
});

for (const fault of ['pending', 'error'] as const) {
  test(`report query: ${fault}`, async ({ app, page }) => {
    await app.openApp({ url: '/vehicle', vehicles: [createVehicle()] });
    await injectQueryFault(page, fault, 'FROM used_car_reports');
    await app.getByRole('button', 'usedCar.title').click();
    await app.saveScreenshot(`used-car-report-${fault}`);
  });
}

test('deleted report', async ({ app }) => {
  await app.openApp({ url: `${URL}/mileage?reportId=deleted` });
  await expect(app.getText('usedCar.missing.title')).toBeVisible();
  await app.saveScreenshot('used-car-report-deleted');
});
