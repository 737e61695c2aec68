import type { ReactElement } from 'react';

import { DiagnosticsQueryScreen } from '@/components/diagnostics/DiagnosticsQueryScreen';
import { Banner } from '@/components/ui/Banner';
import { ChecklistRow } from '@/components/ui/ChecklistRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useScan } from '@/lib/hooks/diagnostics/useScans';
import { listMonitorStates } from '@/lib/operations/diagnostics/summarizeScan';

export function ReadinessScreen({ scanId }: { scanId: string }): ReactElement {
  const { formatMessage, formatNumber, formatDateTime } = useLocalizer();
  const title = formatMessage('diagnostics.readiness.title');
  const scanQuery = useScan(scanId);
  const scan = scanQuery.data;
  const monitors = scan ? listMonitorStates(scan) : [];
  if (!scan || monitors.length === 0) {
    return <DiagnosticsQueryScreen title={title} query={scanQuery} />;
  }

  const completeCount = monitors.filter(({ isComplete }) => isComplete).length;
  const isReady = completeCount === monitors.length;
  return (
    <Screen title={title}>
      <SummaryCard
        numeral={formatNumber(completeCount)}
        tone={isReady ? 'success' : 'warning'}
        title={formatMessage('diagnostics.readiness.ofTotal', { totalCount: monitors.length })}
        details={[formatDateTime(scan.startedAt)]}
      />
      <Banner
        message={formatMessage(`diagnostics.readiness.${isReady ? 'allComplete' : 'incomplete'}`)}
      />
      <RowGroup>
        {monitors.map(({ id, isComplete }) => (
          <ChecklistRow
            key={id}
            title={formatMessage(`diagnostics.monitors.${id}`)}
            subtitle={formatMessage(
              `diagnostics.readiness.${isComplete ? 'complete' : 'notComplete'}`,
            )}
            status={isComplete ? 'passed' : 'pending'}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
