import { saveAdapter } from '@/lib/db/adapters';
import type { MessageKey } from '@/lib/i18n/messageFormatter';

import { resolveConnectedState } from '../../test/support/connectedState';
import type { InitialState } from '../../test/support/initialState';
import { createVehicleForCar } from '../../test/support/vehicleFixtures';
import type { AppPage } from '../support/appPage';
import { openConnectedApp, selectAdapter } from '../support/connectCar';
import { expect, test } from '../support/fixtures';

const GOLF = createVehicleForCar('golf');
const PRIUS = createVehicleForCar('prius', { id: 'vehicle-2', nickname: 'Family Prius' });
const DAY_MS = 24 * 60 * 60 * 1000;

type ScreenState = [name: string, expectedKey: MessageKey, initialState: InitialState];

const SEARCH_STATES: ScreenState[] = [
  ['searching', 'connection.search.searchingTitle', { scenario: { adapter: 'none' } }],
  ['no-adapter', 'connection.search.emptyTitle', { scenario: { adapter: 'noPrompt' } }],
  ['permission-denied', 'errors.permissionDenied.title', { scenario: { permission: 'denied' } }],
  [
    'bluetooth-off',
    'errors.bluetoothOff.title',
    { scenario: { bluetoothObstacle: 'bluetoothOff' } },
  ],
  [
    'bluetooth-unavailable',
    'errors.bluetoothUnsupported.title',
    { scenario: { bluetoothObstacle: 'bluetoothUnsupported' } },
  ],
  ['location-off', 'errors.locationOff.title', { scenario: { bluetoothObstacle: 'locationOff' } }],
];

const HANDSHAKE_STATES: ScreenState[] = [
  ['connected', 'connection.connected.message', {}],
  ['unknown-adapter', 'connection.unknownAdapter.title', { scenario: { adapter: 'fake' } }],
  ['handshake-failed', 'errors.handshakeFailed.title', { scenario: { adapter: 'noPrompt' } }],
  ['ignition-off', 'errors.ignitionOff.title', { scenario: { isIgnitionOn: false } }],
  ['other-vehicle', 'connection.match.otherVehicleMessage', { vehicles: [PRIUS, GOLF] }],
  ['confirm-vehicle', 'connection.match.adoptMessage', { vehicles: [{ ...GOLF, vin: null }] }],
  ['new-vin', 'connection.match.newVinTitle', { vehicles: [] }],
  [
    'no-vin',
    'connection.match.noVinTitle',
    { vehicles: [PRIUS, createVehicleForCar('noVin')], scenario: { car: 'noVin' } },
  ],
];

function openConnectScreen(app: AppPage, initialState: InitialState = {}) {
  const scenario = { link: 'instant' as const, ...initialState.scenario };
  return app.openApp({ url: '/connect', vehicles: [GOLF], ...initialState, scenario });
}

async function captureState(app: AppPage, name: string, expectedKey: MessageKey) {
  await expect(app.getText(expectedKey)).toBeVisible();
  await app.saveScreenshot(`connection-${name}`);
}

for (const [name, expectedKey, initialState] of SEARCH_STATES) {
  test(name, async ({ app }) => {
    await openConnectScreen(app, initialState);
    await captureState(app, name, expectedKey);
  });
}

for (const [name, expectedKey, initialState] of HANDSHAKE_STATES) {
  test(name, async ({ app }) => {
    await openConnectScreen(app, initialState);
    await selectAdapter(app, resolveConnectedState(initialState).adapterId);
    await captureState(app, name, expectedKey);
  });
}

test('adapter list, progress, lost link and failed reconnect', async ({ app, page }) => {
  await openConnectScreen(app, {
    seedDatabase: (database) =>
      saveAdapter(database, {
        id: 'genuine',
        name: 'OBDLink CX',
        kind: 'thirdParty',
        firmware: 'ELM327 v1.4b',
        transport: 'ble',
        lastUsedAt: Date.now() - DAY_MS,
      }),
  });
  await captureState(app, 'adapters', 'connection.search.foundTitle');
  // The unanswered VIN request holds the last step on screen until it times out.
  await page.evaluate(() =>
    telltale.services.transport.injectFault({ kind: 'noReply', commandPattern: /^0902/ }),
  );
  await selectAdapter(app, 'genuine');
  await captureState(app, 'progress', 'connection.progress.ignitionOn');
  await app.getButton('common.done').waitFor();
  await app.setScenario({ adapter: 'none' });
  await captureState(app, 'lost', 'errors.connectionLost.title');
  await app.getButton('connection.actions.reconnect').click();
  await captureState(app, 'failed', 'errors.connectionFailed.title');
});

test('tool without a vehicle', async ({ app }) => {
  await app.openApp({ url: '/diagnose' });
  await captureState(app, 'gate-no-vehicle', 'connection.gate.noVehicleTitle');
});

test('tool that is locked, then loses its link', async ({ app }) => {
  await openConnectedApp(app, {
    url: '/diagnose',
    scenario: { car: 'bmwE90', adapter: 'genuine' },
  });
  await captureState(app, 'gate-locked', 'connection.gate.lockedTitle');
  await app.dropLink();
  await captureState(app, 'gate-lost', 'errors.connectionLost.title');
});

test('tool while connected to another car', async ({ app }) => {
  await app.openApp({ url: '/diagnose', vehicles: [PRIUS], scenario: { link: 'instant' } });
  await app.getButton('connection.actions.connect').click();
  await selectAdapter(app);
  await app.getText('connection.match.newVinTitle').waitFor();
  await app.getButton('common.close').click();
  await captureState(app, 'gate-other-car', 'connection.gate.otherCarTitle');
});
