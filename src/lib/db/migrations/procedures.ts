export const PROCEDURES_MIGRATION = `
  CREATE TABLE procedure_runs (
    id TEXT PRIMARY KEY,
    vehicle_id TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    procedure TEXT NOT NULL,
    state TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    is_unfinished INTEGER NOT NULL,
    details_json TEXT NOT NULL
  ) STRICT;
  CREATE INDEX procedure_runs_by_vehicle ON procedure_runs (vehicle_id);
  CREATE INDEX unfinished_procedure_runs ON procedure_runs (started_at) WHERE is_unfinished = 1;

  CREATE TABLE open_parking_brakes (
    vehicle_id TEXT PRIMARY KEY REFERENCES vehicles (id) ON DELETE CASCADE
  ) STRICT;
`;
