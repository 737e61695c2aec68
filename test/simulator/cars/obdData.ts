import { encodeInteger, encodeText } from '../bytes';
import type { RecordTable, RecordValue, SimulatedFault } from '../ecu/ecuDefinition';
import { listObdFaults } from '../ecu/obdServices';

const REGENERATION_SOOT_GRAMS = 24;

const encodePercent = (percent: number): string => encodeInteger(percent * 2.55, 1);
export const encodeTemperature = (celsius: number): string => encodeInteger(celsius + 40, 1);
const encodeExhaustTemperature = (celsius: number): string => encodeInteger((celsius + 40) * 10, 2);

/** PID 01. A clear makes every supported non-continuous monitor incomplete. */
function createMonitorStatus(continuousMonitors: string, supportedMonitors: string): RecordValue {
  return (_, ecu) => {
    const faults = listObdFaults(ecu, 'confirmed');
    const lampBit = faults.some(({ isLampOn }) => isLampOn) ? 0x80 : 0;
    const summary = encodeInteger(lampBit | faults.length, 1);
    const incompleteMonitors = ecu.isRecentlyCleared ? supportedMonitors : '00';
    return summary + continuousMonitors + supportedMonitors + incompleteMonitors;
  };
}

/** SAE J1979 values that every engine reports. */
const BASIC_PIDS = {
  0x04: (car) => encodePercent(car.engineLoadPercent),
  0x05: (car) => encodeTemperature(car.coolantTemperatureC),
  0x0b: (car) => encodeInteger(car.manifoldPressureKpa, 1),
  0x0c: (car) => encodeInteger(car.engineSpeedRpm * 4, 2),
  0x0d: (car) => encodeInteger(car.speedKmh, 1),
  0x0f: (car) => encodeTemperature(car.intakeTemperatureC),
  0x10: (car) => encodeInteger(car.airFlowGramsPerSecond * 100, 2),
  0x11: (car) => encodePercent(12 + 80 * car.throttleRatio),
  0x1c: '06',
} satisfies RecordTable;

const CAN_PIDS = {
  ...BASIC_PIDS,
  0x1f: (car, ecu) => encodeInteger(car.isEngineRunning ? ecu.getTimeMs() / 1000 : 0, 2),
  0x21: (_, ecu) => encodeInteger(ecu.faults.some(({ obd }) => obd?.isLampOn) ? 212 : 0, 2),
  0x2f: (car) => encodePercent(car.fuelLevelPercent),
  0x30: (_, ecu) => encodeInteger(ecu.isRecentlyCleared ? 0 : 255, 1),
  0x31: (_, ecu) => encodeInteger(ecu.isRecentlyCleared ? 0 : 18_450, 2),
  0x33: '65',
  0x42: (car) => encodeInteger(car.voltage * 1000, 2),
  0x46: (car) => encodeTemperature(car.ambientTemperatureC),
  0x49: (car) => encodePercent(15 + 70 * car.throttleRatio),
  0x5c: (car) => encodeTemperature(car.oilTemperatureC),
  0x5e: (car) => encodeInteger(car.airFlowGramsPerSecond * 2.4, 2),
} satisfies RecordTable;

export const PRE_CAN_PETROL_PIDS: RecordTable = {
  ...BASIC_PIDS,
  0x01: createMonitorStatus('07', '65'),
  0x03: (car) => (car.isEngineRunning ? '0200' : '0000'),
  0x06: (car) => encodeInteger(128 + 10 * car.throttleRatio, 1),
  0x07: '83',
  0x0e: (car) => encodeInteger((64 + 8 + 30 * car.throttleRatio) * 2, 1),
  0x15: (car) => `${encodeInteger(90 + 120 * car.throttleRatio, 1)} FF`,
};

export const PETROL_PIDS: RecordTable = {
  ...PRE_CAN_PETROL_PIDS,
  ...CAN_PIDS,
  0x3c: (car) => encodeExhaustTemperature(car.exhaustTemperatureC * 2),
  0x44: '8000',
  0x51: '01',
};

export const DIESEL_PIDS: RecordTable = {
  ...CAN_PIDS,
  0x01: createMonitorStatus('0E', 'E9'),
  0x23: (car) => encodeInteger(car.isEngineRunning ? 2800 + 12_000 * car.throttleRatio : 0, 2),
  0x2c: (car) => encodePercent(car.isEngineRunning ? 45 - 60 * car.throttleRatio : 0),
  0x51: '04',
  0x70: ({ manifoldPressureKpa }) =>
    `03 ${encodeInteger((manifoldPressureKpa + 2) * 32, 2)} ${encodeInteger(manifoldPressureKpa * 32, 2)} 0000 0000 00`,
  0x78: (car) => `01 ${encodeExhaustTemperature(car.exhaustTemperatureC)} 0000 0000 0000`,
  0x7a: (car) => `01 ${encodeInteger(car.airFlowGramsPerSecond * 9, 2)} 0000 0000`,
  0x8b: (car) => {
    const trigger = encodePercent(100 * Math.min(car.sootMassGrams / REGENERATION_SOOT_GRAMS, 1));
    return `53 ${car.isRegenerating ? '03' : '00'} ${trigger} 0000 00CD`;
  },
};

export const GEARBOX_PIDS: RecordTable = {
  0x01: createMonitorStatus('04', '00'),
  0x05: CAN_PIDS[0x05],
  0x0c: CAN_PIDS[0x0c],
  0x0d: CAN_PIDS[0x0d],
  0x42: CAN_PIDS[0x42],
};

/** 41 % load, 88 °C, 142 kPa, 1,840 rpm, 62 km/h, 24 °C intake air. */
export const FREEZE_FRAME = {
  0x04: '69',
  0x05: '80',
  0x0b: '8E',
  0x0c: '1CC0',
  0x0d: '3E',
  0x0f: '40',
};

/** Add it to an engine's `faults` for a code that is still reported after a clear. */
export const PERSISTENT_P0420: SimulatedFault = {
  obd: { code: 'P0420', isLampOn: true },
  returnsAfterClear: true,
};

export function createVehicleInformation(vin: string | null, calibrationId: string): RecordTable {
  return {
    ...(vin !== null && { 0x02: `01 ${encodeText(vin)}` }),
    0x04: `01 ${encodeText(calibrationId, 16, '\0')}`,
    0x0a: `01 ${encodeText('ECM\0-EngineControl', 20, '\0')}`,
  };
}
