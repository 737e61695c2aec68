import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useParameterView, type ParameterViewProps } from '@/components/liveData/useParameterView';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Sparkline } from '@/components/ui/Sparkline';
import { cardSurface, spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** A shorter history does not yet fill the width of the tile. */
const MIN_SPARKLINE_DURATION_MS = 5000;

export function ParameterTile({
  onPress,
  ...viewProps
}: ParameterViewProps & { onPress: () => void }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { text, freshness, points, yExtent, lineColor } = useParameterView(viewProps);
  const warning =
    freshness === 'stale' || freshness === 'missing'
      ? formatMessage(`liveData.status.${freshness}`)
      : '';
  const endTimeMs = points.at(-1)?.x ?? 0;
  const startTimeMs = Math.min(points[0]?.x ?? 0, endTimeMs - MIN_SPARKLINE_DURATION_MS);
  return (
    <HapticPressable
      aria-label={`${viewProps.label}: ${text.value} ${text.unit} ${warning}`.trim()}
      accessibilityHint={formatMessage('liveData.chart.showHint')}
      onPress={onPress}
      style={styles.tile}
    >
      <AppText variant="caption" style={styles.label}>
        {viewProps.label}
      </AppText>
      <View style={styles.reading}>
        <AppText
          variant="value"
          tone={freshness === 'current' ? undefined : 'neutral'}
          style={styles.value}
        >
          {text.value}
        </AppText>
        <AppText variant="secondary">{text.unit}</AppText>
      </View>
      {warning ? (
        <AppText variant="badge" tone="warning" style={styles.warning}>
          {warning}
        </AppText>
      ) : (
        <Sparkline
          points={points}
          xExtent={[startTimeMs, endTimeMs]}
          yExtent={yExtent}
          color={lineColor}
        />
      )}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...cardSurface,
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.line,
    padding: spacing.gap,
    paddingBottom: spacing.small,
  },
  label: { flexGrow: 1 },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.tiny,
  },
  value: { fontSize: 24, lineHeight: 29 },
  warning: { paddingVertical: 5 },
});
