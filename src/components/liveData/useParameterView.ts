import { getValueExtent, type ChartPoint, type Interval } from '@/components/ui/chartGeometry';
import { colors } from '@/constants/theme';
import { formatQuantityParts } from '@/lib/documents/parameterTexts';
import { useSampleSeries } from '@/lib/hooks/liveData/useLivePolling';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { usePreferences } from '@/lib/hooks/usePreferences';
import { MISSING_VALUE_TEXT, type MeasurementParts } from '@/lib/i18n/numberFormatters';
import type { LiveParameter } from '@/lib/operations/liveData/liveParameter';
import {
  getFreshness,
  type Freshness,
  type SampleSeries,
} from '@/lib/operations/liveData/sampleSeries';
import type { LiveStore } from '@/lib/stores/liveStore';
import { convertMeasurement } from '@/lib/units/convertMeasurement';

/** A chart spans at least this many raw steps, and at least this fraction of the value. */
const MIN_SPAN_STEP_COUNT = 4;
const MIN_SPAN_FRACTION = 0.08;
const MIN_SPAN = 0.04;

const NO_VALUE: MeasurementParts = { value: MISSING_VALUE_TEXT, unit: '' };

export interface ParameterViewProps {
  store: LiveStore;
  parameter: LiveParameter;
  label: string;
  color: string;
}

interface ParameterView {
  series: SampleSeries;
  freshness: Freshness;
  text: MeasurementParts;
  /** Monotonic time against the value in the preferred unit. */
  points: ChartPoint[];
  yExtent: Interval;
  lineColor: string;
}

/** Subscribes to the samples of one parameter and prepares them for its tile or chart. */
export function useParameterView({ store, parameter, color }: ParameterViewProps): ParameterView {
  const localizer = useLocalizer();
  const units = usePreferences((preferences) => preferences.units);
  const series = useSampleSeries(store, parameter.id);
  const { samples, lastValue } = series;
  const freshness = getFreshness(series);

  const convertValue = (value: number): number =>
    convertMeasurement({ value, unit: parameter.unit }, units).value;
  const points = samples.map(({ timeMs, value }) => ({
    x: timeMs,
    y: value === null ? null : convertValue(value),
  }));
  const stepSize = convertValue(parameter.layouts[0]?.scale ?? 1) - convertValue(0);
  const minSpan = Math.max(
    stepSize * MIN_SPAN_STEP_COUNT,
    Math.abs(convertValue(lastValue ?? 0)) * MIN_SPAN_FRACTION,
    MIN_SPAN,
  );
  return {
    series,
    freshness,
    text:
      lastValue === null ? NO_VALUE : formatQuantityParts(localizer, parameter.quantity, lastValue),
    points,
    yExtent: parameter.isFlag ? [0, 1] : getValueExtent(points, minSpan),
    lineColor: freshness === 'current' ? color : colors.inactiveIcon,
  };
}
