import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { deleteVehicle, type Vehicle, type VehicleDetails } from '@/lib/db/vehicles';
import { useAppStores } from '@/lib/hooks/useAppStores';
import { useServices } from '@/lib/hooks/useServices';
import { VEHICLES_QUERY_KEY } from '@/lib/hooks/useVehicles';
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
      await queryClient.invalidateQueries({ queryKey: VEHICLES_QUERY_KEY });
      if (vehicleId === null) {
        preferences.getState().updatePreferences({ activeVehicleId: savedVehicleId });
      }
    },
  });
}

/** Rejects with `ConnectionBusyError` while a clear, write or procedure runs on the vehicle. */
export function useDeleteVehicle(): UseMutationResult<void, Error, Vehicle> {
  const { database, files } = useServices();
  const stores = useAppStores();
  const queryClient = useQueryClient();

  async function deleteVehicleData(vehicleId: string): Promise<void> {
    // Files go first: after a failure the vehicle is still listed, so the user can try again.
    await files.deleteDirectory(vehicleId);
    await deleteVehicle(database, vehicleId);
  }

  return useMutation({
    mutationFn(vehicle) {
      const state = stores.connection.getState();
      const connection =
        selectVehicleStatus(state, vehicle) === 'connected' ? state.connection : null;
      if (!connection) return deleteVehicleData(vehicle.id);
      return connection.runExclusive('write', () => deleteVehicleData(vehicle.id));
    },
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: VEHICLES_QUERY_KEY });
      // The cascade also deleted rows that the queries of other features have cached.
      void queryClient.invalidateQueries();
    },
  });
}
