import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProBenefits } from '@/components/paywall/ProBenefits';
import { useRestoreAction } from '@/components/paywall/useRestoreAction';
import { AppText } from '@/components/ui/AppText';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { getBodyStyle } from '@/lib/catalog/vehicles/models';
import { useIsCompactWindow } from '@/lib/hooks/useIsCompactWindow';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useBlockedFeature } from '@/lib/hooks/account/useProGate';
import { useActiveVehicle } from '@/lib/hooks/garage/useVehicles';

interface PaywallLayoutProps {
  isPurchasing?: boolean;
  /** Gives the hero the space of the plans, where there are none to show. */
  isHeroExpanded?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function PaywallLayout(props: PaywallLayoutProps): ReactElement {
  const { isPurchasing = false, isHeroExpanded = false, footer, children } = props;
  const { formatMessage } = useLocalizer();
  const { isRestoring, restorePurchases } = useRestoreAction();
  const feature = useBlockedFeature();
  const vehicle = useActiveVehicle();
  const hasHero = !useIsCompactWindow() || isHeroExpanded;
  const headerAction = {
    label: formatMessage('paywall.restore.action'),
    isDisabled: isRestoring || isPurchasing,
    onPress: restorePurchases,
  };
  return (
    <Screen variant="modal" headerAction={headerAction} footer={footer}>
      {hasHero && (
        <Hero
          bodyStyle={vehicle ? getBodyStyle(vehicle) : 'hatchback'}
          artworkWidth={isHeroExpanded ? '88%' : '66%'}
          style={isHeroExpanded && styles.expandedHero}
        />
      )}
      <AppText variant="title" isCentered style={styles.title}>
        {formatMessage(`paywall.titles.${feature ?? 'general'}`)}
      </AppText>
      <ProBenefits />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  expandedHero: { flexGrow: 1, justifyContent: 'center' },
  title: { fontSize: 26, lineHeight: 32 },
});
