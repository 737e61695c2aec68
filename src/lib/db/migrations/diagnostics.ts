export const DIAGNOSTICS_MIGRATION = `
  CREATE TABLE modules (
    vehicle_id TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    address TEXT NOT NULL,
    family TEXT,
    location_json TEXT NOT NULL,
    identification_json TEXT NOT NULL DEFAULT '{}',
    PRIMARY KEY (vehicle_id, address)
  ) STRICT;

  CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    vehicle_id TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    started_at INTEGER NOT NULL,
    family TEXT,
    outcome TEXT NOT NULL,
    limitation TEXT,
    previous_scan_id TEXT,
    modules_json TEXT NOT NULL
  ) STRICT;
  CREATE INDEX scans_by_vehicle ON scans (vehicle_id);
  CREATE INDEX history_entries_by_insertion ON history_entries (vehicle_id, kind);

  CREATE TABLE faults (
    scan_id TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
    module_address TEXT NOT NULL,
    code TEXT NOT NULL,
    details_json TEXT NOT NULL
  ) STRICT;
  CREATE INDEX faults_by_scan ON faults (scan_id);
`;
