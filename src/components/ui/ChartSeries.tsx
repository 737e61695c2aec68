import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { createPaths, type ChartPoint } from '@/components/ui/chartGeometry';

interface ChartSeriesProps {
  points: readonly ChartPoint[];
  scaleX: (x: number) => number;
  scaleY: (y: number) => number;
  baselineY: number;
  color: string;
}

/** A line over a fading area, for use inside an `Svg`. */
export function ChartSeries({
  points,
  scaleX,
  scaleY,
  baselineY,
  color,
}: ChartSeriesProps): ReactElement {
  const gradientId = useId();
  const scaledPoints = points.map(({ x, y }) => ({
    x: scaleX(x),
    y: y === null ? null : scaleY(y),
  }));
  const { linePath, areaPath } = createPaths(scaledPoints, baselineY);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.32} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
