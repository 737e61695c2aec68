import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HistoryEntryScreen } from '@/components/history/HistoryEntryScreen';

export default function HistoryEntryRoute(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <HistoryEntryScreen entryId={entryId} />;
}
