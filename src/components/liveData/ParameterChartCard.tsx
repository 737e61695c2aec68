import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GROUP_ICONS } from '@/components/liveData/groupIcons';
import { useParameterView, type ParameterViewProps } from '@/components/liveData/useParameterView';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { listTicks, type PlottedPoint } from '@/components/ui/chartGeometry';
import { LineChart } from '@/components/ui/LineChart';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { spacing } from '@/constants/theme';
import { formatQuantity, formatQuantityParts } from '@/lib/documents/parameterTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import {
  getFreshness,
  getSampleRate,
  SERIES_DURATION_MS,
  type SampleSeries,
} from '@/lib/operations/liveData/sampleSeries';

const CHART_TO_WINDOW_HEIGHT_RATIO = 0.19;
const DURATION_SECONDS = SERIES_DURATION_MS / 1000;

function FreshnessBadge({
  series,
  isPaused,
}: {
  series: SampleSeries;
  isPaused: boolean;
}): ReactElement {
  const { formatMessage, formatNumber } = useLocalizer();
  const status = isPaused ? 'paused' : getFreshness(series);
  if (status !== 'current') {
    const tone = status === 'stale' || status === 'missing' ? 'warning' : 'neutral';
    return <StatusBadge hasDot tone={tone} label={formatMessage(`liveData.status.${status}`)} />;
  }
  const rate = getSampleRate(series);
  const label =
    rate === null
      ? formatMessage('liveData.status.live')
      : formatMessage('liveData.status.liveAtRate', {
          rate: formatNumber(Math.round(rate * 10) / 10),
        });
  return <StatusBadge hasDot tone="success" label={label} />;
}

export function ParameterChartCard({
  isPaused,
  ...viewProps
}: ParameterViewProps & { isPaused: boolean }): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage, formatNumber } = localizer;
  const windowHeight = useWindowDimensions().height;
  const { series, text, freshness, points, yExtent, lineColor } = useParameterView(viewProps);
  const { quantity, group, isFlag } = viewProps.parameter;
  const values = series.samples.flatMap(({ value }) => value ?? []);
  const endTimeMs = points.at(-1)?.x ?? 0;
  const formatValue = (value: number): string =>
    formatQuantityParts(localizer, quantity, value).value;

  function formatTick(tick: number): string {
    if (values.length === 0) return '';
    return isFlag ? formatValue(tick) : formatNumber(tick);
  }

  function formatPoint({ x }: PlottedPoint): string {
    const valueTexts = series.samples.flatMap(({ timeMs, value }) =>
      timeMs === x && value !== null ? formatQuantity(localizer, quantity, value) : [],
    );
    const seconds = Math.round((endTimeMs - x) / 1000);
    return [...valueTexts, formatMessage('liveData.chart.secondsAgo', { seconds })].join(' · ');
  }

  return (
    <Card
      title={viewProps.label}
      icon={GROUP_ICONS[group]}
      status={<FreshnessBadge series={series} isPaused={isPaused} />}
    >
      <View>
        <View accessible style={styles.reading}>
          <AppText
            variant="numeral"
            tone={freshness === 'current' ? undefined : 'neutral'}
            style={styles.numeral}
          >
            {text.value}
          </AppText>
          <AppText tone="neutral">{text.unit}</AppText>
        </View>
        <AppText variant="secondary" style={styles.range}>
          {values.length > 0 &&
            !isFlag &&
            formatMessage('liveData.chart.range', {
              min: formatValue(Math.min(...values)),
              max: formatValue(Math.max(...values)),
            })}
        </AppText>
      </View>
      <LineChart
        points={points}
        xExtent={[endTimeMs - SERIES_DURATION_MS, endTimeMs]}
        xLabels={[
          formatMessage('liveData.chart.secondsAgo', { seconds: DURATION_SECONDS }),
          formatMessage('liveData.chart.seconds', { seconds: DURATION_SECONDS / 2 }),
          formatMessage(isPaused ? 'liveData.chart.pause' : 'liveData.chart.now'),
        ]}
        yTicks={isFlag ? yExtent : listTicks(yExtent)}
        formatTick={formatTick}
        formatPoint={formatPoint}
        color={lineColor}
        height={Math.round(windowHeight * CHART_TO_WINDOW_HEIGHT_RATIO)}
        accessibilityLabel={formatMessage('liveData.chart.label')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.small,
    marginTop: -spacing.small,
  },
  numeral: { letterSpacing: -2 },
  range: { minHeight: 18, fontVariant: ['tabular-nums'] },
});
