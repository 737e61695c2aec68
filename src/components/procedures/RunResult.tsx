import type { ReactElement, ReactNode } from 'react';

import { FindingList } from '@/components/procedures/FindingList';
import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/icons';
import { ScreenIntroduction } from '@/components/ui/ScreenIntroduction';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { ValueRowGroup } from '@/components/ui/ValueRowGroup';
import type { ProcedureRun, RunState } from '@/lib/db/procedureRuns';
import { describeRunOutcome, describeRunState } from '@/lib/documents/procedureTexts';
import { listReadingChanges, listRunDetails } from '@/lib/documents/procedureResultTexts';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { wasRunInterrupted } from '@/lib/operations/procedures/procedureError';

const STATE_ICONS: Readonly<Record<RunState, IconName>> = {
  checking: 'timer',
  running: 'timer',
  succeeded: 'check',
  failed: 'error',
  aborted: 'stop',
};

interface RunResultProps {
  run: ProcedureRun;
  /** Shown below the outcome. */
  children?: ReactNode;
}

/** The outcome, readings and details of `run`, as the content of a `Screen`. */
export function RunResult({ run, children }: RunResultProps): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage } = localizer;
  const { title, nextStep } = describeRunOutcome(localizer, run);
  const { label, tone } = describeRunState(localizer, run.state);
  useAnnouncement(title);
  return (
    <>
      <ScreenIntroduction
        icon={STATE_ICONS[run.state]}
        tone={tone}
        badge={<StatusBadge label={label} tone={tone} />}
        title={title}
        message={nextStep}
      />
      {wasRunInterrupted(run) && (
        <Banner
          tone="warning"
          message={formatMessage(`procedures.flows.${run.procedure}.interrupted`)}
        />
      )}
      {children}
      <FindingList findings={run.findings} />
      <ValueRowGroup
        title={formatMessage('service.result.readings')}
        items={listReadingChanges(localizer, run)}
      />
      <ValueRowGroup
        title={formatMessage('service.result.details')}
        items={listRunDetails(localizer, run)}
      />
    </>
  );
}
