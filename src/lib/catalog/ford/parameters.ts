// Adapted from OBDb (https://github.com/OBDb), © OBDb contributors: filtered, corrected and converted
// to metric units. This file is under CC BY-SA 4.0 (https://creativecommons.org/licenses/by-sa/4.0/).
// Sources: OBDb/Ford-F-150 and the other Ford repositories of OBDb, meatpiHQ/wican-fw.
import { listMirrorRows } from '../obd/parameters';
import {
  defineAirbagStatus,
  defineParameters,
  KILOPASCALS_PER_PSI,
  PERCENT_PER_BYTE,
  type ParameterDefinition,
  type ParameterRow,
} from '../liveData/parameterDefinition';
import {
  FORD_AIRBAG,
  FORD_BODY,
  FORD_BRAKES,
  FORD_ENGINE,
  FORD_HIGH_VOLTAGE_BATTERY,
  FORD_INSTRUMENTS,
  FORD_RADAR,
  FORD_STEERING,
  FORD_TRANSMISSION,
} from './modules';

// Each row is [identifier, quantity, format, scale, offset, options].

const ODOMETER_ROW: ParameterRow = [0xdd01, 'odometer', 'u24'];
const TRANSMISSION_TEMPERATURE_ROW: ParameterRow = [
  0x1e1c,
  'transmissionTemperature',
  's16',
  1 / 16,
];

/** The transmission controller of the Kuga and Mondeo hybrids. */
const HYBRID_TRANSMISSION = { requestId: 0x7e6, responseId: 0x7ee };

const ENGINE_ROWS: readonly ParameterRow[] = [
  ODOMETER_ROW,
  [0x033e, 'boostPressure', 'u16', 0.0076285],
  [0x0466, 'boostPressureTarget', 'u16', 0.0076285],
  [0x0353, 'barometricPressure', 'u16', 1 / 4],
  [0x0370, 'manifoldPressure', 'u16', 1 / 4],
  [0x0462, 'wastegateTarget', 'u16', 100 / 32_768],
  [0x051c, 'chargeAirTemperature', 'u8', 1, -40],
  [0x03ec, 'knockCorrection', 's16', 1 / 512],
  [0x03e8, 'octaneRatio', 's16', 1 / 16_384],
  [0x116b, 'ignitionAdvance', 's16', 1 / 4],
  [0x0318, 'intakeCamAngle', 's16', 1 / 16],
  [0x0334, 'cylinderHeadTemperature', 's16', 1 / 64],
  [0x05fc, 'cylinderHeadTemperature', 's16', 1 / 64],
  [0x051d, 'cylinderHeadTemperature', 'u8', 1, -40],
  [0x038f, 'coolantTemperature', 's16', 1 / 64],
  [0x03f3, 'oilTemperature', 'u8', 1, -40],
  [0x1310, 'oilTemperature', 'u16', 0.01, -40],
  [0x0415, 'oilPressure', 's16'],
  [0x05ef, 'oilPressureTarget', 'u16'],
  [0x054b, 'oilLife', 'u8'],
  [0x0542, 'distanceSinceOilService', 'u16', 1, 0, { sentinels: [0xffff] }],
  [0x054c, 'oilDilution', 'u8'],
  [0x0345, 'misfireCount', 'u32'],
  [0x1616, 'misfireCount', 'u16'],
  [0x0382, 'roughnessCylinder1', 's8', 1 / 64],
  [0x0388, 'roughnessCylinder2', 's8', 1 / 64],
  [0x038a, 'roughnessCylinder3', 's8', 1 / 64],
  [0x038b, 'roughnessCylinder4', 's8', 1 / 64],
  [0x038c, 'roughnessCylinder5', 's8', 1 / 64],
  [0x0398, 'roughnessCylinder6', 's8', 1 / 64],
  [0x032b, 'acceleratorPosition', 'u8', 1 / 2],
  [0x093c, 'throttleAngle', 'u16', 1 / 512],
  [0x091a, 'throttleAngleTarget', 'u16', 1 / 512],
  [0x030f, 'lambdaTarget', 'u16', 1 / 32_768],
  [0x03dc, 'railPressureTarget', 'u16', 10],
  [0x03c3, 'railPressureControl', 'u8', 1 / 2],
  [0x0548, 'fuelPressure', 's16', 1 / 2],
  [0x041f, 'fuelPressureTarget', 'u8', 3],
  [0x0522, 'fuelTemperature', 'u8', 1, -40],
  [0x052e, 'egrPosition', 'u8', PERCENT_PER_BYTE],
  [0x03f4, 'exhaustTemperature1', 'u8', 5],
  [0x03f5, 'exhaustTemperature2', 'u8', 5],
  [0x0579, 'sootLoad', 'u16'],
  [0x0304, 'alternatorVoltageTarget', 'u16', 0.000488],
  [0x04f7, 'alternatorCurrent', 's16', 781 / 50_000],
  [0x1172, 'batteryVoltage', 'u8', 1 / 16],
  TRANSMISSION_TEMPERATURE_ROW,
  // Eighths of a degree Fahrenheit.
  [0x1674, 'transmissionTemperature', 'u16', 1 / 8 / 1.8, -32 / 1.8, { sentinels: [0] }],
  [0x1e12, 'gear', 'u8'],
  [0x1e19, 'gearRatioTarget', 'u16', 1 / 4096],
  [0x1e14, 'converterSlip', 's16', 1 / 4],
  [0x1e35, 'converterSlipTarget', 's16', 1 / 4],
  ...listMirrorRows(
    0xf400,
    [0x04, 0x06, 0x07, 0x0c, 0x0f, 0x2f, 0x3c, 0x42, 0x43, 0x46, 0x5c, 0x5e],
  ),
];

