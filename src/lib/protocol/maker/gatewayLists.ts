import { isBitSet, readUnsigned } from '../bytes';
import { MalformedResponseError } from '../errors';

const VAG_BITMAP_LENGTH = 32;

function assertRecordLength(record: Uint8Array, expectedLength: number): void {
  if (record.length !== expectedLength) {
    throw new MalformedResponseError(
      `Gateway list has ${record.length} bytes; expected ${expectedLength}`,
    );
  }
}

/** Node n is bit n % 8 of byte n / 8. Node 0 is always set and is not a module. */
export function decodeVagNodeBitmap(record: Uint8Array): number[] {
  assertRecordLength(record, VAG_BITMAP_LENGTH);
  const nodes = Array.from({ length: VAG_BITMAP_LENGTH * 8 }, (_, node) => node);
  return nodes.filter(
    (node) => node !== 0 && isBitSet(readUnsigned(record, Math.floor(node / 8)), node % 8),
  );
}

/** A two-byte count, then one address byte for each module. */
export function decodeBmwAddressList(record: Uint8Array): number[] {
  assertRecordLength(record, 2 + readUnsigned(record, 0, 2));
  return Array.from(record.subarray(2));
}
