import type { ReactElement } from 'react';

import { GROUP_ICONS } from '@/components/liveData/groupIcons';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { QUANTITIES } from '@/lib/catalog/liveData/quantities';
import { formatQuantity } from '@/lib/documents/parameterTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useSnapshot } from '@/lib/hooks/liveData/useSnapshots';

/** The body of a screen that shows a stored snapshot, in the current language and units. */
export function SnapshotDetail({ snapshotId }: { snapshotId: string }): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage, formatDateTime } = localizer;
  const { data: snapshot, isError, refetch } = useSnapshot(snapshotId);
  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (snapshot === undefined) return <SkeletonRows />;
  if (snapshot === null) {
    return (
      <EmptyState
        icon="snapshot"
        title={formatMessage('liveData.snapshot.missingTitle')}
        message={formatMessage('liveData.snapshot.missingMessage')}
      />
    );
  }
  return (
    <RowGroup title={formatDateTime(snapshot.takenAt)}>
      {snapshot.values.map(({ paramId, quantity, moduleKind, value }) => (
        <ListRow
          key={paramId}
          accessible
          icon={GROUP_ICONS[QUANTITIES[quantity].group]}
          iconTone="neutral"
          title={formatMessage(`quantities.${quantity}`)}
          subtitle={formatMessage(`modules.${moduleKind}`)}
          trailing={<AppText variant="value">{formatQuantity(localizer, quantity, value)}</AppText>}
        />
      ))}
    </RowGroup>
  );
}
