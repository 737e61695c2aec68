import { useStore } from 'zustand';

import { useAppStores } from '@/lib/hooks/useAppStores';
import type { PreferencesState } from '@/lib/stores/preferencesStore';

export function usePreferences<Value>(selector: (state: PreferencesState) => Value): Value {
  return useStore(useAppStores().preferences, selector);
}
