import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import type { ScenarioStore } from './scenarioStore';

const RUNNING_ENGINE_PATH_PATTERN = /live-data|dpf|regeneration/i;

/** Starts the simulated engine on the routes that need it, and stops it elsewhere. */
export function AutomaticEngine({ scenarioStore }: { scenarioStore: ScenarioStore }): null {
  const doesRouteNeedEngine = RUNNING_ENGINE_PATH_PATTERN.test(usePathname());
  useEffect(
    () => scenarioStore.setState({ doesRouteNeedEngine }),
    [scenarioStore, doesRouteNeedEngine],
  );
  return null;
}
