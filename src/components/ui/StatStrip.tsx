import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Surface } from '@/components/ui/Surface';
import { spacing, toneColors, type Tone } from '@/constants/theme';

export interface Stat {
  icon: IconName;
  value: string;
  caption: string;
  tone?: Tone;
}

/** Cards widen for long text and wrap to a second line, so that no value is truncated. */
export function StatStrip({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <View style={styles.strip}>
      {stats.map(({ icon, value, caption, tone = 'accent' }) => (
        <Surface
          key={caption}
          accessible
          aria-label={`${caption}: ${value}`}
          style={[styles.stat, { borderTopColor: toneColors[tone].foreground }]}
        >
          <Icon name={icon} size={18} tone={tone} />
          <AppText variant="value">{value}</AppText>
          <AppText variant="caption">{caption}</AppText>
        </Surface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  stat: {
    flexGrow: 1,
    minWidth: '19%',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.tiny,
    paddingVertical: 10,
    borderTopWidth: 2,
  },
});
