import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { colors, radii, sizes, type Tone } from '@/constants/theme';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Draws a circle behind the icon, as beside a tab title. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'accent',
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <HapticPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} size={sizes.largeIcon} tone={tone} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.surfaceRaised },
});
