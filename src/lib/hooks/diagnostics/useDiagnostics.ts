import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Scan, ScanModule } from '@/lib/db/scans';
import type { Vehicle } from '@/lib/db/vehicles';
import { playResultHaptic } from '@/lib/haptics';
import { useAppStores } from '@/lib/hooks/useAppStores';
import { useServices } from '@/lib/hooks/useServices';
import { invalidateVehicleData } from '@/lib/hooks/queries/useVehicleDataQuery';
import type { VehicleConnection } from '@/lib/operations/connection/vehicleConnection';
import { clearFaults, type ClearRequest } from '@/lib/operations/diagnostics/clearFaults';
import { readScanDetails } from '@/lib/operations/diagnostics/readScanDetails';
import {
  retryModule,
  scanModules,
  type ScanRequest,
} from '@/lib/operations/diagnostics/scanModules';
import { summarizeScan } from '@/lib/operations/diagnostics/summarizeScan';
import type { DiagnosticsTask } from '@/lib/stores/diagnosticsStore';

type ClearSelection = Omit<ClearRequest, keyof ScanRequest>;

interface DiagnosticsActions {
  startScan: () => void;
  startRetry: (scan: Scan, module: ScanModule) => void;
  startClear: (selection: ClearSelection) => void;
}

export function useDiagnosticsTask(vehicleId: string): DiagnosticsTask | null {
  return useStore(useAppStores().diagnostics, ({ task }) =>
    task?.vehicleId === vehicleId ? task : null,
  );
}

/** The error of the last task on `connection`, or null. */
export function useDiagnosticsError(vehicleId: string, connection: VehicleConnection): unknown {
  return useStore(useAppStores().diagnostics, ({ failure }) =>
    failure?.vehicleId === vehicleId && failure.connection === connection ? failure.error : null,
  );
}

export function useDiagnosticsActions(
  vehicle: Vehicle,
  connection: VehicleConnection,
): DiagnosticsActions {
  const services = useServices();
  const queryClient = useQueryClient();
  const { startTask } = useAppStores().diagnostics.getState();

  /** Shows the fault list that `readScan` stores, and then reads its details. */
  function startScanTask(
    task: Omit<DiagnosticsTask, 'vehicleId'>,
    readScan: (request: ScanRequest) => Promise<Scan>,
  ): void {
    void startTask(
      { ...task, vehicleId: vehicle.id },
      connection,
      async ({ signal, updateTask }) => {
        const request: ScanRequest = {
          connection,
          vehicle,
          signal,
          onProgress: (progress) => updateTask({ progress }),
          onPartialSave: () => void invalidateVehicleData(queryClient),
        };
        try {
          const scan = await readScan(request);
          await invalidateVehicleData(queryClient);
          const { faultCount, isComplete } = summarizeScan(scan, null);
          playResultHaptic(faultCount === 0 && isComplete ? 'success' : 'warning');
          updateTask({ kind: 'details' });
          await readScanDetails(services, request, scan);
        } catch (error) {
          playResultHaptic('error');
          throw error;
        } finally {
          await invalidateVehicleData(queryClient);
        }
      },
    );
  }

  return {
    startScan: () => startScanTask({ kind: 'scan' }, (request) => scanModules(services, request)),
    startRetry: (scan, module) =>
      startScanTask({ kind: 'retry', address: module.address }, (request) =>
        retryModule(services, request, scan, module),
      ),
    startClear: (selection) =>
      startScanTask({ kind: 'clear' }, ({ onProgress }) =>
        clearFaults(services, { connection, vehicle, onProgress, ...selection }),
      ),
  };
}
