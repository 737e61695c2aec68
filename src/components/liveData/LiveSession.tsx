import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { UnknownAdapterBanner } from '@/components/connection/UnknownAdapterBanner';
import { LiveValues } from '@/components/liveData/LiveValues';
import { openParameterPicker } from '@/components/liveData/openParameterPicker';
import { SaveSnapshotButton } from '@/components/liveData/SaveSnapshotButton';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { useLivePolling } from '@/lib/hooks/liveData/useLivePolling';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import type { LiveParameter } from '@/lib/operations/liveData/liveParameter';
import { MAX_POLLED_PARAMETER_COUNT } from '@/lib/operations/liveData/pollParameters';
import type { LiveStore } from '@/lib/stores/liveStore';

function InterruptionBanner({ store }: { store: LiveStore }): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const status = useStore(store, (state) => state.status);
  const error = useStore(store, (state) => state.error);
  if (error !== null) return <ErrorBanner error={error} onRetry={store.getState().clearError} />;
  if (status === 'live') return null;
  return (
    <Banner
      tone="warning"
      icon={status === 'ignitionOff' ? 'ignition' : 'timer'}
      title={formatMessage(`liveData.${status}.title`)}
      message={formatMessage(`liveData.${status}.message`)}
    />
  );
}

interface LiveSessionProps {
  car: ConnectedVehicle;
  parameters: readonly LiveParameter[];
}

export function LiveSession({ car, parameters }: LiveSessionProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const scrollViewRef = useRef<ScrollView>(null);
  const selectionKey = parameters.map(({ id }) => id).join();
  // A pause applies to one selection, so that newly chosen values start at once.
  const [pausedSelectionKey, setPausedSelectionKey] = useState<string | null>(null);
  const isPaused = pausedSelectionKey === selectionKey;
  const store = useLivePolling(car, parameters, isPaused);
  return (
    <Screen
      title={formatMessage('liveData.title')}
      scrollViewRef={scrollViewRef}
      headerAction={{
        label: formatMessage('liveData.selectedCount', {
          selectedCount: parameters.length,
          maxCount: MAX_POLLED_PARAMETER_COUNT,
        }),
        onPress: () => openParameterPicker('all'),
      }}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isPaused ? 'play' : 'pause'}
            label={formatMessage(isPaused ? 'liveData.resume' : 'liveData.pause')}
            onPress={() => setPausedSelectionKey(isPaused ? null : selectionKey)}
          />
          <SaveSnapshotButton vehicleId={car.vehicle.id} store={store} parameters={parameters} />
        </ButtonRow>
      }
    >
      <UnknownAdapterBanner vehicle={car.vehicle} />
      {!isPaused && <InterruptionBanner store={store} />}
      <LiveValues
        key={selectionKey}
        store={store}
        parameters={parameters}
        isPaused={isPaused}
        onTilePress={() => scrollViewRef.current?.scrollTo({ y: 0 })}
      />
      <Button
        variant="text"
        icon="add"
        label={formatMessage('liveData.editValues')}
        onPress={() => openParameterPicker('all')}
      />
    </Screen>
  );
}
