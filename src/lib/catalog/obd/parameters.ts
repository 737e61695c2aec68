// Adapted from OBDb (https://github.com/OBDb), © OBDb contributors: filtered, corrected and converted
// to metric units. This file is under CC BY-SA 4.0 (https://creativecommons.org/licenses/by-sa/4.0/).
// Sources: OBDb/SAEJ1979, brendan-w/python-OBD, fr3ts0n/AndrOBD.
import {
  defineParameters,
  locateField,
  PERCENT_PER_BYTE,
  type ParameterRow,
  type RowOptions,
} from '../liveData/parameterDefinition';

// Each row is [identifier, quantity, format, scale, offset, options].

/** Options for a PID whose first byte has a support bit for each of its fields. */
function locateOptionalField(supportBit: number, byteOffset: number, length: number): RowOptions {
  const conditions = [{ byteOffset: 0, mask: supportBit, value: supportBit }];
  return { ...locateField(byteOffset, length), conditions };
}

const ROWS: readonly ParameterRow[] = [
  [0x01, 'engineLamp', 'u8', 1, 0, { lengths: [4], bitMask: 0x80 }],
  [0x01, 'emissionFaultCount', 'u8', 1, 0, { lengths: [4], bitMask: 0x7f }],
  [0x04, 'engineLoad', 'u8', PERCENT_PER_BYTE],
  [0x05, 'coolantTemperature', 'u8', 1, -40],
  [0x06, 'shortTermFuelTrimBank1', 'u8', 100 / 128, -100],
  [0x07, 'longTermFuelTrimBank1', 'u8', 100 / 128, -100],
  [0x08, 'shortTermFuelTrimBank2', 'u8', 100 / 128, -100],
  [0x09, 'longTermFuelTrimBank2', 'u8', 100 / 128, -100],
  [0x0a, 'fuelPressure', 'u8', 3],
  [0x0b, 'manifoldPressure', 'u8'],
  [0x0c, 'engineSpeed', 'u16', 1 / 4],
  [0x0d, 'vehicleSpeed', 'u8', 1, 0, { sentinels: [0xff] }],
  [0x0e, 'ignitionAdvance', 'u8', 1 / 2, -64],
  [0x0f, 'intakeTemperature', 'u8', 1, -40],
  [0x10, 'airFlow', 'u16', 0.01],
  [0x11, 'throttlePosition', 'u8', PERCENT_PER_BYTE],
  [0x14, 'frontOxygenVoltageBank1', 'u8', 1 / 200, 0, locateField(0, 2)],
  [0x15, 'rearOxygenVoltageBank1', 'u8', 1 / 200, 0, locateField(0, 2)],
  [0x18, 'frontOxygenVoltageBank2', 'u8', 1 / 200, 0, locateField(0, 2)],
  [0x19, 'rearOxygenVoltageBank2', 'u8', 1 / 200, 0, locateField(0, 2)],
  [0x1f, 'engineRunTime', 'u16'],
  [0x21, 'distanceWithEngineLamp', 'u16'],
  [0x22, 'fuelPressure', 'u16', 0.079],
  [0x23, 'railPressure', 'u16', 10],
  [0x24, 'lambdaBank1', 'u16', 1 / 32_768, 0, locateField(0, 4)],
  [0x24, 'frontOxygenVoltageBank1', 'u16', 1 / 8192, 0, locateField(2, 4)],
  [0x28, 'lambdaBank2', 'u16', 1 / 32_768, 0, locateField(0, 4)],
  [0x2c, 'egrTarget', 'u8', PERCENT_PER_BYTE],
  [0x2d, 'egrError', 'u8', 100 / 128, -100],
  [0x2e, 'purgeValve', 'u8', PERCENT_PER_BYTE],
  [0x2f, 'fuelLevel', 'u8', PERCENT_PER_BYTE, 0, { sentinels: [0] }],
  [0x30, 'warmUpsSinceClear', 'u8'],
  [0x31, 'distanceSinceClear', 'u16'],
  [0x32, 'tankVapourPressure', 's16', 1 / 400],
  [0x33, 'barometricPressure', 'u8'],
  [0x34, 'lambdaBank1', 'u16', 1 / 32_768, 0, locateField(0, 4)],
  [0x38, 'lambdaBank2', 'u16', 1 / 32_768, 0, locateField(0, 4)],
  [0x3c, 'catalystTemperatureBank1', 'u16', 0.1, -40],
  [0x3d, 'catalystTemperatureBank2', 'u16', 0.1, -40],
  [0x3e, 'catalystOutletTemperatureBank1', 'u16', 0.1, -40],
  [0x3f, 'catalystOutletTemperatureBank2', 'u16', 0.1, -40],
  [0x42, 'batteryVoltage', 'u16', 0.001],
  [0x43, 'absoluteLoad', 'u16', PERCENT_PER_BYTE],
  [0x44, 'lambdaTarget', 'u16', 1 / 32_768],
  [0x45, 'relativeThrottlePosition', 'u8', PERCENT_PER_BYTE],
  [0x46, 'ambientTemperature', 'u8', 1, -40],
  [0x47, 'throttleSensor2', 'u8', PERCENT_PER_BYTE],
  [0x49, 'acceleratorSensor1', 'u8', PERCENT_PER_BYTE],
  [0x4a, 'acceleratorSensor2', 'u8', PERCENT_PER_BYTE],
  [0x4c, 'throttleTarget', 'u8', PERCENT_PER_BYTE],
  [0x4d, 'timeWithEngineLamp', 'u16'],
  [0x4e, 'timeSinceClear', 'u16'],
  [0x52, 'ethanolContent', 'u8', PERCENT_PER_BYTE],
  [0x54, 'tankVapourPressure', 's16', 0.01],
  [0x56, 'rearFuelTrimBank1', 'u8', 100 / 128, -100],
  [0x58, 'rearFuelTrimBank2', 'u8', 100 / 128, -100],
  [0x59, 'railPressure', 'u16', 10],
  [0x5a, 'acceleratorPosition', 'u8', PERCENT_PER_BYTE],
  [0x5b, 'highVoltageCharge', 'u8', PERCENT_PER_BYTE],
  [0x5c, 'oilTemperature', 'u8', 1, -40],
  [0x5d, 'injectionTiming', 'u16', 1 / 128, -210],
  [0x5e, 'fuelRate', 'u16', 1 / 20],
  [0x61, 'requestedTorque', 'u8', 1, -125],
  [0x62, 'relativeTorque', 'u8', 1, -125],
  [0x63, 'referenceTorque', 'u16'],
  [0x66, 'airFlow', 'u16', 1 / 32, 0, locateOptionalField(0x01, 1, 5)],
  [0x67, 'coolantTemperature', 'u8', 1, -40, locateOptionalField(0x01, 1, 3)],
  [0x67, 'coolantTemperature2', 'u8', 1, -40, locateOptionalField(0x02, 2, 3)],
  [0x68, 'intakeTemperature', 'u8', 1, -40, locateOptionalField(0x01, 1, 7)],
  [0x69, 'egrTarget', 'u8', PERCENT_PER_BYTE, 0, locateOptionalField(0x01, 1, 7)],
  [0x69, 'egrPosition', 'u8', PERCENT_PER_BYTE, 0, locateOptionalField(0x02, 2, 7)],
  [0x69, 'egrError', 'u8', 100 / 128, -100, locateOptionalField(0x04, 3, 7)],
  [0x6d, 'railPressureTarget', 'u16', 10, 0, locateOptionalField(0x01, 1, 11)],
  [0x6d, 'railPressure', 'u16', 10, 0, locateOptionalField(0x02, 3, 11)],
  [0x6d, 'fuelTemperature', 'u8', 1, -40, locateOptionalField(0x04, 5, 11)],
  [0x70, 'boostPressureTarget', 'u16', 1 / 32, 0, locateOptionalField(0x01, 1, 10)],
  [0x70, 'boostPressure', 'u16', 1 / 32, 0, locateOptionalField(0x02, 3, 10)],
  [0x71, 'turboVaneTarget', 'u8', PERCENT_PER_BYTE, 0, locateOptionalField(0x01, 1, 6)],
  [0x71, 'turboVanePosition', 'u8', PERCENT_PER_BYTE, 0, locateOptionalField(0x02, 2, 6)],
  [0x72, 'wastegateTarget', 'u8', PERCENT_PER_BYTE, 0, locateOptionalField(0x01, 1, 5)],
  [0x72, 'wastegatePosition', 'u8', PERCENT_PER_BYTE, 0, locateOptionalField(0x02, 2, 5)],
  [0x73, 'exhaustPressure', 'u16', 0.01, 0, locateOptionalField(0x01, 1, 5)],
  [0x77, 'chargeAirTemperature', 'u8', 1, -40, locateOptionalField(0x01, 1, 5)],
  [0x78, 'exhaustTemperature1', 'u16', 0.1, -40, locateOptionalField(0x01, 1, 9)],
  [0x78, 'exhaustTemperature2', 'u16', 0.1, -40, locateOptionalField(0x02, 3, 9)],
  [0x78, 'exhaustTemperature3', 'u16', 0.1, -40, locateOptionalField(0x04, 5, 9)],
  [0x78, 'exhaustTemperature4', 'u16', 0.1, -40, locateOptionalField(0x08, 7, 9)],
  [0x7a, 'filterPressureDifference', 's16', 0.1, 0, locateOptionalField(0x01, 1, 7)],
  [0x7c, 'filterTemperature', 'u16', 0.1, -40, locateOptionalField(0x01, 1, 9)],
  [0x7c, 'filterOutletTemperature', 'u16', 0.1, -40, locateOptionalField(0x02, 3, 9)],
  [0x7f, 'engineHours', 'u32', 1 / 3600, 0, locateOptionalField(0x01, 1, 13)],
  [0x85, 'reagentLevel', 'u8', PERCENT_PER_BYTE, 0, locateOptionalField(0x04, 5, 10)],
  [0x8b, 'regenerationActive', 'u8', 1, 0, { ...locateOptionalField(0x01, 1, 7), bitMask: 0x01 }],
  [0x8b, 'regenerationTrigger', 'u8', PERCENT_PER_BYTE, 0, locateOptionalField(0x10, 2, 7)],
  [0x8b, 'meanRegenerationTime', 'u16', 1, 0, locateOptionalField(0x20, 3, 7)],
  [0x8b, 'meanRegenerationDistance', 'u16', 1, 0, locateOptionalField(0x40, 5, 7)],
  [0x8e, 'frictionTorque', 'u8', 1, -125],
  [0x9a, 'highVoltageVoltage', 'u16', 1 / 64, 0, locateOptionalField(0x02, 2, 6)],
  [0x9a, 'highVoltageCurrent', 's16', 0.1, 0, locateOptionalField(0x04, 4, 6)],
  [0x9b, 'reagentConcentration', 'u8', 1 / 4, 0, locateOptionalField(0x02, 1, 4)],
  [0x9b, 'reagentTemperature', 'u8', 1, -40, locateOptionalField(0x04, 2, 4)],
  [0x9b, 'reagentLevel', 'u8', PERCENT_PER_BYTE, 0, locateOptionalField(0x08, 3, 4)],
  [0x9d, 'fuelMassRate', 'u16', 1 / 50, 0, locateField(0, 4)],
  [0x9e, 'exhaustFlow', 'u16', 1 / 18],
  [0xa6, 'odometer', 'u32', 0.1],
];

