import type { HistoryEntry, HistoryKind } from './historyEntries';
import type { SqlExecutor, SqlValue } from './sqlExecutor';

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
