import { reportCommandFailure } from './errors.ts';
import { parseSettings, serverSettingsSchema } from './settings.ts';
import { startServer } from './startServer.ts';

try {
  const server = await startServer(parseSettings(serverSettingsSchema, process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop().catch(reportCommandFailure));
  }
} catch (error) {
  reportCommandFailure(error);
}
