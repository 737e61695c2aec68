import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useAppStores } from '@/lib/hooks/useAppStores';
import { useServices } from '@/lib/hooks/useServices';
import { replaceSession, SIGNED_OUT_SESSION } from '@/lib/hooks/account/useSession';

/** Takes the e-mail address. */
export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { apiClient } = useServices();
  const { preferences } = useAppStores();
  return useMutation({
    mutationFn: (email) =>
      apiClient.requestCode({ email, language: preferences.getState().language }),
  });
}

/** Takes the code that was sent to `email`. */
export function useSignIn(email: string): UseMutationResult<void, Error, string> {
  const { apiClient } = useServices();
  const { preferences } = useAppStores();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(code) {
      const account = await apiClient.verifyCode({ email, code });
      await replaceSession(queryClient, { status: 'signedIn', account });
      preferences.getState().updatePreferences({ hasCompletedWelcome: true });
    },
  });
}

export function useSkipSignIn(): UseMutationResult<void, Error, void> {
  const { tokenStore } = useServices();
  const { preferences } = useAppStores();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      // The iOS keychain keeps the token of an earlier installation.
      await tokenStore.deleteToken();
      await replaceSession(queryClient, SIGNED_OUT_SESSION);
      preferences.getState().updatePreferences({ hasCompletedWelcome: true });
    },
  });
}

/** Works offline, and keeps the garage. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      await apiClient.signOut();
      await replaceSession(queryClient, SIGNED_OUT_SESSION);
    },
  });
}
