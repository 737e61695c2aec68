import { router, usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { NoteRow } from '@/components/ui/NoteRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Scan, ScanModule } from '@/lib/db/scans';
import { formatModuleName } from '@/lib/documents/faultTexts';
import { useDiagnosticsActions } from '@/lib/hooks/diagnostics/useDiagnostics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProGate } from '@/lib/hooks/account/useProGate';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import { listAffectedModules } from '@/lib/operations/diagnostics/clearFaults';
import { listClearableFaults } from '@/lib/operations/diagnostics/faultRules';
import type { ProAccess } from '@/lib/operations/proAccess';

interface ClearCodesProps extends ConnectedVehicle {
  scan: Scan;
  modules: readonly ScanModule[];
}

function ClearCodesDialog({
  vehicle,
  connection,
  scan,
  modules,
  onClose,
}: ClearCodesProps & { onClose: () => void }): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage } = localizer;
  const runWithPro = useProGate();
  const pathname = usePathname();
  const { startClear } = useDiagnosticsActions(vehicle, connection);
  const addresses = modules.map(({ address }) => address);
  const affectedModules = listAffectedModules({ connection, scan, addresses });
  const moduleNames = affectedModules
    .map((module) => formatModuleName(localizer, module))
    .join(', ');

  function confirmClear(entitlement: ProAccess): void {
    onClose();
    startClear({ scan, addresses, entitlement });
    if (pathname !== '/diagnose') router.dismissTo('/diagnose');
  }

  return (
    <ConfirmDialog
      isVisible
      title={formatMessage('diagnostics.clear.confirmTitle', {
        count: affectedModules.flatMap(listClearableFaults).length,
      })}
      message={formatMessage('diagnostics.clear.confirmMessage', { moduleNames })}
      confirmLabel={formatMessage('diagnostics.actions.clear')}
      onConfirm={() => runWithPro('clearCodes', confirmClear)}
      onCancel={onClose}
    >
      <RowGroup>
        <NoteRow
          icon="key"

          text={formatMessage('diagnostics.clear.conditions')}
        />
        <NoteRow
          icon="freezeFrame"
          tone="success"
          text={formatMessage('diagnostics.clear.savedFirst')}
        />
        {affectedModules.some(({ emissionSourceId }) => emissionSourceId !== null) && (
          <NoteRow
            icon="warning"
            tone="warning"
            text={formatMessage('diagnostics.clear.readinessResets')}
          />
        )}
      </RowGroup>
    </ConfirmDialog>
  );
}

/** Asks for Pro, then for confirmation. Progress and the result are shown on the Diagnose screen. */
export function ClearCodesButton(props: ClearCodesProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const runWithPro = useProGate();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label={formatMessage('diagnostics.actions.clear')}
        onPress={() => runWithPro('clearCodes', () => setIsConfirming(true))}
      />
      {isConfirming && <ClearCodesDialog {...props} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
