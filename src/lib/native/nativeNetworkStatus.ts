import type { NetworkStatus } from '../device/networkStatus';

interface NetworkState {
  isConnected?: boolean;
}

/** The subset of expo-network that the app calls. */
interface NetworkClient {
  getNetworkStateAsync(): Promise<NetworkState>;
  addNetworkStateListener(listener: (state: NetworkState) => void): unknown;
}

/** An unknown state counts as online: a request then fails by itself instead of being blocked. */
export function createNativeNetworkStatus(client: NetworkClient): NetworkStatus {
  const listeners = new Set<() => void>();
  let currentState: NetworkState | null = null;

  function isOnline(): boolean {
    return currentState?.isConnected !== false;
  }

  function updateState(state: NetworkState): void {
    const wasOnline = isOnline();
    currentState = state;
    if (isOnline() !== wasOnline) listeners.forEach((listener) => listener());
  }

  client.addNetworkStateListener(updateState);
  client.getNetworkStateAsync().then(
    // An event that arrived in the meantime is newer than `initialState`.
    (initialState) => updateState(currentState ?? initialState),
    () => undefined,
  );

  return {
    isOnline,
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
