import {
  useMutation,
  useQuery,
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
import { VEHICLES_QUERY_KEY } from '@/lib/hooks/useVehicles';
import { applyDashboardMileage } from '@/lib/operations/usedCarReport/dashboardMileage';
import { saveReport } from '@/lib/operations/usedCarReport/saveReport';

export function useUsedCarReport(reportId: string): UseQueryResult<UsedCarReport | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...VEHICLES_QUERY_KEY, 'usedCarReport', reportId],
    queryFn: () => findUsedCarReport(database, reportId),
  });
}

export function useLatestUsedCarReport(vehicleId: string): UseQueryResult<UsedCarReport | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...VEHICLES_QUERY_KEY, 'latestUsedCarReport', vehicleId],
    queryFn: () => findLatestUsedCarReport(database, vehicleId),
  });
}

/** Stores `report` with its mileage compared against an entered figure in kilometres. */
export function useSaveDashboardMileage(
  report: UsedCarReport,
): UseMutationResult<void, Error, number> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (enteredKm) => saveReport(database, applyDashboardMileage(report, enteredKm)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: VEHICLES_QUERY_KEY }),
  });
}
