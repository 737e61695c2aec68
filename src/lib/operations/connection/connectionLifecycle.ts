import type { AdapterTransport } from '../../adapter/adapterTransport';
import type { Elm327Driver } from '../../adapter/elm327Driver';
import { ConnectionBusyError } from './connectionBusyError';
import type { ConnectionState, VehicleConnection } from './vehicleConnection';

type ConnectionLifecycle = Pick<
  VehicleConnection,
  'getState' | 'addStateListener' | 'runExclusive' | 'disconnect'
>;

/** The status and the exclusive lock of a connection. Closes `driver` when the link ends. */
export function createConnectionLifecycle(
  transport: AdapterTransport,
  driver: Elm327Driver,
): ConnectionLifecycle {
  let state: ConnectionState = { status: 'connected', activity: null };
  const listeners = new Set<(state: ConnectionState) => void>();
  const removeDisconnectListener = transport.addDisconnectListener(() => endConnection('lost'));

  function updateState(change: Partial<ConnectionState>): void {
    state = { ...state, ...change };
    for (const listener of [...listeners]) listener(state);
  }

  function endConnection(status: 'lost' | 'closed'): void {
    removeDisconnectListener();
    driver.close();
    updateState({ status });
  }

  return {
    getState: () => state,
    addStateListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async runExclusive(activity, task) {
      if (state.activity) throw new ConnectionBusyError(state.activity);
      updateState({ activity });
      try {
        return await task();
      } finally {
        updateState({ activity: null });
      }
    },
    async disconnect() {
      // After this connection has ended, the transport may already serve the next one.
      if (state.status !== 'connected') return;
      endConnection('closed');
      await transport.disconnect();
    },
  };
}
