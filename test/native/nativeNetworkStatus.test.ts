import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { createNativeNetworkStatus } from '@/lib/native/nativeNetworkStatus';

function setUpNetworkStatus(initialState: Promise<{ isConnected: boolean }>) {
  const nativeListeners: ((state: { isConnected: boolean }) => void)[] = [];
  const networkStatus = createNativeNetworkStatus({
    getNetworkStateAsync: () => initialState,
    addNetworkStateListener: (listener) => nativeListeners.push(listener),
  });
  const emitState = (isConnected: boolean) =>
    nativeListeners.forEach((listener) => listener({ isConnected }));
  return { networkStatus, emitState };
}

it('is offline when the app starts without a network', async () => {
  const { networkStatus } = setUpNetworkStatus(Promise.resolve({ isConnected: false }));
  await flushMicrotasks();
  expect(networkStatus.isOnline()).toBe(false);
});

it('is online when the state cannot be read', async () => {
  const { networkStatus } = setUpNetworkStatus(Promise.reject(new Error('native failure')));
  await flushMicrotasks();
  expect(networkStatus.isOnline()).toBe(true);
});

it('prefers an event to an initial state that arrives after it', async () => {
  const { networkStatus, emitState } = setUpNetworkStatus(Promise.resolve({ isConnected: false }));
  emitState(true);
  await flushMicrotasks();
  expect(networkStatus.isOnline()).toBe(true);
});

it('calls listeners only when the online state changes', () => {
  const { networkStatus, emitState } = setUpNetworkStatus(Promise.resolve({ isConnected: true }));
  const listener = jest.fn();
  networkStatus.addChangeListener(listener);
  [true, false, false].forEach(emitState);
  expect(listener).toHaveBeenCalledTimes(1);
});
