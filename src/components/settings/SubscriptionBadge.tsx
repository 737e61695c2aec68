import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/ui/StatusBadge';
import { useEntitlement } from '@/lib/hooks/account/useEntitlement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function SubscriptionBadge(): ReactElement {
  const { formatMessage } = useLocalizer();
  const { pro, inTrial, isRefreshRequired } = useEntitlement();
  if (isRefreshRequired) {
    return (
      <StatusBadge tone="warning" label={formatMessage('settings.subscription.unconfirmed')} />
    );
  }
  if (!pro) return <StatusBadge label={formatMessage('settings.subscription.free')} />;
  const label = formatMessage(`settings.subscription.${inTrial ? 'trial' : 'pro'}`);
  return <StatusBadge tone="success" label={label} />;
}
