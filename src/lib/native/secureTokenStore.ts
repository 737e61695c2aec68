import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../device/tokenStore';

const TOKEN_KEY = 'sessionToken';

/** Keeps the token out of backups that are restored onto another phone. */
const STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};
