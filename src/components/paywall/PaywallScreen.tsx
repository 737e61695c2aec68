import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { OfflineBanner } from '@/components/account/OfflineBanner';
import { RequestErrorBanner } from '@/components/account/RequestErrorBanner';
import { SignInButton } from '@/components/account/SignInButton';
import { PaywallLayout } from '@/components/paywall/PaywallLayout';
import { PurchaseForm } from '@/components/paywall/PurchaseForm';
import { RefreshRequiredBanner } from '@/components/paywall/RefreshRequiredBanner';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { usePlans } from '@/lib/hooks/account/useBilling';
import { useAccountRefresh, useEntitlement } from '@/lib/hooks/account/useEntitlement';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useBlockedActionRelease } from '@/lib/hooks/account/useProGate';
import { useSession } from '@/lib/hooks/account/useSession';
import { navigateBack } from '@/lib/navigateBack';
import { showToast } from '@/lib/toast';

/** Pro can come from a purchase, a restore, a refresh, or a sign-in on the route above this one. */
function useCloseWithPro(hasPro: boolean): void {
  const { formatMessage } = useLocalizer();
  const shouldClose = useIsFocused() && hasPro;
  const closePaywall = useEffectEvent(() => {
    showToast(formatMessage('paywall.activated'), 'success');
    navigateBack();
  });
  useEffect(() => {
    if (shouldClose) closePaywall();
  }, [shouldClose]);
}

function SignedOutPaywall(): ReactElement {
  const { formatMessage } = useLocalizer();
  const isOnline = useIsOnline();
  const footer = (
    <>
      <AppText variant="secondary" isCentered>
        {formatMessage('paywall.freeFeatures')}
      </AppText>
      <SignInButton />
    </>
  );
  return (
    <PaywallLayout isHeroExpanded footer={footer}>
      <Banner icon="account" message={formatMessage('paywall.signInRequired')} />
      {!isOnline && <OfflineBanner />}
    </PaywallLayout>
  );
}

export function PaywallScreen(): ReactElement {
  const { formatMessage } = useLocalizer();
  const session = useSession();
  const plans = usePlans();
  const { pro, isRefreshRequired } = useEntitlement();
  const { isRefreshing, refreshAccount } = useAccountRefresh();
  const loadError = plans.isEnabled ? plans.error : session.error;
  useBlockedActionRelease();
  useCloseWithPro(pro);

  function retryLoading(): void {
    refreshAccount();
    if (plans.isEnabled) void plans.refetch();
  }

  if (session.data?.account === null) return <SignedOutPaywall />;
  if (plans.data && !isRefreshRequired) return <PurchaseForm offers={plans.data} />;
  if (isRefreshing || plans.isFetching) {
    return (
      <PaywallLayout>
        <SkeletonRows rowCount={3} />
      </PaywallLayout>
    );
  }
  return (
    <PaywallLayout
      isHeroExpanded
      footer={<Button label={formatMessage('common.retry')} onPress={retryLoading} />}
    >
      {isRefreshRequired && <RefreshRequiredBanner />}
      <RequestErrorBanner error={loadError} />
    </PaywallLayout>
  );
}
