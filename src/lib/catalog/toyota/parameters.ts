// Adapted from OBDb (https://github.com/OBDb), © OBDb contributors: filtered, corrected and converted
// to metric units. This file is under CC BY-SA 4.0 (https://creativecommons.org/licenses/by-sa/4.0/).
// Sources: OBDb/Toyota and its Lexus and Scion repositories, Ircama/ELM327-emulator,
// openvehicles/Open-Vehicle-Monitoring-System-3.
import { KILOMETRES_PER_MILE } from '../../units/convertMeasurement';
import { listMirrorRows } from '../obd/parameters';
import {
  defineAirbagStatus,
  defineParameters,
  KILOPASCALS_PER_PSI,
  locateField,
  type ParameterDefinition,
  type ParameterRow,
  type RowOptions,
} from '../liveData/parameterDefinition';
import {
  TOYOTA_AIRBAG,
  TOYOTA_BRAKES,
  TOYOTA_ENGINE_KWP,
  TOYOTA_ENGINE_UDS,
  TOYOTA_HIGH_VOLTAGE_BATTERY_UDS,
  TOYOTA_HYBRID_CONTROL_KWP,
  TOYOTA_HYBRID_CONTROL_UDS,
  TOYOTA_INSTRUMENTS,
  TOYOTA_STEERING_ANGLE,
  TOYOTA_TIRE_PRESSURE,
  TOYOTA_TRANSMISSION_KWP,
  TOYOTA_TRANSMISSION_UDS,
} from './modules';

// Each row is [identifier, quantity, format, scale, offset, options].

const ALL_WHEEL_DRIVE = { requestId: 0x7b1, responseId: 0x7b9 };
const PID_MIRROR_BASE_DID = 0x1f00;
const UDS_TIRE_SCALE = 0.25 * KILOPASCALS_PER_PSI;
const UDS_TIRE_OFFSET = -7.35 * KILOPASCALS_PER_PSI;

/** The first byte is 1 for kilometres and 2 for miles. */
function locateOdometer(unitCode: number): RowOptions {
  return { byteOffset: 1, conditions: [{ byteOffset: 0, mask: 0xff, value: unitCode }] };
}

/** An unused sensor slot reads 00, which is out of range, or FF. */
function locateTireSlot(byteOffset: number, length: number): RowOptions {
  return { ...locateField(byteOffset, length), sentinels: [0xff] };
}

const UDS_ODOMETER_ROWS: readonly ParameterRow[] = [
  [0x0103, 'odometer', 'u24', 1, 0, locateOdometer(1)],
  [0x0103, 'odometer', 'u24', KILOMETRES_PER_MILE, 0, locateOdometer(2)],
];

const UDS_BATTERY_ROWS: readonly ParameterRow[] = [
  [0x1002, 'batteryVoltage', 'u16', 0.0012207],
  [0x15f7, 'batteryCurrent', 'u16', 0.0038147, -125, { sentinels: [0, 0xffff] }],
  [0x15f8, 'batteryTemperature', 'u16', 0.1, -40],
  [0x15e8, 'batteryTotalCharge', 'u32', 0.1, 0, locateField(0, 17)],
  [0x15e8, 'batteryTotalDischarge', 'u32', 0.1, 0, locateField(4, 17)],
];

const UDS_TRANSMISSION_ROWS: readonly ParameterRow[] = [
  ...UDS_ODOMETER_ROWS,
  [0x1627, 'transmissionTemperature', 'u16', 1 / 256, -40],
  [0x1628, 'converterTemperature', 'u16', 1 / 256, -40],
];

