// Adapted from OBDb (https://github.com/OBDb), © OBDb contributors: filtered, corrected and converted
// to metric units. This file is under CC BY-SA 4.0 (https://creativecommons.org/licenses/by-sa/4.0/).
// Sources: OBDb/Volkswagen and its Audi, SEAT, Cupra and Škoda repositories, bri3d/VW_Flash,
// megtomek/vag-dpf-monitor, dflow81/ecu-werkbank, openvehicles/Open-Vehicle-Monitoring-System-3.
import { listMirrorRows } from '../obd/parameters';
import {
  defineAirbagStatus,
  defineParameters,
  locateField,
  type ParameterDefinition,
  type ParameterRow,
} from '../liveData/parameterDefinition';
import {
  createVagAddress,
  VAG_AIRBAG,
  VAG_BRAKES,
  VAG_ENGINE,
  VAG_GATEWAY,
  VAG_INSTRUMENTS,
  VAG_TRANSMISSION,
} from './modules';

// Each row is [identifier, quantity, format, scale, offset, options].

const KELVIN_OFFSET = -273.1;

const ENGINE_ROWS: readonly ParameterRow[] = [
  [0x295a, 'odometer', 'u24'],
  [0x295a, 'odometer', 'u32'],
  [0x10e0, 'odometer', 'u32'],
  [0x16a9, 'odometer', 'u32'],
  [0x11bd, 'oilTemperature', 'u16', 0.1, KELVIN_OFFSET],
  [0x202f, 'oilTemperature', 'u16', 0.1, KELVIN_OFFSET],
  [0x11ba, 'oilLevel', 'u16', 1 / 250],
  [0x177d, 'oilPressure', 's16', 0.1],
  [0x25cf, 'oilPressureTarget', 's16', 0.1],
  [0x437c, 'engineTorque', 's16', 0.1],
  [0x2025, 'fuelPressure', 'u16', 0.1],
  [0x2932, 'fuelPressureTarget', 'u16', 0.1],
  [0x2027, 'railPressure', 'u16', 10],
  [0x293b, 'railPressureTarget', 'u16', 10],
  [0x203e, 'fuelTemperature', 's16', 0.1],
  [0x202b, 'radiatorOutletTemperature', 's16', 0.1],
  [0x15cd, 'radiatorOutletTemperature', 's16', 0.1, KELVIN_OFFSET],
  [0x2935, 'coolantTemperatureAtStart', 's16', 0.1],
  ...listMirrorRows(0xf400, [0x2f, 0x3c]),
];

const PETROL_ENGINE_ROWS: readonly ParameterRow[] = [
  [0x202a, 'boostPressure', 'u16', 0.1, 0, { platforms: ['vagMqb'] }],
  [0x2029, 'boostPressureTarget', 'u16', 0.1, 0, { platforms: ['vagMqb'] }],
  [0x2004, 'ignitionAdvance', 's16', 0.01],
  [0x2003, 'injectionDuration', 'u8', 0.1],
  [0x128c, 'injectionDuration', 'u32', 1 / 2500],
  [0x128a, 'fuelTemperature', 'u8', 0.75, -48],
  [0x2904, 'misfireCount', 'u16'],
];

