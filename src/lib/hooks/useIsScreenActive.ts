import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

const subscribeToAppFocus = (listener: () => void): (() => void) =>
  focusManager.subscribe(listener);

/** Whether the caller's route is on top and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isAppInForeground = useSyncExternalStore(subscribeToAppFocus, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isAppInForeground;
}
