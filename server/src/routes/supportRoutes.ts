import { supportRequestSchema } from '../../../contract/support.ts';
import type { Mail } from '../mail/mailer.ts';
import { IP_LIMITED_ROUTE, runWithinAddressLimit } from '../rateLimits.ts';
import type { ServerContext } from '../serverContext.ts';
import { getAccount } from './authentication.ts';
import type { TypedServer } from './typedServer.ts';

const SUPPORT_BODY_LIMIT_BYTES = 1024 * 1024;

export function addSupportRoutes(server: TypedServer, context: ServerContext): void {
  server.post(
    '/support',
    {
      config: IP_LIMITED_ROUTE,
      bodyLimit: SUPPORT_BODY_LIMIT_BYTES,
      schema: { body: supportRequestSchema },
    },
    async (request, reply) => {
      const { email, language } = getAccount(request);
      const { message, details, log } = request.body;
      const mail: Mail = {
        to: context.settings.SUPPORT_ADDRESS,
        replyTo: email,
        subject: `Telltale support request (${language})`,
        text: `${message}\n\n${details}`,
        attachments: log === '' ? [] : [{ filename: 'adapter-log.txt', content: log }],
      };
      await runWithinAddressLimit(context, { action: 'sendSupportMail', email }, () =>
        context.mailer.sendMail(mail),
      );
      return reply.code(204).send();
    },
  );
}
