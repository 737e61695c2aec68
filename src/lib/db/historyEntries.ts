import type { ProcedureSummary } from './procedureRuns';
import type { SnapshotSummary } from './snapshots';
import type { SqlExecutor } from './sqlExecutor';
import type { UsedCarReportSummary } from './usedCarReports';
import type { WriteSummary } from './writeJournal';

export interface ScanSummary {
  faultCount: number;
  /** The faults that this scan cleared. The car has not retested them, so they prove no repair. */
  clearedFaultCount: number;
  /** Null when the vehicle has no earlier scan to compare with. */
  newFaultCount: number | null;
  /** False when the scan was interrupted or a module was not read. It then never means healthy. */
  isComplete: boolean;
}

/** What a History row shows for each kind, so that the list reads one table only. */
export interface HistorySummaries {
  scan: ScanSummary;
  write: WriteSummary;
  procedure: ProcedureSummary;
  snapshot: SnapshotSummary;
  usedCarCheck: UsedCarReportSummary;
}

export type HistoryKind = keyof HistorySummaries;

/** The full record is in the table of its kind, under the same `id`. */
export type HistoryEntry<Kind extends HistoryKind = HistoryKind> = {
  [EntryKind in Kind]: {
    id: string;
    vehicleId: string;
    kind: EntryKind;
    createdAt: number;
    summary: HistorySummaries[EntryKind];
  };
}[Kind];

/** Inserts `entry`, or updates its summary when the id exists. */
export async function saveHistoryEntry(executor: SqlExecutor, entry: HistoryEntry): Promise<void> {
  await executor.runStatement(
    `INSERT INTO history_entries (id, vehicle_id, kind, created_at, summary_json)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET summary_json = excluded.summary_json`,
    [entry.id, entry.vehicleId, entry.kind, entry.createdAt, JSON.stringify(entry.summary)],
  );
}
