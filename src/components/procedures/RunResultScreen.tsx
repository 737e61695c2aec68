import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorBanner } from '@/components/connection/ErrorBanner';
import { OpenBrakeBanner } from '@/components/procedures/OpenBrakeBanner';
import { RunResult } from '@/components/procedures/RunResult';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { ProcedureRun } from '@/lib/db/procedureRuns';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProcedureStore } from '@/lib/hooks/useProcedureStore';

interface RunResultScreenProps {
  run: ProcedureRun;
  onRetry: () => void;
}

export function RunResultScreen({ run, onRetry }: RunResultScreenProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const storageError = useProcedureStore((state) => state.error);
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
        <OpenBrakeBanner vehicleId={run.vehicleId} />
        <ErrorBanner error={storageError} />
      </RunResult>
    </Screen>
  );
}
