import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from '@/lib/device/tokenStore';

const STORAGE_KEY = 'telltale.dev.sessionToken';

/** Unencrypted, but it survives a reload as the keychain does. */
export const fakeTokenStore: TokenStore = {
  getToken: () => AsyncStorage.getItem(STORAGE_KEY),
  setToken: (token) => AsyncStorage.setItem(STORAGE_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(STORAGE_KEY),
};