/** SAE J1979 fixes the leading bytes of a PID, and some modules append more. */
export const STANDARD_PARAMETERS = defineParameters(null, 'pid', ROWS, { isLengthVariable: true });

/** The rows of `pids` for a module that mirrors PID xx at DID `baseDid` + xx. */
export function listMirrorRows(baseDid: number, pids: readonly number[]): ParameterRow[] {
  return ROWS.filter(([pid]) => pids.includes(pid)).map(([pid, ...columns]) => [
    baseDid + pid,
    ...columns,
  ]);
}

/** Unless the byte of `pid` is zero, it times `scale` is the value at the highest raw value. */
interface FullScaleOverride {
  pid: number;
  byteOffset: number;
  scale: number;
  parameterIds: readonly string[];
}

export const FULL_SCALE_OVERRIDES: readonly FullScaleOverride[] = [
  {
    pid: 0x4f,
    byteOffset: 0,
    scale: 1,
    parameterIds: [
      'obd.24.lambdaBank1',
      'obd.28.lambdaBank2',
      'obd.34.lambdaBank1',
      'obd.38.lambdaBank2',
      'obd.44.lambdaTarget',
    ],
  },
  { pid: 0x4f, byteOffset: 1, scale: 1, parameterIds: ['obd.24.frontOxygenVoltageBank1'] },
  { pid: 0x4f, byteOffset: 3, scale: 10, parameterIds: ['obd.0B.manifoldPressure'] },
  { pid: 0x50, byteOffset: 0, scale: 10, parameterIds: ['obd.10.airFlow'] },
];
