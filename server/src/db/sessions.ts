import type { Database } from './database.ts';

interface NewSession {
  tokenHash: Buffer;
  userId: string;
  expiresAt: Date;
}

export async function insertSession(database: Database, session: NewSession): Promise<void> {
  const { tokenHash, userId, expiresAt } = session;
  await database
    .insertInto('sessions')
    .values({ token_hash: tokenHash, user_id: userId, expires_at: expiresAt })
    .execute();
}

export async function deleteSession(database: Database, tokenHash: Buffer): Promise<void> {
  await database.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}
