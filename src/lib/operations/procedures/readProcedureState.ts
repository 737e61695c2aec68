import type { EngineType } from '../../catalog/liveData/parameterDefinition';
import type { ProcedureBinding, StatusBits } from '../../catalog/procedures/procedureBinding';
import { PROCEDURE_FLOWS, type PreconditionId } from '../../catalog/procedures/procedureFlows';
import type { QuantityId } from '../../catalog/liveData/quantities';
import type { WriteProtocol } from '../../catalog/coding/recordDefinition';
import type { Readings } from '../../db/procedureRuns';
import { readOptional, readUnlessSilent } from '../../protocol/errors';
import { decodeSensorIds } from '../../protocol/maker/toyotaSensorIds';
import { formatModuleAddress } from '../../protocol/moduleAddress';
import { readRecordBytes } from '../coding/protocols/writeProtocols';
import type { ConnectedCar } from '../connection/connectedCar';
import { readVehicleState, type VehicleState } from '../connection/readVehicleState';
import { createModuleChannel, type ModuleChannel } from '../diagnostics/moduleChannel';
import { ModuleReader } from '../diagnostics/moduleReader';
import type { ParameterReading } from '../liveData/liveParameter';
import { readEngineType } from '../liveData/resolveParameters';
import { createReadings, readSources } from './readings';

const QUANTITIES_BY_PRECONDITION: Partial<Record<PreconditionId, readonly QuantityId[]>> = {
  engineWarm: ['coolantTemperature'],
  fuelLevel: ['fuelLevel'],
  noBlockingFault: ['engineLamp'],
  sootBelowLimit: ['sootDrivingLimit', 'sootOverloadLimit'],
};

/** A field is absent or null when the procedure does not need it or the car did not report it. */
export interface ProcedureState extends VehicleState {
  sources: ParameterReading[];
  readings: Readings;
  sensorIds: string[];
  engineType?: EngineType | null;
  hasBlockingFault?: boolean | null;
  hasOpenCircuit?: boolean | null;
}

/** Resolves to null when the module refuses the request or does not answer it. */
export function readOptionalRecord(
  channel: ModuleChannel,
  protocol: WriteProtocol,
): Promise<Uint8Array | null> {
  return readUnlessSilent(() => readOptional(() => readRecordBytes(channel, protocol)));
}

/** Whether any bit of `mask` is set. Null when the module does not report the record. */
export async function readStatusBits(
  channel: ModuleChannel,
  { localId, mask }: StatusBits,
): Promise<boolean | null> {
  const record = await readOptionalRecord(channel, { kind: 'kwp', localId });
  const statusByte = record?.[0];
  return statusByte === undefined ? null : (statusByte & mask) !== 0;
}

async function readBlockingFault(
  car: ConnectedCar,
  { address, blockingFaultCodes = [] }: ProcedureBinding,
): Promise<boolean | null> {
  const location = {
    address: formatModuleAddress(address),
    kind: 'engine',
    canAddress: address,
    emissionSourceId: car.connection.emissionModules[0]?.sourceId ?? null,
  } as const;
  const module = await readUnlessSilent(() => new ModuleReader(car).readExpectedModule(location));
  if (!module || module.readFailure) return null;
  // A maker's number that was joined with its OBD-II code is in `makerRecord` only.
  const presentCodes = module.faults
    .filter(({ status, isStatusReported }) => status !== 'stored' || !isStatusReported)
    .flatMap(({ code, makerRecord }) => [code, makerRecord?.code]);
  return blockingFaultCodes.some((code) => presentCodes.includes(code));
}

async function readSensorIds(channel: ModuleChannel, binding: ProcedureBinding): Promise<string[]> {
  if (!('sensorRecord' in binding)) return [];
  const bytes = await readOptionalRecord(channel, binding.sensorRecord.protocol);
  return bytes ? decodeSensorIds(bytes) : [];
}

/** Reads the ignition, the engine speed, the vehicle speed and the voltage only. */
export async function readBasicState({ connection }: ConnectedCar): Promise<ProcedureState> {
  return { ...(await readVehicleState(connection)), sources: [], readings: {}, sensorIds: [] };
}

/** Reads what the preconditions and the readings of `binding` need. It changes nothing in the car. */
export async function readProcedureState(
  car: ConnectedCar,
  binding: ProcedureBinding,
): Promise<ProcedureState> {
  const state = await readBasicState(car);
  if (!state.isIgnitionOn) return state;

  const { preconditions, quantities } = PROCEDURE_FLOWS[binding.procedure];
  const channel = createModuleChannel(car, binding.address);
  const checkedQuantities = preconditions.flatMap((id) => QUANTITIES_BY_PRECONDITION[id] ?? []);
  state.sources = await readSources(car, [...quantities, ...checkedQuantities]);
  state.readings = createReadings(state.sources);
  state.sensorIds = await readSensorIds(channel, binding);
  if (preconditions.includes('diesel')) state.engineType = await readEngineType(car);
  if (preconditions.includes('noBlockingFault')) {
    state.hasBlockingFault = await readBlockingFault(car, binding);
  }
  if (binding.kind === 'brakeInspection') {
    state.hasOpenCircuit = await readStatusBits(channel, binding.statusBits.openCircuits);
  }
  return state;
}
