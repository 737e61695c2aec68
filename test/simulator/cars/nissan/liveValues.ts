// Identifiers and scales: the Nissan repositories of OBDb and balrog-kun/nissan-qashqai-can-info.
import { encodeInteger } from '../../bytes';
import type { RecordTable, RecordValue } from '../../ecu/ecuDefinition';

const readSupplyVoltage: RecordValue = (car) => encodeInteger(car.voltage / 0.08, 1);
const readWheelSpeed: RecordValue = (car) => encodeInteger(car.speedKmh, 1);
const readPreciseWheelSpeed: RecordValue = (car) => encodeInteger(car.speedKmh * 100, 2);

export const ENGINE_VALUES: RecordTable = {
  0x1103: readSupplyVoltage,
  0x111f: (car) => encodeInteger(car.oilTemperatureC + 50, 1),
};

export const QASHQAI_ENGINE_VALUES: RecordTable = {
  0x2005: (car) => encodeInteger(car.voltage * 100, 2),
  0x2006: (car) => encodeInteger(car.odometerKm, 3),
};

export const BRAKE_VALUES: RecordTable = {
  0x1102: readWheelSpeed,
  0x1103: readWheelSpeed,
  0x1104: readWheelSpeed,
  0x1105: readWheelSpeed,
  0x1208: 'FF FF',
};

export const BRAKE_29_BIT_VALUES: RecordTable = {
  0x4b00: readPreciseWheelSpeed,
  0x4b01: readPreciseWheelSpeed,
  0x4b02: readPreciseWheelSpeed,
  0x4b03: readPreciseWheelSpeed,
};

export const GEARBOX_29_BIT_VALUES: RecordTable = {
  0x2170: (car) =>
    '00'.repeat(29) + encodeInteger(car.oilTemperatureC - 20 + 40, 1) + '00'.repeat(34),
};

/** Local identifiers. Only the odometer's offset is sourced; the other bytes are zero. */
export const EARLY_METER_VALUES: RecordTable = {
  0x01: (car) => '00'.repeat(7) + encodeInteger(car.odometerKm, 3) + '00'.repeat(12),
};

export const METER_VALUES: RecordTable = {
  0x0e01: (car) => encodeInteger(car.odometerKm, 3),
  0x0e25: '8C',
  0x0e26: '90',
  0x0e27: '8F',
  0x0e28: '8F',
};

export const TYRE_VALUES: RecordTable = { 0x0201: '90', 0x0202: '8C', 0x0203: '8F', 0x0204: '8F' };

export const LEAF_CONTROLLER_VALUES: RecordTable = { 0x1103: readSupplyVoltage, 0x1183: 'FF 56' };

/** Local identifiers. The state of health is 95.71 %. */
export const LEAF_BATTERY_VALUES: RecordTable = { 0x61: '00 00 25 63' };
