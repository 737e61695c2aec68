import { bindShortWords } from '@/lib/i18n/bindShortWords';

test.each([
  ['W aucie', 'W\u00a0aucie'],
  ['olej i w skrzyni', 'olej i\u00a0w\u00a0skrzyni'],
])('binds each one-letter word of "%s" to the next word', (text, expected) => {
  expect(bindShortWords(text)).toBe(expected);
});

test('does not treat the letter after a diacritic as a word', () => {
  expect(bindShortWords('koła modułów auta')).toBe('koła modułów auta');
});
