import { startLocalBackend } from '../../dev/startLocalBackend';
import { createTemporaryDatabase } from '../../server/test/support/localPostgres.ts';
import { APP_PORT } from './appPort';

/** Runs the real server and the SMTP sink on a temporary database until SIGTERM. */
async function serveBackend() {
  const database = await createTemporaryDatabase();
  try {
    const server = await startLocalBackend({
      appPort: APP_PORT,
      databaseUrl: database.url,
      // Every test signs in from the same IP address.
      environment: { IP_REQUEST_LIMIT: '10000' },
      printLine: () => undefined,
    });
    await new Promise((resolve) => process.on('SIGTERM', resolve));
    await server.stop();
  } finally {
    await database.drop();
  }
  process.exit();
}

void serveBackend();
