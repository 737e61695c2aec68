import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReadinessScreen } from '@/components/diagnostics/ReadinessScreen';

export default function ReadinessRoute(): ReactElement {
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  return <ReadinessScreen scanId={scanId} />;
}
