import type { ReactElement } from 'react';

import { ConnectionGate } from '@/components/connection/ConnectionGate';
import { ParameterPicker } from '@/components/liveData/ParameterPicker';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useStoredSelection } from '@/lib/hooks/liveData/useLiveParameters';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';

interface ParameterPickerScreenProps {
  initialGroup: string | undefined;
}

function SelectionLoader({
  car,
  initialGroup,
}: ParameterPickerScreenProps & { car: ConnectedVehicle }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { data: storedIds, isError, refetch } = useStoredSelection(car.vehicle.id);
  if (storedIds) {
    return <ParameterPicker car={car} initialIds={storedIds} initialGroup={initialGroup} />;
  }
  return (
    <Screen title={formatMessage('liveData.chooseValues')}>
      {isError ? <ErrorState onRetry={() => void refetch()} /> : <SkeletonRows rowCount={8} />}
    </Screen>
  );
}

export function ParameterPickerScreen({ initialGroup }: ParameterPickerScreenProps): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <ConnectionGate title={formatMessage('liveData.chooseValues')} featureGroup="liveData">
      {(car) => <SelectionLoader car={car} initialGroup={initialGroup} />}
    </ConnectionGate>
  );
}
