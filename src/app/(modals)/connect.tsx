import type { ReactElement } from 'react';

import { ConnectScreen } from '@/components/connection/ConnectScreen';

export default function ConnectRoute(): ReactElement {
  return <ConnectScreen />;
}
