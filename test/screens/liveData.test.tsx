import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { SnapshotDetail } from '@/components/liveData/SnapshotDetail';
import * as parameterView from '@/components/liveData/useParameterView';
import * as screenModule from '@/components/ui/Screen';
import { saveSelectedIds } from '@/lib/db/liveParameters';
import * as liveStore from '@/lib/stores/liveStore';

import { interceptAppState } from '../support/interceptAppState';
import { STANDARD_IDS } from '../support/liveDataFixture';
import { advanceTime, type RenderAppOptions } from '../support/renderApp';
import { connectApp, renderConnectedApp } from '../support/renderConnectedApp';

const COOLANT_TILE = 'Coolant temperature: 88 °C';

async function openLiveData(options: RenderAppOptions = {}) {
  const app = await renderConnectedApp({ url: '/live-data', ...options });
  await screen.findByText('Live · 4 Hz');
  async function countCommands(durationMs: number) {
    const initialCount = app.adapter.commandLog.length;
    await advanceTime(durationMs);
    return app.adapter.commandLog.length - initialCount;
  }
  return { ...app, countCommands };
}

async function openPicker() {
  fireEvent.press(screen.getByText('Add or remove values'));
  await screen.findByText('Ready-made sets');
}

test('the first visit shows an overview of real values', async () => {
  await openLiveData();
  expect(screen.getByLabelText(COOLANT_TILE)).toBeOnTheScreen();
  expect(screen.getByLabelText('DPF soot, calculated: 20.5 g')).toBeOnTheScreen();
});

test('values follow the unit preferences', async () => {
  const app = await openLiveData();
  act(() => {
    app
      .getStores()
      .preferences.setState({ units: { distance: 'mi', temperature: '°F', pressure: 'psi' } });
  });
  expect(screen.getByLabelText('Coolant temperature: 190 °F')).toBeOnTheScreen();
});

test('a sample renders only its own tile or chart', async () => {
  const createStoreSpy = jest.spyOn(liveStore, 'createLiveStore');
  const screenSpy = jest.spyOn(screenModule, 'Screen');
  const viewSpy = jest.spyOn(parameterView, 'useParameterView');
  const { services } = await openLiveData();
  const store = createStoreSpy.mock.results.at(-1)?.value as liveStore.LiveStore;
  screenSpy.mockClear();
  viewSpy.mockClear();

  const ids = ['obd.05.coolantTemperature', 'obd.0C.engineSpeed'];
  for (const id of ids) {
    act(() =>
      store.getState().addSample(id, { timeMs: services.clock.getMonotonicTimeMs(), value: 90 }),
    );
  }

  expect(viewSpy.mock.calls.map(([{ parameter }]) => parameter.id)).toEqual(ids);
  expect(screenSpy).not.toHaveBeenCalled();
});

test('a pressed tile moves to the chart, where a touch reads a point', async () => {
  await openLiveData();
  fireEvent.press(screen.getByLabelText(COOLANT_TILE));
  const chart = screen.getByLabelText('Chart of the last 60 seconds');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 300 } });
  expect(screen.getByText('88 °C · 0 s ago')).toBeOnTheScreen();
});

test('a value that stops arriving is marked as stale', async () => {
  const { adapter } = await openLiveData();
  adapter.car.getEcu('engine').dataIdentifiers.delete(0x114f);
  expect(
    await screen.findByLabelText('DPF soot, calculated: 20.5 g Not updating'),
  ).toBeOnTheScreen();
});

test('Pause stops the requests and Resume restarts them', async () => {
  const { countCommands } = await openLiveData();
  fireEvent.press(screen.getByText('Pause'));
  expect(await countCommands(1000)).toBe(0);
  fireEvent.press(screen.getByText('Resume'));
  expect(await countCommands(500)).toBeGreaterThan(0);
});

test('polling stops in the background and resumes in the foreground', async () => {
  const emitAppStates = interceptAppState();
  const { countCommands } = await openLiveData();
  await emitAppStates('background');
  expect(await countCommands(1000)).toBe(0);
  await emitAppStates('active');
  expect(await countCommands(500)).toBeGreaterThan(0);
});

test('polling stops under another screen', async () => {
  const { countCommands } = await openLiveData();
  act(() => router.push('/settings/units'));
  expect(await countCommands(1000)).toBe(0);
});

test('the screen stays awake only while polling', async () => {
  await openLiveData();
  const tag = jest.mocked(activateKeepAwakeAsync).mock.lastCall?.[0];
  jest.mocked(deactivateKeepAwake).mockClear();
  fireEvent.press(screen.getByText('Pause'));
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test('opened with the ignition off, the screen starts by itself once it is on', async () => {
  const app = await renderConnectedApp();
  app.setScenario({ isIgnitionOn: false });
  act(() => router.push('/live-data'));
  await screen.findByText('The ignition is off');
  app.setScenario({ isIgnitionOn: true });
  expect(await screen.findByLabelText(COOLANT_TILE)).toBeOnTheScreen();
});

test('a saved snapshot can be shown by its id', async () => {
  await openLiveData({
    services: { createUuid: () => 'snapshot-1' },
    routes: { 'settings/about': () => <SnapshotDetail snapshotId="snapshot-1" /> },
  });
  fireEvent.press(screen.getByText('Save snapshot'));
  await screen.findByText('Snapshot saved to History');
  act(() => router.replace('/settings/about'));
  expect(await screen.findByText('20.5 g')).toBeOnTheScreen();
});

test('a value found by search is polled after the picker closes', async () => {
  await openLiveData();
  await openPicker();
  fireEvent.changeText(screen.getByLabelText('Search values'), '  GEARBOX oil ');
  fireEvent.press(screen.getByText('Gearbox oil temperature'));
  fireEvent.press(screen.getByText('Show 6 values'));
  expect(await screen.findByText('Min 78 · Max 78')).toBeOnTheScreen();
});

test('a preset persists across a restart', async () => {
  const app = await openLiveData();
  await openPicker();
  fireEvent.press(screen.getByText('Battery health'));
  await app.restartApp('/live-data');
  await connectApp(app);
  expect(await screen.findByLabelText('Battery charge: 82 %')).toBeOnTheScreen();
});

test('the Chosen filter lists only the selected values', async () => {
  await openLiveData();
  await openPicker();
  fireEvent.press(screen.getByText('Chosen'));
  expect(screen.getAllByRole('checkbox')).toHaveLength(5);
});

test('a ninth value is refused with an explanation', async () => {
  await openLiveData({
    seedDatabase: (database) => saveSelectedIds(database, 'vehicle-1', STANDARD_IDS),
  });
  await openPicker();
  fireEvent.changeText(screen.getByLabelText('Search values'), 'rollover');
  fireEvent.press(screen.getByText('Rollovers'));
  expect(
    await screen.findByText('You can watch 8 values at once. Untick one first.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Show 8 values')).toBeOnTheScreen();
});

test('Vehicle home shows the mileage and the time to the next service', async () => {
  await renderConnectedApp({ url: '/vehicle' });
  expect(await screen.findByText('84,244')).toBeOnTheScreen();
  expect(screen.getByText('25 days')).toBeOnTheScreen();
});
