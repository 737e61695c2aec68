import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EcuDetailsScreen } from '@/components/diagnostics/EcuDetailsScreen';

export default function EcuDetailsRoute(): ReactElement {
  const { address } = useLocalSearchParams<{ address: string }>();
  return <EcuDetailsScreen address={address} />;
}
