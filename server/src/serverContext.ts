import type { Database } from './db/database.ts';
import type { Mailer } from './mail/mailer.ts';
import type { RegistrationLookup } from './registration/registrationLookup.ts';
import type { ServerSettings } from './settings.ts';

export interface ServerContext {
  settings: ServerSettings;
  database: Database;
  mailer: Mailer;
  registrationLookup: RegistrationLookup;
  getCurrentTime: () => Date;
}
