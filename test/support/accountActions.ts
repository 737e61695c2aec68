import { TEST_EMAIL, type FakeBackend } from '../fakeBackend';
import { pressButton, typeText } from './screenActions';

export async function requestCode(email = TEST_EMAIL) {
  await typeText('E-mail address', email);
  await pressButton('Send me a code');
}

/** Signs in from a screen that shows the e-mail field. */
export async function completeSignIn(backend: FakeBackend, email = TEST_EMAIL) {
  await requestCode(email);
  await typeText('Sign-in code', backend.getMailedCode(email));
}
