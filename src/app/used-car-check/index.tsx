import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UsedCarCheckScreen } from '@/components/usedCarReport/UsedCarCheckScreen';

export default function UsedCarCheckRoute(): ReactElement {
  const { start } = useLocalSearchParams<{ start?: string }>();
  return <UsedCarCheckScreen shouldStart={start === 'true'} />;
}
