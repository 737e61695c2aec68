import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { ActiveVehicleGate } from '@/components/vehicle/ActiveVehicleGate';
import { ToolGrid } from '@/components/vehicle/ToolGrid';
import { VehicleActions } from '@/components/vehicle/VehicleActions';
import { VehicleHero } from '@/components/vehicle/VehicleHero';
import { VehicleStats } from '@/components/vehicle/VehicleStats';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useConnectionStatus } from '@/lib/hooks/useVehicleConnection';

const STATUS_TONES = { connected: 'success', disconnected: 'neutral', lost: 'danger' } as const;

function VehicleHome({ vehicle }: { vehicle: GarageVehicle }): ReactElement {
  const { formatMessage } = useLocalizer();
  const status = useConnectionStatus(vehicle);
  const statusBadge = (
    <StatusBadge
      hasDot
      tone={STATUS_TONES[status]}
      label={formatMessage(`connection.status.${status}`)}
    />
  );
  const connectButton = (
    <Button
      icon="bluetooth"
      label={formatMessage(`connection.actions.${status === 'lost' ? 'reconnect' : 'connect'}`)}
      onPress={() => router.navigate('/connect')}
    />
  );
  return (
    <Screen variant="tab" footer={status !== 'connected' && connectButton}>
      <VehicleStats vehicle={vehicle} />
      <VehicleHero vehicle={vehicle} badge={statusBadge} />
      <ToolGrid vehicle={vehicle} />
      <VehicleActions vehicle={vehicle} />
    </Screen>
  );
}

export function VehicleHomeScreen(): ReactElement {
  return (
    <ActiveVehicleGate variant="tab">
      {(vehicle) => <VehicleHome key={vehicle.id} vehicle={vehicle} />}
    </ActiveVehicleGate>
  );
}
