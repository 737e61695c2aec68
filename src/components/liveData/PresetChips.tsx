import type { ReactElement } from 'react';

import { FilterChips } from '@/components/ui/FilterChips';
import { SectionTitle } from '@/components/ui/RowGroup';
import { PRESET_IDS } from '@/lib/catalog/liveData/parameterPresets';
import type { ParameterSummary } from '@/lib/db/liveParameters';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { selectPresetIds } from '@/lib/operations/liveData/parameterSelection';

interface PresetChipsProps {
  parameters: readonly ParameterSummary[];
  selectedIds: readonly string[];
  onSelect: (ids: readonly string[]) => void;
}

/** Offers the presets that `parameters` can fill. */
export function PresetChips({
  parameters,
  selectedIds,
  onSelect,
}: PresetChipsProps): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const title = formatMessage('liveData.picker.presetsTitle');
  const presetIds = PRESET_IDS.filter(
    (presetId) => selectPresetIds(presetId, parameters).length > 0,
  );
  if (presetIds.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} isInList />
      <FilterChips
        layout="wrap"
        accessibilityLabel={title}
        options={presetIds.map((value) => ({
          value,
          label: formatMessage(`liveData.presets.${value}`),
        }))}
        selectedValue={
          presetIds.find(
            (presetId) => selectPresetIds(presetId, parameters).join() === selectedIds.join(),
          ) ?? null
        }
        onSelect={(presetId) => onSelect(selectPresetIds(presetId, parameters))}
      />
    </>
  );
}
