import type { Database } from './database.ts';

/** These rows can exist before a user does, so no foreign key deletes them. */
const ADDRESS_TABLES = ['sign_in_codes', 'sign_in_failures', 'request_counts'] as const;

export async function deleteAddressRows(database: Database, addressHash: Buffer): Promise<void> {
  for (const table of ADDRESS_TABLES) {
    await database.deleteFrom(table).where('address_hash', '=', addressHash).execute();
  }
}

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  for (const table of [...ADDRESS_TABLES, 'sessions'] as const) {
    await database.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
}
