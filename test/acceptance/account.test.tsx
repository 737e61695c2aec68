import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { listVehicles } from '@/lib/db/vehicles';

import { createErrorResponse, TEST_EMAIL } from '../fakeBackend';
import { completeSignIn, requestCode } from '../support/accountActions';
import { advanceTime, renderApp } from '../support/renderApp';
import { renderConnectedApp } from '../support/renderConnectedApp';
import {
  confirmSheet,
  openRoute,
  pressButton,
  selectOption,
  typeText,
} from '../support/screenActions';
import { createVehicle } from '../support/vehicleFixtures';

const FRESH_INSTALL = { preferences: { hasCompletedWelcome: false } };

/** iOS mounts every tab at once, so `text` can occur more than once. */
async function expectText(text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

describe('Welcome', () => {
  test('acceptance 1: signing in on a fresh install opens the empty Garage', async () => {
    const { backend, getPathname } = await renderApp(FRESH_INSTALL);
    await completeSignIn(backend);
    expect(getPathname()).toBe('/garage');
    await expectText('No vehicles yet');
    await expectText('Add vehicle');
  });

  test('spaces and case in the address and a pasted code are ignored', async () => {
    const { backend } = await renderApp(FRESH_INSTALL);
    await requestCode(' Driver@Example.COM ');
    await typeText('Sign-in code', ` ${backend.getMailedCode().replace(/^.../, '$& ')}\n`);
    await openRoute('/settings');
    await expectText('driver@example.com');
  });

  test('an invalid address is rejected without a request', async () => {
    const { backend } = await renderApp(FRESH_INSTALL);
    await requestCode('driver@example');
    await expectText(/^Enter an e-mail address/);
    expect(backend.requestLog).toEqual([]);
  });

  test('a wrong code shows an inline error', async () => {
    await renderApp(FRESH_INSTALL);
    await requestCode();
    await typeText('Sign-in code', '000000');
    await expectText('That code is wrong or has expired. You have 4 tries left.');
  });

  test('a lockout shows the remaining time', async () => {
    const { backend } = await renderApp(FRESH_INSTALL);
    const lockout = createErrorResponse('addressLocked', { retryAfterSeconds: 700 });
    backend.setNextResponse('POST /auth/verify', lockout);
    await completeSignIn(backend);
    await expectText('Too many wrong codes. Ask for a new one in 12 minutes.');
  });

  test('a code can be resent after 30 seconds', async () => {
    const { backend } = await renderApp(FRESH_INSTALL);
    await requestCode();
    expect(screen.getByRole('button', { name: /^Send a new code/ })).toBeDisabled();
    await advanceTime(30_000);
    await pressButton('Send a new code');
    expect(backend.requestLog).toEqual(['POST /auth/code', 'POST /auth/code']);
  });

  test('a request times out after 15 seconds and can be retried', async () => {
    const { backend } = await renderApp(FRESH_INSTALL);
    backend.setNextResponse('POST /auth/code', 'timeout');
    await requestCode();
    await advanceTime(14_000);
    expect(screen.queryByText(/took too long/)).toBeNull();
    await advanceTime(1_000);
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    await pressButton('Try again');
    await expectText('Check your e-mail');
  });

  test('signing in offline says so', async () => {
    await renderApp({ ...FRESH_INSTALL, scenario: { isOnline: false } });
    await requestCode();
    await expectText("You're offline");
  });

  test('after Skip the app calls no backend', async () => {
    const app = await renderApp(FRESH_INSTALL);
    await pressButton('Skip');
    await app.restartApp();
    await expectText('No vehicles yet');
    await openRoute('/settings');
    await pressButton(/^See plans/);
    await expectText(/^Sign in to see the plans/);
    expect(app.backend.requestLog).toEqual([]);
  });

  test('an expired session asks for sign-in and keeps the garage', async () => {
    const app = await renderApp({ account: 'free', vehicles: [createVehicle()] });
    app.backend.expireSessions();
    await app.restartApp();
    await expectText('Sign in again');
    expect(await listVehicles(app.services.database)).toHaveLength(1);
  });
});

describe('registration lookup', () => {
  test('a known registration fills in make, year and fuel', async () => {
    await renderApp({ account: 'free', url: '/vehicle-form' });
    await typeText('Registration', 'ab12 cde');
    await pressButton('Look up');
    await expectText('Volkswagen');
    expect(screen.getByLabelText('Year')).toHaveDisplayValue('2018');
    expect(screen.getByRole('radio', { name: 'Diesel' })).toBeChecked();
  });

  test('an unknown registration keeps what was typed', async () => {
    await renderApp({ account: 'free', url: '/vehicle-form' });
    await typeText('Year', '2015');
    await typeText('Registration', 'ZZ99ZZZ');
    await pressButton('Look up');
    await expectText(/could not find that registration/);
    expect(screen.getByLabelText('Year')).toHaveDisplayValue('2015');
  });

  test('without an account it offers sign-in and calls no backend', async () => {
    const { backend } = await renderApp({ url: '/vehicle-form' });
    await typeText('Registration', 'AB12CDE');
    await pressButton('Look up');
    await expectText('Sign in');
    expect(backend.requestLog).toEqual([]);
  });
});

describe('Settings', () => {
  test('acceptance 11: Polish applies to every screen without a restart', async () => {
    await renderApp();
    await openRoute('/settings');
    await pressButton(/^Language/);
    await selectOption('Polski');
    await pressButton('Wstecz');
    await expectText('Jednostki');
    await openRoute('/garage');
    await expectText('Dodaj pojazd');
    expect(screen.queryByText('No vehicles yet')).toBeNull();
  });

  test('a language chosen offline reaches the account when the connection returns', async () => {
    const app = await renderApp({ account: 'free', url: '/settings/language' });
    app.setScenario({ isOnline: false });
    await selectOption('Polski');
    app.setScenario({ isOnline: true });
    await advanceTime(50);
    expect(app.backend.accountsByEmail.get(TEST_EMAIL)?.language).toBe('pl');
  });

  test('one unit changes without the others', async () => {
    const app = await renderApp({ url: '/settings/units' });
    await selectOption(/^Miles/);
    await app.restartApp('/settings');
    await expectText('mi · °C · bar');
  });

  test('signing out offline deletes the token and keeps the garage', async () => {
    const app = await renderApp({
      account: 'free',
      url: '/settings/account',
      vehicles: [createVehicle()],
    });
    app.setScenario({ isOnline: false });
    await pressButton('Sign out');
    await confirmSheet('Sign out');
    expect(await app.services.tokenStore.getToken()).toBeNull();
    expect(await listVehicles(app.services.database)).toHaveLength(1);
  });
});

describe('support', () => {
  test('the draft has the app version, vehicle, adapter and traffic log', async () => {
    const { standIns } = await renderConnectedApp();
    await openRoute('/settings/support');
    await typeText('What happened?', 'The scan stops');
    await pressButton('Open e-mail draft');
    const [draft] = standIns.mail.drafts;
    expect(draft?.body).toMatch(/^The scan stops.*1\.0\.0.*Volkswagen Golf.*Telltale Link/s);
    expect(standIns.files.contentsByUri.get(draft?.attachmentUris[0] ?? '')).toContain('ATZ');
  });

  test('a full disk is named when the log cannot be attached', async () => {
    const { standIns } = await renderConnectedApp();
    jest.spyOn(standIns.files, 'writeTextFile').mockRejectedValue(new Error('ENOSPC'));
    await openRoute('/settings/support');
    await pressButton('Open e-mail draft');
    await expectText('Your phone’s storage is full. Free up some space, then try again.');
  });

  test('without a mail app the message is posted, and an unticked log is left out', async () => {
    const { backend } = await renderConnectedApp({
      account: 'free',
      scenario: { hasMailApp: false },
    });
    await openRoute('/settings/support');
    await typeText('What happened?', 'The scan stops');
    fireEvent.press(screen.getByRole('checkbox'));
    await pressButton('Send message');
    expect(backend.supportRequests).toMatchObject([{ message: 'The scan stops', log: '' }]);
  });
});

describe('deletion', () => {
  test('deleting the account leaves no rows, caches, files, log or token', async () => {
    const app = await renderConnectedApp({ account: 'pro', url: '/settings' });
    const { database, files, tokenStore } = app.standIns;
    await files.writeTextFile({ directoryName: 'support', fileName: 'log.txt' }, 'log');
    await pressButton('Delete account and data');
    await confirmSheet('Delete everything');
    await expectText('Send me a code');
    await advanceTime(2_000);

    expect(app.backend.accountsByEmail.size).toBe(0);
    expect(await listVehicles(database)).toEqual([]);
    expect(await AsyncStorage.getItem('telltale.queryCache')).not.toMatch(/driver@|"pro"/);
    expect(files.contentsByUri.size).toBe(0);
    expect(app.getStores().connection.getState().trafficLog.formatEntries()).toBe('');
    expect(await tokenStore.getToken()).toBeNull();
  });

  test('nothing is deleted when the server cannot delete the account', async () => {
    const app = await renderApp({ account: 'free', url: '/settings', vehicles: [createVehicle()] });
    app.backend.setNextResponse('DELETE /me', createErrorResponse('serviceUnavailable'));
    await pressButton('Delete account and data');
    await confirmSheet('Delete everything');
    await expectText(/could not reach Telltale/);
    expect(await listVehicles(app.services.database)).toHaveLength(1);
  });

  test('Welcome stays in the selected language after a deletion', async () => {
    await renderApp({ language: 'pl', url: '/settings' });
    await pressButton('Usuń dane');
    await confirmSheet('Usuń wszystko');
    await expectText('Wyślij mi kod');
  });

  test('a user who skipped can delete the data offline', async () => {
    await renderApp({ vehicles: [createVehicle()], scenario: { isOnline: false } });
    await openRoute('/settings');
    await pressButton('Delete data');
    await confirmSheet('Delete everything');
    await pressButton('Skip');
    await expectText('No vehicles yet');
  });
});
