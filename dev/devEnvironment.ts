import type { AppStores } from '@/lib/stores/appStores';

import type { DevServices } from './createDevServices';
import type { ScenarioStore } from './scenario/scenarioStore';

export interface DevEnvironment {
  services: DevServices;
  scenarioStore: ScenarioStore;
}

declare global {
  /** For Playwright and the browser console. */
  var telltale: DevEnvironment & { stores: AppStores };
  /** Defined by Playwright. The app renders, without the scenario bar, once it has resolved. */
  var prepareTelltale: (() => Promise<void>) | undefined;
}
