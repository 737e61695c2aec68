import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Scan, ScanModule } from '@/lib/db/scans';
import { formatModuleName } from '@/lib/documents/faultTexts';
import { useDiagnosticsActions, useDiagnosticsTask } from '@/lib/hooks/diagnostics/useDiagnostics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';

interface RetryButtonProps extends ConnectedVehicle {
  scan: Scan;
  module: ScanModule;
  variant: 'primary' | 'text';
}

export function RetryButton({
  vehicle,
  connection,
  scan,
  module,
  variant,
}: RetryButtonProps): ReactElement {
  const localizer = useLocalizer();
  const { startRetry } = useDiagnosticsActions(vehicle, connection);
  const task = useDiagnosticsTask(vehicle.id);
  const moduleName = formatModuleName(localizer, module);
  return (
    <Button
      variant={variant}
      label={localizer.formatMessage('diagnostics.actions.retry')}
      accessibilityLabel={localizer.formatMessage('diagnostics.actions.retryModule', {
        moduleName,
      })}
      // A running task is about to replace `scan`, and a retry would store the outdated one.
      isDisabled={task !== null}
      isLoading={task?.kind === 'retry' && task.address === module.address}
      onPress={() => startRetry(scan, module)}
    />
  );
}
