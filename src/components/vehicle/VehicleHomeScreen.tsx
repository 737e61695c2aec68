import type { ReactElement } from 'react';

import { ConnectButton } from '@/components/connection/ConnectButton';
import { ConnectionBadge } from '@/components/connection/ConnectionBadge';
import { UnknownAdapterBanner } from '@/components/connection/UnknownAdapterBanner';
import { EngineLightBanner } from '@/components/diagnostics/EngineLightBanner';
import { GarageQueryState } from '@/components/garage/GarageQueryState';
import { ActiveRunBanner } from '@/components/procedures/ActiveRunBanner';
import { OpenBrakeBanner } from '@/components/procedures/OpenBrakeBanner';
import { Screen } from '@/components/ui/Screen';
import { UsedCarCheckLink } from '@/components/usedCarReport/UsedCarCheckLink';
import { MissingModelBanner } from '@/components/vehicle/MissingModelBanner';
import { NoVehicleState } from '@/components/vehicle/NoVehicleState';
import { ToolGrid } from '@/components/vehicle/ToolGrid';
import { VehicleActions } from '@/components/vehicle/VehicleActions';
import { VehicleHero } from '@/components/vehicle/VehicleHero';
import { VehicleStats } from '@/components/vehicle/VehicleStats';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useToolAccess } from '@/lib/hooks/connection/useToolAccess';
import { useActiveVehicle } from '@/lib/hooks/garage/useVehicles';

function VehicleHome({ vehicle }: { vehicle: GarageVehicle }): ReactElement {
  const { blockReason } = useToolAccess(vehicle);
  return (
    <Screen
      variant="tab"
      footer={blockReason && <ConnectButton vehicle={vehicle} blockReason={blockReason} />}
    >
      <VehicleStats vehicle={vehicle} />
      <VehicleHero vehicle={vehicle} badge={<ConnectionBadge vehicle={vehicle} />} />
      <OpenBrakeBanner vehicleId={vehicle.id} />
      <ActiveRunBanner vehicleId={vehicle.id} />
      <UnknownAdapterBanner vehicle={vehicle} />
      <EngineLightBanner vehicle={vehicle} />
      <MissingModelBanner vehicle={vehicle} />
      <ToolGrid vehicle={vehicle} />
      <UsedCarCheckLink href="/used-car-check" />
      <VehicleActions vehicle={vehicle} />
    </Screen>
  );
}

export function VehicleHomeScreen(): ReactElement {
  const vehicle = useActiveVehicle();
  if (vehicle) return <VehicleHome key={vehicle.id} vehicle={vehicle} />;
  return (
    <Screen variant="tab">
      <GarageQueryState>
        <NoVehicleState />
      </GarageQueryState>
    </Screen>
  );
}
