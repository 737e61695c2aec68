import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/ui/StatusBadge';
import type { ScanSummary } from '@/lib/db/historyEntries';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Only a complete scan can read "No faults". */
export function ScanBadge({ summary }: { summary: ScanSummary }): ReactElement {
  const { formatMessage } = useLocalizer();
  const count = summary.faultCount;
  if (count > 0) {
    return <StatusBadge tone="danger" label={formatMessage('garage.scan.faults', { count })} />;
  }
  return summary.isComplete ? (
    <StatusBadge tone="success" label={formatMessage('garage.scan.noFaults')} />
  ) : (
    <StatusBadge tone="warning" label={formatMessage('garage.scan.partial')} />
  );
}
