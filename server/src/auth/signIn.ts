import {
  type CodeRequest,
  LOCKOUT_DURATION_MINUTES,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type VerifyRequest,
} from '../../../contract/account.ts';
import { runWithAddressLock } from '../db/addressLock.ts';
import type { Database } from '../db/database.ts';
import { consumeSignInCode, saveSignInCode } from '../db/signInCodes.ts';
import {
  deleteSignInFailures,
  findSignInFailures,
  saveSignInFailures,
  type SignInFailures,
} from '../db/signInFailures.ts';
import { upsertUser } from '../db/users.ts';
import { HttpError } from '../errors.ts';
import { composeSignInMail } from '../mail/signInMail.ts';
import { runWithinAddressLimit } from '../rateLimits.ts';
import type { ServerContext } from '../serverContext.ts';
import { addMinutes, convertToWholeSeconds } from '../time.ts';
import { generateSignInCode, hashAddress, hashSignInCode } from './secrets.ts';
import { createSession } from './sessions.ts';

const MAX_FAILURE_COUNT = 5;

function assertNotLockedOut(failures: SignInFailures | undefined, now: Date): void {
  if (!failures || failures.failureCount < MAX_FAILURE_COUNT) return;
  throw new HttpError({
    code: 'addressLocked',
    message: `email is locked after ${MAX_FAILURE_COUNT} invalid codes`,
    retryAfterSeconds: convertToWholeSeconds(failures.expiresAt.getTime() - now.getTime()),
  });
}

/** Never reads `users`, so neither the response nor its timing reveals an account. */
export async function sendSignInCode(context: ServerContext, request: CodeRequest): Promise<void> {
  const { database, mailer, settings } = context;
  const { email, language } = request;
  const now = context.getCurrentTime();
  const addressHash = hashAddress(settings.AUTH_SECRET, email);
  assertNotLockedOut(await findSignInFailures(database, addressHash, now), now);

  // The code is stored after the mail is accepted, so a failed resend leaves the earlier one valid.
  const code = generateSignInCode();
  await runWithinAddressLimit(context, { action: 'sendCode', email }, () =>
    mailer.sendMail(composeSignInMail(request, code)),
  );
  await saveSignInCode(database, {
    addressHash,
    codeHash: hashSignInCode(settings.AUTH_SECRET, email, code),
    language,
    expiresAt: addMinutes(now, SIGN_IN_CODE_LIFETIME_MINUTES),
  });
}

async function recordFailure(
  transaction: Database,
  { addressHash, failureCount }: { addressHash: Buffer; failureCount: number },
  now: Date,
): Promise<HttpError> {
  const expiresAt = addMinutes(now, LOCKOUT_DURATION_MINUTES);
  await saveSignInFailures(transaction, addressHash, { failureCount, expiresAt });
  return new HttpError({
    code: 'invalidCode',
    message: 'code is incorrect, expired or already used',
    remainingAttemptCount: MAX_FAILURE_COUNT - failureCount,
  });
}

/** Exchanges a code for a session token, and creates the user at the first sign-in. */
export async function verifySignInCode(
  { database, settings, getCurrentTime }: ServerContext,
  { email, code }: VerifyRequest,
): Promise<string> {
  const now = getCurrentTime();
  const addressHash = hashAddress(settings.AUTH_SECRET, email);
  const codeHash = hashSignInCode(settings.AUTH_SECRET, email, code);

  const result = await runWithAddressLock(database, addressHash, async (transaction) => {
    const failures = await findSignInFailures(transaction, addressHash, now);
    assertNotLockedOut(failures, now);

    const language = await consumeSignInCode(transaction, { addressHash, codeHash }, now);
    if (language === null) {
      // The error is returned, because throwing it here would roll back the failure count.
      const failureCount = (failures?.failureCount ?? 0) + 1;
      return recordFailure(transaction, { addressHash, failureCount }, now);
    }

    await deleteSignInFailures(transaction, addressHash);
    const userId = await upsertUser(transaction, { email, language }, now);
    return createSession(transaction, userId, now);
  });
  if (result instanceof HttpError) throw result;
  return result;
}
