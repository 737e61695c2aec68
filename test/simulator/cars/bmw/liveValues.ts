// Identifiers and scales: OBDb/BMW-5-Series, kmalinich/dieslg8 and rabiiie/BMW-OBD.
import { decodeInteger, encodeInteger, splitBytes } from '../../bytes';
import type { RecordTable, RecordValue, ServiceHandler } from '../../ecu/ecuDefinition';
import { RecordStore } from '../../ecu/recordStore';
import { ResponseCode } from '../../ecu/responseCodes';

const MEASUREMENT_BLOCK = 0x10;
/** 2.15 bar, with a target of 2.375 bar. Records are padded with zeros to their recorded length. */
const TYRE_RECORD = '0000000000 0866 39 0947' + '00'.repeat(14);

const readOdometer = (({ odometerKm }) => encodeInteger(odometerKm, 4)) satisfies RecordValue;

const E_SERIES_MEASUREMENTS: RecordTable = {
  0x01f4: (car) => encodeInteger((car.manifoldPressureKpa * 10 + 10) / 0.091554, 2),
  0x03ea: (car) => encodeInteger(car.sootMassGrams / 0.015259, 2),
  0x03eb: (car) => encodeInteger(car.distanceSinceRegenerationKm * 1000, 4),
  0x0547: (car) => encodeInteger((car.coolantTemperatureC + 100) * 100, 2),
  0x0641: (car) => encodeInteger((280 + 1200 * car.throttleRatio) / 0.045777, 2),
  0x076d: (car) => encodeInteger((car.manifoldPressureKpa * 10) / 0.091554, 2),
  0x0c1c: encodeInteger(1010 / 0.030518, 2),
  0x1881: (car) => encodeInteger(car.engineSpeedRpm * 2, 2),
};

/** `2C 10 <identifier>...` of the E-series diesel ECU. The identifiers are not echoed. */
export const readMeasurements: ServiceHandler = ([block, ...identifiers], ecu) => {
  const store = new RecordStore(ecu, E_SERIES_MEASUREMENTS);
  const values = splitBytes(identifiers, 2).map((bytes) => store.getHex(decodeInteger(bytes)));
  if (block !== MEASUREMENT_BLOCK || values.includes(null)) {
    return ResponseCode.subFunctionNotSupported;
  }
  return encodeInteger(block, 1) + values.join('');
};

export const E_SERIES_CLUSTER_VALUES: RecordTable = { 0x0b: readOdometer };

export const ENGINE_VALUES: RecordTable = {
  0x402b: (car) =>
    '00DC' +
    encodeInteger((car.voltage - 6) * 4000, 2) +
    encodeInteger((car.batteryCurrentA + 200) / 0.08, 2) +
    '00'.repeat(22),
  0x40a9: '5A 00 5A' + '00'.repeat(6),
  0x40ad: '5200 5300 5100 5400 5500 5300' + '00'.repeat(14),
  0x4425: (car) => encodeInteger(car.oilTemperatureC * 10, 2),
  0x558e: readOdometer,
  0x586f: (car) => encodeInteger(car.engineSpeedRpm * 1.6, 2),
  0x59a2: '3683',
};

export const GEARBOX_VALUES: RecordTable = {
  0xda12: (car) => encodeInteger(car.oilTemperatureC - 12 + 48, 2),
  0xda23: (car) => encodeInteger(Math.floor(car.odometerKm / 8), 4),
  0xda25: (car) => encodeInteger(car.oilTemperatureC + 48, 2),
};

export const BRAKE_VALUES: RecordTable = {
  0xdbe4: (car) => encodeInteger(car.speedKmh * 100, 2).repeat(4) + '00'.repeat(11),
  0xdc98: TYRE_RECORD,
  0xdc99: TYRE_RECORD,
  0xdc9a: TYRE_RECORD,
  0xdc9b: TYRE_RECORD,
};

export const BODY_VALUES: RecordTable = { 0x1700: readOdometer };

export const CLUSTER_VALUES: RecordTable = {
  0xd107: (car) => encodeInteger(car.speedKmh * 10, 2),
  0xd10d: (car) => readOdometer(car).repeat(2),
  0xd112: (car) => encodeInteger((car.ambientTemperatureC + 40) * 2, 1),
};
