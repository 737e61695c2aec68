import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useIsRestoring, useMutation } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { FullWindowError } from '@/components/shell/FullWindowError';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { usePreferences } from '@/lib/hooks/usePreferences';
import { useServices } from '@/lib/hooks/useServices';

/** Keeps the splash screen up until the preferences, the query cache and the database are ready. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { database } = useServices();
  const { formatMessage } = useLocalizer();
  const arePreferencesHydrated = usePreferences((preferences) => preferences.isHydrated);
  const isQueryCacheRestoring = useIsRestoring();
  // Starts loading the icon font behind the splash screen. Startup does not wait for it.
  useFonts(MaterialCommunityIcons.font);
  // The first statement opens and migrates the database. A query would rerun on a cache reset.
  const {
    mutate: openDatabase,
    isSuccess,
    isError,
  } = useMutation({ mutationFn: () => database.selectRows('SELECT 1') });
  const isSettled = arePreferencesHydrated && !isQueryCacheRestoring && (isSuccess || isError);

  useEffect(() => openDatabase(), [openDatabase]);
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (isSuccess) return children;
  return (
    <FullWindowError
      title={formatMessage('shell.storageError.title')}
      message={formatMessage('shell.storageError.message')}
      onRetry={openDatabase}
    />
  );
}
