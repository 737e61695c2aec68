import { act } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './renderApp';

/** Returns a function that emits `AppState` changes to the listeners added after this call. */
export function interceptAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return async (...states: AppStateStatus[]) => {
    for (const state of states) act(() => listeners.forEach((listener) => listener(state)));
    await advanceTime(0);
  };
}