const UDS_ENGINE_ROWS: readonly ParameterRow[] = [
  ...UDS_BATTERY_ROWS,
  ...UDS_TRANSMISSION_ROWS,
  ...listMirrorRows(PID_MIRROR_BASE_DID, [0x2f, 0x3c, 0x3e, 0x5c, 0x6d, 0x77, 0x7a]),
  [0x1019, 'injectionDuration', 'u16', 0.001, 0, locateField(0, 4)],
  [0x1041, 'coolantTemperatureAtStart', 'u8', 0.625, -40, locateField(1, 2)],
  [0x106c, 'distanceSinceBatteryDisconnect', 'u16'],
  [0x1074, 'oilPressure', 'u16', 10 / 128],
  [0x10a5, 'misfireCount', 'u8', 1, 0, locateField(0, 5)],
  [0x10a7, 'misfireCountCylinder1', 'u8', 1, 0, locateField(0, 4)],
  [0x10a7, 'misfireCountCylinder2', 'u8', 1, 0, locateField(1, 4)],
  [0x10a7, 'misfireCountCylinder3', 'u8', 1, 0, locateField(2, 4)],
  [0x10a7, 'misfireCountCylinder4', 'u8', 1, 0, locateField(3, 4)],
  [0x10cd, 'fuelPressure', 'u16', 0.1, -3276.8],
  [0x119c, 'intercoolerCoolantTemperature', 'u8', 1, -40],
  [0x2820, 'intercoolerPump', 'u16', 80 / 13_107],
  [0x15fa, 'alternatorLoad', 'u16', 1 / 164],
  [0x1621, 'gear', 'u8'],
];

const UDS_HYBRID_ROWS: readonly ParameterRow[] = [
  ...UDS_BATTERY_ROWS,
  ...UDS_ODOMETER_ROWS,
  ...listMirrorRows(PID_MIRROR_BASE_DID, [0x05]),
  [0x1040, 'transmissionTemperature', 'u8', 1, -40, locateField(2, 3)],
  [0x1060, 'acceleratorPosition', 'u8', 1 / 2],
  [0x15e5, 'batteryCapacity', 'u8', 1 / 2],
  [0x1075, 'wheelSpeedFrontRight', 'u16', 0.01, -327.68, locateField(0, 8)],
  [0x1075, 'wheelSpeedFrontLeft', 'u16', 0.01, -327.68, locateField(2, 8)],
  [0x1075, 'wheelSpeedRearRight', 'u16', 0.01, -327.68, locateField(4, 8)],
  [0x1075, 'wheelSpeedRearLeft', 'u16', 0.01, -327.68, locateField(6, 8)],
];

const KWP_TRANSMISSION_ROWS: readonly ParameterRow[] = [
  [0x82, 'transmissionTemperature', 'u16', 1 / 256, -40, locateField(0, 2, 4, 6)],
  [0x82, 'converterTemperature', 'u16', 1 / 256, -40, locateField(2, 4)],
  [0xd9, 'transmissionTemperature', 'u16', 1 / 256, -40, locateField(4, 6, 8)],
];

const KWP_ENGINE_ROWS: readonly ParameterRow[] = [
  [0x28, 'odometer', 'u24'],
  ...KWP_TRANSMISSION_ROWS,
  [0x3c, 'injectionDuration', 'u16', 0.001, 0, locateField(2, 4, 5, 6, 7)],
  [0x45, 'misfireCountCylinder1', 'u8', 1, 0, locateField(3, 11, 13, 15, 19)],
  [0x45, 'misfireCountCylinder2', 'u8', 1, 0, locateField(4, 11, 13, 15, 19)],
  [0x45, 'misfireCountCylinder3', 'u8', 1, 0, locateField(5, 11, 13, 15, 19)],
  [0x45, 'misfireCountCylinder4', 'u8', 1, 0, locateField(6, 11, 13, 15, 19)],
  [0x85, 'gear', 'u8', 1, 0, locateField(0, 3, 4)],
];

const KWP_HYBRID_ROWS: readonly ParameterRow[] = [
  [0x28, 'odometer', 'u24'],
  [0x81, 'batteryVoltage', 'u16', 47 / 38_550, -40, locateField(28, 33)],
];

const KWP_BRAKE_ROWS: readonly ParameterRow[] = [
  [0x03, 'wheelSpeedFrontRight', 'u8', 1.28, 0, locateField(0, 4, 5)],
  [0x03, 'wheelSpeedFrontLeft', 'u8', 1.28, 0, locateField(1, 4, 5)],
  [0x03, 'wheelSpeedRearRight', 'u8', 1.28, 0, locateField(2, 4, 5)],
  [0x03, 'wheelSpeedRearLeft', 'u8', 1.28, 0, locateField(3, 4, 5)],
  [0x47, 'steeringAngle', 'u16', 0.1, -3276.8, locateField(3, 5, 7)],
];

const KWP_INSTRUMENT_ROWS: readonly ParameterRow[] = [
  [0x13, 'batteryVoltage', 'u8', 0.1],
  [0x29, 'fuelVolume', 'u8', 1 / 2, 0, { sentinels: [0xff] }],
  [0x41, 'distanceSinceOilService', 'u8', 100 * KILOMETRES_PER_MILE],
];

