import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { ConnectedLayout, type ConnectionProps } from '@/components/connection/ConnectedLayout';
import { useFinishConnect } from '@/components/connection/useFinishConnect';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatVehicleModel } from '@/lib/catalog/vehicles/formatVehicleModel';
import type { Vehicle } from '@/lib/db/vehicles';
import { useConnectionStore } from '@/lib/hooks/connection/useConnectionStore';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicles } from '@/lib/hooks/garage/useVehicles';

export function NoVinView({ connection }: ConnectionProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { data: vehicles = [] } = useVehicles();
  const confirmVehicle = useConnectionStore((state) => state.confirmVehicle);
  const finishConnect = useFinishConnect();

  // While this view is open a vehicle can be added only through its button, so it is this car.
  const [initialVehicleIds] = useState(() => vehicles.map(({ id }) => id));
  const addedVehicle = vehicles.find(({ id }) => !initialVehicleIds.includes(id));
  useEffect(() => {
    if (addedVehicle) confirmVehicle(addedVehicle);
  }, [addedVehicle, confirmVehicle]);

  function selectVehicle(vehicle: Vehicle): void {
    confirmVehicle(vehicle);
    finishConnect(vehicle.id);
  }

  return (
    <ConnectedLayout
      connection={connection}
      icon="help"
      title={formatMessage('connection.match.noVinTitle')}
      message={formatMessage('connection.match.noVinMessage')}
      footer={
        <Button
          variant={vehicles.length > 0 ? 'secondary' : 'primary'}
          label={formatMessage('connection.actions.addVehicle')}
          onPress={() => router.navigate('/vehicle-form')}
        />
      }
    >
      {vehicles.length > 0 && (
        <RowGroup title={formatMessage('connection.match.vehicles')}>
          {vehicles.map((vehicle) => (
            <ListRow
              key={vehicle.id}
              icon="vehicle"
              title={vehicle.nickname}
              subtitle={formatVehicleModel(vehicle)}
              onPress={() => selectVehicle(vehicle)}
            />
          ))}
        </RowGroup>
      )}
    </ConnectedLayout>
  );
}
