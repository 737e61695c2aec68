import { matchesSearchQuery, normalizeSearchText } from '@/lib/i18n/normalizeSearchText';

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
