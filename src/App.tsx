import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/lib/services';

const routeContext = require.context('./app', true, /\.tsx$/);

// StartupGate hides the splash screen.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
