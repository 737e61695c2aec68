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
  const isFromUnfinishedWrite = backup.reason === 'unfinishedWrite';
  const reason = formatMessage(`customize.backups.reasons.${backup.reason}`);
  return (
    <ListRow
      icon={isFromUnfinishedWrite ? 'warning' : 'backup'}
      iconTone={isFromUnfinishedWrite ? 'warning' : undefined}
      title={formatMessage(`modules.${backup.moduleKind}`)}
      subtitle={`${reason}\n${formatDateTime(backup.createdAt)}`}
      onPress={onPress}
    />
  );
}
