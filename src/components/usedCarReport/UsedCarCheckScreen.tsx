import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { BlockedToolScreen } from '@/components/connection/BlockedToolScreen';
import { ConnectButton } from '@/components/connection/ConnectButton';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { VehicleGate } from '@/components/connection/VehicleGate';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { CheckIntroduction } from '@/components/usedCarReport/CheckIntroduction';
import { CheckProgressScreen } from '@/components/usedCarReport/CheckProgressScreen';
import { ReportQueryState } from '@/components/usedCarReport/ReportQueryState';
import { ReportScreen } from '@/components/usedCarReport/ReportScreen';
import type { Vehicle } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ToolAccess } from '@/lib/hooks/connection/useToolAccess';
import { useUsedCarCheck } from '@/lib/hooks/usedCarReport/useUsedCarCheck';
import { useLatestUsedCarReport } from '@/lib/hooks/usedCarReport/useUsedCarReports';

interface UsedCarCheckScreenProps {
  /** Starts the check at once if the vehicle has a usable connection. */
  shouldStart: boolean;
}

type VehicleCheckProps = UsedCarCheckScreenProps & ToolAccess & { vehicle: Vehicle };

function VehicleCheck({
  vehicle,
  connection,
  blockReason,
  shouldStart,
}: VehicleCheckProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { isRunning, progress, error, startCheck, stopCheck } = useUsedCarCheck(
    vehicle,
    connection,
  );
  const reportQuery = useLatestUsedCarReport(vehicle.id);
  const report = reportQuery.data;
  const title = formatMessage('usedCar.title');

  useEffect(() => {
    if (!shouldStart) return;
    router.setParams({ start: undefined });
    if (connection) startCheck(connection);
  }, [shouldStart, connection, startCheck]);

  if (isRunning) {
    return <CheckProgressScreen vehicle={vehicle} progress={progress} onStop={stopCheck} />;
  }
  if (report === undefined) {
    return (
      <Screen title={title}>
        <ReportQueryState query={reportQuery} />
      </Screen>
    );
  }
  if (!report && !connection) {
    return <BlockedToolScreen title={title} vehicle={vehicle} blockReason={blockReason} />;
  }

  const banners = (
    <>
      {blockReason !== 'disconnected' && (
        <ConnectionBanner vehicle={vehicle} featureGroup="diagnostics" />
      )}
      <ErrorBanner error={error} />
    </>
  );
  const checkButton = connection ? (
    <Button
      variant={report?.outcome === 'finished' ? 'secondary' : 'primary'}
      label={formatMessage(`usedCar.actions.${report ? 'checkAgain' : 'start'}`)}
      onPress={() => startCheck(connection)}
    />
  ) : (
    <ConnectButton vehicle={vehicle} blockReason={blockReason} />
  );
  if (report) return <ReportScreen report={report} banners={banners} checkButton={checkButton} />;
  return (
    <Screen title={title} footer={checkButton}>
      {banners}
      <CheckIntroduction />
    </Screen>
  );
}

export function UsedCarCheckScreen({ shouldStart }: UsedCarCheckScreenProps): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <VehicleGate title={formatMessage('usedCar.title')} featureGroup="diagnostics">
      {(access) => <VehicleCheck {...access} shouldStart={shouldStart} />}
    </VehicleGate>
  );
}
