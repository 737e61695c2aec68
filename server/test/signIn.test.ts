import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sessionSchema } from '../../contract/account.ts';
import { generateSignInCode, hashSignInCode } from '../src/auth/secrets.ts';
import { startTestBackend } from './support/testBackend.ts';
import { countStatuses, EMAIL, getWrongCode, parseError } from './support/testClient.ts';

await test('the mailed code signs in and creates a free account', async (context) => {
  const backend = await startTestBackend(context);
  const response = await backend.verifyCode(await backend.obtainCode());
  const { account } = sessionSchema.parse(response.body);
  assert.deepEqual(backend.mailbox.getLastMail().envelopeRecipients, [EMAIL]);
  assert.equal(account.email, EMAIL);
  assert.equal(account.entitlement.pro, false);
});

await test('the mail is in the requested language', async (context) => {
  const backend = await startTestBackend(context);
  await backend.requestCode(EMAIL, 'en');
  await backend.requestCode(EMAIL, 'pl');
  assert.deepEqual(
    backend.mailbox.mails.map(({ subject }) => subject),
    ['Your Telltale sign-in code', 'Twój kod logowania do Telltale'],
  );
});

await test('case and surrounding spaces in an address select the same account', async (context) => {
  const backend = await startTestBackend(context);
  const firstSession = await backend.signIn(' Driver@Example.COM ');
  const secondSession = await backend.signIn('driver@example.com');
  assert.deepEqual(firstSession.account, secondSession.account);
});

await test('a code typed with spaces is accepted', async (context) => {
  const backend = await startTestBackend(context);
  const code = await backend.obtainCode();
  assert.equal((await backend.verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status, 200);
});

await test('a wrong code returns 401 with the remaining attempt count', async (context) => {
  const backend = await startTestBackend(context);
  const response = await backend.verifyCode(getWrongCode(await backend.obtainCode()));
  assert.equal(response.status, 401);
  assert.equal(parseError(response).remainingAttemptCount, 4);
});

for (const [ageMinutes, expectedStatus] of [
  [9.9, 200],
  [10, 401],
] as const) {
  await test(`a code that is ${ageMinutes} minutes old returns ${expectedStatus}`, async (context) => {
    const backend = await startTestBackend(context);
    const code = await backend.obtainCode();
    backend.advanceMinutes(ageMinutes);
    assert.equal((await backend.verifyCode(code)).status, expectedStatus);
  });
}

await test('a code is accepted once when two instances race', async (context) => {
  const backend = await startTestBackend(context);
  const secondInstance = await backend.startInstance();
  const code = await backend.obtainCode();
  const counts = await countStatuses(4, (index) =>
    (index % 2 === 0 ? backend : secondInstance).verifyCode(code),
  );
  assert.deepEqual(counts, { 200: 1, 401: 3 });
});

await test('a new code replaces the earlier one', async (context) => {
  const backend = await startTestBackend(context);
  await backend.obtainCode();
  const newCode = await backend.obtainCode();
  assert.equal((await backend.dumpTables()).sign_in_codes?.length, 1);
  assert.equal((await backend.verifyCode(newCode)).status, 200);
});

await test('a code does not sign in to another address', async (context) => {
  const backend = await startTestBackend(context);
  const code = await backend.obtainCode();
  assert.equal((await backend.verifyCode(code, 'other@example.com')).status, 401);
});

await test('responses are the same with and without an account', async (context) => {
  const backend = await startTestBackend(context);
  await backend.signIn(EMAIL);
  const collectResponses = async (email: string) => {
    const responses = [await backend.verifyCode('000000', email), await backend.requestCode(email)];
    return responses.map(({ status, body }) => ({ status, body }));
  };
  assert.deepEqual(await collectResponses(EMAIL), await collectResponses('other@example.com'));
});

await test('the database holds no code or token in clear text', async (context) => {
  const backend = await startTestBackend(context);
  const { token } = await backend.signIn();
  const code = await backend.obtainCode();
  const dump = JSON.stringify(await backend.dumpTables());
  for (const secret of [token, code]) {
    assert.doesNotMatch(dump, new RegExp(`\\b${secret}\\b|${Buffer.from(secret).toString('hex')}`));
  }
});

await test('the hash of a code depends on the secret', () => {
  assert.notDeepEqual(hashSignInCode('a', EMAIL, '123456'), hashSignInCode('b', EMAIL, '123456'));
});

await test('a generated code keeps its leading zeros', () => {
  for (let index = 0; index < 1000; index++) assert.match(generateSignInCode(), /^\d{6}$/);
});
