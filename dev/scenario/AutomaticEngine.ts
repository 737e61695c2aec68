import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import type { ScenarioStore } from './scenarioStore';

const RUNNING_ENGINE_PATHS = /live-data|dpf|regeneration/i;

/** Starts the simulated engine on the routes where a driver would, and stops it elsewhere. */
export function AutomaticEngine({ scenarioStore }: { scenarioStore: ScenarioStore }): null {
  const doesRouteNeedEngine = RUNNING_ENGINE_PATHS.test(usePathname());
  useEffect(
    () => scenarioStore.setState({ doesRouteNeedEngine }),
    [scenarioStore, doesRouteNeedEngine],
  );
  return null;
}
