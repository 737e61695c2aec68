import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CompatibilityScreen } from '@/components/garage/CompatibilityScreen';

export default function CompatibilityRoute(): ReactElement {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  return <CompatibilityScreen vehicleId={vehicleId} />;
}
