import type { ReactElement } from 'react';

import { DiagnosticsQueryScreen } from '@/components/diagnostics/DiagnosticsQueryScreen';
import { FaultList } from '@/components/diagnostics/FaultList';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useScan } from '@/lib/hooks/diagnostics/useScans';
import { compareScans } from '@/lib/operations/diagnostics/compareScans';
import { listClearedFaults, locateFaults } from '@/lib/operations/diagnostics/faultRules';

export function ChangesScreen({ scanId }: { scanId: string }): ReactElement {
  const { formatMessage, formatDateTime } = useLocalizer();
  const title = formatMessage('diagnostics.changes.title');
  const scanQuery = useScan(scanId);
  const scan = scanQuery.data;
  const previousQuery = useScan(scan?.previousScanId ?? null);
  const previousScan = previousQuery.data;
  if (!scan || !previousScan) {
    return <DiagnosticsQueryScreen title={title} query={scan ? previousQuery : scanQuery} />;
  }

  const { newFaults, goneFaults } = compareScans(previousScan, scan);
  const clearedFaults = locateFaults(scan, listClearedFaults);
  const explanation = formatMessage('diagnostics.changes.comparedWith', {
    dateTime: formatDateTime(previousScan.startedAt),
  });
  if (newFaults.length + goneFaults.length + clearedFaults.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="history"
          tone="neutral"
          title={formatMessage('diagnostics.changes.none')}
          message={explanation}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <FaultList title={formatMessage('diagnostics.changes.new')} scan={scan} faults={newFaults} />
      <FaultList
        title={formatMessage('diagnostics.changes.gone')}
        scan={previousScan}
        faults={goneFaults}
        hasBadges={false}
      />
      <FaultList
        title={formatMessage('diagnostics.clear.resultTitle')}
        scan={scan}
        faults={clearedFaults}
      />
      <AppText variant="secondary">{explanation}</AppText>
    </Screen>
  );
}
