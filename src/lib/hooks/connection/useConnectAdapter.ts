import { useQueryClient } from '@tanstack/react-query';

import { playResultHaptic } from '@/lib/haptics';
import { useAppStores } from '@/lib/hooks/useAppStores';
import { ADAPTERS_QUERY_KEY } from '@/lib/hooks/connection/useLastAdapter';
import type { SelectedAdapter } from '@/lib/stores/connectionStore';

/** Returns a function that starts a connection attempt. The connection store holds its state. */
export function useConnectAdapter(): (adapter: SelectedAdapter) => void {
  const store = useAppStores().connection;
  const queryClient = useQueryClient();

  async function connectAdapter(adapter: SelectedAdapter): Promise<void> {
    await store.getState().connect(adapter);
    const { connection, attempt } = store.getState();
    if (connection) playResultHaptic(connection.adapter.kind === 'unknown' ? 'warning' : 'success');
    if (attempt?.status === 'failed') playResultHaptic('error');
    await queryClient.invalidateQueries({ queryKey: ADAPTERS_QUERY_KEY });
  }

  return (adapter) => void connectAdapter(adapter);
}
