import fc from 'fast-check';

import { STANDARD_PARAMETERS } from '@/lib/catalog/obd/parameters';
import { PARAMETERS_BY_FAMILY } from '@/lib/catalog/liveData/parameters';
import { QUANTITIES } from '@/lib/catalog/liveData/quantities';
import { parseHex } from '@/lib/protocol/hex';
import { decodeSignal, type SignalLayout } from '@/lib/protocol/signal';

import { PROPERTY_PARAMETERS } from '../support/propertyParameters';

const WORD: SignalLayout = { format: 'u16', byteOffset: 0, scale: 1, offset: 0, lengths: [2] };

function decodeValue(hex: string, ...layoutOverrides: Partial<SignalLayout>[]) {
  const layouts = layoutOverrides.map((overrides) => ({ ...WORD, ...overrides }));
  return decodeSignal({ layouts, min: -1000, max: 1000 }, parseHex(hex))?.value ?? null;
}

test('applies the scale before the offset', () => {
  expect(decodeValue('0DEE', { scale: 0.1, offset: -273.1 })).toBe(83.5);
});

test.each<[string, string, Partial<SignalLayout>]>([
  ['a record of another length', '000100', {}],
  ['a variable record that ends inside the field', '01', { isLengthVariable: true }],
  ['a value out of range', '03E9', {}],
  ['a sentinel', '00FF', { sentinels: [0xff] }],
  [
    'a field whose support bit is clear',
    '0105',
    { conditions: [{ byteOffset: 0, mask: 2, value: 2 }] },
  ],
])('gives no value for %s', (_, hex, layout) => {
  expect(decodeValue(hex, layout)).toBeNull();
});

test('uses the only layout that gives a plausible value', () => {
  expect(decodeValue('2000', {}, { format: 's16le' })).toBe(32);
});

test('gives no value when two plausible layouts disagree', () => {
  expect(decodeValue('0102', {}, { format: 's16le' })).toBeNull();
});

test('reads every integer format as DataView does', () => {
  const arbitraryRecord = fc.uint8Array({ minLength: 6, maxLength: 6 });
  const property = fc.property(arbitraryRecord, fc.nat(2), (record, byteOffset) => {
    const view = new DataView(record.buffer);
    const expectedValues: [SignalLayout['format'], number][] = [
      ['u8', view.getUint8(byteOffset)],
      ['s8', view.getInt8(byteOffset)],
      ['u16', view.getUint16(byteOffset)],
      ['s16', view.getInt16(byteOffset)],
      ['s16le', view.getInt16(byteOffset, true)],
      ['u24', view.getUint32(byteOffset) >>> 8],
      ['u32', view.getUint32(byteOffset)],
      ['s32', view.getInt32(byteOffset)],
      ['u32le', view.getUint32(byteOffset, true)],
    ];
    for (const [format, expected] of expectedValues) {
      const layouts = [{ ...WORD, format, byteOffset, lengths: [6] }];
      expect(decodeSignal({ layouts, min: -Infinity, max: Infinity }, record)?.value).toBe(
        expected,
      );
    }
  });
  fc.assert(property, PROPERTY_PARAMETERS);
});

describe('for any bytes and every catalog definition', () => {
  const signals = [...STANDARD_PARAMETERS, ...Object.values(PARAMETERS_BY_FAMILY).flat()].map(
    (definition) => ({ ...QUANTITIES[definition.quantity], layouts: [definition] }),
  );
  const arbitraryRecord = fc.uint8Array({ maxLength: 30, size: 'max' });

  test('the result is no value or a value in range', () => {
    const property = fc.property(arbitraryRecord, (record) =>
      signals.every((signal) => {
        const value = decodeSignal(signal, record)?.value ?? signal.min;
        return value >= signal.min && value <= signal.max;
      }),
    );
    fc.assert(property, PROPERTY_PARAMETERS);
  });

  test('decoding leaves the record unchanged', () => {
    const property = fc.property(arbitraryRecord, (record) => {
      const copy = record.slice();
      for (const signal of signals) decodeSignal(signal, copy);
      expect(copy).toEqual(record);
    });
    fc.assert(property, PROPERTY_PARAMETERS);
  });
});
