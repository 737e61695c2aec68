import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function RefreshRequiredBanner(): ReactElement {
  const { formatMessage } = useLocalizer();
  const title = formatMessage('paywall.refreshRequired.title');
  const message = formatMessage('paywall.refreshRequired.message');
  return <Banner tone="warning" icon="lock" title={title} message={message} />;
}
