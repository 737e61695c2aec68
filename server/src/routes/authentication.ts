import type { FastifyRequest } from 'fastify';

import type { Account } from '../../../contract/account.ts';
import { authenticateToken, getBearerToken } from '../auth/sessions.ts';
import type { ServerContext } from '../serverContext.ts';
import type { TypedServer } from './typedServer.ts';

const ACCOUNT_DECORATOR = 'account';

/** Makes every route of `scope` answer 401 without a valid session, before it reads the body. */
export function requireSession(scope: TypedServer, context: ServerContext): void {
  scope.decorateRequest(ACCOUNT_DECORATOR, null);
  scope.addHook('onRequest', async (request) => {
    const account = await authenticateToken(context, getBearerToken(request));
    request.setDecorator(ACCOUNT_DECORATOR, account);
  });
}

/** Throws on a route outside the scope of `requireSession`. */
export function getAccount(request: FastifyRequest): Account {
  return request.getDecorator<Account>(ACCOUNT_DECORATOR);
}
