import type { ReactElement } from 'react';

import { ClearResult } from '@/components/diagnostics/ClearResult';
import { ModuleRow } from '@/components/diagnostics/ModuleRow';
import { QueryState } from '@/components/diagnostics/QueryStateScreen';
import { ScanLinks } from '@/components/diagnostics/ScanLinks';
import { WarningLightStrip } from '@/components/diagnostics/WarningLightStrip';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { SummaryCard } from '@/components/ui/SummaryCard';
import type { Scan, ScanModule } from '@/lib/db/scans';
import { formatScanChanges } from '@/lib/documents/faultTexts';
import { useDiagnosticsTask } from '@/lib/hooks/useDiagnostics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useScan } from '@/lib/hooks/useScans';
import { compareScans, countScanChanges } from '@/lib/operations/diagnostics/compareScans';
import { listCountedFaults } from '@/lib/operations/diagnostics/faultRules';
import {
  getModuleStatus,
  hasAnswered,
  summarizeScan,
} from '@/lib/operations/diagnostics/summarizeScan';

type SectionId = 'needsAttention' | 'skipped' | 'healthy' | 'healthyEmissions';

function getSectionId(scan: Scan, module: ScanModule): SectionId {
  if (module.readFailure === 'skipped') return 'skipped';
  if (getModuleStatus(scan, module) !== 'ok') return 'needsAttention';
  return module.faultService ? 'healthy' : 'healthyEmissions';
}

function ModuleSection({
  scan,
  sectionId,
}: {
  scan: Scan;
  sectionId: SectionId;
}): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const modules = scan.modules.filter((module) => getSectionId(scan, module) === sectionId);
  if (modules.length === 0) return null;
  return (
    <RowGroup
      title={formatMessage(`diagnostics.result.${sectionId}`, { moduleCount: modules.length })}
    >
      {modules.map((module) => (
        <ModuleRow key={module.address} scan={scan} module={module} />
      ))}
    </RowGroup>
  );
}

function ScanSummaryCard({ scan }: { scan: Scan }): ReactElement {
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

/** The body of a scan's screen. Its parts are laid out by the enclosing `Screen`. */
export function ScanResult({ scan }: { scan: Scan }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { outcome, limitation } = scan;
  const isRunning = useDiagnosticsTask(scan.vehicleId)?.progress?.scan.id === scan.id;
  return (
    <>
      <ScanSummaryCard scan={scan} />
      {outcome !== 'finished' && !isRunning && (
        <Banner
          tone="warning"
          title={formatMessage(`diagnostics.result.${outcome}.title`)}
          message={formatMessage(`diagnostics.result.${outcome}.message`)}
        />
      )}
      <ClearResult scan={scan} />
      <WarningLightStrip scan={scan} />
      <ModuleSection scan={scan} sectionId="needsAttention" />
      {limitation && (
        <Banner
          title={formatMessage('diagnostics.limitations.title')}
          message={formatMessage(`diagnostics.limitations.${limitation}`)}
        />
      )}
      <ModuleSection scan={scan} sectionId="healthy" />
      <ModuleSection scan={scan} sectionId="healthyEmissions" />
      <ModuleSection scan={scan} sectionId="skipped" />
      <ScanLinks scan={scan} />
    </>
  );
}

/** Shows any stored scan inside a `Screen`. The id of a scan is that of its history entry. */
export function StoredScanResult({ scanId }: { scanId: string }): ReactElement {
  const scanQuery = useScan(scanId);
  return scanQuery.data ? <ScanResult scan={scanQuery.data} /> : <QueryState query={scanQuery} />;
}
