import type { ReactElement, ReactNode } from 'react';

import { ConnectionGate } from '@/components/connection/ConnectionGate';
import { DiagnosticsQueryScreen } from '@/components/diagnostics/DiagnosticsQueryScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getDiagnosticProfile } from '@/lib/catalog/diagnostics/getDiagnosticProfile';
import type { ModuleLocation } from '@/lib/db/modules';
import { useEntitlement } from '@/lib/hooks/account/useEntitlement';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProGate } from '@/lib/hooks/account/useProGate';
import { useKnownModules } from '@/lib/hooks/diagnostics/useScans';
import { useActiveVehicle } from '@/lib/hooks/garage/useVehicles';
import type { AdvancedRequest } from '@/lib/operations/diagnostics/readAdvancedDiagnostics';

export interface AdvancedContext {
  request: AdvancedRequest;
  locations: ModuleLocation[];
}

interface AdvancedGateProps {
  title: string;
  children: (context: AdvancedContext) => ReactNode;
}

/** Mounts `children` only with Pro and a connected car whose family has advanced diagnostics. */
export function AdvancedGate({ title, children }: AdvancedGateProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const entitlement = useEntitlement();
  const runWithPro = useProGate();
  const vehicle = useActiveVehicle();
  const modulesQuery = useKnownModules(vehicle);
  const locations = modulesQuery.data?.map(({ location }) => location);

  if (vehicle && !getDiagnosticProfile(vehicle).advancedDiagnostics) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="unavailable"
          tone="neutral"
          title={formatMessage('diagnostics.advanced.unsupportedTitle')}
          message={formatMessage('diagnostics.advanced.unsupportedMessage')}
        />
      </Screen>
    );
  }
  if (!entitlement.pro) {
    // The purchase changes `entitlement`, which unlocks this screen without a further action.
    const openPaywall = (): void => runWithPro('advancedDiagnostics', () => undefined);
    const footer = (
      <Button
        icon="pro"
        label={formatMessage('diagnostics.advanced.unlock')}
        onPress={openPaywall}
      />
    );
    return (
      <Screen title={title} footer={footer}>
        <EmptyState
          icon="lock"
          title={formatMessage('diagnostics.advanced.lockedTitle')}
          message={formatMessage('diagnostics.advanced.lockedMessage')}
        />
      </Screen>
    );
  }
  if (!locations) return <DiagnosticsQueryScreen title={title} query={modulesQuery} />;
  return (
    <ConnectionGate title={title} featureGroup="diagnostics">
      {(car) => children({ request: { ...car, entitlement }, locations })}
    </ConnectionGate>
  );
}
