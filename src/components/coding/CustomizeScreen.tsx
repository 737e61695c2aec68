import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SettingList } from '@/components/coding/SettingList';
import { UnfinishedWriteBanners } from '@/components/coding/UnfinishedWriteBanners';
import { BlockedToolState } from '@/components/connection/BlockedToolState';
import { ConnectButton } from '@/components/connection/ConnectButton';
import { UnknownAdapterBanner } from '@/components/connection/UnknownAdapterBanner';
import { VehicleGate } from '@/components/connection/VehicleGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { listSettings } from '@/lib/catalog/coding/settings';
import type { Vehicle } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ToolAccess } from '@/lib/hooks/connection/useToolAccess';
import { useIsWriting } from '@/lib/hooks/coding/useWriteStore';

/** The backups stay reachable without a connection, and for a car that has no settings. */
function CustomizeView({
  vehicle,
  connection,
  blockReason,
}: { vehicle: Vehicle } & ToolAccess): ReactElement {
  const { formatMessage } = useLocalizer();
  const hasSettings = listSettings(vehicle).length > 0;
  return (
    <Screen
      title={formatMessage('customize.title')}
      isBackHidden={useIsWriting()}
      headerAction={{
        icon: 'restore',
        label: formatMessage('customize.backups.title'),
        onPress: () => router.navigate('/customize/backups'),
      }}
      footer={
        hasSettings && blockReason && <ConnectButton vehicle={vehicle} blockReason={blockReason} />
      }
    >
      <UnfinishedWriteBanners vehicleId={vehicle.id} />
      <UnknownAdapterBanner vehicle={vehicle} />
      {!hasSettings && (
        <EmptyState
          icon="customize"
          title={formatMessage('customize.noSettings.title')}
          message={formatMessage('customize.noSettings.message')}
        />
      )}
      {hasSettings && blockReason && (
        <BlockedToolState vehicle={vehicle} blockReason={blockReason} />
      )}
      {hasSettings && connection && <SettingList car={{ vehicle, connection }} />}
    </Screen>
  );
}

export function CustomizeScreen(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <VehicleGate title={formatMessage('customize.title')} featureGroup="customizations">
      {(access) => <CustomizeView {...access} />}
    </VehicleGate>
  );
}
