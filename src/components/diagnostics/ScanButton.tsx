import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useDiagnosticsActions } from '@/lib/hooks/diagnostics/useDiagnostics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';

export function ScanButton({
  vehicle,
  connection,
  isRescan = false,
}: ConnectedVehicle & { isRescan?: boolean }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { startScan } = useDiagnosticsActions(vehicle, connection);
  const label = formatMessage(
    isRescan ? 'diagnostics.actions.scanAgain' : 'diagnostics.actions.scan',
  );
  return <Button label={label} onPress={startScan} />;
}
