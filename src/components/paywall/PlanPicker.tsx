import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPrice } from '@/components/paywall/formatPrice';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { SelectionMark } from '@/components/ui/OptionRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { cardSurface, colors, spacing, toneColors } from '@/constants/theme';
import type { PlanOffer } from '@/lib/billing/billingService';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { PLAN_MONTH_COUNTS, type PlanCode } from '../../../contract/billing';

function PlanSummary({ offer }: { offer: PlanOffer }): ReactElement {
  const { formatMessage, language } = useLocalizer();
  const monthCount = PLAN_MONTH_COUNTS[offer.code];
  return (
    <>
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText variant="button">{formatMessage(`paywall.plans.${offer.code}`)}</AppText>
          {offer.hasTrial && (
            <StatusBadge tone="success" label={formatMessage('paywall.trialBadge')} />
          )}
        </View>
        <AppText variant="secondary">
          {formatMessage(monthCount === 1 ? 'paywall.billedMonthly' : 'paywall.monthlyPrice', {
            price: formatPrice(offer, language, monthCount),
          })}
        </AppText>
      </View>
      <AppText variant="button">{formatPrice(offer, language)}</AppText>
    </>
  );
}

interface PlanPickerProps {
  offers: readonly PlanOffer[];
  selectedCode: PlanCode;
  isDisabled: boolean;
  onSelect: (code: PlanCode) => void;
}

export function PlanPicker(props: PlanPickerProps): ReactElement {
  const { offers, selectedCode, isDisabled, onSelect } = props;
  return (
    <View role="radiogroup" style={styles.list}>
      {offers.map((offer) => (
        <HapticPressable
          key={offer.code}
          role="radio"
          aria-checked={offer.code === selectedCode}
          disabled={isDisabled && offer.code !== selectedCode}
          style={[styles.card, offer.code === selectedCode && styles.selectedCard]}
          onPress={() => onSelect(offer.code)}
        >
          <SelectionMark isSelected={offer.code === selectedCode} />
          <PlanSummary offer={offer} />
        </HapticPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap },
  card: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: 72,
    padding: spacing.card,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  selectedCard: {
    borderColor: colors.primaryAction,
    backgroundColor: toneColors.accent.background,
  },
  texts: { flex: 1, gap: spacing.line },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
});
