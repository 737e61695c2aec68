import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { listVehicles } from '@/lib/db/vehicles';

import { fillProfile, requestGolfDeletion } from '../support/garageActions';
import { createMemoryDatabase } from '../support/memoryDatabase';
import { renderApp } from '../support/renderApp';
import { renderConnectedApp } from '../support/renderConnectedApp';
import { pressButton, typeText } from '../support/screenActions';
import { createVehicle, insertScanEntry } from '../support/vehicleFixtures';

const GOLF_VIN = 'WVWZZZAUZJW123456';
const GOLF = createVehicle({ vin: GOLF_VIN });
const RAV4 = createVehicle({ id: 'rav4', nickname: 'Family RAV4', make: 'toyota', model: 'RAV4' });

describe('Garage', () => {
  test('acceptance 1: a fresh install shows the empty state with "Add vehicle"', async () => {
    await renderApp({ account: 'free' });

    expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeOnTheScreen();
  });

  test('acceptance 12: deleting a vehicle deletes its history entries', async () => {
    const { services } = await renderApp({
      vehicles: [GOLF],
      seedDatabase: (database) => insertScanEntry(database, GOLF.id),
    });

    await requestGolfDeletion();
    await pressButton('Delete vehicle');

    expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
    expect(await services.database.selectRows('SELECT id FROM history_entries')).toEqual([]);
  });

  test('deletes the exported files of that vehicle only', async () => {
    const { files } = (await renderApp({ vehicles: [GOLF, RAV4] })).standIns;
    await files.writeTextFile({ directoryName: GOLF.id, fileName: 'scan.txt' }, 'Golf');
    await files.writeTextFile({ directoryName: RAV4.id, fileName: 'scan.txt' }, 'RAV4');

    await requestGolfDeletion();
    await pressButton('Delete vehicle');

    await waitFor(() => expect([...files.contentsByUri.values()]).toEqual(['RAV4']));
  });

  test('keeps the vehicle when its deletion is cancelled', async () => {
    const { services } = await renderApp({ vehicles: [GOLF] });

    await requestGolfDeletion();
    await pressButton('Cancel');

    expect(await listVehicles(services.database)).toHaveLength(1);
  });

  test('does not label a partial scan "No faults"', async () => {
    await renderApp({
      vehicles: [GOLF],
      seedDatabase: (database) => insertScanEntry(database, GOLF.id, { isComplete: false }),
    });

    const card = await screen.findByRole('button', { name: /Volkswagen Golf · 2018/ });
    expect(card).toHaveTextContent(/Partial scan/);
    expect(screen.queryByText('No faults')).toBeNull();
  });

  test('keeps an opened vehicle active across a restart', async () => {
    const app = await renderApp({ vehicles: [GOLF, { ...RAV4, createdAt: 0 }] });

    await pressButton(/^Family RAV4/);
    await app.restartApp('/vehicle');

    expect(await screen.findByRole('heading', { name: 'Family RAV4' })).toBeOnTheScreen();
  });

  test('offers a retry after a failed read', async () => {
    const database = await createMemoryDatabase();
    await database.executeScript('ALTER TABLE vehicles RENAME TO unreadable');
    await renderApp({ services: { database } });
    // Native tabs mount every tab, so Vehicle home shows the same error.
    await screen.findAllByText('Could not open your garage');

    await database.executeScript('ALTER TABLE unreadable RENAME TO vehicles');
    screen
      .getAllByRole('button', { name: 'Try again' })
      .forEach((button) => fireEvent.press(button));

    expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
  });
});

