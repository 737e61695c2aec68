import {
  findVehicleByVin,
  insertVehicle,
  updateVehicle,
  type VehicleDetails,
} from '../../db/vehicles';
import type { OperationContext } from '../operationContext';

export class DuplicateVinError extends Error {
  override readonly name = 'DuplicateVinError';

  constructor(existingVehicleId: string) {
    super(`vin is already stored for vehicle ${existingVehicleId}`);
  }
}

/**
 * Updates the vehicle `vehicleId`, or inserts one when it is null, and resolves to its id. A VIN
 * matches a connection to its vehicle, so a second use rejects with `DuplicateVinError`.
 */
export function saveVehicle(
  context: OperationContext,
  vehicleId: string | null,
  details: VehicleDetails,
): Promise<string> {
  return context.database.runTransaction(async (transaction) => {
    const vehicleWithVin = details.vin ? await findVehicleByVin(transaction, details.vin) : null;
    if (vehicleWithVin && vehicleWithVin.id !== vehicleId) {
      throw new DuplicateVinError(vehicleWithVin.id);
    }
    if (vehicleId !== null) {
      await updateVehicle(transaction, vehicleId, details);
      return vehicleId;
    }
    const id = context.createUuid();
    await insertVehicle(transaction, { ...details, id, createdAt: context.clock.getTimeMs() });
    return id;
  });
}
