import { findModuleKind } from '../../catalog/diagnostics/modules';
import { FULL_SCALE_OVERRIDES } from '../../catalog/obd/parameters';
import type { EngineType, ParameterDefinition } from '../../catalog/liveData/parameterDefinition';
import { getProfileEngineType, listParameterDefinitions } from '../../catalog/liveData/parameters';
import { QUANTITIES } from '../../catalog/liveData/quantities';
import type { ModuleLocation } from '../../db/modules';
import { groupBy } from '../../groupBy';
import { readUnlessSilent } from '../../protocol/errors';
import { formatHexNumber } from '../../protocol/hex';
import { formatModuleAddress } from '../../protocol/moduleAddress';
import { COMPRESSION_IGNITION_BIT, READINESS_PID } from '../../protocol/obd/readiness';
import { isCanProtocol } from '../../protocol/obdProtocol';
import { getByteCount } from '../../protocol/signal';
import type { ConnectedCar } from '../connection/connectedCar';
import { findPidSource, isPidSupported } from '../connection/readEmissionModules';
import { readPids } from '../connection/readPids';
import { assertIgnitionOn } from '../connection/readVehicleState';
import { sortParametersByIds, type LiveParameter } from './liveParameter';

/** Diesels built before Euro 5 can leave the compression ignition bit clear. */
const FIRST_YEAR_WITH_IGNITION_TYPE = 2011;

/** Repeats the read once, because an isolated `NO DATA` also occurs on a supported PID. */
async function readPid({ connection }: ConnectedCar, pid: number): Promise<Uint8Array | undefined> {
  const readOnce = async (): Promise<Uint8Array | undefined> =>
    (await readUnlessSilent(() => readPids(connection, [pid])))?.get(pid);
  const data = await readOnce();
  if (data || !isPidSupported(connection.emissionModules, pid)) return data;
  await assertIgnitionOn(connection);
  return readOnce();
}

/** The engine's own report overrides the fuel that the user entered. */
export async function readEngineType(car: ConnectedCar): Promise<EngineType | null> {
  const profileEngineType = getProfileEngineType(car.vehicle);
  const monitorFlags = (await readPid(car, READINESS_PID))?.[1];
  if (monitorFlags === undefined) return profileEngineType;
  if (monitorFlags & COMPRESSION_IGNITION_BIT) return 'diesel';
  return car.vehicle.year < FIRST_YEAR_WITH_IGNITION_TYPE ? profileEngineType : 'petrol';
}

async function filterByEngineType(
  car: ConnectedCar,
  definitions: ParameterDefinition[],
): Promise<ParameterDefinition[]> {
  if (definitions.every(({ engineType }) => !engineType)) return definitions;
  const carEngineType = await readEngineType(car);
  return definitions.filter(({ engineType }) => !engineType || engineType === carEngineType);
}

/** Applies the scale that the car declares in PID 4F or 50, where it declares one. */
async function applyFullScale(car: ConnectedCar, parameter: LiveParameter): Promise<LiveParameter> {
  const override = FULL_SCALE_OVERRIDES.find(({ parameterIds }) =>
    parameterIds.includes(parameter.id),
  );
  const rawFullScale = override && (await readPid(car, override.pid))?.[override.byteOffset];
  if (!rawFullScale) return parameter;
  const layouts = parameter.layouts.map((layout) => ({
    ...layout,
    scale: (rawFullScale * override.scale) / (256 ** getByteCount(layout.format) - 1),
  }));
  return { ...parameter, layouts };
}

/** Returns null when no module of this car can have `definition`. */
function locateModule(
  { connection, vehicle }: ConnectedCar,
  { address, identifier }: ParameterDefinition,
): ModuleLocation | null {
  const { emissionModules, protocol } = connection;
  const emissionModule = address
    ? emissionModules.find(({ sourceId }) => sourceId === address.responseId)
    : findPidSource(emissionModules, identifier);
  const isReachable = address ? isCanProtocol(protocol) : emissionModule !== undefined;
  if (!isReachable) return null;

  const canAddress = address ?? emissionModule?.address ?? null;
  const emissionSourceId = emissionModule?.sourceId ?? null;
  const addressText = canAddress
    ? formatModuleAddress(canAddress)
    : formatHexNumber(emissionSourceId ?? 0);
  const isEngine = emissionModule !== undefined && emissionModule === emissionModules[0];
  const kind = findModuleKind(vehicle, addressText) ?? (isEngine ? 'engine' : 'unidentified');
  return { address: addressText, kind, canAddress, emissionSourceId };
}

/**
 * Selects the catalog's parameters that can apply to this car and that `isIncluded` accepts. It
 * reads the engine type and scales from the car only where an included parameter depends on them,
 * and then rejects with `ignitionOff` if the car is switched off.
 */
export async function resolveParameters(
  car: ConnectedCar,
  isIncluded: (definition: ParameterDefinition) => boolean = () => true,
): Promise<LiveParameter[]> {
  const definitions = await filterByEngineType(
    car,
    listParameterDefinitions(car.vehicle).filter(isIncluded),
  );
  const parameters: LiveParameter[] = [];
  for (const layouts of groupBy(definitions, ({ id }) => id)) {
    const module = locateModule(car, layouts[0]);
    if (!module) continue;
    const { id, quantity, service, identifier } = layouts[0];
    const parameter = {
      ...QUANTITIES[quantity],
      id,
      quantity,
      module,
      service,
      identifier,
      layouts,
    };
    parameters.push(await applyFullScale(car, parameter));
  }
  return parameters;
}

/** In the order of `ids`, without those that cannot apply to this car. */
export async function resolveParameterIds(
  car: ConnectedCar,
  ids: readonly string[],
): Promise<LiveParameter[]> {
  const parameters = await resolveParameters(car, ({ id }) => ids.includes(id));
  return sortParametersByIds(parameters, ids);
}
