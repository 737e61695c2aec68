import type { ReactElement } from 'react';

import { RunResult } from '@/components/procedures/RunResult';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProcedureRun } from '@/lib/hooks/procedures/useProcedureRuns';

/** The stored run `runId`, as the content of a `Screen`. */
export function ProcedureRunDetail({ runId }: { runId: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  const query = useProcedureRun(runId);
  if (query.data) return <RunResult run={query.data} />;
  return (
    <QueryState query={query}>
      <EmptyState
        icon="service"
        title={formatMessage('service.result.missingTitle')}
        message={formatMessage('service.result.missingMessage')}
      />
    </QueryState>
  );
}
