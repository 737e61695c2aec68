import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function HistoryErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <ErrorState
      title={formatMessage('history.loadError.title')}
      message={formatMessage('history.loadError.message')}
      onRetry={onRetry}
    />
  );
}
