import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';

import { CARS, type CarId } from '../../test/simulator/cars';
import type { DevEnvironment } from '../devEnvironment';
import { ScenarioChoice } from './ScenarioChoice';

const CAR_IDS_BY_LABEL = Object.fromEntries(
  Object.entries(CARS).map(([carId, { label }]) => [label, carId as CarId]),
);

export function CarSection({ scenarioStore: store }: DevEnvironment): ReactElement {
  return (
    <Card icon="vehicle" title="Car">
      <ScenarioChoice store={store} field="car" title="Model" valuesByLabel={CAR_IDS_BY_LABEL} />
      <ScenarioChoice
        store={store}
        field="isIgnitionOn"
        title="Ignition"
        valuesByLabel={{ On: true, Off: false }}
      />
      <ScenarioChoice
        store={store}
        field="engine"
        title="Engine"
        valuesByLabel={{ Automatic: 'automatic', Running: 'running', Off: 'off' }}
      />
      <ScenarioChoice
        store={store}
        field="speedKmh"
        title="Speed"
        valuesByLabel={{ Parked: 0, '50 km/h': 50 }}
      />
      <ScenarioChoice
        store={store}
        field="voltage"
        title="Voltage"
        valuesByLabel={{ Normal: null, '12.1 V': 12.1, '11.8 V': 11.8 }}
      />
      <ScenarioChoice
        store={store}
        field="faults"
        title="Faults"
        valuesByLabel={{
          Typical: 'default',
          None: 'none',
          'P0420 returns after clear': 'persistent',
        }}
      />
      <ScenarioChoice
        store={store}
        field="usedCarCondition"
        title="Used-car condition"
        valuesByLabel={{
          Typical: 'default',
          Consistent: 'consistent',
          'Odometer rollback': 'rollback',
          'Recent clear': 'recentClear',
          'Recorded crash': 'crash',
          "Another car's module": 'foreignModule',
        }}
      />
      <ScenarioChoice
        store={store}
        field="writes"
        title="Writes"
        valuesByLabel={{
          Accepted: 'accepted',
          'Not stored': 'discarded',
          'Locked by the maker': 'locked',
        }}
      />
    </Card>
  );
}
