import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { GarageVehicle } from '@/lib/db/vehicles';
import { useDiagnosticsActions, useDiagnosticsTask } from '@/lib/hooks/diagnostics/useDiagnostics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useIsEngineLightOn } from '@/lib/hooks/diagnostics/useModuleReads';
import { useLatestScan } from '@/lib/hooks/diagnostics/useScans';
import { useToolAccess } from '@/lib/hooks/connection/useToolAccess';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';
import { getWarningLightState } from '@/lib/operations/diagnostics/warningLightStates';

function ConnectedBanner({ vehicle, connection }: ConnectedVehicle): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const scan = useLatestScan(vehicle.id).data;
  const task = useDiagnosticsTask(vehicle.id);
  const { startScan } = useDiagnosticsActions(vehicle, connection);
  const isLightOn = useIsEngineLightOn(connection, scan);
  if (!isLightOn) return null;

  function showFaults(): void {
    const isLightOnInScan = scan && getWarningLightState(scan, 'engine').isReportedOn;
    if (!isLightOnInScan && !task) startScan();
    router.navigate('/diagnose');
  }

  return (
    <Banner
      tone="danger"
      icon="engine"
      message={formatMessage('diagnostics.lights.banner')}
      onPress={showFaults}
    />
  );
}

/** Shown only while the connected car itself reports the light, also before any scan. */
export function EngineLightBanner({ vehicle }: { vehicle: GarageVehicle }): ReactElement | null {
  const { connection } = useToolAccess(vehicle, 'diagnostics');
  return connection && <ConnectedBanner vehicle={vehicle} connection={connection} />;
}
