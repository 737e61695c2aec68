import type { account as englishAccount } from '../en/account';
import type { PolishMessages } from '../messageTypes';

export const account: PolishMessages<typeof englishAccount> = {
  welcome: {
    title: 'Zrozum, co mówi\nTwoje auto',
    message: 'Sprawdź każdą kontrolkę, włącz ukryte funkcje i samodzielnie zrób prosty serwis.',
    skip: 'Pomiń',
  },
  signIn: {
    action: 'Zaloguj się',
    title: 'Zaloguj się e-mailem',
    message: 'Wyślemy Ci kod, więc hasło nie jest potrzebne. Twój garaż zostaje w tym telefonie.',
    email: 'Adres e-mail',
    invalidEmail: 'Wpisz adres e-mail, np. jan@example.com',
    sendCode: 'Wyślij mi kod',
  },
  code: {
    title: 'Sprawdź pocztę',
    sentTo: 'Wpisz sześciocyfrowy kod wysłany na adres',
    label: 'Kod logowania',
    hint: 'Kod działa przez %{minuteCount} minut. Nie dotarł? Zajrzyj do spamu.',
    resend: 'Wyślij nowy kod',
    resendIn: 'Wyślij nowy kod za %{secondCount} s',
    resent: 'Nowy kod jest w drodze',
    changeEmail: 'Użyj innego adresu',
  },
  expired: {
    title: 'Zaloguj się ponownie',
    message: 'Twoja sesja wygasła. Garaż i historia nadal są w tym telefonie.',
    later: 'Nie teraz',
  },
  lookup: {
    action: 'Wyszukaj',
    hint: 'Brytyjski numer uzupełni markę, rok i paliwo.',
    signInRequired: 'Zaloguj się, aby wyszukać brytyjski numer, albo wpisz dane samodzielnie.',
    invalidRegistration: 'Podaj brytyjski numer, np. AB12 CDE, albo wpisz dane samodzielnie.',
    found: 'Marka, rok i paliwo są uzupełnione. Sprawdź je i dodaj model.',
  },
  errors: {
    offline: 'Włącz Wi-Fi lub dane komórkowe i spróbuj ponownie.',
    requestTimeout: 'To trwało zbyt długo. Sprawdź zasięg i spróbuj ponownie.',
    unavailable: 'Nie udało się teraz połączyć z Telltale. Spróbuj za chwilę.',
    invalidCode: {
      one: 'Kod jest błędny lub wygasł. Została %{count} próba.',
      few: 'Kod jest błędny lub wygasł. Zostały %{count} próby.',
      many: 'Kod jest błędny lub wygasł. Zostało %{count} prób.',
      other: 'Kod jest błędny lub wygasł. Zostało %{count} próby.',
    },
    addressLocked: {
      one: 'Zbyt wiele błędnych kodów. Poproś o nowy za %{count} minutę.',
      few: 'Zbyt wiele błędnych kodów. Poproś o nowy za %{count} minuty.',
      many: 'Zbyt wiele błędnych kodów. Poproś o nowy za %{count} minut.',
      other: 'Zbyt wiele błędnych kodów. Poproś o nowy za %{count} minuty.',
    },
    rateLimited: {
      one: 'Zbyt wiele prób. Spróbuj ponownie za %{count} minutę.',
      few: 'Zbyt wiele prób. Spróbuj ponownie za %{count} minuty.',
      many: 'Zbyt wiele prób. Spróbuj ponownie za %{count} minut.',
      other: 'Zbyt wiele prób. Spróbuj ponownie za %{count} minuty.',
    },
    vehicleNotFound: 'Nie znaleźliśmy tego numeru. Sprawdź go albo wpisz dane samodzielnie.',
    unexpected: 'Coś poszło nie tak. Spróbuj ponownie.',
  },
};
