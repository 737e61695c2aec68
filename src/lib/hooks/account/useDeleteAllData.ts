import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { deleteAllRows } from '@/lib/db/deleteAllRows';
import { useAppStores } from '@/lib/hooks/useAppStores';
import { useServices } from '@/lib/hooks/useServices';
import { replaceSession, SIGNED_OUT_SESSION, useAccount } from '@/lib/hooks/account/useSession';

/**
 * Deletes the signed-in account, if any, and then everything on the device. Nothing is deleted when
 * the server call fails. Rejects with `ConnectionBusyError` during a clear, write or procedure.
 */
export function useDeleteAllData(): UseMutationResult<void, Error, void> {
  const { apiClient, tokenStore, database, files } = useServices();
  const stores = useAppStores();
  const queryClient = useQueryClient();
  const account = useAccount();

  async function deleteStoredData(): Promise<void> {
    if (account) await apiClient.deleteAccount();
    await tokenStore.deleteToken();
    await replaceSession(queryClient, SIGNED_OUT_SESSION);
    await stores.diagnostics.getState().discardTask();
    await files.deleteAllFiles();
    await deleteAllRows(database);
  }

  return useMutation({
    async mutationFn() {
      const { status, connection, resetConnection } = stores.connection.getState();
      if (connection && status === 'connected') {
        await connection.runExclusive('write', deleteStoredData);
      } else {
        await deleteStoredData();
      }
      await resetConnection();
      stores.procedure.getState().dismissResult();
      stores.preferences.getState().resetPreferences();
      // A reset would return the session to the state in which it was restored from storage.
      await queryClient.resetQueries({ predicate: ({ meta }) => meta?.persist !== true });
    },
  });
}
