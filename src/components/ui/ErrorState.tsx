import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface ErrorStateProps {
  /** `title` and `message` default to a general explanation. */
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <EmptyState
      icon="error"
      tone="danger"
      title={title ?? formatMessage('shell.unexpectedError.title')}
      message={message ?? formatMessage('shell.unexpectedError.message')}
      action={{ label: formatMessage('common.retry'), onPress: onRetry }}
    />
  );
}
