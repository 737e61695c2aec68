import type { ReactElement } from 'react';

import { DiagnoseScreen } from '@/components/diagnostics/DiagnoseScreen';

export default function DiagnoseRoute(): ReactElement {
  return <DiagnoseScreen />;
}
