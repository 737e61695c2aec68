import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { getDiagnosticProfile } from '@/lib/catalog/diagnostics/getDiagnosticProfile';
import type { Scan } from '@/lib/db/scans';
import { formatScanChanges } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useScan } from '@/lib/hooks/diagnostics/useScans';
import { useActiveVehicle } from '@/lib/hooks/garage/useVehicles';
import { compareScans, countScanChanges } from '@/lib/operations/diagnostics/compareScans';
import { listMonitorStates, summarizeScan } from '@/lib/operations/diagnostics/summarizeScan';

export function ScanLinks({ scan }: { scan: Scan }): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const activeVehicle = useActiveVehicle();
  const previousScan = useScan(scan.previousScanId).data;
  const changes = previousScan && compareScans(previousScan, scan);
  // Cleared faults do not count as gone, so "0 new, 0 gone" would contradict the clear's result.
  const isComparisonShown =
    changes && (countScanChanges(changes) > 0 || summarizeScan(scan, null).clearedFaultCount === 0);
  const monitors = listMonitorStates(scan);
  const isActiveVehicle = activeVehicle?.id === scan.vehicleId;
  const params = { scanId: scan.id };
  if (!isComparisonShown && monitors.length === 0 && !isActiveVehicle) return null;

  return (
    <RowGroup title={formatMessage('diagnostics.result.more')}>
      {isComparisonShown && (
        <ListRow
          icon="history"
          title={formatMessage('diagnostics.changes.title')}
          subtitle={formatScanChanges({ formatMessage }, changes)}
          onPress={() => router.navigate({ pathname: '/diagnose/changes', params })}
        />
      )}
      {monitors.length > 0 && (
        <ListRow
          icon="shield"
          title={formatMessage('diagnostics.readiness.title')}
          subtitle={formatMessage('diagnostics.readiness.summary', {
            completeCount: monitors.filter(({ isComplete }) => isComplete).length,
            totalCount: monitors.length,
          })}
          onPress={() => router.navigate({ pathname: '/diagnose/readiness', params })}
        />
      )}
      {isActiveVehicle && (
        <ListRow
          icon="module"
          title={formatMessage('diagnostics.ecu.title')}
          subtitle={formatMessage('diagnostics.ecu.subtitle')}
          onPress={() => router.navigate('/diagnose/ecu-information')}
        />
      )}
      {isActiveVehicle && getDiagnosticProfile(activeVehicle).advancedDiagnostics && (
        <ListRow
          icon="pro"
          title={formatMessage('diagnostics.advanced.title')}
          subtitle={formatMessage('diagnostics.advanced.subtitle')}
          onPress={() => router.navigate('/diagnose/advanced')}
        />
      )}
    </RowGroup>
  );
}
