import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OpenBrakeBanner } from '@/components/procedures/OpenBrakeBanner';
import { RunResult } from '@/components/procedures/RunResult';
import { SafetyBanner } from '@/components/procedures/SafetyBanner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { isRegeneration } from '@/lib/catalog/procedures/procedureFlows';
import type { ProcedureRun } from '@/lib/db/procedureRuns';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProcedureStore } from '@/lib/hooks/procedures/useProcedureStore';
import { wasRunInterrupted } from '@/lib/operations/procedures/procedureError';

interface RunResultScreenProps {
  run: ProcedureRun;
  onRetry: () => void;
}

export function RunResultScreen({ run, onRetry }: RunResultScreenProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const storageError = useProcedureStore((state) => state.error);
  const isExhaustHot = isRegeneration(run.procedure) && Object.keys(run.readingsAfter).length > 0;
  const footer = (
    <ButtonRow>
      {run.state !== 'succeeded' && (
        <Button variant="secondary" label={formatMessage('common.retry')} onPress={onRetry} />
      )}
      <Button label={formatMessage('common.done')} onPress={() => router.dismissTo('/service')} />
    </ButtonRow>
  );
  return (
    <Screen title={formatMessage(`procedures.flows.${run.procedure}.name`)} footer={footer}>
      <RunResult run={run}>
        {isExhaustHot && !wasRunInterrupted(run) && <SafetyBanner procedure={run.procedure} />}
        <OpenBrakeBanner vehicleId={run.vehicleId} />
        <ErrorBanner error={storageError} />
      </RunResult>
    </Screen>
  );
}
