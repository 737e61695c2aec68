import { saveSelectedIds } from '@/lib/db/liveParameters';

import type { AppPage } from '../support/appPage';
import { openConnectedApp } from '../support/connectCar';
import { expect, test } from '../support/fixtures';

const URL = '/live-data';
const CHART_FILL_MS = 60_000;

async function waitForValues(app: AppPage) {
  await expect(app.getButton('liveData.snapshot.save')).toBeEnabled();
}

test('live values', async ({ app, page }) => {
  await openConnectedApp(app);
  await app.saveScreenshot('live-vehicle-stats');
  await app.getByRole('button', 'compatibility.groups.liveData').click();
  await waitForValues(app);
  await page.waitForTimeout(CHART_FILL_MS);
  await app.saveScreenshot('live-values');
  await app.getButton('liveData.pause').click();
  await app.getByRole('img', 'liveData.chart.label').tap();
  await app.getButton('liveData.snapshot.save').click();
  await expect(app.getText('liveData.snapshot.saved')).toBeVisible();
  await app.saveScreenshot('live-paused');
});

test('interruptions', async ({ app }) => {
  const ids = ['714.2203.odometer', 'obd.0C.engineSpeed', '7E0.2609.sootMass', 'obd.01.engineLamp'];
  await openConnectedApp(app, {
    url: URL,
    seedDatabase: (database) => saveSelectedIds(database, 'vehicle-1', ids),
  });
  await expect(app.getText('liveData.status.missing')).toBeVisible();
  await app.saveScreenshot('live-missing');
  await app.setScenario({ isIgnitionOn: false });
  await expect(app.getText('liveData.ignitionOff.title')).toBeVisible();
  await app.saveScreenshot('live-ignition-off');
  await app.setScenario({ isIgnitionOn: true });
  await waitForValues(app);
  await app.getByRole('radio', 'liveData.groups.turbo').click();
  await app.saveScreenshot('live-empty-group');
  await app.getByRole('radio', 'liveData.groups.engine').click();
  await app.setScenario({ isAdapterSilent: true });
  await expect(app.getButton('common.retry')).toBeVisible();
  await app.saveScreenshot('live-error');
  await app.dropLink();
  await app.saveScreenshot('live-disconnected');
});

test('picker', async ({ app }) => {
  await openConnectedApp(app, { scenario: { link: 'slow' } });
  await app.getByRole('button', 'compatibility.groups.liveData').click();
  await app.saveScreenshot('live-loading');
  await app.getButton('liveData.editValues').click();
  await app.getByRole('checkbox', 'quantities.coolantTemperature').waitFor();
  await app.saveScreenshot('live-picker-checking');
  await app.setScenario({ link: 'instant' });
  await expect(app.getText('liveData.picker.presetsTitle')).toBeVisible();
  await app.saveScreenshot('live-picker');
  await app.getField('liveData.picker.search').fill('dpf');
  await app.saveScreenshot('live-picker-search');
  await app.getField('liveData.picker.search').fill('xyz');
  await app.saveScreenshot('live-picker-no-match');
  await app.getButton('liveData.picker.clear').first().click();
  await app.getButton('common.done').click();
  await expect(app.getText('liveData.empty.title')).toBeVisible();
  await app.saveScreenshot('live-empty');
});

test('locked without the maker adapter', async ({ app }) => {
  await openConnectedApp(app, { url: URL, scenario: { car: 'bmwE90', adapter: 'genuine' } });
  await expect(app.getText('connection.gate.lockedTitle')).toBeVisible();
  await app.saveScreenshot('live-locked');
});

test('a procedure holds the connection', async ({ app, page }) => {
  await openConnectedApp(app, { url: URL });
  await waitForValues(app);
  await page.evaluate(() => {
    const { connection } = telltale.stores.connection.getState();
    void connection?.runExclusive('procedure', () => new Promise(() => undefined));
  });
  await expect(app.getText('liveData.busy.title')).toBeVisible();
  await app.saveScreenshot('live-busy');
});
