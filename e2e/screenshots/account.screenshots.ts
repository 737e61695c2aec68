import { createVehicle } from '../../test/support/vehicleFixtures';
import { API_URL } from '../support/account';
import type { AppPage } from '../support/appPage';
import { openConnectedApp } from '../support/connectCar';
import { test } from '../support/fixtures';
import { enterWrongCodes, FRESH_INSTALL, requestCode } from '../support/signInActions';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

async function openSettingsRow(app: AppPage, key: Parameters<AppPage['getText']>[0]) {
  await app.getByRole('tab', 'shell.tabs.settings').click();
  await app.getText(key).click();
}

test('Welcome', async ({ app, page }) => {
  await app.openApp(FRESH_INSTALL);
  await app.getButton('account.welcome.skip').waitFor();
  await app.saveScreenshot('account-welcome');
  await app.getButton('account.signIn.sendCode').click();
  await app.saveScreenshot('account-welcome-invalid');
  await page.route(`${API_URL}/auth/code`, (route) => route.abort());
  await app.getField('account.signIn.email').fill('sam@example.com');
  await app.getButton('account.signIn.sendCode').click();
  await app.saveScreenshot('account-welcome-unavailable');
  await app.setScenario({ isOnline: false });
  await app.getButton('common.retry').click();
  await app.saveScreenshot('account-welcome-offline');
});

test('sign-in', async ({ app }) => {
  await app.openApp({ url: '/sign-in' });
  await app.getText('account.signIn.title').waitFor();
  await app.saveScreenshot('account-sign-in');
  const code = await requestCode(app);
  await app.getField('account.code.label').fill('482');
  await app.saveScreenshot('account-code');
  await enterWrongCodes(app, code, 1);
  await app.saveScreenshot('account-code-wrong');
  await enterWrongCodes(app, code, 4);
  await app.saveScreenshot('account-code-locked');
});

test('paywall and subscription', async ({ app, page }) => {
  await openConnectedApp(app, { account: 'free' });
  await openSettingsRow(app, 'settings.subscription.seePlans');
  await app.getButton('paywall.startTrial').waitFor();
  await app.saveScreenshot('paywall-trial');
  await app.setScenario({ isOnline: false });
  await app.saveScreenshot('paywall-offline');
  for (const purchaseOutcome of ['cancel', 'refuse', 'delay'] as const) {
    await app.setScenario({ isOnline: true, purchaseOutcome });
    await app.getButton('paywall.startTrial').click();
    await app.saveScreenshot(`paywall-${purchaseOutcome}`);
  }
  await app.getText('settings.subscription.title').click();
  await app.saveScreenshot('settings-subscription-trial');
  await app.setScenario({ isOnline: false });
  await page.clock.setSystemTime(Date.now() + EIGHT_DAYS_MS);
  await app.getButton('settings.subscription.restore').click();
  await app.getText('paywall.refreshRequired.title').waitFor();
  await app.saveScreenshot('settings-subscription-unconfirmed');
});

test('paywall without an account', async ({ app }) => {
  await app.openApp({ url: '/paywall' });
  await app.getText('paywall.signInRequired').waitFor();
  await app.saveScreenshot('paywall-signed-out');
});

test('paywall without plans', async ({ app, page }) => {
  await page.route(`${API_URL}/plans`, () => undefined);
  await app.openApp({ account: 'free', url: '/paywall', vehicles: [createVehicle()] });
  await app.getText('paywall.titles.general').waitFor();
  await app.saveScreenshot('paywall-loading');
  await app.getText('account.errors.requestTimeout').waitFor();
  await app.saveScreenshot('paywall-timeout');
});

test('Settings without an account', async ({ app }) => {
  await app.openApp({ url: '/settings', scenario: { hasMailApp: false } });
  await app.getText('account.signIn.action').waitFor();
  await app.saveScreenshot('settings-signed-out');
  for (const name of ['subscription', 'language', 'units', 'support', 'about'] as const) {
    await app.getText(`settings.${name}.title`).click();
    await app.saveScreenshot(`settings-${name}`);
    await app.getButton('shell.back').click();
  }
});

test('Settings with Pro', async ({ app }) => {
  await app.openApp({ account: 'pro', url: '/settings' });
  await app.getText('settings.subscription.pro').waitFor();
  await app.saveScreenshot('settings-pro');
  await app.getText('settings.account.title').click();
  await app.saveScreenshot('settings-account');
  await app.getButton('settings.account.signOut').click();
  await app.saveScreenshot('settings-sign-out');
  await app.getSheetButton('common.cancel').click();
  await app.getButton('settings.deletion.accountAction').click();
  await app.saveScreenshot('settings-delete');
});

test('expired session', async ({ app, page }) => {
  await app.openApp({ account: 'free', url: '/settings' });
  await app.getText('settings.account.title').waitFor();
  await page.evaluate(async () => {
    const { apiClient } = telltale.services;
    await apiClient.deleteAccount();
    await apiClient.getAccount().catch(() => undefined);
  });
  await app.getText('account.expired.title').waitFor();
  await app.saveScreenshot('account-expired');
});

test('support form', async ({ app }) => {
  await openConnectedApp(app, { account: 'free', scenario: { hasMailApp: false } });
  await openSettingsRow(app, 'settings.support.title');
  await app.getField('settings.support.messageLabel').fill('ABS: C1145');
  await app.saveScreenshot('settings-support-form');
  await app.getButton('settings.support.send').click();
  await app.getText('settings.support.sent').waitFor();
  await app.getButton('settings.support.showLog').click();
  await app.saveScreenshot('settings-support-log');
});

test('registration lookup', async ({ app }) => {
  await app.openApp({ account: 'free', url: '/vehicle-form' });
  const outcomes = [
    ['ZZ99 ZZZ', 'account.errors.vehicleNotFound', 'account-lookup-unknown'],
    ['AB12 CDE', 'account.lookup.found', 'account-lookup-found'],
  ] as const;
  for (const [registration, messageKey, name] of outcomes) {
    await app.getField('garage.form.registration').fill(registration);
    await app.getButton('account.lookup.action').click();
    await app.getText(messageKey).scrollIntoViewIfNeeded();
    await app.saveScreenshot(name);
  }
});

test('support with a full disk', async ({ app, page }) => {
  await openConnectedApp(app);
  await page.evaluate(() => {
    telltale.services.files.writeTextFile = () => Promise.reject(new Error('ENOSPC'));
  });
  await openSettingsRow(app, 'settings.support.title');
  await app.getButton('settings.support.openDraft').click();
  await app.saveScreenshot('settings-support-full-disk');
});
