import type { AdapterKind } from '../../adapter/adapterDriver';
import type { PreconditionId, ProcedureFlow } from '../../catalog/procedures/procedureFlows';
import type { PreconditionCheck } from '../../db/procedureRuns';
import type { Measurement } from '../../units/measurement';
import { MIN_WRITE_VOLTS } from '../coding/writePreconditions';
import { ProcedureError } from './procedureError';
import { getMeasurement, listResettableCounters } from './readings';
import type { ProcedureState } from './readProcedureState';
import { findSootQuantity } from './regenerationProgress';

export const PRECONDITION_LIMITS = {
  routineVoltage: { value: 12.2, unit: 'V' },
  writeVoltage: { value: MIN_WRITE_VOLTS, unit: 'V' },
  /** BMW requires 75 °C and Volkswagen 70 °C. */
  engineWarm: { value: 75, unit: '°C' },
  fuelLevel: { value: 25, unit: '%' },
} as const satisfies Partial<Record<PreconditionId, Measurement>>;

/** Many diesels do not report their fuel level. The `dashboardChecked` confirmation covers it. */
const OPTIONAL_READING_IDS: readonly PreconditionId[] = ['fuelLevel'];

interface PreconditionFacts extends ProcedureState {
  flow: ProcedureFlow;
  adapterKind?: AdapterKind;
  isBrakeOpen?: boolean;
}

type CheckResult = Omit<PreconditionCheck, 'id'>;

const UNKNOWN_RESULT: CheckResult = { status: 'unknown' };

function createResult(isMet: boolean, measurement?: Measurement): CheckResult {
  return { status: isMet ? 'passed' : 'failed', measurement };
}

function checkValue<Value>(
  value: Value | null | undefined,
  isMet: (value: Value) => boolean,
): CheckResult {
  return value === null || value === undefined ? UNKNOWN_RESULT : createResult(isMet(value));
}

function checkMinimum(value: number | null | undefined, limit: Measurement): CheckResult {
  if (value === null || value === undefined) return UNKNOWN_RESULT;
  const { unit } = limit;
  if (value >= limit.value) return { status: 'passed', measurement: { value, unit } };
  // Rounding down keeps a failing 11.96 V from being shown as the limit of 12.0 V.
  const stepsPerUnit = unit === 'V' ? 10 : 1;
  const roundedValue = Math.floor(value * stepsPerUnit) / stepsPerUnit;
  return { status: 'failed', measurement: { value: roundedValue, unit } };
}

/** The engine lamp blocks too: on a car without a soot limit, it is the only sign of an overload. */
function checkFaults({ readings, hasBlockingFault }: PreconditionFacts): CheckResult {
  if (readings.engineLamp === 1 || hasBlockingFault) return { status: 'failed' };
  return readings.engineLamp === 0 && hasBlockingFault === false
    ? { status: 'passed' }
    : UNKNOWN_RESULT;
}

/** With the ignition off no module answers, which says nothing about what the car supports. */
function checkReadable({ isIgnitionOn }: PreconditionFacts, isRead: boolean): CheckResult {
  return isIgnitionOn ? createResult(isRead) : UNKNOWN_RESULT;
}

function checkSootReadable(facts: PreconditionFacts): CheckResult {
  const quantity = findSootQuantity(facts.readings);
  if (quantity) return { status: 'passed', measurement: getMeasurement(facts.readings, quantity) };
  return checkReadable(facts, 'regenerationActive' in facts.readings);
}

/** No limit is assumed for an engine that reports none. */
function checkSootLimit({ readings }: PreconditionFacts): CheckResult | null {
  const limit = readings.sootDrivingLimit ?? readings.sootOverloadLimit;
  if (limit === undefined) return null;
  const masses = [readings.sootMass, readings.sootMassMeasured].filter(
    (mass) => mass !== undefined,
  );
  if (masses.length === 0) return UNKNOWN_RESULT;
  const value = Math.max(...masses);
  return createResult(value < limit, { value, unit: 'g' });
}

function checkCounters({ readings, flow }: PreconditionFacts): CheckResult {
  const [counter] = listResettableCounters(readings, flow.quantities);
  if (counter) return { status: 'passed', measurement: getMeasurement(readings, counter) };
  const isAnyCounterRead = flow.quantities.some((quantity) => quantity in readings);
  return isAnyCounterRead ? { status: 'failed' } : UNKNOWN_RESULT;
}

/** A rule returns null when its precondition does not apply to the car. */
const RULES_BY_PRECONDITION: Readonly<
  Record<PreconditionId, (facts: PreconditionFacts) => CheckResult | null>
> = {
  ignitionOn: ({ isIgnitionOn }) => createResult(isIgnitionOn),
  engineOff: ({ engineSpeedRpm }) => checkValue(engineSpeedRpm, (rpm) => rpm === 0),
  engineRunning: ({ isIgnitionOn, engineSpeedRpm }) =>
    checkValue(isIgnitionOn ? engineSpeedRpm : 0, (rpm) => rpm > 0),
  parked: ({ vehicleSpeedKmh }) => checkValue(vehicleSpeedKmh, (speed) => speed === 0),
  routineVoltage: (facts) => checkMinimum(facts.batteryVoltage, PRECONDITION_LIMITS.routineVoltage),
  writeVoltage: (facts) => checkMinimum(facts.batteryVoltage, PRECONDITION_LIMITS.writeVoltage),
  diesel: ({ engineType }) => checkValue(engineType, (type) => type === 'diesel'),
  engineWarm: ({ readings }) =>
    checkMinimum(readings.coolantTemperature, PRECONDITION_LIMITS.engineWarm),
  fuelLevel: ({ readings }) => checkMinimum(readings.fuelLevel, PRECONDITION_LIMITS.fuelLevel),
  noBlockingFault: checkFaults,
  sootReadable: checkSootReadable,
  sootBelowLimit: checkSootLimit,
  counterNotReset: checkCounters,
  sensorsReadable: (facts) =>
    checkReadable(facts, facts.sensorIds.length > 0 || facts.sources.length > 0),
  brakeModuleReadable: (facts) => checkReadable(facts, typeof facts.hasOpenCircuit === 'boolean'),
  genuineAdapter: ({ adapterKind }) => checkValue(adapterKind, (kind) => kind !== 'unknown'),
  brakeClosed: ({ isBrakeOpen }) => (isBrakeOpen ? { status: 'failed' } : null),
};

export function evaluatePreconditions(
  ids: readonly PreconditionId[],
  facts: PreconditionFacts,
): PreconditionCheck[] {
  return ids.flatMap((id) => {
    const result = RULES_BY_PRECONDITION[id](facts);
    return result ? { id, ...result } : [];
  });
}

function isBlockingCheck({ id, status }: PreconditionCheck): boolean {
  return status === 'failed' || (status === 'unknown' && !OPTIONAL_READING_IDS.includes(id));
}

/** Throws a `ProcedureError` that names the first of `checks` which blocks the run. */
export function assertChecksPassed(checks: readonly PreconditionCheck[]): void {
  const check = checks.find(isBlockingCheck);
  if (check) throw new ProcedureError({ kind: 'precondition', check });
}
