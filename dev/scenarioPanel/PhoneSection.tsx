import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';

import type { DevEnvironment } from '../devEnvironment';
import { ScenarioChoice } from './ScenarioChoice';

export function PhoneSection({ scenarioStore: store }: DevEnvironment): ReactElement {
  return (
    <Card icon="settings" title="Phone">
      <ScenarioChoice
        store={store}
        field="permission"
        title="Bluetooth permission"
        valuesByLabel={{ Granted: 'granted', Denied: 'denied' }}
      />
      <ScenarioChoice
        store={store}
        field="bluetoothObstacle"
        title="Bluetooth"
        valuesByLabel={{
          On: null,
          Off: 'bluetoothOff',
          'Location off': 'locationOff',
          Unsupported: 'bluetoothUnsupported',
        }}
      />
      <ScenarioChoice
        store={store}
        field="isOnline"
        title="Network"
        valuesByLabel={{ Online: true, Offline: false }}
      />
      <ScenarioChoice
        store={store}
        field="hasMailApp"
        title="Mail app"
        valuesByLabel={{ Installed: true, Missing: false }}
      />
    </Card>
  );
}
