import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import { PROCEDURE_ICONS } from '@/components/procedures/procedureIcons';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { findBinding } from '@/lib/catalog/procedures/procedures';
import type { ProcedureRun } from '@/lib/db/procedureRuns';
import { describeRunOutcome } from '@/lib/documents/procedureTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProcedureStore } from '@/lib/hooks/procedures/useProcedureStore';
import { useRunUpdate } from '@/lib/hooks/procedures/useRunUpdate';
import { useServices } from '@/lib/hooks/useServices';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import {
  acknowledgeRun,
  isStoppable,
  stopInterruptedRun,
} from '@/lib/operations/procedures/interruptedRuns';
import { showToast } from '@/lib/toast';

interface InterruptedRunPromptProps {
  car: ConnectedVehicle;
  run: ProcedureRun;
  /** Must hide the prompt, so that a failure to store the answer cannot keep it open. */
  onClose: () => void;
}

export function InterruptedRunPrompt({
  car,
  run,
  onClose,
}: InterruptedRunPromptProps): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage, formatDayAndTime } = localizer;
  const { database, procedureBindings } = useServices();
  const dismissResult = useProcedureStore((state) => state.dismissResult);
  const { mutate: updateRuns, isPending, error } = useRunUpdate();
  const isOnServiceRoute = usePathname().startsWith('/service');
  const binding = findBinding(car.vehicle, procedureBindings, run.procedure);

  function closePrompt(): void {
    dismissResult();
    onClose();
  }

  function acknowledgePrompt(): void {
    updateRuns(() => acknowledgeRun(database, run));
    closePrompt();
  }

  function handleConfirm(): void {
    if (!isStoppable(binding)) {
      acknowledgePrompt();
      if (isOnServiceRoute) router.dismissTo('/service');
      else router.navigate('/service');
      return;
    }
    updateRuns(() => stopInterruptedRun(database, car, binding, run), {
      onSuccess() {
        showToast(formatMessage('service.interruption.stopped'), 'success');
        closePrompt();
      },
    });
  }

  return (
    <ConfirmDialog
      isVisible
      isLoading={isPending}
      title={formatMessage('service.interruption.title')}
      message={`${describeRunOutcome(localizer, run).title} · ${formatDayAndTime(run.startedAt)}`}
      confirmLabel={formatMessage(`service.interruption.${isStoppable(binding) ? 'stop' : 'open'}`)}
      cancelLabel={formatMessage('common.close')}
      onConfirm={handleConfirm}
      onCancel={acknowledgePrompt}
    >
      <Banner
        tone="warning"
        icon={PROCEDURE_ICONS[run.procedure]}
        title={formatMessage(`procedures.flows.${run.procedure}.name`)}
        message={formatMessage(`procedures.flows.${run.procedure}.interrupted`)}
      />
      <ErrorBanner error={error} />
    </ConfirmDialog>
  );
}
