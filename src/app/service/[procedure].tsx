import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProcedureScreen } from '@/components/procedures/ProcedureScreen';

export default function ProcedureRoute(): ReactElement {
  const { procedure } = useLocalSearchParams<{ procedure: string }>();
  return <ProcedureScreen key={procedure} procedure={procedure} />;
}
