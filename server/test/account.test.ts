import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planListSchema } from '../../contract/billing.ts';
import { startTestBackend } from './support/testBackend.ts';
import { getWrongCode, parseError } from './support/testClient.ts';

const SESSION_LIFETIME_MINUTES = 90 * 24 * 60;

await test('a session is valid on another instance', async (context) => {
  const backend = await startTestBackend(context);
  const { token, account } = await backend.signIn();
  const secondInstance = await backend.startInstance();
  assert.deepEqual((await secondInstance.sendRequest('GET', '/me', { token })).body, account);
});

await test('account routes require a valid token', async (context) => {
  const backend = await startTestBackend(context);
  const routes = [
    ['GET', '/me'],
    ['PATCH', '/me'],
    ['DELETE', '/me'],
    ['POST', '/support'],
    ['GET', '/vehicles/lookup?reg=AB12CDE'],
  ] as const;
  for (const [method, path] of routes) {
    await context.test(`${method} ${path}`, async () => {
      assert.equal((await backend.sendRequest(method, path)).status, 401);
      assert.equal((await backend.sendRequest(method, path, { token: 'unknown' })).status, 401);
    });
  }
});

await test('a session expires after 90 days', async (context) => {
  const backend = await startTestBackend(context);
  const { token } = await backend.signIn();
  backend.advanceMinutes(SESSION_LIFETIME_MINUTES);
  const response = await backend.sendRequest('GET', '/me', { token });
  assert.equal(parseError(response).code, 'invalidSession');
});

await test('sign-out ends only its own session', async (context) => {
  const backend = await startTestBackend(context);
  const { token } = await backend.signIn();
  const { token: otherToken } = await backend.signIn();
  await backend.sendRequest('POST', '/auth/sign-out', { token });
  assert.equal((await backend.sendRequest('GET', '/me', { token })).status, 401);
  assert.equal((await backend.sendRequest('GET', '/me', { token: otherToken })).status, 200);
});

await test('PATCH /me stores the language', async (context) => {
  const backend = await startTestBackend(context);
  const { token, account } = await backend.signIn();
  await backend.sendRequest('PATCH', '/me', { token, body: { language: 'pl' } });
  const response = await backend.sendRequest('GET', '/me', { token });
  assert.deepEqual(response.body, { ...account, language: 'pl' });
});

await test('PATCH /me rejects an entitlement', async (context) => {
  const backend = await startTestBackend(context);
  const { token } = await backend.signIn();
  const body = { language: 'en', entitlement: { pro: true } };
  assert.equal((await backend.sendRequest('PATCH', '/me', { token, body })).status, 400);
});

await test('DELETE /me removes every row of that user and no other', async (context) => {
  const backend = await startTestBackend(context);
  await backend.signIn('other@example.com');
  const expectedTables = await backend.dumpTables();
  const { token } = await backend.signIn();
  await backend.signIn();
  await backend.sendRequest('POST', '/support', { token, body: { message: 'Hello' } });
  await backend.verifyCode(getWrongCode(await backend.obtainCode()));

  assert.equal((await backend.sendRequest('DELETE', '/me', { token })).status, 204);
  assert.deepEqual(await backend.dumpTables(), expectedTables);
});

await test('a starting instance deletes expired rows', async (context) => {
  const backend = await startTestBackend(context);
  await backend.signIn();
  await backend.verifyCode(getWrongCode(await backend.obtainCode()));
  backend.advanceMinutes(SESSION_LIFETIME_MINUTES);
  await backend.startInstance();
  const tables = Object.entries(await backend.dumpTables());
  const nonEmptyTableNames = tables.filter(([, rows]) => rows.length > 0).map(([name]) => name);
  assert.deepEqual(nonEmptyTableNames, ['users']);
});

await test('GET /plans lists the three plans', async (context) => {
  const backend = await startTestBackend(context);
  const plans = planListSchema.parse((await backend.sendRequest('GET', '/plans')).body);
  assert.deepEqual(
    plans.map(({ code }) => code),
    ['year', 'quarter', 'month'],
  );
});
