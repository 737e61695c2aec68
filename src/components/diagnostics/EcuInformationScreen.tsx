import type { ReactElement } from 'react';

import { BlockedToolScreen } from '@/components/connection/BlockedToolScreen';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { VehicleGate } from '@/components/connection/VehicleGate';
import { DiagnosticsQueryScreen } from '@/components/diagnostics/DiagnosticsQueryScreen';
import { ModuleInformationRow } from '@/components/diagnostics/ModuleInformationRow';
import { ScanButton } from '@/components/diagnostics/ScanButton';
import { ScanningScreen } from '@/components/diagnostics/ScanningScreen';
import { TaskErrorBanner } from '@/components/diagnostics/TaskErrorBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useDiagnosticsTask } from '@/lib/hooks/diagnostics/useDiagnostics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { usePartNumberRead } from '@/lib/hooks/diagnostics/useModuleReads';
import { useKnownModules, useLatestScan } from '@/lib/hooks/diagnostics/useScans';
import type { ToolAccess } from '@/lib/hooks/connection/useToolAccess';

function PartNumberReader({
  vehicle,
  connection,
}: { vehicle: GarageVehicle } & Pick<ToolAccess, 'connection'>): ReactElement {
  return <ErrorBanner error={usePartNumberRead(vehicle, connection)} />;
}

function ModuleList({
  title,
  vehicle,
  connection,
  blockReason,
}: { title: string; vehicle: GarageVehicle } & ToolAccess): ReactElement {
  const { formatMessage } = useLocalizer();
  const modulesQuery = useKnownModules(vehicle);
  const task = useDiagnosticsTask(vehicle.id);
  const modules = modulesQuery.data;
  const scan = useLatestScan(vehicle.id).data;

  if (task?.kind === 'scan') return <ScanningScreen title={title} task={task} />;
  if (!modules) return <DiagnosticsQueryScreen title={title} query={modulesQuery} />;
  if (modules.length > 0) {
    const footer = connection && scan && scan.outcome !== 'finished' && (
      <ScanButton vehicle={vehicle} connection={connection} isRescan />
    );
    return (
      <Screen title={title} footer={footer}>
        <ConnectionBanner vehicle={vehicle} featureGroup="diagnostics" />
        <PartNumberReader vehicle={vehicle} connection={connection} />
        <RowGroup title={formatMessage('diagnostics.ecu.subtitle')}>
          {modules.map((module) => (
            <ModuleInformationRow key={module.location.address} {...module} />
          ))}
        </RowGroup>
      </Screen>
    );
  }
  if (!connection) {
    return <BlockedToolScreen title={title} vehicle={vehicle} blockReason={blockReason} />;
  }
  return (
    <Screen title={title} footer={<ScanButton vehicle={vehicle} connection={connection} />}>
      <TaskErrorBanner vehicle={vehicle} connection={connection} />
      <EmptyState
        icon="module"
        title={formatMessage('diagnostics.ecu.emptyTitle')}
        message={formatMessage('diagnostics.ecu.emptyMessage')}
      />
    </Screen>
  );
}

export function EcuInformationScreen(): ReactElement {
  const title = useLocalizer().formatMessage('diagnostics.ecu.title');
  return (
    <VehicleGate title={title} featureGroup="diagnostics">
      {(access) => <ModuleList title={title} {...access} />}
    </VehicleGate>
  );
}
