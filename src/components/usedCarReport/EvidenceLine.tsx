import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing, type Tone } from '@/constants/theme';
import type { EvidenceText } from '@/lib/documents/usedCarReport/evidenceTexts';

interface EvidenceLineProps {
  evidence: EvidenceText;
  flaggedTone: Tone;
}

/** A label and its value. A value that does not fit, such as a VIN, moves to a line of its own. */
export function EvidenceLine({ evidence, flaggedTone }: EvidenceLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <AppText style={styles.label}>{evidence.label}</AppText>
      <AppText
        variant="label"
        tone={evidence.isFlagged ? flaggedTone : undefined}
        style={styles.value}
      >
        {evidence.value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.gap },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  value: { fontVariant: ['tabular-nums'] },
});
