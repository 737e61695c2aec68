import type { Clock } from '../device/clock';
import type { UnitPreferences } from '../units/measurement';
import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { createMessageFormatter, type MessageFormatter } from './messageFormatter';
import type { Language } from './messageTypes';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';

export interface Localizer extends NumberFormatters, DateFormatters {
  language: Language;
  units: UnitPreferences;
  formatMessage: MessageFormatter;
}

interface LocalizerOptions {
  language: Language;
  units: UnitPreferences;
  clock: Clock;
}

export function createLocalizer({ language, units, clock }: LocalizerOptions): Localizer {
  const formatMessage = createMessageFormatter(language);
  return {
    language,
    units,
    formatMessage,
    ...createNumberFormatters(language, units, formatMessage),
    ...createDateFormatters(language, clock, formatMessage),
  };
}
