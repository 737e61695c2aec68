import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';

import type { FakeAdapter } from '../../test/fakeAdapter';
import type { DevEnvironment } from '../devEnvironment';
import { ScenarioChoice } from './ScenarioChoice';
import { ScenarioEvents } from './ScenarioEvents';

const ADAPTERS_BY_LABEL = {
  "Maker's and genuine": 'default',
  "Maker's": 'telltaleLink',
  'Genuine v1.4b': 'genuine',
  'Good clone': 'goodClone',
  'Fake v1.4': 'fake',
  'Formats raw frames': 'formatsRawFrames',
  'Sends two bytes': 'sendsTwoRequestBytes',
  'Rejects response count': 'rejectsResponseCount',
  'No prompt': 'noPrompt',
  Noisy: 'noisy',
  None: 'none',
} as const;

const EVENTS_BY_LABEL: Readonly<Record<string, (adapter: FakeAdapter) => void>> = {
  'Drop the link now': (adapter) => adapter.dropLink(),
  'Drop the link during the next write': (adapter) => void adapter.dropLinkDuringNextWrite(),
  'Reset the adapter now': (adapter) => adapter.resetAdapter('lowVoltage'),
  'Delay the next reply': (adapter) => adapter.injectFault({ kind: 'lateReply' }),
};

export function AdapterSection({ services, scenarioStore: store }: DevEnvironment): ReactElement {
  return (
    <Card icon="bluetooth" title="Adapter">
      <ScenarioChoice
        store={store}
        field="adapter"
        title="In range"
        valuesByLabel={ADAPTERS_BY_LABEL}
      />
      <ScenarioChoice
        store={store}
        field="link"
        title="Link speed"
        valuesByLabel={{ Typical: 'typical', Slow: 'slow' }}
      />
      <ScenarioChoice
        store={store}
        field="isAdapterSilent"
        title="Replies"
        valuesByLabel={{ Normal: false, Silent: true }}
      />
      <ScenarioEvents
        title="Events"
        eventsByLabel={EVENTS_BY_LABEL}
        getTarget={() => services.transport}
      />
    </Card>
  );
}
