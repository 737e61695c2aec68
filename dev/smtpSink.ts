import { once } from 'node:events';
import { createServer } from 'node:http';

import { findSignInCode, startSmtpServer } from '../server/test/support/smtpServer.ts';

interface SmtpSinkOptions {
  inboxPort: number;
  /** Origins whose pages may read `GET /last-code`. */
  allowedOrigins: readonly string[];
  printLine: (line: string) => void;
}

/**
 * Receives the local server's mail and prints it. `GET /last-code[?email=…]` on `inboxPort` returns
 * `{ email, code }` of the newest sign-in mail, or null. Both listeners are on loopback only.
 */
export async function startSmtpSink({
  inboxPort,
  allowedOrigins,
  printLine,
}: SmtpSinkOptions): Promise<{ smtpUrl: string }> {
  const sentCodes: { email: string; code: string }[] = [];

  const smtpServer = await startSmtpServer((mail) => {
    const email = mail.envelopeRecipients.join(', ');
    const code = findSignInCode(mail);
    if (code !== null) sentCodes.push({ email, code });
    printLine(`Mail to ${email}: ${mail.subject ?? ''}: ${code ?? mail.text ?? ''}`);
  });

  const inbox = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    if (pathname !== '/last-code') {
      response.writeHead(404).end();
      return;
    }
    const { origin = '' } = request.headers;
    if (allowedOrigins.includes(origin)) response.setHeader('access-control-allow-origin', origin);
    const email = searchParams.get('email');
    const lastCode = sentCodes.findLast((entry) => email === null || entry.email === email);
    response.setHeader('content-type', 'application/json').end(JSON.stringify(lastCode ?? null));
  });
  await once(inbox.listen(inboxPort, '127.0.0.1'), 'listening');

  return { smtpUrl: smtpServer.url };
}
