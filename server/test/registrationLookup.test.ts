import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import { sampleRegistrationLookup } from '../src/registration/sampleRegistrationLookup.ts';
import { KNOWN_REGISTRATION, TIMEOUT_REGISTRATION } from './fakeRegistrationLookup.ts';
import { startTestBackend } from './support/testBackend.ts';

const EXPECTED_VEHICLE = { make: 'VOLKSWAGEN', year: 2018, fuel: 'diesel' };

async function lookUpRegistration(context: TestContext, registration: string) {
  const backend = await startTestBackend(context, { LOOKUP_TIMEOUT_MS: '50' });
  const { token } = await backend.signIn();
  const path = `/vehicles/lookup?reg=${encodeURIComponent(registration)}`;
  return backend.sendRequest('GET', path, { token });
}

for (const registration of [KNOWN_REGISTRATION, ' ab12 cde ']) {
  await test(`"${registration}" returns make, year and fuel`, async (context) => {
    assert.deepEqual((await lookUpRegistration(context, registration)).body, EXPECTED_VEHICLE);
  });
}

await test('an unknown registration returns 404', async (context) => {
  assert.equal((await lookUpRegistration(context, 'ZZ99ZZZ')).status, 404);
});

await test('a malformed registration returns 400', async (context) => {
  assert.equal((await lookUpRegistration(context, 'AB12CDE!')).status, 400);
});

await test('a lookup timeout returns 503', async (context) => {
  assert.equal((await lookUpRegistration(context, TIMEOUT_REGISTRATION)).status, 503);
});

await test('the sample table holds AB12CDE', async () => {
  const { signal } = new AbortController();
  assert.deepEqual(await sampleRegistrationLookup.findVehicle('AB12CDE', signal), EXPECTED_VEHICLE);
});
