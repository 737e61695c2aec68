import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChangesScreen } from '@/components/diagnostics/ChangesScreen';

export default function ChangesRoute(): ReactElement {
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  return <ChangesScreen scanId={scanId} />;
}
