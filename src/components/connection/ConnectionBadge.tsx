import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/ui/StatusBadge';
import type { Tone } from '@/constants/theme';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useConnectionStatus } from '@/lib/hooks/connection/useVehicleConnection';
import type { SavedVehicleIdentity } from '@/lib/operations/connection/matchVehicle';
import type { ConnectionStatus } from '@/lib/stores/connectionStore';

const STATUS_TONES: Readonly<Record<ConnectionStatus, Tone>> = {
  connected: 'success',
  disconnected: 'neutral',
  lost: 'danger',
};

export function ConnectionBadge({ vehicle }: { vehicle: SavedVehicleIdentity }): ReactElement {
  const { formatMessage } = useLocalizer();
  const status = useConnectionStatus(vehicle);
  return (
    <StatusBadge
      hasDot
      tone={STATUS_TONES[status]}
      label={formatMessage(`connection.status.${status}`)}
    />
  );
}
