import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { createScale, type ChartPoint, type Interval } from '@/components/ui/chartGeometry';
import { ChartSeries } from '@/components/ui/ChartSeries';

const HEIGHT = 26;
const LINE_INSET = 2;
const MIN_AREA_HEIGHT = 6;

interface SparklineProps {
  points: readonly ChartPoint[];
  xExtent: Interval;
  yExtent: Interval;
  color: string;
}

/** A decorative trend without axes. */
export function Sparkline({ points, xExtent, yExtent, color }: SparklineProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.sparkline}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <ChartSeries
          points={points}
          scaleX={createScale(xExtent, [LINE_INSET, width - LINE_INSET])}
          scaleY={createScale(yExtent, [HEIGHT - MIN_AREA_HEIGHT, LINE_INSET])}
          baselineY={HEIGHT}
          color={color}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ sparkline: { height: HEIGHT, pointerEvents: 'none' } });
