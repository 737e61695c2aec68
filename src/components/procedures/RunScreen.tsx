import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CancelOnBackDialog } from '@/components/procedures/CancelOnBackDialog';
import { FindingList } from '@/components/procedures/FindingList';
import { ManualSteps } from '@/components/procedures/ManualSteps';
import { PreconditionRow } from '@/components/procedures/PreconditionRow';
import { PROCEDURE_ICONS } from '@/components/procedures/procedureIcons';
import { SafetyBanner } from '@/components/procedures/SafetyBanner';
import { SootRing } from '@/components/procedures/SootRing';
import { StepHeader } from '@/components/procedures/StepHeader';
import { StepReadings } from '@/components/procedures/StepReadings';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { FadeInView } from '@/components/ui/FadeInView';
import type { IconName } from '@/components/ui/icons';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntroduction } from '@/components/ui/ScreenIntroduction';
import { StopButton } from '@/components/ui/StopButton';
import { spacing } from '@/constants/theme';
import type { ProcedureBinding } from '@/lib/catalog/procedures/procedureBinding';
import { REGENERATION_SPEED_KMH, type StepId } from '@/lib/catalog/procedures/procedureFlows';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProcedureStore } from '@/lib/hooks/procedures/useProcedureStore';
import type { MessageKey } from '@/lib/i18n/messageFormatter';
import type { RunProgress } from '@/lib/operations/procedures/runRequest';

const STEP_ICONS: Partial<Record<StepId, IconName>> = {
  checks: 'shield',
  startCar: 'ignition',
  brakePedal: 'brake',
  parkingBrakeSwitch: 'parkingBrake',
  steeringAngle: 'steering',
  wheelSpeeds: 'wheel',
};

interface RunScreenProps {
  progress: RunProgress;
  binding: ProcedureBinding;
}

function StepInstruction({ progress }: { progress: RunProgress }): ReactElement {
  const { run, stepId, userAction } = progress;
  const { formatMessage, formatMeasurement } = useLocalizer();
  const speed = formatMeasurement({ value: REGENERATION_SPEED_KMH, unit: 'km/h' });
  const title = formatMessage(`procedures.steps.${stepId}.title`, { speed });
  const hasSootRing = stepId === 'regenerate' || stepId === 'drive';
  const hasIcon = !hasSootRing && stepId !== 'manualReset';
  useAnnouncement(title);
  return (
    <FadeInView key={stepId} style={styles.instruction}>
      {hasSootRing && <SootRing before={run.readingsBefore} current={run.readingsAfter} />}
      <ScreenIntroduction
        icon={hasIcon ? (STEP_ICONS[stepId] ?? PROCEDURE_ICONS[run.procedure]) : undefined}
        isPulsing={userAction !== 'confirm'}
        title={title}
        message={formatMessage(`procedures.steps.${stepId}.message`, { speed })}
      />
    </FadeInView>
  );
}

function getStepActionKey({ stepId, userAction }: RunProgress): MessageKey {
  if (userAction === 'skip') return 'service.actions.skipStep';
  return stepId === 'manualReset' ? 'service.actions.checkResult' : 'common.continue';
}

function StepButton({ progress }: { progress: RunProgress }): ReactElement {
  const { formatMessage } = useLocalizer();
  const control = useProcedureStore((state) => state.control);
  const { stepId, userAction } = progress;
  return (
    <Button
      variant={userAction === 'skip' ? 'secondary' : 'primary'}
      label={formatMessage(getStepActionKey(progress))}
      onPress={() => control?.confirmStep(stepId)}
    />
  );
}

export function RunScreen({ progress, binding }: RunScreenProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const control = useProcedureStore((state) => state.control);
  const [isCancelling, setIsCancelling] = useState(false);
  const { run, stepId, userAction, isCancellable, monitoredChecks } = progress;

  function cancelRun(): void {
    setIsCancelling(true);
    control?.cancelRun();
  }

  const footer = (
    <ButtonRow>
      <StopButton
        key={userAction}
        variant="destructive"
        label={formatMessage('common.cancel')}
        isDisabled={!isCancellable}
        isLoading={isCancelling}
        onPress={cancelRun}
      />
      {userAction && <StepButton progress={progress} />}
    </ButtonRow>
  );
  return (
    <Screen
      title={formatMessage(`procedures.flows.${run.procedure}.name`)}
      isBackHidden
      footer={footer}
    >
      <StepHeader progress={progress} />
      {progress.isCarUnresponsive && (
        <Banner tone="warning" icon="ignition" message={formatMessage('service.run.noResponse')} />
      )}
      <StepInstruction progress={progress} />
      {stepId === 'manualReset' && binding.kind === 'manualReset' && (
        <ManualSteps method={binding.method} />
      )}
      <StepReadings stepId={stepId} before={run.readingsBefore} current={run.readingsAfter} />
      <SafetyBanner procedure={run.procedure} />
      {monitoredChecks.length > 0 && (
        <RowGroup>
          {monitoredChecks.map(({ id, status }) => (
            <PreconditionRow key={id} id={id} status={status} />
          ))}
        </RowGroup>
      )}
      <FindingList findings={run.findings} />
      <CancelOnBackDialog isCancellable={isCancellable} onCancelRun={cancelRun} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  instruction: { alignItems: 'center', gap: spacing.gap, marginTop: spacing.tiny },
});
