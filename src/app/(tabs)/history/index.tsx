import type { ReactElement } from 'react';

import { HistoryScreen } from '@/components/history/HistoryScreen';

export default function HistoryRoute(): ReactElement {
  return <HistoryScreen />;
}
