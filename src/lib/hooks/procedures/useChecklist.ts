import { useQuery, skipToken } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { ProcedureBinding } from '@/lib/catalog/procedures/procedureBinding';
import type { Vehicle } from '@/lib/db/vehicles';
import { useIsConnectionBusy } from '@/lib/hooks/connection/useConnectionStore';
import { useServices } from '@/lib/hooks/useServices';
import { useVehicleConnection } from '@/lib/hooks/connection/useVehicleConnection';
import { readChecklist, type Checklist } from '@/lib/operations/procedures/readChecklist';

const REFRESH_INTERVAL_MS = 1000;

export interface LiveChecklist {
  /** Null without a connection, before the first read and after a failed one. */
  checklist: Checklist | null;
  error: Error | null;
}

/** Polls the preconditions while the screen is focused and nothing else changes the car. */
export function useChecklist(vehicle: Vehicle, binding: ProcedureBinding): LiveChecklist {
  const { database } = useServices();
  const connection = useVehicleConnection(vehicle);
  const isConnectionBusy = useIsConnectionBusy();
  const { data, error } = useQuery({
    queryKey: ['checklist', vehicle.id, binding.procedure],
    queryFn: connection
      ? () => readChecklist(database, { connection, vehicle }, binding)
      : skipToken,
    enabled: useIsFocused() && !isConnectionBusy,
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
  if (!connection) return { checklist: null, error: null };
  return { checklist: error ? null : (data ?? null), error };
}
