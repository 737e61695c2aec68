import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';

const LABEL_COLORS = {
  primary: colors.screenBackground,
  secondary: colors.primaryText,
  destructive: colors.statusDanger,
  text: colors.primaryAction,
} as const;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof LABEL_COLORS;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const isInactive = isDisabled || isLoading;
  const color = isInactive ? colors.secondaryText : LABEL_COLORS[variant];
  return (
    <HapticPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isInactive}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
      disabledStyle={variant !== 'text' && styles.inactive}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText variant="button" isCentered style={[styles.label, { color }]}>
        {label}
      </AppText>
    </HapticPressable>
  );
}

/** Lays buttons side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.rowCell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  primary: { backgroundColor: colors.primaryAction },
  secondary: { backgroundColor: colors.surfaceRaised },
  destructive: { backgroundColor: colors.surfaceRaised },
  inactive: { backgroundColor: colors.pressedOverlay },
  text: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.tiny,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  rowCell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
