import type { ReactElement } from 'react';

import { WriteResultActions } from '@/components/coding/WriteResultActions';
import { WriteResultView } from '@/components/coding/WriteResultView';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ChecklistRow, type CheckStatus } from '@/components/ui/ChecklistRow';
import { IconHalo } from '@/components/ui/IconHalo';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { formatVehicleModel } from '@/lib/catalog/vehicles/formatVehicleModel';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useScreenAwake } from '@/lib/hooks/useScreenAwake';
import { useIsWriting, useWriteStore } from '@/lib/hooks/coding/useWriteStore';
import type { MessageKey } from '@/lib/i18n/messageFormatter';
import { WRITE_STAGES, type WriteStage } from '@/lib/operations/coding/writeRequest';
import type { WriteFlow, WriteQuestion } from '@/lib/stores/writeStore';

function getHeaderKeys(flow: WriteFlow): [titleKey: MessageKey, messageKey: MessageKey] {
  const { action } = flow.job;
  if (flow.phase === 'running') {
    return [`customize.progress.${action}`, 'customize.progress.message'];
  }
  if (flow.phase === 'confirming') {
    const prefix = `customize.confirmations.${flow.question}` as const;
    return [`${prefix}.title`, `${prefix}.message`];
  }
  const { outcome } = flow.result;
  const name = outcome === 'verified' && action !== 'setting' ? 'restored' : outcome;
  return [`customize.results.${name}.title`, `customize.results.${name}.message`];
}

function QuestionActions({ question }: { question: WriteQuestion }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { confirmQuestion, closeFlow } = useWriteStore((state) => state);
  return (
    <ButtonRow>
      <Button variant="secondary" label={formatMessage('common.cancel')} onPress={closeFlow} />
      <Button
        variant={question === 'safetyReminder' ? 'destructive' : 'primary'}
        label={formatMessage(`customize.confirmations.${question}.confirm`)}
        onPress={() => confirmQuestion(question)}
      />
    </ButtonRow>
  );
}

function getStageStatus(stage: WriteStage, currentStage: WriteStage): CheckStatus {
  if (stage === currentStage) return 'running';
  return WRITE_STAGES.indexOf(stage) < WRITE_STAGES.indexOf(currentStage) ? 'passed' : 'pending';
}

function WriteStageList({ currentStage }: { currentStage: WriteStage }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <RowGroup>
      {WRITE_STAGES.map((stage) => (
        <ChecklistRow
          key={stage}
          title={formatMessage(`customize.progress.stages.${stage}`)}
          status={getStageStatus(stage, currentStage)}
        />
      ))}
    </RowGroup>
  );
}

function renderActions(flow: WriteFlow): ReactElement | null {
  if (flow.phase === 'running') return null;
  if (flow.phase === 'finished') return <WriteResultActions job={flow.job} result={flow.result} />;
  return <QuestionActions key={flow.question} question={flow.question} />;
}

/**
 * Confirms, follows and reports a write above every route. While the write runs, it keeps the screen
 * awake and consumes touches and the Android back button.
 */
export function WriteFlowSheet(): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const { flow, closeFlow } = useWriteStore((state) => state);
  const isWriting = useIsWriting();
  useScreenAwake(isWriting);
  if (!flow) return null;
  const [titleKey, messageKey] = getHeaderKeys(flow);
  const { vehicle } = flow.job.car;
  const hasSucceeded = flow.phase === 'finished' && !flow.result.failure;
  return (
    <Sheet
      isVisible
      isDismissible={!isWriting}
      title={formatMessage(titleKey)}
      message={formatMessage(messageKey)}
      onClose={closeFlow}
      illustration={hasSucceeded && <IconHalo icon="check" tone="success" size={120} />}
      footer={renderActions(flow)}
    >
      {flow.phase === 'confirming' && flow.question === 'sameCar' && (
        <RowGroup>
          <ListRow icon="vehicle" title={vehicle.nickname} subtitle={formatVehicleModel(vehicle)} />
        </RowGroup>
      )}
      {flow.phase === 'confirming' && flow.question === 'notReady' && vehicle.fuel === null && (
        <Banner message={formatMessage('customize.confirmations.notReady.unknownFuel')} />
      )}
      {flow.phase === 'running' && <WriteStageList currentStage={flow.stage} />}
      {flow.phase === 'finished' && <WriteResultView result={flow.result} />}
    </Sheet>
  );
}
