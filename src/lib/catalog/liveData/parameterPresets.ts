import type { QuantityId } from './quantities';

export const PRESET_IDS = [
  'overview',
  'batteryHealth',
  'turbo',
  'dpf',
  'tires',
  'wheelSpeeds',
  'mixture',
  'airbag',
] as const;
export type PresetId = (typeof PRESET_IDS)[number];

/** Alternatives, of which the first that the car reports is used. */
type Slot = readonly QuantityId[];

export const PARAMETER_PRESETS: Readonly<Record<PresetId, readonly Slot[]>> = {
  overview: [
    ['engineSpeed', 'highVoltageCharge', 'highVoltageHealth'],
    ['boostPressure', 'manifoldPressure', 'batteryCurrent'],
    ['batteryVoltage'],
    ['coolantTemperature'],
    ['sootMass', 'sootLoad', 'engineLoad'],
  ],
  batteryHealth: [
    ['batteryVoltage'],
    ['batteryCharge'],
    ['batteryCurrent'],
    ['batteryTemperature'],
    ['batteryHealth', 'batteryResistance'],
    ['batteryAge', 'batteryInstallationOdometer'],
    ['batteryRestVoltage', 'quiescentCurrent'],
    ['batteryCapacity', 'batteryUsableCharge'],
  ],
  turbo: [
    ['boostPressure', 'manifoldPressure'],
    ['boostPressureTarget'],
    ['engineSpeed'],
    ['barometricPressure'],
    ['chargeAirTemperature', 'intakeTemperature'],
    ['wastegatePosition', 'wastegateTarget', 'turboVanePosition'],
    ['airFlow'],
  ],
  dpf: [
    ['sootMass', 'sootLoad', 'regenerationTrigger'],
    ['sootMassMeasured'],
    ['regenerationActive'],
    ['distanceSinceRegeneration'],
    ['filterPressureDifference'],
    ['filterTemperature', 'exhaustTemperature1'],
    ['coolantTemperature'],
  ],
  tires: [
    ['tirePressureFrontLeft', 'tirePressureSensor1'],
    ['tirePressureFrontRight', 'tirePressureSensor2'],
    ['tirePressureRearLeft', 'tirePressureSensor3'],
    ['tirePressureRearRight', 'tirePressureSensor4'],
    ['tirePressureSensor5'],
  ],
  wheelSpeeds: [
    ['wheelSpeedFrontLeft'],
    ['wheelSpeedFrontRight'],
    ['wheelSpeedRearLeft'],
    ['wheelSpeedRearRight'],
    ['steeringAngle', 'vehicleSpeed'],
  ],
  mixture: [
    ['shortTermFuelTrimBank1'],
    ['longTermFuelTrimBank1'],
    ['shortTermFuelTrimBank2'],
    ['longTermFuelTrimBank2'],
    ['lambdaBank1', 'frontOxygenVoltageBank1'],
    ['rearOxygenVoltageBank1'],
    ['airFlow'],
    ['engineSpeed'],
  ],
  airbag: [
    ['airbagFaultCount'],
    ['airbagLamp'],
    ['crashCountFront'],
    ['crashCountDriverSide'],
    ['crashCountPassengerSide'],
    ['crashCountRear'],
    ['crashCountRollover'],
  ],
};
