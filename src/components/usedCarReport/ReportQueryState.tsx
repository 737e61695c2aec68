import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Shown while `query` has no report: it is loading, has failed or found none. */
export function ReportQueryState({ query }: { query: UseQueryResult }): ReactElement {
  const { formatMessage } = useLocalizer();
  const skeleton = (
    <>
      <Skeleton height={108} />
      <SkeletonRows rowCount={6} />
    </>
  );
  return (
    <QueryState query={query} skeleton={skeleton}>
      <EmptyState
        icon="usedCar"
        title={formatMessage('usedCar.missing.title')}
        message={formatMessage('usedCar.missing.message')}
      />
    </QueryState>
  );
}
