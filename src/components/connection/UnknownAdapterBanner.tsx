import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useConnectionStore } from '@/lib/hooks/connection/useConnectionStore';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicleConnection } from '@/lib/hooks/connection/useVehicleConnection';
import type { SavedVehicleIdentity } from '@/lib/operations/connection/matchVehicle';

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
  vehicle: SavedVehicleIdentity;
}): ReactElement | null {
  const connection = useVehicleConnection(vehicle);
  // `verifyAdapter` can change the kind of an unchanged connection, so it has its own selector.
  const adapterKind = useConnectionStore((state) => state.connection?.adapter.kind);
  return connection && adapterKind === 'unknown' ? <UnknownAdapterWarning /> : null;
}
