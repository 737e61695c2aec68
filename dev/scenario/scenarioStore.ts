import { createStore, type StoreApi } from 'zustand';

import type { StandIns } from '../standIns/createStandIns';
import { DEFAULT_SCENARIO, type Scenario } from './scenario';
import { SCENARIO_APPLIERS } from './scenarioAppliers';

export type ScenarioStore = StoreApi<Scenario>;

const SCENARIO_FIELDS = Object.keys(SCENARIO_APPLIERS) as (keyof Scenario)[];

/** `setState` applies the changed fields to `standIns`. A new car receives every field. */
export function createScenarioStore(standIns: StandIns): ScenarioStore {
  const store = createStore(() => DEFAULT_SCENARIO);
  store.subscribe((scenario, previousScenario) => {
    const isNewCar = scenario.car !== previousScenario.car;
    for (const field of SCENARIO_FIELDS) {
      if (isNewCar || scenario[field] !== previousScenario[field]) {
        SCENARIO_APPLIERS[field](standIns, scenario);
      }
    }
  });
  return store;
}
