import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WarningLightScreen } from '@/components/diagnostics/WarningLightScreen';

export default function WarningLightRoute(): ReactElement {
  const { scanId, light } = useLocalSearchParams<{ scanId: string; light: string }>();
  return <WarningLightScreen scanId={scanId} lightId={light} />;
}
