import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export default function HistoryRoute(): ReactElement {
  return (
    <Screen variant="tab" title={useLocalizer().formatMessage('shell.tabs.history')}>
      {null}
    </Screen>
  );
}
