import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { createProgressProps } from '@/components/ui/progressProps';
import { colors, spacing } from '@/constants/theme';

const SIZE = 196;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ANIMATION_DURATION_MS = 600;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  /** Shown inside the ring. */
  children: ReactNode;
}

export function ProgressRing({ progress, label, children }: ProgressRingProps): ReactElement {
  const animatedProgress = useSharedValue(progress);
  useEffect(
    () => animatedProgress.set(withTiming(progress, { duration: ANIMATION_DURATION_MS })),
    [animatedProgress, progress],
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedProgress.get()),
  }));
  return (
    <View style={styles.ring}>
      <View {...createProgressProps(progress, label)} style={styles.circles}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.surfaceRaised} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors.primaryAction}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.screen,
  },
  // The arc starts at the top.
  circles: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
