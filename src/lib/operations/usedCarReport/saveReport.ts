import type { Database } from '../../db/database';
import { saveHistoryEntry } from '../../db/historyEntries';
import { saveUsedCarReport, type UsedCarReport } from '../../db/usedCarReports';
import { summarizeReport } from './summarizeReport';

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
