import path from 'node:path';

import { HISTORY_PAGE_SIZE, type HistoryKind } from '@/lib/db/historyEntries';

import { applyUsedCarCondition } from '../../test/simulator/usedCarConditions';
import { prepareCoding, type CodingFixture } from '../../test/support/codingFixture';
import {
  addEngineFaults,
  getLatestEntry,
  HISTORY_KINDS,
  recordHistory,
  recordProcedure,
  recordScan,
  recordSnapshot,
} from '../../test/support/historyFixture';
import type { InitialState } from '../../test/support/initialState';
import { copyAllRows } from '../../test/support/memoryDatabase';
import { createVehicle, insertScanEntry } from '../../test/support/vehicleFixtures';
import { VirtualClock } from '../../test/support/virtualClock';
import type { AppPage } from '../support/appPage';
import { injectQueryFault } from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';

const HOUR_MS = 60 * 60_000;

/** A Golf with a rolled-back odometer, with entries from six days ago and from the last hour. */
async function recordTwoDays() {
  const golf = await recordHistory({
    clock: new VirtualClock(Date.now() - 146 * HOUR_MS),
    vehicle: { engine: '2.0 TDI', registration: 'WX18 KPL' },
    prepareCar: (car) => applyUsedCarCondition(car, 'rollback'),
  });
  await golf.clock.advanceTime(HOUR_MS / 10);
  golf.car.setState({ fixedVoltage: 11.8 });
  await recordProcedure(golf, 'parkingBrakeOpen');
  golf.car.setState({ fixedVoltage: null });
  golf.clock.setTime(Date.now() - HOUR_MS);
  await recordSnapshot(golf);
  await golf.runWrite('vagMqb.cluster.needleSweep', 'on');
  await golf.clock.advanceTime(HOUR_MS / 10);
  addEngineFaults(golf, 2);
  await recordScan(golf);
  return golf;
}

function openHistory(app: AppPage, car: CodingFixture, initialState: InitialState = {}) {
  return app.openApp({
    url: '/history',
    preferences: { activeVehicleId: car.vehicle.id },
    seedDatabase: (database) => copyAllRows(car.database, database),
    ...initialState,
  });
}

async function openLatestEntry(app: AppPage, kind: HistoryKind) {
  await app.getByRole('radio', `history.filters.${kind}`).click();
  await app.page.getByTestId('history-list').getByRole('button').first().click();
  await app.getButton('history.export.action').waitFor();
}

/** Prints the latest entry of `kind` to `screenshots/<project>/history-<kind>.pdf`. */
async function savePdf(app: AppPage, car: CodingFixture, kind: HistoryKind) {
  const { page } = app;
  const entry = await getLatestEntry(car, kind);
  await openHistory(app, car, { url: `/history-entry/${entry.id}` });
  await app.getButton('history.export.action').click();
  await app.getByRole('button', 'history.export.pdf.title').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const html = await page.evaluate(() => telltale.services.files.sharedFiles[0]?.content ?? '');
  const reportPage = await page.context().newPage();
  await reportPage.setContent(html);
  await reportPage.pdf({
    path: path.join('screenshots', test.info().project.name, `history-${kind}.pdf`),
    preferCSSPageSize: true,
  });
}

test('no vehicle and a missing entry', async ({ app }) => {
  await app.openApp({ url: '/history-entry/unknown' });
  await app.getText('history.missing.title').waitFor();
  await app.saveScreenshot('history-missing-entry');
  await app.getButton('history.missing.action').click();
  await app.saveScreenshot('history-no-vehicle');
});

test('empty, loading and failed lists', async ({ app, page }) => {
  const nickname = 'The blue estate that we take on holiday';
  await app.openApp({ url: '/history', vehicles: [createVehicle({ nickname })] });
  await app.getText('history.empty.all.title').waitFor();
  await app.saveScreenshot('history-empty');
  await app.getByRole('radio', 'history.filters.write').click();
  await app.saveScreenshot('history-empty-filter');

  await injectQueryFault(page, 'error', 'FROM history_entries');
  await app.getByRole('radio', 'history.filters.scan').click();
  await app.saveScreenshot('history-error');

  await injectQueryFault(page, 'pending', 'FROM history_entries');
  await app.getByRole('radio', 'history.filters.procedure').click();
  await app.saveScreenshot('history-loading');
});

test('a second page that cannot be loaded', async ({ app, page }) => {
  const vehicle = createVehicle();
  await app.openApp({
    url: '/history',
    vehicles: [vehicle],
    async seedDatabase(database) {
      for (let index = 0; index <= HISTORY_PAGE_SIZE; index++)
        await insertScanEntry(database, vehicle.id, { createdAt: Date.now() - index * HOUR_MS });
    },
  });
  await app.getText('history.scan.fullTitle').first().waitFor();
  await injectQueryFault(page, 'error', 'FROM history_entries');
  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => {
      list.scrollTop = list.scrollHeight;
    });
    await expect(app.getButton('common.retry')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await app.saveScreenshot('history-page-error');
});

test('the list, each kind of entry and the export sheet', async ({ app, page }) => {
  const otherVehicle = createVehicle({ id: 'vehicle-2', nickname: 'Polo', model: 'Polo' });
  await openHistory(app, await recordTwoDays(), { vehicles: [otherVehicle] });
  await app.getText('history.scan.fullTitle').first().waitFor();
  await app.saveScreenshot('history-list');

  await app.getButton('history.changeVehicle', { name: 'Daily Golf' }).click();
  await app.saveScreenshot('history-vehicle-picker');
  await page.getByRole('radio', { name: 'Daily Golf' }).click();

  for (const kind of HISTORY_KINDS) {
    await openLatestEntry(app, kind);
    await app.saveScreenshot(`history-entry-${kind}`);
    await app.getButton('shell.back').click();
  }

  await openLatestEntry(app, 'scan');
  await app.getButton('history.export.action').click();
  await app.saveScreenshot('history-export');
  await app.getSheetButton('common.cancel').click();

  await app.setScenario({ hasMailApp: false });
  await page.evaluate(() => {
    telltale.services.files.writePdfFile = () => Promise.reject(new Error('ENOSPC'));
  });
  await app.getButton('history.export.action').click();
  await app.getByRole('button', 'history.export.pdf.title').click();
  await app.saveScreenshot('history-export-failure');
});

test('the PDF of a long scan', async ({ app }) => {
  const golf = await prepareCoding();
  addEngineFaults(golf, 25);
  golf.car.getEcu('airbag').isSilent = true;
  await recordScan(golf);
  await savePdf(app, golf, 'scan');
});

test('the PDF of a used-car check', async ({ app }) => {
  await savePdf(app, await recordTwoDays(), 'usedCarCheck');
});
