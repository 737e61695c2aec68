import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';

/** The window width, at the default text size, that one column needs. */
const MIN_WINDOW_WIDTH_PER_COLUMN = 125;

export interface LabeledValue {
  label: string;
  value: string;
}

interface ValueGridProps {
  items: readonly LabeledValue[];
  /** A narrow screen or large text gets fewer columns. */
  maxColumnCount?: number;
}

export function ValueGrid({ items, maxColumnCount = 3 }: ValueGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(width / (MIN_WINDOW_WIDTH_PER_COLUMN * fontScale));
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingColumnCount));
  return (
    <View style={styles.grid}>
      {items.map(({ label, value }, index) => (
        <View
          key={index}
          accessible
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <AppText variant="caption">{label}</AppText>
          <AppText variant="button" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.card,
    marginRight: -spacing.small,
  },
  cell: { justifyContent: 'space-between', gap: 2, paddingRight: spacing.small },
  value: { fontVariant: ['tabular-nums'] },
});
