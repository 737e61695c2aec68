import { z } from 'zod';

import { emailSchema } from '../../contract/account.ts';
import { planCodeSchema } from '../../contract/billing.ts';
import { createDatabase, type Database } from './db/database.ts';
import { deleteEntitlement, extendEntitlement } from './db/entitlements.ts';
import { findUserId } from './db/users.ts';
import { reportCommandFailure } from './errors.ts';
import { databaseSettingsSchema, parseSettings } from './settings.ts';

const USAGE = `Usage: npm run pro -w server -- grant <email> <${planCodeSchema.options.join('|')}>
       npm run pro -w server -- end <email>`;

const argumentsSchema = z.union([
  z.tuple([z.literal('grant'), emailSchema, planCodeSchema]),
  z.tuple([z.literal('end'), emailSchema]),
]);

/** Returns the line to print. */
async function changeEntitlement(
  database: Database,
  [action, email, plan]: z.infer<typeof argumentsSchema>,
): Promise<string> {
  const userId = await findUserId(database, email);
  if (userId === null) throw new Error(`No account has email "${email}"`);

  if (action === 'end') {
    await deleteEntitlement(database, userId);
    return `Ended Pro for ${email}`;
  }
  const expiresAt = await extendEntitlement(database, userId, plan);
  return `Granted Pro to ${email} until ${expiresAt.toISOString()}`;
}

async function runCommand(): Promise<void> {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) throw new Error(USAGE);

  const database = createDatabase(parseSettings(databaseSettingsSchema, process.env).DATABASE_URL);
  try {
    console.log(await changeEntitlement(database, parsedArguments.data));
  } finally {
    await database.destroy();
  }
}

await runCommand().catch(reportCommandFailure);
