import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { advanceTime, type RenderAppOptions } from '../support/renderApp';
import { renderConnectedApp } from '../support/renderConnectedApp';
import { confirmSheet, openRoute, pressButton } from '../support/screenActions';

const LISTED_MODULES_DURATION_MS = 5000;
const SCAN_DURATION_MS = 20_000;

async function renderScanResult(options: RenderAppOptions = {}) {
  const app = await renderConnectedApp({ url: '/diagnose', ...options });
  await pressButton('Scan all modules');
  await screen.findByRole('button', { name: 'Scan again' });
  return app;
}

test('acceptance 6: a free user who clears codes buys Pro and returns to the confirmation', async () => {
  const app = await renderScanResult({ account: 'free', scenario: { adapter: 'genuine' } });

  await pressButton('Clear codes');
  expect(app.getPathname()).toBe('/paywall');
  await pressButton('Subscribe');

  expect(await screen.findByText('Clear 3 codes?')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/diagnose');
  expect(app.adapter.car.getEcu('engine').faults).toHaveLength(2);
});

test('acceptance 7: a code that survives a clear is active with "Returned after clear"', async () => {
  await renderScanResult({ account: 'pro', scenario: { faults: 'persistent' } });

  await pressButton(/3 faults/);
  await pressButton('Clear codes');
  await confirmSheet('Clear codes');

  await screen.findByText('Result of clearing');
  const faultRow = within(screen.getByRole('button', { name: /P0420/ }));
  expect(faultRow.getByText('Active')).toBeOnTheScreen();
  expect(faultRow.getByText('Returned after clear')).toBeOnTheScreen();
});

test('clearing in a moving car is refused with a next step', async () => {
  await renderScanResult({ account: 'pro', scenario: { speedKmh: 30 } });
  await pressButton('Clear codes');
  await confirmSheet('Clear codes');
  expect(await screen.findByText('The car is moving')).toBeOnTheScreen();
});

test('the engine light banner leads to the fault behind it and its freeze frame', async () => {
  await renderConnectedApp({ url: '/vehicle' });
  await pressButton(/Engine light is on\. See why/);
  fireEvent.press(await screen.findByLabelText('Engine light. The car says this light is on'));
  await pressButton(/P0401/);
  expect(await screen.findByText('84,032 km')).toBeOnTheScreen();
});

test('a scan continues after its screen is closed', async () => {
  await renderConnectedApp({ url: '/garage', scenario: { link: 'typical' } });
  await openRoute('/diagnose');
  await pressButton('Scan all modules');
  act(() => router.back());
  await advanceTime(SCAN_DURATION_MS);

  await openRoute('/diagnose');
  expect(await screen.findByText('17 of 17 modules answered')).toBeOnTheScreen();
});

test('a fault can be opened while the scan searches for other modules', async () => {
  await renderConnectedApp({ url: '/diagnose', scenario: { link: 'typical' } });
  await pressButton('Scan all modules');
  await advanceTime(LISTED_MODULES_DURATION_MS);
  expect(screen.getByRole('button', { name: 'Stop scan' })).toBeOnTheScreen();

  await pressButton(/2 faults/);
  expect(await screen.findByRole('button', { name: /P0401/ })).toBeOnTheScreen();
});

test('the last result is readable after a restart, without a connection', async () => {
  const app = await renderScanResult();
  await app.restartApp('/diagnose');
  expect(await screen.findByText('faults in 2 modules')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clear codes' })).toBeNull();
});

test('a partial scan without faults does not say that none were found', async () => {
  await renderScanResult({ scenario: { car: 'fabia' } });
  expect(screen.getByText('faults in the modules that were read')).toBeOnTheScreen();
  expect(screen.getByText('Some modules are out of reach')).toBeOnTheScreen();
});

test('ECU information reads the part number of a module without faults', async () => {
  await renderConnectedApp({ url: '/diagnose/ecu-information' });
  await pressButton('Scan all modules');
  expect(await screen.findByText('0D9300020J · software 4903')).toBeOnTheScreen();
});
