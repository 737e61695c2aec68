import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { colors, radii, sizes, spacing, toneColors, type Tone } from '@/constants/theme';

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  /** Marks a current state, such as "Connected" or "Live". */
  hasDot?: boolean;
  icon?: IconName;
}

/** A tinted pill. With a dot or an icon, only that marker takes the tone. */
export function StatusBadge({
  label,
  tone = 'neutral',
  hasDot = false,
  icon,
}: StatusBadgeProps): ReactElement {
  const { foreground, background } = toneColors[tone];
  const isTinted = !hasDot && !icon;
  return (
    <View style={[styles.badge, isTinted && { backgroundColor: background }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: foreground }]} />}
      {icon && <Icon name={icon} size={sizes.badgeIcon} tone={tone} />}
      <AppText variant="badge" tone={isTinted ? tone : undefined} isCentered style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Lays badges out from the left at their natural width, on as many lines as they need. */
export function BadgeRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radii.card,
    backgroundColor: colors.divider,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
