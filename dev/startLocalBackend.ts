import { parseSettings, serverSettingsSchema } from '../server/src/settings.ts';
import { type RunningServer, startServer } from '../server/src/startServer.ts';
import { createLocalEnvironment } from '../server/test/support/localSettings.ts';
import { getBackendPorts } from './ports';
import { startSmtpSink } from './smtpSink';

interface LocalBackendOptions {
  appPort: number;
  databaseUrl: string;
  /** Server settings that replace the local defaults. */
  environment: Record<string, string>;
  printLine: (line: string) => void;
}

/** Starts the SMTP sink and the real server on the ports that belong to `appPort`. */
export async function startLocalBackend(options: LocalBackendOptions): Promise<RunningServer> {
  const { appPort, databaseUrl, environment, printLine } = options;
  const { apiPort, inboxPort } = getBackendPorts(appPort);
  const allowedOrigins = [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`];
  const { smtpUrl } = await startSmtpSink({ inboxPort, allowedOrigins, printLine });
  return startServer(
    parseSettings(serverSettingsSchema, {
      ...createLocalEnvironment(databaseUrl, smtpUrl),
      PORT: String(apiPort),
      CORS_ORIGINS: allowedOrigins.join(),
      LOG_LEVEL: 'warn',
      ...environment,
    }),
  );
}
