import type { FindingResult } from '../../db/usedCarFindings';
import type { UsedCarReport, UsedCarReportSummary } from '../../db/usedCarReports';

export function summarizeReport({ findings, outcome }: UsedCarReport): UsedCarReportSummary {
  const countFindings = (result: FindingResult): number =>
    findings.filter((finding) => finding.result === result).length;
  return {
    outcome,
    flaggedCount: countFindings('flagged'),
    passedCount: countFindings('passed'),
    notReadCount: countFindings('notRead'),
  };
}
