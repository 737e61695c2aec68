// Adapted from OBDb (https://github.com/OBDb), © OBDb contributors: filtered, corrected and converted
// to metric units. This file is under CC BY-SA 4.0 (https://creativecommons.org/licenses/by-sa/4.0/).
// Sources: OBDb/BMW-3-Series and the other BMW and MINI repositories of OBDb, kmalinich/dieslg8,
// rabiiie/BMW-OBD, uholeschak/ediabaslib, meatpiHQ/wican-fw.
import {
  defineAirbagStatus,
  defineParameters,
  locateField,
  type ParameterDefinition,
  type ParameterRow,
  type RowOptions,
} from '../liveData/parameterDefinition';
import {
  BMW_AIRBAG,
  BMW_BODY,
  BMW_BRAKES,
  BMW_ENGINE,
  BMW_HIGH_VOLTAGE_BATTERY,
  BMW_INSTRUMENTS,
  BMW_TRANSMISSION,
} from './modules';

// Each row is [identifier, quantity, format, scale, offset, options].

const SERVICE_ITEM_LENGTH = 12;
const REMAINING_PERCENTAGE_OFFSET = 5;

/** Options for the remaining percentage of the Condition Based Service item `itemId`. */
function locateServiceItem(itemId: number, itemIndex: number, itemCount: number): RowOptions {
  const itemOffset = itemIndex * SERVICE_ITEM_LENGTH;
  return {
    ...locateField(itemOffset + REMAINING_PERCENTAGE_OFFSET, itemCount * SERVICE_ITEM_LENGTH),
    conditions: [{ byteOffset: itemOffset, mask: 0xff, value: itemId }],
  };
}

const ENGINE_ROWS: readonly ParameterRow[] = [
  [0x586f, 'oilPressure', 'u16', 0.1],
  [0x402b, 'batteryTemperature', 's16', 0.1, 0, locateField(0, 28)],
  [0x402b, 'batteryVoltage', 'u16', 1 / 4000, 6, locateField(2, 28)],
  [0x402b, 'batteryCurrent', 'u16', 0.08, -200, { ...locateField(4, 28), sentinels: [0] }],
  [0x40ad, 'batteryCharge', 'u8', 1, 0, locateField(0, 26)],
  [0x40a9, 'batteryCapacity', 'u8', 1, 0, locateField(0, 9)],
  [0x59a2, 'batteryInstallationOdometer', 'u16', 10],
  [0x4425, 'oilTemperature', 's16', 0.1],
  [0x558e, 'odometer', 'u32'],
  [0x1001, 'oilLife', 'u8', 1, 0, locateServiceItem(0x01, 0, 1)],
];

const PETROL_ENGINE_ROWS: readonly ParameterRow[] = [
  [0x4205, 'boostPressure', 'u16', 1 / 128],
  [0x4ab0, 'boostPressureTarget', 'u16', 1 / 256],
  [0x4201, 'barometricPressure', 'u16', 1 / 256],
  [0x4a2d, 'manifoldPressure', 'u16', 1 / 128],
  [0x59d4, 'chargeAirTemperature', 's16', 3 / 128, -273],
  [0x5927, 'wastegatePosition', 'u8', 25 / 64],
  [0x56d7, 'railPressure', 'u16', 2],
  [0x56c1, 'railPressureTarget', 'u16', 2],
  [0x58f3, 'fuelPressure', 'u16', 0.1],
  [0x583b, 'fuelVolume', 'u8'],
  [0x4300, 'coolantTemperature', 'u8', 0.75, -48],
  [0x4300, 'coolantTemperature', 'u16', 0.1, -273.15],
  [0x4310, 'coolantTemperatureTarget', 's16', 0.01],
  [0x5822, 'oilTemperature', 'u8', 1, -60],
  [0x5452, 'oilLevel', 'u16', 75 / 256],
  [0x580f, 'intakeTemperature', 'u8', 0.75, -48],
  [0x5812, 'airFlow', 'u16', 1 / 36],
  [0x480b, 'acceleratorPosition', 's16', 100 / 8192],
  [0x4601, 'throttleTarget', 'u16', 25 / 16_384],
  [0x4a49, 'ignitionAdvance', 's16', 0.1],
  [0x58db, 'misfireCount', 'u16'],
  [0x5816, 'lambdaTarget', 'u16', 1 / 4096],
  [0x5889, 'lambdaBank1', 'u16', 1 / 4096, 0, { sentinels: [0xffff] }],
  [0x582f, 'catalystTemperatureBank1', 'u16', 0.1, -273.15],
  [0x558f, 'engineHours', 'u32', 1 / 2],
  [0x5655, 'alternatorVoltageTarget', 'u16', 0.1],
];

const E_SERIES_DIESEL_ROWS: readonly ParameterRow[] = [
  [0x1881, 'engineSpeed', 'u16', 1 / 2],
  [0x076d, 'boostPressure', 'u16', 0.0091554],
  [0x01f4, 'boostPressureTarget', 'u16', 0.0091554],
  [0x0c1c, 'barometricPressure', 'u16', 0.0030518],
  [0x0547, 'coolantTemperature', 'u16', 0.01, -100],
  [0x03ea, 'sootMass', 'u16', 0.015259],
  [0x03eb, 'distanceSinceRegeneration', 'u32', 0.001],
  [0x0641, 'railPressureTarget', 'u16', 4.5777],
];

