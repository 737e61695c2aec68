import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestBackend } from './support/testBackend.ts';
import { countStatuses, type createTestClient } from './support/testClient.ts';

/** Requests codes for three e-mail addresses, each with its own X-Forwarded-For value. */
function sendForwardedRequests(
  client: ReturnType<typeof createTestClient>,
  getForwardedFor: (index: number) => string,
) {
  return countStatuses(3, (index) =>
    client.sendRequest('POST', '/auth/code', {
      body: { email: `driver${index}@example.com`, language: 'en' },
      headers: { 'x-forwarded-for': getForwardedFor(index) },
    }),
  );
}

const BEHIND_PROXY = { IP_REQUEST_LIMIT: '2', TRUSTED_PROXIES: '127.0.0.1' };

await test('two instances share the limit of five codes per address', async (context) => {
  const backend = await startTestBackend(context);
  const secondInstance = await backend.startInstance();
  const counts = await countStatuses(8, (index) =>
    (index % 2 === 0 ? backend : secondInstance).requestCode(),
  );
  assert.deepEqual(counts, { 204: 5, 429: 3 });
});

await test('the code limit restarts after 15 minutes', async (context) => {
  const backend = await startTestBackend(context);
  await countStatuses(6, () => backend.requestCode());
  backend.advanceMinutes(15);
  assert.deepEqual(await countStatuses(6, () => backend.requestCode()), { 204: 5, 429: 1 });
});

await test('an account gets 30 lookups per hour, unknown registrations included', async (context) => {
  const backend = await startTestBackend(context);
  const { token } = await backend.signIn();
  const counts = await countStatuses(31, () =>
    backend.sendRequest('GET', '/vehicles/lookup?reg=ZZ99ZZZ', { token }),
  );
  assert.deepEqual(counts, { 404: 30, 429: 1 });
});

await test('an account sends five support messages per hour', async (context) => {
  const backend = await startTestBackend(context);
  const { token } = await backend.signIn();
  const counts = await countStatuses(6, () =>
    backend.sendRequest('POST', '/support', { token, body: { message: 'Hello' } }),
  );
  assert.deepEqual(counts, { 204: 5, 429: 1 });
});

await test('X-Forwarded-For is ignored without a trusted proxy', async (context) => {
  const backend = await startTestBackend(context, { IP_REQUEST_LIMIT: '2' });
  const counts = await sendForwardedRequests(backend, (index) => `203.0.113.${index}`);
  assert.deepEqual(counts, { 204: 2, 429: 1 });
});

await test('clients behind a trusted proxy have separate IP limits', async (context) => {
  const backend = await startTestBackend(context, BEHIND_PROXY);
  const counts = await sendForwardedRequests(backend, (index) => `203.0.113.${index}`);
  assert.deepEqual(counts, { 204: 3 });
});

await test('only the X-Forwarded-For entry of the trusted proxy is used', async (context) => {
  const backend = await startTestBackend(context, BEHIND_PROXY);
  const counts = await sendForwardedRequests(backend, (index) => `192.0.2.${index}, 203.0.113.1`);
  assert.deepEqual(counts, { 204: 2, 429: 1 });
});
