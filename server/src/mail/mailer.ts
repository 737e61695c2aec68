import nodemailer from 'nodemailer';

import { createUnavailableError } from '../errors.ts';
import type { ServerSettings } from '../settings.ts';

/** A plain-text message. There is no HTML part, so a user's text is never rendered as markup. */
export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: string }[];
}

export interface Mailer {
  /** Resolves when the SMTP server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
}

/** Short enough for the client to receive a 503 before its own 15 s timeout. */
const SMTP_TIMEOUT_MS = 8_000;

export function createSmtpMailer(settings: ServerSettings): Mailer {
  const transport = nodemailer.createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = { name: 'Telltale', address: settings.MAIL_FROM };
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        throw createUnavailableError('SMTP', error);
      }
    },
  };
}
