import { setTimeout as waitForDelay } from 'node:timers/promises';

import { getErrorCode, reportCommandFailure } from '../server/src/errors.ts';
import { ensureDatabase, POSTGRES_URL } from '../server/test/support/localPostgres.ts';
import { DEFAULT_METRO_PORT } from './ports';
import { startLocalBackend } from './startLocalBackend';

const DATABASE_NAME = 'telltale_dev';
const RETRY_INTERVAL_MS = 3_000;

/** Returns the URL of the development database, and reports only the first failure to reach it. */
async function waitForDatabase(): Promise<string> {
  for (let attemptIndex = 0; ; attemptIndex++) {
    try {
      return await ensureDatabase(DATABASE_NAME);
    } catch (error) {
      if (attemptIndex === 0) {
        const reason = getErrorCode(error) ?? 'no response';
        console.warn(
          `PostgreSQL at ${new URL(POSTGRES_URL).host} is unreachable (${reason}): ` +
            'start it or set DATABASE_URL to sign in, or use "Skip" in the app.',
        );
      }
      await waitForDelay(RETRY_INTERVAL_MS);
    }
  }
}

async function runBackend(): Promise<void> {
  const smtpUrl = process.env.SMTP_URL;
  const server = await startLocalBackend({
    appPort: Number(process.env.RCT_METRO_PORT ?? DEFAULT_METRO_PORT),
    databaseUrl: await waitForDatabase(),
    // The API listens on every interface, as Metro does, so that a phone can reach it.
    environment: { HOST: '0.0.0.0', ...(smtpUrl !== undefined && { SMTP_URL: smtpUrl }) },
    printLine: console.log,
  });
  console.log(`Telltale server: ${server.url}`);
}

runBackend().catch((error: unknown) => {
  reportCommandFailure(error);
  process.exit();
});
