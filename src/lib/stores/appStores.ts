import type { Services } from '@/lib/services';
import { createConnectionStore, type ConnectionStore } from '@/lib/stores/connectionStore';
import { createPreferencesStore, type PreferencesStore } from '@/lib/stores/preferencesStore';

export interface AppStores {
  preferences: PreferencesStore;
  connection: ConnectionStore;
}

/** Each `App` creates its own stores, so a test can restart the app without leftover state. */
export function createAppStores(services: Services): AppStores {
  return {
    preferences: createPreferencesStore(),
    connection: createConnectionStore(services),
  };
}