describe('Vehicle form', () => {
  test('adds a vehicle and returns to Garage', async () => {
    const app = await renderApp();

    await pressButton('Add vehicle');
    await fillProfile('Volkswagen', ' golf ', '2018');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Volkswagen Golf · 2018/ })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/garage');
  });

  test('acceptance 3: a 16-character VIN blocks saving', async () => {
    const { services } = await renderApp({ url: '/vehicle-form' });

    await fillProfile('Volkswagen', 'Golf', '2018');
    await typeText('VIN', GOLF_VIN.slice(0, 16));
    await pressButton('Save');

    expect(await screen.findByText('VIN must be 17 characters')).toBeOnTheScreen();
    expect(await listVehicles(services.database)).toEqual([]);
  });

  test('saves a vehicle prefilled from a VIN as the active one', async () => {
    const app = await renderApp({ url: `/vehicle-form?vin=${GOLF_VIN}`, vehicles: [RAV4] });

    await pressButton('Save');
    await waitFor(() => expect(app.getPathname()).toBe('/garage'));

    const { activeVehicleId } = app.getStores().preferences.getState();
    const [vehicle] = await listVehicles(app.services.database);
    expect(vehicle).toMatchObject({
      id: activeVehicleId,
      model: 'Golf',
      year: 2018,
      vin: GOLF_VIN,
    });
  });

  test('rejects a VIN that is already in the garage', async () => {
    await renderApp({ url: `/vehicle-form?vehicleId=${RAV4.id}`, vehicles: [GOLF, RAV4] });

    await typeText('VIN', GOLF_VIN.toLowerCase());
    await pressButton('Save');

    expect(await screen.findByText(/this VIN is already in your garage/)).toBeOnTheScreen();
  });

  test('returns to Vehicle home with the edited details', async () => {
    await renderApp({ url: '/vehicle', vehicles: [GOLF] });

    await pressButton(/^Edit vehicle/);
    await typeText('Nickname', 'Weekend Golf');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Weekend Golf' })).toBeOnTheScreen();
  });

  test('keeps the typed text when saving fails', async () => {
    const { services } = await renderApp({ url: `/vehicle-form?vin=${GOLF_VIN}` });
    await services.database.executeScript('PRAGMA query_only = ON');

    await typeText('Nickname', 'Weekend Golf');
    await pressButton('Save');

    expect(await screen.findByText(/Could not save the vehicle/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Weekend Golf');
  });

  test.each([
    ['Keep editing', '/vehicle-form'],
    ['Discard', '/garage'],
  ])(
    'asks before discarding typed text, and "%s" leads to %s',
    async (answer, expectedPathname) => {
      const app = await renderApp();
      await pressButton('Add vehicle');
      await typeText('Model', 'Golf');

      act(() => router.back());
      await pressButton(answer);

      expect(app.getPathname()).toBe(expectedPathname);
    },
  );
});

describe('Compatibility check', () => {
  test("names the groups that require the maker's adapter", async () => {
    await renderApp({ url: '/compatibility' });

    await fillProfile('BMW', '320d', '2009');

    expect(await screen.findByText(/modules\sRequires the maker's adapter/)).toBeOnTheScreen();
  });

  test('passes the checked car to the vehicle form', async () => {
    await renderApp();
    await pressButton(/^Is my car supported/);
    await fillProfile('Ford', 'f150', '2017');

    await pressButton('Add this vehicle');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Ford F-150 · 2017/ })).toBeOnTheScreen();
  });

  test('confirms nothing before a scan', async () => {
    await renderApp({ url: `/compatibility?vehicleId=${GOLF.id}`, vehicles: [GOLF] });

    await screen.findAllByText('Expected');

    expect(screen.queryByText('Confirmed')).toBeNull();
  });

  test('confirms diagnostics after a scan', async () => {
    await renderApp({
      url: `/compatibility?vehicleId=${GOLF.id}`,
      vehicles: [GOLF],
      seedDatabase: (database) => insertScanEntry(database, GOLF.id),
    });

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });
});

describe('Vehicle home', () => {
  test('locks Diagnose on a BMW E90 with a third-party adapter', async () => {
    await renderConnectedApp({ url: '/vehicle', scenario: { car: 'bmwE90', adapter: 'genuine' } });

    const tile = await screen.findByRole('button', { name: /^Diagnose/ });

    expect(tile).toBeDisabled();
    expect(tile).toHaveTextContent(/Requires the maker's adapter/);
  });

  test("opens Diagnose on a BMW E90 with the maker's adapter", async () => {
    const app = await renderConnectedApp({ url: '/vehicle', scenario: { car: 'bmwE90' } });

    await pressButton(/^Diagnose/);

    expect(app.getPathname()).toBe('/diagnose');
  });

  test('disables a tool that has no items and gives the reason', async () => {
    await renderApp({ url: '/vehicle', vehicles: [createVehicle({ make: 'other' })] });

    const tile = await screen.findByRole('button', { name: /^Customize/ });

    expect(tile).toBeDisabled();
    expect(tile).toHaveTextContent(/Only for supported makes/);
  });

  test('shows the battery voltage of the connection', async () => {
    await renderConnectedApp({ url: '/vehicle', scenario: { voltage: 11.8 } });

    expect(await screen.findByLabelText('Battery: 11.8 V')).toBeOnTheScreen();
  });

  test('offers Connect after a disconnect', async () => {
    await renderConnectedApp({ url: '/vehicle' });

    await pressButton(/^Disconnect/);

    expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen();
  });

  test('refuses to delete the vehicle during a procedure', async () => {
    const app = await renderConnectedApp({ url: '/vehicle' });
    const { connection } = app.getStores().connection.getState();
    act(() => void connection?.runExclusive('procedure', () => new Promise(() => undefined)));

    await pressButton(/^Edit vehicle/);
    await pressButton('Delete Daily Golf');
    await pressButton('Delete vehicle');

    expect(await screen.findByText(/Let it finish first/)).toBeOnTheScreen();
    expect(await listVehicles(app.services.database)).toHaveLength(1);
  });
});
