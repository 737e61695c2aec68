import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getModuleIcon } from '@/components/diagnostics/getModuleIcon';
import { ListRow } from '@/components/ui/ListRow';
import type { KnownModule } from '@/lib/db/modules';
import { formatIdentificationSummary, formatModuleName } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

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
