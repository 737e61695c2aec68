import type { ReactElement, ReactNode } from 'react';

import { useExportSheet } from '@/components/history/useExportSheet';
import { Button } from '@/components/ui/Button';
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
  const { shareAction, exportSheet } = useExportSheet(report.id);
  const shareButton = <Button {...shareAction} label={formatMessage('usedCar.actions.share')} />;
  const isFinished = report.outcome === 'finished';
  return (
    <Screen
      title={formatMessage('usedCar.title')}
      headerAction={shareAction}
      footer={isFinished ? shareButton : checkButton}
    >
      {banners}
      <ReportView report={report} />
      {isFinished && checkButton}
      {exportSheet}
    </Screen>
  );
}
