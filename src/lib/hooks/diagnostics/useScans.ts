import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listKnownModules, type KnownModule } from '@/lib/db/modules';
import { findLatestScan, findScan, type Scan } from '@/lib/db/scans';
import type { Vehicle } from '@/lib/db/vehicles';
import { useServices } from '@/lib/hooks/useServices';
import { useVehicleDataQuery, VEHICLES_QUERY_KEY } from '@/lib/hooks/queries/useVehicleDataQuery';
import { compareModuleOrder } from '@/lib/operations/diagnostics/discoverModules';

export const KNOWN_MODULES_QUERY_KEY = [...VEHICLES_QUERY_KEY, 'modules'] as const;

/** The data is null for a vehicle that has never been scanned. */
export function useLatestScan(vehicleId: string): UseQueryResult<Scan | null> {
  return useVehicleDataQuery(['latestScan', vehicleId], (database) =>
    findLatestScan(database, vehicleId),
  );
}

export function useScan(scanId: string | null): UseQueryResult<Scan | null> {
  return useVehicleDataQuery(['scan', scanId], (database) =>
    scanId ? findScan(database, scanId) : null,
  );
}

/** The modules that have answered on `vehicle`, in display order. */
export function useKnownModules(vehicle: Vehicle | null): UseQueryResult<KnownModule[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...KNOWN_MODULES_QUERY_KEY, vehicle?.id, vehicle?.make],
    async queryFn() {
      const modules = vehicle ? await listKnownModules(database, vehicle) : [];
      return modules.sort((left, right) => compareModuleOrder(left.location, right.location));
    },
  });
}
