import { readUnsigned } from './bytes';
import { MalformedResponseError } from './errors';
import { formatHex, formatHexNumber } from './hex';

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
