import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { RowGroup } from '@/components/ui/RowGroup';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 14 }: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={[styles.block, { width, height }, !isMotionReduced && PULSE_ANIMATION]}
    />
  );
}

/** The loading state of a group of rows. */
export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <View accessible aria-busy aria-label={formatMessage('shell.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <Skeleton width={sizes.iconTile} height={sizes.iconTile} />
            <View style={styles.lines}>
              <Skeleton width={rowIndex % 2 === 0 ? '60%' : '45%'} />
              <Skeleton width="30%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.iconTile, backgroundColor: colors.skeleton },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.card },
  lines: { flex: 1, gap: spacing.small },
});
