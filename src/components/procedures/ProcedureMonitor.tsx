import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { InterruptedRunPrompt } from '@/components/procedures/InterruptedRunPrompt';
import { useConnectedVehicle } from '@/lib/hooks/connection/useConnectedVehicle';
import { useInterruptedRuns } from '@/lib/hooks/procedures/useProcedureRuns';
import { useRunLifecycle } from '@/lib/hooks/procedures/useRunLifecycle';
import type { ConnectedVehicle } from '@/lib/operations/connection/connectedCar';

/** Mounted for the life of one connection. It waits for Connect to close, since a prompt navigates. */
function InterruptedRunQueue({ car }: { car: ConnectedVehicle }): ReactElement | null {
  const [runIndex, setRunIndex] = useState(0);
  const run = useInterruptedRuns(car.vehicle.id)[runIndex];
  if (usePathname() === '/connect' || !run) return null;
  return (
    <InterruptedRunPrompt
      key={run.id}
      car={car}
      run={run}
      onClose={() => setRunIndex(runIndex + 1)}
    />
  );
}

/** Runs the effects of the active run on any screen, and prompts about interrupted runs. */
export function ProcedureMonitor(): ReactElement | null {
  useRunLifecycle();
  const car = useConnectedVehicle();
  return car && <InterruptedRunQueue key={car.vehicle.id} car={car} />;
}
