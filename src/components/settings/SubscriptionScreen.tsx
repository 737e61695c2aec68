import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ProBenefits } from '@/components/paywall/ProBenefits';
import { RefreshRequiredBanner } from '@/components/paywall/RefreshRequiredBanner';
import { useRestoreAction } from '@/components/paywall/useRestoreAction';
import { SubscriptionBadge } from '@/components/settings/SubscriptionBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntroduction } from '@/components/ui/ScreenIntroduction';
import { useAccountRefresh, useEntitlement } from '@/lib/hooks/account/useEntitlement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function SubscriptionScreen(): ReactElement {
  const { formatMessage, formatDate } = useLocalizer();
  const { pro, plan, expiresAt, isRefreshRequired } = useEntitlement();
  const { isRestoring, restorePurchases } = useRestoreAction();
  useAccountRefresh();

  const footer = (
    <>
      {plan === null && (
        <Button
          label={formatMessage('settings.subscription.seePlans')}
          onPress={() => router.navigate('/paywall')}
        />
      )}
      <Button
        variant="text"
        label={formatMessage('settings.subscription.restore')}
        isLoading={isRestoring}
        onPress={restorePurchases}
      />
    </>
  );
  return (
    <Screen title={formatMessage('settings.subscription.title')} footer={footer}>
      <ScreenIntroduction
        icon="pro"
        title={formatMessage('settings.sections.pro')}
        message={formatMessage(pro ? 'settings.subscription.proMessage' : 'paywall.freeFeatures')}
      />
      {isRefreshRequired && <RefreshRequiredBanner />}
      <RowGroup footnote={formatMessage('settings.subscription.offlineNote')}>
        <ListRow
          title={formatMessage('settings.subscription.status')}
          trailing={<SubscriptionBadge />}
        />
        {plan && (
          <ListRow
            title={formatMessage('settings.subscription.plan')}
            value={formatMessage(`paywall.plans.${plan}`)}
          />
        )}
        {expiresAt !== null && (
          <ListRow
            title={formatMessage('settings.subscription.periodEnd')}
            value={formatDate(Date.parse(expiresAt))}
          />
        )}
      </RowGroup>
      <Card title={formatMessage('settings.subscription.benefits')}>
        <ProBenefits />
      </Card>
    </Screen>
  );
}
