import type { ReactElement } from 'react';

import { SummaryCard } from '@/components/ui/SummaryCard';
import type { Scan } from '@/lib/db/scans';
import { formatScanChanges } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useScan } from '@/lib/hooks/diagnostics/useScans';
import { compareScans, countScanChanges } from '@/lib/operations/diagnostics/compareScans';
import { listCountedFaults } from '@/lib/operations/diagnostics/faultRules';
import { hasAnswered, summarizeScan } from '@/lib/operations/diagnostics/summarizeScan';

export function ScanSummaryCard({ scan }: { scan: Scan }): ReactElement {
  const { formatMessage, formatNumber, formatDayAndTime } = useLocalizer();
  const previousScan = useScan(scan.previousScanId).data;
  const { faultCount, clearedFaultCount, isComplete } = summarizeScan(scan, null);
  const faultyModuleCount = scan.modules.filter(
    (module) => listCountedFaults(module).length > 0,
  ).length;
  const dayAndTime = formatDayAndTime(scan.startedAt);
  const card = {
    numeral: formatNumber(faultCount),
    details: [
      formatMessage('diagnostics.result.answered', {
        answeredCount: scan.modules.filter(hasAnswered).length,
        count: scan.modules.length,
      }),
      dayAndTime.charAt(0).toUpperCase() + dayAndTime.slice(1),
    ],
  };
  const changes = previousScan && compareScans(previousScan, scan);
  if (changes && countScanChanges(changes) > 0) {
    card.details.push(formatScanChanges({ formatMessage }, changes));
  }
  if (faultCount > 0) {
    const inModules = formatMessage('diagnostics.result.inModules', { count: faultyModuleCount });
    return (
      <SummaryCard
        {...card}
        tone="danger"
        title={formatMessage('diagnostics.result.faults', { count: faultCount, inModules })}
      />
    );
  }
  if (clearedFaultCount > 0) {
    return (
      <SummaryCard
        {...card}
        numeral={formatNumber(clearedFaultCount)}
        title={formatMessage('diagnostics.result.cleared', { count: clearedFaultCount })}
      />
    );
  }
  return isComplete ? (
    <SummaryCard {...card} tone="success" title={formatMessage('diagnostics.result.noFaults')} />
  ) : (
    <SummaryCard {...card} title={formatMessage('diagnostics.result.noFaultsPartial')} />
  );
}
