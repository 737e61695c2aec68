import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/theme';
import type { ManualMethod } from '@/lib/catalog/procedures/procedureBinding';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const STEP_NUMBERS = [1, 2, 3, 4] as const;

export function ManualSteps({ method }: { method: ManualMethod }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <RowGroup>
      {STEP_NUMBERS.map((number) => (
        <View key={number} accessible style={styles.row}>
          <AppText variant="value" tone="neutral">
            {number}
          </AppText>
          <AppText style={styles.text}>
            {formatMessage(`procedures.methods.${method}.step${number}`)}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.card, padding: spacing.card },
  text: { flex: 1 },
});
