import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { spacing, type Tone } from '@/constants/theme';

interface NoteRowProps {
  icon: IconName;
  tone?: Tone;
  text: string;
}

/** A row of a `RowGroup` that holds a sentence, such as a tip or a condition. */
export function NoteRow({ icon, tone = 'neutral', text }: NoteRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.gap },
  text: { flex: 1, fontSize: 14, lineHeight: 20 },
});
