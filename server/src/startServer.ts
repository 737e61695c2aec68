import { clearInterval, setInterval } from 'node:timers';

import { createServer, type LogStream } from './createServer.ts';
import { createDatabase } from './db/database.ts';
import { migrateDatabase } from './db/migrations.ts';
import { deleteExpiredRows } from './db/retention.ts';
import { getErrorCode } from './errors.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { sampleRegistrationLookup } from './registration/sampleRegistrationLookup.ts';
import type { ServerContext } from './serverContext.ts';
import type { ServerSettings } from './settings.ts';
import { MILLISECONDS_PER_MINUTE } from './time.ts';

const CLEANUP_INTERVAL_MS = 60 * MILLISECONDS_PER_MINUTE;

type ServerOverrides = Partial<Pick<ServerContext, 'registrationLookup' | 'getCurrentTime'>> & {
  logStream?: LogStream;
};

export interface RunningServer {
  url: string;
  /** Stops accepting connections, waits for requests in progress, then closes the database. */
  stop: () => Promise<void>;
}

/** Migrates the database and listens. Deletes expired rows at the start and then every hour. */
export async function startServer(
  settings: ServerSettings,
  { logStream, ...overrides }: ServerOverrides = {},
): Promise<RunningServer> {
  const database = createDatabase(settings.DATABASE_URL);
  const context: ServerContext = {
    settings,
    database,
    mailer: createSmtpMailer(settings),
    registrationLookup: sampleRegistrationLookup,
    getCurrentTime: () => new Date(),
    ...overrides,
  };
  const server = await createServer(context, logStream);

  const runCleanup = (): Promise<void> =>
    deleteExpiredRows(database, context.getCurrentTime()).catch((error: unknown) => {
      server.log.warn({ causeCode: getErrorCode(error) }, 'Deleting expired rows failed');
    });
  const cleanupTimer = setInterval(() => void runCleanup(), CLEANUP_INTERVAL_MS);
  server.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await database.destroy();
  });

  try {
    await migrateDatabase(database);
    await runCleanup();
    const url = await server.listen({ host: settings.HOST, port: settings.PORT });
    return { url, stop: () => server.close() };
  } catch (error) {
    await server.close();
    throw error;
  }
}
