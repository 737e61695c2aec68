import type { ConnectedVehicle } from '../connection/connectedCar';
import { readVehicleState, type VehicleState } from '../connection/readVehicleState';
import { WriteRefusedError, type WriteRefusalCode } from './writeRefusedError';
import type { WriteConfirmation, WriteRequest } from './writeRequest';

export const MIN_WRITE_VOLTS = 12;

const ENGINE_SPEED_PID = 0x0c;
const VEHICLE_SPEED_PID = 0x0d;
const HYBRID_BATTERY_PID = 0x5b;

const REFUSALS_BY_CONFIRMATION: Record<WriteConfirmation, WriteRefusalCode> = {
  notReady: 'readyUnconfirmed',
  sameCar: 'carUnconfirmed',
};

function isPidSupported({ connection }: ConnectedVehicle, pid: number): boolean {
  return connection.emissionModules.some(({ supportedPids }) => supportedPids.includes(pid));
}

/** A car of unknown fuel can be a hybrid too, and so can one that its owner saved as petrol. */
function mayHaveElectricDrive(car: ConnectedVehicle): boolean {
  const { fuel } = car.vehicle;
  return (fuel !== 'petrol' && fuel !== 'diesel') || isPidSupported(car, HYBRID_BATTERY_PID);
}

export function listRequiredConfirmations(car: ConnectedVehicle): WriteConfirmation[] {
  const confirmations: WriteConfirmation[] = [];
  if (car.connection.vin === null) confirmations.push('sameCar');
  if (mayHaveElectricDrive(car)) confirmations.push('notReady');
  return confirmations;
}

/** An electric car can lack `pid`. The user's `notReady` confirmation then replaces it. */
function isReadingRequired(car: ConnectedVehicle, pid: number): boolean {
  return !mayHaveElectricDrive(car) || isPidSupported(car, pid);
}

/** The first precondition that `state` fails, or null. */
export function findStateRefusal(
  car: ConnectedVehicle,
  { isIgnitionOn, engineSpeedRpm, vehicleSpeedKmh, batteryVoltage }: VehicleState,
): WriteRefusalCode | null {
  if (!isIgnitionOn) return 'ignitionOff';
  if (vehicleSpeedKmh) return 'vehicleMoving';
  if (engineSpeedRpm) return 'engineRunning';
  if (
    (vehicleSpeedKmh === null && isReadingRequired(car, VEHICLE_SPEED_PID)) ||
    (engineSpeedRpm === null && isReadingRequired(car, ENGINE_SPEED_PID))
  ) {
    return 'vehicleStateUnreadable';
  }
  if (batteryVoltage === null) return 'voltageUnreadable';
  return batteryVoltage < MIN_WRITE_VOLTS ? 'lowBattery' : null;
}

export function assertSameCar({ connection, vehicle }: ConnectedVehicle): void {
  if (connection.vin !== null && connection.vin !== vehicle.vin) {
    throw new WriteRefusedError('otherCar', `connection.vin is not that of vehicle ${vehicle.id}`);
  }
}

function assertConfirmed(request: WriteRequest): void {
  for (const confirmation of listRequiredConfirmations(request)) {
    if (request.confirmations.includes(confirmation)) continue;
    throw new WriteRefusedError(
      REFUSALS_BY_CONFIRMATION[confirmation],
      `confirmations does not include "${confirmation}"`,
    );
  }
}

/** Runs the genuineness test again, because the connection may have reused an earlier result. */
export async function assertGenuineAdapter({ connection }: ConnectedVehicle): Promise<void> {
  if ((await connection.verifyAdapter()) === 'unknown') {
    throw new WriteRefusedError('adapterNotGenuine', 'verifyAdapter returned "unknown"');
  }
}

/** Checks the car's identity, its state and the adapter. Sends reads only. */
export async function assertWritePreconditions(request: WriteRequest): Promise<void> {
  const { connection } = request;
  assertSameCar(request);
  assertConfirmed(request);

  // The adapter test needs a module that answers, so the ignition is checked before it.
  const state = await readVehicleState(connection);
  const refusalCode = findStateRefusal(request, state);
  if (refusalCode) {
    throw new WriteRefusedError(refusalCode, `No write is allowed in ${JSON.stringify(state)}`);
  }
  await assertGenuineAdapter(request);
}
