import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { describeError } from '@/lib/i18n/describeError';

interface DescribedErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Fills the body of a screen with the `describeError` text of `error`. */
export function DescribedErrorState({ error, onRetry }: DescribedErrorStateProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { titleKey, nextStepKey } = describeError(error);
  return (
    <ErrorState
      title={formatMessage(titleKey)}
      message={formatMessage(nextStepKey)}
      onRetry={onRetry}
    />
  );
}
