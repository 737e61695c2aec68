import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { NoteRow } from '@/components/ui/NoteRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ProcedureBinding } from '@/lib/catalog/procedures/procedureBinding';
import { PROCEDURE_FLOWS } from '@/lib/catalog/procedures/procedureFlows';
import type { ProcedureInput } from '@/lib/db/procedureRuns';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProcedureStore } from '@/lib/hooks/procedures/useProcedureStore';
import { useProGate } from '@/lib/hooks/account/useProGate';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import type { ProAccess } from '@/lib/operations/proAccess';
import { listRunConfirmations } from '@/lib/operations/procedures/runRequest';

/** Validates the form, and calls `onValid` with its values if it has no error. */
export type InputSubmitter = (onValid: (input: ProcedureInput) => void) => void;

interface StartButtonProps {
  car: ConnectedVehicle;
  binding: ProcedureBinding;
  submitInput?: InputSubmitter;
}

/** Validates the input, passes the Pro gate, asks for the confirmations and starts the run. */
export function StartButton({ car, binding, submitInput }: StartButtonProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const runWithPro = useProGate();
  const startRun = useProcedureStore((state) => state.startRun);
  const isBusy = useProcedureStore(({ control }) => control !== null);
  const [unconfirmedInput, setUnconfirmedInput] = useState<ProcedureInput | null>(null);
  const { procedure } = binding;
  const confirmations = listRunConfirmations(car, binding);

  function runWithAccess(runAction: (entitlement: ProAccess) => void): void {
    if (PROCEDURE_FLOWS[procedure].isFree) runAction({ pro: false });
    else runWithPro('runProcedure', runAction);
  }

  function startConfirmedRun(input: ProcedureInput): void {
    setUnconfirmedInput(null);
    runWithAccess(
      (entitlement) => void startRun({ ...car, procedure, entitlement, confirmations, input }),
    );
  }

  function requestStart(input: ProcedureInput): void {
    if (confirmations.length === 0) startConfirmedRun(input);
    else runWithAccess(() => setUnconfirmedInput(input));
  }

  return (
    <>
      <Button
        label={formatMessage('service.actions.start')}
        isLoading={isBusy}
        onPress={() => (submitInput ? submitInput(requestStart) : requestStart({}))}
      />
      {unconfirmedInput && (
        <ConfirmDialog
          isVisible
          title={formatMessage('service.confirmationTitle')}
          confirmLabel={formatMessage('service.actions.confirmStart')}
          onConfirm={() => startConfirmedRun(unconfirmedInput)}
          onCancel={() => setUnconfirmedInput(null)}
        >
          <RowGroup>
            {confirmations.map((confirmation) => (
              <NoteRow
                key={confirmation}
                icon="shield"
                text={formatMessage(`procedures.confirmations.${confirmation}`, {
                  name: car.vehicle.nickname,
                })}
              />
            ))}
          </RowGroup>
        </ConfirmDialog>
      )}
    </>
  );
}
