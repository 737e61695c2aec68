import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import {
  createScale,
  findNearestPoint,
  isPlotted,
  type ChartPoint,
  type Interval,
  type PlottedPoint,
} from '@/components/ui/chartGeometry';
import { ChartSeries } from '@/components/ui/ChartSeries';
import { colors, radii, spacing } from '@/constants/theme';

const MARKER_RADIUS = 4;
const AXIS_LINE_HEIGHT = 14;
/** Centres the top and bottom grid lines on their labels. */
const PLOT_INSET = AXIS_LINE_HEIGHT / 2;

interface LineChartProps {
  points: readonly ChartPoint[];
  xExtent: Interval;
  /** Spread evenly below the plot. */
  xLabels: readonly string[];
  /** Evenly spaced and ascending. The first and last are the limits of the plot. */
  yTicks: readonly number[];
  formatTick: (y: number) => string;
  /** The text shown for a touched point. */
  formatPoint: (point: PlottedPoint) => string;
  color: string;
  height: number;
  accessibilityLabel: string;
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="secondary" maxFontSizeMultiplier={1.3} style={styles.axisLabel}>
      {text}
    </AppText>
  );
}

/** A touched point stays marked until it is no longer among `points`. */
export function LineChart({
  points,
  xExtent,
  xLabels,
  yTicks,
  formatTick,
  formatPoint,
  color,
  height,
  accessibilityLabel,
}: LineChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [touchedX, setTouchedX] = useState<number>();
  const xRange: Interval = [1, width - MARKER_RADIUS];
  const baselineY = height - PLOT_INSET;
  const scaleX = createScale(xExtent, xRange);
  const scaleY = createScale([Math.min(...yTicks), Math.max(...yTicks)], [baselineY, PLOT_INSET]);
  const [latestPoint] = points.slice(-1).filter(isPlotted);
  const touchedPoint = points.filter(isPlotted).find(({ x }) => x === touchedX);

  function markTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    setTouchedX(findNearestPoint(points, createScale(xRange, xExtent)(nativeEvent.locationX))?.x);
  }

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={markTouchedPoint}
        onResponderRelease={markTouchedPoint}
        onResponderTerminate={() => setTouchedX(undefined)}
      >
        <Svg width="100%" height={height}>
          {yTicks.map((tick) => (
            <Line
              key={tick}
              x1={0}
              x2={width}
              y1={scaleY(tick)}
              y2={scaleY(tick)}
              stroke={colors.divider}
            />
          ))}
          <ChartSeries
            points={points}
            scaleX={scaleX}
            scaleY={scaleY}
            baselineY={baselineY}
            color={color}
          />
          {latestPoint && (
            <Circle
              cx={scaleX(latestPoint.x)}
              cy={scaleY(latestPoint.y)}
              r={MARKER_RADIUS}
              fill={color}
            />
          )}
          {touchedPoint && (
            <>
              <Line
                x1={scaleX(touchedPoint.x)}
                x2={scaleX(touchedPoint.x)}
                y1={PLOT_INSET}
                y2={baselineY}
                stroke={colors.secondaryText}
                strokeDasharray="3 3"
              />
              <Circle
                cx={scaleX(touchedPoint.x)}
                cy={scaleY(touchedPoint.y)}
                r={MARKER_RADIUS}
                fill={colors.primaryText}
              />
            </>
          )}
        </Svg>
        <View style={styles.xAxis}>
          {xLabels.map((label) => (
            <AxisLabel key={label} text={label} />
          ))}
        </View>
        {touchedPoint && (
          <View
            style={[
              styles.readout,
              scaleX(touchedPoint.x) < width / 2 ? styles.rightAligned : styles.leftAligned,
            ]}
          >
            <AppText variant="badge">{formatPoint(touchedPoint)}</AppText>
          </View>
        )}
      </View>
      <View aria-hidden style={[styles.yAxis, { height }]}>
        {yTicks.map((tick) => (
          <AxisLabel key={tick} text={formatTick(tick)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.small },
  // With `box-only` a touch's `locationX` is relative to the plot, never to one of its children.
  plot: { flex: 1, pointerEvents: 'box-only' },
  xAxis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.line },
  yAxis: {
    minWidth: spacing.large,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  axisLabel: { fontSize: 11, lineHeight: AXIS_LINE_HEIGHT, fontVariant: ['tabular-nums'] },
  readout: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.iconTile,
    backgroundColor: colors.surfaceRaised,
  },
  leftAligned: { left: 0 },
  rightAligned: { right: 0 },
});
