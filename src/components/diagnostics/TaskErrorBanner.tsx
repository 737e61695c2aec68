import type { ReactElement } from 'react';

import type { ConnectedVehicle } from '@/components/connection/ConnectionGate';
import { ErrorBanner } from '@/components/connection/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { useDiagnosticsError } from '@/lib/hooks/useDiagnostics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { VehicleNotStationaryError } from '@/lib/operations/diagnostics/clearFaults';

/** Says why the last scan, retry or clear failed. Renders nothing after a success. */
export function TaskErrorBanner({ vehicle, connection }: ConnectedVehicle): ReactElement {
  const { formatMessage } = useLocalizer();
  const error = useDiagnosticsError(vehicle.id, connection);
  if (!(error instanceof VehicleNotStationaryError)) return <ErrorBanner error={error} />;
  return (
    <Banner
      tone="danger"
      title={formatMessage(`diagnostics.clear.${error.code}.title`)}
      message={formatMessage(`diagnostics.clear.${error.code}.message`)}
    />
  );
}
