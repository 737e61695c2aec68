import type { ReactElement } from 'react';

import { EcuInformationScreen } from '@/components/diagnostics/EcuInformationScreen';

export default function EcuInformationRoute(): ReactElement {
  return <EcuInformationScreen />;
}
