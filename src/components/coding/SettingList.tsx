import { useState, type ReactElement } from 'react';

import { SettingSheet } from '@/components/coding/SettingSheet';
import { hasOwnRow, UnavailableSettings } from '@/components/coding/UnavailableSettings';
import { DescribedErrorState } from '@/components/ui/DescribedErrorState';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import type { SettingDefinition } from '@/lib/catalog/coding/settingDefinition';
import { formatSettingValue } from '@/lib/documents/writeTexts';
import { useCarSettings } from '@/lib/hooks/coding/useCodingReads';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { MessageFormatter } from '@/lib/i18n/messageFormatter';
import { matchesSearchQuery } from '@/lib/i18n/normalizeSearchText';
import type { ModuleSettings } from '@/lib/operations/coding/readSettings';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';

const VALUE_SKELETON_WIDTH = 28;

function getSearchText(
  { name, record, isHiddenFeature }: SettingDefinition,
  formatMessage: MessageFormatter,
): string {
  return [
    formatMessage(`carSettings.${name}.title`),
    formatMessage(`carSettings.${name}.description`),
    formatMessage(`modules.${record.moduleKind}`),
    isHiddenFeature ? formatMessage('customize.hiddenFeature') : '',
  ].join(' ');
}

function filterModules(
  modules: readonly ModuleSettings[],
  query: string,
  formatMessage: MessageFormatter,
): ModuleSettings[] {
  return modules
    .map(({ moduleKind, readings }) => ({
      moduleKind,
      readings: readings.filter(({ setting }) =>
        matchesSearchQuery(getSearchText(setting, formatMessage), query),
      ),
    }))
    .filter(({ readings }) => readings.length > 0);
}

interface ModuleGroupProps extends ModuleSettings {
  /** Hides the values, which a write may have made stale. */
  isRefreshing: boolean;
  onSelect: (setting: SettingDefinition) => void;
}

function ModuleGroup({
  moduleKind,
  readings,
  isRefreshing,
  onSelect,
}: ModuleGroupProps): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const listedReadings = readings.filter(hasOwnRow);
  if (listedReadings.length === 0) return null;
  return (
    <RowGroup title={formatMessage(`modules.${moduleKind}`)}>
      {listedReadings.map(({ setting, value }) => (
        <ListRow
          key={setting.name}
          icon={setting.topic}
          title={formatMessage(`carSettings.${setting.name}.title`)}
          subtitle={setting.isHiddenFeature ? formatMessage('customize.hiddenFeature') : undefined}
          value={isRefreshing ? undefined : formatSettingValue(formatMessage, value)}
          trailing={isRefreshing && <Skeleton width={VALUE_SKELETON_WIDTH} />}
          onPress={() => onSelect(setting)}
        />
      ))}
    </RowGroup>
  );
}

export function SettingList({ car }: { car: ConnectedVehicle }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { data: modules, error, isFetching, refetch } = useCarSettings(car);
  const [query, setQuery] = useState('');
  const [selectedSetting, setSelectedSetting] = useState<SettingDefinition | null>(null);

  if (error && !isFetching) {
    return <DescribedErrorState error={error} onRetry={() => void refetch()} />;
  }
  if (!modules) return <SkeletonRows rowCount={7} />;

  const matchingModules = filterModules(modules, query, formatMessage);
  const selectedReading = modules
    .flatMap(({ readings }) => readings)
    .find(({ setting }) => setting === selectedSetting);
  return (
    <>
      <SearchField
        label={formatMessage('customize.search')}
        value={query}
        onChangeText={setQuery}
      />
      {matchingModules.length === 0 && (
        <EmptyState
          icon="search"
          title={formatMessage('customize.noMatches.title')}
          message={formatMessage('customize.noMatches.message')}
        />
      )}
      {matchingModules.map((module) => (
        <ModuleGroup
          key={module.moduleKind}
          {...module}
          isRefreshing={isFetching}
          onSelect={setSelectedSetting}
        />
      ))}
      <UnavailableSettings
        modules={matchingModules}
        isReading={isFetching}
        onReadAgain={() => void refetch()}
      />
      {selectedReading && (
        <SettingSheet
          car={car}
          reading={selectedReading}
          isRefreshing={isFetching}
          onClose={() => setSelectedSetting(null)}
        />
      )}
    </>
  );
}
