import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BackupScreen } from '@/components/coding/BackupScreen';

export default function BackupRoute(): ReactElement {
  const { backupId = '' } = useLocalSearchParams<{ backupId?: string }>();
  return <BackupScreen backupId={backupId} />;
}
