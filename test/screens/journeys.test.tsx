import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, renderApp, type RenderAppOptions } from '../support/renderApp';
import { renderConnectedApp } from '../support/renderConnectedApp';
import { confirmSheet, openRoute, pressButton, typeText } from '../support/screenActions';
import { createVehicleForCar } from '../support/vehicleFixtures';

/** Long enough for the request in flight to end, and far shorter than a scan. */
const ABORT_DURATION_MS = 1500;

test('a reinstalled app does not send the token that the keychain kept', async () => {
  const { backend } = await renderApp({
    account: 'pro',
    preferences: { hasCompletedWelcome: false },
  });
  await screen.findByText('Send me a code');
  expect(backend.requestLog).toEqual([]);
});

describe('the used-car check from a Garage that has vehicles', () => {
  async function connectForCheck(options: RenderAppOptions) {
    await renderApp({ url: '/garage', ...options });
    // The iOS preset also mounts the Vehicle tab, whose link follows that of the Garage.
    const [garageLink] = await screen.findAllByRole('button', { name: /Used-car check/ });
    if (garageLink) fireEvent.press(garageLink);
    await pressButton(/OBDLink CX/);
  }

  test('starts on a new car', async () => {
    await connectForCheck({ vehicles: [createVehicleForCar('f150')] });
    await pressButton('Create vehicle from VIN');
    await pressButton('Save');
    await pressButton('Start check');
    expect(await screen.findByText('Share report')).toBeOnTheScreen();
  });

  test('starts on a saved car that is not the active one', async () => {
    const vehicles = [
      createVehicleForCar('f150'),
      createVehicleForCar('golf', { id: 'vehicle-2' }),
    ];
    await connectForCheck({ vehicles });
    await pressButton('Switch to Daily Golf');
    expect(await screen.findByText('Share report')).toBeOnTheScreen();
  });
});

test('a vehicle without a model asks for it, and then offers its settings', async () => {
  await renderApp({ url: '/vehicle', vehicles: [createVehicleForCar('f150', { model: '' })] });
  await pressButton(/Which model is it/);
  await typeText('Model', 'f150');
  await pressButton('Save');
  expect(await screen.findByText(/^Up to \d+ settings$/)).toBeOnTheScreen();
});

test.each([
  { url: '/diagnose', startLabel: 'Scan all modules', stopLabel: 'Stop scan' },
  { url: '/used-car-check', startLabel: 'Start check', stopLabel: 'Stop' },
])(
  'a double tap on $startLabel cannot press $stopLabel',
  async ({ url, startLabel, stopLabel }) => {
    await renderConnectedApp({ url, scenario: { link: 'typical' } });
    await pressButton(startLabel);
    expect(screen.getByRole('button', { name: stopLabel })).toBeDisabled();
  },
);

test('a fault offers to reconnect after the link is lost, and then to clear', async () => {
  const app = await renderConnectedApp({ url: '/diagnose' });
  await pressButton('Scan all modules');
  await screen.findByRole('button', { name: 'Scan again' });
  await pressButton(/2 faults/);
  await pressButton(/P0401/);
  act(() => app.adapter.dropLink());

  await pressButton('Reconnect');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Clear codes' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/diagnose/fault');
});

test('Change adapter on a locked tool lists the nearby adapters', async () => {
  await renderConnectedApp({ url: '/diagnose', scenario: { car: 'bmwE90', adapter: 'genuine' } });
  await pressButton('Change adapter');
  expect(await screen.findByText('Choose your adapter')).toBeOnTheScreen();
});

test('ECU information offers another scan after a stopped one', async () => {
  await renderConnectedApp({ url: '/diagnose/ecu-information', scenario: { link: 'typical' } });
  await pressButton('Scan all modules');
  await pressButton('Stop scan');
  expect(await screen.findByRole('button', { name: 'Scan again' })).toBeOnTheScreen();
});

describe('deleting the connected vehicle during its scan', () => {
  async function deleteScannedVehicle() {
    const app = await renderConnectedApp({ url: '/diagnose', scenario: { link: 'typical' } });
    await pressButton('Scan all modules');
    await openRoute({ pathname: '/vehicle-form', params: { vehicleId: app.vehicle.id } });
    await pressButton('Delete Daily Golf');
    await confirmSheet('Delete vehicle');
    await advanceTime(ABORT_DURATION_MS);
    return app.getStores();
  }

  test('ends the scan without a failure', async () => {
    const { diagnostics } = await deleteScannedVehicle();
    expect(diagnostics.getState()).toMatchObject({ task: null, failure: null });
  });

  test('ends the connection', async () => {
    const { connection } = await deleteScannedVehicle();
    expect(connection.getState().status).toBe('disconnected');
  });

  test('leaves no traffic for a support message', async () => {
    const { connection } = await deleteScannedVehicle();
    expect(connection.getState().trafficLog.formatEntries()).toBe('');
  });
});
