/** A connection can precede its vehicle and adapter rows, so triggers replace foreign keys. */
export const CONNECTION_CACHE_MIGRATION = `
  CREATE TABLE connection_cache (
    adapter_id TEXT NOT NULL,
    vin TEXT NOT NULL,
    firmware TEXT NOT NULL,
    adapter_kind TEXT NOT NULL,
    protocol TEXT NOT NULL,
    emission_modules_json TEXT NOT NULL,
    connected_at INTEGER NOT NULL,
    PRIMARY KEY (adapter_id, vin)
  ) STRICT;

  CREATE TRIGGER delete_connection_cache_of_vehicle AFTER DELETE ON vehicles BEGIN
    DELETE FROM connection_cache WHERE vin = OLD.vin;
  END;
  CREATE TRIGGER delete_connection_cache_of_old_vin AFTER UPDATE OF vin ON vehicles
  WHEN OLD.vin IS NOT NEW.vin BEGIN
    DELETE FROM connection_cache WHERE vin = OLD.vin;
  END;
  CREATE TRIGGER delete_connection_cache_of_adapter AFTER DELETE ON adapters BEGIN
    DELETE FROM connection_cache WHERE adapter_id = OLD.id;
  END;
`;
