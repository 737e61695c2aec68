import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Replaces a backup or a write that `query` is loading, has failed to load or has not found. */
export function CodingQueryScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <Screen title={title}>
      <QueryState query={query}>
        <EmptyState
          icon="backup"
          title={formatMessage('customize.missing.title')}
          message={formatMessage('customize.missing.message')}
        />
      </QueryState>
    </Screen>
  );
}