const UDS_INSTRUMENT_ROWS: readonly ParameterRow[] = [
  [0x1021, 'batteryVoltage', 'u8', 0.1],
  [0x1022, 'fuelVolume', 'u16', 0.01],
];

/** The slots are in the order of registration, not of wheel position. */
const KWP_TIRE_ROWS: readonly ParameterRow[] = [
  [0x30, 'tirePressureSensor1', 'u8', 100 / 58, -50, locateTireSlot(0, 5)],
  [0x30, 'tirePressureSensor2', 'u8', 100 / 58, -50, locateTireSlot(1, 5)],
  [0x30, 'tirePressureSensor3', 'u8', 100 / 58, -50, locateTireSlot(2, 5)],
  [0x30, 'tirePressureSensor4', 'u8', 100 / 58, -50, locateTireSlot(3, 5)],
  [0x30, 'tirePressureSensor5', 'u8', 100 / 58, -50, locateTireSlot(4, 5)],
  ...listTireTemperatureRows(0x16),
];

const UDS_TIRE_ROWS: readonly ParameterRow[] = [
  [0x1005, 'tirePressureSensor1', 'u8', UDS_TIRE_SCALE, UDS_TIRE_OFFSET, locateTireSlot(1, 10)],
  [0x1005, 'tirePressureSensor2', 'u8', UDS_TIRE_SCALE, UDS_TIRE_OFFSET, locateTireSlot(3, 10)],
  [0x1005, 'tirePressureSensor3', 'u8', UDS_TIRE_SCALE, UDS_TIRE_OFFSET, locateTireSlot(5, 10)],
  [0x1005, 'tirePressureSensor4', 'u8', UDS_TIRE_SCALE, UDS_TIRE_OFFSET, locateTireSlot(7, 10)],
  [0x1005, 'tirePressureSensor5', 'u8', UDS_TIRE_SCALE, UDS_TIRE_OFFSET, locateTireSlot(9, 10)],
  ...listTireTemperatureRows(0x1004),
];

function listTireTemperatureRows(identifier: number): ParameterRow[] {
  return ([1, 2, 3, 4, 5] as const).map((slot) => [
    identifier,
    `tireTemperatureSensor${slot}`,
    'u8',
    1,
    -40,
    locateField(slot - 1, 5),
  ]);
}

export const TOYOTA_PARAMETERS: readonly ParameterDefinition[] = [
  ...defineParameters(TOYOTA_ENGINE_KWP, 'localId', KWP_ENGINE_ROWS),
  ...defineParameters(TOYOTA_ENGINE_UDS, 'did', UDS_ENGINE_ROWS),
  ...defineParameters(TOYOTA_TRANSMISSION_KWP, 'localId', KWP_TRANSMISSION_ROWS),
  ...defineParameters(TOYOTA_TRANSMISSION_UDS, 'did', UDS_TRANSMISSION_ROWS),
  ...defineParameters(TOYOTA_HYBRID_CONTROL_KWP, 'localId', KWP_HYBRID_ROWS),
  ...defineParameters(TOYOTA_HYBRID_CONTROL_UDS, 'did', UDS_HYBRID_ROWS),
  ...defineParameters(TOYOTA_HIGH_VOLTAGE_BATTERY_UDS, 'did', UDS_ODOMETER_ROWS),
  ...defineParameters(ALL_WHEEL_DRIVE, 'did', UDS_ODOMETER_ROWS),
  ...defineParameters(TOYOTA_BRAKES, 'localId', KWP_BRAKE_ROWS),
  ...defineParameters(TOYOTA_STEERING_ANGLE, 'did', [
    [0x1004, 'steeringAngle', 's16', 1.5, 0, locateField(0, 3)],
  ]),
  ...defineParameters(TOYOTA_INSTRUMENTS, 'localId', KWP_INSTRUMENT_ROWS),
  ...defineParameters(TOYOTA_INSTRUMENTS, 'did', UDS_INSTRUMENT_ROWS),
  ...defineParameters(TOYOTA_TIRE_PRESSURE, 'localId', KWP_TIRE_ROWS),
  ...defineParameters(TOYOTA_TIRE_PRESSURE, 'did', UDS_TIRE_ROWS),
  ...defineAirbagStatus(TOYOTA_AIRBAG),
];
