import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';

import type { Clock } from '../device/clock';
import type { MessageFormatter } from './messageFormatter';
import type { Language } from './messageTypes';

/** Each `timeMs` is Unix time, and is shown in the device's time zone. */
export interface DateFormatters {
  /** "12 Dec 2026" */
  formatDate: (timeMs: number) => string;
  /** "09:38" */
  formatTime: (timeMs: number) => string;
  /** "12 Dec 2026, 09:38", for documents that are read on a later day. */
  formatDateTime: (timeMs: number) => string;
  /** "today, 09:38", "yesterday, 09:38", "3 Jan, 09:38", or with the year when it differs. */
  formatDayAndTime: (timeMs: number) => string;
  /** "today", "yesterday" or "Saturday, 2 January", for section titles. */
  formatDay: (timeMs: number) => string;
  /** "just now", "3 min ago", "2 h ago", "yesterday", "3 days ago", then the date. */
  formatRelativeTime: (timeMs: number) => string;
  /** "45 s", "4 min" or "1 h 5 min" */
  formatDuration: (durationMs: number) => string;
  /** "04:12" */
  formatElapsedTime: (durationMs: number) => string;
}

const DATE_LOCALES = { en: enGB, pl } as const;
const MAX_RELATIVE_DAY_COUNT = 6;

function formatDuration(durationMs: number): string {
  const secondCount = Math.round(Math.max(0, durationMs) / 1000);
  if (secondCount < 60) return `${secondCount} s`;
  const minuteCount = Math.round(secondCount / 60);
  if (minuteCount < 60) return `${minuteCount} min`;
  const hourCount = Math.floor(minuteCount / 60);
  return minuteCount % 60 === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount % 60} min`;
}

function formatElapsedTime(durationMs: number): string {
  const secondCount = Math.floor(Math.max(0, durationMs) / 1000);
  return [Math.floor(secondCount / 60), secondCount % 60]
    .map((count) => String(count).padStart(2, '0'))
    .join(':');
}

export function createDateFormatters(
  language: Language,
  clock: Clock,
  formatMessage: MessageFormatter,
): DateFormatters {
  const formatPattern = (timeMs: number, pattern: string): string =>
    format(timeMs, pattern, { locale: DATE_LOCALES[language] });
  const formatTime = (timeMs: number): string => formatPattern(timeMs, 'HH:mm');

  function formatRelativeDay(timeMs: number, pattern: string): string {
    const nowMs = clock.getTimeMs();
    const dayCount = differenceInCalendarDays(nowMs, timeMs);
    if (dayCount === 0) return formatMessage('formats.today');
    if (dayCount === 1) return formatMessage('formats.yesterday');
    return formatPattern(timeMs, isSameYear(nowMs, timeMs) ? pattern : `${pattern} yyyy`);
  }

  function formatRelativeTime(timeMs: number): string {
    const nowMs = clock.getTimeMs();
    const minuteCount = Math.trunc((nowMs - timeMs) / 60_000);
    const dayCount = differenceInCalendarDays(nowMs, timeMs);
    if (minuteCount < 0 || dayCount > MAX_RELATIVE_DAY_COUNT) {
      return formatRelativeDay(timeMs, 'd MMM');
    }
    if (minuteCount === 0) return formatMessage('formats.justNow');
    if (minuteCount < 60) return formatMessage('formats.minutesAgo', { minuteCount });
    if (dayCount === 0) {
      return formatMessage('formats.hoursAgo', { hourCount: Math.floor(minuteCount / 60) });
    }
    return formatMessage(dayCount === 1 ? 'formats.yesterday' : 'formats.daysAgo', { dayCount });
  }

  return {
    formatDate: (timeMs) => formatPattern(timeMs, 'd MMM yyyy'),
    formatTime,
    formatDateTime: (timeMs) => formatPattern(timeMs, 'd MMM yyyy, HH:mm'),
    formatDayAndTime: (timeMs) => `${formatRelativeDay(timeMs, 'd MMM')}, ${formatTime(timeMs)}`,
    formatDay: (timeMs) => formatRelativeDay(timeMs, 'EEEE, d MMMM'),
    formatRelativeTime,
    formatDuration,
    formatElapsedTime,
  };
}
