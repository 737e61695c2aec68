import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import { startTestBackend } from './support/testBackend.ts';
import { countStatuses, getWrongCode, parseError } from './support/testClient.ts';

/** Starts a backend on which `failureCount` wrong codes have been entered. */
async function startBackendWithFailures(context: TestContext, failureCount: number) {
  const backend = await startTestBackend(context);
  const code = await backend.obtainCode();
  await countStatuses(failureCount, () => backend.verifyCode(getWrongCode(code)));
  return { backend, code };
}

await test('four wrong codes do not lock the address', async (context) => {
  const { backend, code } = await startBackendWithFailures(context, 4);
  assert.equal((await backend.verifyCode(code)).status, 200);
});

await test('five wrong codes lock out the correct code', async (context) => {
  const { backend, code } = await startBackendWithFailures(context, 5);
  const response = await backend.verifyCode(code);
  assert.equal(response.status, 429);
  assert.equal(parseError(response).code, 'addressLocked');
  assert.equal(response.headers.get('retry-after'), '900');
});

await test('a locked address receives no new code', async (context) => {
  const { backend } = await startBackendWithFailures(context, 5);
  backend.advanceMinutes(14.9);
  assert.equal((await backend.requestCode()).status, 429);
  assert.equal(backend.mailbox.mails.length, 1);
});

await test('the lockout ends after 15 minutes', async (context) => {
  const { backend } = await startBackendWithFailures(context, 5);
  backend.advanceMinutes(15);
  assert.equal((await backend.verifyCode(await backend.obtainCode())).status, 200);
});

await test('a new code does not reset the failure count', async (context) => {
  const { backend } = await startBackendWithFailures(context, 4);
  const newCode = await backend.obtainCode();
  await backend.verifyCode(getWrongCode(newCode));
  assert.equal((await backend.verifyCode(newCode)).status, 429);
});

await test('a sign-in resets the failure count', async (context) => {
  const { backend, code } = await startBackendWithFailures(context, 4);
  await backend.verifyCode(code);
  assert.equal(parseError(await backend.verifyCode(code)).remainingAttemptCount, 4);
});

await test('a lockout does not affect another address', async (context) => {
  const { backend } = await startBackendWithFailures(context, 5);
  assert.equal((await backend.signIn('other@example.com')).account.email, 'other@example.com');
});

await test('parallel wrong codes on two instances get five attempts in total', async (context) => {
  const { backend, code } = await startBackendWithFailures(context, 0);
  const secondInstance = await backend.startInstance();
  const counts = await countStatuses(30, (index) =>
    (index % 2 === 0 ? backend : secondInstance).verifyCode(getWrongCode(code)),
  );
  assert.deepEqual(counts, { 401: 5, 429: 25 });
});
