import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { NetworkStatus } from '@/lib/device/networkStatus';

/** Reports the network and foreground states to react-query, which by default expects a browser. */
export function useQueryManagers(networkStatus: NetworkStatus): void {
  useEffect(() => {
    const reportOnlineState = (): void => onlineManager.setOnline(networkStatus.isOnline());
    reportOnlineState();
    return networkStatus.addChangeListener(reportOnlineState);
  }, [networkStatus]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
