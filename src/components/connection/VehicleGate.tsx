import { router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import { DescribedErrorState } from '@/components/connection/DescribedErrorState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { FeatureGroup } from '@/lib/catalog/vehicleProfile';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useToolAccess, type ToolAccess } from '@/lib/hooks/useToolAccess';
import { useActiveVehicle, useVehicles } from '@/lib/hooks/useVehicles';

export interface GateProps<Context> {
  /** The navigation bar title of the screens that the gate shows instead of `children`. */
  title: string;
  /** Locks the tool on vehicles that require the maker's adapter for this group. */
  featureGroup?: FeatureGroup;
  /** Renders the tool's own `Screen`. */
  children: (context: Context) => ReactNode;
}

function NoVehicleContent(): ReactElement {
  const { formatMessage } = useLocalizer();
  const { isPending, error, refetch } = useVehicles();
  if (isPending) return <SkeletonRows />;
  if (error) return <DescribedErrorState error={error} onRetry={() => void refetch()} />;
  return (
    <EmptyState
      icon="vehicle"
      title={formatMessage('connection.gate.noVehicleTitle')}
      message={formatMessage('connection.gate.noVehicleMessage')}
      action={{
        label: formatMessage('connection.actions.connect'),
        onPress: () => router.navigate('/connect'),
      }}
      secondaryAction={{
        label: formatMessage('connection.actions.addVehicle'),
        onPress: () => router.navigate('/vehicle-form'),
      }}
    />
  );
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
      <NoVehicleContent />
    </Screen>
  );
}
