import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUP_ICONS } from '@/components/liveData/groupIcons';
import { openParameterPicker } from '@/components/liveData/openParameterPicker';
import { ParameterChartCard } from '@/components/liveData/ParameterChartCard';
import { ParameterTile } from '@/components/liveData/ParameterTile';
import type { ParameterViewProps } from '@/components/liveData/useParameterView';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { Surface } from '@/components/ui/Surface';
import { colors, spacing } from '@/constants/theme';
import { PARAMETER_GROUPS, type ParameterGroup } from '@/lib/catalog/liveData/quantities';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { LiveParameter } from '@/lib/operations/liveData/liveParameter';
import type { LiveStore } from '@/lib/stores/liveStore';

interface LiveValuesProps {
  store: LiveStore;
  parameters: readonly LiveParameter[];
  isPaused: boolean;
  onTilePress: () => void;
}

/** One parameter in a chart, chosen by its tile or its group, and a tile for each of the others. */
export function LiveValues({
  store,
  parameters,
  isPaused,
  onTilePress,
}: LiveValuesProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const [chartGroup, setChartGroup] = useState<ParameterGroup>(parameters[0]?.group ?? 'engine');
  const [chartId, setChartId] = useState<string>();
  const groupParameters = parameters.filter(({ group }) => group === chartGroup);
  const chartParameter = groupParameters.find(({ id }) => id === chartId) ?? groupParameters[0];

  function getViewProps(parameter: LiveParameter): ParameterViewProps {
    const name = formatMessage(`quantities.${parameter.quantity}`);
    const isNameShared = parameters.some(
      (other) => other !== parameter && other.quantity === parameter.quantity,
    );
    const label = isNameShared
      ? `${name} · ${formatMessage(`modules.${parameter.module.kind}`)}`
      : name;
    const color =
      colors.chartSeries[parameters.indexOf(parameter) % colors.chartSeries.length] ??
      colors.primaryAction;
    return { store, parameter, label, color };
  }

  function showInChart({ id, group }: LiveParameter): void {
    setChartGroup(group);
    setChartId(id);
    onTilePress();
  }

  return (
    <>
      <FilterChips
        accessibilityLabel={formatMessage('liveData.groupLabel')}
        options={PARAMETER_GROUPS.map((value) => ({
          value,
          label: formatMessage(`liveData.groups.${value}`),
        }))}
        selectedValue={chartGroup}
        onSelect={setChartGroup}
      />
      {chartParameter ? (
        <ParameterChartCard
          key={chartParameter.id}
          {...getViewProps(chartParameter)}
          isPaused={isPaused}
        />
      ) : (
        <Surface>
          <EmptyState
            icon={GROUP_ICONS[chartGroup]}
            title={formatMessage('liveData.emptyGroup.title')}
            message={formatMessage('liveData.emptyGroup.message')}
            secondaryAction={{
              label: formatMessage('liveData.chooseValues'),
              onPress: () => openParameterPicker(chartGroup),
            }}
          />
        </Surface>
      )}
      <View style={styles.grid}>
        {parameters
          .filter((parameter) => parameter !== chartParameter)
          .map((parameter) => (
            <ParameterTile
              key={parameter.id}
              {...getViewProps(parameter)}
              onPress={() => showInChart(parameter)}
            />
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
});
