import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AsBuiltScreen } from '@/components/diagnostics/AsBuiltScreen';

export default function AsBuiltRoute(): ReactElement {
  const { address } = useLocalSearchParams<{ address: string }>();
  return <AsBuiltScreen address={address} />;
}
