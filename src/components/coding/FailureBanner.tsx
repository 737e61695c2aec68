import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ErrorKind } from '@/lib/i18n/describeError';

interface FailureBannerProps {
  failure: ErrorKind | null;
  tone?: 'warning' | 'danger';
}

export function FailureBanner({
  failure,
  tone = 'danger',
}: FailureBannerProps): ReactElement | null {
  const { formatMessage } = useLocalizer();
  if (!failure) return null;
  return (
    <Banner
      tone={tone}
      title={formatMessage(`errors.${failure}.title`)}
      message={formatMessage(`errors.${failure}.nextStep`)}
    />
  );
}
