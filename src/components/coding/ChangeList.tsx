import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorBanner } from '@/components/connection/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { listChangeTexts } from '@/lib/documents/writeTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { RecordDifference } from '@/lib/operations/coding/recordChanges';

interface ChangeListProps {
  status: 'planned' | 'made' | 'attempted';
  differences: readonly RecordDifference[];
}

export function ChangeList({ status, differences }: ChangeListProps): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <RowGroup title={formatMessage(`customize.changes.${status}`)}>
      {listChangeTexts(differences, formatMessage).map(({ title, detail }) => (
        <ListRow key={title} title={title} subtitle={detail} />
      ))}
    </RowGroup>
  );
}

/** What a restore or an undo will change, as read from the car. */
export function PlannedChanges({
  plan,
}: {
  plan: UseQueryResult<RecordDifference[]>;
}): ReactElement {
  const { formatMessage } = useLocalizer();
  if (plan.isPending || plan.isFetching) return <SkeletonRows rowCount={1} />;
  if (plan.isError) return <ErrorBanner error={plan.error} onRetry={() => void plan.refetch()} />;
  if (plan.data.length === 0)
    return <Banner tone="success" message={formatMessage('customize.changes.none')} />;
  return <ChangeList status="planned" differences={plan.data} />;
}
