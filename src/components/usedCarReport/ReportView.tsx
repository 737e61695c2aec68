import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ChecklistRow, type CheckStatus } from '@/components/ui/ChecklistRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { CHECK_ICONS } from '@/components/usedCarReport/checkIcons';
import { FindingSheet } from '@/components/usedCarReport/FindingSheet';
import { MileageCard } from '@/components/usedCarReport/MileageCard';
import { formatVehicleModel } from '@/lib/catalog/vehicles/formatVehicleModel';
import type { CheckId, Finding, FindingResult } from '@/lib/db/usedCarFindings';
import type { UsedCarReport } from '@/lib/db/usedCarReports';
import {
  formatFinding,
  formatReportSummary,
  RESULT_TONES,
} from '@/lib/documents/usedCarReport/reportTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicle } from '@/lib/hooks/garage/useVehicles';
import { summarizeReport } from '@/lib/operations/usedCarReport/summarizeReport';

const RESULT_ORDER: readonly FindingResult[] = ['flagged', 'passed', 'notRead'];

const RESULT_STATUSES: Readonly<Record<FindingResult, CheckStatus>> = {
  flagged: 'warning',
  passed: 'passed',
  notRead: 'unknown',
};

function ReportHeader({ report }: { report: UsedCarReport }): ReactElement {
  const vehicle = useVehicle(report.vehicleId);
  const summary = formatReportSummary(useLocalizer(), summarizeReport(report));
  const details = [vehicle ? formatVehicleModel(vehicle) : '', summary.counts].filter(Boolean);
  return (
    <>
      <SummaryCard
        numeral={summary.numeral}
        title={summary.title}
        details={details}
        tone={RESULT_TONES[summary.result]}
      />
      {summary.warning !== null && <Banner tone="warning" message={summary.warning} />}
    </>
  );
}

function FindingRow({ finding, onPress }: { finding: Finding; onPress: () => void }): ReactElement {
  const { title, summary } = formatFinding(useLocalizer(), finding);
  return (
    <ChecklistRow
      icon={CHECK_ICONS[finding.checkId]}
      iconTone={finding.result === 'flagged' ? 'warning' : 'neutral'}
      title={title}
      subtitle={summary}
      status={RESULT_STATUSES[finding.result]}
      onPress={onPress}
    />
  );
}

/** The body of a report, for a `Screen`. */
export function ReportView({ report }: { report: UsedCarReport }): ReactElement {
  const { formatMessage, formatDateTime } = useLocalizer();
  const [openCheckId, setOpenCheckId] = useState<CheckId | null>(null);
  const { findings } = report;
  const mileage = findings.find((finding) => finding.checkId === 'mileage');
  const rowFindings = RESULT_ORDER.flatMap((result) =>
    findings.filter((finding) => finding !== mileage && finding.result === result),
  );
  const checkedAt = formatMessage('usedCar.summary.checkedAt', {
    date: formatDateTime(report.createdAt),
  });
  return (
    <>
      <ReportHeader report={report} />
      {mileage && (
        <MileageCard
          reportId={report.id}
          finding={mileage}
          onPress={() => setOpenCheckId('mileage')}
        />
      )}
      <RowGroup footnote={`${checkedAt}. ${formatMessage('usedCar.summary.limits')}`}>
        {rowFindings.map((finding) => (
          <FindingRow
            key={finding.checkId}
            finding={finding}
            onPress={() => setOpenCheckId(finding.checkId)}
          />
        ))}
      </RowGroup>
      {findings.map((finding) => (
        <FindingSheet
          key={finding.checkId}
          finding={finding}
          isVisible={finding.checkId === openCheckId}
          onClose={() => setOpenCheckId(null)}
        />
      ))}
    </>
  );
}
