import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import type { IconName } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { cardSurface, colors, spacing } from '@/constants/theme';

interface ToolTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  badge?: ReactNode;
  /** Without it the tile is disabled, and `subtitle` gives the reason. */
  onPress?: () => void;
}

export function ToolTile({ icon, title, subtitle, badge, onPress }: ToolTileProps): ReactElement {
  const content = (
    <>
      <View style={styles.icon}>
        <IconTile icon={icon} tone={onPress ? 'accent' : 'neutral'} />
      </View>
      <AppText
        variant="label"
        numberOfLines={1}
        adjustsFontSizeToFit
        tone={onPress ? undefined : 'neutral'}
      >
        {title}
      </AppText>
      <AppText variant="secondary">{subtitle}</AppText>
      <View style={styles.badge}>{badge}</View>
    </>
  );
  // A disabled pressable is translucent, which would make the reason hard to read.
  return onPress ? (
    <HapticPressable onPress={onPress} style={styles.tile}>
      {content}
    </HapticPressable>
  ) : (
    <View accessible role="button" aria-disabled style={[styles.tile, styles.disabledTile]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...cardSurface,
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.line,
    padding: spacing.gap,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  disabledTile: { backgroundColor: colors.navigationBar, borderColor: colors.divider },
  icon: { marginBottom: spacing.small },
  badge: { position: 'absolute', top: spacing.gap + 6, right: spacing.gap },
});
