import type { ComponentProps, ReactElement } from 'react';

import { EmptyGarage } from '@/components/garage/EmptyGarage';
import { GarageQueryState } from '@/components/garage/GarageQueryState';
import { Screen } from '@/components/ui/Screen';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useActiveVehicle } from '@/lib/hooks/useVehicles';

interface ActiveVehicleGateProps extends Pick<ComponentProps<typeof Screen>, 'variant' | 'title'> {
  /** Renders the whole `Screen` for the active vehicle. */
  children: (vehicle: GarageVehicle) => ReactElement;
}

/** Shows a loading, error or empty screen until there is an active vehicle. */
export function ActiveVehicleGate({
  children,
  ...screenProps
}: ActiveVehicleGateProps): ReactElement {
  const vehicle = useActiveVehicle();
  if (vehicle) return children(vehicle);
  return (
    <Screen {...screenProps}>
      <GarageQueryState>
        <EmptyGarage />
      </GarageQueryState>
    </Screen>
  );
}
