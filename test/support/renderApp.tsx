import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, renderRouter, waitFor } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { randomUUID } from 'node:crypto';
import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { systemClock } from '@/lib/device/clock';
import type { Services } from '@/lib/services';
import { createAppStores } from '@/lib/stores/appStores';

import type { Scenario } from '../../dev/scenario/scenario';
import { createScenarioStore } from '../../dev/scenario/scenarioStore';
import { createStandIns } from '../../dev/standIns/createStandIns';
import { FakeBackend, PRO_ENTITLEMENT, TEST_EMAIL } from '../fakeBackend';
import { createPreferencesEntry, insertInitialRows, type InitialState } from './initialState';
import { createMemoryDatabase } from './memoryDatabase';

export interface RenderAppOptions extends InitialState {
  services?: Partial<Services>;
  /** Extra routes by file name without extension, for testing a component inside the real shell. */
  routes?: Record<string, () => ReactElement>;
}

const QUERY_CACHE_THROTTLE_MS = 1000;

/** The entitlement query starts one timer tick after the session query has resolved. */
const ACCOUNT_LOAD_DURATION_MS = 10;

// This is fake time, which `findBy` and `waitFor` advance.
configure({ asyncUtilTimeout: 10_000 });

/** Advances Jest's fake timers, and with them the app's clock. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function startApp(
  services: Services,
  initialUrl: string,
  routes: RenderAppOptions['routes'] = {},
) {
  const stores = createAppStores(services);
  jest.mocked(SplashScreen.hide).mockClear();
  const view = renderRouter(
    { appDir: './src/app', overrides: routes },
    {
      initialUrl,
      wrapper: ({ children }: { children: ReactNode }) => (
        <AppProviders services={services} stores={stores}>
          {children}
        </AppProviders>
      ),
    },
  );
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  await advanceTime(0);
  return { view, stores };
}

/**
 * Starts the real providers and routes on stand-ins and an in-memory database. The simulated link
 * is instant unless `options.scenario.link` is set. Query with `screen` from
 * `expo-router/testing-library`.
 */
export async function renderApp(options: RenderAppOptions = {}) {
  const backend = new FakeBackend();
  const standIns = createStandIns({
    clock: options.services?.clock ?? systemClock,
    database: options.services?.database ?? (await createMemoryDatabase()),
    backend: { baseUrl: 'http://backend.invalid', adapter: backend.adapter },
  });
  const services: Services = {
    ...standIns,
    createUuid: randomUUID,
    ...options.services,
  };
  const scenarioStore = createScenarioStore(standIns);
  scenarioStore.setState({ link: 'instant', ...options.scenario });
  const { key, value } = createPreferencesEntry(options);
  await AsyncStorage.setItem(key, value);
  await insertInitialRows(services.database, options);
  if (options.account) {
    const entitlement = options.account === 'pro' ? PRO_ENTITLEMENT : undefined;
    await standIns.tokenStore.setToken(backend.createSession(TEST_EMAIL, entitlement).token);
  }
  let app = await startApp(services, options.url ?? '/', options.routes);
  if (options.account) await advanceTime(ACCOUNT_LOAD_DURATION_MS);

  return {
    services,
    backend,
    standIns,
    adapter: standIns.transport,
    getStores: () => app.stores,
    getPathname: () => app.view.getPathname(),
    setScenario: (changes: Partial<Scenario>) => act(() => scenarioStore.setState(changes)),
    /** Ends the app and its link, then starts it on the same database, storage and car. */
    restartApp: async (url = '/') => {
      await advanceTime(QUERY_CACHE_THROTTLE_MS);
      app.view.unmount();
      standIns.transport.dropLink();
      app = await startApp(services, url, options.routes);
    },
  };
}
