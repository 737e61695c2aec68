import { convertMeasurement, type DisplayUnit } from '../units/convertMeasurement';
import type { Measurement, UnitPreferences } from '../units/measurement';
import type { MessageFormatter } from './messageFormatter';
import type { Language } from './messageTypes';

export interface MeasurementParts {
  value: string;
  /** Empty for counts and ratios. */
  unit: string;
}

export interface NumberFormatters {
  /** "84,210" or "12,6". Without `fractionDigits`, up to two decimals are shown. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** "12.6 V" in the preferred unit. `fractionDigits` defaults to what is usual for that unit. */
  formatMeasurement: (measurement: Measurement, fractionDigits?: number) => string;
  formatMeasurementParts: (measurement: Measurement, fractionDigits?: number) => MeasurementParts;
}

/** Shown instead of a value that the car has not reported. */
export const MISSING_VALUE_TEXT = '–';

const LOCALE_TAGS: Readonly<Record<Language, string>> = { en: 'en-GB', pl: 'pl-PL' };

const NO_BREAK_SPACE = '\u00a0';

/** Units that are not listed are shown as integers. */
const UNIT_FRACTION_DIGITS: Readonly<Partial<Record<DisplayUnit, number>>> = {
  bar: 2,
  ratio: 2,
  psi: 1,
  V: 1,
  A: 1,
  mΩ: 1,
  '°': 1,
  g: 1,
  'g/s': 1,
  l: 1,
  'l/h': 1,
  mm: 1,
  ms: 1,
};

function createNumberFormatter(language: Language): NumberFormatters['formatNumber'] {
  // Intl.NumberFormat is slow to construct, and live data formats many values per second.
  const formatCache = new Map<number | undefined, Intl.NumberFormat>();
  return (value, fractionDigits) => {
    const maximumFractionDigits = fractionDigits ?? 2;
    const numberFormat =
      formatCache.get(fractionDigits) ??
      new Intl.NumberFormat(LOCALE_TAGS[language], {
        minimumFractionDigits: fractionDigits ?? 0,
        maximumFractionDigits,
      });
    formatCache.set(fractionDigits, numberFormat);
    // Intl formats a small negative value as "-0".
    const roundsToZero = Number(value.toFixed(maximumFractionDigits)) === 0;
    return numberFormat.format(roundsToZero ? 0 : value);
  };
}

export function createNumberFormatters(
  language: Language,
  units: UnitPreferences,
  formatMessage: MessageFormatter,
): NumberFormatters {
  const formatNumber = createNumberFormatter(language);

  function formatUnit(unit: DisplayUnit, value: number): string {
    if (unit === 'count' || unit === 'ratio') return '';
    if (unit === 'rpm') return formatMessage('formats.rpm');
    if (unit !== 'days') return unit;
    return formatMessage('formats.dayUnit', { count: Math.round(Math.abs(value)) });
  }

  function formatMeasurementParts(
    measurement: Measurement,
    fractionDigits?: number,
  ): MeasurementParts {
    const { value, unit } = convertMeasurement(measurement, units);
    return {
      value: formatNumber(value, fractionDigits ?? UNIT_FRACTION_DIGITS[unit] ?? 0),
      unit: formatUnit(unit, value),
    };
  }

  function formatMeasurement(measurement: Measurement, fractionDigits?: number): string {
    const { value, unit } = formatMeasurementParts(measurement, fractionDigits);
    return unit === '' || unit === '°' ? value + unit : value + NO_BREAK_SPACE + unit;
  }

  return { formatNumber, formatMeasurement, formatMeasurementParts };
}
