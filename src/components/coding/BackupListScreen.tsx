import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackupRow } from '@/components/coding/BackupRow';
import { UnfinishedWriteBanners } from '@/components/coding/UnfinishedWriteBanners';
import { WriteOutcomeBadge } from '@/components/coding/WriteOutcomeBadge';
import { VehicleGate } from '@/components/connection/VehicleGate';
import { DescribedErrorState } from '@/components/ui/DescribedErrorState';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { formatWriteChange, formatWriteTitle } from '@/lib/documents/writeTexts';
import { useBackups, useRecentWrites } from '@/lib/hooks/coding/useBackups';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

function RecentWrites({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const { formatMessage, formatDateTime } = useLocalizer();
  const { data: writes = [] } = useRecentWrites(vehicleId);
  if (writes.length === 0) return null;
  return (
    <RowGroup title={formatMessage('customize.backups.recentWrites')}>
      {writes.map(({ writeId, createdAt, ...summary }) => (
        <ListRow
          key={writeId}
          title={formatWriteTitle(formatMessage, summary)}
          subtitle={[formatWriteChange(formatMessage, summary), formatDateTime(createdAt)]
            .filter(Boolean)
            .join('\n')}
          trailing={<WriteOutcomeBadge outcome={summary.outcome} />}
          onPress={() => router.navigate({ pathname: '/customize/write', params: { writeId } })}
        />
      ))}
    </RowGroup>
  );
}

function BackupList({ vehicleId }: { vehicleId: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { data: backups, error, refetch } = useBackups(vehicleId);
  if (error) return <DescribedErrorState error={error} onRetry={() => void refetch()} />;
  if (!backups) return <SkeletonRows />;
  if (backups.length === 0) {
    return (
      <EmptyState
        icon="backup"
        title={formatMessage('customize.backups.empty.title')}
        message={formatMessage('customize.backups.empty.message')}
      />
    );
  }
  return (
    <RowGroup
      title={formatMessage('customize.backups.section')}
      footnote={formatMessage('customize.backups.footnote')}
    >
      {backups.map((backup) => (
        <BackupRow
          key={backup.id}
          backup={backup}
          onPress={() =>
            router.navigate({ pathname: '/customize/backup', params: { backupId: backup.id } })
          }
        />
      ))}
    </RowGroup>
  );
}

export function BackupListScreen(): ReactElement {
  const title = useLocalizer().formatMessage('customize.backups.title');
  return (
    <VehicleGate title={title}>
      {({ vehicle }) => (
        <Screen title={title}>
          <UnfinishedWriteBanners vehicleId={vehicle.id} />
          <BackupList vehicleId={vehicle.id} />
          <RecentWrites vehicleId={vehicle.id} />
        </Screen>
      )}
    </VehicleGate>
  );
}
