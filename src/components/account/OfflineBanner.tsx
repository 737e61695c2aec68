import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function OfflineBanner(): ReactElement {
  const { formatMessage } = useLocalizer();
  const title = formatMessage('common.offline');
  useAnnouncement(title);
  return (
    <Banner
      tone="warning"
      icon="offline"
      title={title}
      message={formatMessage('account.errors.offline')}
    />
  );
}
