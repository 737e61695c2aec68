import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { StartupGate } from '@/components/shell/StartupGate';
import { colors } from '@/constants/theme';
import { createPersistOptions, createQueryClient } from '@/lib/hooks/queries/queryClient';
import { AppStoresContext } from '@/lib/hooks/useAppStores';
import { LocalizerContext } from '@/lib/hooks/useLocalizer';
import { useQueryManagers } from '@/lib/hooks/queries/useQueryManagers';
import { ServicesContext } from '@/lib/hooks/useServices';
import { createLocalizer } from '@/lib/i18n/localizer';
import type { Services } from '@/lib/services';
import type { AppStores } from '@/lib/stores/appStores';

interface AppProvidersProps {
  services: Services;
  stores: AppStores;
  children: ReactNode;
}

export function AppProviders({ services, stores, children }: AppProvidersProps): ReactElement {
  const { clock, networkStatus } = services;
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  const language = useStore(stores.preferences, (preferences) => preferences.language);
  const units = useStore(stores.preferences, (preferences) => preferences.units);
  const localizer = useMemo(
    () => createLocalizer({ language, units, clock }),
    [language, units, clock],
  );
  useQueryManagers(networkStatus);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <AppStoresContext value={stores}>
          <LocalizerContext value={localizer}>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
              <StartupGate>{children}</StartupGate>
            </PersistQueryClientProvider>
          </LocalizerContext>
        </AppStoresContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.screenBackground } });
