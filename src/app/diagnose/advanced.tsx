import type { ReactElement } from 'react';

import { AdvancedScreen } from '@/components/diagnostics/AdvancedScreen';

export default function AdvancedRoute(): ReactElement {
  return <AdvancedScreen />;
}
