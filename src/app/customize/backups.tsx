import type { ReactElement } from 'react';

import { BackupListScreen } from '@/components/coding/BackupListScreen';

export default function BackupListRoute(): ReactElement {
  return <BackupListScreen />;
}
