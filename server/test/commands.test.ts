import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test, type TestContext } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { accountSchema } from '../../contract/account.ts';
import { readServerUrl } from './support/readServerUrl.ts';
import { startTestBackend } from './support/testBackend.ts';
import { createTestClient, EMAIL } from './support/testClient.ts';

const MINUTES_PER_DAY = 24 * 60;

function runScript(fileName: string, env: NodeJS.ProcessEnv, scriptArguments: string[] = []) {
  const path = fileURLToPath(new URL(`../src/${fileName}`, import.meta.url));
  const nodeArguments = ['--import', 'tsx', path, ...scriptArguments];
  return promisify(execFile)(process.execPath, nodeArguments, { env });
}

async function startBackendWithAccount(context: TestContext) {
  const backend = await startTestBackend(context);
  const { token } = await backend.signIn();
  return {
    advanceDays: (dayCount: number) => backend.advanceMinutes(dayCount * MINUTES_PER_DAY),
    runProCommand: (...commandArguments: string[]) =>
      runScript('proCommand.ts', backend.environment, commandArguments),
    getEntitlement: async () =>
      accountSchema.parse((await backend.sendRequest('GET', '/me', { token })).body).entitlement,
  };
}

await test('the server refuses to start without AUTH_SECRET', async (context) => {
  const { environment } = await startTestBackend(context);
  await assert.rejects(runScript('main.ts', { ...environment, AUTH_SECRET: undefined }), {
    code: 1,
    stderr: /AUTH_SECRET/,
  });
});

await test('SIGTERM lets a request in progress finish', { timeout: 60_000 }, async (context) => {
  const backend = await startTestBackend(context);
  const serverExit = runScript('main.ts', backend.environment);
  const { child } = serverExit;
  context.after(() => child.kill());
  const url = await readServerUrl(child);

  const pendingResponse = createTestClient(url).requestCode();
  const acceptMail = await backend.mailbox.blockNextMail();
  child.kill('SIGTERM');
  acceptMail();

  assert.equal((await pendingResponse).status, 204);
  await serverExit;
  assert.equal(child.exitCode, 0);
});

await test('"grant" gives Pro for one period of the plan', async (context) => {
  const { runProCommand, getEntitlement, advanceDays } = await startBackendWithAccount(context);
  await runProCommand('grant', 'Driver@Example.com', 'month');
  advanceDays(27);
  assert.equal((await getEntitlement()).plan, 'month');
  advanceDays(5);
  assert.equal((await getEntitlement()).pro, false);
});

await test('a second "grant" adds to the remaining time', async (context) => {
  const { runProCommand, getEntitlement, advanceDays } = await startBackendWithAccount(context);
  await runProCommand('grant', EMAIL, 'month');
  await runProCommand('grant', EMAIL, 'month');
  advanceDays(55);
  assert.equal((await getEntitlement()).pro, true);
});

await test('"end" removes Pro', async (context) => {
  const { runProCommand, getEntitlement } = await startBackendWithAccount(context);
  await runProCommand('grant', EMAIL, 'year');
  await runProCommand('end', EMAIL);
  assert.equal((await getEntitlement()).pro, false);
});

await test('"grant" fails for an address without an account', async (context) => {
  const { runProCommand } = await startBackendWithAccount(context);
  await assert.rejects(runProCommand('grant', 'other@example.com', 'year'), {
    stderr: 'No account has email "other@example.com"\n',
  });
});

await test('an unknown plan prints the usage', async () => {
  await assert.rejects(runScript('proCommand.ts', {}, ['grant', EMAIL, 'week']), {
    stderr: /^Usage/,
  });
});
