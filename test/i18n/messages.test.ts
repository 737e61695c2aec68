import { englishMessages } from '@/lib/i18n/en';
import { createMessageFormatter } from '@/lib/i18n/messageFormatter';
import { polishMessages } from '@/lib/i18n/pl';

/** Each message's dotted key and text. The forms of a plural are joined into one text. */
function listMessages(tree: object, keyPrefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(
    ([name, node]: [string, string | object]): [string, string][] => {
      const key = keyPrefix + name;
      if (typeof node === 'string') return [[key, node]];
      const entries = listMessages(node, `${key}.`);
      const isPlural = 'one' in node && 'other' in node;
      return isPlural ? [[key, entries.map(([, text]) => text).join(' ')]] : entries;
    },
  );
}

function getPlaceholdersByKey(tree: object) {
  return Object.fromEntries(
    listMessages(tree).map(([key, text]) => [key, new Set(text.match(/%\{\w+\}/g))]),
  );
}

const allMessages = [...listMessages(englishMessages), ...listMessages(polishMessages)];

test('each message has the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey(polishMessages)).toEqual(getPlaceholdersByKey(englishMessages));
});

test('no message is empty', () => {
  expect(allMessages.filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('no placeholder has the name of an i18n-js option', () => {
  const reservedPlaceholder = /%\{(scope|locale|defaults|defaultValue)\}/;

  expect(allMessages.filter(([, text]) => reservedPlaceholder.test(text))).toEqual([]);
});

test.each([
  [0, '0 usterek'],
  [1, '1 usterka'],
  [2, '2 usterki'],
  [5, '5 usterek'],
  [12, '12 usterek'],
  [22, '22 usterki'],
])('the Polish plural for %d is "%s"', (count, expectedText) => {
  expect(createMessageFormatter('pl')('garage.scan.faults', { count })).toBe(expectedText);
});
