import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/lib/services';
import type { AppStores } from '@/lib/stores/appStores';

const routeContext = require.context('./app', true, /\.tsx$/);

// StartupGate hides the splash screen.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  stores: AppStores;
  /** Mounted together with the router, so they can observe the current route. */
  children?: ReactNode;
}

export function App({ services, stores, children }: AppProps): ReactElement {
  return (
    <AppProviders services={services} stores={stores}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
