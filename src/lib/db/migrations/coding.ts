export const CODING_MIGRATION = `
  CREATE TABLE backups (
    id TEXT PRIMARY KEY,
    vehicle_id TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    module_address TEXT NOT NULL,
    module_kind TEXT NOT NULL,
    identity_json TEXT NOT NULL,
    records_json TEXT NOT NULL,
    reason TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX backups_by_vehicle ON backups (vehicle_id);

  CREATE TABLE known_records (
    vehicle_id TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    record_id TEXT NOT NULL,
    raw_hex TEXT NOT NULL,
    PRIMARY KEY (vehicle_id, record_id)
  ) STRICT;

  CREATE TABLE write_journal (
    id TEXT PRIMARY KEY,
    vehicle_id TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    write_id TEXT NOT NULL,
    action TEXT NOT NULL,
    setting_id TEXT,
    step_count INTEGER NOT NULL,
    record_json TEXT NOT NULL,
    identity_json TEXT NOT NULL,
    before_hex TEXT NOT NULL,
    after_hex TEXT NOT NULL,
    state TEXT NOT NULL,
    failure TEXT,
    created_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX write_journal_by_state ON write_journal (vehicle_id, state);
  CREATE INDEX write_journal_by_write ON write_journal (write_id);

  CREATE TABLE rejected_logins (
    vehicle_id TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    module_address TEXT NOT NULL,
    part_number TEXT NOT NULL,
    login_code INTEGER NOT NULL,
    PRIMARY KEY (vehicle_id, module_address, part_number, login_code)
  ) STRICT;
`;
