import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GarageQueryState } from '@/components/garage/GarageQueryState';
import { HistoryList } from '@/components/history/HistoryList';
import { VehiclePicker } from '@/components/history/VehiclePicker';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import type { HistoryFilter } from '@/lib/db/historyEntries';
import { useHistoryRefresh } from '@/lib/hooks/history/useHistory';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useActiveVehicle } from '@/lib/hooks/garage/useVehicles';

const KIND_FILTERS: readonly HistoryFilter['kind'][] = [
  'all',
  'scan',
  'write',
  'procedure',
  'snapshot',
  'usedCarCheck',
];

function VehicleHistory({ vehicleId }: { vehicleId: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  const [kind, setKind] = useState<HistoryFilter['kind']>('all');
  const options = KIND_FILTERS.map((value) => ({
    value,
    label: formatMessage(`history.filters.${value}`),
  }));
  useHistoryRefresh();
  return (
    <>
      <View style={styles.filters}>
        <FilterChips
          accessibilityLabel={formatMessage('history.filterLabel')}
          options={options}
          selectedValue={kind}
          onSelect={setKind}
        />
      </View>
      <HistoryList key={kind} vehicleId={vehicleId} kind={kind} onShowAll={() => setKind('all')} />
    </>
  );
}

export function HistoryScreen(): ReactElement {
  const { formatMessage } = useLocalizer();
  const vehicle = useActiveVehicle();
  return (
    <Screen
      variant="tab"
      title={formatMessage('shell.tabs.history')}
      titleAccessory={vehicle && <VehiclePicker activeVehicle={vehicle} />}
      isScrollable={!vehicle}
    >
      {vehicle ? (
        <VehicleHistory key={vehicle.id} vehicleId={vehicle.id} />
      ) : (
        <GarageQueryState>
          <EmptyState
            icon="history"
            title={formatMessage('history.noVehicle.title')}
            message={formatMessage('history.noVehicle.message')}
            action={{
              label: formatMessage('history.noVehicle.action'),
              onPress: () => router.navigate('/vehicle-form'),
            }}
          />
        </GarageQueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.screen, paddingVertical: spacing.tiny },
});
