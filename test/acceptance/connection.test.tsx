import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { ConnectionGate } from '@/components/connection/ConnectionGate';
import { listVehicles } from '@/lib/db/vehicles';
import { SEARCH_DURATION_MS } from '@/lib/operations/connection/searchAdapters';

import type { InitialState } from '../support/initialState';
import { interceptAppState } from '../support/interceptAppState';
import { advanceTime, renderApp } from '../support/renderApp';
import { renderConnectedApp } from '../support/renderConnectedApp';
import { pressButton, typeText } from '../support/screenActions';
import { createVehicleForCar } from '../support/vehicleFixtures';

const GOLF = createVehicleForCar('golf');
const PRIUS = createVehicleForCar('prius', { id: 'vehicle-2' });
const FAILURE_TIMEOUT = { timeout: 60_000, interval: 1_000 };

function ToolRoute() {
  return (
    <ConnectionGate title="Tool" featureGroup="diagnostics">
      {({ vehicle }) => <Text>Tool for {vehicle.nickname}</Text>}
    </ConnectionGate>
  );
}

const TOOL_OPTIONS = { url: '/tool', routes: { tool: ToolRoute } };

async function openConnectScreen(initialState: InitialState = {}) {
  const app = await renderApp({ ...TOOL_OPTIONS, vehicles: [GOLF], ...initialState });
  act(() => router.navigate('/connect'));
  await advanceTime(0);
  return app;
}

async function selectAdapter(name: RegExp, initialState: InitialState = {}) {
  const app = await openConnectScreen(initialState);
  await pressButton(name);
  return app;
}

