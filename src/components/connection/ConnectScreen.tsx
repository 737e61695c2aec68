import { useEffect, type ReactElement } from 'react';

import { ConnectedView } from '@/components/connection/ConnectedView';
import { FailureView } from '@/components/connection/FailureView';
import { ProgressView } from '@/components/connection/ProgressView';
import { SearchView } from '@/components/connection/SearchView';
import { useAdapterSearch } from '@/lib/hooks/connection/useAdapterSearch';
import { useConnectAdapter } from '@/lib/hooks/connection/useConnectAdapter';
import { useConnectionStore } from '@/lib/hooks/connection/useConnectionStore';
import { describeError } from '@/lib/i18n/describeError';

export function ConnectScreen(): ReactElement {
  const { status, connection, attempt, cancelAttempt, disconnect } = useConnectionStore(
    (state) => state,
  );
  const connectAdapter = useConnectAdapter();
  const search = useAdapterSearch(!connection && !attempt);
  useEffect(() => cancelAttempt, [cancelAttempt]);

  if (attempt?.status === 'running') {
    return (
      <ProgressView
        adapter={attempt.adapter}
        progress={attempt.progress}
        choices={search.choices}
        onCancel={cancelAttempt}
      />
    );
  }
  if (attempt) {
    return (
      <FailureView
        errorKind={describeError(attempt.error).kind}
        onRetry={() => connectAdapter(attempt.adapter)}
        onChooseAdapter={cancelAttempt}
      />
    );
  }
  if (connection && status === 'lost') {
    return (
      <FailureView
        errorKind="connectionLost"
        onRetry={() => connectAdapter(connection.adapter)}
        onChooseAdapter={() => void disconnect()}
      />
    );
  }
  if (connection) return <ConnectedView connection={connection} />;
  if (search.status === 'failed') {
    return (
      <FailureView errorKind={describeError(search.error).kind} onRetry={search.restartSearch} />
    );
  }
  return <SearchView search={search} onSelect={connectAdapter} />;
}
