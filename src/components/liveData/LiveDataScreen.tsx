import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionGate } from '@/components/connection/ConnectionGate';
import { LiveSession } from '@/components/liveData/LiveSession';
import { openParameterPicker } from '@/components/liveData/openParameterPicker';
import { DescribedErrorState } from '@/components/ui/DescribedErrorState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useSelectedParameters } from '@/lib/hooks/liveData/useLiveParameters';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import { MAX_POLLED_PARAMETER_COUNT } from '@/lib/operations/liveData/pollParameters';

function LiveDataSkeleton(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <View accessible aria-busy aria-label={formatMessage('shell.loading')} style={styles.skeleton}>
      {[0, 1, 2, 3].map((chipIndex) => (
        <Skeleton key={chipIndex} width="23%" height={32} />
      ))}
      <Skeleton height={344} />
      {[0, 1, 2, 3].map((tileIndex) => (
        <Skeleton key={tileIndex} width="48.3%" height={94} />
      ))}
    </View>
  );
}

function ConnectedLiveData({ car }: { car: ConnectedVehicle }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { data: parameters, error, failureCount, refetch } = useSelectedParameters(car);

  function renderPlaceholder(): ReactElement {
    if (error) return <DescribedErrorState error={error} onRetry={() => void refetch()} />;
    // Only a read that found the ignition off is retried.
    if (failureCount > 0) {
      return (
        <EmptyState
          icon="ignition"
          tone="warning"
          title={formatMessage('liveData.ignitionOff.title')}
          message={formatMessage('liveData.ignitionOff.message')}
        />
      );
    }
    if (!parameters) return <LiveDataSkeleton />;
    return (
      <EmptyState
        icon="liveData"
        title={formatMessage('liveData.empty.title')}
        message={formatMessage('liveData.empty.message', { maxCount: MAX_POLLED_PARAMETER_COUNT })}
        action={{
          label: formatMessage('liveData.chooseValues'),
          onPress: () => openParameterPicker('all'),
        }}
      />
    );
  }

  if (parameters?.length && failureCount === 0) {
    return <LiveSession car={car} parameters={parameters} />;
  }
  return <Screen title={formatMessage('liveData.title')}>{renderPlaceholder()}</Screen>;
}

export function LiveDataScreen(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <ConnectionGate title={formatMessage('liveData.title')} featureGroup="liveData">
      {(car) => <ConnectedLiveData car={car} />}
    </ConnectionGate>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.gap,
  },
});
