import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { LANGUAGES } from '@/lib/i18n/messageTypes';
import { PREFERENCES_STORAGE_KEY, type Preferences } from '@/lib/stores/preferences';
import { getRegionalUnits } from '@/lib/units/regionalUnits';

export interface PreferencesState extends Preferences {
  /** False until the stored preferences have been read. */
  isHydrated: boolean;
  updatePreferences: (changes: Partial<Preferences>) => void;
  /** Restores the values of a fresh install, except `language`. */
  resetPreferences: () => void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

function getDefaultPreferences(): Preferences {
  const locales = getLocales();
  const [language = 'en'] = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((supportedLanguage) => supportedLanguage === languageCode),
  );
  const units = getRegionalUnits(locales[0].regionCode);
  return { language, units, activeVehicleId: null, hasCompletedWelcome: false };
}

export function createPreferencesStore(): PreferencesStore {
  const store: PreferencesStore = createStore<PreferencesState>()(
    persist(
      (setState): PreferencesState => ({
        ...getDefaultPreferences(),
        isHydrated: false,
        updatePreferences: (changes) => void setState(changes),
        resetPreferences: () =>
          void setState(({ language }) => ({ ...getDefaultPreferences(), language })),
      }),
      {
        name: PREFERENCES_STORAGE_KEY,
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ language, units, activeVehicleId, hasCompletedWelcome }): Preferences => ({
          language,
          units,
          activeVehicleId,
          hasCompletedWelcome,
        }),
        // Also called after a failed read, in which case the app starts with the defaults.
        onRehydrateStorage: () => () => store.setState({ isHydrated: true }),
      },
    ),
  );
  return store;
}
