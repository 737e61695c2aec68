import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useBlockNotice, type BlockNoticeProps } from '@/components/connection/useBlockNotice';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useOpenJournalRows } from '@/lib/hooks/coding/useBackups';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useToolAccess } from '@/lib/hooks/connection/useToolAccess';
import { useWriteStore } from '@/lib/hooks/coding/useWriteStore';
import type { ErrorKind } from '@/lib/i18n/describeError';
import type { WriteJob, WriteJobResult } from '@/lib/stores/writeStore';

/** Failures that a retry cannot resolve. */
const PERMANENT_FAILURES: readonly ErrorKind[] = [
  'loginRejected',
  'moduleChanged',
  'moduleLocked',
  'noWorkshopCode',
  'otherCar',
  'proRequired',
  'unknownCurrentValue',
  'unknownModuleVersion',
];

interface WriteResultActionsProps {
  job: WriteJob;
  result: WriteJobResult;
}

function ReconnectButton(props: BlockNoticeProps): ReactElement {
  const { action } = useBlockNotice(props);
  const closeFlow = useWriteStore((state) => state.closeFlow);

  function handlePress(): void {
    closeFlow();
    action.onPress();
  }

  return <Button label={action.label} onPress={handlePress} />;
}

/** An unfinished write is never offered again: its record has to be checked first. */
function NextStepButton({ job, result }: WriteResultActionsProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { startJob, closeFlow } = useWriteStore((state) => state);
  const { vehicle } = job.car;
  const { connection, blockReason } = useToolAccess(vehicle);
  const openWriteId = useOpenJournalRows(vehicle.id).data?.at(-1)?.writeId;

  function openUnfinishedWrite(): void {
    closeFlow();
    router.navigate({ pathname: '/customize/write', params: { writeId: openWriteId } });
  }

  if (!connection) return <ReconnectButton vehicle={vehicle} blockReason={blockReason} />;
  if (result.outcome === 'unfinished' || result.failure === 'unfinishedWrite') {
    return (
      <Button
        label={formatMessage('customize.unfinished.review')}
        isDisabled={!openWriteId}
        onPress={openUnfinishedWrite}
      />
    );
  }
  return (
    <Button
      label={formatMessage('common.retry')}
      onPress={() => startJob({ ...job, car: { vehicle, connection } })}
    />
  );
}

export function WriteResultActions({ job, result }: WriteResultActionsProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const closeFlow = useWriteStore((state) => state.closeFlow);
  const { outcome, failure } = result;
  if (!failure) return <Button label={formatMessage('common.done')} onPress={closeFlow} />;
  const hasNextStep = outcome === 'unfinished' || !PERMANENT_FAILURES.includes(failure);
  return (
    <ButtonRow>
      <Button variant="secondary" label={formatMessage('common.close')} onPress={closeFlow} />
      {hasNextStep && <NextStepButton job={job} result={result} />}
    </ButtonRow>
  );
}
