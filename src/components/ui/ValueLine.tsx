import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { LabeledValue } from '@/components/ui/ValueGrid';
import { spacing, type Tone } from '@/constants/theme';

interface ValueLineProps extends LabeledValue {
  valueTone?: Tone;
}

/** A label and its value. A value that does not fit, such as a VIN, moves to a line of its own. */
export function ValueLine({ label, value, valueTone }: ValueLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant="label" tone={valueTone} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

/** A `ValueLine` as a row of a `RowGroup`. */
export function ValueRow({ note, ...lineProps }: ValueLineProps & { note?: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <ValueLine {...lineProps} />
      {note ? <AppText variant="secondary">{note}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.card },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.gap },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  value: { fontVariant: ['tabular-nums'] },
});
