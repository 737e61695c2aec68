import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestBackend } from './support/testBackend.ts';
import { EMAIL, parseError } from './support/testClient.ts';

const INVALID_BODIES = [
  ['truncated JSON', '{"email":', 400],
  ['an empty body', '', 400],
  ['an array', [], 400],
  ['an unsupported language', { email: EMAIL, language: 'de' }, 400],
  ['two addresses', { email: `${EMAIL}, other@example.com`, language: 'en' }, 400],
  ['a line break in the address', { email: `${EMAIL}\r\nBcc: b@example.com`, language: 'en' }, 400],
  ['an oversized body', { email: 'a'.repeat(5_000), language: 'en' }, 413],
] as const;

await test('POST /auth/code rejects invalid bodies', async (context) => {
  const backend = await startTestBackend(context);
  for (const [description, body, expectedStatus] of INVALID_BODIES) {
    await context.test(`${description} returns ${expectedStatus}`, async () => {
      const response = await backend.sendRequest('POST', '/auth/code', { body });
      assert.equal(response.status, expectedStatus);
      assert.equal(parseError(response).code, 'invalidRequest');
    });
  }
});

await test('an unknown path returns 404', async (context) => {
  const backend = await startTestBackend(context);
  assert.equal(parseError(await backend.sendRequest('GET', '/missing')).code, 'routeNotFound');
});

await test('only configured origins pass CORS', async (context) => {
  const backend = await startTestBackend(context, { CORS_ORIGINS: 'http://localhost:8081' });
  const getAllowedOrigin = async (origin: string) => {
    const response = await backend.sendRequest('GET', '/plans', { headers: { origin } });
    return response.headers.get('access-control-allow-origin');
  };
  assert.equal(await getAllowedOrigin('http://localhost:8081'), 'http://localhost:8081');
  assert.equal(await getAllowedOrigin('https://other.example'), null);
});

await test('logs hold no code, token, address, registration or message', async (context) => {
  const backend = await startTestBackend(context);
  const { token } = await backend.signIn();
  const code = await backend.obtainCode();
  await backend.sendRequest('POST', '/auth/verify', { body: `{"code":"${code}"` });
  await backend.verifyCode(code);
  await backend.sendRequest('GET', '/vehicles/lookup?reg=AB12CDE', { token });
  backend.smtpProxy.startOutage();
  await backend.sendRequest('POST', '/support', { token, body: { message: 'Confidential' } });

  const log = backend.logLines.join('');
  assert.match(log, /SMTP is unavailable/);
  for (const secret of [`"${code}`, token, EMAIL, 'AB12CDE', 'Confidential']) {
    assert.equal(log.includes(secret), false, `The log holds ${secret}`);
  }
});