const DIESEL_ENGINE_ROWS: readonly ParameterRow[] = [
  [0x114f, 'sootMass', 'u16', 0.01],
  [0x2609, 'sootMass', 's16', 0.01],
  [0x114e, 'sootMassMeasured', 's16', 0.01],
  [0x1abe, 'sootMassMeasured', 's16', 0.01],
  [0x11f6, 'sootRegenerationThreshold', 'u16', 0.01],
  [0x1abb, 'sootDrivingLimit', 'u16', 0.01],
  [0x1abc, 'sootOverloadLimit', 's16', 0.01],
  [0x1156, 'distanceSinceRegeneration', 'u32', 0.001],
  [0x1aba, 'distanceSinceRegeneration', 'u16', 0.1, 0, { sentinels: [0xffff] }],
  [0x115a, 'fuelSinceRegeneration', 's16', 0.01],
  [0x1ac1, 'fuelSinceRegeneration', 'u16', 0.01],
  [0x14f5, 'filterPressureDifference', 'u16'],
  [0x1044, 'filterTemperature', 'u16', 0.1, KELVIN_OFFSET],
  [0x10fb, 'exhaustTemperature1', 's16', 0.1, KELVIN_OFFSET],
  [0x14f7, 'exhaustTemperature2', 's16', 0.1, KELVIN_OFFSET],
  [0x11b2, 'exhaustTemperature3', 'u16', 0.1, KELVIN_OFFSET],
  [0x1628, 'chargeAirTemperature', 'u16', 0.1, KELVIN_OFFSET],
  [0x162d, 'fuelTemperature', 'u16', 0.1, KELVIN_OFFSET],
];

const TRANSMISSION_ROWS: readonly ParameterRow[] = [
  [0x2104, 'transmissionTemperature', 'u8', 1, -40],
  [0x2104, 'transmissionTemperature', 's16le'],
  // The byte order varies by gearbox. There is a value only where one order alone is plausible.
  [0x3841, 'odometer', 'u32', 0.1],
  [0x3841, 'odometer', 'u32le', 0.1],
  [0x101a, 'odometer', 'u32'],
  [0x101a, 'odometer', 'u32le'],
  [0x103d, 'odometer', 'u24'],
  [0x2102, 'transmissionInputSpeed', 'u16', 1 / 4],
  [0x2103, 'transmissionOutputSpeed', 'u16', 1 / 4],
  [0x38eb, 'clutchPressure1', 's16le'],
  [0x38ea, 'clutchPressure2', 's16le'],
  [0x38ec, 'clutchPressureTarget1', 's16le'],
  [0x38ed, 'clutchPressureTarget2', 's16le'],
];

const GATEWAY_ROWS: readonly ParameterRow[] = [
  [0x2a07, 'batteryVoltage', 'u16', 0.001, 4],
  [0x2a09, 'batteryCurrent', 's32', 0.001],
  [0x2a09, 'batteryCurrent', 'u24', 0.001, -3000],
  [0x2a0b, 'batteryTemperature', 'u8', 1, -40],
  [0x2a0c, 'batteryCharge', 'u8'],
  [0x2a0e, 'batteryResistance', 'u8', 0.2],
  [0x2a0f, 'batteryUsableCharge', 'u8'],
  [0x2a10, 'batteryRestVoltage', 'u8', 0.1, 9],
  [0x2a61, 'batteryTotalCharge', 'u32', 0.1, 0, locateField(0, 8)],
  [0x2a61, 'batteryTotalDischarge', 'u32', 0.1, 0, locateField(4, 8)],
  [0x2af7, 'batteryVoltage', 'u16', 0.001, 4, locateField(0, 23)],
  [0x2af7, 'batteryCurrent', 's32', 0.001, 0, locateField(2, 23)],
  [0x2af7, 'batteryCharge', 'u8', 1, 0, locateField(7, 23)],
  [0x2af7, 'batteryTemperature', 'u8', 1, -40, locateField(8, 23)],
  [0x2af7, 'batteryTotalCharge', 'u32', 0.1, 0, locateField(12, 23)],
  [0x2af7, 'batteryTotalDischarge', 'u32', 0.1, 0, locateField(16, 23)],
  [0x2af7, 'batteryHealth', 'u8', 1, 0, locateField(20, 23)],
  [0x2af7, 'batteryCapacity', 'u8', 1, 0, locateField(22, 23)],
];

