import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import type { LabeledValue } from '@/components/ui/ValueGrid';
import { spacing } from '@/constants/theme';

interface ValueRowsProps {
  title: string;
  items: readonly LabeledValue[];
}

/** Renders nothing without `items`. A value that does not fit beside its label wraps as a whole. */
export function ValueRows({ title, items }: ValueRowsProps): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <RowGroup title={title}>
      {items.map(({ label, value }) => (
        <View key={label} accessible style={styles.row}>
          <AppText tone="neutral">{label}</AppText>
          <AppText variant="label" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    padding: spacing.card,
  },
  value: { fontVariant: ['tabular-nums'] },
});
