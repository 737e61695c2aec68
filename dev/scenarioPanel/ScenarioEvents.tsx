import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

interface ScenarioEventsProps<Target> {
  title: string;
  eventsByLabel: Readonly<Record<string, (target: Target) => void>>;
  getTarget: () => Target;
}

/** One button for each event. The last one that was triggered is marked. */
export function ScenarioEvents<Target>({
  title,
  eventsByLabel,
  getTarget,
}: ScenarioEventsProps<Target>): ReactElement {
  const [lastEventLabel, setLastEventLabel] = useState<string | null>(null);
  return (
    <RowGroup title={title}>
      {Object.entries(eventsByLabel).map(([label, triggerEvent]) => (
        <ListRow
          key={label}
          title={label}
          value={label === lastEventLabel ? 'Applied' : undefined}
          hasChevron={false}
          onPress={() => {
            triggerEvent(getTarget());
            setLastEventLabel(label);
          }}
        />
      ))}
    </RowGroup>
  );
}
