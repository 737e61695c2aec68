import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import type { Database } from '@/lib/db/database';
import { HISTORY_PAGE_SIZE } from '@/lib/db/historyEntries';

import type { CodingFixture } from '../support/codingFixture';
import { recordHistory } from '../support/historyFixture';
import { copyAllRows } from '../support/memoryDatabase';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { renderConnectedApp } from '../support/renderConnectedApp';
import { openRoute, pressButton, selectOption } from '../support/screenActions';
import { createVehicle, insertScanEntry } from '../support/vehicleFixtures';

const DAY_MS = 24 * 60 * 60_000;

let golf: CodingFixture;

beforeAll(async () => {
  golf = await recordHistory();
});

function renderHistory(options: RenderAppOptions = {}) {
  return renderApp({ url: '/history', vehicles: [createVehicle()], ...options });
}

function renderRecordedHistory(options: RenderAppOptions = {}) {
  const seedDatabase = (database: Database) => copyAllRows(golf.database, database);
  return renderApp({ url: '/history', seedDatabase, ...options });
}

async function openEntry(name: RegExp) {
  const list = within(await screen.findByTestId('history-list'));
  fireEvent.press(await list.findByRole('button', { name }));
}

async function openScanExport(options?: RenderAppOptions) {
  const app = await renderRecordedHistory(options);
  await openEntry(/Full scan/);
  await pressButton('Export');
  return app;
}

describe('the list', () => {
  test('leads to the vehicle form when the garage is empty', async () => {
    const app = await renderHistory({ vehicles: [] });
    await pressButton('Add a vehicle');
    expect(app.getPathname()).toBe('/vehicle-form');
  });

  test('leads to Diagnose when the vehicle has no entries', async () => {
    const app = await renderHistory();
    await pressButton('Scan the car');
    expect(app.getPathname()).toBe('/diagnose');
  });

  test('shows only the selected kind', async () => {
    await renderRecordedHistory();
    await selectOption('Changes');
    expect(await screen.findByText('Lap timer')).toBeOnTheScreen();
    expect(screen.queryByText('Full scan')).not.toBeOnTheScreen();
  });

  test('offers to remove a filter that matches nothing', async () => {
    await renderHistory({ seedDatabase: (database) => insertScanEntry(database, 'vehicle-1') });
    await selectOption('Snapshots');
    await pressButton('Show everything');
    expect(await screen.findByText('Full scan')).toBeOnTheScreen();
  });

  test('follows the vehicle picker', async () => {
    await renderHistory({
      vehicles: [createVehicle(), createVehicle({ id: 'vehicle-2', nickname: 'Weekend car' })],
      seedDatabase: (database) => insertScanEntry(database, 'vehicle-2'),
    });
    await pressButton('Daily Golf, change vehicle');
    await selectOption(/Weekend car/);
    expect(await screen.findByText('Full scan')).toBeOnTheScreen();
  });

  test('shows an entry that is saved while it is open', async () => {
    const { services } = await renderHistory();
    await screen.findByText('Nothing recorded yet');
    await act(() => insertScanEntry(services.database, 'vehicle-1'));
    expect(await screen.findByRole('heading', { name: 'today' })).toBeOnTheScreen();
  });

  test('shows an entry that was saved while another screen covered it', async () => {
    await renderConnectedApp({ url: '/history' });
    await screen.findByText('Nothing recorded yet');
    await openRoute('/diagnose');
    await pressButton('Scan all modules');
    await screen.findByRole('button', { name: 'Scan again' });
    act(() => router.back());
    expect(await screen.findByText('Full scan')).toBeOnTheScreen();
  });

  test('loads the next page at its end', async () => {
    const entryCount = HISTORY_PAGE_SIZE + 1;
    await renderHistory({
      async seedDatabase(database) {
        for (let index = 0; index < entryCount; index++) {
          await insertScanEntry(database, 'vehicle-1', { createdAt: index * DAY_MS });
        }
      },
    });
    const getList = () => screen.getByTestId('history-list');
    await waitFor(() => expect(getList().props.data).toHaveLength(HISTORY_PAGE_SIZE));
    fireEvent(getList(), 'endReached');
    await waitFor(() => expect(getList().props.data).toHaveLength(entryCount));
  });

  test('recovers from a failed query', async () => {
    const { services } = await renderRecordedHistory();
    await screen.findByText('Full scan');
    jest.spyOn(services.database, 'selectRows').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await selectOption('Scans');
    await screen.findByText('Could not open the history');
    await pressButton('Try again');
    expect(await screen.findByText('Full scan')).toBeOnTheScreen();
  });
});

describe('an entry', () => {
  test.each([
    [/Full scan/, '17 of 17 modules answered'],
    [/Lap timer/, 'What changed'],
    [/Service reset/, /Both counters read zero/],
    [/Snapshot/, /Coolant/],
    [/Used-car check/, 'Dashboard'],
  ])('opens from the row %s with its detail and an export', async (rowName, expectedText) => {
    const { standIns } = await renderRecordedHistory();
    await openEntry(rowName);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();

    await pressButton('Export');
    await pressButton(/Send by e-mail/);
    await waitFor(() => expect(standIns.mail.drafts).toHaveLength(1));
    expect(standIns.mail.drafts[0]?.body).toMatch(expectedText);
  });

  test('that does not exist leads back to the list', async () => {
    const app = await renderHistory({ url: '/history-entry/unknown' });
    await pressButton('Back to History');
    expect(app.getPathname()).toBe('/history');
  });
});

describe('the export sheet', () => {
  test('says when there is no mail app, and shares the text instead', async () => {
    const { standIns } = await openScanExport({ scenario: { hasMailApp: false } });
    await pressButton(/No e-mail app is set up/);
    await waitFor(() =>
      expect(standIns.files.sharedFiles).toMatchObject([{ mimeType: 'text/plain' }]),
    );
  });

  test.each([
    ['writePdfFile', /Share as PDF/],
    ['writeTextFile', /Share as text/],
  ] as const)('asks for free space when %s fails on a full disk', async (methodName, rowName) => {
    const { standIns } = await openScanExport();
    jest.spyOn(standIns.files, methodName).mockRejectedValue(new Error('ENOSPC'));
    await pressButton(rowName);
    expect(await screen.findByText('Could not create the export')).toBeOnTheScreen();
    expect(screen.getByText(/^Check that the phone has free space/)).toBeOnTheScreen();
    expect(standIns.files.sharedFiles).toEqual([]);
  });

  test('shares the file on a retry after a full disk', async () => {
    const { standIns } = await openScanExport();
    jest.spyOn(standIns.files, 'writePdfFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton(/Share as PDF/);
    await screen.findByText('Could not create the export');
    await pressButton(/Share as PDF/);
    await waitFor(() => expect(standIns.files.sharedFiles).toHaveLength(1));
  });

  test('reports a share sheet that fails to open', async () => {
    const { standIns } = await openScanExport();
    jest.spyOn(standIns.files, 'shareFile').mockRejectedValue(new Error('No activity'));
    await pressButton(/Share as text/);
    expect(await screen.findByText(/The export could not be opened/)).toBeOnTheScreen();
  });

  test('shares the latest scan from Diagnose', async () => {
    const { standIns } = await renderRecordedHistory({ url: '/diagnose' });
    await pressButton('Share');
    await pressButton(/Share as PDF/);
    await waitFor(() =>
      expect(standIns.files.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
    );
  });
});
