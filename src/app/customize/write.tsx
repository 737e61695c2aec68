import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WriteDetailScreen } from '@/components/coding/WriteDetailScreen';

export default function WriteRoute(): ReactElement {
  const { writeId = '' } = useLocalSearchParams<{ writeId?: string }>();
  return <WriteDetailScreen writeId={writeId} />;
}
