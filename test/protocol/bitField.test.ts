import { createBitField, readBitField, replaceBitField } from '@/lib/protocol/bitField';
import { MalformedResponseError } from '@/lib/protocol/errors';
import { parseHex } from '@/lib/protocol/hex';

describe('bit fields', () => {
  const field = createBitField(1, 0x01, 0xc0);

  test('a field that spans two bytes is read with its first byte as the high bits', () => {
    expect(readBitField(parseHex('E0 01 4A'), field)).toBe(5);
  });

  test.each([-1, 8, 1.5])('the value %d does not fit in three bits', (value) => {
    expect(() => replaceBitField(new Uint8Array(3), field, value)).toThrow(RangeError);
  });

  test('a record that ends inside the field is malformed', () => {
    expect(() => replaceBitField(new Uint8Array(2), field, 0)).toThrow(MalformedResponseError);
  });
});
