import type { Services } from '@/lib/services';
import { createConnectionStore, type ConnectionStore } from '@/lib/stores/connectionStore';
import { createDiagnosticsStore, type DiagnosticsStore } from '@/lib/stores/diagnosticsStore';
import { createPreferencesStore, type PreferencesStore } from '@/lib/stores/preferencesStore';

export interface AppStores {
  preferences: PreferencesStore;
  connection: ConnectionStore;
  diagnostics: DiagnosticsStore;
}

/** Each `App` creates its own stores, so a test can restart the app without leftover state. */
export function createAppStores(services: Services): AppStores {
  return {
    preferences: createPreferencesStore(),
    connection: createConnectionStore(services),
    diagnostics: createDiagnosticsStore(),
  };
}
