import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { App } from '@/App';

import { createDevServices } from './createDevServices';
import { AutomaticEngine } from './scenario/AutomaticEngine';
import { createScenarioStore } from './scenario/scenarioStore';
import { ScenarioPanel } from './scenarioPanel/ScenarioPanel';

const services = createDevServices();
const scenarioStore = createScenarioStore(services);
globalThis.telltale = { services, scenarioStore };
const testPreparation = globalThis.prepareTelltale?.();

function DevApp(): ReactElement {
  if (testPreparation) use(testPreparation);
  return (
    <>
      {!testPreparation && <ScenarioPanel services={services} scenarioStore={scenarioStore} />}
      <App services={services} />
      <AutomaticEngine scenarioStore={scenarioStore} />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
