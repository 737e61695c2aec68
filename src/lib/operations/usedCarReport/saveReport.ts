import type { Database } from '../../db/database';
import { saveHistoryEntry } from '../../db/historyEntries';
import type { FindingResult } from '../../db/usedCarFindings';
import {
  saveUsedCarReport,
  type UsedCarReport,
  type UsedCarReportSummary,
} from '../../db/usedCarReports';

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

/** Stores or updates `report` and its history entry. */
export function saveReport(database: Database, report: UsedCarReport): Promise<void> {
  const { id, vehicleId, createdAt } = report;
  const summary = summarizeReport(report);
  return database.runTransaction(async (transaction) => {
    await saveUsedCarReport(transaction, report);
    await saveHistoryEntry(transaction, {
      id,
      vehicleId,
      createdAt,
      kind: 'usedCarCheck',
      summary,
    });
  });
}
