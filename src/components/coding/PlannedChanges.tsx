import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ChangeList } from '@/components/coding/ChangeList';
import { Banner } from '@/components/ui/Banner';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { RecordDifference } from '@/lib/operations/coding/recordChanges';

/** What a restore or an undo will change, as read from the car. */
export function PlannedChanges({
  plan,
}: {
  plan: UseQueryResult<RecordDifference[]>;
}): ReactElement {
  const { formatMessage } = useLocalizer();
  if (plan.isPending || plan.isFetching) return <SkeletonRows rowCount={1} />;
  if (plan.isError) return <ErrorBanner error={plan.error} onRetry={() => void plan.refetch()} />;
  if (plan.data.length === 0) {
    return <Banner tone="success" message={formatMessage('customize.changes.none')} />;
  }
  return <ChangeList status="planned" differences={plan.data} />;
}
