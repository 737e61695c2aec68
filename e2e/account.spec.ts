import { API_URL, createUniqueEmail } from './support/account';
import type { AppPage } from './support/appPage';
import { expect, test } from './support/fixtures';
import { enterCode, enterWrongCodes, FRESH_INSTALL, requestCode } from './support/signInActions';

/** Returns a function that resolves to the status of `GET /me` for the page's current token. */
async function createSessionProbe({ page }: AppPage) {
  const token = await page.evaluate(() => telltale.services.tokenStore.getToken());
  const headers = { authorization: `Bearer ${token ?? ''}` };
  const getStatus = async () => (await fetch(`${API_URL}/me`, { headers })).status;
  expect(await getStatus()).toBe(200);
  return getStatus;
}

test('the code from the delivered mail signs in, and a reload keeps the session', async ({
  app,
  page,
}) => {
  const email = createUniqueEmail();
  await app.openApp(FRESH_INSTALL);
  await enterCode(app, await requestCode(app, email));
  await expect(app.getText('garage.empty.title')).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByText(email)).toBeVisible();
});

test('five wrong codes lock out the correct one', async ({ app }) => {
  await app.openApp(FRESH_INSTALL);
  const code = await requestCode(app);
  await enterWrongCodes(app, code, 5);
  await enterCode(app, code);
  await expect(app.getText('account.errors.addressLocked', { count: 15 })).toBeVisible();
});

test('Look up fills in the form from the server', async ({ app }) => {
  await app.openApp({ account: 'free', url: '/vehicle-form' });
  await app.getField('garage.form.registration').fill('ab12 cde');
  await app.getButton('account.lookup.action').click();
  await expect(app.getField('garage.form.year')).toHaveValue('2018');
});

test('a user who skipped signs in from the paywall and subscribes', async ({ app }) => {
  await app.openApp({ url: '/settings' });
  await app.getByRole('button', 'settings.subscription.seePlans').click();
  await app.getButton('account.signIn.action').click();
  await enterCode(app, await requestCode(app));
  await app.getButton('paywall.subscribe').click();
  await expect(app.getText('settings.subscription.pro')).toBeVisible();
});

test('signing out revokes the session on the server', async ({ app }) => {
  await app.openApp({ account: 'free', url: '/settings/account' });
  const getSessionStatus = await createSessionProbe(app);
  await app.getButton('settings.account.signOut').click();
  await app.getSheetButton('settings.account.signOut').click();
  await expect.poll(getSessionStatus).toBe(401);
});

test('deleting the account removes it from the server and opens Welcome', async ({ app }) => {
  await app.openApp({ account: 'free', url: '/settings' });
  const getSessionStatus = await createSessionProbe(app);
  await app.getText('settings.account.title').click();
  await app.getButton('settings.deletion.accountAction').click();
  await app.getSheetButton('settings.deletion.confirm').click();
  await expect(app.getButton('account.signIn.sendCode')).toBeVisible();
  expect(await getSessionStatus()).toBe(401);
});
