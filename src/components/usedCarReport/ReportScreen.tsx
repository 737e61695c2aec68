import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ReportView } from '@/components/usedCarReport/ReportView';
import type { UsedCarReport } from '@/lib/db/usedCarReports';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface ReportScreenProps {
  report: UsedCarReport;
  banners: ReactNode;
  /** Starts another check, or connects first. */
  checkButton: ReactNode;
}

export function ReportScreen({ report, banners, checkButton }: ReportScreenProps): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <Screen title={formatMessage('usedCar.title')} footer={checkButton}>
      {banners}
      <ReportView report={report} />
    </Screen>
  );
}
