import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

import { createProgressProps, getPercentage } from '@/components/ui/progressProps';
import { colors, radii, toneColors, type Tone } from '@/constants/theme';

const WIDTH_TRANSITION = {
  transitionProperty: 'width',
  transitionDuration: '250ms',
} satisfies CSSTransitionProperties;

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({
  progress,
  label,
  tone = 'accent',
  height = 8,
}: ProgressBarProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const percentage = getPercentage(progress);
  return (
    <View {...createProgressProps(progress, label)} style={styles.track}>
      <Animated.View
        style={[
          styles.fill,
          { width: `${percentage}%`, height, backgroundColor: toneColors[tone].foreground },
          !isMotionReduced && WIDTH_TRANSITION,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.divider, overflow: 'hidden' },
  fill: { borderRadius: radii.pill },
});
