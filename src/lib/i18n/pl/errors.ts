import type { errors as englishErrors } from '../en/errors';
import type { PolishMessages } from '../messageTypes';
import { writeErrors } from './writeErrors';

export const errors: PolishMessages<typeof englishErrors> = {
  ...writeErrors,
  permissionDenied: {
    title: 'Potrzebna zgoda na Bluetooth',
    nextStep:
      'Telltale używa Bluetootha tylko do łączenia się z adapterem. Zezwól na to w ustawieniach telefonu.',
  },
  bluetoothOff: {
    title: 'Bluetooth jest wyłączony',
    nextStep: 'Włącz Bluetooth, aby znaleźć adapter.',
  },
  bluetoothUnsupported: {
    title: 'Bluetooth jest niedostępny',
    nextStep:
      'Ten telefon nie połączy się z adapterem. Użyj telefonu z Bluetoothem 4.0 lub nowszym.',
  },
  locationOff: {
    title: 'Lokalizacja jest wyłączona',
    nextStep:
      'Ten telefon wykrywa urządzenia Bluetooth tylko przy włączonej lokalizacji. Telltale nie odczytuje Twojego położenia.',
  },
  connectionFailed: {
    title: 'Nie udało się połączyć z adapterem',
    nextStep: 'Sprawdź, czy jest w gnieździe i blisko telefonu, a potem spróbuj ponownie.',
  },
  connectionLost: {
    title: 'Utracono połączenie',
    nextStep:
      'Sprawdź, czy adapter jest nadal w gnieździe i blisko telefonu, a potem połącz się ponownie.',
  },
  handshakeFailed: {
    title: 'Adapter nie odpowiedział poprawnie',
    nextStep: 'To może być podrobiony lub uszkodzony ELM327 albo zupełnie inne urządzenie.',
  },
  ignitionOff: {
    title: 'Włącz zapłon',
    nextStep: 'Adapter działa, ale auto nie odpowiada. Nie musisz uruchamiać silnika.',
  },
  adapterTimeout: {
    title: 'Adapter przestał odpowiadać',
    nextStep: 'Wyjmij go, włóż z powrotem i połącz się ponownie.',
  },
  adapterReset: {
    title: 'Adapter uruchomił się ponownie',
    nextStep:
      'Dociśnij go w gnieździe i spróbuj ponownie. Przyczyną może być też słaby akumulator.',
  },
  adapterUnsupported: {
    title: 'Ten adapter tego nie obsługuje',
    nextStep: 'Użyj Telltale Link lub oryginalnego ELM327 w wersji 1.4 albo nowszej.',
  },
  busError: {
    title: 'Adapter nie ma łączności z autem',
    nextStep: 'Sprawdź, czy zapłon jest włączony, a adapter dociśnięty, i spróbuj ponownie.',
  },
  noResponse: {
    title: 'Auto nie odpowiedziało',
    nextStep: 'Sprawdź, czy zapłon jest włączony, i spróbuj ponownie.',
  },
  negativeResponse: {
    title: 'Auto odrzuciło polecenie',
    nextStep: 'Wyłącz i włącz zapłon, a potem spróbuj ponownie.',
  },
  malformedResponse: {
    title: 'Odpowiedź auta była nieczytelna',
    nextStep: 'Zamknij inne aplikacje, które używają adaptera, i spróbuj ponownie.',
  },
  requestUnsupported: {
    title: 'Twoje auto tego nie obsługuje',
    nextStep: 'Ten moduł nie ma takiej funkcji. Sprawdź model i rocznik pojazdu w Garażu.',
  },
  moduleBusy: {
    title: 'Auto jest zajęte',
    nextStep: 'Odczekaj kilka sekund i spróbuj ponownie.',
  },
  conditionsNotMet: {
    title: 'Auto nie jest na to gotowe',
    nextStep: 'Zaparkuj, zgaś silnik i zostaw włączony zapłon, a potem spróbuj ponownie.',
  },
  moduleLocked: {
    title: 'Producent auta to zablokował',
    nextStep: 'Telltale nie odblokuje tego modułu. Może to zrobić autoryzowany serwis.',
  },
  moduleLockedOut: {
    title: 'Moduł jest chwilowo zablokowany',
    nextStep: 'Zostaw włączony zapłon na dziesięć minut i spróbuj ponownie.',
  },
  moduleWriteFailed: {
    title: 'Moduł nie zdołał zapisać zmiany',
    nextStep: 'Sprawdź, czy akumulator jest naładowany, i spróbuj ponownie.',
  },
  connectionBusy: {
    title: 'Trwa inna operacja',
    nextStep: 'Poczekaj na jej koniec lub ją anuluj, a potem spróbuj ponownie.',
  },
  proRequired: {
    title: 'To wymaga Telltale Pro',
    nextStep: 'Wybierz plan lub przywróć zakup w Ustawieniach.',
  },
  storageFull: {
    title: 'Pamięć telefonu jest pełna',
    nextStep: 'Zwolnij trochę miejsca i spróbuj ponownie.',
  },
  unexpected: {
    title: 'Coś poszło nie tak',
    nextStep: 'Spróbuj ponownie. Jeśli to się powtarza, napisz do nas z Ustawień.',
  },
};
