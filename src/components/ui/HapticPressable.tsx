import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/haptics';

interface HapticPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  disabledStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: button role, pressed and disabled states, and a selection haptic. */
export function HapticPressable({
  onPress,
  style,
  pressedStyle = styles.pressed,
  disabledStyle = styles.disabled,
  disabled,
  ...pressableProps
}: HapticPressableProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && disabledStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
