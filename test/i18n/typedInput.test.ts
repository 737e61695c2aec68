import { matchesSearchQuery, normalizeSearchText } from '@/lib/i18n/normalizeSearchText';
import { parseDecimal } from '@/lib/i18n/parseDecimal';

test.each([
  ['  ŠKODA   Octavia ', 'skoda octavia'],
  ['ZAŻÓŁĆ gęślą jaźń', 'zazolc gesla jazn'],
])('"%s" is normalized to "%s"', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test('a query matches its words in any order', () => {
  expect(matchesSearchQuery('Światła do jazdy dziennej', 'dzienne swiatla')).toBe(true);
});

test('a query does not match when one of its words is missing', () => {
  expect(matchesSearchQuery('Lap timer', 'lap lights')).toBe(false);
});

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
