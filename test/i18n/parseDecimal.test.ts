import { parseDecimal } from '@/lib/i18n/parseDecimal';

test.each([
  ['12.5', 12.5],
  [' 12,5 ', 12.5],
  ['15 000', 15000],
  ['-,5', -0.5],
])('"%s" is parsed as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['', ',', '1,2,3', '1e3', '0x10', '70 Ah'])('"%s" is not a decimal number', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
