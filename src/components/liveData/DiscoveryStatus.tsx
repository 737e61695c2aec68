import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Discovery } from '@/lib/hooks/liveData/useLiveParameters';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Progress or failure of a discovery. Nothing once it has finished. */
export function DiscoveryStatus({ discovery }: { discovery: Discovery }): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const { progress, error, refresh } = discovery;
  if (error) return <ErrorBanner error={error} onRetry={progress === null ? refresh : undefined} />;
  if (progress === null) return null;
  const title = formatMessage('liveData.picker.checking');
  return (
    <Card>
      <AppText variant="label">{title}</AppText>
      <ProgressBar progress={progress} label={title} />
    </Card>
  );
}
