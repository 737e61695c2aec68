import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestBackend } from './support/testBackend.ts';
import { countStatuses } from './support/testClient.ts';

await test('requests return 503 during a PostgreSQL outage', async (context) => {
  const backend = await startTestBackend(context);
  const { token } = await backend.signIn();
  backend.postgresProxy.startOutage();
  assert.equal((await backend.verifyCode('000000')).status, 503);
  assert.equal((await backend.requestCode()).status, 503);
  assert.equal((await backend.sendRequest('GET', '/me', { token })).status, 503);
  assert.equal((await backend.sendRequest('GET', '/health')).status, 503);
});

await test('a session works again after a PostgreSQL outage', async (context) => {
  const backend = await startTestBackend(context);
  const { token } = await backend.signIn();
  const getAccount = () => backend.sendRequest('GET', '/me', { token });
  backend.postgresProxy.startOutage();
  await countStatuses(20, getAccount);
  backend.postgresProxy.endOutage();
  assert.deepEqual(await countStatuses(20, getAccount), { 200: 20 });
});

await test('a PostgreSQL outage in the middle of a request returns 503', async (context) => {
  const backend = await startTestBackend(context);
  const pendingResponse = backend.requestCode();
  const acceptMail = await backend.mailbox.blockNextMail();
  backend.postgresProxy.startOutage();
  acceptMail();
  assert.equal((await pendingResponse).status, 503);
});

await test('a stalled PostgreSQL connection returns 503 and is not reused', async (context) => {
  const backend = await startTestBackend(context);
  const code = await backend.obtainCode();
  backend.postgresProxy.stallConnections();
  assert.equal((await backend.verifyCode(code)).status, 503);
  assert.equal((await backend.verifyCode(code)).status, 200);
});

await test('code requests during an SMTP outage return 503 and are not counted', async (context) => {
  const backend = await startTestBackend(context);
  backend.smtpProxy.startOutage();
  assert.deepEqual(await countStatuses(5, () => backend.requestCode()), { 503: 5 });
  backend.smtpProxy.endOutage();
  assert.equal((await backend.requestCode()).status, 204);
});

await test('a failed resend leaves the earlier code valid', async (context) => {
  const backend = await startTestBackend(context);
  const code = await backend.obtainCode();
  backend.smtpProxy.startOutage();
  await backend.requestCode();
  assert.equal((await backend.verifyCode(code)).status, 200);
});
