import type { history as englishHistory } from '../en/history';
import type { PolishMessages } from '../messageTypes';

export const history: PolishMessages<typeof englishHistory> = {
  chooseVehicle: 'Wybierz pojazd',
  changeVehicle: '%{name}, zmień pojazd',
  filterLabel: 'Rodzaj wpisu',
  filters: {
    all: 'Wszystko',
    scan: 'Skany',
    write: 'Zmiany',
    procedure: 'Serwis',
    snapshot: 'Odczyty',
    usedCarCheck: 'Kontrole',
  },
  showAll: 'Pokaż wszystko',
  scanCar: 'Skanuj auto',
  noVehicle: {
    title: 'Historia jest pusta',
    message: 'Dodaj pojazd, a znajdziesz tu jego skany, zmiany i procedury serwisowe.',
    action: 'Dodaj pojazd',
  },
  empty: {
    all: {
      title: 'Nic jeszcze nie zapisano',
      message: 'Trafi tu każdy skan, zmiana, procedura, odczyt i kontrola tego auta.',
    },
    scan: {
      title: 'Brak skanów',
      message: 'Zeskanuj auto w Diagnostyce, aby zobaczyć tu jego usterki.',
    },
    write: {
      title: 'Brak zmian',
      message: 'Pojawią się tu ustawienia zmienione lub przywrócone w Personalizacji.',
    },
    procedure: {
      title: 'Brak procedur',
      message: 'Każda procedura uruchomiona w Serwisie pojawi się tu wraz z wynikiem.',
    },
    snapshot: {
      title: 'Brak zapisanych odczytów',
      message: 'Zapisz odczyt w Danych na żywo, aby zachować wartości z danej chwili.',
    },
    usedCarCheck: {
      title: 'Brak kontroli',
      message: 'Uruchom kontrolę przed zakupem na karcie Pojazd, aby otrzymać raport.',
    },
  },
  loadError: {
    title: 'Nie udało się otworzyć historii',
    message: 'Nic nie zostało usunięte. Spróbuj ponownie lub uruchom aplikację od nowa.',
  },
  pageError: 'Nie udało się wczytać części wpisów.',
  missing: {
    title: 'Tego wpisu już nie ma',
    message: 'Mógł zostać usunięty razem z pojazdem.',
    action: 'Wróć do historii',
  },
  export: {
    action: 'Eksportuj',
    share: 'Udostępnij',
    message: 'Eksport zawiera nazwę auta oraz zapisany VIN i numer rejestracyjny.',
    pdf: { title: 'Udostępnij jako PDF', subtitle: 'Raport A4 do wysłania lub wydruku' },
    mail: { title: 'Wyślij e-mailem', subtitle: 'Wiadomość z gotowym tekstem' },
    text: { title: 'Udostępnij jako tekst', subtitle: 'Plik tekstowy dla innej aplikacji' },
    noMailApp: 'Brak aplikacji pocztowej. Wybierz inną',
    prepareFailed: {
      title: 'Nie udało się przygotować eksportu',
      message: 'Sprawdź, czy w telefonie jest wolne miejsce, i spróbuj ponownie.',
    },
    openFailed: 'Nie udało się otworzyć eksportu. Spróbuj ponownie lub udostępnij go inaczej.',
  },
  document: {
    model: 'Pojazd',
    engine: 'Silnik',
    registration: 'Nr rejestracyjny',
    vin: 'VIN',
    footer:
      'Sporządzono w Telltale z danych zgłoszonych wtedy przez auto. Dokument nie zastępuje przeglądu u mechanika.',
  },
  scan: {
    title: 'Skan',
    fullTitle: 'Pełny skan',
    newFaults: {
      one: '%{count} nowa usterka',
      few: '%{count} nowe usterki',
      many: '%{count} nowych usterek',
      other: '%{count} nowej usterki',
    },
    unreadModules: 'Moduły nieodczytane w pełni',
    healthyModules: 'Moduły bez usterek',
    noEmissionFaults: 'Brak usterek emisji',
    clearedCount: 'Skasowano: %{count}',
    cleared: {
      one: 'Skasowano %{count} usterkę; auto nie powtórzyło jeszcze testów',
      few: 'Skasowano %{count} usterki; auto nie powtórzyło jeszcze testów',
      many: 'Skasowano %{count} usterek; auto nie powtórzyło jeszcze testów',
      other: 'Skasowano %{count} usterki; auto nie powtórzyło jeszcze testów',
    },
    clearFailed: 'Próbowano skasować kody, ale nie potwierdzono ich usunięcia.',
    overlap: {
      one: '%{count} usterkę podano pod kodem standardowym i numerem producenta, a policzono raz.',
      few: '%{count} usterki podano pod kodem standardowym i numerem producenta, a policzono raz.',
      many: '%{count} usterek podano pod kodem standardowym i numerem producenta, a policzono raz.',
      other:
        '%{count} usterki podano pod kodem standardowym i numerem producenta, a policzono raz.',
    },
  },
  procedure: { abortedAfter: 'po %{duration}' },
  usedCarCheck: {
    flagged: {
      one: '%{count} pytanie',
      few: '%{count} pytania',
      many: '%{count} pytań',
      other: '%{count} pytania',
    },
    passed: 'Bez uwag',
    notRead: 'Niepełna',
    overview: 'W skrócie',
    flaggedEvidence: 'Uwaga',
  },
  snapshot: {
    valueCount: {
      one: '%{count} parametr',
      few: '%{count} parametry',
      many: '%{count} parametrów',
      other: '%{count} parametru',
    },
  },
};
