import type { FastifyRequest } from 'fastify';

import type { Account } from '../../../contract/account.ts';
import type { Database } from '../db/database.ts';
import { insertSession } from '../db/sessions.ts';
import { findAccountBySession } from '../db/users.ts';
import { HttpError } from '../errors.ts';
import type { ServerContext } from '../serverContext.ts';
import { addMinutes } from '../time.ts';
import { generateSessionToken, hashSessionToken } from './secrets.ts';

const SESSION_LIFETIME_MINUTES = 90 * 24 * 60;

/** Returns the token, of which only the hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateSessionToken();
  const expiresAt = addMinutes(now, SESSION_LIFETIME_MINUTES);
  await insertSession(database, { tokenHash: hashSessionToken(token), userId, expiresAt });
  return token;
}

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token !== undefined) return token;
  throw new HttpError({
    code: 'invalidSession',
    message: 'The Authorization header has no bearer token',
  });
}

export async function authenticateToken(
  { database, getCurrentTime }: ServerContext,
  token: string,
): Promise<Account> {
  const account = await findAccountBySession(database, hashSessionToken(token), getCurrentTime());
  if (account) return account;
  throw new HttpError({ code: 'invalidSession', message: 'The token is unknown or expired' });
}
