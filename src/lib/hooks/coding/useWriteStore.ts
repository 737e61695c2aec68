import { useStore } from 'zustand';

import { useAppStores } from '@/lib/hooks/useAppStores';
import type { WriteState } from '@/lib/stores/writeStore';

export function useWriteStore<Selected>(selector: (state: WriteState) => Selected): Selected {
  return useStore(useAppStores().write, selector);
}

export function useIsWriting(): boolean {
  return useWriteStore(({ flow }) => flow?.phase === 'running');
}
