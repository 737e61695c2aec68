import type { ReactElement } from 'react';

import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useDiagnosticsError } from '@/lib/hooks/diagnostics/useDiagnostics';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';

/** Says why the last scan, retry or clear failed. Renders nothing after a success. */
export function TaskErrorBanner({ vehicle, connection }: ConnectedVehicle): ReactElement {
  return <ErrorBanner error={useDiagnosticsError(vehicle.id, connection)} />;
}
