import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { Backup } from '@/lib/db/backups';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function BackupRow({
  backup,
  onPress,
}: {
  backup: Backup;
  onPress?: () => void;
}): ReactElement {
  const { formatMessage, formatDateTime } = useLocalizer();
  const isDoubtful = backup.reason === 'unfinishedWrite';
  const reason = formatMessage(`customize.backups.reasons.${backup.reason}`);
  return (
    <ListRow
      icon={isDoubtful ? 'warning' : 'backup'}
      iconTone={isDoubtful ? 'warning' : undefined}
      title={formatMessage(`modules.${backup.moduleKind}`)}
      subtitle={`${reason}\n${formatDateTime(backup.createdAt)}`}
      onPress={onPress}
    />
  );
}
