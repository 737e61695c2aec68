import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useRestoreAction } from '@/components/paywall/useRestoreAction';
import { SubscriptionBadge } from '@/components/settings/SubscriptionBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { colors } from '@/constants/theme';
import { useEntitlement } from '@/lib/hooks/account/useEntitlement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function ProGroup(): ReactElement {
  const { formatMessage, formatDate } = useLocalizer();
  const { plan, expiresAt } = useEntitlement();
  const { isRestoring, restorePurchases } = useRestoreAction();
  const expiryDate = expiresAt && formatDate(Date.parse(expiresAt));
  const summary = expiryDate
    ? formatMessage('settings.subscription.activeUntil', { date: expiryDate })
    : formatMessage('settings.subscription.freeSummary');
  return (
    <RowGroup title={formatMessage('settings.sections.pro')}>
      <ListRow
        icon="pro"
        title={formatMessage('settings.subscription.title')}
        subtitle={summary}
        trailing={<SubscriptionBadge />}
        onPress={() => router.navigate('/settings/subscription')}
      />
      {plan === null && (
        <ListRow
          icon="payment"
          title={formatMessage('settings.subscription.seePlans')}
          subtitle={formatMessage('settings.subscription.plansSubtitle')}
          onPress={() => router.navigate('/paywall')}
        />
      )}
      <ListRow
        icon="restore"
        title={formatMessage('settings.subscription.restore')}
        subtitle={formatMessage('settings.subscription.restoreSubtitle')}
        trailing={isRestoring && <ActivityIndicator color={colors.primaryAction} />}
        hasChevron={false}
        isDisabled={isRestoring}
        onPress={restorePurchases}
      />
    </RowGroup>
  );
}
