import { MalformedResponseError } from '@/lib/protocol/errors';
import { formatHex, parseHex } from '@/lib/protocol/hex';
import { computeLoginKey, encodeProgrammingDate } from '@/lib/protocol/maker/vagCoding';

describe('VAG coding', () => {
  test('the login key wraps at 2^32', () => {
    expect(formatHex(computeLoginKey(parseHex('FFFFFFFF'), 20103))).toBe('00004E86');
  });

  test('a seed of another length gives no key', () => {
    expect(() => computeLoginKey(parseHex('1234567890'), 20103)).toThrow(MalformedResponseError);
  });

  test('the programming date is BCD', () => {
    expect(formatHex(encodeProgrammingDate(new Date(2027, 11, 31).getTime()))).toBe('271231');
  });
});
