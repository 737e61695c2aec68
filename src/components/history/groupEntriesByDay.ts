import { isSameDay } from 'date-fns/isSameDay';

import type { HistoryEntry } from '@/lib/db/historyEntries';

export interface GroupedEntry {
  entry: HistoryEntry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

function isOnSameDay(entry: HistoryEntry, adjacentEntry: HistoryEntry | undefined): boolean {
  return adjacentEntry !== undefined && isSameDay(entry.createdAt, adjacentEntry.createdAt);
}

/** Marks the boundaries of local days in `entries`, which must be sorted by `createdAt`. */
export function groupEntriesByDay(entries: readonly HistoryEntry[]): GroupedEntry[] {
  return entries.map((entry, index) => ({
    entry,
    isFirstOfDay: !isOnSameDay(entry, entries[index - 1]),
    isLastOfDay: !isOnSameDay(entry, entries[index + 1]),
  }));
}
