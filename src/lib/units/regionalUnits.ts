import type { UnitPreferences } from './measurement';

export const METRIC_UNITS: UnitPreferences = { distance: 'km', temperature: '°C', pressure: 'bar' };

const NON_METRIC_REGIONS: Readonly<Record<string, UnitPreferences>> = {
  US: { distance: 'mi', temperature: '°F', pressure: 'psi' },
  GB: { distance: 'mi', temperature: '°C', pressure: 'psi' },
  CA: { ...METRIC_UNITS, pressure: 'psi' },
  AU: { ...METRIC_UNITS, pressure: 'psi' },
  NZ: { ...METRIC_UNITS, pressure: 'psi' },
};

/** The units that drivers use in the region with the ISO 3166-1 alpha-2 code `regionCode`. */
export function getRegionalUnits(regionCode: string | null): UnitPreferences {
  return NON_METRIC_REGIONS[regionCode ?? ''] ?? METRIC_UNITS;
}
