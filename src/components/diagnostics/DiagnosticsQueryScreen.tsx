import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DescribedErrorState } from '@/components/ui/DescribedErrorState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Shown while `query` gives nothing to display: it is loading, has failed or found no record. */
export function DiagnosticsQueryState({ query }: { query: UseQueryResult }): ReactElement {
  const { formatMessage } = useLocalizer();
  if (query.isPending || query.isFetching) return <SkeletonRows rowCount={6} />;
  if (query.error) {
    return <DescribedErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <EmptyState
      icon="diagnose"
      title={formatMessage('diagnostics.result.missing.title')}
      message={formatMessage('diagnostics.result.missing.message')}
      action={{
        label: formatMessage('diagnostics.title'),
        onPress: () => router.dismissTo('/diagnose'),
      }}
    />
  );
}

export function DiagnosticsQueryScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactElement {
  return (
    <Screen title={title}>
      <DiagnosticsQueryState query={query} />
    </Screen>
  );
}
