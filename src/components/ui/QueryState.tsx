import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { DescribedErrorState } from '@/components/ui/DescribedErrorState';
import { SkeletonRows } from '@/components/ui/Skeleton';

interface QueryStateProps {
  query: UseQueryResult;
  /** Shown while `query` is pending. */
  skeleton?: ReactNode;
  /** Shown once `query` has succeeded. */
  children: ReactNode;
}

/** The loading and error states of `query`, as the body of a `Screen`. */
export function QueryState({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryStateProps): ReactNode {
  if (query.isPending) return skeleton;
  if (query.isSuccess) return children;
  return <DescribedErrorState error={query.error} onRetry={() => void query.refetch()} />;
}
