import { useStore } from 'zustand';

import { useAppStores } from '@/lib/hooks/useAppStores';
import type { ConnectionStoreState } from '@/lib/stores/connectionStore';

export function useConnectionStore<Value>(selector: (state: ConnectionStoreState) => Value): Value {
  return useStore(useAppStores().connection, selector);
}

/** True while a clear, write or procedure holds the connection's exclusive lock. */
export function useIsConnectionBusy(): boolean {
  return useConnectionStore((state) => state.activity !== null);
}
