import { createStore, type StoreApi } from 'zustand';

import { RunControl } from '@/lib/operations/procedures/runControl';
import { runProcedure } from '@/lib/operations/procedures/runProcedure';
import type { RunProgress, RunRequest } from '@/lib/operations/procedures/runRequest';
import type { Services } from '@/lib/services';

type StartRequest = Omit<RunRequest, 'bindings' | 'control' | 'onProgress'>;

export interface ProcedureStoreState {
  /** The active run, or the last one until its result is dismissed. */
  progress: RunProgress | null;
  /** Set while a run is active. */
  control: RunControl | null;
  /** Why the last run could not be started or stored. */
  error: unknown;
  /** Does nothing while a run is active. Never rejects. */
  startRun: (request: StartRequest) => Promise<void>;
  /** Does nothing while a run is active. */
  dismissResult: () => void;
}

export type ProcedureStore = StoreApi<ProcedureStoreState>;

/** Holds the run, so that it outlives the screen that started it. */
export function createProcedureStore(services: Services): ProcedureStore {
  return createStore<ProcedureStoreState>()((setState, getState) => ({
    progress: null,
    control: null,
    error: null,
    async startRun(request) {
      if (getState().control) return;
      const control = new RunControl(services.clock);
      setState({ control, progress: null, error: null });
      try {
        await runProcedure(services, {
          ...request,
          bindings: services.procedureBindings,
          control,
          onProgress: (progress) => setState({ progress }),
        });
      } catch (error) {
        setState({ error });
      } finally {
        setState({ control: null });
      }
    },
    dismissResult() {
      if (!getState().control) setState({ progress: null, error: null });
    },
  }));
}
