// Identifiers and scales: OBDb/Toyota.
import { encodeInteger } from '../../bytes';
import type { RecordTable } from '../../ecu/ecuDefinition';
import { encodeTemperature } from '../obdData';

export const KWP_ENGINE_VALUES: RecordTable = {
  0x28: (car) => encodeInteger(car.odometerKm, 3),
  0x82: (car) => encodeInteger((car.oilTemperatureC - 20 + 40) * 256, 2),
};

export const KWP_BRAKE_VALUES: RecordTable = {
  0x03: (car) => encodeInteger(car.speedKmh / 1.28, 1).repeat(4),
};

export const KWP_METER_VALUES: RecordTable = {
  0x13: (car) => encodeInteger(car.voltage * 10, 1),
  0x29: (car) => encodeInteger(car.fuelLevelPercent * 0.9, 1),
};

export const KWP_TYRE_VALUES: RecordTable = { 0x16: '3A 3A 39 39 00', 0x30: 'B2 B2 B6 B0 00' };

export const UDS_GEARBOX_VALUES: RecordTable = {
  0x0103: (car) => `01 ${encodeInteger(car.odometerKm, 3)}`,
  0x1627: KWP_ENGINE_VALUES[0x82],
};

export const UDS_ENGINE_VALUES: RecordTable = {
  ...UDS_GEARBOX_VALUES,
  0x1002: (car) => encodeInteger(car.voltage / 0.0012207, 2),
  0x106c: '91 49',
  0x15f7: (car) => encodeInteger((car.batteryCurrentA + 125) / 0.0038147, 2),
  0x15f8: '01 FF',
  0x1f5c: (car) => encodeTemperature(car.oilTemperatureC),
};

export const UDS_METER_VALUES: RecordTable = {
  0x1021: KWP_METER_VALUES[0x13],
  0x1022: (car) => encodeInteger(car.fuelLevelPercent * 50, 2),
};

export const UDS_TYRE_VALUES: RecordTable = {
  0x1004: '3A 3A 39 39 00',
  0x1005: '00B1 00B1 00AD 00AE 0000',
  0x2021: '02 01 04 03 00',
};
