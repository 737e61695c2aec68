import { I18n, useMakePlural as adaptPluralRule } from 'i18n-js';
import { pl as selectPolishPluralForm } from 'make-plural';

import { englishMessages } from './en';
import type { Language, MessagePath } from './messageTypes';
import { polishMessages } from './pl';

export type MessageKey = MessagePath<typeof englishMessages>;

/** Values for the `%{name}` placeholders of a message. `count` also selects the plural form. */
export type MessageValues = Readonly<Record<string, string | number>>;

export type MessageFormatter = (key: MessageKey, values?: MessageValues) => string;

export function createMessageFormatter(language: Language): MessageFormatter {
  const i18n = new I18n({ en: englishMessages, pl: polishMessages }, { locale: language });
  i18n.pluralization.register('pl', adaptPluralRule({ pluralizer: selectPolishPluralForm }));
  return (key, values) => i18n.t(key, values);
}
