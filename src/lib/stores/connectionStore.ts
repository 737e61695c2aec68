import { createStore, type StoreApi } from 'zustand';

import { TrafficLog } from '@/lib/adapter/trafficLog';
import { connectAndSaveAdapter } from '@/lib/operations/connection/connectAndSaveAdapter';
import type {
  ConnectContext,
  ConnectProgress,
  ConnectRequest,
} from '@/lib/operations/connection/connectRequest';
import { isSameVehicle, type SavedVehicleIdentity } from '@/lib/operations/connection/matchVehicle';
import type {
  ExclusiveActivity,
  VehicleConnection,
} from '@/lib/operations/connection/vehicleConnection';
import { createTaskQueue } from '@/lib/taskQueue';

export type ConnectionStatus = 'disconnected' | 'connected' | 'lost';

export type SelectedAdapter = ConnectRequest['adapter'];

type ConnectAttempt =
  | { status: 'running'; adapter: SelectedAdapter; progress: ConnectProgress }
  | { status: 'failed'; adapter: SelectedAdapter; error: unknown };

interface ConnectionSnapshot {
  status: ConnectionStatus;
  /**
   * Still set while `status` is `lost`. It can belong to any car, so a tool gets its connection
   * from `useVehicleConnection` instead.
   */
  connection: VehicleConnection | null;
  activity: ExclusiveActivity | null;
  confirmedVehicle: SavedVehicleIdentity | null;
  attempt: ConnectAttempt | null;
}

export interface ConnectionStoreState extends ConnectionSnapshot {
  /** Spans connections, so that a support message can include a failed handshake. */
  trafficLog: TrafficLog;
  /** Replaces the current connection or attempt. Never rejects: `attempt` holds a failure. */
  connect: (adapter: SelectedAdapter) => Promise<void>;
  /** Aborts a running attempt or dismisses a failed one. An established connection stays open. */
  cancelAttempt: () => void;
  /** Records which vehicle a car without a VIN is. It applies to the current connection only. */
  confirmVehicle: (vehicle: SavedVehicleIdentity) => void;
  disconnect: () => Promise<void>;
  /** Disconnects and discards the traffic log, which can contain a VIN. */
  resetConnection: () => Promise<void>;
}

export type ConnectionStore = StoreApi<ConnectionStoreState>;

const DISCONNECTED_SNAPSHOT: ConnectionSnapshot = {
  status: 'disconnected',
  connection: null,
  activity: null,
  confirmedVehicle: null,
  attempt: null,
};

/** Copies the state of `connection` into `store` until it closes or another one replaces it. */
function mirrorConnection(store: ConnectionStore, connection: VehicleConnection): void {
  function copyState(): void {
    if (store.getState().connection !== connection) return;
    const { status, activity } = connection.getState();
    store.setState(status === 'closed' ? DISCONNECTED_SNAPSHOT : { status, activity });
  }
  store.setState({ ...DISCONNECTED_SNAPSHOT, connection });
  connection.addStateListener(copyState);
  copyState();
}

async function runAttempt(
  store: ConnectionStore,
  context: Required<ConnectContext>,
  adapter: SelectedAdapter,
  signal: AbortSignal,
): Promise<void> {
  function updateAttempt(attempt: ConnectAttempt): void {
    if (!signal.aborted) store.setState({ attempt });
  }
  try {
    const connection = await connectAndSaveAdapter(context, {
      adapter,
      signal,
      trafficLog: store.getState().trafficLog,
      onProgress: (progress) => updateAttempt({ status: 'running', adapter, progress }),
    });
    if (signal.aborted) await connection.disconnect();
    else mirrorConnection(store, connection);
  } catch (error) {
    updateAttempt({ status: 'failed', adapter, error });
  }
}

export function createConnectionStore(context: Required<ConnectContext>): ConnectionStore {
  // Attempts share one transport, so an aborted one must finish closing it before the next starts.
  const transportQueue = createTaskQueue();
  let attemptController: AbortController | null = null;

  return createStore<ConnectionStoreState>()((setState, getState, store) => ({
    ...DISCONNECTED_SNAPSHOT,
    trafficLog: new TrafficLog(context.clock),
    connect(adapter) {
      void getState().disconnect();
      attemptController = new AbortController();
      const { signal } = attemptController;
      setState({ attempt: { status: 'running', adapter, progress: { step: 'adapter' } } });
      return transportQueue.enqueueTask(() => runAttempt(store, context, adapter, signal));
    },
    cancelAttempt() {
      if (getState().attempt) attemptController?.abort();
      setState({ attempt: null });
    },
    confirmVehicle: ({ id, vin }) => setState({ confirmedVehicle: { id, vin } }),
    disconnect() {
      const { connection, cancelAttempt } = getState();
      cancelAttempt();
      setState(DISCONNECTED_SNAPSHOT);
      return transportQueue.enqueueTask(async () => connection?.disconnect());
    },
    async resetConnection() {
      await getState().disconnect();
      getState().trafficLog.clearEntries();
    },
  }));
}

/** The status as `vehicle` sees it: a connection to any other car counts as `disconnected`. */
export function selectVehicleStatus(
  { status, connection, confirmedVehicle }: ConnectionSnapshot,
  vehicle: SavedVehicleIdentity | null | undefined,
): ConnectionStatus {
  if (!connection || !vehicle) return 'disconnected';
  return isSameVehicle({ vin: connection.vin, confirmedVehicle }, vehicle)
    ? status
    : 'disconnected';
}
