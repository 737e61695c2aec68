import type { Database } from '@/lib/db/database';
import { insertVehicle, type Vehicle } from '@/lib/db/vehicles';
import type { Language } from '@/lib/i18n/messageTypes';
import { PREFERENCES_STORAGE_KEY, type Preferences } from '@/lib/stores/preferences';
import { METRIC_UNITS } from '@/lib/units/regionalUnits';

import type { Scenario } from '../../dev/scenario/scenario';

/** What a screen test or a Playwright test sets up before the app starts. */
export interface InitialState {
  /** Defaults to `/`. */
  url?: string;
  language?: Language;
  /** Starts signed in. By default the user has skipped the sign-in. */
  account?: 'free' | 'pro';
  /** The first one is the active vehicle. */
  vehicles?: readonly Vehicle[];
  /** By default Welcome is completed and units are metric. */
  preferences?: Partial<Preferences>;
  scenario?: Partial<Scenario>;
  /** Runs after `vehicles` are inserted. */
  seedDatabase?: (database: Database) => Promise<unknown>;
}

/** The storage key and value that make the app start with the preferences of `initialState`. */
export function createPreferencesEntry(initialState: InitialState) {
  const state: Preferences = {
    language: initialState.language ?? 'en',
    units: METRIC_UNITS,
    activeVehicleId: initialState.vehicles?.[0]?.id ?? null,
    hasCompletedWelcome: true,
    ...initialState.preferences,
  };
  return { key: PREFERENCES_STORAGE_KEY, value: JSON.stringify({ state, version: 0 }) };
}

export async function insertInitialRows(database: Database, initialState: InitialState) {
  for (const vehicle of initialState.vehicles ?? []) await insertVehicle(database, vehicle);
  await initialState.seedDatabase?.(database);
}
