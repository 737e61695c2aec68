import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getBackendPorts } from '../../dev/ports';
import { APP_PORT } from './appPort';

const { apiPort, inboxPort } = getBackendPorts(APP_PORT);

export const API_URL = `http://127.0.0.1:${apiPort}`;

/** Tests share one server, so each needs its own address. */
export function createUniqueEmail() {
  return `sam.${randomBytes(3).toString('hex')}@example.com`;
}

/** Returns the code in the newest mail that the SMTP sink received for `email`. */
export async function readMailedCode(email: string) {
  const query = new URLSearchParams({ email }).toString();
  const response = await fetch(`http://127.0.0.1:${inboxPort}/last-code?${query}`);
  const lastCode = (await response.json()) as { code: string } | null;
  if (!lastCode) throw new Error(`No sign-in mail was delivered to ${email}`);
  return lastCode.code;
}

/** Signs in to a new account through the page's API client, without the sign-in screens. */
export async function createSession(page: Page) {
  const email = createUniqueEmail();
  const codeRequest = { email, language: 'en' as const };
  await page.evaluate((request) => telltale.services.apiClient.requestCode(request), codeRequest);
  const verifyRequest = { email, code: await readMailedCode(email) };
  await page.evaluate((request) => telltale.services.apiClient.verifyCode(request), verifyRequest);
}

/** Buys the yearly plan in the fake store, if the page has a session. */
export async function purchasePro(page: Page) {
  await page.evaluate(async () => {
    const { tokenStore, billing } = telltale.services;
    if ((await tokenStore.getToken()) !== null) await billing.purchase('year');
  });
}
