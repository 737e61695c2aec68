import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  envelopeRecipients: string[];
}

/** Listens on a free loopback port. It accepts each message after `onMail` has resolved. */
export async function startSmtpServer(onMail: (mail: ReceivedMail) => Promise<void> | void) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const envelopeRecipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream)
        .then((mail) => onMail({ ...mail, envelopeRecipients }))
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

export function findSignInCode(mail: ParsedMail) {
  return mail.text?.match(/^\d{6}$/m)?.[0] ?? null;
}
