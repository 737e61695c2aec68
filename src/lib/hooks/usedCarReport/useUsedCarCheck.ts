import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Vehicle } from '@/lib/db/vehicles';
import { playResultHaptic } from '@/lib/haptics';
import { useAppStores } from '@/lib/hooks/useAppStores';
import { useScreenAwake } from '@/lib/hooks/useScreenAwake';
import { useServices } from '@/lib/hooks/useServices';
import { invalidateVehicleData } from '@/lib/hooks/queries/useVehicleDataQuery';
import type { VehicleConnection } from '@/lib/operations/connection/vehicleConnection';
import type { CheckProgress } from '@/lib/operations/usedCarReport/carRecordsReader';
import { checkUsedCar } from '@/lib/operations/usedCarReport/checkUsedCar';

interface UsedCarCheck {
  isRunning: boolean;
  progress: CheckProgress | null;
  /** Why the last check on the current connection failed. */
  error: Error | null;
  startCheck: (connection: VehicleConnection) => void;
  stopCheck: () => void;
}

/** Runs the check while the caller is mounted. Unmounting stops it and stores what was read. */
export function useUsedCarCheck(
  vehicle: Vehicle,
  currentConnection: VehicleConnection | null,
): UsedCarCheck {
  const services = useServices();
  const stores = useAppStores();
  const queryClient = useQueryClient();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<CheckProgress | null>(null);

  const { mutate, isPending, error, variables } = useMutation({
    mutationFn(connection: VehicleConnection) {
      stores.diagnostics.getState().cancelTask();
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      return checkUsedCar(services, { connection, vehicle, signal, onProgress: setProgress });
    },
    onMutate: () => setProgress(null),
    onSettled(_, checkError) {
      playResultHaptic(checkError ? 'error' : 'success');
      return invalidateVehicleData(queryClient);
    },
  });
  useScreenAwake(isPending);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isRunning: isPending,
    progress,
    error: variables === currentConnection ? error : null,
    startCheck: mutate,
    stopCheck: () => controllerRef.current?.abort(),
  };
}
