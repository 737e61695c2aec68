import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';

interface LabeledFieldProps {
  label: string;
  children: ReactNode;
}

/** Labels a form control in the same way as `TextField`. */
export function LabeledField({ label, children }: LabeledFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, label: { marginHorizontal: spacing.tiny } });
