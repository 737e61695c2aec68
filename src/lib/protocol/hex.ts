/** Parses hex digits such as `22 F1 90`. Whitespace is ignored. */
export function parseHex(hex: string): Uint8Array {
  const digits = hex.replace(/\s/g, '');
  if (!/^([0-9a-f]{2})*$/i.test(digits)) {
    throw new SyntaxError(`hex "${hex}" is not a sequence of two-digit hexadecimal bytes`);
  }
  return Uint8Array.from(digits.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

/** Formats `value` as upper-case hex, zero-padded to `digitCount` digits. */
export function formatHexNumber(value: number, digitCount = 2): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

/** Formats `bytes` as upper-case hex, such as `22F190`. */
export function formatHex(bytes: Uint8Array, separator = ''): string {
  return Array.from(bytes, (byte) => formatHexNumber(byte)).join(separator);
}
