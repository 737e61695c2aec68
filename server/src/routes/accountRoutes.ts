import { type Account, accountUpdateSchema } from '../../../contract/account.ts';
import { hashAddress } from '../auth/secrets.ts';
import { runWithAddressLock } from '../db/addressLock.ts';
import { deleteAddressRows } from '../db/retention.ts';
import { deleteUser, updateUserLanguage } from '../db/users.ts';
import type { ServerContext } from '../serverContext.ts';
import { getAccount } from './authentication.ts';
import type { TypedServer } from './typedServer.ts';

export function addAccountRoutes(server: TypedServer, { database, settings }: ServerContext): void {
  server.get('/me', getAccount);

  server.patch(
    '/me',
    { schema: { body: accountUpdateSchema } },
    async (request): Promise<Account> => {
      const account = getAccount(request);
      await updateUserLanguage(database, account.id, request.body.language);
      return { ...account, language: request.body.language };
    },
  );

  server.delete('/me', async (request, reply) => {
    const account = getAccount(request);
    const addressHash = hashAddress(settings.AUTH_SECRET, account.email);
    await runWithAddressLock(database, addressHash, async (transaction) => {
      await deleteUser(transaction, account.id);
      await deleteAddressRows(transaction, addressHash);
    });
    return reply.code(204).send();
  });
}
