import { createLocalizer } from '@/lib/i18n/localizer';
import { getRegionalUnits, METRIC_UNITS } from '@/lib/units/regionalUnits';

import { VirtualClock } from '../support/virtualClock';

const parseLocalTime = (dateTime: string) => new Date(dateTime).getTime();

const clock = new VirtualClock(parseLocalTime('2027-01-08T12:00'));
const english = createLocalizer({ language: 'en', units: METRIC_UNITS, clock });
const polish = createLocalizer({ language: 'pl', units: METRIC_UNITS, clock });

describe('numbers', () => {
  test('English has a decimal point and groups digits with commas', () => {
    expect(english.formatNumber(84210.5)).toBe('84,210.5');
  });

  test('Polish has a decimal comma and groups digits with spaces', () => {
    expect(polish.formatNumber(84210.5)).toBe('84\u00a0210,5');
  });

  test('fractionDigits keeps trailing zeros', () => {
    expect(english.formatNumber(12, 1)).toBe('12.0');
  });

  test('a negative value that rounds to zero has no sign', () => {
    expect(english.formatNumber(-0.04, 1)).toBe('0.0');
  });
});

describe('measurements', () => {
  test('a no-break space joins the value and the unit', () => {
    expect(polish.formatMeasurement({ value: 12.64, unit: 'V' })).toBe('12,6\u00a0V');
  });

  test('parts are in the preferred unit', () => {
    const british = createLocalizer({ language: 'en', units: getRegionalUnits('GB'), clock });

    expect(british.formatMeasurementParts({ value: 16093.44, unit: 'km' })).toEqual({
      value: '10,000',
      unit: 'mi',
    });
  });

  test('a count has no unit', () => {
    expect(english.formatMeasurement({ value: 7, unit: 'count' })).toBe('7');
  });

  test.each([
    [1, 'dzień'],
    [-1, 'dzień'],
    [142, 'dni'],
  ])('the Polish unit of %d days is "%s"', (value, expectedUnit) => {
    expect(polish.formatMeasurementParts({ value, unit: 'days' }).unit).toBe(expectedUnit);
  });
});

describe('dates', () => {
  test.each([
    ['2027-01-08T09:38', 'today, 09:38'],
    ['2027-01-07T23:59', 'yesterday, 23:59'],
    ['2027-01-03T17:52', '3 Jan, 17:52'],
    ['2026-12-12T08:05', '12 Dec 2026, 08:05'],
  ])('the day and time of %s is "%s"', (dateTime, expectedText) => {
    expect(english.formatDayAndTime(parseLocalTime(dateTime))).toBe(expectedText);
  });

  test('a Polish month is in the genitive after a day', () => {
    expect(polish.formatDay(parseLocalTime('2027-01-02T10:00'))).toBe('sobota, 2 stycznia');
  });

  test.each([
    ['2027-01-08T11:59:30', 'just now'],
    ['2027-01-08T11:57', '3 min ago'],
    ['2027-01-08T09:38', '2 h ago'],
    ['2027-01-07T20:00', 'yesterday'],
    ['2027-01-05T20:00', '3 days ago'],
    ['2026-12-12T08:05', '12 Dec 2026'],
  ])('the relative time of %s is "%s"', (dateTime, expectedText) => {
    expect(english.formatRelativeTime(parseLocalTime(dateTime))).toBe(expectedText);
  });

  test('the relative time of a future date is that date', () => {
    expect(english.formatRelativeTime(parseLocalTime('2027-02-01T10:00'))).toBe('1 Feb');
  });
});

describe('durations', () => {
  test.each([
    [45_000, '45 s'],
    [59_600, '1 min'],
    [3_590_000, '1 h'],
    [3_900_000, '1 h 5 min'],
  ])('%d ms is "%s"', (durationMs, expectedText) => {
    expect(english.formatDuration(durationMs)).toBe(expectedText);
  });

  test('elapsed time has two-digit minutes and seconds', () => {
    expect(english.formatElapsedTime(242_900)).toBe('04:02');
  });
});
