import type { SqlExecutor } from './sqlExecutor';

/** The bytes that each record held at its last backup or verified write, as hex by record id. */
export async function getKnownRecords(
  executor: SqlExecutor,
  vehicleId: string,
): Promise<Map<string, string>> {
  const rows = await executor.selectRows<{ recordId: string; rawHex: string }>(
    'SELECT record_id AS recordId, raw_hex AS rawHex FROM known_records WHERE vehicle_id = ?',
    [vehicleId],
  );
  return new Map(rows.map(({ recordId, rawHex }) => [recordId, rawHex]));
}

export async function saveKnownRecord(
  executor: SqlExecutor,
  vehicleId: string,
  recordId: string,
  rawHex: string,
): Promise<void> {
  await executor.runStatement(
    'INSERT OR REPLACE INTO known_records (vehicle_id, record_id, raw_hex) VALUES (?, ?, ?)',
    [vehicleId, recordId, rawHex],
  );
}
