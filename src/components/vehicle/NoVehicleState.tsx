import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function NoVehicleState(): ReactElement {
  const { formatMessage } = useLocalizer();
  const openConnect = (): void => router.navigate('/connect');
  const openForm = (): void => router.navigate('/vehicle-form');
  return (
    <EmptyState
      icon="vehicle"
      title={formatMessage('connection.gate.noVehicleTitle')}
      message={formatMessage('connection.gate.noVehicleMessage')}
      action={{ label: formatMessage('connection.actions.connect'), onPress: openConnect }}
      secondaryAction={{ label: formatMessage('vehicle.enterDetails'), onPress: openForm }}
    />
  );
}
