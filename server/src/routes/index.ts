import { sql } from 'kysely';

import { PLANS } from '../plans.ts';
import type { ServerContext } from '../serverContext.ts';
import { addAccountRoutes } from './accountRoutes.ts';
import { requireSession } from './authentication.ts';
import { addAuthRoutes } from './authRoutes.ts';
import { addSupportRoutes } from './supportRoutes.ts';
import type { TypedServer } from './typedServer.ts';
import { addVehicleRoutes } from './vehicleRoutes.ts';

export async function addRoutes(server: TypedServer, context: ServerContext): Promise<void> {
  server.get('/health', async () => {
    await sql`SELECT 1`.execute(context.database);
    return { status: 'ok' };
  });
  server.get('/plans', () => PLANS);
  addAuthRoutes(server, context);

  await server.register((scope: TypedServer, _options, done) => {
    requireSession(scope, context);
    addAccountRoutes(scope, context);
    addVehicleRoutes(scope, context);
    addSupportRoutes(scope, context);
    done();
  });
}
