import type { ReactElement } from 'react';

import { BlockedToolScreen } from '@/components/connection/BlockedToolScreen';
import { VehicleGate, type GateProps } from '@/components/connection/VehicleGate';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';

/** Mounts `children` only while the active vehicle has a connection that the tool may use. */
export function ConnectionGate({
  children,
  ...gateProps
}: GateProps<ConnectedVehicle>): ReactElement {
  return (
    <VehicleGate {...gateProps}>
      {({ vehicle, connection, blockReason }) =>
        connection ? (
          children({ vehicle, connection })
        ) : (
          <BlockedToolScreen title={gateProps.title} vehicle={vehicle} blockReason={blockReason} />
        )
      }
    </VehicleGate>
  );
}
