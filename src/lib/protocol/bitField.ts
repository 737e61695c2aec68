import { isBitSet, readUnsigned } from './bytes';

const BITS_FROM_HIGHEST = [0x80, 0x40, 0x20, 0x10, 0x08, 0x04, 0x02, 0x01];

/** Bits of a record. `masks` has one mask for the byte at `byteIndex` and each byte after it. */
export interface BitField {
  byteIndex: number;
  masks: readonly number[];
}

export function createBitField(byteIndex: number, ...masks: readonly number[]): BitField {
  return { byteIndex, masks };
}

/** The bits of `field`, the most significant first. */
function listBits({ byteIndex, masks }: BitField): { offset: number; bit: number }[] {
  return masks.flatMap((mask, index) =>
    BITS_FROM_HIGHEST.filter((bit) => mask & bit).map((bit) => ({
      offset: byteIndex + index,
      bit,
    })),
  );
}

/** Returns the bits of `field` shifted to bit 0. */
export function readBitField(bytes: Uint8Array, field: BitField): number {
  return listBits(field).reduce(
    (value, { offset, bit }) => value * 2 + (readUnsigned(bytes, offset) & bit ? 1 : 0),
    0,
  );
}

/** Returns a copy of `bytes` in which `field` holds `value`. */
export function replaceBitField(bytes: Uint8Array, field: BitField, value: number): Uint8Array {
  const bitsFromLowest = listBits(field).reverse();
  if (!Number.isInteger(value) || value < 0 || value >= 2 ** bitsFromLowest.length) {
    throw new RangeError(`value ${value} does not fit in ${bitsFromLowest.length} bits`);
  }
  const newBytes = bytes.slice();
  bitsFromLowest.forEach(({ offset, bit }, bitIndex) => {
    const byte = readUnsigned(newBytes, offset);
    newBytes[offset] = isBitSet(value, bitIndex) ? byte | bit : byte & ~bit;
  });
  return newBytes;
}

/** Returns a copy of `destination` in which `field` has the value that it has in `source`. */
export function copyBitField(
  source: Uint8Array,
  destination: Uint8Array,
  field: BitField,
): Uint8Array {
  return replaceBitField(destination, field, readBitField(source, field));
}
