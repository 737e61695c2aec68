import type { ReactElement } from 'react';

import { ChecklistRow, type CheckStatus } from '@/components/ui/ChecklistRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { InspectionFinding } from '@/lib/db/procedureRuns';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

const RESULT_STATUSES: Readonly<Record<InspectionFinding['result'], CheckStatus>> = {
  passed: 'passed',
  failed: 'failed',
  skipped: 'warning',
  notReported: 'unknown',
};

export function FindingList({
  findings,
}: {
  findings: readonly InspectionFinding[];
}): ReactElement | null {
  const { formatMessage } = useLocalizer();
  if (findings.length === 0) return null;
  return (
    <RowGroup title={formatMessage('service.result.findings')}>
      {findings.map(({ id, result }) => (
        <ChecklistRow
          key={id}
          title={formatMessage(`procedures.findings.${id}`)}
          subtitle={
            result === 'passed' ? undefined : formatMessage(`procedures.findingResults.${result}`)
          }
          status={RESULT_STATUSES[result]}
        />
      ))}
    </RowGroup>
  );
}
