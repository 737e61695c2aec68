import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicleConnection } from '@/lib/hooks/useVehicleConnection';
import type { VehicleIdentity } from '@/lib/operations/connection/matchVehicle';

export function UnknownAdapterWarning(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <Banner
      tone="warning"
      title={formatMessage('connection.unknownAdapter.title')}
      message={formatMessage('connection.unknownAdapter.message')}
    />
  );
}

/** Renders nothing unless `vehicle` is connected through an adapter of kind `unknown`. */
export function UnknownAdapterBanner({
  vehicle,
}: {
  vehicle: VehicleIdentity;
}): ReactElement | null {
  const connection = useVehicleConnection(vehicle);
  return connection?.adapter.kind === 'unknown' ? <UnknownAdapterWarning /> : null;
}
