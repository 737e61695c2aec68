import { addMonths } from 'date-fns/addMonths';
import type { ReactElement } from 'react';

import { formatPrice } from '@/components/paywall/formatPrice';
import { AppText } from '@/components/ui/AppText';
import type { PlanOffer } from '@/lib/billing/billingService';
import { TRIAL_MONTH_COUNT } from '@/lib/billing/trial';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServices } from '@/lib/hooks/useServices';

export function RenewalTerms({ offer }: { offer: PlanOffer }): ReactElement {
  const { formatMessage, formatDate, language } = useLocalizer();
  const trialEnd = addMonths(useServices().clock.getTimeMs(), TRIAL_MONTH_COUNT);
  const payment = formatMessage(`paywall.terms.${offer.hasTrial ? 'trial' : offer.code}`, {
    price: formatPrice(offer, language),
    date: formatDate(trialEnd.getTime()),
  });
  return (
    <AppText variant="secondary" isCentered>
      {`${payment}\n${formatMessage('paywall.terms.renewal')}`}
    </AppText>
  );
}
