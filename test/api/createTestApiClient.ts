import type { AxiosAdapter } from 'axios';

import { ApiClient } from '@/lib/api/apiClient';
import type { TokenStore } from '@/lib/device/tokenStore';

import { FakeNetworkStatus } from '../../dev/standIns/fakeNetworkStatus';

function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  function setToken(token: string | null) {
    storedToken = token;
    return Promise.resolve();
  }
  return {
    setToken,
    getToken: () => Promise.resolve(storedToken),
    deleteToken: () => setToken(null),
  };
}

export function createTestApiClient(adapter: AxiosAdapter) {
  const baseUrl = 'http://backend.invalid';
  const tokenStore = createMemoryTokenStore();
  const networkStatus = new FakeNetworkStatus();
  const apiClient = new ApiClient({ baseUrl, adapter, tokenStore, networkStatus });
  return { apiClient, tokenStore, networkStatus };
}
