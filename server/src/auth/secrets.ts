import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH } from '../../../contract/account.ts';

const TOKEN_BYTE_COUNT = 32;

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function generateSessionToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** A token has 256 random bits, so its hash needs no key. */
export function hashSessionToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Keyed, because an unkeyed hash of six digits is reversed by trying all of them. */
export function hashSignInCode(secret: string, email: string, code: string): Buffer {
  return createHmac('sha256', secret).update(`code:${email}:${code}`).digest();
}

/** Identifies an address in codes and counters without storing one that has no account. */
export function hashAddress(secret: string, email: string): Buffer {
  return createHmac('sha256', secret).update(`address:${email}`).digest();
}
