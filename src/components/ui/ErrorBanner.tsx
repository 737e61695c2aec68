import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { describeError } from '@/lib/i18n/describeError';

interface ErrorBannerProps {
  /** Any thrown value. With null or undefined the banner renders nothing. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { formatMessage } = useLocalizer();
  if (error === null || error === undefined) return null;
  const { titleKey, nextStepKey } = describeError(error);
  return (
    <Banner
      tone="danger"
      title={formatMessage(titleKey)}
      message={formatMessage(nextStepKey)}
      action={onRetry && { label: formatMessage('common.retry'), onPress: onRetry }}
    />
  );
}
