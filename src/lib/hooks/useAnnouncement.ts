import { useEffect } from 'react';

import { announceMessage } from '@/lib/announceMessage';

/**
 * Announces `message` on mount and on each change. `aria-live` is no substitute: iOS ignores it,
 * and on Android view flattening removes the region or moves its children out of it.
 */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
