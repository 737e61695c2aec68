import type { ReactElement } from 'react';

import { ClearResult } from '@/components/diagnostics/ClearResult';
import { ModuleRow } from '@/components/diagnostics/ModuleRow';
import { ScanLinks } from '@/components/diagnostics/ScanLinks';
import { ScanSummaryCard } from '@/components/diagnostics/ScanSummaryCard';
import { WarningLightStrip } from '@/components/diagnostics/WarningLightStrip';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Scan, ScanModule } from '@/lib/db/scans';
import { useDiagnosticsTask } from '@/lib/hooks/diagnostics/useDiagnostics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { getModuleStatus } from '@/lib/operations/diagnostics/summarizeScan';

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
