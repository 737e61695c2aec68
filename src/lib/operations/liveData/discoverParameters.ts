import { listParameterDefinitions } from '../../catalog/liveData/parameters';
import {
  findSupportedParameters,
  saveSupportedParameters,
  type ParameterSummary,
} from '../../db/liveParameters';
import type { SqlExecutor } from '../../db/sqlExecutor';
import type { ConnectedVehicle } from '../connection/connectedCar';
import { assertIgnitionOn } from '../connection/readVehicleState';
import type { LiveParameter } from './liveParameter';
import { readParameters, type ReadOptions } from './readParameters';
import { resolveParameters } from './resolveParameters';

export function summarizeParameter({ id, quantity, module }: LiveParameter): ParameterSummary {
  return { id, quantity, moduleKind: module.kind };
}

/** Changes when the vehicle is edited or an update extends its catalog. */
function getCacheKey({ vehicle }: ConnectedVehicle): string {
  const { make, model, year, fuel, vin } = vehicle;
  return JSON.stringify([make, model, year, fuel, vin, listParameterDefinitions(vehicle).length]);
}

/** Asks the car for every parameter. The result is stored only when the pass was complete. */
export async function discoverParameters(
  database: SqlExecutor,
  car: ConnectedVehicle,
  options: ReadOptions = {},
): Promise<ParameterSummary[]> {
  const readings = await readParameters(car, await resolveParameters(car), options);
  const parameters = readings.map(summarizeParameter);
  if (options.signal?.aborted) return parameters;
  await assertIgnitionOn(car.connection);
  await saveSupportedParameters(database, car.vehicle.id, getCacheKey(car), parameters);
  return parameters;
}

/** The parameters that this car answers, from its last discovery or else from a new one. */
export async function loadSupportedParameters(
  database: SqlExecutor,
  car: ConnectedVehicle,
  options?: ReadOptions,
): Promise<ParameterSummary[]> {
  const storedParameters = await findSupportedParameters(
    database,
    car.vehicle.id,
    getCacheKey(car),
  );
  return storedParameters ?? discoverParameters(database, car, options);
}
