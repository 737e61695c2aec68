import type { MakeCode } from './makes';

/** The first model year in which OBD-II was mandatory. */
export const FIRST_SUPPORTED_YEAR = 1996;

export const FUEL_TYPES = ['petrol', 'diesel', 'hybrid', 'electric'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export const FEATURE_GROUPS = ['customizations', 'diagnostics', 'liveData', 'service'] as const;
export type FeatureGroup = (typeof FEATURE_GROUPS)[number];

/** What the catalog needs to know about a car. A stored `Vehicle` satisfies it. */
export interface VehicleProfile {
  make: MakeCode;
  model: string;
  year: number;
  fuel: FuelType | null;
  /** Selects the generation in a changeover year. */
  vin?: string | null;
}
