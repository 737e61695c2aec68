import { Fragment, type ReactElement, type ReactNode } from 'react';

import { GarageQueryState } from '@/components/garage/GarageQueryState';
import { Screen } from '@/components/ui/Screen';
import { NoVehicleState } from '@/components/vehicle/NoVehicleState';
import type { FeatureGroup } from '@/lib/catalog/vehicles/vehicleProfile';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useToolAccess, type ToolAccess } from '@/lib/hooks/connection/useToolAccess';
import { useActiveVehicle } from '@/lib/hooks/garage/useVehicles';

export interface GateProps<Context> {
  /** The navigation bar title of the screens that the gate shows instead of `children`. */
  title: string;
  /** Locks the tool on vehicles that require the maker's adapter for this group. */
  featureGroup?: FeatureGroup;
  /** Renders the tool's own `Screen`. */
  children: (context: Context) => ReactNode;
}

/**
 * Requires an active vehicle but no connection, for a tool that keeps showing stored results.
 * `children` is remounted for another vehicle, so that its state never mixes two cars.
 */
export function VehicleGate({
  title,
  featureGroup,
  children,
}: GateProps<{ vehicle: GarageVehicle } & ToolAccess>): ReactElement {
  const vehicle = useActiveVehicle();
  const access = useToolAccess(vehicle, featureGroup);
  if (vehicle) return <Fragment key={vehicle.id}>{children({ vehicle, ...access })}</Fragment>;
  return (
    <Screen title={title}>
      <GarageQueryState>
        <NoVehicleState />
      </GarageQueryState>
    </Screen>
  );
}
