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
}

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressBarProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const percentage = getPercentage(progress);
  return (
    <View {...createProgressProps(progress, label)} style={styles.track}>
      <Animated.View
        style={[
          styles.fill,
          { width: `${percentage}%`, backgroundColor: toneColors[tone].foreground },
          !isMotionReduced && WIDTH_TRANSITION,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.divider, overflow: 'hidden' },
  fill: { height: 8, borderRadius: radii.pill },
});
