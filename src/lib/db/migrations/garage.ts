/** Timestamps are Unix time in milliseconds. */
export const GARAGE_MIGRATION = `
  CREATE TABLE vehicles (
    id TEXT PRIMARY KEY,
    nickname TEXT NOT NULL,
    make TEXT NOT NULL,
    model TEXT NOT NULL,
    year INTEGER NOT NULL,
    engine TEXT,
    fuel TEXT,
    registration TEXT,
    vin TEXT,
    created_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE adapters (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    firmware TEXT NOT NULL,
    transport TEXT NOT NULL,
    last_used_at INTEGER NOT NULL,
    was_ever_maker INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE history_entries (
    id TEXT PRIMARY KEY,
    vehicle_id TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    summary_json TEXT NOT NULL
  ) STRICT;
  CREATE INDEX history_entries_by_time ON history_entries (vehicle_id, created_at, id);
  CREATE INDEX history_entries_by_kind ON history_entries (vehicle_id, kind, created_at, id);
`;
