import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Vehicle } from '@/lib/db/vehicles';
import { useConnectionStore, useIsConnectionBusy } from '@/lib/hooks/connection/useConnectionStore';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicleConnection } from '@/lib/hooks/connection/useVehicleConnection';
import type { ConnectedAdapter } from '@/lib/operations/connection/vehicleConnection';

function DisconnectRow({ adapter }: { adapter: ConnectedAdapter }): ReactElement {
  const { formatMessage } = useLocalizer();
  const disconnect = useConnectionStore((state) => state.disconnect);
  const isBusy = useIsConnectionBusy();
  const adapterKind = formatMessage(`connection.adapterKinds.${adapter.kind}`);
  return (
    <ListRow
      icon="disconnected"
      title={formatMessage('connection.actions.disconnect')}
      subtitle={
        isBusy ? formatMessage('connection.connected.busy') : `${adapter.name} · ${adapterKind}`
      }
      hasChevron={false}
      isDisabled={isBusy}
      onPress={() => void disconnect()}
    />
  );
}

export function VehicleActions({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { formatMessage } = useLocalizer();
  const connection = useVehicleConnection(vehicle);
  const params = { vehicleId: vehicle.id };
  return (
    <RowGroup>
      <ListRow
        icon="compatibility"
        title={formatMessage('compatibility.summary')}
        onPress={() => router.navigate({ pathname: '/compatibility', params })}
      />
      <ListRow
        icon="edit"
        title={formatMessage('garage.form.editTitle')}
        subtitle={[vehicle.registration, vehicle.vin].filter(Boolean).join(' · ')}
        onPress={() => router.navigate({ pathname: '/vehicle-form', params })}
      />
      {connection && <DisconnectRow adapter={connection.adapter} />}
    </RowGroup>
  );
}
