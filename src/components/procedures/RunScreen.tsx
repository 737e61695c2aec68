import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { PROCEDURE_ICONS } from '@/components/procedures/appearance';
import { CancelOnBackDialog } from '@/components/procedures/CancelOnBackDialog';
import { FindingList } from '@/components/procedures/FindingList';
import { ManualSteps } from '@/components/procedures/ManualSteps';
import { PreconditionRow } from '@/components/procedures/PreconditionRow';
import { SafetyBanner } from '@/components/procedures/SafetyBanner';
import { SootRing } from '@/components/procedures/SootRing';
import { StepHeader } from '@/components/procedures/StepHeader';
import { StepReadings } from '@/components/procedures/StepReadings';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { FadeInView } from '@/components/ui/FadeInView';
import { IconHalo } from '@/components/ui/IconHalo';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import type { ProcedureBinding } from '@/lib/catalog/procedureBinding';
import { REGENERATION_SPEED_KMH, type StepId } from '@/lib/catalog/procedureFlows';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProcedureStore } from '@/lib/hooks/useProcedureStore';
import type { RunProgress } from '@/lib/operations/procedures/runRequest';

interface RunScreenProps {
  progress: RunProgress;
  binding: ProcedureBinding;
}

function StepIllustration({ progress }: { progress: RunProgress }): ReactElement | null {
  const { run, stepId, userAction } = progress;
  if (stepId === 'manualReset') return null;
  return (
    <View style={styles.illustration}>
      {stepId === 'regenerate' || stepId === 'drive' ? (
        <SootRing before={run.readingsBefore} current={run.readingsAfter} />
      ) : (
        <IconHalo icon={PROCEDURE_ICONS[run.procedure]} isPulsing={userAction !== 'confirm'} />
      )}
    </View>
  );
}

function StepInstruction({ stepId }: { stepId: StepId }): ReactElement {
  const { formatMessage, formatMeasurement } = useLocalizer();
  const speed = formatMeasurement({ value: REGENERATION_SPEED_KMH, unit: 'km/h' });
  const title = formatMessage(`procedures.steps.${stepId}.title`, { speed });
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <FadeInView key={stepId} style={styles.instruction}>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText tone="neutral" isCentered>
        {formatMessage(`procedures.steps.${stepId}.message`, { speed })}
      </AppText>
    </FadeInView>
  );
}

function StepButton({ progress }: { progress: RunProgress }): ReactElement {
  const { formatMessage } = useLocalizer();
  const control = useProcedureStore((state) => state.control);
  const { stepId, userAction } = progress;
  const confirmKey = stepId === 'manualReset' ? 'service.actions.checkResult' : 'common.continue';
  return (
    <Button
      variant={userAction === 'skip' ? 'secondary' : 'primary'}
      label={formatMessage(userAction === 'skip' ? 'service.actions.skipStep' : confirmKey)}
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
      <Button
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
      <StepIllustration progress={progress} />
      <StepInstruction stepId={stepId} />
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
  illustration: { alignItems: 'center' },
  instruction: { gap: 2 },
});
