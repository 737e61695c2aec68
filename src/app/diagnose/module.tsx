import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ModuleScreen } from '@/components/diagnostics/ModuleScreen';

export default function ModuleRoute(): ReactElement {
  const { scanId, address } = useLocalSearchParams<{ scanId: string; address: string }>();
  return <ModuleScreen scanId={scanId} address={address} />;
}
