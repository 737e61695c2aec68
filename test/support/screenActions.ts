import { router, type Href } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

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

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}
