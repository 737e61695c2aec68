import { expect } from '@playwright/test';

import { createUniqueEmail, readMailedCode } from './account';
import type { AppPage } from './appPage';

export const FRESH_INSTALL = { preferences: { hasCompletedWelcome: false } };

/** Submits the e-mail form, and returns the code from the delivered mail. */
export async function requestCode(app: AppPage, email = createUniqueEmail()) {
  await app.getField('account.signIn.email').fill(` ${email.toUpperCase()} `);
  await app.getButton('account.signIn.sendCode').click();
  await app.getText('account.code.title').waitFor();
  return readMailedCode(email);
}

/** Enters `code`, and waits for the server's response. */
export async function enterCode(app: AppPage, code: string) {
  const response = app.page.waitForResponse('**/auth/verify');
  await app.getField('account.code.label').fill(code);
  await response;
}

export async function enterWrongCodes(app: AppPage, correctCode: string, attemptCount: number) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    await enterCode(app, correctCode === '000000' ? '000001' : '000000');
    await expect(app.getField('account.code.label')).toHaveValue('');
  }
}
