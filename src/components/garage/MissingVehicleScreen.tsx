import type { ReactElement } from 'react';

import { GarageQueryState } from '@/components/garage/GarageQueryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { navigateBack } from '@/lib/navigateBack';

/** A modal whose `vehicleId` is still loading or matches no vehicle. */
export function MissingVehicleScreen({ title }: { title: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <Screen variant="modal" title={title}>
      <GarageQueryState>
        <EmptyState
          icon="garage"
          title={formatMessage('garage.form.missingTitle')}
          message={formatMessage('garage.form.missingMessage')}
          action={{ label: formatMessage('common.done'), onPress: navigateBack }}
        />
      </GarageQueryState>
    </Screen>
  );
}
