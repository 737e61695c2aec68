import { listBackups } from '../../db/backups';
import type { SqlExecutor } from '../../db/sqlExecutor';
import {
  findVehicleByVin,
  insertVehicle,
  updateVehicle,
  type VehicleDetails,
} from '../../db/vehicles';
import type { OperationContext } from '../operationContext';

export class VinRefusedError extends Error {
  override readonly name = 'VinRefusedError';

  constructor(
    /** Selects the message `garage.errors.<reason>`. */
    readonly reason: 'vinDuplicate' | 'vinHasBackups',
    message: string,
  ) {
    super(message);
  }
}

/** A VIN matches a connection to its vehicle, and so to its backups and unfinished writes. */
async function assertVinAllowed(
  executor: SqlExecutor,
  vehicleId: string | null,
  vin: string | null,
): Promise<void> {
  const vehicleWithVin = vin ? await findVehicleByVin(executor, vin) : null;
  if (vehicleWithVin && vehicleWithVin.id !== vehicleId) {
    throw new VinRefusedError(
      'vinDuplicate',
      `vin is already stored for vehicle ${vehicleWithVin.id}`,
    );
  }
  const backups = vehicleId === null ? [] : await listBackups(executor, vehicleId);
  if (backups.some(({ identity }) => identity.vin !== null && identity.vin !== vin)) {
    throw new VinRefusedError('vinHasBackups', `Vehicle ${vehicleId} has backups of another vin`);
  }
}

/** Updates the vehicle `vehicleId`, or inserts one when it is null, and resolves to its id. */
export function saveVehicle(
  context: OperationContext,
  vehicleId: string | null,
  details: VehicleDetails,
): Promise<string> {
  return context.database.runTransaction(async (transaction) => {
    await assertVinAllowed(transaction, vehicleId, details.vin);
    if (vehicleId !== null) {
      await updateVehicle(transaction, vehicleId, details);
      return vehicleId;
    }
    const id = context.createUuid();
    await insertVehicle(transaction, { ...details, id, createdAt: context.clock.getTimeMs() });
    return id;
  });
}
