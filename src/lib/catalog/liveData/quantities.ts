import type { Unit } from '../../units/measurement';

export const PARAMETER_GROUPS = [
  'engine',
  'turbo',
  'battery',
  'wheels',
  'airbag',
  'service',
] as const;
export type ParameterGroup = (typeof PARAMETER_GROUPS)[number];

/** A value outside `min` to `max` is physically implausible, or a module's "no reading". */
interface Dimension {
  unit: Unit;
  min: number;
  max: number;
  /** Replaces the number of decimals that is usual for `unit`. */
  fractionDigits?: number;
  /** The value is 1 for yes and 0 for no. */
  isFlag?: boolean;
}

export interface Quantity extends Dimension {
  group: ParameterGroup;
}

/** An absent or disconnected sensor reads -40 °C. */
const TEMPERATURE: Dimension = { unit: '°C', min: -39.9, max: 180 };
const EXHAUST_TEMPERATURE: Dimension = { ...TEMPERATURE, max: 1100 };
const TIRE_TEMPERATURE: Dimension = { ...TEMPERATURE, max: 120 };
const PERCENTAGE: Dimension = { unit: '%', min: 0, max: 100 };
const CORRECTION: Dimension = { unit: '%', min: -100, max: 100, fractionDigits: 1 };
const RELATIVE_TORQUE: Dimension = { unit: '%', min: -124, max: 125 };
const TORQUE: Dimension = { unit: 'Nm', min: -300, max: 1500 };
const ROTATION: Dimension = { unit: 'rpm', min: 0, max: 12_000 };
const SLIP: Dimension = { unit: 'rpm', min: -5000, max: 5000 };
/** Some modules report a negative speed in reverse. */
const SPEED: Dimension = { unit: 'km/h', min: -60, max: 320 };
const AIR_PRESSURE: Dimension = { unit: 'kPa', min: 1, max: 450 };
const LOW_PRESSURE: Dimension = { unit: 'kPa', min: -20, max: 1500 };
const HYDRAULIC_PRESSURE: Dimension = { unit: 'kPa', min: -50, max: 7000 };
const RAIL_PRESSURE: Dimension = { unit: 'kPa', min: 0, max: 300_000, fractionDigits: 0 };
/** A missing sensor reads near 0, 630 kPa on a BMW and 150 psi on a Ford. */
const TIRE_PRESSURE: Dimension = { unit: 'kPa', min: 15, max: 625 };
const MASS_FLOW: Dimension = { unit: 'g/s', min: 0, max: 650 };
const THROTTLE_ANGLE: Dimension = { unit: '°', min: 0, max: 100 };
const TIMING_ANGLE: Dimension = { unit: '°', min: -90, max: 90 };
const LAMBDA: Dimension = { unit: 'ratio', min: 0.01, max: 64 };
const SIGNED_RATIO: Dimension = { unit: 'ratio', min: -2, max: 2 };
const GEAR_RATIO: Dimension = { unit: 'ratio', min: 0, max: 15.9 };
const SENSOR_VOLTAGE: Dimension = { unit: 'V', min: 0, max: 7.9, fractionDigits: 2 };
const SUPPLY_VOLTAGE: Dimension = { unit: 'V', min: 6.01, max: 18 };
const IN_PRODUCTION: Dimension = { unit: 'A', min: -1000, max: 1000 };
const TOTAL_CHARGE: Dimension = { unit: 'Ah', min: 0, max: 200_000 };
/** VAG engines without a stored mileage report 0FFFFF, which is 1,048,575 km. */
const ODOMETER: Dimension = { unit: 'km', min: 1, max: 1_048_000 };
const SERVICE_DISTANCE: Dimension = { unit: 'km', min: 0, max: 500_000 };
const INTERVAL_DISTANCE: Dimension = { unit: 'km', min: 1000, max: 100_000 };
const REGENERATION_DISTANCE: Dimension = { unit: 'km', min: 0, max: 50_000 };
const SATURATING_DISTANCE: Dimension = { unit: 'km', min: 0, max: 65_535 };
const MINUTES: Dimension = { unit: 'min', min: 0, max: 65_535 };
const DAYS: Dimension = { unit: 'days', min: 0, max: 10_000 };
const INTERVAL_DAYS: Dimension = { unit: 'days', min: 1, max: 1500 };
const SOOT_LIMIT: Dimension = { unit: 'g', min: 5, max: 100 };
const COUNT: Dimension = { unit: 'count', min: 0, max: 20_000 };
const CRASH_COUNT: Dimension = { unit: 'count', min: 0, max: 253 };
const FLAG: Dimension = { unit: 'count', min: 0, max: 1, isFlag: true };

