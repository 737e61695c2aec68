import { MalformedResponseError } from './errors';
import { formatHex } from './hex';

export function concatBytes(...parts: readonly ArrayLike<number>[]): Uint8Array {
  return Uint8Array.from(parts.flatMap((part) => Array.from(part)));
}

export function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  return left.length === right.length && left.every((byte, index) => byte === right[index]);
}

/** Reads a big-endian integer. Throws `MalformedResponseError` when `bytes` is too short. */
export function readUnsigned(bytes: Uint8Array, offset: number, byteCount = 1): number {
  if (offset + byteCount > bytes.length) {
    throw new MalformedResponseError(
      `Expected ${byteCount} bytes at offset ${offset} of "${formatHex(bytes)}"`,
    );
  }
  return bytes.subarray(offset, offset + byteCount).reduce((value, byte) => value * 256 + byte, 0);
}

/** Encodes `value` as a big-endian integer of `byteCount` bytes. */
export function encodeUnsigned(value: number, byteCount: number): Uint8Array {
  if (!Number.isInteger(value) || value < 0 || value >= 256 ** byteCount) {
    throw new RangeError(`value ${value} is not an unsigned integer of ${byteCount} bytes`);
  }
  return Uint8Array.from(
    { length: byteCount },
    (_, index) => Math.floor(value / 256 ** (byteCount - 1 - index)) % 256,
  );
}

/** Returns `bitCount` bits of `value` from bit `lowestBit` up. Unlike `>>`, it works beyond 32 bits. */
export function extractBits(value: number, lowestBit: number, bitCount: number): number {
  return Math.floor(value / 2 ** lowestBit) % 2 ** bitCount;
}

/** Bit 0 is the least significant one. */
export function isBitSet(value: number, bitIndex: number): boolean {
  return extractBits(value, bitIndex, 1) === 1;
}

/** The sum of `bytes` modulo 256. */
export function calculateByteSum(bytes: Uint8Array): number {
  return bytes.reduce((sum, byte) => sum + byte, 0) % 256;
}

/** Decodes a fixed-width ASCII field, without its padding (spaces, NUL or FF). */
export function decodeAscii(bytes: Uint8Array): string {
  const printableBytes = bytes.filter((byte) => byte >= 0x20 && byte <= 0x7e);
  return String.fromCharCode(...printableBytes).trim();
}
