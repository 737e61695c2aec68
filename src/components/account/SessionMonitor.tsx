import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { openSignIn } from '@/components/account/openSignIn';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAccountSync } from '@/lib/hooks/account/useAccountSync';
import { useIsConnectionBusy } from '@/lib/hooks/connection/useConnectionStore';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServices } from '@/lib/hooks/useServices';
import { useSession } from '@/lib/hooks/account/useSession';

/** These routes ask for the sign-in themselves. */
const SIGN_IN_PATHS = ['/welcome', '/sign-in-code', '/sign-in', '/paywall'];

/** Keeps the account current. Asks once for a sign-in when it expires, but never during a write. */
export function SessionMonitor(): ReactElement {
  const { formatMessage } = useLocalizer();
  const { apiClient } = useServices();
  const pathname = usePathname();
  const sessionStatus = useSession().data?.status;
  const isConnectionBusy = useIsConnectionBusy();
  const [isPromptPending, setIsPromptPending] = useState(false);
  useAccountSync();

  const handleExpiry = useEffectEvent(() => {
    if (sessionStatus !== 'expired') setIsPromptPending(!SIGN_IN_PATHS.includes(pathname));
  });
  useEffect(() => apiClient.addSessionExpiryListener(() => handleExpiry()), [apiClient]);

  return (
    <ConfirmDialog
      isVisible={isPromptPending && sessionStatus === 'expired' && !isConnectionBusy}
      title={formatMessage('account.expired.title')}
      message={formatMessage('account.expired.message')}
      confirmLabel={formatMessage('account.signIn.action')}
      cancelLabel={formatMessage('account.expired.later')}
      onCancel={() => setIsPromptPending(false)}
      onConfirm={() => {
        setIsPromptPending(false);
        openSignIn();
      }}
    />
  );
}
