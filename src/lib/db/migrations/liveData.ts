export const LIVE_DATA_MIGRATION = `
  CREATE TABLE live_parameters (
    vehicle_id TEXT PRIMARY KEY REFERENCES vehicles (id) ON DELETE CASCADE,
    selected_ids_json TEXT,
    supported_json TEXT,
    cache_key TEXT
  ) STRICT;

  CREATE TABLE snapshots (
    id TEXT PRIMARY KEY,
    vehicle_id TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    taken_at INTEGER NOT NULL,
    values_json TEXT NOT NULL
  ) STRICT;
  CREATE INDEX snapshots_by_vehicle ON snapshots (vehicle_id);
`;
