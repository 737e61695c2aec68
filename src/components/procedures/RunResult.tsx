import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RUN_STATE_APPEARANCE } from '@/components/procedures/appearance';
import { FindingList } from '@/components/procedures/FindingList';
import { ValueRows } from '@/components/procedures/ValueRows';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { IconHalo } from '@/components/ui/IconHalo';
import { spacing } from '@/constants/theme';
import type { ProcedureRun } from '@/lib/db/procedureRuns';
import {
  describeRunOutcome,
  listReadingChanges,
  listRunDetails,
} from '@/lib/documents/procedureTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { wasRunInterrupted } from '@/lib/operations/procedures/procedureError';

interface RunResultProps {
  run: ProcedureRun;
  /** Shown below the outcome. */
  children?: ReactNode;
}

/** The outcome, readings and details of `run`, as the content of a `Screen`. */
export function RunResult({ run, children }: RunResultProps): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage } = localizer;
  const { title, nextStep } = describeRunOutcome(run, localizer);
  const { icon, tone } = RUN_STATE_APPEARANCE[run.state];
  return (
    <>
      <View aria-live="polite" style={styles.outcome}>
        <IconHalo icon={icon} tone={tone} size={120} />
        <AppText variant="caption" tone={tone} style={styles.state}>
          {formatMessage(`service.states.${run.state}`)}
        </AppText>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        <AppText tone="neutral" isCentered>
          {nextStep}
        </AppText>
      </View>
      {wasRunInterrupted(run) && (
        <Banner
          tone="warning"
          message={formatMessage(`procedures.flows.${run.procedure}.interrupted`)}
        />
      )}
      {children}
      <FindingList findings={run.findings} />
      <ValueRows
        title={formatMessage('service.result.readings')}
        items={listReadingChanges(run, localizer)}
      />
      <ValueRows
        title={formatMessage('service.result.details')}
        items={listRunDetails(run, localizer)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: spacing.tiny, padding: spacing.small },
  state: { marginTop: spacing.small },
});
