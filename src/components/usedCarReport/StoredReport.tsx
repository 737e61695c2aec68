import type { ReactElement } from 'react';

import { ReportQueryState } from '@/components/usedCarReport/ReportQueryState';
import { ReportView } from '@/components/usedCarReport/ReportView';
import { useUsedCarReport } from '@/lib/hooks/usedCarReport/useUsedCarReports';

/** `reportId` is also the id of the report's history entry. */
export function StoredReport({ reportId }: { reportId: string }): ReactElement {
  const query = useUsedCarReport(reportId);
  return query.data ? <ReportView report={query.data} /> : <ReportQueryState query={query} />;
}
