import type { ReactElement } from 'react';

import { ConnectButton } from '@/components/connection/ConnectButton';
import { ClearCodesButton } from '@/components/diagnostics/ClearCodesButton';
import { RetryButton } from '@/components/diagnostics/RetryButton';
import { useScannedVehicle } from '@/components/diagnostics/useScannedCar';
import { ButtonRow } from '@/components/ui/Button';
import type { Scan, ScanModule } from '@/lib/db/scans';
import { useToolAccess } from '@/lib/hooks/connection/useToolAccess';
import { listClearableFaults } from '@/lib/operations/diagnostics/faultRules';

/** The footer that clears or rereads `module`, or connects first. Null when it has no action. */
export function useModuleActions(
  scan: Scan,
  module: ScanModule,
  { canRetry = false } = {},
): ReactElement | null {
  const vehicle = useScannedVehicle(scan);
  const { connection, blockReason } = useToolAccess(vehicle, 'diagnostics');
  const canClear = listClearableFaults(module).length > 0;
  if (!vehicle || !(canClear || canRetry)) return null;
  if (!connection) return <ConnectButton vehicle={vehicle} blockReason={blockReason} />;

  const car = { vehicle, connection };
  return (
    <ButtonRow>
      {canClear && <ClearCodesButton {...car} scan={scan} modules={[module]} />}
      {canRetry && <RetryButton {...car} scan={scan} module={module} variant="primary" />}
    </ButtonRow>
  );
}
