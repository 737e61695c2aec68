export const USED_CAR_REPORTS_MIGRATION = `
  CREATE TABLE used_car_reports (
    id TEXT PRIMARY KEY,
    vehicle_id TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    created_at INTEGER NOT NULL,
    outcome TEXT NOT NULL,
    findings_json TEXT NOT NULL
  ) STRICT;
  CREATE INDEX used_car_reports_by_vehicle ON used_car_reports (vehicle_id);
`;
