import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { act, screen, within } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { listBackups } from '@/lib/db/backups';

import type { InitialState } from '../support/initialState';
import { advanceTime, renderApp } from '../support/renderApp';
import { connectApp, renderConnectedApp } from '../support/renderConnectedApp';
import { openRoute, pressButton, selectOption, typeText } from '../support/screenActions';
import { createVehicleForCar } from '../support/vehicleFixtures';

const ORIGINAL_CODING = '07A428186F8C00080188690B5601082080000000';

async function renderCustomize(initialState: InitialState = {}) {
  const app = await renderConnectedApp({ url: '/vehicle', account: 'pro', ...initialState });
  await pressButton(/^Customize/);
  await screen.findByLabelText('Search settings');
  const cluster = app.adapter.car.getEcu('cluster');
  return {
    ...app,
    cluster,
    getCoding: () => cluster.dataIdentifiers.getHex(0x0600),
    listSentWrites: () => cluster.requestLog.filter((hex) => /^(27|2E|3B)/.test(hex)),
  };
}

async function requestWrite(settingName: RegExp, valueName: string) {
  await pressButton(settingName);
  await selectOption(valueName);
  await pressButton('Write');
}

async function writeNeedleSweep() {
  await requestWrite(/^Needle sweep/, 'On');
  await screen.findByText('Written and verified');
  await pressButton('Done');
}

test('acceptance 8: a write at 11.8 V is refused, with no backup and no write', async () => {
  const app = await renderCustomize({ scenario: { voltage: 11.8 } });

  await requestWrite(/^Needle sweep/, 'On');

  await screen.findByText('Nothing was written');
  expect(screen.getByText('The car’s battery is too low')).toBeOnTheScreen();
  expect(await listBackups(app.services.database, app.vehicle.id)).toEqual([]);
  expect(app.listSentWrites()).toEqual([]);
});

test('the list shows the new value after a write', async () => {
  await renderCustomize();

  await writeNeedleSweep();

  const row = within(await screen.findByRole('button', { name: /^Needle sweep/ }));
  expect(await row.findByText('On')).toBeOnTheScreen();
});

test('a search keeps the matching settings only', async () => {
  await renderCustomize();

  await typeText('Search settings', ' BELT ');

  expect(screen.getByText('Seat-belt chime')).toBeOnTheScreen();
  expect(screen.queryByText('Lap timer')).toBeNull();
});

test('a free user’s write waits for the purchase of Pro', async () => {
  const app = await renderCustomize({ account: 'free', scenario: { adapter: 'genuine' } });

  await requestWrite(/^Needle sweep/, 'On');
  expect([app.getPathname(), app.listSentWrites()]).toEqual(['/paywall', []]);
  await pressButton('Subscribe');

  expect(await screen.findByText('Written and verified')).toBeOnTheScreen();
});

test('a hybrid’s seat-belt chime is switched off only after both confirmations', async () => {
  const app = await renderCustomize({ scenario: { car: 'prius' } });

  await requestWrite(/^Driver’s seat-belt chime/, 'Off');
  await pressButton('Switch off');
  expect(app.listSentWrites()).toEqual([]);
  await pressButton('READY is off');

  await screen.findByText('Written and verified');
  expect(app.listSentWrites()).toEqual(['3BA740']);
});

test('a car without a VIN is not written when its confirmation is cancelled', async () => {
  const app = await renderCustomize();
  const engine = app.adapter.car.getEcu('engine');
  engine.vehicleInformation.delete(0x02);
  engine.dataIdentifiers.delete(0xf190);
  act(() => app.adapter.dropLink());
  await connectApp(app);
  act(() => app.getStores().connection.getState().confirmVehicle(app.vehicle));

  await requestWrite(/^Needle sweep/, 'On');
  await screen.findByText('Is this the right car?');
  await pressButton('Cancel');

  expect(app.listSentWrites()).toEqual([]);
});

test('the screen cannot be left during a write', async () => {
  const app = await renderCustomize({ scenario: { link: 'typical' } });
  await requestWrite(/^Needle sweep/, 'On');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(500);

  expect(screen.getByText('Writing…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back', includeHiddenElements: true })).toBeNull();
  expect(app.getPathname()).toBe('/customize');
});

test('the screen stays awake until a write ends', async () => {
  await renderCustomize({ scenario: { link: 'typical' } });
  jest.clearAllMocks();

  await requestWrite(/^Needle sweep/, 'On');

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await advanceTime(15_000);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('after a restart mid-write, the prompt restores the coding offline and without Pro', async () => {
  const app = await renderCustomize();
  app.adapter.dropLinkDuringNextWrite();
  await requestWrite(/^Needle sweep/, 'On');
  await screen.findByText('The write did not finish');

  await app.standIns.tokenStore.deleteToken();
  app.setScenario({ isOnline: false });
  await app.restartApp('/garage');
  await connectApp(app);
  await screen.findByText('A write was interrupted');
  await pressButton('Restore');

  await screen.findByText('Restored and verified');
  expect(app.getCoding()).toBe(ORIGINAL_CODING);
});

test('a backup shows what will change, and restores it', async () => {
  const app = await renderCustomize();
  await writeNeedleSweep();

  await openRoute('/customize/backups');
  await pressButton(/Before the first change/);
  await screen.findByText('On → Off');
  await pressButton('Restore backup');

  await screen.findByText('Restored and verified');
  expect(app.getCoding()).toBe(ORIGINAL_CODING);
});

test('a write is undone from its detail screen', async () => {
  const app = await renderCustomize();
  await writeNeedleSweep();

  await openRoute('/customize/backups');
  await pressButton(/Verified/);
  await pressButton('Undo');
  await pressButton('Restore');

  await screen.findByText('Restored and verified');
  expect(app.getCoding()).toBe(ORIGINAL_CODING);
});

test('deleting a vehicle names its backup and its unfinished write', async () => {
  const app = await renderCustomize();
  app.adapter.dropLinkDuringNextWrite();
  await requestWrite(/^Needle sweep/, 'On');
  await screen.findByText('The write did not finish');
  await app.restartApp('/vehicle');

  await pressButton(/^Edit vehicle/);
  await pressButton('Delete Daily Golf');

  expect(await screen.findByText(/^1 backup will be lost: Instruments/)).toBeOnTheScreen();
  expect(screen.getByText(/^1 write is unfinished: Instruments/)).toBeOnTheScreen();
});

test('a BMW is told that it has no settings', async () => {
  await renderApp({ url: '/customize', vehicles: [createVehicleForCar('bmwG31')] });

  expect(await screen.findByText('No settings for this car')).toBeOnTheScreen();
});
