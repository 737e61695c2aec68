import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** Two fields side by side, of which the first is wider. */
export function FieldRow({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const [wideField, narrowField] = children;
  return (
    <View style={styles.row}>
      <View style={styles.wideCell}>{wideField}</View>
      <View style={styles.narrowCell}>{narrowField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  wideCell: { flex: 3 },
  narrowCell: { flex: 2 },
});
