import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import { MAX_SUPPORT_LOG_LENGTH } from '../../contract/support.ts';
import { startTestBackend } from './support/testBackend.ts';
import { EMAIL } from './support/testClient.ts';

async function sendSupportMessage(context: TestContext, body: object) {
  const backend = await startTestBackend(context);
  const { token } = await backend.signIn();
  const { status } = await backend.sendRequest('POST', '/support', { token, body });
  return { status, mail: backend.mailbox.getLastMail() };
}

await test('the message and details reach support with the user as Reply-To', async (context) => {
  const { mail } = await sendSupportMessage(context, { message: 'Żółta', details: 'Škoda' });
  assert.deepEqual(mail.envelopeRecipients, ['support@telltale.example']);
  assert.equal(mail.replyTo?.text, EMAIL);
  assert.equal(mail.text?.trim(), 'Żółta\n\nŠkoda');
});

await test('a log of the maximum length is attached', async (context) => {
  const log = 'A'.repeat(MAX_SUPPORT_LOG_LENGTH);
  const { mail } = await sendSupportMessage(context, { message: 'Hello', log });
  assert.equal(mail.attachments[0]?.content.toString(), log);
});

await test('header lines and markup in a message stay text', async (context) => {
  const message = 'Bcc: other@example.com\n\n.\n<b>Hello</b>';
  const { mail } = await sendSupportMessage(context, { message });
  assert.deepEqual(mail.envelopeRecipients, ['support@telltale.example']);
  assert.equal(mail.html, false);
  assert.equal(mail.text?.trim(), message);
});

await test('a blank message returns 400', async (context) => {
  assert.equal((await sendSupportMessage(context, { message: ' \n' })).status, 400);
});
