import { AxiosError } from 'axios';

import { FakeBackend, TEST_EMAIL } from '../fakeBackend';
import { createTestApiClient } from './createTestApiClient';

async function createSignedInClient() {
  const backend = new FakeBackend();
  const client = createTestApiClient(backend.adapter);
  await client.tokenStore.setToken(backend.createSession().token);
  const expiryListener = jest.fn();
  client.apiClient.addSessionExpiryListener(expiryListener);
  return { ...client, backend, expiryListener };
}

function expectFailure(request: Promise<unknown>, code: string) {
  return expect(request).rejects.toMatchObject({ failure: { code } });
}

test('no request is sent while offline', async () => {
  const { apiClient, backend, networkStatus } = await createSignedInClient();
  networkStatus.setOnline(false);
  await expectFailure(apiClient.getAccount(), 'offline');
  expect(backend.requestLog).toEqual([]);
});

test.each([
  [AxiosError.ERR_NETWORK, 'serviceUnavailable'],
  [AxiosError.ECONNABORTED, 'requestTimeout'],
])('%s is reported as %s', async (axiosCode, expectedCode) => {
  const { apiClient } = createTestApiClient(() => Promise.reject(new AxiosError('', axiosCode)));
  await expectFailure(apiClient.getPlans(), expectedCode);
});

test('a response that violates the contract is rejected', async () => {
  const { apiClient, backend } = await createSignedInClient();
  backend.setNextResponse('GET /me', { status: 200, data: { entitlement: { pro: true } } });
  await expectFailure(apiClient.getAccount(), 'invalidResponse');
});

test('a portal page is not taken as a successful deletion', async () => {
  const { apiClient, backend } = await createSignedInClient();
  backend.setNextResponse('DELETE /me', { status: 200, data: '<html>Wi-Fi</html>' });
  await expectFailure(apiClient.deleteAccount(), 'invalidResponse');
});

test('a rejected token notifies the expiry listener', async () => {
  const { apiClient, backend, expiryListener } = await createSignedInClient();
  backend.expireSessions();
  await expectFailure(apiClient.getAccount(), 'invalidSession');
  expect(expiryListener).toHaveBeenCalledTimes(1);
});

test('a wrong code does not end the session', async () => {
  const { apiClient, expiryListener } = await createSignedInClient();
  await expectFailure(apiClient.verifyCode({ email: TEST_EMAIL, code: '000000' }), 'invalidCode');
  expect(expiryListener).not.toHaveBeenCalled();
});

test('a 401 page from a proxy does not end the session', async () => {
  const { apiClient, backend, expiryListener } = await createSignedInClient();
  backend.setNextResponse('GET /me', { status: 401, data: 'Unauthorized' });
  await expectFailure(apiClient.getAccount(), 'serviceUnavailable');
  expect(expiryListener).not.toHaveBeenCalled();
});

test('a late rejection of an earlier token does not end the new session', async () => {
  const { apiClient, backend, tokenStore, expiryListener } = await createSignedInClient();
  backend.expireSessions();
  const pendingRequest = apiClient.getAccount();
  await tokenStore.setToken(backend.createSession().token);
  await expectFailure(pendingRequest, 'invalidSession');
  expect(expiryListener).not.toHaveBeenCalled();
});
