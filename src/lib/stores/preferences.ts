import type { Language } from '@/lib/i18n/messageTypes';
import type { UnitPreferences } from '@/lib/units/measurement';

export const PREFERENCES_STORAGE_KEY = 'telltale.preferences';

export interface Preferences {
  language: Language;
  units: UnitPreferences;
  activeVehicleId: string | null;
  hasCompletedWelcome: boolean;
}