async function expectConnectedTool(app: { getPathname: () => string }, nickname: string) {
  expect(await screen.findByText(`Tool for ${nickname}`)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/tool');
}

test('acceptance 4: a denied permission shows its message and a settings link', async () => {
  const { standIns } = await openConnectScreen({ scenario: { permission: 'denied' } });
  expect(await screen.findByText('Bluetooth permission needed')).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(standIns.permissions.openedSettingsPages).toEqual(['app']);
});

test('acceptance 5: a v1.4 adapter that rejects the genuineness commands is unknown', async () => {
  const app = await selectAdapter(/OBDII/, { scenario: { adapter: 'fake' } });
  expect(await screen.findByText('Results may be unreliable')).toBeOnTheScreen();
  expect(screen.getByText('OBDII · unknown')).toBeOnTheScreen();
  const { connection } = app.getStores().connection.getState();
  expect(connection?.adapter).toMatchObject({ kind: 'unknown', firmware: 'ELM327 v1.4' });
});

describe('search', () => {
  test('rechecks the permission on return from the settings', async () => {
    const emitAppStates = interceptAppState();
    const app = await openConnectScreen({ scenario: { permission: 'denied' } });
    app.standIns.permissions.status = 'granted';
    await emitAppStates('background', 'active');
    expect(await screen.findByText('Choose your adapter')).toBeOnTheScreen();
  });

  test('does not repeat the request when the permission dialog closes', async () => {
    const emitAppStates = interceptAppState();
    const app = await openConnectScreen({ scenario: { permission: 'denied' } });
    const requestPermission = jest.spyOn(app.standIns.permissions, 'requestPermission');
    await emitAppStates('active');
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['bluetoothOff', 'Bluetooth is off', 'bluetooth'],
    ['locationOff', 'Location is off', 'location'],
  ] as const)('links %s to its settings page', async (bluetoothObstacle, title, page) => {
    const { standIns } = await openConnectScreen({ scenario: { bluetoothObstacle } });
    expect(await screen.findByText(title)).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(standIns.permissions.openedSettingsPages).toEqual([page]);
  });

  test('searches again after finding no adapter', async () => {
    const app = await openConnectScreen({ scenario: { adapter: 'none' } });
    await advanceTime(SEARCH_DURATION_MS);
    expect(screen.getByText('No adapter found')).toBeOnTheScreen();
    app.adapter.nearbyAdapters = ['genuine'];
    await pressButton('Search again');
    expect(await screen.findByText('OBDLink CX')).toBeOnTheScreen();
  });

  test('lists the last adapter first after a disconnect', async () => {
    await selectAdapter(/OBDLink CX/);
    await pressButton('Disconnect');
    await screen.findByText('Telltale Link');
    const [firstRow] = screen.getAllByRole('button', { name: /Link/ });
    expect(firstRow).toHaveTextContent(/OBDLink CX.*Last used just now/);
  });
});

describe('handshake', () => {
  test('shows the adapter type, the voltage and the VIN', async () => {
    await selectAdapter(/Telltale Link/, { scenario: { voltage: 12.4 } });
    expect(await screen.findByText('WVWZZZAUZJW123456')).toBeOnTheScreen();
    expect(screen.getByText('Telltale Link · maker’s own')).toBeOnTheScreen();
    expect(screen.getByText('Battery 12.4 V')).toBeOnTheScreen();
  });

  test('returns to the adapter list on Cancel', async () => {
    const app = await selectAdapter(/OBDLink CX/, { scenario: { link: 'slow' } });
    expect(screen.getByText('Talking to your car')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(await screen.findByText('Choose your adapter')).toBeOnTheScreen();
    expect(app.adapter.isConnected()).toBe(false);
  });

  test('is aborted when the modal closes', async () => {
    const app = await selectAdapter(/OBDLink CX/, { scenario: { link: 'slow' } });
    act(() => router.back());
    await advanceTime(1_000);
    expect(app.adapter.isConnected()).toBe(false);
  });

  test('gives fake ELM327 guidance for a device without a prompt', async () => {
    await selectAdapter(/HMSoft/, { scenario: { adapter: 'noPrompt' } });
    expect(
      await screen.findByText(/fake or defective ELM327/, {}, FAILURE_TIMEOUT),
    ).toBeOnTheScreen();
    expect(screen.getByText(/genuine ELM327, version 1.4/)).toBeOnTheScreen();
  });

  test('succeeds on retry after the ignition is switched on', async () => {
    const app = await selectAdapter(/OBDLink CX/, { scenario: { isIgnitionOn: false } });
    await screen.findByText('Switch the ignition on', {}, FAILURE_TIMEOUT);
    app.adapter.car.setState({ isIgnitionOn: true });
    await pressButton('Try again');
    expect(await screen.findByText('Connected to Daily Golf')).toBeOnTheScreen();
  });

  test('disables Disconnect while a write holds the connection', async () => {
    const app = await selectAdapter(/OBDLink CX/);
    await screen.findByText('Connected to Daily Golf');
    const { connection } = app.getStores().connection.getState();
    act(() => void connection?.runExclusive('write', () => new Promise(() => undefined)));
    expect(screen.getByRole('button', { name: 'Disconnect' })).toBeDisabled();
  });
});

describe('vehicle match', () => {
  test('returns to the opener for the active vehicle', async () => {
    const app = await selectAdapter(/OBDLink CX/);
    await pressButton('Done');
    await expectConnectedTool(app, 'Daily Golf');
  });

  test('switches to another saved vehicle with the VIN', async () => {
    const app = await selectAdapter(/OBDLink CX/, { vehicles: [PRIUS, GOLF] });
    await pressButton('Switch to Daily Golf');
    await expectConnectedTool(app, 'Daily Golf');
  });

  test('stores the VIN on a plausible vehicle only after confirmation', async () => {
    const app = await selectAdapter(/OBDLink CX/, { vehicles: [{ ...GOLF, vin: null }] });
    await screen.findByText('Is this your Daily Golf?');
    expect(await listVehicles(app.services.database)).toMatchObject([{ vin: null }]);
    await pressButton('Yes, this is the car');
    await expectConnectedTool(app, 'Daily Golf');
    expect(await listVehicles(app.services.database)).toMatchObject([{ vin: GOLF.vin }]);
  });

  test('creates a vehicle from the VIN without reconnecting', async () => {
    const app = await selectAdapter(/OBDLink CX/, { vehicles: [] });
    await pressButton('Create vehicle from VIN');
    const { connection } = app.getStores().connection.getState();
    await pressButton('Save');
    await pressButton('Done');
    await expectConnectedTool(app, 'Golf');
    expect(app.getStores().connection.getState().connection).toBe(connection);
  });

  test('asks which vehicle a car without a VIN is', async () => {
    const vehicles = [PRIUS, createVehicleForCar('noVin')];
    const app = await selectAdapter(/OBDLink CX/, { vehicles, scenario: { car: 'noVin' } });
    await pressButton(/Daily Qashqai/);
    await expectConnectedTool(app, 'Daily Qashqai');
  });

  test('assigns a car without a VIN to the vehicle added for it', async () => {
    await selectAdapter(/OBDLink CX/, { scenario: { car: 'noVin' } });
    await screen.findByText('Which vehicle is this?');
    act(() => router.navigate('/vehicle-form?make=nissan&model=Qashqai&year=2010'));
    await pressButton('Save');
    expect(await screen.findByText('Connected to Qashqai')).toBeOnTheScreen();
  });
});

describe('tool gate', () => {
  test('offers Connect when the garage is empty', async () => {
    const app = await renderApp(TOOL_OPTIONS);
    await screen.findByText('No vehicle selected');
    await pressButton('Connect');
    expect(app.getPathname()).toBe('/connect');
  });

  test('withholds a connection to another car', async () => {
    await renderConnectedApp({ ...TOOL_OPTIONS, vehicles: [PRIUS] });
    expect(await screen.findByText('Connected to a different car')).toBeOnTheScreen();
    expect(screen.queryByText(/^Tool for/)).toBeNull();
  });

  test('withdraws the connection when the VIN of the vehicle is edited', async () => {
    const { vehicle } = await renderConnectedApp(TOOL_OPTIONS);
    act(() => router.navigate(`/vehicle-form?vehicleId=${vehicle.id}`));
    await typeText('VIN', 'WVWZZZAUZJW654321');
    await pressButton('Save');
    expect(await screen.findByText('Connected to a different car')).toBeOnTheScreen();
  });

  test("opens diagnostics on a BMW E90 with the maker's adapter", async () => {
    const app = await renderConnectedApp({ ...TOOL_OPTIONS, scenario: { car: 'bmwE90' } });
    await expectConnectedTool(app, app.vehicle.nickname);
  });

  test('locks diagnostics on a BMW E90 with a third-party adapter', async () => {
    await renderConnectedApp({ ...TOOL_OPTIONS, scenario: { car: 'bmwE90', adapter: 'genuine' } });
    expect(await screen.findByText("Requires the maker's adapter")).toBeOnTheScreen();
  });

  test('reconnects to the same adapter after a lost link', async () => {
    const app = await renderConnectedApp(TOOL_OPTIONS);
    act(() => app.adapter.dropLink());
    await pressButton('Reconnect');
    await pressButton('Done');
    await expectConnectedTool(app, 'Daily Golf');
  });
});
