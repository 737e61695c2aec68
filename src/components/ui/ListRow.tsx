import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import type { IconName } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { RowChevron } from '@/components/ui/RowChevron';
import { colors, sizes, spacing, type Tone } from '@/constants/theme';

export interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
}

interface ListRowProps extends RowContent, AccessibilityProps {
  /** Secondary text at the right end. */
  value?: string;
  /** A badge, icon or button at the right end. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const titleTone = isDestructive ? 'danger' : undefined;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={iconTone ?? titleTone} />}
      <View style={styles.texts}>
        <AppText tone={titleTone} style={styles.title}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {value ? (
        <AppText tone="neutral" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && (
        <View style={styles.chevron}>
          <RowChevron />
        </View>
      )}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <HapticPressable
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
      {...accessibilityProps}
    >
      {content}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  pressed: { backgroundColor: colors.pressedOverlay },
  texts: { flex: 1 },
  title: { fontWeight: '500' },
  value: { maxWidth: '45%', textAlign: 'right', fontVariant: ['tabular-nums'] },
  trailing: { maxWidth: '45%' },
  chevron: { marginLeft: -spacing.tiny },
});
