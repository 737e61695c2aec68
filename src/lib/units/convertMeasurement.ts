import type { Measurement, Unit, UnitPreferences } from './measurement';

export type DisplayUnit = Unit | 'mi' | 'mph' | '°F' | 'bar' | 'psi';

interface DisplayMeasurement {
  value: number;
  unit: DisplayUnit;
}

export const KILOMETRES_PER_MILE = 1.609344;

const KILOPASCALS_PER_UNIT = { kPa: 1, bar: 100, psi: 6.894757 } as const;

/** Converts to the preferred unit. hPa is kept: it measures differences too small for bar or psi. */
export function convertMeasurement(
  { value, unit }: Measurement,
  units: UnitPreferences,
): DisplayMeasurement {
  if (units.distance === 'mi' && (unit === 'km' || unit === 'km/h')) {
    return { value: value / KILOMETRES_PER_MILE, unit: unit === 'km' ? 'mi' : 'mph' };
  }
  if (units.temperature === '°F' && unit === '°C') return { value: value * 1.8 + 32, unit: '°F' };
  if (unit === 'kPa') {
    return { value: value / KILOPASCALS_PER_UNIT[units.pressure], unit: units.pressure };
  }
  return { value, unit };
}