function defineGroup<Id extends string>(
  group: ParameterGroup,
  dimensions: Record<Id, Dimension>,
): Record<Id, Quantity> {
  const entries = Object.entries<Dimension>(dimensions).map(([id, dimension]) => [
    id,
    { ...dimension, group },
  ]);
  return Object.fromEntries(entries) as Record<Id, Quantity>;
}

/** What a parameter measures on any make, in display order. Its label is `quantities.<id>`. */
export const QUANTITIES = {
  ...defineGroup('engine', {
    engineSpeed: { ...ROTATION, max: 10_000 },
    coolantTemperature: TEMPERATURE,
    oilTemperature: { ...TEMPERATURE, max: 170 },
    oilPressure: LOW_PRESSURE,
    oilPressureTarget: LOW_PRESSURE,
    engineLoad: PERCENTAGE,
    absoluteLoad: { unit: '%', min: 0, max: 500 },
    engineTorque: TORQUE,
    relativeTorque: RELATIVE_TORQUE,
    requestedTorque: RELATIVE_TORQUE,
    frictionTorque: RELATIVE_TORQUE,
    referenceTorque: { unit: 'Nm', min: 1, max: 3000 },
    acceleratorPosition: PERCENTAGE,
    acceleratorSensor1: PERCENTAGE,
    acceleratorSensor2: PERCENTAGE,
    throttlePosition: PERCENTAGE,
    throttleSensor2: PERCENTAGE,
    relativeThrottlePosition: PERCENTAGE,
    throttleTarget: PERCENTAGE,
    throttleAngle: THROTTLE_ANGLE,
    throttleAngleTarget: THROTTLE_ANGLE,
    airFlow: MASS_FLOW,
    intakeTemperature: TEMPERATURE,
    ambientTemperature: { unit: '°C', min: -39.9, max: 70 },
    coolantTemperature2: TEMPERATURE,
    coolantTemperatureTarget: { unit: '°C', min: 1, max: 150 },
    coolantTemperatureAtStart: TEMPERATURE,
    radiatorOutletTemperature: TEMPERATURE,
    cylinderHeadTemperature: TEMPERATURE,
    ignitionAdvance: TIMING_ANGLE,
    injectionTiming: TIMING_ANGLE,
    knockCorrection: TIMING_ANGLE,
    octaneRatio: SIGNED_RATIO,
    intakeCamAngle: TIMING_ANGLE,
    misfireCount: COUNT,
    misfireCountCylinder1: COUNT,
    misfireCountCylinder2: COUNT,
    misfireCountCylinder3: COUNT,
    misfireCountCylinder4: COUNT,
    roughnessCylinder1: SIGNED_RATIO,
    roughnessCylinder2: SIGNED_RATIO,
    roughnessCylinder3: SIGNED_RATIO,
    roughnessCylinder4: SIGNED_RATIO,
    roughnessCylinder5: SIGNED_RATIO,
    roughnessCylinder6: SIGNED_RATIO,
    fuelLevel: PERCENTAGE,
    fuelVolume: { unit: 'l', min: 0, max: 200 },
    fuelRate: { unit: 'l/h', min: 0, max: 300 },
    fuelMassRate: MASS_FLOW,
    fuelTemperature: TEMPERATURE,
    fuelPressure: LOW_PRESSURE,
    fuelPressureTarget: LOW_PRESSURE,
    railPressure: RAIL_PRESSURE,
    railPressureTarget: RAIL_PRESSURE,
    railPressureControl: PERCENTAGE,
    injectionDuration: { unit: 'ms', min: 0, max: 60 },
    ethanolContent: PERCENTAGE,
    shortTermFuelTrimBank1: CORRECTION,
    shortTermFuelTrimBank2: CORRECTION,
    longTermFuelTrimBank1: CORRECTION,
    longTermFuelTrimBank2: CORRECTION,
    rearFuelTrimBank1: CORRECTION,
    rearFuelTrimBank2: CORRECTION,
    lambdaBank1: LAMBDA,
    lambdaBank2: LAMBDA,
    lambdaTarget: LAMBDA,
    frontOxygenVoltageBank1: SENSOR_VOLTAGE,
    frontOxygenVoltageBank2: SENSOR_VOLTAGE,
    rearOxygenVoltageBank1: SENSOR_VOLTAGE,
    rearOxygenVoltageBank2: SENSOR_VOLTAGE,
    catalystTemperatureBank1: EXHAUST_TEMPERATURE,
    catalystTemperatureBank2: EXHAUST_TEMPERATURE,
    catalystOutletTemperatureBank1: EXHAUST_TEMPERATURE,
    catalystOutletTemperatureBank2: EXHAUST_TEMPERATURE,
    purgeValve: PERCENTAGE,
    tankVapourPressure: { unit: 'hPa', min: -80, max: 80, fractionDigits: 1 },
    egrPosition: PERCENTAGE,
    egrTarget: PERCENTAGE,
    egrError: CORRECTION,
    engineRunTime: { unit: 's', min: 0, max: 65_534 },
    transmissionTemperature: TEMPERATURE,
    converterTemperature: TEMPERATURE,
    approximateCvtTemperature: { unit: '°C', min: -6, max: 134 },
    gear: { unit: 'count', min: 1, max: 10 },
    gearRatio: GEAR_RATIO,
    gearRatioTarget: GEAR_RATIO,
    transmissionInputSpeed: ROTATION,
    transmissionOutputSpeed: ROTATION,
    converterSlip: SLIP,
    converterSlipTarget: SLIP,
    linePressure: HYDRAULIC_PRESSURE,
    clutchPressure1: HYDRAULIC_PRESSURE,
    clutchPressure2: HYDRAULIC_PRESSURE,
    clutchPressureTarget1: HYDRAULIC_PRESSURE,
    clutchPressureTarget2: HYDRAULIC_PRESSURE,
  }),
  ...defineGroup('turbo', {
    boostPressure: AIR_PRESSURE,
    boostPressureTarget: AIR_PRESSURE,
    manifoldPressure: AIR_PRESSURE,
    barometricPressure: { unit: 'kPa', min: 50, max: 115 },
    chargeAirTemperature: TEMPERATURE,
    intercoolerCoolantTemperature: TEMPERATURE,
    intercoolerPump: PERCENTAGE,
    wastegateTarget: PERCENTAGE,
    wastegatePosition: PERCENTAGE,
    turboVaneTarget: PERCENTAGE,
    turboVanePosition: PERCENTAGE,
    exhaustPressure: { unit: 'kPa', min: 1, max: 650 },
    exhaustFlow: MASS_FLOW,
    exhaustTemperature1: EXHAUST_TEMPERATURE,
    exhaustTemperature2: EXHAUST_TEMPERATURE,
    exhaustTemperature3: EXHAUST_TEMPERATURE,
    exhaustTemperature4: EXHAUST_TEMPERATURE,
  }),
  ...defineGroup('battery', {
    batteryVoltage: SUPPLY_VOLTAGE,
    batteryCharge: PERCENTAGE,
    batteryCurrent: IN_PRODUCTION,
    batteryTemperature: { unit: '°C', min: -39.9, max: 100 },
    batteryRestVoltage: { unit: 'V', min: 9.1, max: 16 },
    batteryResistance: { unit: 'mΩ', min: 0.2, max: 50 },
    batteryUsableCharge: { unit: 'Ah', min: 0, max: 200 },
    batteryCapacity: { unit: 'Ah', min: 10, max: 125 },
    batteryHealth: { unit: '%', min: 1, max: 100 },
    batteryAge: DAYS,
    batteryInstallationOdometer: { unit: 'km', min: 0, max: 655_000 },
    batteryTotalCharge: TOTAL_CHARGE,
    batteryTotalDischarge: TOTAL_CHARGE,
    quiescentCurrent: { unit: 'mA', min: -999, max: 5000 },
    secondBatteryVoltage: SUPPLY_VOLTAGE,
    secondBatteryCurrent: IN_PRODUCTION,
    alternatorVoltageTarget: SUPPLY_VOLTAGE,
    alternatorCurrent: IN_PRODUCTION,
    alternatorLoad: PERCENTAGE,
    stopStartBlockedByBattery: FLAG,
    highVoltageCharge: PERCENTAGE,
    highVoltageHealth: { unit: '%', min: 1, max: 110 },
    highVoltageVoltage: { unit: 'V', min: 20, max: 1000 },
    highVoltageCurrent: IN_PRODUCTION,
    highVoltageTemperature: TEMPERATURE,
  }),
  ...defineGroup('wheels', {
    vehicleSpeed: SPEED,
    wheelSpeedFrontLeft: SPEED,
    wheelSpeedFrontRight: SPEED,
    wheelSpeedRearLeft: SPEED,
    wheelSpeedRearRight: SPEED,
    tirePressureFrontLeft: TIRE_PRESSURE,
    tirePressureFrontRight: TIRE_PRESSURE,
    tirePressureRearLeft: TIRE_PRESSURE,
    tirePressureRearRight: TIRE_PRESSURE,
    tirePressureSensor1: TIRE_PRESSURE,
    tirePressureSensor2: TIRE_PRESSURE,
    tirePressureSensor3: TIRE_PRESSURE,
    tirePressureSensor4: TIRE_PRESSURE,
    tirePressureSensor5: TIRE_PRESSURE,
    tirePressureTargetFront: TIRE_PRESSURE,
    tirePressureTargetRear: TIRE_PRESSURE,
    tireTemperatureFrontLeft: TIRE_TEMPERATURE,
    tireTemperatureFrontRight: TIRE_TEMPERATURE,
    tireTemperatureRearLeft: TIRE_TEMPERATURE,
    tireTemperatureRearRight: TIRE_TEMPERATURE,
    tireTemperatureSensor1: TIRE_TEMPERATURE,
    tireTemperatureSensor2: TIRE_TEMPERATURE,
    tireTemperatureSensor3: TIRE_TEMPERATURE,
    tireTemperatureSensor4: TIRE_TEMPERATURE,
    tireTemperatureSensor5: TIRE_TEMPERATURE,
    steeringAngle: { unit: '°', min: -779, max: 779 },
  }),
  ...defineGroup('airbag', {
    airbagFaultCount: COUNT,
    airbagLamp: FLAG,
    crashCountFront: CRASH_COUNT,
    crashCountDriverSide: CRASH_COUNT,
    crashCountPassengerSide: CRASH_COUNT,
    crashCountRear: CRASH_COUNT,
    crashCountRollover: CRASH_COUNT,
  }),
  ...defineGroup('service', {
    odometer: ODOMETER,
    odometerAtBrakeDrying: ODOMETER,
    distanceToService: { unit: 'km', min: -32_000, max: 32_000 },
    daysToService: { unit: 'days', min: -3650, max: 3650 },
    distanceSinceOilService: SERVICE_DISTANCE,
    daysSinceOilService: DAYS,
    distanceSinceInspection: SERVICE_DISTANCE,
    daysSinceInspection: DAYS,
    oilIntervalDistance: INTERVAL_DISTANCE,
    oilIntervalDays: INTERVAL_DAYS,
    inspectionIntervalDistance: INTERVAL_DISTANCE,
    inspectionIntervalDays: INTERVAL_DAYS,
    oilLife: PERCENTAGE,
    oilLevel: { unit: 'mm', min: 1, max: 130 },
    oilDilution: PERCENTAGE,
    cvtFluidWear: { unit: 'count', min: 0, max: 10_000_000 },
    brakePadLifeFront: PERCENTAGE,
    brakePadLifeRear: PERCENTAGE,
    engineHours: { unit: 'h', min: 0, max: 100_000 },
    sootMass: { unit: 'g', min: 0, max: 150 },
    sootMassMeasured: { unit: 'g', min: -30, max: 150 },
    sootLoad: { unit: '%', min: 0, max: 400 },
    sootRegenerationThreshold: SOOT_LIMIT,
    sootDrivingLimit: SOOT_LIMIT,
    sootOverloadLimit: SOOT_LIMIT,
    regenerationActive: FLAG,
    regenerationTrigger: PERCENTAGE,
    distanceSinceRegeneration: REGENERATION_DISTANCE,
    fuelSinceRegeneration: { unit: 'l', min: 0, max: 300 },
    meanRegenerationDistance: REGENERATION_DISTANCE,
    meanRegenerationTime: MINUTES,
    filterPressureDifference: { unit: 'hPa', min: -100, max: 1500 },
    filterTemperature: EXHAUST_TEMPERATURE,
    filterOutletTemperature: EXHAUST_TEMPERATURE,
    reagentLevel: PERCENTAGE,
    reagentTemperature: TEMPERATURE,
    reagentConcentration: { unit: '%', min: 1, max: 60, fractionDigits: 1 },
    engineLamp: FLAG,
    emissionFaultCount: COUNT,
    distanceWithEngineLamp: SATURATING_DISTANCE,
    timeWithEngineLamp: MINUTES,
    distanceSinceClear: SATURATING_DISTANCE,
    timeSinceClear: MINUTES,
    warmUpsSinceClear: COUNT,
    distanceSinceBatteryDisconnect: SATURATING_DISTANCE,
  }),
};

export type QuantityId = keyof typeof QUANTITIES;
