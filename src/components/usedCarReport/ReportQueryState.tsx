import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { DescribedErrorState } from '@/components/connection/DescribedErrorState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Shown while `query` has no report: it is loading, has failed or found none. */
export function ReportQueryState({ query }: { query: UseQueryResult }): ReactElement {
  const { formatMessage } = useLocalizer();
  switch (query.status) {
    case 'pending':
      return (
        <>
          <Skeleton height={108} />
          <SkeletonRows rowCount={6} />
        </>
      );
    case 'error':
      return <DescribedErrorState error={query.error} onRetry={() => void query.refetch()} />;
    case 'success':
      return (
        <EmptyState
          icon="usedCar"
          title={formatMessage('usedCar.missing.title')}
          message={formatMessage('usedCar.missing.message')}
        />
      );
  }
}
