import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getModuleIcon } from '@/components/diagnostics/appearance';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { KnownModule } from '@/lib/db/modules';
import { formatIdentificationSummary, formatModuleName } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useKnownModules } from '@/lib/hooks/useScans';
import { useActiveVehicle } from '@/lib/hooks/useVehicles';

export function ModuleInformationRow({ location, identification }: KnownModule): ReactElement {
  const localizer = useLocalizer();
  return (
    <ListRow
      icon={getModuleIcon(location.kind)}
      title={formatModuleName(localizer, location)}
      subtitle={formatIdentificationSummary(localizer, identification)}
      onPress={() =>
        router.navigate({
          pathname: '/diagnose/ecu-details',
          params: { address: location.address },
        })
      }
    />
  );
}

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
