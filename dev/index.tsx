import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/App';
import { colors } from '@/constants/theme';
import { createAppStores } from '@/lib/stores/appStores';

import { createDevServices } from './createDevServices';
import { AutomaticEngine } from './scenario/AutomaticEngine';
import { AutomaticRegeneration } from './scenario/AutomaticRegeneration';
import { createScenarioStore } from './scenario/scenarioStore';
import { ScenarioPanel } from './scenarioPanel/ScenarioPanel';

const services = createDevServices();
const stores = createAppStores(services);
const scenarioStore = createScenarioStore(services);
globalThis.telltale = { services, stores, scenarioStore };
const testPreparation = globalThis.prepareTelltale?.();

function DevApp(): ReactElement {
  if (testPreparation) use(testPreparation);
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        {!testPreparation && <ScenarioPanel services={services} scenarioStore={scenarioStore} />}
        <App services={services} stores={stores}>
          <AutomaticEngine scenarioStore={scenarioStore} />
          <AutomaticRegeneration services={services} scenarioStore={scenarioStore} />
        </App>
      </View>
    </View>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.surfaceRaised },
  // Keeps the layout of a phone in a desktop browser.
  phone: { flex: 1, width: '100%', maxWidth: 440, overflow: 'hidden' },
});
