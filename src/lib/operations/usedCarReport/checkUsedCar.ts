import { listKnownModules } from '../../db/modules';
import type { Vehicle } from '../../db/vehicles';
import { ConnectionBusyError } from '../connection/connectionBusyError';
import { hasAnswered } from '../diagnostics/summarizeScan';
import type { OperationContext } from '../operationContext';
import { CarRecordsReader, type ReadRecordsRequest } from './carRecordsReader';
import { evaluateRecords } from './evaluateRecords';
import { saveReport } from './saveReport';

export interface CheckRequest extends Omit<ReadRecordsRequest, 'knownLocations'> {
  vehicle: Vehicle;
}

/**
 * Reads the car and stores a report. What was read is stored also when `signal` aborts, and before
 * a link error is rethrown. Nothing is stored when no module has answered.
 */
export async function checkUsedCar(
  { database, clock, createUuid }: OperationContext,
  request: CheckRequest,
): Promise<void> {
  const { activity } = request.connection.getState();
  if (activity) throw new ConnectionBusyError(activity);

  const knownModules = await listKnownModules(database, request.vehicle);
  const knownLocations = knownModules.map(({ location }) => location);
  const reader = new CarRecordsReader({ ...request, knownLocations });
  try {
    await reader.readCar();
  } finally {
    const records = reader.getRecords();
    if (records.scan.modules.some(hasAnswered)) {
      await saveReport(database, {
        id: createUuid(),
        vehicleId: request.vehicle.id,
        createdAt: clock.getTimeMs(),
        outcome: records.outcome,
        findings: evaluateRecords(records),
      });
    }
  }
}
