import { createBackendBilling } from '@/lib/billing/backendBilling';
import { saveAdapter } from '@/lib/db/adapters';

import { FakeBilling } from '../../dev/fakeBilling';
import { createTestApiClient } from '../api/createTestApiClient';
import { FakeBackend, PRO_ENTITLEMENT } from '../fakeBackend';
import { createMemoryDatabase } from '../support/memoryDatabase';
import { VirtualClock } from '../support/virtualClock';

/** Signs in to a free account on a phone that has connected an adapter of `kind`. */
async function createDependencies(kind: 'maker' | 'thirdParty' = 'maker') {
  const backend = new FakeBackend();
  const client = createTestApiClient(backend.adapter);
  const { token, account } = backend.createSession();
  await client.tokenStore.setToken(token);
  const database = await createMemoryDatabase();
  const adapter = { id: kind, name: kind, kind, firmware: 'ELM327 v1.4', lastUsedAt: 0 };
  await saveAdapter(database, { ...adapter, transport: 'ble' });
  return { ...client, backend, account, database, clock: new VirtualClock() };
}

describe('production billing', () => {
  test('a purchase is refused', async () => {
    const billing = createBackendBilling(await createDependencies());
    await expect(billing.purchase('year')).rejects.toMatchObject({ code: 'refused' });
  });

  test('an offline purchase rejects with offline', async () => {
    const dependencies = await createDependencies();
    dependencies.networkStatus.setOnline(false);
    const purchase = createBackendBilling(dependencies).purchase('year');
    await expect(purchase).rejects.toMatchObject({ code: 'offline' });
  });

  test('restore reads the entitlement from the backend', async () => {
    const dependencies = await createDependencies();
    dependencies.account.entitlement = PRO_ENTITLEMENT;
    expect(await createBackendBilling(dependencies).restore()).toEqual(PRO_ENTITLEMENT);
  });

  test.each([
    ['maker', ['year']],
    ['thirdParty', []],
  ] as const)('after a %s adapter the trial plans are %j', async (kind, expectedCodes) => {
    const offers = await createBackendBilling(await createDependencies(kind)).getPlans();
    expect(offers.filter(({ hasTrial }) => hasTrial).map(({ code }) => code)).toEqual(
      expectedCodes,
    );
  });
});

describe('fake billing', () => {
  test.each([
    ['maker', 'year', true, '2027-02-08'],
    ['maker', 'quarter', false, '2027-04-08'],
    ['thirdParty', 'year', false, '2028-01-08'],
  ] as const)('%s adapter, %s plan: inTrial %s until %s', async (kind, plan, inTrial, date) => {
    const entitlement = await new FakeBilling(await createDependencies(kind)).purchase(plan);
    expect(entitlement).toMatchObject({ pro: true, plan, inTrial });
    expect(entitlement.expiresAt).toContain(date);
  });

  test('the trial is granted once per store account', async () => {
    const dependencies = await createDependencies();
    const billing = new FakeBilling(dependencies);
    await billing.purchase('year');
    const { token } = dependencies.backend.createSession('other@example.com');
    await dependencies.tokenStore.setToken(token);
    expect((await billing.purchase('year')).inTrial).toBe(false);
  });

  test('an expired entitlement is not restored', async () => {
    const billing = new FakeBilling(await createDependencies());
    await billing.purchase('month');
    await billing.expireEntitlement();
    expect((await billing.restore()).pro).toBe(false);
  });
});
