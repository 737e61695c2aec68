/** The simulator has its own byte helpers, so that a mistake in the app's cannot confirm itself. */
export type Bytes = readonly number[];

export function parseBytes(hex: string): number[] {
  const digits = hex.replaceAll(' ', '');
  if (!/^([0-9A-F]{2})*$/i.test(digits)) throw new Error(`hex is not whole bytes: "${hex}"`);
  return (digits.match(/../g) ?? []).map((pair) => parseInt(pair, 16));
}

export function formatDigits(value: number, digitCount: number): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

export function formatBytes(bytes: Bytes, separator = ''): string {
  return bytes.map((byte) => formatDigits(byte, 2)).join(separator);
}

/** Rounds `value` and returns it as big-endian hex, in two's complement when negative. */
export function encodeInteger(value: number, byteCount: number): string {
  const modulus = 256 ** byteCount;
  return formatDigits(((Math.round(value) % modulus) + modulus) % modulus, byteCount * 2);
}

export function decodeInteger(bytes: Bytes): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Returns `text` as ASCII hex, filled to `byteCount` with `padding`. */
export function encodeText(text: string, byteCount = text.length, padding = ' '): string {
  const paddedText = text.padEnd(byteCount, padding);
  return formatBytes(Array.from(paddedText, (character) => character.charCodeAt(0)));
}

export function padBytes(bytes: Bytes, byteCount: number, padding = 0): number[] {
  return Array.from({ length: byteCount }, (_, index) => bytes[index] ?? padding);
}

export function splitBytes(bytes: Bytes, chunkSize: number): number[][] {
  return Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, index) =>
    bytes.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
