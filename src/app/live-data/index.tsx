import type { ReactElement } from 'react';

import { LiveDataScreen } from '@/components/liveData/LiveDataScreen';

export default function LiveDataRoute(): ReactElement {
  return <LiveDataScreen />;
}
