import { useStore } from 'zustand';

import { useAppStores } from '@/lib/hooks/useAppStores';
import type { ConnectionStoreState } from '@/lib/stores/connectionStore';

export function useConnectionStore<Value>(selector: (state: ConnectionStoreState) => Value): Value {
  return useStore(useAppStores().connection, selector);
}
