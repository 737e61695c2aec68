// Identifiers and scales: OBDb/Ford-F-150.
import { encodeInteger } from '../../bytes';
import type { RecordTable, RecordValue } from '../../ecu/ecuDefinition';
import { PETROL_PIDS } from '../obdData';

const PID_MIRROR_BASE = 0xf400;

const readOdometer: RecordValue = (car) => encodeInteger(car.odometerKm, 3);

const PID_MIRRORS: RecordTable = Object.fromEntries(
  Object.entries(PETROL_PIDS).map(([pid, value]) => [PID_MIRROR_BASE + Number(pid), value]),
);

export const ENGINE_VALUES: RecordTable = {
  ...PID_MIRRORS,
  0x0318: (car) => encodeInteger(-40 * car.throttleRatio * 16, 2),
  0x0334: (car) => encodeInteger((car.coolantTemperatureC + 5) * 64, 2),
  0x033e: (car) => encodeInteger(car.manifoldPressureKpa / 0.0076285, 2),
  0x0345: '00000025',
  0x0353: '0194',
  0x0370: (car) => encodeInteger(car.manifoldPressureKpa * 4, 2),
  0x038f: (car) => encodeInteger(car.coolantTemperatureC * 64, 2),
  0x03e8: 'E000',
  0x03ec: '02FE',
  0x0415: (car) => encodeInteger(car.engineSpeedRpm * 0.18, 2),
  0x0462: (car) => encodeInteger(car.throttleRatio * 32_768, 2),
  0x0466: (car) => encodeInteger((car.manifoldPressureKpa + 1) / 0.0076285, 2),
  0x0542: '0CFF',
  0x054b: '5C',
  0x1e12: '01',
  0x1e14: (car) => encodeInteger(car.throttleRatio * 1000, 2),
  0x1e1c: (car) => encodeInteger((car.oilTemperatureC - 10) * 16, 2),
  0xdd01: readOdometer,
};

export const BODY_VALUES: RecordTable = {
  0x2813: '0300',
  0x2814: '02F8',
  0x2815: '02EE',
  0x2816: '02F2',
  0x4025: '075C',
  0x4027: '02AE',
  0x4028: '3F',
  0x4029: '47',
  0x402a: (car) => encodeInteger((car.voltage - 6) * 20, 1),
  0x402b: (car) => encodeInteger(car.batteryCurrentA + 127, 1),
  0xdd01: readOdometer,
};

export const CLUSTER_VALUES: RecordTable = {
  0x404c: (car) => encodeInteger(car.odometerKm * 10, 3),
};

/** Synthetic mode 06 records: monitor, test, unit, value, minimum, maximum. Cylinder 2 misfires. */
export const MONITOR_RESULTS: RecordTable = {
  0x01: '01 87 10 0042 0000 0190',
  0x21: '21 81 20 0021 0000 00B3',
  0xa2: 'A2 0B 24 0000 0000 FFFF A2 0C 24 0000 0000 FFFF',
  0xa3: 'A3 0B 24 000C 0000 FFFF A3 0C 24 0025 0000 FFFF',
  0xa4: 'A4 0B 24 0000 0000 FFFF A4 0C 24 0000 0000 FFFF',
  0xa5: 'A5 0B 24 0000 0000 FFFF A5 0C 24 0000 0000 FFFF',
  0xa6: 'A6 0B 24 0000 0000 FFFF A6 0C 24 0000 0000 FFFF',
  0xa7: 'A7 0B 24 0000 0000 FFFF A7 0C 24 0000 0000 FFFF',
};
