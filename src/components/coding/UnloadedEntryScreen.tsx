import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { DescribedErrorState } from '@/components/connection/DescribedErrorState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Stands for a backup or a write that `query` is loading, has failed to load or has not found. */
export function UnloadedEntryScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <Screen title={title}>
      {query.isPending && <SkeletonRows />}
      {query.isError && (
        <DescribedErrorState error={query.error} onRetry={() => void query.refetch()} />
      )}
      {query.isSuccess && (
        <EmptyState
          icon="backup"
          title={formatMessage('customize.missing.title')}
          message={formatMessage('customize.missing.message')}
        />
      )}
    </Screen>
  );
}
