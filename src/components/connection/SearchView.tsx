import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AdapterList } from '@/components/connection/AdapterList';
import { ConnectLayout } from '@/components/connection/ConnectLayout';
import { TipList, type TipId } from '@/components/connection/TipList';
import { Button } from '@/components/ui/Button';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { AdapterSearch } from '@/lib/hooks/connection/useAdapterSearch';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { navigateBack } from '@/lib/navigateBack';
import type { AdapterChoice } from '@/lib/operations/connection/adapterChoices';

const NO_ADAPTER_TIP_IDS: readonly TipId[] = [
  'plugIn',
  Platform.OS === 'ios' ? 'lowEnergyOnly' : 'pairFirst',
  'otherApps',
];

type SearchPhase = 'searching' | 'found' | 'empty';

interface SearchViewProps {
  search: AdapterSearch;
  onSelect: (adapter: AdapterChoice) => void;
}

function getSearchPhase({ status, choices }: AdapterSearch): SearchPhase {
  if (choices.isAdapterDiscovered) return 'found';
  return status === 'searching' ? 'searching' : 'empty';
}

export function SearchView({ search, onSelect }: SearchViewProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { likelyAdapters, otherDevices } = search.choices;
  const isSearching = search.status === 'searching';
  const phase = getSearchPhase(search);
  const footer = isSearching ? (
    <Button variant="secondary" label={formatMessage('common.cancel')} onPress={navigateBack} />
  ) : (
    <Button
      variant={phase === 'empty' ? 'primary' : 'secondary'}
      label={formatMessage('connection.actions.searchAgain')}
      onPress={search.restartSearch}
    />
  );

  return (
    <ConnectLayout
      icon={phase === 'empty' ? 'search' : 'bluetooth'}
      isPulsing={isSearching}
      title={formatMessage(`connection.search.${phase}Title`)}
      message={formatMessage(`connection.search.${phase}Message`)}
      footer={footer}
    >
      {isSearching && likelyAdapters.length === 0 && <SkeletonRows rowCount={2} />}
      <AdapterList
        title={formatMessage(
          phase === 'found' ? 'connection.search.adapters' : 'connection.search.lastAdapter',
        )}
        adapters={likelyAdapters}
        isHighlighted={() => true}
        onSelect={onSelect}
      />
      {phase === 'empty' && <TipList tipIds={NO_ADAPTER_TIP_IDS} />}
      <AdapterList
        title={formatMessage('connection.search.otherDevices')}
        adapters={otherDevices}
        isHighlighted={() => false}
        onSelect={onSelect}
      />
    </ConnectLayout>
  );
}
