// Layouts: roosht3/tpms-relearn.
import { concatBytes, encodeUnsigned, readUnsigned } from '../bytes';
import { MalformedResponseError } from '../errors';
import { formatHex, formatHexNumber } from '../hex';
import { splitRecords } from '../splitRecords';

export const SENSOR_ID_DIGIT_COUNT = 7;

const UNUSED_SLOT_ID = 'FFFFFFF';
export const EMPTY_SENSOR_IDS = ['0000000', UNUSED_SLOT_ID];

const ID_BYTE_COUNT = 4;
const ID_MASK = 0x0fffffff;
const SENSOR_COUNT_SHIFT = 5;
const MIN_SENSOR_COUNT = 4;
const SLOT_COUNT = 5;

/** The size of the main wheel set. Throws `MalformedResponseError` unless it is 4 or 5. */
export function decodeSensorCount(record: Uint8Array): number {
  const sensorCount = readUnsigned(record, 0) >> SENSOR_COUNT_SHIFT;
  if (sensorCount >= MIN_SENSOR_COUNT && sensorCount <= SLOT_COUNT) return sensorCount;
  throw new MalformedResponseError(`sensorCount is ${sensorCount}; expected 4 or 5`);
}

export function decodeSensorId(record: Uint8Array): string {
  if (record.length !== ID_BYTE_COUNT) {
    throw new MalformedResponseError(`record "${formatHex(record)}" is not a 4-byte sensor ID`);
  }
  return formatHexNumber(readUnsigned(record, 0, ID_BYTE_COUNT) & ID_MASK, SENSOR_ID_DIGIT_COUNT);
}

export function encodeSensorIds(sensorIds: readonly string[]): Uint8Array {
  return concatBytes(...sensorIds.map((id) => encodeUnsigned(Number(`0x${id}`), ID_BYTE_COUNT)));
}

export function decodeSensorIds(bytes: Uint8Array): string[] {
  return splitRecords(bytes, ID_BYTE_COUNT).map(decodeSensorId);
}

/** The data of the registration request: the count, then five slots of two zero bytes and an ID. */
export function encodeSensorRegistration(sensorIds: readonly string[]): Uint8Array {
  const slots = Array.from({ length: SLOT_COUNT }, (_, index) =>
    concatBytes([0, 0], encodeSensorIds([sensorIds[index] ?? UNUSED_SLOT_ID])),
  );
  return concatBytes([0, sensorIds.length], ...slots);
}