const BODY_ROWS: readonly ParameterRow[] = [
  [0x4028, 'batteryCharge', 'u8'],
  [0x4027, 'batteryAge', 'u16'],
  [0x4029, 'batteryTemperature', 'u8', 1, -40],
  [0x402a, 'batteryVoltage', 'u8', 1 / 20, 6],
  [0x402b, 'batteryCurrent', 'u8', 1, -127, { sentinels: [0, 0xff] }],
  [0x4090, 'batteryCurrent', 'u16', 1 / 16, -511.7, { sentinels: [0] }],
  [0x4025, 'quiescentCurrent', 'u16', 1 / 2, -1000],
  [0x41a9, 'stopStartBlockedByBattery', 'u8', 1, 0, { bitMask: 0x3c, isLengthVariable: true }],
  [0x41e8, 'secondBatteryVoltage', 'u8', 1 / 20, 6],
  [0x423c, 'secondBatteryCurrent', 's16', 1 / 32],
  [0x2813, 'tirePressureFrontLeft', 'u16', KILOPASCALS_PER_PSI / 20],
  [0x2814, 'tirePressureFrontRight', 'u16', KILOPASCALS_PER_PSI / 20],
  [0x2815, 'tirePressureRearRight', 'u16', KILOPASCALS_PER_PSI / 20],
  [0x2816, 'tirePressureRearLeft', 'u16', KILOPASCALS_PER_PSI / 20],
  ODOMETER_ROW,
];

const BRAKE_ROWS: readonly ParameterRow[] = [
  [0x2b06, 'wheelSpeedFrontRight', 'u8', 1, 0, { sentinels: [0xff] }],
  [0x2b07, 'wheelSpeedFrontLeft', 'u8', 1, 0, { sentinels: [0xff] }],
  [0x2b08, 'wheelSpeedRearRight', 'u8', 1, 0, { sentinels: [0xff] }],
  [0x2b09, 'wheelSpeedRearLeft', 'u8', 1, 0, { sentinels: [0xff] }],
  [0x3302, 'steeringAngle', 'u16', 0.1, -780],
  ODOMETER_ROW,
];

const INSTRUMENT_ROWS: readonly ParameterRow[] = [
  [0x404c, 'odometer', 'u24', 0.1],
  [0x6180, 'odometer', 'u24', 0.1],
  [0x6185, 'fuelLevel', 'u8', PERCENT_PER_BYTE],
];

const HIGH_VOLTAGE_ROWS: readonly ParameterRow[] = [
  [0x4801, 'highVoltageCharge', 'u16', 1 / 500],
  [0x480d, 'highVoltageVoltage', 'u16', 0.01, 0, { sentinels: [0xffff] }],
  [0x4800, 'highVoltageTemperature', 'u8', 1, -50],
];

export const FORD_PARAMETERS: readonly ParameterDefinition[] = [
  ...defineParameters(FORD_ENGINE, 'did', ENGINE_ROWS),
  ...defineParameters(FORD_TRANSMISSION, 'did', [ODOMETER_ROW, TRANSMISSION_TEMPERATURE_ROW]),
  ...defineParameters(HYBRID_TRANSMISSION, 'did', [TRANSMISSION_TEMPERATURE_ROW]),
  ...defineParameters(FORD_BODY, 'did', BODY_ROWS),
  ...defineParameters(FORD_BRAKES, 'did', BRAKE_ROWS),
  ...defineParameters(FORD_INSTRUMENTS, 'did', INSTRUMENT_ROWS),
  ...defineParameters(FORD_STEERING, 'did', [ODOMETER_ROW]),
  ...defineParameters(FORD_RADAR, 'did', [ODOMETER_ROW]),
  ...defineParameters(FORD_HIGH_VOLTAGE_BATTERY, 'did', HIGH_VOLTAGE_ROWS),
  ...defineAirbagStatus(FORD_AIRBAG),
];
