import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Vehicle } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useIsBrakeOpen, useUnfinishedRuns } from '@/lib/hooks/procedures/useProcedureRuns';
import { useVehicles } from '@/lib/hooks/garage/useVehicles';

function VehicleNotice({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const { formatMessage } = useLocalizer();
  const isBrakeOpen = useIsBrakeOpen(vehicle.id);
  const name = vehicle.nickname;
  const messages = useUnfinishedRuns()
    .filter(({ vehicleId }) => vehicleId === vehicle.id)
    .map((run) => formatMessage(`procedures.flows.${run.procedure}.name`))
    .map((procedure) => formatMessage('service.deletion.unfinishedRun', { name, procedure }));
  if (isBrakeOpen) messages.unshift(formatMessage('service.deletion.openBrake', { name }));
  if (messages.length === 0) return null;
  return (
    <Banner
      tone="danger"
      icon={isBrakeOpen ? 'parkingBrake' : 'service'}
      message={[...new Set(messages)].join('\n')}
    />
  );
}

/** Names the open brakes and unfinished runs that a deletion loses. Null selects every vehicle. */
export function UnfinishedWorkNotice({ vehicleId }: { vehicleId: string | null }): ReactElement[] {
  return (useVehicles().data ?? [])
    .filter(({ id }) => vehicleId === null || id === vehicleId)
    .map((vehicle) => <VehicleNotice key={vehicle.id} vehicle={vehicle} />);
}
