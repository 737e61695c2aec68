import type { ProcedureSummary } from './procedureRuns';
import type { ScanSummary } from './scans';
import type { SnapshotSummary } from './snapshots';
import type { SqlExecutor, SqlValue } from './sqlExecutor';
import type { UsedCarReportSummary } from './usedCarReports';
import type { WriteSummary } from './writeJournal';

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

export const HISTORY_PAGE_SIZE = 40;

/** The last entry of the previous page. `id` orders entries with an equal `createdAt`. */
export type HistoryCursor = Pick<HistoryEntry, 'createdAt' | 'id'>;

export interface HistoryFilter {
  vehicleId: string;
  kind: HistoryKind | 'all';
}

export interface HistoryPage {
  entries: HistoryEntry[];
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
}

type HistoryEntryRow = Omit<HistoryEntry, 'summary'> & { summaryJson: string };

const SELECT_ENTRIES = `
  SELECT id, vehicle_id AS vehicleId, kind, created_at AS createdAt, summary_json AS summaryJson
  FROM history_entries`;

function parseEntryRow({ summaryJson, ...entry }: HistoryEntryRow): HistoryEntry {
  return { ...entry, summary: JSON.parse(summaryJson) as unknown } as HistoryEntry;
}

/** Lists the entries after `cursor`, the newest first. Any page costs one index seek. */
export async function listHistoryPage(
  executor: SqlExecutor,
  { vehicleId, kind }: HistoryFilter,
  cursor: HistoryCursor | null,
): Promise<HistoryPage> {
  const conditions = ['vehicle_id = ?'];
  const values: SqlValue[] = [vehicleId];
  if (kind !== 'all') {
    conditions.push('kind = ?');
    values.push(kind);
  }
  if (cursor) {
    conditions.push('(created_at, id) < (?, ?)');
    values.push(cursor.createdAt, cursor.id);
  }
  // The extra row shows whether another page exists.
  const rows = await executor.selectRows<HistoryEntryRow>(
    `${SELECT_ENTRIES} WHERE ${conditions.join(' AND ')} ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...values, HISTORY_PAGE_SIZE + 1],
  );
  const entries = rows.slice(0, HISTORY_PAGE_SIZE).map(parseEntryRow);
  const lastEntry = entries.at(-1);
  if (!lastEntry || rows.length === entries.length) return { entries, nextCursor: null };
  return { entries, nextCursor: { createdAt: lastEntry.createdAt, id: lastEntry.id } };
}

export async function findHistoryEntry(
  executor: SqlExecutor,
  entryId: string,
): Promise<HistoryEntry | null> {
  const [row] = await executor.selectRows<HistoryEntryRow>(`${SELECT_ENTRIES} WHERE id = ?`, [
    entryId,
  ]);
  return row ? parseEntryRow(row) : null;
}

export interface RecentWrite extends WriteSummary {
  writeId: string;
  createdAt: number;
}

/** The newest `maxCount` writes, restores and undos of a vehicle. */
export async function listRecentWrites(
  executor: SqlExecutor,
  vehicleId: string,
  maxCount: number,
): Promise<RecentWrite[]> {
  const rows = await executor.selectRows<{
    writeId: string;
    createdAt: number;
    summaryJson: string;
  }>(
    `SELECT id AS writeId, created_at AS createdAt, summary_json AS summaryJson
     FROM history_entries WHERE vehicle_id = ? AND kind = 'write'
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [vehicleId, maxCount],
  );
  return rows.map(({ summaryJson, ...row }) => ({
    ...row,
    ...(JSON.parse(summaryJson) as WriteSummary),
  }));
}
