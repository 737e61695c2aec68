import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import type { TestContext } from 'node:test';

import { sessionSchema } from '../../../contract/account.ts';
import { parseSettings, serverSettingsSchema } from '../../src/settings.ts';
import { startServer } from '../../src/startServer.ts';
import { addMinutes } from '../../src/time.ts';
import { fakeRegistrationLookup } from '../fakeRegistrationLookup.ts';
import { createTemporaryDatabase, dumpTables } from './localPostgres.ts';
import { createLocalEnvironment } from './localSettings.ts';
import { startOutageProxy } from './outageProxy.ts';
import { findSignInCode, type ReceivedMail, startSmtpServer } from './smtpServer.ts';
import { createTestClient, EMAIL } from './testClient.ts';

function createMailbox() {
  const mails: ReceivedMail[] = [];
  const events = new EventEmitter();
  let isBlocked = false;
  return {
    mails,
    receiveMail: async (mail: ReceivedMail) => {
      mails.push(mail);
      events.emit('mail');
      if (isBlocked) await once(events, 'unblock');
    },
    /** Resolves at the next message, with a function that lets the SMTP server accept it. */
    blockNextMail: async () => {
      isBlocked = true;
      await once(events, 'mail');
      isBlocked = false;
      return () => events.emit('unblock');
    },
    getLastMail: () => mails.at(-1) ?? assert.fail('No mail was delivered'),
  };
}

/** Starts a server with its own database, SMTP server and clock, and removes them after the test. */
export async function startTestBackend(test: TestContext, overrides: Record<string, string> = {}) {
  const mailbox = createMailbox();
  const database = await createTemporaryDatabase();
  const smtpServer = await startSmtpServer(mailbox.receiveMail);
  const postgresProxy = await startOutageProxy(database.url);
  const smtpProxy = await startOutageProxy(smtpServer.url);
  const cleanupTasks: (() => Promise<void> | void)[] = [
    postgresProxy.stop,
    smtpProxy.stop,
    smtpServer.stop,
    database.drop,
  ];
  test.after(async () => {
    for (const runCleanupTask of cleanupTasks) await runCleanupTask();
  });

  const environment = { ...createLocalEnvironment(postgresProxy.url, smtpProxy.url), ...overrides };
  const logLines: string[] = [];
  let currentTime = new Date();

  async function startInstance() {
    const server = await startServer(parseSettings(serverSettingsSchema, environment), {
      registrationLookup: fakeRegistrationLookup,
      getCurrentTime: () => currentTime,
      logStream: { write: (line) => void logLines.push(line) },
    });
    cleanupTasks.unshift(server.stop);
    return createTestClient(server.url);
  }
  const client = await startInstance();

  /** Requests a code and returns it from the delivered mail. */
  async function obtainCode(email = EMAIL) {
    assert.equal((await client.requestCode(email)).status, 204);
    return findSignInCode(mailbox.getLastMail()) ?? assert.fail('The mail has no code');
  }

  return {
    ...client,
    mailbox,
    environment,
    logLines,
    postgresProxy,
    smtpProxy,
    startInstance,
    obtainCode,
    dumpTables: () => dumpTables(database.url),
    advanceMinutes: (minuteCount: number) => {
      currentTime = addMinutes(currentTime, minuteCount);
    },
    signIn: async (email = EMAIL) => {
      const response = await client.verifyCode(await obtainCode(email), email);
      return sessionSchema.parse(response.body);
    },
  };
}
