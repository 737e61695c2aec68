// Adapted from OBDb (https://github.com/OBDb), © OBDb contributors: filtered, corrected and converted
// to metric units. This file is under CC BY-SA 4.0 (https://creativecommons.org/licenses/by-sa/4.0/).
// Sources: the Nissan and Infiniti repositories of OBDb, balrog-kun/nissan-qashqai-can-info,
// tsymbal-nn/CVTz50, darblinko/q50-obd-scanner.
import { KILOMETRES_PER_MILE } from '../../units/convertMeasurement';
import {
  defineAirbagStatus,
  defineParameters,
  KILOPASCALS_PER_PSI,
  locateField,
  PERCENT_PER_BYTE,
  type ParameterDefinition,
  type ParameterRow,
  type RowOptions,
} from '../liveData/parameterDefinition';
import {
  NISSAN_AIRBAG,
  NISSAN_BRAKES,
  NISSAN_BRAKES_29_BIT,
  NISSAN_ENGINE,
  NISSAN_ENGINE_29_BIT,
  NISSAN_HIGH_VOLTAGE_BATTERY,
  NISSAN_INSTRUMENTS,
  NISSAN_STEERING,
  NISSAN_TIRE_PRESSURE,
  NISSAN_TRANSMISSION,
  NISSAN_TRANSMISSION_29_BIT,
  NISSAN_VEHICLE_CONTROL,
} from './modules';

// Each row is [identifier, quantity, format, scale, offset, options].

const QUARTER_PSI = KILOPASCALS_PER_PSI / 4;

/** FF is "no reading" in a field of one byte. */
const BYTE_SENTINEL: RowOptions = { sentinels: [0xff] };

const ENGINE_ROWS: readonly ParameterRow[] = [
  [0x1103, 'batteryVoltage', 'u8', 0.08],
  [0x1101, 'coolantTemperature', 'u8', 1, -50],
  [0x1106, 'intakeTemperature', 'u8', 1, -50],
  [0x1111, 'fuelTemperature', 'u8', 1, -50],
  [0x1117, 'engineLoad', 'u8', PERCENT_PER_BYTE],
  [0x111f, 'oilTemperature', 'u8', 1, -50],
  [0x117b, 'alternatorLoad', 'u8', 1 / 2],
  [0x2005, 'batteryVoltage', 'u16', 0.01],
  [0x2006, 'odometer', 'u24', 1, 0, { engineType: 'diesel' }],
];

const ENGINE_29_BIT_ROWS: readonly ParameterRow[] = [
  [0x2005, 'batteryVoltage', 'u16', 0.01],
  [0x2004, 'engineTorque', 'u16', 1 / 32, -400],
  [0x2007, 'oilTemperature', 'u16', 0.1, -273],
];

const TRANSMISSION_ROWS: readonly ParameterRow[] = [
  [0x110c, 'transmissionTemperature', 'u8', 1, -40],
  [0x110e, 'linePressure', 'u8', 25],
  [0x120c, 'transmissionInputSpeed', 'u16'],
  [0x1210, 'gearRatio', 'u16', 0.0001],
  [0x1218, 'gearRatioTarget', 'u16', 0.0001],
];

const TRANSMISSION_BLOCK_ROWS: readonly ParameterRow[] = [
  [0x01, 'approximateCvtTemperature', 'u8', 5 / 9, (-12 * 5) / 9, locateField(29, 68, 78)],
  [0x01, 'gearRatio', 'u8', 0.01, 0, locateField(16, 78)],
  [0x01, 'linePressure', 'u8', 25, 0, locateField(35, 78)],
  [0x01, 'transmissionTemperature', 'u8', 1, -55, locateField(19, 106)],
  [0x01, 'converterTemperature', 'u8', 1, -55, locateField(20, 106)],
  [0x03, 'cvtFluidWear', 'u32'],
];

const BRAKE_ROWS: readonly ParameterRow[] = [
  [0x1102, 'wheelSpeedFrontLeft', 'u8', 1, 0, BYTE_SENTINEL],
  [0x1103, 'wheelSpeedFrontRight', 'u8', 1, 0, BYTE_SENTINEL],
  [0x1104, 'wheelSpeedRearLeft', 'u8', 1, 0, BYTE_SENTINEL],
  [0x1105, 'wheelSpeedRearRight', 'u8', 1, 0, BYTE_SENTINEL],
  [0x1208, 'steeringAngle', 's16', 0.1],
];

const BRAKE_29_BIT_ROWS: readonly ParameterRow[] = [
  [0x4b00, 'wheelSpeedFrontLeft', 'u16', 0.01],
  [0x4b01, 'wheelSpeedFrontRight', 'u16', 0.01],
  [0x4b02, 'wheelSpeedRearLeft', 'u16', 0.01],
  [0x4b03, 'wheelSpeedRearRight', 'u16', 0.01],
];

