import type { AccountLanguage } from '../../../contract/account.ts';
import type { Database } from './database.ts';

interface HashedCode {
  addressHash: Buffer;
  codeHash: Buffer;
}

/** Replaces the earlier code of the address, if there is one. */
export async function saveSignInCode(
  database: Database,
  code: HashedCode & { language: AccountLanguage; expiresAt: Date },
): Promise<void> {
  const columns = { code_hash: code.codeHash, language: code.language, expires_at: code.expiresAt };
  await database
    .insertInto('sign_in_codes')
    .values({ address_hash: code.addressHash, ...columns })
    .onConflict((conflict) => conflict.column('address_hash').doUpdateSet(columns))
    .execute();
}

/** Deletes a matching, unexpired code. Returns the language of its request, or null for no match. */
export async function consumeSignInCode(
  database: Database,
  { addressHash, codeHash }: HashedCode,
  now: Date,
): Promise<AccountLanguage | null> {
  const row = await database
    .deleteFrom('sign_in_codes')
    .where('address_hash', '=', addressHash)
    .where('code_hash', '=', codeHash)
    .where('expires_at', '>', now)
    .returning('language')
    .executeTakeFirst();
  return row?.language ?? null;
}
