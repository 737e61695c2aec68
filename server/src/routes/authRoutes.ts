import { codeRequestSchema, type Session, verifyRequestSchema } from '../../../contract/account.ts';
import { hashSessionToken } from '../auth/secrets.ts';
import { authenticateToken, getBearerToken } from '../auth/sessions.ts';
import { sendSignInCode, verifySignInCode } from '../auth/signIn.ts';
import { deleteSession } from '../db/sessions.ts';
import { IP_LIMITED_ROUTE } from '../rateLimits.ts';
import type { ServerContext } from '../serverContext.ts';
import type { TypedServer } from './typedServer.ts';

export function addAuthRoutes(server: TypedServer, context: ServerContext): void {
  server.post(
    '/auth/code',
    { config: IP_LIMITED_ROUTE, schema: { body: codeRequestSchema } },
    async (request, reply) => {
      await sendSignInCode(context, request.body);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    { config: IP_LIMITED_ROUTE, schema: { body: verifyRequestSchema } },
    async (request): Promise<Session> => {
      const token = await verifySignInCode(context, request.body);
      return { token, account: await authenticateToken(context, token) };
    },
  );

  server.post('/auth/sign-out', async (request, reply) => {
    await deleteSession(context.database, hashSessionToken(getBearerToken(request)));
    return reply.code(204).send();
  });
}
