import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { Vehicle, VehicleDetails } from '@/lib/db/vehicles';
import { useAppStores } from '@/lib/hooks/useAppStores';
import { useServices } from '@/lib/hooks/useServices';
import { invalidateVehicleData } from '@/lib/hooks/queries/useVehicleDataQuery';
import { deleteVehicleData } from '@/lib/operations/garage/deleteVehicleData';
import { saveVehicle } from '@/lib/operations/garage/saveVehicle';
import { selectVehicleStatus } from '@/lib/stores/connectionStore';

/** Updates the vehicle `vehicleId`. With null, adds a vehicle and makes it the active one. */
export function useSaveVehicle(
  vehicleId: string | null,
): UseMutationResult<string, Error, VehicleDetails> {
  const services = useServices();
  const { preferences } = useAppStores();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (details) => saveVehicle(services, vehicleId, details),
    async onSuccess(savedVehicleId) {
      await invalidateVehicleData(queryClient);
      if (vehicleId === null) {
        preferences.getState().updatePreferences({ activeVehicleId: savedVehicleId });
      }
    },
  });
}

/**
 * Also ends the vehicle's scan and connection, and clears the traffic log, which can hold its VIN.
 * Rejects with `ConnectionBusyError` while a clear, write or procedure runs on the vehicle.
 */
export function useDeleteVehicle(): UseMutationResult<void, Error, Vehicle> {
  const services = useServices();
  const stores = useAppStores();
  const queryClient = useQueryClient();

  async function deleteStoredData(vehicleId: string): Promise<void> {
    const { task, discardTask } = stores.diagnostics.getState();
    if (task?.vehicleId === vehicleId) await discardTask();
    await deleteVehicleData(services, vehicleId);
  }

  return useMutation({
    async mutationFn(vehicle) {
      const state = stores.connection.getState();
      const status = selectVehicleStatus(state, vehicle);
      if (state.connection && status === 'connected') {
        await state.connection.runExclusive('write', () => deleteStoredData(vehicle.id));
      } else {
        await deleteStoredData(vehicle.id);
      }
      if (status !== 'disconnected') await state.disconnect();
      state.trafficLog.clearEntries();
    },
    async onSuccess() {
      await invalidateVehicleData(queryClient);
      // The cascade also deleted rows that the queries of other features have cached.
      void queryClient.invalidateQueries();
    },
  });
}
