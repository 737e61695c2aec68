import { readUnsigned } from './bytes';

const INTEGER_FORMATS = {
  u8: { byteCount: 1, isSigned: false, isLittleEndian: false },
  s8: { byteCount: 1, isSigned: true, isLittleEndian: false },
  u16: { byteCount: 2, isSigned: false, isLittleEndian: false },
  s16: { byteCount: 2, isSigned: true, isLittleEndian: false },
  s16le: { byteCount: 2, isSigned: true, isLittleEndian: true },
  u24: { byteCount: 3, isSigned: false, isLittleEndian: false },
  u32: { byteCount: 4, isSigned: false, isLittleEndian: false },
  s32: { byteCount: 4, isSigned: true, isLittleEndian: false },
  u32le: { byteCount: 4, isSigned: false, isLittleEndian: true },
} as const;

/** Rounding to millionths removes floating-point error, which would put 255 × 100/255 above 100. */
const ROUNDING_FACTOR = 1e6;

export type IntegerFormat = keyof typeof INTEGER_FORMATS;

/** Holds when `record[byteOffset] & mask` equals `value`. */
export interface ByteCondition {
  byteOffset: number;
  mask: number;
  value: number;
}

/** Locates one number in a record, the response bytes after the identifier. */
export interface SignalLayout {
  format: IntegerFormat;
  byteOffset: number;
  /** The value is `raw * scale + offset`. */
  scale: number;
  offset: number;
  /** The record lengths that have this layout. */
  lengths: readonly number[];
  /** Accepts any record that contains the field. `lengths` is then only the usual length. */
  isLengthVariable?: boolean;
  /** Selects bits of the raw value, without shifting them. */
  bitMask?: number;
  /** Raw values that mean "no reading" although they scale to a plausible value. */
  sentinels?: readonly number[];
  /** Support bits, unit flags and item numbers that the record must have. */
  conditions?: readonly ByteCondition[];
}

export interface Signal {
  layouts: readonly SignalLayout[];
  min: number;
  max: number;
  /** Every raw value but zero decodes to 1. */
  isFlag?: boolean;
}

export interface SignalValue {
  value: number;
  /** The change in `value` for one step of the raw value. */
  resolution: number;
}

export function getByteCount(format: IntegerFormat): number {
  return INTEGER_FORMATS[format].byteCount;
}

function matchesLayout(record: Uint8Array, layout: SignalLayout): boolean {
  const { byteOffset, format, lengths, isLengthVariable = false, conditions = [] } = layout;
  return (
    byteOffset + getByteCount(format) <= record.length &&
    (isLengthVariable || lengths.includes(record.length)) &&
    conditions.every(
      (condition) => ((record[condition.byteOffset] ?? 0) & condition.mask) === condition.value,
    )
  );
}

function readRawValue(record: Uint8Array, { format, byteOffset, bitMask }: SignalLayout): number {
  const { byteCount, isSigned, isLittleEndian } = INTEGER_FORMATS[format];
  const field = record.slice(byteOffset, byteOffset + byteCount);
  const unsigned = readUnsigned(isLittleEndian ? field.reverse() : field, 0, byteCount);
  if (bitMask !== undefined) return unsigned & bitMask;
  const modulus = 256 ** byteCount;
  return isSigned && unsigned >= modulus / 2 ? unsigned - modulus : unsigned;
}

function decodeLayout(
  record: Uint8Array,
  layout: SignalLayout,
  signal: Signal,
): SignalValue | null {
  if (!matchesLayout(record, layout)) return null;
  const rawValue = readRawValue(record, layout);
  if (layout.sentinels?.includes(rawValue)) return null;
  const scaledValue = signal.isFlag
    ? Number(rawValue !== 0)
    : rawValue * layout.scale + layout.offset;
  const value = Math.round(scaledValue * ROUNDING_FACTOR) / ROUNDING_FACTOR;
  return value >= signal.min && value <= signal.max
    ? { value, resolution: Math.abs(layout.scale) }
    : null;
}

/** Returns null unless `record` gives a plausible value, and the same one in every layout that fits. */
export function decodeSignal(signal: Signal, record: Uint8Array): SignalValue | null {
  const [first, ...others] = signal.layouts.flatMap(
    (layout) => decodeLayout(record, layout, signal) ?? [],
  );
  return first && others.every(({ value }) => value === first.value) ? first : null;
}
