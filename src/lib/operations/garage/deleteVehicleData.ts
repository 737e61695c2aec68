import type { SqlExecutor } from '../../db/sqlExecutor';
import { deleteVehicle } from '../../db/vehicles';
import { SUPPORT_DIRECTORY_NAME, type FileService } from '../../device/fileService';

/** Deletes the vehicle's rows and exports, and the support log, which can hold its VIN. */
export async function deleteVehicleData(
  { database, files }: { database: SqlExecutor; files: FileService },
  vehicleId: string,
): Promise<void> {
  // Files go first: after a failure the vehicle is still listed, so the user can try again.
  await files.deleteDirectory(vehicleId);
  await files.deleteDirectory(SUPPORT_DIRECTORY_NAME);
  await deleteVehicle(database, vehicleId);
}
