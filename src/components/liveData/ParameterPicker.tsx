import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiscoveryStatus } from '@/components/liveData/DiscoveryStatus';
import { ParameterList, type EmptyReason } from '@/components/liveData/ParameterList';
import { PresetChips } from '@/components/liveData/PresetChips';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/FilterChips';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { PARAMETER_GROUPS, QUANTITIES } from '@/lib/catalog/liveData/quantities';
import type { ParameterSummary } from '@/lib/db/liveParameters';
import { searchParameters } from '@/lib/documents/parameterTexts';
import { useSaveSelection, useSupportedParameters } from '@/lib/hooks/liveData/useLiveParameters';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { navigateBack } from '@/lib/navigateBack';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import { listParameterChoices } from '@/lib/operations/liveData/parameterSelection';
import { MAX_POLLED_PARAMETER_COUNT } from '@/lib/operations/liveData/pollParameters';
import { showToast } from '@/lib/toast';

const GROUP_FILTERS = ['all', 'chosen', ...PARAMETER_GROUPS] as const;

type GroupFilter = (typeof GROUP_FILTERS)[number];

function getEmptyReason(isSearching: boolean, groupFilter: GroupFilter): EmptyReason {
  if (isSearching) return 'noMatch';
  return groupFilter === 'chosen' ? 'noneChosen' : 'none';
}

interface ParameterPickerProps {
  car: ConnectedVehicle;
  initialIds: readonly string[];
  initialGroup: string | undefined;
}

/** Each change is saved at once, so leaving by any route keeps it. */
export function ParameterPicker({
  car,
  initialIds,
  initialGroup,
}: ParameterPickerProps): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage } = localizer;
  const discovery = useSupportedParameters(car);
  const saveSelection = useSaveSelection(car.vehicle.id);
  const [storedIds, setStoredIds] = useState(initialIds);
  const [groupFilter, setGroupFilter] = useState(
    GROUP_FILTERS.find((group) => group === initialGroup) ?? 'all',
  );
  const [searchText, setSearchText] = useState('');

  const { parameters, isComplete } = discovery;
  const isSearching = searchText.trim() !== '';
  // An id without a row could not be deselected, so it does not count.
  const selectedIds = storedIds.filter(
    (id) => !isComplete || parameters.some((parameter) => parameter.id === id),
  );
  const hasPresets = isComplete && !isSearching && groupFilter === 'all';
  const allChoices = listParameterChoices(parameters, selectedIds);
  const choices = isSearching
    ? searchParameters(localizer, allChoices, searchText)
    : allChoices.filter(matchesGroupFilter);

  function matchesGroupFilter({ id, quantity }: ParameterSummary): boolean {
    if (groupFilter === 'chosen') return selectedIds.includes(id);
    return groupFilter === 'all' || QUANTITIES[quantity].group === groupFilter;
  }

  function selectIds(ids: readonly string[]): void {
    setStoredIds(ids);
    saveSelection.mutate(ids, {
      onError() {
        setStoredIds(selectedIds);
        showToast(formatMessage('liveData.picker.saveFailed'), 'error');
      },
    });
  }

  function toggleParameter(id: string): void {
    if (selectedIds.includes(id)) {
      selectIds(selectedIds.filter((selectedId) => selectedId !== id));
    } else if (selectedIds.length < MAX_POLLED_PARAMETER_COUNT) {
      selectIds([id, ...selectedIds]);
    } else {
      showToast(
        formatMessage('liveData.picker.limitReached', { maxCount: MAX_POLLED_PARAMETER_COUNT }),
      );
    }
  }

  return (
    <Screen
      title={formatMessage('liveData.chooseValues')}
      isScrollable={false}
      headerAction={{
        label: formatMessage('liveData.picker.clear'),
        isDisabled: selectedIds.length === 0,
        onPress: () => selectIds([]),
      }}
      footer={
        <Button
          label={
            selectedIds.length > 0
              ? formatMessage('liveData.picker.show', { count: selectedIds.length })
              : formatMessage('common.done')
          }
          onPress={navigateBack}
        />
      }
    >
      <View style={styles.filters}>
        <SearchField
          label={formatMessage('liveData.picker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {!isSearching && (
          <FilterChips
            accessibilityLabel={formatMessage('liveData.groupLabel')}
            options={GROUP_FILTERS.map((value) => ({
              value,
              label: formatMessage(`liveData.groups.${value}`),
            }))}
            selectedValue={groupFilter}
            onSelect={setGroupFilter}
          />
        )}
        <DiscoveryStatus discovery={discovery} />
      </View>
      <ParameterList
        key={groupFilter}
        choices={choices}
        selectedIds={selectedIds}
        onToggle={toggleParameter}
        discovery={discovery}
        emptyReason={getEmptyReason(isSearching, groupFilter)}
        header={
          hasPresets && (
            <PresetChips parameters={parameters} selectedIds={selectedIds} onSelect={selectIds} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingVertical: spacing.small },
});
