import { readUnsigned } from '../../protocol/bytes';
import { LinkError, readUnlessSilent } from '../../protocol/errors';
import { findRespondingModule, probeEmissionModules } from './detectVehicle';
import { isPidSupported } from './readEmissionModules';
import { type ObdConnection, readPids } from './readPids';

/** An isolated `NO DATA` also occurs with the ignition on. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

interface PidScaling {
  pid: number;
  byteCount: number;
  divisor: number;
}

/** SAE J1979. */
const ENGINE_SPEED: PidScaling = { pid: 0x0c, byteCount: 2, divisor: 4 };
const VEHICLE_SPEED: PidScaling = { pid: 0x0d, byteCount: 1, divisor: 1 };
const MODULE_VOLTAGE: PidScaling = { pid: 0x42, byteCount: 2, divisor: 1000 };

/** A module reports FFFF, which is 65.535 V, when it has no reading. */
const MAX_PLAUSIBLE_VOLTS = 32;

/** A value is null when it cannot be read. */
export interface VehicleState {
  isIgnitionOn: boolean;
  engineSpeedRpm: number | null;
  vehicleSpeedKmh: number | null;
  /** Volts: PID 42 where the car has it and the ignition is on, else the adapter's measurement. */
  batteryVoltage: number | null;
}

async function readWithRetries<Value>(read: () => Promise<Value | null>): Promise<Value | null> {
  for (let failureCount = 0; failureCount < MAX_CONSECUTIVE_FAILURE_COUNT; failureCount += 1) {
    const value = await readUnlessSilent(read);
    if (value !== null) return value;
  }
  return null;
}

export async function detectIgnition({ driver, emissionModules }: ObdConnection): Promise<boolean> {
  const responder = await readWithRetries(async () => {
    if (emissionModules.length === 0) return findRespondingModule(driver);
    return (await probeEmissionModules(driver))[0] ?? null;
  });
  return responder !== null;
}

/** Distinguishes a car that is switched off from one that lacks a parameter. */
export async function assertIgnitionOn(connection: ObdConnection): Promise<void> {
  if (!(await detectIgnition(connection))) {
    throw new LinkError('ignitionOff', 'No module answers a read request');
  }
}

function readScaledPid(connection: ObdConnection, scaling: PidScaling): Promise<number | null> {
  const { pid, byteCount, divisor } = scaling;
  return readWithRetries(async () => {
    const data = (await readPids(connection, [pid])).get(pid);
    return data?.length === byteCount ? readUnsigned(data, 0, byteCount) / divisor : null;
  });
}

export async function readBatteryVoltage(connection: ObdConnection): Promise<number | null> {
  const hasModuleVoltage = isPidSupported(connection.emissionModules, MODULE_VOLTAGE.pid);
  if (!hasModuleVoltage) return connection.driver.readSupplyVoltage();
  const volts = await readScaledPid(connection, MODULE_VOLTAGE);
  return volts !== null && volts <= MAX_PLAUSIBLE_VOLTS ? volts : null;
}

/** Reads what the preconditions of writes and procedures depend on. */
export async function readVehicleState(connection: ObdConnection): Promise<VehicleState> {
  if (!(await detectIgnition(connection))) {
    const batteryVoltage = await connection.driver.readSupplyVoltage();
    return { isIgnitionOn: false, engineSpeedRpm: null, vehicleSpeedKmh: null, batteryVoltage };
  }
  return {
    isIgnitionOn: true,
    engineSpeedRpm: await readScaledPid(connection, ENGINE_SPEED),
    vehicleSpeedKmh: await readScaledPid(connection, VEHICLE_SPEED),
    batteryVoltage: await readBatteryVoltage(connection),
  };
}
