export interface ChartPoint {
  x: number;
  /** Null interrupts the line. */
  y: number | null;
}

export interface PlottedPoint extends ChartPoint {
  y: number;
}

export type Interval = readonly [start: number, end: number];

const MAX_STEP_COUNT = 4;
const ROUND_STEP_FACTORS = [1, 2, 5];

export function isPlotted(point: ChartPoint): point is PlottedPoint {
  return point.y !== null;
}

/** Maps `domain` linearly onto `range`. */
export function createScale(domain: Interval, range: Interval): (value: number) => number {
  const slope = (range[1] - range[0]) / (domain[1] - domain[0]);
  return (value) => range[0] + (value - domain[0]) * slope;
}

/** The extent of `points`, widened to `minSpan` so that noise in a steady value looks small. */
export function getValueExtent(points: readonly ChartPoint[], minSpan: number): Interval {
  const values = points.filter(isPlotted).map(({ y }) => y);
  if (values.length === 0) return [0, minSpan];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(max - min, minSpan);
  const centeredStart = (min + max - span) / 2;
  // Values that are never negative get no negative axis.
  const start = min >= 0 ? Math.max(centeredStart, 0) : centeredStart;
  return [start, start + span];
}

/** Round values, in ascending order, of which the first and last enclose the extent. */
export function listTicks([min, max]: Interval): number[] {
  const minStep = (max - min) / MAX_STEP_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * (ROUND_STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  return Array.from(
    { length: Math.ceil(max / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/** SVG path data for the line through `points` and for the area between it and `baselineY`. */
export function createPaths(
  points: readonly ChartPoint[],
  baselineY: number,
): { linePath: string; areaPath: string } {
  let linePath = '';
  let areaPath = '';
  points.forEach((point, index) => {
    if (!isPlotted(point)) return;
    const x = point.x.toFixed(1);
    const position = `${x} ${point.y.toFixed(1)}`;
    const isSegmentStart = (points[index - 1]?.y ?? null) === null;
    const isSegmentEnd = (points[index + 1]?.y ?? null) === null;
    if (isSegmentStart) {
      linePath += `M${position}`;
      areaPath += `M${x} ${baselineY}`;
    }
    linePath += `L${position}`;
    areaPath += `L${position}`;
    if (isSegmentEnd) areaPath += `V${baselineY}Z`;
  });
  return { linePath, areaPath };
}

export function findNearestPoint(
  points: readonly ChartPoint[],
  x: number,
): PlottedPoint | undefined {
  return points
    .filter(isPlotted)
    .sort((left, right) => Math.abs(left.x - x) - Math.abs(right.x - x))[0];
}
