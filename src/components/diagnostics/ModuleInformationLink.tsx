import type { ReactElement } from 'react';

import { ModuleInformationRow } from '@/components/diagnostics/ModuleInformationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useKnownModules } from '@/lib/hooks/diagnostics/useScans';
import { useActiveVehicle } from '@/lib/hooks/garage/useVehicles';

/** Links a scan's module to its ECU information, which is available for the active vehicle only. */
export function ModuleInformationLink({
  vehicleId,
  address,
}: {
  vehicleId: string;
  address: string;
}): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const vehicle = useActiveVehicle();
  const module = useKnownModules(vehicle).data?.find(
    ({ location }) => location.address === address,
  );
  if (!module || vehicle?.id !== vehicleId) return null;
  return (
    <RowGroup title={formatMessage('diagnostics.ecu.title')}>
      <ModuleInformationRow {...module} />
    </RowGroup>
  );
}
