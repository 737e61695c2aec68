import {
  type AccountLanguage,
  type CodeRequest,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../contract/account.ts';
import type { Mail } from './mailer.ts';

const TEXTS: Record<AccountLanguage, { title: string; usage: string; disclaimer: string }> = {
  en: {
    title: 'Your Telltale sign-in code',
    usage: `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`,
    disclaimer: "If you didn't ask for this code, you can ignore this e-mail.",
  },
  pl: {
    title: 'Twój kod logowania do Telltale',
    usage: `Wpisz go w aplikacji w ciągu ${SIGN_IN_CODE_LIFETIME_MINUTES} minut. Działa tylko raz.`,
    disclaimer: 'Jeśli to nie Ty prosisz o kod, zignoruj tę wiadomość.',
  },
};

/** The subject omits the code, because mail relays log subjects. */
export function composeSignInMail({ email, language }: CodeRequest, code: string): Mail {
  const { title, usage, disclaimer } = TEXTS[language];
  return { to: email, subject: title, text: [`${title}:`, code, usage, disclaimer].join('\n\n') };
}
