import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Surface } from '@/components/ui/Surface';
import { sizes, spacing, toneColors, type Tone } from '@/constants/theme';

/** The window width, at the default text size, that one card needs. */
const MIN_WINDOW_WIDTH_PER_CARD = 88;
/** A longer value, such as "12,400 km", is set in smaller type. */
const MAX_LARGE_VALUE_LENGTH = 7;

export interface Stat {
  icon: IconName;
  value: string;
  caption: string;
  tone?: Tone;
}

/** Cards of equal width. Large text puts them in two columns. */
export function StatStrip({ stats }: { stats: readonly Stat[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isOneRow = stats.length * MIN_WINDOW_WIDTH_PER_CARD * fontScale <= width;
  return (
    <View style={styles.strip}>
      {stats.map(({ icon, value, caption, tone = 'accent' }) => (
        <Surface
          key={caption}
          accessible
          aria-label={`${caption}: ${value}`}
          style={[
            styles.stat,
            !isOneRow && styles.halfWidth,
            { borderTopColor: toneColors[tone].foreground },
          ]}
        >
          <Icon name={icon} size={sizes.smallIcon} tone={tone} />
          <AppText
            variant="value"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={value.length > MAX_LARGE_VALUE_LENGTH && styles.longValue}
          >
            {value}
          </AppText>
          <AppText variant="caption" isCentered>
            {caption}
          </AppText>
        </Surface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  stat: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderTopWidth: 2,
  },
  halfWidth: { flexBasis: '40%' },
  longValue: { fontSize: 15 },
});
