import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function OfflineBanner(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <Banner
      tone="warning"
      icon="offline"
      title={formatMessage('common.offline')}
      message={formatMessage('account.errors.offline')}
    />
  );
}
