import { createPreferencesStore, type PreferencesStore } from '@/lib/stores/preferencesStore';

export interface AppStores {
  preferences: PreferencesStore;
}

/** Each `App` creates its own stores, so a test can restart the app without leftover state. */
export function createAppStores(): AppStores {
  return {
    preferences: createPreferencesStore(),
  };
}
