import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  findLatestUsedCarReport,
  findUsedCarReport,
  type UsedCarReport,
} from '@/lib/db/usedCarReports';
import { useServices } from '@/lib/hooks/useServices';
import {
  invalidateVehicleData,
  useVehicleDataQuery,
} from '@/lib/hooks/queries/useVehicleDataQuery';
import { applyDashboardMileage } from '@/lib/operations/usedCarReport/dashboardMileage';
import { saveReport } from '@/lib/operations/usedCarReport/saveReport';

export function useUsedCarReport(reportId: string): UseQueryResult<UsedCarReport | null> {
  return useVehicleDataQuery(['usedCarReport', reportId], (database) =>
    findUsedCarReport(database, reportId),
  );
}

export function useLatestUsedCarReport(vehicleId: string): UseQueryResult<UsedCarReport | null> {
  return useVehicleDataQuery(['latestUsedCarReport', vehicleId], (database) =>
    findLatestUsedCarReport(database, vehicleId),
  );
}

/** Stores `report` with its mileage compared against an entered figure in kilometres. */
export function useSaveDashboardMileage(
  report: UsedCarReport,
): UseMutationResult<void, Error, number> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (enteredKm) => saveReport(database, applyDashboardMileage(report, enteredKm)),
    onSuccess: () => invalidateVehicleData(queryClient),
  });
}
