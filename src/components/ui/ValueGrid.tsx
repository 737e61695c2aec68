import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';

/** The window width, at the default text size, that one column needs. */
const MIN_WINDOW_WIDTH_PER_COLUMN = 125;
const MAX_COLUMN_COUNT = 3;

export interface LabeledValue {
  label: string;
  value: string;
}

/** A narrow screen or large text gets fewer columns. */
export function ValueGrid({ items }: { items: readonly LabeledValue[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(width / (MIN_WINDOW_WIDTH_PER_COLUMN * fontScale));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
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
  cell: { justifyContent: 'space-between', gap: spacing.line, paddingRight: spacing.small },
  value: { fontVariant: ['tabular-nums'] },
});
