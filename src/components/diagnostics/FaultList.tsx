import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FaultBadges, type ScanFaultProps } from '@/components/diagnostics/FaultBadges';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { RowChevron } from '@/components/ui/RowChevron';
import { RowGroup } from '@/components/ui/RowGroup';
import { colors, spacing } from '@/constants/theme';
import type { Scan } from '@/lib/db/scans';
import { formatFaultTitle, formatModuleName } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { formatFaultKey, type LocatedFault } from '@/lib/operations/diagnostics/faultRules';

interface FaultListProps {
  title: string;
  footnote?: string;
  scan: Scan;
  faults: readonly LocatedFault[];
  /** False for faults whose status in `scan` is no longer true. */
  hasBadges?: boolean;
}

function FaultRow({
  scan,
  module,
  fault,
  hasBadges,
}: ScanFaultProps & { hasBadges: boolean }): ReactElement {
  const localizer = useLocalizer();
  const params = { scanId: scan.id, address: module.address, faultKey: formatFaultKey(fault) };
  return (
    <HapticPressable
      onPress={() => router.navigate({ pathname: '/diagnose/fault', params })}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <View style={styles.texts}>
        <View>
          <AppText variant="secondary">{`${params.faultKey} · ${formatModuleName(localizer, module)}`}</AppText>
          <AppText variant="label">{formatFaultTitle(localizer, scan, { module, fault })}</AppText>
        </View>
        {hasBadges && <FaultBadges scan={scan} module={module} fault={fault} />}
      </View>
      <RowChevron />
    </HapticPressable>
  );
}

/** Renders nothing for an empty list. */
export function FaultList({
  scan,
  faults,
  hasBadges = true,
  ...groupProps
}: FaultListProps): ReactElement | null {
  if (faults.length === 0) return null;
  return (
    <RowGroup {...groupProps}>
      {faults.map(({ module, fault }) => (
        <FaultRow
          key={`${module.address} ${formatFaultKey(fault)}`}
          scan={scan}
          module={module}
          fault={fault}
          hasBadges={hasBadges}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, padding: spacing.card },
  pressed: { backgroundColor: colors.pressedOverlay },
  texts: { flex: 1, gap: spacing.small },
});
