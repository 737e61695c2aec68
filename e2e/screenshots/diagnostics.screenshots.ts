import type { InitialState } from '../../test/support/initialState';
import { createVehicle } from '../../test/support/vehicleFixtures';
import type { AppPage } from '../support/appPage';
import { openConnectedApp } from '../support/connectCar';
import { expect, test } from '../support/fixtures';

async function runScan(app: AppPage, actionId: 'scan' | 'scanAgain' = 'scan') {
  await app.getButton(`diagnostics.actions.${actionId}`).click();
  await expect(app.getButton('diagnostics.actions.scanAgain')).toBeVisible();
}

async function openScanResult(app: AppPage, initialState: InitialState = {}) {
  await openConnectedApp(app, { url: '/diagnose', ...initialState });
  await runScan(app);
}

function goBack(app: AppPage) {
  return app.getButton('shell.back').click();
}

async function clearCodes(app: AppPage) {
  await app.getButton('diagnostics.actions.clear').click();
  await app.saveScreenshot('diagnostics-clear-confirmation');
  await app.getSheetButton('diagnostics.actions.clear').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

test('disconnected', async ({ app }) => {
  await app.openApp({ url: '/diagnose', vehicles: [createVehicle()] });
  await expect(app.getButton('connection.actions.connect')).toBeVisible();
  await app.saveScreenshot('diagnostics-disconnected');
});

test('engine light banner', async ({ app }) => {
  await openConnectedApp(app);
  await expect(app.getText('diagnostics.lights.banner')).toBeVisible();
  await app.saveScreenshot('diagnostics-engine-light-banner');
});

test('start, progress and a stopped scan', async ({ app }) => {
  await openConnectedApp(app, { url: '/diagnose' });
  await app.saveScreenshot('diagnostics-start');
  await app.setScenario({ link: 'slow' });
  await app.getButton('diagnostics.actions.scan').click();
  await app.getText('diagnostics.module.faultCount', { count: 1 }).waitFor();
  await app.saveScreenshot('diagnostics-scanning');
  await app.getButton('diagnostics.actions.stop').click();
  await expect(app.getText('diagnostics.result.cancelled.title')).toBeVisible();
  await app.saveScreenshot('diagnostics-stopped');
});

test('result and its details', async ({ app, page }) => {
  await openConnectedApp(app, { url: '/diagnose' });
  await page.evaluate(() => {
    telltale.services.transport.car.getEcu('parkingAid').isSilent = true;
  });
  await runScan(app);
  await app.saveScreenshot('diagnostics-result');
  await app.getText('diagnostics.unread.noResponse.title').click();
  await app.saveScreenshot('diagnostics-module-no-response');
  await goBack(app);
  await app.getByRole('button', 'faultGuidance.lightBadges.abs').click();
  await app.saveScreenshot('diagnostics-warning-light');
  await page.getByRole('button', { name: '16401' }).click();
  await app.saveScreenshot('diagnostics-fault-undescribed');
  await goBack(app);
  await goBack(app);
  await app.getByRole('button', 'diagnostics.module.faultCount', { count: 2 }).click();
  await app.saveScreenshot('diagnostics-module');
  await page.getByRole('button', { name: 'P0401' }).click();
  await app.saveScreenshot('diagnostics-fault');
  await page.getByRole('button', { name: '04L906026BK' }).click();
  await app.saveScreenshot('diagnostics-ecu-details');
});

test('changes, readiness and ECU information', async ({ app }) => {
  await openScanResult(app);
  await app.setScenario({ faults: 'none' });
  await runScan(app, 'scanAgain');
  await app.saveScreenshot('diagnostics-no-faults');
  for (const screenId of ['changes', 'readiness', 'ecu'] as const) {
    await app.getByRole('button', `diagnostics.${screenId}.title`).click();
    await app.saveScreenshot(`diagnostics-${screenId}`);
    await goBack(app);
  }
});

test('generic car while disconnected', async ({ app }) => {
  await openScanResult(app, { scenario: { car: 'iso9141' } });
  await app.dropLink();
  await app.saveScreenshot('diagnostics-generic-disconnected');
});

test('clearing', async ({ app }) => {
  await openScanResult(app, {
    scenario: { faults: 'persistent', engine: 'running' },
    account: 'pro',
  });
  await clearCodes(app);
  await expect(app.getText('diagnostics.clear.refusals.conditionsNotMet')).toBeVisible();
  await app.saveScreenshot('diagnostics-clear-refused');
  await app.setScenario({ engine: 'off' });
  await clearCodes(app);
  await expect(app.getText('diagnostics.fault.returned')).toBeVisible();
  await app.saveScreenshot('diagnostics-clear-result');
});

test('every fault cleared', async ({ app }) => {
  await openScanResult(app, { account: 'pro' });
  await clearCodes(app);
  await expect(app.getText('diagnostics.result.cleared', { count: 3 })).toBeVisible();
  await app.saveScreenshot('diagnostics-cleared');
  await goBack(app);
  for (const tabId of ['garage', 'history'] as const) {
    await app.getByRole('tab', `shell.tabs.${tabId}`).click();
    await expect(app.getText('garage.scan.cleared').last()).toBeVisible();
    await app.saveScreenshot(`diagnostics-cleared-${tabId}`);
  }
});

test('Ford without Pro', async ({ app }) => {
  await openScanResult(app, { scenario: { car: 'f150' } });
  await app.saveScreenshot('diagnostics-ford-result');
  await app.getByRole('button', 'diagnostics.advanced.title').click();
  await app.saveScreenshot('diagnostics-advanced-locked');
});

test('Ford with Pro', async ({ app }) => {
  await openScanResult(app, { scenario: { car: 'f150' }, account: 'pro' });
  await app.getByRole('button', 'diagnostics.advanced.title').click();
  await expect(app.getText('diagnostics.advanced.misfires')).toBeVisible();
  await app.saveScreenshot('diagnostics-advanced');
  await app.getText('diagnostics.advanced.asBuilt').scrollIntoViewIfNeeded();
  await app.saveScreenshot('diagnostics-advanced-records');
  await app.getButton('modules.body').click();
  await expect(app.getText('diagnostics.advanced.asBuiltHint')).toBeVisible();
  await app.saveScreenshot('diagnostics-as-built');
});
