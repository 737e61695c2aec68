import { useStore } from 'zustand';

import { isRunActive } from '@/lib/db/procedureRuns';
import { useAppStores } from '@/lib/hooks/useAppStores';
import type { RunProgress } from '@/lib/operations/procedures/runRequest';
import type { ProcedureStoreState } from '@/lib/stores/procedureStore';

export function useProcedureStore<Value>(selector: (state: ProcedureStoreState) => Value): Value {
  return useStore(useAppStores().procedure, selector);
}

/** Null unless a run is `checking` or `running`. */
export function useActiveProgress(): RunProgress | null {
  return useProcedureStore(({ progress }) =>
    progress && isRunActive(progress.run) ? progress : null,
  );
}
