import type { ReactElement } from 'react';

import { DescribedErrorState } from '@/components/connection/DescribedErrorState';
import { RunResult } from '@/components/procedures/RunResult';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProcedureRun } from '@/lib/hooks/useProcedureRuns';

/** The stored run `runId`, as the content of a `Screen`. */
export function ProcedureRunDetail({ runId }: { runId: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { data: run, error, isPending, refetch } = useProcedureRun(runId);
  if (run) return <RunResult run={run} />;
  if (isPending) return <SkeletonRows />;
  if (error) return <DescribedErrorState error={error} onRetry={() => void refetch()} />;
  return (
    <EmptyState
      icon="service"
      title={formatMessage('service.result.missingTitle')}
      message={formatMessage('service.result.missingMessage')}
    />
  );
}
