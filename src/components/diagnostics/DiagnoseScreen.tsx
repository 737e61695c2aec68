import type { ReactElement } from 'react';

import { BlockedToolScreen } from '@/components/connection/BlockedToolScreen';
import { ConnectButton } from '@/components/connection/ConnectButton';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { VehicleGate } from '@/components/connection/VehicleGate';
import { ClearCodesButton } from '@/components/diagnostics/ClearCodesButton';
import { DiagnosticsQueryScreen } from '@/components/diagnostics/DiagnosticsQueryScreen';
import { ScanButton } from '@/components/diagnostics/ScanButton';
import { ScanningScreen } from '@/components/diagnostics/ScanningScreen';
import { ScanResult } from '@/components/diagnostics/ScanResult';
import { TaskErrorBanner } from '@/components/diagnostics/TaskErrorBanner';
import { useExportSheet } from '@/components/history/useExportSheet';
import { Banner } from '@/components/ui/Banner';
import { ButtonRow } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { Scan } from '@/lib/db/scans';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useDiagnosticsTask } from '@/lib/hooks/diagnostics/useDiagnostics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useLatestScan } from '@/lib/hooks/diagnostics/useScans';
import type { ToolAccess } from '@/lib/hooks/connection/useToolAccess';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import { listClearableFaults } from '@/lib/operations/diagnostics/faultRules';

function ScanIntroduction(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <>
      <EmptyState
        icon="diagnose"
        title={formatMessage('diagnostics.start.title')}
        message={formatMessage('diagnostics.start.message')}
      />
      <Banner icon="key" message={formatMessage('diagnostics.start.tip')} />
    </>
  );
}

function ScanActions({ scan, ...car }: ConnectedVehicle & { scan: Scan | null }): ReactElement {
  const clearableModules =
    scan?.modules.filter((module) => listClearableFaults(module).length > 0) ?? [];
  return (
    <ButtonRow>
      {scan && clearableModules.length > 0 && (
        <ClearCodesButton {...car} scan={scan} modules={clearableModules} />
      )}
      <ScanButton {...car} isRescan={scan !== null} />
    </ButtonRow>
  );
}

function VehicleDiagnosis({
  vehicle,
  connection,
  blockReason,
}: { vehicle: GarageVehicle } & ToolAccess): ReactElement {
  const title = useLocalizer().formatMessage('diagnostics.title');
  const scanQuery = useLatestScan(vehicle.id);
  const task = useDiagnosticsTask(vehicle.id);
  const scan = scanQuery.data;
  const { shareAction, exportSheet } = useExportSheet(scan?.id ?? null);

  if (task?.kind === 'scan' || task?.kind === 'clear') {
    return <ScanningScreen title={title} task={task} />;
  }
  if (scan === undefined) return <DiagnosticsQueryScreen title={title} query={scanQuery} />;
  if (!scan && !connection) {
    return <BlockedToolScreen title={title} vehicle={vehicle} blockReason={blockReason} />;
  }

  const footer = connection ? (
    <ScanActions vehicle={vehicle} connection={connection} scan={scan} />
  ) : (
    <ConnectButton vehicle={vehicle} blockReason={blockReason} />
  );
  return (
    <Screen title={title} headerAction={scan ? shareAction : undefined} footer={footer}>
      <ConnectionBanner vehicle={vehicle} featureGroup="diagnostics" />
      {connection && <TaskErrorBanner vehicle={vehicle} connection={connection} />}
      {scan ? <ScanResult scan={scan} /> : <ScanIntroduction />}
      {exportSheet}
    </Screen>
  );
}

export function DiagnoseScreen(): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <VehicleGate title={formatMessage('diagnostics.title')} featureGroup="diagnostics">
      {(access) => <VehicleDiagnosis {...access} />}
    </VehicleGate>
  );
}
