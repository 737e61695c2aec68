import { readUnsigned } from './bytes';
import { MalformedResponseError } from './errors';
import { formatHex, formatHexNumber } from './hex';

/** Throws `MalformedResponseError` when the last record in `data` is incomplete. */
export function splitRecords(data: Uint8Array, recordLength: number): Uint8Array[] {
  if (data.length % recordLength !== 0) {
    throw new MalformedResponseError(
      `data "${formatHex(data)}" is not a sequence of ${recordLength}-byte records`,
    );
  }
  return Array.from({ length: data.length / recordLength }, (_, index) =>
    data.subarray(index * recordLength, (index + 1) * recordLength),
  );
}

/** Splits `data` that starts with a record count. Only zero padding may follow the records. */
export function splitCountedRecords(data: Uint8Array, recordLength: number): Uint8Array[] {
  const recordCount = readUnsigned(data, 0);
  const endOffset = 1 + recordCount * recordLength;
  if (data.length < endOffset || data.subarray(endOffset).some((byte) => byte !== 0)) {
    throw new MalformedResponseError(
      `data "${formatHex(data)}" does not hold ${recordCount} records of ${recordLength} bytes`,
    );
  }
  return splitRecords(data.subarray(1, endOffset), recordLength);
}

/**
 * Splits `data`, a sequence of identifiers each followed by its record, by `recordLengths`.
 * Throws `MalformedResponseError` unless the lengths account for every byte.
 */
export function splitIdentifiedRecords(
  data: Uint8Array,
  identifierLength: number,
  recordLengths: ReadonlyMap<number, number>,
): Map<number, Uint8Array> {
  const records = new Map<number, Uint8Array>();
  let offset = 0;
  while (offset < data.length) {
    const identifier = readUnsigned(data, offset, identifierLength);
    const recordStart = offset + identifierLength;
    offset = recordStart + (recordLengths.get(identifier) ?? Infinity);
    if (offset > data.length || records.has(identifier)) {
      throw new MalformedResponseError(
        `Record ${formatHexNumber(identifier)} in "${formatHex(data)}" is unexpected or truncated`,
      );
    }
    records.set(identifier, data.slice(recordStart, offset));
  }
  return records;
}
