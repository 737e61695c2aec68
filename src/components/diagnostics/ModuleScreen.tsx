import type { ReactElement } from 'react';

import { DiagnosticsQueryScreen } from '@/components/diagnostics/DiagnosticsQueryScreen';
import { FaultList } from '@/components/diagnostics/FaultList';
import { ModuleInformationLink } from '@/components/diagnostics/ModuleInformationLink';
import type { ScanModuleProps } from '@/components/diagnostics/ModuleRow';
import { TaskErrorBanner } from '@/components/diagnostics/TaskErrorBanner';
import { useModuleActions } from '@/components/diagnostics/useModuleActions';
import { useScannedCar } from '@/components/diagnostics/useScannedCar';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { formatModuleName } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useScan } from '@/lib/hooks/diagnostics/useScans';
import { findScanModule } from '@/lib/operations/diagnostics/faultRules';
import { isFullyRead } from '@/lib/operations/diagnostics/summarizeScan';

function ReadNotice({ scan, module }: ScanModuleProps): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const hasFaults = module.faults.length > 0;
  if (isFullyRead(scan, module)) {
    if (hasFaults) return null;
    return (
      <EmptyState
        icon="success"
        tone="success"
        title={formatMessage('diagnostics.module.noFaults')}
        message={formatMessage('diagnostics.module.noFaultsMessage')}
      />
    );
  }
  const reason = module.readFailure ?? 'partial';
  const notice = {
    title: formatMessage(`diagnostics.unread.${reason}.title`),
    message: formatMessage(`diagnostics.unread.${reason}.message`),
  };
  return hasFaults ? (
    <Banner tone="warning" {...notice} />
  ) : (
    <EmptyState icon="help" tone="warning" {...notice} />
  );
}

function ModuleDetail({ scan, module }: ScanModuleProps): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage } = localizer;
  const car = useScannedCar(scan);
  const faults = module.faults.map((fault) => ({ module, fault }));
  const uncountedCount = module.faults.filter(({ overlap }) => overlap === 'uncounted').length;
  const canRetry = !isFullyRead(scan, module);
  const footer = useModuleActions(scan, module, { canRetry });

  return (
    <Screen title={formatModuleName(localizer, module)} footer={footer}>
      {car && canRetry && <TaskErrorBanner {...car} />}
      <ReadNotice scan={scan} module={module} />
      <FaultList
        title={formatMessage('diagnostics.module.faults')}
        scan={scan}
        faults={faults.filter(({ fault }) => !fault.overlap)}
      />
      <FaultList
        title={formatMessage('diagnostics.module.makerNumbers')}
        footnote={formatMessage('diagnostics.module.overlap', { count: uncountedCount })}
        scan={scan}
        faults={faults.filter(({ fault }) => fault.overlap)}
      />
      <ModuleInformationLink vehicleId={scan.vehicleId} address={module.address} />
    </Screen>
  );
}

export function ModuleScreen({
  scanId,
  address,
}: {
  scanId: string;
  address: string;
}): ReactElement {
  const { formatMessage } = useLocalizer();
  const scanQuery = useScan(scanId);
  const scan = scanQuery.data;
  const module = scan && findScanModule(scan, address);
  if (!module) {
    return (
      <DiagnosticsQueryScreen title={formatMessage('diagnostics.module.title')} query={scanQuery} />
    );
  }
  return <ModuleDetail scan={scan} module={module} />;
}
