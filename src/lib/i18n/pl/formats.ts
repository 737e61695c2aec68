import type { formats as englishFormats } from '../en/formats';
import type { PolishMessages } from '../messageTypes';

export const formats: PolishMessages<typeof englishFormats> = {
  today: 'dzisiaj',
  yesterday: 'wczoraj',
  justNow: 'przed chwilą',
  minutesAgo: '%{minuteCount} min temu',
  hoursAgo: '%{hourCount} godz. temu',
  daysAgo: '%{dayCount} dni temu',
  rpm: 'obr./min',
  dayUnit: { one: 'dzień', few: 'dni', many: 'dni', other: 'dnia' },
};
