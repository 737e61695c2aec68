import type { QuantityId } from '../liveData/quantities';

export type ProcedureCode =
  | 'inspectionReset'
  | 'oilServiceReset'
  | 'cbsReset'
  | 'maintenanceReset'
  | 'parkingBrakeOpen'
  | 'parkingBrakeClose'
  | 'dpfRegeneration'
  | 'dpfRegenerationDrive'
  | 'batteryRegistration'
  | 'batteryMonitorReset'
  | 'tireSensorReading'
  | 'tireSensorRegistration'
  | 'brakeInspection';

export type PreconditionId =
  | 'ignitionOn'
  | 'engineOff'
  | 'engineRunning'
  | 'parked'
  | 'routineVoltage'
  | 'writeVoltage'
  | 'diesel'
  | 'engineWarm'
  | 'fuelLevel'
  | 'noBlockingFault'
  | 'sootReadable'
  | 'sootBelowLimit'
  | 'counterNotReset'
  | 'sensorsReadable'
  | 'brakeModuleReadable'
  | 'genuineAdapter'
  | 'brakeClosed';

/** What the car cannot report, so the user states it before a run. */
export type SafetyConfirmation =
  'wheelsChocked' | 'brakesReassembled' | 'outdoors' | 'dashboardChecked' | 'newBattery';

export type StepId =
  | 'checks'
  | 'releaseBrake'
  | 'retractMotors'
  | 'closeMotors'
  | 'prepareRegeneration'
  | 'regenerate'
  | 'planDrive'
  | 'drive'
  | 'manualReset'
  | 'write'
  | 'verify'
  | 'readSensors'
  | 'startCar'
  | 'readBrakeStatus'
  | 'brakePedal'
  | 'parkingBrakeSwitch'
  | 'steeringAngle'
  | 'wheelSpeeds';

/** What a procedure is on every car. Its texts are the messages `procedures.flows.<code>`. */
export interface ProcedureFlow {
  /** In the order in which a failure is reported. */
  preconditions: readonly PreconditionId[];
  /** Checked again during a routine, which is stopped when one fails. */
  monitoredPreconditions?: readonly PreconditionId[];
  confirmations?: readonly SafetyConfirmation[];
  input?: 'battery' | 'sensorIds';
  /** Waits for the user after the checks, which are then repeated. */
  preparationStep?: StepId;
  /** The steps that the binding's function performs. */
  steps: readonly [StepId, ...StepId[]];
  /** Read before, during and after a run, and stored with it. */
  quantities: readonly QuantityId[];
  durationMinutes: number;
  /** Recovery needs no Pro. */
  isFree?: boolean;
  /** Set for a parking brake run, which sends no command that the user did not ask for. */
  brakeAction?: 'open' | 'close';
}

/** Meets the regeneration conditions of Škoda (70 km/h), Audi and BMW (60 km/h). */
export const REGENERATION_SPEED_KMH = 70;

export const TIRE_SENSOR_SLOTS = [1, 2, 3, 4, 5] as const;

const AT_REST = ['ignitionOn', 'engineOff', 'parked'] as const;
const WRITE_PRECONDITIONS = [...AT_REST, 'writeVoltage', 'genuineAdapter'] as const;
const WRITE_STEPS = ['write', 'verify'] as const;
const STATIONARY_REGENERATION = ['engineRunning', 'parked', 'routineVoltage'] as const;

const FILTER_PRECONDITIONS = [
  'diesel',
  'engineWarm',
  'fuelLevel',
  'noBlockingFault',
  'sootReadable',
  'sootBelowLimit',
  'brakeClosed',
] as const;

const FILTER_QUANTITIES = [
  'sootMass',
  'sootMassMeasured',
  'regenerationTrigger',
  'regenerationActive',
  'distanceSinceRegeneration',
  'exhaustTemperature1',
  'engineSpeed',
] as const;

const MANUAL_RESET = {
  preconditions: [...AT_REST, 'counterNotReset'],
  steps: ['manualReset', 'verify'],
  durationMinutes: 2,
} as const;