/** The Titan reports these tyre pressures in half psi, and other models in quarter psi. */
function listTireRows(
  identifier: number,
  quantity: ParameterRow[1],
  options?: RowOptions,
): ParameterRow[] {
  const field = { ...BYTE_SENTINEL, ...options };
  return [
    [identifier, quantity, 'u8', QUARTER_PSI, 0, { ...field, excludedModels: ['Titan'] }],
    [identifier, quantity, 'u8', 2 * QUARTER_PSI, 0, { ...field, models: ['Titan'] }],
  ];
}

const INSTRUMENT_ROWS: readonly ParameterRow[] = [
  // The record has no unit flag, so it is read only on models whose captures agree on the unit.
  [0x0e01, 'odometer', 'u24', 1, 0, { models: ['Leaf', 'Navara', 'Pathfinder', 'Sentra'] }],
  [0x0e01, 'odometer', 'u24', 1, 0, { models: ['Rogue'], platforms: ['nissan29Bit'] }],
  [0x0e01, 'odometer', 'u24', 10 * KILOMETRES_PER_MILE, 0, { models: ['Frontier', 'Titan'] }],
  ...listTireRows(0x0e25, 'tirePressureFrontRight'),
  ...listTireRows(0x0e26, 'tirePressureFrontLeft'),
  ...listTireRows(0x0e27, 'tirePressureRearRight'),
  ...listTireRows(0x0e28, 'tirePressureRearLeft'),
];

const TIRE_ROWS: readonly ParameterRow[] = [
  [0x0201, 'tirePressureFrontLeft', 'u8', QUARTER_PSI],
  [0x0202, 'tirePressureFrontRight', 'u8', QUARTER_PSI],
  [0x0203, 'tirePressureRearRight', 'u8', QUARTER_PSI],
  [0x0204, 'tirePressureRearLeft', 'u8', QUARTER_PSI],
];

const TIRE_SLOT_ROWS: readonly ParameterRow[] = [
  ...listTireRows(0x10, 'tirePressureSensor1', locateField(2, 13)),
  ...listTireRows(0x10, 'tirePressureSensor2', locateField(3, 13)),
  ...listTireRows(0x10, 'tirePressureSensor3', locateField(4, 13)),
  ...listTireRows(0x10, 'tirePressureSensor4', locateField(5, 13)),
];

const LEAF_CONTROLLER_ROWS: readonly ParameterRow[] = [
  [0x1103, 'batteryVoltage', 'u8', 0.08],
  [0x1183, 'batteryCurrent', 's16', 1 / 256],
];

export const NISSAN_PARAMETERS: readonly ParameterDefinition[] = [
  ...defineParameters(NISSAN_ENGINE, 'did', ENGINE_ROWS),
  ...defineParameters(NISSAN_TRANSMISSION, 'did', TRANSMISSION_ROWS),
  ...defineParameters(NISSAN_TRANSMISSION, 'localId', TRANSMISSION_BLOCK_ROWS),
  ...defineParameters(NISSAN_BRAKES, 'did', BRAKE_ROWS),
  ...defineParameters(NISSAN_INSTRUMENTS, 'did', INSTRUMENT_ROWS),
  ...defineParameters(NISSAN_INSTRUMENTS, 'localId', [
    [0x01, 'odometer', 'u24', 1, 0, { ...locateField(7, 100), isLengthVariable: true }],
  ]),
  ...defineParameters(NISSAN_TIRE_PRESSURE, 'did', TIRE_ROWS, BYTE_SENTINEL),
  ...defineParameters(NISSAN_TIRE_PRESSURE, 'localId', TIRE_SLOT_ROWS),
  ...defineParameters(NISSAN_VEHICLE_CONTROL, 'did', LEAF_CONTROLLER_ROWS, { models: ['Leaf'] }),
  ...defineParameters(
    NISSAN_HIGH_VOLTAGE_BATTERY,
    'localId',
    [[0x61, 'highVoltageHealth', 'u16', 0.01, 0, { byteOffset: 2, isLengthVariable: true }]],
    { models: ['Leaf'] },
  ),
  ...defineParameters(NISSAN_STEERING, 'localId', [[0x01, 'batteryVoltage', 'u16', 0.004]], {
    models: ['Qashqai', 'Q50'],
    isLengthVariable: true,
  }),
  ...defineAirbagStatus(NISSAN_AIRBAG),
  ...defineParameters(NISSAN_ENGINE_29_BIT, 'did', ENGINE_29_BIT_ROWS),
  ...defineParameters(NISSAN_TRANSMISSION_29_BIT, 'did', [
    [0x2170, 'transmissionTemperature', 'u8', 1, -40, locateField(29, 64, 65)],
  ]),
  ...defineParameters(NISSAN_BRAKES_29_BIT, 'did', BRAKE_29_BIT_ROWS),
];
