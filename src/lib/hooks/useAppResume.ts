import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `onResume` when the app leaves the foreground and returns, both while the caller is mounted.
 * Android also pauses the app for a permission request. Ignoring the end of a pause that began
 * before the mount keeps a denied request from repeating forever.
 */
export function useAppResume(onResume: () => void): void {
  const handleResume = useEffectEvent(onResume);
  useEffect(() => {
    let hasLeftForeground = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && hasLeftForeground) handleResume();
      hasLeftForeground = appState !== 'active';
    });
    return () => subscription.remove();
  }, []);
}
