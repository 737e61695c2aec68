import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { ModuleIdentification, ModuleLocation } from '@/lib/db/modules';
import type { Scan } from '@/lib/db/scans';
import type { Vehicle } from '@/lib/db/vehicles';
import { CAR_QUERY_OPTIONS } from '@/lib/hooks/queries/carQueryOptions';
import { KNOWN_MODULES_QUERY_KEY } from '@/lib/hooks/diagnostics/useScans';
import { useServices } from '@/lib/hooks/useServices';
import type { VehicleConnection } from '@/lib/operations/connection/vehicleConnection';
import {
  readAdvancedDiagnostics,
  readAsBuiltData,
  type AdvancedDiagnostics,
  type AdvancedRequest,
} from '@/lib/operations/diagnostics/readAdvancedDiagnostics';
import { readReadiness } from '@/lib/operations/diagnostics/readEmissionFaults';
import {
  identifyNewModules,
  refreshIdentification,
} from '@/lib/operations/diagnostics/readScanDetails';
import type { ModuleAddress } from '@/lib/protocol/moduleAddress';

/** Reads and stores the identification of one module. Idle while `connection` is null. */
export function useModuleIdentification(
  vehicle: Vehicle,
  connection: VehicleConnection | null,
  location: ModuleLocation,
): UseQueryResult<ModuleIdentification> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    ...CAR_QUERY_OPTIONS,
    queryKey: ['moduleIdentification', vehicle.id, location.address],
    queryFn: connection
      ? async () => {
          const identification = await refreshIdentification(
            services,
            { connection, vehicle },
            location,
          );
          await queryClient.invalidateQueries({ queryKey: KNOWN_MODULES_QUERY_KEY });
          return identification;
        }
      : skipToken,
  });
}

/** Fills in the part numbers of `useKnownModules` one by one, and returns the error if that fails. */
export function usePartNumberRead(
  vehicle: Vehicle,
  connection: VehicleConnection | null,
): Error | null {
  const services = useServices();
  const queryClient = useQueryClient();
  const refreshModules = (): void =>
    void queryClient.invalidateQueries({ queryKey: KNOWN_MODULES_QUERY_KEY });
  return useQuery({
    ...CAR_QUERY_OPTIONS,
    queryKey: ['partNumbers', vehicle.id, connection !== null],
    async queryFn({ signal }) {
      if (connection) {
        await identifyNewModules(services, { connection, vehicle, signal }, refreshModules);
      }
      return null;
    },
  }).error;
}

/** Asks the car itself, and again after each scan or clear. Waits while `latestScan` is loading. */
export function useIsEngineLightOn(
  connection: VehicleConnection,
  latestScan: Scan | null | undefined,
): boolean {
  const { data } = useQuery({
    ...CAR_QUERY_OPTIONS,
    queryKey: ['engineLight', connection.vin, latestScan?.id],
    queryFn: async () =>
      [...(await readReadiness(connection)).values()].some(({ isMilOn }) => isMilOn),
    enabled: latestScan !== undefined,
  });
  return data ?? false;
}

export function useAdvancedDiagnostics(
  request: AdvancedRequest,
  locations: readonly ModuleLocation[],
): UseQueryResult<AdvancedDiagnostics> {
  return useQuery({
    ...CAR_QUERY_OPTIONS,
    queryKey: ['advancedDiagnostics', request.connection.vin],
    queryFn: ({ signal }) => readAdvancedDiagnostics({ ...request, signal }, locations),
  });
}

export function useAsBuiltData(
  request: AdvancedRequest,
  address: ModuleAddress,
): UseQueryResult<string[]> {
  return useQuery({
    ...CAR_QUERY_OPTIONS,
    queryKey: ['asBuiltData', request.connection.vin, address],
    queryFn: ({ signal }) => readAsBuiltData({ ...request, signal }, address),
  });
}
