import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listBackups, type Backup } from '@/lib/db/backups';
import { listRecentWrites, type RecentWrite } from '@/lib/db/historyEntries';
import { listRecoveryData, type RecoveryData } from '@/lib/db/recoveryData';
import type { SqlExecutor } from '@/lib/db/sqlExecutor';
import { listOpenRows, listWriteRows, type JournalRow } from '@/lib/db/writeJournal';
import { useServices } from '@/lib/hooks/useServices';
import {
  invalidateVehicleData,
  useVehicleDataQuery,
} from '@/lib/hooks/queries/useVehicleDataQuery';
import { dismissOpenWrite, omitRepairs } from '@/lib/operations/coding/openWrites';

const RECENT_WRITE_COUNT = 10;

/** Drops the result on unmount, so that a screen never opens with an outdated journal. */
function useUncachedQuery<Data>(
  key: QueryKey,
  readData: (database: SqlExecutor) => Promise<Data>,
): UseQueryResult<Data> {
  return useVehicleDataQuery(key, readData, { gcTime: 0 });
}

export function useBackups(vehicleId: string): UseQueryResult<Backup[]> {
  return useUncachedQuery(['backups', vehicleId], (database) => listBackups(database, vehicleId));
}

export function useRecentWrites(vehicleId: string): UseQueryResult<RecentWrite[]> {
  return useUncachedQuery(['recentWrites', vehicleId], (database) =>
    listRecentWrites(database, vehicleId, RECENT_WRITE_COUNT),
  );
}

export function useOpenJournalRows(vehicleId: string): UseQueryResult<JournalRow[]> {
  return useUncachedQuery(['openRows', vehicleId], (database) =>
    listOpenRows(database, vehicleId).then(omitRepairs),
  );
}

export function useWriteJournalRows(writeId: string): UseQueryResult<JournalRow[]> {
  return useUncachedQuery(['writeRows', writeId], (database) => listWriteRows(database, writeId));
}

/** A null `vehicleId` selects every vehicle. */
export function useRecoveryData(vehicleId: string | null): UseQueryResult<RecoveryData> {
  return useUncachedQuery(['recoveryData', vehicleId], (database) =>
    listRecoveryData(database, vehicleId),
  );
}

export function useDismissOpenWrite(): UseMutationResult<void, Error, string> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (writeId) => dismissOpenWrite(services, writeId),
    onSuccess: () => invalidateVehicleData(queryClient),
  });
}