export const PROCEDURE_FLOWS: Readonly<Record<ProcedureCode, ProcedureFlow>> = {
  inspectionReset: {
    preconditions: [...WRITE_PRECONDITIONS, 'counterNotReset'],
    steps: WRITE_STEPS,
    quantities: ['distanceSinceInspection', 'daysSinceInspection'],
    durationMinutes: 1,
  },
  oilServiceReset: {
    ...MANUAL_RESET,
    quantities: ['distanceSinceOilService', 'daysSinceOilService'],
  },
  cbsReset: { ...MANUAL_RESET, quantities: ['oilLife', 'brakePadLifeFront', 'brakePadLifeRear'] },
  maintenanceReset: { ...MANUAL_RESET, quantities: ['distanceSinceOilService'] },
  parkingBrakeOpen: {
    preconditions: [...AT_REST, 'routineVoltage', 'genuineAdapter'],
    confirmations: ['wheelsChocked'],
    preparationStep: 'releaseBrake',
    steps: ['retractMotors'],
    quantities: ['batteryVoltage'],
    durationMinutes: 2,
    brakeAction: 'open',
  },
  parkingBrakeClose: {
    // The limit is lower than for opening, because the battery discharges during the work.
    preconditions: WRITE_PRECONDITIONS,
    confirmations: ['brakesReassembled'],
    steps: ['closeMotors'],
    quantities: ['batteryVoltage'],
    durationMinutes: 1,
    isFree: true,
    brakeAction: 'close',
  },
  dpfRegeneration: {
    preconditions: [...STATIONARY_REGENERATION, ...FILTER_PRECONDITIONS, 'genuineAdapter'],
    monitoredPreconditions: STATIONARY_REGENERATION,
    confirmations: ['outdoors', 'dashboardChecked'],
    preparationStep: 'prepareRegeneration',
    steps: ['regenerate', 'verify'],
    quantities: [...FILTER_QUANTITIES, 'batteryVoltage'],
    durationMinutes: 10,
  },
  dpfRegenerationDrive: {
    preconditions: ['engineRunning', 'parked', ...FILTER_PRECONDITIONS],
    confirmations: ['dashboardChecked'],
    preparationStep: 'planDrive',
    steps: ['drive', 'verify'],
    quantities: [...FILTER_QUANTITIES, 'vehicleSpeed'],
    durationMinutes: 20,
  },
  batteryRegistration: {
    preconditions: WRITE_PRECONDITIONS,
    confirmations: ['newBattery'],
    input: 'battery',
    steps: WRITE_STEPS,
    quantities: ['batteryVoltage', 'batteryCharge'],
    durationMinutes: 2,
  },
  batteryMonitorReset: {
    ...MANUAL_RESET,
    confirmations: ['newBattery'],
    quantities: ['batteryAge'],
  },
  tireSensorReading: {
    preconditions: ['ignitionOn', 'sensorsReadable'],
    steps: ['readSensors'],
    quantities: TIRE_SENSOR_SLOTS.flatMap(
      (slot) => [`tirePressureSensor${slot}`, `tireTemperatureSensor${slot}`] as const,
    ),
    durationMinutes: 1,
  },
  tireSensorRegistration: {
    preconditions: [...WRITE_PRECONDITIONS, 'sensorsReadable'],
    input: 'sensorIds',
    steps: WRITE_STEPS,
    quantities: [],
    durationMinutes: 3,
  },
  brakeInspection: {
    preconditions: ['ignitionOn', 'parked', 'brakeModuleReadable'],
    preparationStep: 'startCar',
    steps: ['readBrakeStatus', 'brakePedal', 'parkingBrakeSwitch', 'steeringAngle', 'wheelSpeeds'],
    quantities: [
      'steeringAngle',
      'wheelSpeedFrontLeft',
      'wheelSpeedFrontRight',
      'wheelSpeedRearLeft',
      'wheelSpeedRearRight',
    ],
    durationMinutes: 5,
  },
};

export function isProcedureCode(text: string): text is ProcedureCode {
  return Object.keys(PROCEDURE_FLOWS).includes(text);
}

export function listSteps({ preparationStep, steps }: ProcedureFlow): StepId[] {
  return preparationStep ? ['checks', preparationStep, ...steps] : ['checks', ...steps];
}

export function isRegeneration(procedure: ProcedureCode): boolean {
  return procedure === 'dpfRegeneration' || procedure === 'dpfRegenerationDrive';
}
