import { randomBytes } from 'node:crypto';

/** The required environment variables of a local server, with a new secret and any free port. */
export function createLocalEnvironment(databaseUrl: string, smtpUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    MAIL_FROM: 'sign-in@telltale.example',
    SUPPORT_ADDRESS: 'support@telltale.example',
    PORT: '0',
  };
}
