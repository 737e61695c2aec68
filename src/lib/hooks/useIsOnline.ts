import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/lib/hooks/useServices';

export function useIsOnline(): boolean {
  const { networkStatus } = useServices();
  const addListener = useCallback(
    (listener: () => void) => networkStatus.addChangeListener(listener),
    [networkStatus],
  );
  return useSyncExternalStore(addListener, () => networkStatus.isOnline());
}