const TRANSMISSION_ROWS: readonly ParameterRow[] = [
  [0xda23, 'odometer', 'u32', 8],
  [0xda12, 'transmissionTemperature', 's16', 1, -48],
  [0xda25, 'oilTemperature', 's16', 1, -48],
  [0xda2a, 'transmissionOutputSpeed', 's16', 1, 0, locateField(2, 4)],
];

/** A tyre record of 24 bytes is big-endian, and the sources conflict on its temperature scale. */
const BRAKE_ROWS: readonly ParameterRow[] = [
  [0xdbe4, 'wheelSpeedFrontLeft', 's16', 0.01, 0, locateField(0, 19)],
  [0xdbe4, 'wheelSpeedFrontRight', 's16', 0.01, 0, locateField(2, 19)],
  [0xdbe4, 'wheelSpeedRearLeft', 's16', 0.01, 0, locateField(4, 19)],
  [0xdbe4, 'wheelSpeedRearRight', 's16', 0.01, 0, locateField(6, 19)],
  [0xdc98, 'tirePressureFrontLeft', 's16', 0.1, 0, locateField(5, 24)],
  [0xdc98, 'tirePressureFrontLeft', 's16le', 0.1, 0, locateField(5, 29)],
  [0xdc98, 'tireTemperatureFrontLeft', 's8', 1, 0, locateField(7, 29)],
  [0xdc98, 'tirePressureTargetFront', 's16', 0.1, 0, locateField(8, 24)],
  [0xdc98, 'tirePressureTargetFront', 's16le', 0.1, 0, locateField(8, 29)],
  [0xdc99, 'tirePressureFrontRight', 's16', 0.1, 0, locateField(5, 24)],
  [0xdc99, 'tirePressureFrontRight', 's16le', 0.1, 0, locateField(5, 29)],
  [0xdc99, 'tireTemperatureFrontRight', 's8', 1, 0, locateField(7, 29)],
  [0xdc9a, 'tirePressureRearLeft', 's16', 0.1, 0, locateField(5, 24)],
  [0xdc9a, 'tirePressureRearLeft', 's16le', 0.1, 0, locateField(5, 29)],
  [0xdc9a, 'tireTemperatureRearLeft', 's8', 1, 0, locateField(7, 29)],
  [0xdc9a, 'tirePressureTargetRear', 's16', 0.1, 0, locateField(8, 24)],
  [0xdc9a, 'tirePressureTargetRear', 's16le', 0.1, 0, locateField(8, 29)],
  [0xdc9b, 'tirePressureRearRight', 's16', 0.1, 0, locateField(5, 24)],
  [0xdc9b, 'tirePressureRearRight', 's16le', 0.1, 0, locateField(5, 29)],
  [0xdc9b, 'tireTemperatureRearRight', 's8', 1, 0, locateField(7, 29)],
  [0x1001, 'brakePadLifeFront', 'u8', 1, 0, locateServiceItem(0x02, 0, 2)],
  [0x1001, 'brakePadLifeRear', 'u8', 1, 0, locateServiceItem(0x06, 1, 2)],
];

const MINI_BRAKE_ROWS: readonly ParameterRow[] = [
  [0x01, 'wheelSpeedFrontLeft', 'u8', 1, 0, locateField(0, 6)],
  [0x01, 'wheelSpeedFrontRight', 'u8', 1, 0, locateField(1, 6)],
  [0x01, 'wheelSpeedRearLeft', 'u8', 1, 0, locateField(2, 6)],
  [0x01, 'wheelSpeedRearRight', 'u8', 1, 0, locateField(3, 6)],
];

const INSTRUMENT_ROWS: readonly ParameterRow[] = [
  [0xd10d, 'odometer', 'u32', 1, 0, locateField(0, 8)],
  [0xd107, 'vehicleSpeed', 'u16', 0.1],
  [0xd112, 'ambientTemperature', 'u8', 1 / 2, -40, { isLengthVariable: true }],
];

const HIGH_VOLTAGE_ROWS: readonly ParameterRow[] = [
  [0xddbc, 'highVoltageCharge', 'u16', 0.1, 0, { isLengthVariable: true }],
  [0xdd68, 'highVoltageVoltage', 'u16', 0.01, 0, { sentinels: [0xffff] }],
];

export const BMW_PARAMETERS: readonly ParameterDefinition[] = [
  ...defineParameters(BMW_ENGINE, 'measurement', E_SERIES_DIESEL_ROWS, {
    platforms: ['bmwE'],
    engineType: 'diesel',
  }),
  ...defineParameters(BMW_ENGINE, 'did', ENGINE_ROWS),
  ...defineParameters(BMW_ENGINE, 'did', PETROL_ENGINE_ROWS, { engineType: 'petrol' }),
  ...defineParameters(BMW_TRANSMISSION, 'did', TRANSMISSION_ROWS),
  ...defineParameters(BMW_BRAKES, 'localId', MINI_BRAKE_ROWS, {
    platforms: ['miniR'],
    sentinels: [0xff],
  }),
  ...defineParameters(BMW_BRAKES, 'did', BRAKE_ROWS),
  ...defineParameters(BMW_INSTRUMENTS, 'localId', [[0x0b, 'odometer', 'u32']], {
    platforms: ['bmwE'],
  }),
  ...defineParameters(BMW_INSTRUMENTS, 'did', INSTRUMENT_ROWS),
  ...defineParameters(BMW_BODY, 'did', [[0x1700, 'odometer', 'u32']]),
  ...defineParameters(BMW_HIGH_VOLTAGE_BATTERY, 'did', HIGH_VOLTAGE_ROWS),
  ...defineAirbagStatus(BMW_AIRBAG),
];
