import type { Services } from '@/lib/services';
import { createConnectionStore, type ConnectionStore } from '@/lib/stores/connectionStore';
import { createDiagnosticsStore, type DiagnosticsStore } from '@/lib/stores/diagnosticsStore';
import { createPreferencesStore, type PreferencesStore } from '@/lib/stores/preferencesStore';
import { createProcedureStore, type ProcedureStore } from '@/lib/stores/procedureStore';
import { createProGateStore, type ProGateStore } from '@/lib/stores/proGateStore';
import { createWriteStore, type WriteStore } from '@/lib/stores/writeStore';

export interface AppStores {
  preferences: PreferencesStore;
  connection: ConnectionStore;
  proGate: ProGateStore;
  diagnostics: DiagnosticsStore;
  write: WriteStore;
  procedure: ProcedureStore;
}

/**
 * An entry point calls this outside React. Android remounts the root when it recreates the activity,
 * as after a change of text size, while the connection and a running write continue.
 */
export function createAppStores(services: Services): AppStores {
  return {
    preferences: createPreferencesStore(),
    proGate: createProGateStore(),
    connection: createConnectionStore(services),
    diagnostics: createDiagnosticsStore(),
    write: createWriteStore(),
    procedure: createProcedureStore(services),
  };
}