const INSTRUMENT_ROWS: readonly ParameterRow[] = [
  [0x2203, 'odometer', 'u24'],
  [0x2203, 'odometer', 'u16', 10, 0, { sentinels: [0xffff] }],
  [0x22b8, 'odometer', 'u32', 0.001],
  [0x202f, 'oilTemperature', 'u8', 1, -58],
  [0x1014, 'ambientTemperature', 'u8', 1 / 2, -50],
  [0x22d1, 'engineSpeed', 'u16', 1 / 4],
  [0x2206, 'fuelVolume', 'u8'],
  [0x2243, 'distanceSinceOilService', 'u24'],
  [0x2243, 'distanceSinceOilService', 'u16', 100],
  [0x2244, 'daysSinceOilService', 'u16'],
  [0x22a6, 'distanceSinceInspection', 'u16', 100],
  [0x22a7, 'daysSinceInspection', 'u16'],
  [0x22a0, 'oilIntervalDistance', 'u16', 100],
  [0x22a1, 'oilIntervalDays', 'u16'],
  [0x22a4, 'inspectionIntervalDistance', 'u16', 100],
  [0x22a5, 'inspectionIntervalDays', 'u16'],
  [0x2260, 'distanceToService', 's16'],
  [0x2261, 'daysToService', 's16'],
];

const BRAKE_ROWS: readonly ParameterRow[] = [
  [0x1800, 'wheelSpeedFrontLeft', 'u16', 0.1, 0, locateField(0, 11)],
  [0x1801, 'wheelSpeedFrontRight', 'u16', 0.1, 0, locateField(0, 11)],
  [0x1802, 'wheelSpeedRearLeft', 'u16', 0.1, 0, locateField(0, 11)],
  [0x1803, 'wheelSpeedRearRight', 'u16', 0.1, 0, locateField(0, 11)],
  [0x1800, 'wheelSpeedFrontLeft', 'u16', 0.01, 0, locateField(0, 13)],
  [0x1801, 'wheelSpeedFrontRight', 'u16', 0.01, 0, locateField(0, 13)],
  [0x1802, 'wheelSpeedRearLeft', 'u16', 0.01, 0, locateField(0, 13)],
  [0x1803, 'wheelSpeedRearRight', 'u16', 0.01, 0, locateField(0, 13)],
  [0x180e, 'odometerAtBrakeDrying', 'u24', 1, 0, locateField(1, 4)],
  [0x2b29, 'steeringAngle', 's16', 0.18 / Math.PI],
];

const ALL_WHEEL_DRIVE_ROWS: readonly ParameterRow[] = [
  [0x2b1b, 'wheelSpeedFrontLeft', 'u16', 0.1],
  [0x2b1c, 'wheelSpeedFrontRight', 'u16', 0.1],
  [0x2b1d, 'wheelSpeedRearLeft', 'u16', 0.1],
  [0x2b1e, 'wheelSpeedRearRight', 'u16', 0.1],
];

const AIRBAG_ROWS: readonly ParameterRow[] = [
  [0x2353, 'crashCountFront', 'u8'],
  [0x2354, 'crashCountDriverSide', 'u8'],
  [0x2355, 'crashCountPassengerSide', 'u8'],
  [0x2356, 'crashCountRear', 'u8'],
  [0x2357, 'crashCountRollover', 'u8'],
];

export const VAG_PARAMETERS: readonly ParameterDefinition[] = [
  ...defineParameters(VAG_ENGINE, 'did', ENGINE_ROWS),
  ...defineParameters(VAG_ENGINE, 'did', PETROL_ENGINE_ROWS, { engineType: 'petrol' }),
  ...defineParameters(VAG_ENGINE, 'did', DIESEL_ENGINE_ROWS, { engineType: 'diesel' }),
  ...defineParameters(VAG_TRANSMISSION, 'did', TRANSMISSION_ROWS),
  ...defineParameters(VAG_GATEWAY, 'did', GATEWAY_ROWS),
  ...defineParameters(VAG_INSTRUMENTS, 'did', INSTRUMENT_ROWS),
  ...defineParameters(VAG_BRAKES, 'did', BRAKE_ROWS),
  ...defineParameters(createVagAddress(0x70f), 'did', ALL_WHEEL_DRIVE_ROWS),
  ...defineParameters(VAG_AIRBAG, 'did', AIRBAG_ROWS),
  ...defineAirbagStatus(VAG_AIRBAG),
];
