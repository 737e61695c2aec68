import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppResume } from '@/lib/hooks/useAppResume';
import { checkEntitlement, useAccountRefresh } from '@/lib/hooks/account/useEntitlement';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { usePreferences } from '@/lib/hooks/usePreferences';
import { useServices } from '@/lib/hooks/useServices';
import {
  EXPIRED_SESSION,
  replaceSession,
  SESSION_QUERY_KEY,
  useAccount,
} from '@/lib/hooks/account/useSession';
import type { Language } from '@/lib/i18n/messageTypes';

const ENTITLEMENT_CHECK_INTERVAL_MS = 60_000;

function useEntitlementChecks(): void {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const isSignedIn = useAccount() !== null;
  useAppResume(() => checkEntitlement(queryClient, clock));
  useEffect(() => {
    if (!isSignedIn) return;
    let cancelTimer: () => void;
    function runCheck(): void {
      checkEntitlement(queryClient, clock);
      cancelTimer = clock.startTimer(ENTITLEMENT_CHECK_INTERVAL_MS, runCheck);
    }
    runCheck();
    return () => cancelTimer();
  }, [isSignedIn, queryClient, clock]);
}

/** A language that was chosen offline is sent when the connection returns. */
function useLanguageUpload(): void {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const language = usePreferences((preferences) => preferences.language);
  const accountLanguage = useAccount()?.language;
  const isOnline = useIsOnline();
  const { mutate: uploadLanguage } = useMutation({
    mutationFn: (newLanguage: Language) => apiClient.updateLanguage(newLanguage),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY }),
  });
  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) uploadLanguage(language);
  }, [isOnline, accountLanguage, language, uploadLanguage]);
}

/** Keeps the session, the entitlement and the account's language current. Mount it once. */
export function useAccountSync(): void {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      apiClient.addSessionExpiryListener(() => void replaceSession(queryClient, EXPIRED_SESSION)),
    [apiClient, queryClient],
  );
  useAccountRefresh();
  useEntitlementChecks();
  useLanguageUpload();
}
