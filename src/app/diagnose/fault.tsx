import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FaultScreen } from '@/components/diagnostics/FaultScreen';

export default function FaultRoute(): ReactElement {
  const { scanId, address, faultKey } = useLocalSearchParams<{
    scanId: string;
    address: string;
    faultKey: string;
  }>();
  return <FaultScreen scanId={scanId} address={address} faultKey={faultKey} />;
}
