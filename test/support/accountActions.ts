import { router, type Href } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { TEST_EMAIL, type FakeBackend } from '../fakeBackend';
import { advanceTime } from './renderApp';

/** Long enough for a request to the fake backend and the renders that follow it. */
const SETTLE_DURATION_MS = 50;

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await advanceTime(SETTLE_DURATION_MS);
}

export async function confirmSheet(name: string) {
  fireEvent.press(within(await screen.findByTestId('sheet')).getByRole('button', { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(SETTLE_DURATION_MS);
}

export async function openRoute(href: Href) {
  act(() => router.navigate(href));
  await advanceTime(SETTLE_DURATION_MS);
}

export async function requestCode(email = TEST_EMAIL) {
  await typeText('E-mail address', email);
  await pressButton('Send me a code');
}

/** Signs in from a screen that shows the e-mail field. */
export async function completeSignIn(backend: FakeBackend, email = TEST_EMAIL) {
  await requestCode(email);
  await typeText('Sign-in code', backend.getMailedCode(email));
}
