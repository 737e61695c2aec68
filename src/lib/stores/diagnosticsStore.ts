import { createStore, type StoreApi } from 'zustand';

import { ConnectionBusyError } from '@/lib/operations/connection/connectionBusyError';
import type { VehicleConnection } from '@/lib/operations/connection/vehicleConnection';
import type { ScanProgress } from '@/lib/operations/diagnostics/readAllModules';
import { createTaskQueue } from '@/lib/taskQueue';

export interface DiagnosticsTask {
  kind: 'scan' | 'clear' | 'retry' | 'details';
  vehicleId: string;
  /** The module that a `retry` reads. */
  address?: string;
  progress?: ScanProgress;
}

interface TaskControls {
  signal: AbortSignal;
  updateTask: (changes: Partial<DiagnosticsTask>) => void;
}

export interface DiagnosticsState {
  task: DiagnosticsTask | null;
  /** The failure of the last task. It is shown only while `connection` is the current one. */
  failure: { vehicleId: string; connection: VehicleConnection; error: unknown } | null;
  /** Aborts the current task and runs `runTask` after it has ended. Never rejects. */
  startTask: (
    task: DiagnosticsTask,
    connection: VehicleConnection,
    runTask: (controls: TaskControls) => Promise<void>,
  ) => Promise<void>;
  cancelTask: () => void;
  /** Aborts the current task, waits until it has stopped storing rows, and discards its failure. */
  discardTask: () => Promise<void>;
}

export type DiagnosticsStore = StoreApi<DiagnosticsState>;

/** Holds the running scan, so that it outlives the screen that started it. */
export function createDiagnosticsStore(): DiagnosticsStore {
  // Tasks update the same stored scan, so they never overlap.
  const taskQueue = createTaskQueue();
  let currentController: AbortController | null = null;

  return createStore<DiagnosticsState>()((setState, getState) => ({
    task: null,
    failure: null,
    cancelTask: () => currentController?.abort(),
    async discardTask() {
      currentController?.abort();
      await taskQueue.enqueueTask(() => Promise.resolve());
      setState({ failure: null });
    },
    async startTask(task, connection, runTask) {
      // A clear cannot be aborted, and a second press must not queue another one.
      if (getState().task?.kind === 'clear') return;
      currentController?.abort();
      const controller = new AbortController();
      currentController = controller;
      const setStateIfCurrent = (state: Partial<DiagnosticsState>): void => {
        if (currentController === controller) setState(state);
      };
      const updateTask: TaskControls['updateTask'] = (changes) =>
        setStateIfCurrent({ task: { ...task, ...changes } });
      // Requests of a scan must not come between those of a write or a procedure.
      const removeListener = connection.addStateListener(({ activity }) => {
        if (activity === 'write' || activity === 'procedure') controller.abort();
      });

      setState({ task, failure: null });
      try {
        const { activity } = connection.getState();
        if (activity) throw new ConnectionBusyError(activity);
        await taskQueue.enqueueTask(() => runTask({ signal: controller.signal, updateTask }));
      } catch (error) {
        setStateIfCurrent({ failure: { vehicleId: task.vehicleId, connection, error } });
      } finally {
        removeListener();
        setStateIfCurrent({ task: null });
      }
    },
  }));
}
