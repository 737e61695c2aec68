// Identifiers and scales: OBDb/Volkswagen and megtomek/vag-dpf-monitor.
import { encodeInteger } from '../../bytes';
import type { RecordTable, RecordValue } from '../../ecu/ecuDefinition';

const encodeKelvin = (celsius: number): string => encodeInteger((celsius + 273.1) * 10, 2);

const readWheelSpeed: RecordValue = (car) =>
  `${encodeInteger(car.speedKmh * 10, 2)} 80 00 00 00 00 00 00 00 00`;

export const DIESEL_ENGINE_VALUES: RecordTable = {
  0x1044: (car) => encodeKelvin(car.exhaustTemperatureC - 12),
  0x114e: (car) => encodeInteger(car.sootMassGrams * 37.53, 2),
  0x114f: (car) => encodeInteger(car.sootMassGrams * 100, 2),
  0x1156: (car) => encodeInteger(car.distanceSinceRegenerationKm * 1000, 4),
  0x11b2: (car) => encodeKelvin(car.exhaustTemperatureC),
  0x11bd: (car) => encodeKelvin(car.oilTemperatureC),
  0x14f5: (car) => encodeInteger(car.airFlowGramsPerSecond * 0.9, 2),
  0x295a: (car) => encodeInteger(car.odometerKm, 3),
};

export const GEARBOX_VALUES: RecordTable = {
  0x2104: (car) => `${encodeInteger(car.oilTemperatureC - 14, 1)} 00`,
  0x3841: (car) => encodeInteger((car.odometerKm - 1) * 10, 4),
};

export const BRAKE_VALUES: RecordTable = {
  0x1800: readWheelSpeed,
  0x1801: readWheelSpeed,
  0x1802: readWheelSpeed,
  0x1803: readWheelSpeed,
  0x180e: (car) => `80 ${encodeInteger(car.odometerKm - 140, 3)}`,
};

export const GATEWAY_VALUES: RecordTable = {
  0x2a07: (car) => encodeInteger((car.voltage - 4) * 1000, 2),
  0x2a09: (car) => encodeInteger(car.batteryCurrentA * 1000, 4),
  0x2a0b: '3E',
  0x2a0c: '52',
  0x2a0e: '23',
  0x2a0f: '30',
  0x2a10: '22',
};

export const CLUSTER_VALUES: RecordTable = {
  0x1014: (car) => encodeInteger((car.ambientTemperatureC + 50) * 2, 1),
  0x202f: (car) => encodeInteger(car.oilTemperatureC + 58, 1),
  0x2203: (car) => encodeInteger(car.odometerKm, 3),
  0x22b8: (car) => encodeInteger(car.odometerKm * 1000 - 472, 4),
  0x22d1: (car) => encodeInteger(car.engineSpeedRpm * 4, 2),
};

/** Crash counts: front, driver side, passenger side, rear and rollover. */
export const AIRBAG_VALUES: RecordTable = {
  0x2353: '00',
  0x2354: '00',
  0x2355: '00',
  0x2356: '00',
  0x2357: '00',
};
