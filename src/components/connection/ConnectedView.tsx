import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ConnectedLayout, type ConnectionProps } from '@/components/connection/ConnectedLayout';
import { NoVinView } from '@/components/connection/NoVinView';
import { useFinishConnect, useIsForUsedCarCheck } from '@/components/connection/useFinishConnect';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import type { Vehicle } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicleMatch } from '@/lib/hooks/connection/useVehicleMatch';
import { useSaveVehicle } from '@/lib/hooks/garage/useVehicleMutations';
import { useVehicles } from '@/lib/hooks/garage/useVehicles';

interface VehicleViewProps extends ConnectionProps {
  vehicle: Vehicle;
}

function CreateVehicleButton({ vin, variant }: { vin: string; variant?: 'text' }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <Button
      variant={variant}
      label={formatMessage('connection.match.createFromVin')}
      onPress={() => router.navigate({ pathname: '/vehicle-form', params: { vin } })}
    />
  );
}

function ActiveVehicleView({ connection, vehicle }: VehicleViewProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const finishConnect = useFinishConnect();
  const actionLabel = formatMessage(
    useIsForUsedCarCheck() ? 'usedCar.actions.start' : 'common.done',
  );
  return (
    <ConnectedLayout
      connection={connection}
      icon="check"
      tone="success"
      title={formatMessage('connection.connected.title', { name: vehicle.nickname })}
      message={formatMessage('connection.connected.message')}
      footer={<Button label={actionLabel} onPress={() => finishConnect(vehicle.id)} />}
    />
  );
}

function OtherVehicleView({ connection, vehicle }: VehicleViewProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const finishConnect = useFinishConnect();
  const name = vehicle.nickname;
  const actionLabel = formatMessage('connection.match.switchVehicle', { name });
  return (
    <ConnectedLayout
      connection={connection}
      icon="vehicle"
      title={formatMessage('connection.match.otherVehicleTitle', { name })}
      message={formatMessage('connection.match.otherVehicleMessage')}
      footer={<Button label={actionLabel} onPress={() => finishConnect(vehicle.id)} />}
    />
  );
}

function PlausibleVehicleView({
  connection,
  vehicle,
  vin,
}: VehicleViewProps & { vin: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  const finishConnect = useFinishConnect();
  const saveVehicle = useSaveVehicle(vehicle.id);

  function adoptVin(): void {
    // Success unmounts this view, which would drop a callback of `mutate`. The banner shows errors.
    saveVehicle.mutateAsync({ ...vehicle, vin }).then(finishConnect, () => undefined);
  }

  return (
    <ConnectedLayout
      connection={connection}
      icon="vehicle"
      title={formatMessage('connection.match.adoptTitle', { name: vehicle.nickname })}
      message={formatMessage('connection.match.adoptMessage')}
      footer={
        <>
          <Button
            label={formatMessage('connection.match.adopt')}
            isLoading={saveVehicle.isPending}
            onPress={adoptVin}
          />
          <CreateVehicleButton vin={vin} variant="text" />
        </>
      }
    >
      <ErrorBanner error={saveVehicle.error} />
    </ConnectedLayout>
  );
}

function UnknownVinView({ connection, vin }: ConnectionProps & { vin: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <ConnectedLayout
      connection={connection}
      icon="vin"
      title={formatMessage('connection.match.newVinTitle')}
      message={formatMessage('connection.match.newVinMessage')}
      footer={<CreateVehicleButton vin={vin} />}
    />
  );
}

/** Shown while the garage is loading or cannot be read. */
function UnmatchedView({ connection }: ConnectionProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { error, refetch } = useVehicles();
  return (
    <ConnectedLayout
      connection={connection}
      icon="bluetoothConnect"
      title={formatMessage('connection.status.connected')}
      message={formatMessage('connection.connected.message')}
    >
      <ErrorBanner error={error} onRetry={() => void refetch()} />
    </ConnectedLayout>
  );
}

export function ConnectedView({ connection }: ConnectionProps): ReactElement {
  const match = useVehicleMatch(connection);
  if (!match) return <UnmatchedView connection={connection} />;
  switch (match.kind) {
    case 'activeVehicle':
      return <ActiveVehicleView connection={connection} vehicle={match.vehicle} />;
    case 'otherVehicle':
      return <OtherVehicleView connection={connection} vehicle={match.vehicle} />;
    case 'plausibleVehicle':
      return (
        <PlausibleVehicleView connection={connection} vehicle={match.vehicle} vin={match.vin} />
      );
    case 'unknownVin':
      return <UnknownVinView connection={connection} vin={match.vin} />;
    case 'noVin':
      return <NoVinView connection={connection} />;
  }
}
