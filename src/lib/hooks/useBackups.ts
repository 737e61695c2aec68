import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listBackups, type Backup } from '@/lib/db/backups';
import { listRecentWrites, type RecentWrite } from '@/lib/db/historyEntries';
import { listRecoveryData, type RecoveryData } from '@/lib/db/recoveryData';
import type { SqlExecutor } from '@/lib/db/sqlExecutor';
import { listOpenRows, listWriteRows, type JournalRow } from '@/lib/db/writeJournal';
import { useServices } from '@/lib/hooks/useServices';
import { VEHICLES_QUERY_KEY } from '@/lib/hooks/useVehicles';
import { dismissOpenWrite, omitRepairs } from '@/lib/operations/coding/resolveOpenWrites';

const RECENT_WRITE_COUNT = 10;

/** The key extends that of the vehicles, which every write and deletion invalidates. */
function useStoredRows<Rows>(
  key: readonly unknown[],
  selectRows: (database: SqlExecutor) => Promise<Rows>,
): UseQueryResult<Rows> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...VEHICLES_QUERY_KEY, ...key],
    queryFn: () => selectRows(database),
    gcTime: 0,
  });
}

export function useBackups(vehicleId: string): UseQueryResult<Backup[]> {
  return useStoredRows(['backups', vehicleId], (database) => listBackups(database, vehicleId));
}

export function useRecentWrites(vehicleId: string): UseQueryResult<RecentWrite[]> {
  return useStoredRows(['recentWrites', vehicleId], (database) =>
    listRecentWrites(database, vehicleId, RECENT_WRITE_COUNT),
  );
}

export function useOpenRows(vehicleId: string): UseQueryResult<JournalRow[]> {
  return useStoredRows(['openRows', vehicleId], (database) =>
    listOpenRows(database, vehicleId).then(omitRepairs),
  );
}

export function useWriteRows(writeId: string): UseQueryResult<JournalRow[]> {
  return useStoredRows(['writeRows', writeId], (database) => listWriteRows(database, writeId));
}

/** A null `vehicleId` selects every vehicle. */
export function useRecoveryData(vehicleId: string | null): UseQueryResult<RecoveryData> {
  return useStoredRows(['recoveryData', vehicleId], (database) =>
    listRecoveryData(database, vehicleId),
  );
}

export function useDismissOpenWrite(): UseMutationResult<void, Error, string> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (writeId) => dismissOpenWrite(services, writeId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: VEHICLES_QUERY_KEY }),
  });
}
