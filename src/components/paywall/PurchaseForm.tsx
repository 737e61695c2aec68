import { useState, type ReactElement } from 'react';

import { OfflineBanner } from '@/components/account/OfflineBanner';
import { RequestErrorBanner } from '@/components/account/RequestErrorBanner';
import { PaywallLayout } from '@/components/paywall/PaywallLayout';
import { PlanPicker } from '@/components/paywall/PlanPicker';
import { RenewalTerms } from '@/components/paywall/RenewalTerms';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PurchaseError, type PlanCode, type PlanOffer } from '@/lib/billing/billingService';
import { playResultHaptic } from '@/lib/haptics';
import { usePurchase } from '@/lib/hooks/account/useBilling';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

function PurchaseErrorBanner({ error }: { error: Error | null }): ReactElement {
  const { formatMessage } = useLocalizer();
  if (!(error instanceof PurchaseError)) return <RequestErrorBanner error={error} />;
  if (error.code === 'offline') return <OfflineBanner />;
  const tone = error.code === 'refused' ? 'danger' : 'neutral';
  return <Banner tone={tone} message={formatMessage(`paywall.${error.code}`)} />;
}

export function PurchaseForm({ offers }: { offers: readonly PlanOffer[] }): ReactElement {
  const { formatMessage } = useLocalizer();
  const isOnline = useIsOnline();
  const purchase = usePurchase();
  const [selectedCode, setSelectedCode] = useState<PlanCode>('year');
  const offer = offers.find(({ code }) => code === selectedCode);
  const actionKey = offer?.hasTrial ? 'paywall.startTrial' : 'paywall.subscribe';

  // The terms are pinned with the button, so that they are visible at the moment of purchase.
  const footer = offer && (
    <>
      {isOnline ? <PurchaseErrorBanner error={purchase.error} /> : <OfflineBanner />}
      <RenewalTerms offer={offer} />
      <Button
        label={formatMessage(purchase.isPending ? 'paywall.pending' : actionKey)}
        isLoading={purchase.isPending}
        isDisabled={!isOnline}
        onPress={() => purchase.mutate(offer.code, { onError: () => playResultHaptic('warning') })}
      />
    </>
  );
  return (
    <PaywallLayout isPurchasing={purchase.isPending} footer={footer}>
      <PlanPicker
        offers={offers}
        selectedCode={selectedCode}
        isDisabled={purchase.isPending}
        onSelect={setSelectedCode}
      />
    </PaywallLayout>
  );
}
