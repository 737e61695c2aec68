import type { ReactElement } from 'react';

import { CustomizeScreen } from '@/components/coding/CustomizeScreen';

export default function CustomizeRoute(): ReactElement {
  return <CustomizeScreen />;
}
