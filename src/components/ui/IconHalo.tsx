import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { radii, toneColors, type Tone } from '@/constants/theme';

const PULSE_ANIMATION = {
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 0.86 }] } },
  animationDuration: '1100ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

interface IconHaloProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Signals work in progress. */
  isPulsing?: boolean;
}

/** An icon inside three concentric circles. */
export function IconHalo({
  icon,
  tone = 'accent',
  size = 148,
  isPulsing = false,
}: IconHaloProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const circleStyle = [styles.circle, { backgroundColor: toneColors[tone].foreground }];
  const animation = isPulsing && !isMotionReduced && PULSE_ANIMATION;
  return (
    <View style={[styles.halo, { width: size, height: size }]}>
      <Animated.View style={[circleStyle, styles.outerCircle, animation]} />
      <Animated.View style={[circleStyle, styles.middleCircle, animation]} />
      <View style={[circleStyle, styles.innerCircle]} />
      <Icon name={icon} size={Math.round(size / 4)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', borderRadius: radii.pill },
  outerCircle: { width: '100%', height: '100%', opacity: 0.05 },
  middleCircle: { width: '74%', height: '74%', opacity: 0.07 },
  innerCircle: { width: '48%', height: '48%', opacity: 0.12 },
});
