import type { ReactElement } from 'react';

import { PlannedChanges } from '@/components/coding/PlannedChanges';
import { WriteConditions } from '@/components/coding/WriteConditions';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useRecoveryPlan } from '@/lib/hooks/coding/useCodingReads';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useWriteActions } from '@/lib/hooks/coding/useWriteActions';
import type { Recovery } from '@/lib/operations/coding/recoveryPlan';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';

interface UndoDialogProps {
  car: ConnectedVehicle;
  writeId: string;
  undo: Recovery;
  title: string;
  message?: string;
  cancelLabel: string;
  /** Called after either answer. */
  onClose: () => void;
}

/** Shows what undoing a write will change, and starts the undo. */
export function UndoDialog({
  car,
  writeId,
  undo,
  cancelLabel,
  onClose,
  ...texts
}: UndoDialogProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const plan = useRecoveryPlan(car, undo);
  const { startUndo } = useWriteActions(car);

  function handleConfirm(): void {
    onClose();
    startUndo(writeId, plan.data ?? []);
  }

  return (
    <Sheet
      isVisible
      {...texts}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
          <Button
            label={formatMessage('customize.prompt.restore')}
            isDisabled={!plan.isSuccess || plan.isFetching}
            onPress={handleConfirm}
          />
        </ButtonRow>
      }
    >
      <PlannedChanges plan={plan} />
      <WriteConditions car={car} />
    </Sheet>
  );
}
