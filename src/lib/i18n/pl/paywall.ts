import type { paywall as englishPaywall } from '../en/paywall';
import type { PolishMessages } from '../messageTypes';

export const paywall: PolishMessages<typeof englishPaywall> = {
  titles: {
    general: 'Więcej możliwości z Pro',
    clearCodes: 'Kasuj kody z Pro',
    writeSetting: 'Zmieniaj ustawienia z Pro',
    runProcedure: 'Serwisuj auto z Pro',
    advancedDiagnostics: 'Zajrzyj głębiej z Pro',
  },
  benefits: {
    clearCodes: 'Kasuj usterki w każdym module',
    clearEngineCodes: 'Kasuj usterki silnika i emisji spalin',
    anySettings: 'Zmieniaj ukryte ustawienia w obsługiwanych autach',
    anyProcedures: 'Wykonuj procedury serwisowe w obsługiwanych autach',
    settings: {
      one: 'Zmieniaj %{count} ustawienie w modelu %{model}',
      few: 'Zmieniaj do %{count} ustawień w modelu %{model}',
      many: 'Zmieniaj do %{count} ustawień w modelu %{model}',
      other: 'Zmieniaj %{count} ustawienia w modelu %{model}',
    },
    procedures: {
      one: 'Wykonuj %{count} procedurę serwisową',
      few: 'Wykonuj %{count} procedury serwisowe',
      many: 'Wykonuj %{count} procedur serwisowych',
      other: 'Wykonuj %{count} procedury serwisowej',
    },
    advancedDiagnostics: 'Korzystaj z diagnostyki rozszerzonej Forda',
    makerAdapterRequired: 'Diagnostyka tego auta wymaga adaptera producenta',
  },
  plans: { year: 'Roczny', quarter: '3 miesiące', month: 'Miesięczny' },
  monthlyPrice: '%{price} miesięcznie',
  billedMonthly: 'Płatność co miesiąc',
  trialBadge: 'Miesiąc gratis',
  terms: {
    trial: 'Za darmo do %{date}, potem %{price} rocznie.',
    year: '%{price} dziś, a potem co rok.',
    quarter: '%{price} dziś, a potem co 3 miesiące.',
    month: '%{price} dziś, a potem co miesiąc.',
    renewal: 'Odnawia się, dopóki nie zrezygnujesz.',
  },
  startTrial: 'Zacznij darmowy miesiąc',
  subscribe: 'Subskrybuj',
  pending: 'Przetwarzanie zakupu',
  cancelled: 'Zakup anulowany. Nie pobraliśmy opłaty.',
  refused:
    'Zakup został odrzucony. Nie pobraliśmy opłaty. Spróbuj później lub napisz do nas z Ustawień.',
  signInRequired:
    'Zaloguj się, aby zobaczyć plany lub użyć posiadanego Pro. Twój garaż się nie zmieni.',
  freeFeatures: 'Odczyt usterek i danych na żywo jest zawsze bezpłatny.',
  refreshRequired: {
    title: 'Włącz internet, aby dalej używać Pro',
    message:
      'Pro działa bez internetu przez 7 dni. Połącz się na chwilę, abyśmy mogli je potwierdzić.',
  },
  restore: {
    action: 'Przywróć',
    restored: 'Pro znów działa w tym telefonie',
    nothingFound: 'To konto nie ma subskrypcji do przywrócenia',
  },
  activated: 'Pro jest aktywne',
};
