import type { usedCar as englishUsedCar } from '../en/usedCar';
import type { PolishMessages } from '../messageTypes';

export const usedCar: PolishMessages<typeof englishUsedCar> = {
  title: 'Kontrola przed zakupem',
  invitation: 'Przebieg, poduszki, skasowane usterki',
  actions: {
    start: 'Rozpocznij kontrolę',
    stop: 'Zatrzymaj',
    checkAgain: 'Sprawdź ponownie',
    share: 'Udostępnij raport',
  },
  start: {
    title: 'Zobacz, co pamięta auto',
    message:
      'Włącz zapłon, zgaś silnik. Kontrola trwa niecałą minutę i niczego nie zmienia w aucie.',
    checks: 'Co sprawdzamy',
  },
  progress: {
    title: 'Sprawdzanie auta',
    reading: 'Odczyt: %{moduleName}',
    searching: 'Szukanie modułów',
    tip: 'Zostaw włączony zapłon i trzymaj telefon blisko adaptera.',
    modules: 'Moduły',
    mileages: 'Przebiegi',
    vins: 'VIN',
  },
  summary: {
    flagged: {
      one: 'pytanie do sprzedawcy',
      few: 'pytania do sprzedawcy',
      many: 'pytań do sprzedawcy',
      other: 'pytania do sprzedawcy',
    },
    passedOf: 'z %{totalCount} punktów bez uwag',
    passed: 'Bez uwag: %{count}',
    notRead: 'Nie odczytano: %{count}',
    checkedAt: 'Sprawdzono %{date}',
    limits:
      'Raport pokazuje to, co auto ma w pamięci. Nie zastępuje oględzin, jazdy próbnej ani dokumentów.',
  },
  outcomes: {
    cancelled: 'Kontrolę zatrzymano przed końcem. Powtórz ją, aby otrzymać pełny raport.',
    interrupted: 'Kontrola została przerwana. Powtórz ją, aby otrzymać pełny raport.',
  },
  missing: { title: 'Ten raport został usunięty', message: 'Powtórz kontrolę, aby otrzymać nowy.' },
  results: { passed: 'Bez uwag', flagged: 'Zapytaj sprzedawcę', notRead: 'Nie odczytano' },
  relations: {
    higher: 'Więcej niż na liczniku',
    matches: 'Zgodny z licznikiem',
    uncertain: 'Zależy od sposobu odczytu zapisu',
    lower: 'Mniej: część mogła być wymieniona',
    earlier: 'Zapis wcześniejszy, bez sprzeczności',
  },
  mileage: {
    passed: 'Zgodny',
    flagged: 'Niezgodny',
    notRead: 'Niepotwierdzony',
    dashboard: {
      read: 'Licznik',
      unread: 'Licznik',
      uncertain: 'Licznik (jednostka niepewna)',
      entered: 'Licznik (wpisany)',
    },
    sources: {
      fault: 'Ostatnia zapisana usterka',
      brakeDrying: 'Ostatnie osuszanie hamulców',
      batteryInstallation: 'Ostatnia wymiana akumulatora',
      inspectionCounter: 'Przejechane od przeglądu',
    },
  },
  dashboard: {
    title: 'Stan licznika',
    enter: 'Wpisz stan licznika',
    change: 'Zmień stan licznika',
    heading: 'Co pokazuje licznik?',
    message: 'Wpisz przebieg całkowity, nie dzienny. Porównamy go z zapisami w aucie.',
    field: 'Przebieg',
    unit: 'Jednostka na liczniku',
    units: { km: 'Kilometry', mi: 'Mile' },
    invalid: 'Wpisz przebieg cyframi, np. 84 200',
    compare: 'Porównaj',
  },
  evidence: {
    title: 'Co podało auto',
    question: 'Pytanie do sprzedawcy',
    readModules: 'Odczytane moduły',
    otherVin: 'Inny niż w pozostałych modułach',
  },
  counts: {
    // The locative case, since each message puts it after "w".
    modules: {
      one: '%{count} module',
      few: '%{count} modułach',
      many: '%{count} modułach',
      other: '%{count} modułu',
    },
    faults: {
      one: '%{count} usterka',
      few: '%{count} usterki',
      many: '%{count} usterek',
      other: '%{count} usterki',
    },
    warmUps: {
      one: '%{count} rozgrzanie silnika',
      few: '%{count} rozgrzania silnika',
      many: '%{count} rozgrzań silnika',
      other: '%{count} rozgrzania silnika',
    },
    both: '%{first} i %{second}',
  },
  checks: {
    mileage: {
      title: 'Przebieg',
      purpose: 'Licznik a pozostałe zapisy',
      question: 'Czy mogę zobaczyć faktury lub wyniki badań technicznych z przebiegiem?',
    },
    recentClear: {
      title: 'Kasowanie usterek',
      purpose: 'Ślady niedawnego kasowania kodów',
      question: 'Czy w ostatnim roku zapaliła się jakaś kontrolka?',
    },
    airbag: {
      title: 'Poduszki powietrzne',
      purpose: 'Zapisane usterki i zderzenia',
      question: 'Czy auto miało wypadek lub naprawy blacharskie?',
    },
    vin: {
      title: 'VIN',
      purpose: 'Moduły z innego auta',
      question: 'Czy mogę porównać VIN na nadwoziu z dowodem rejestracyjnym?',
    },
    faults: {
      title: 'Kody usterek',
      purpose: 'Każdy moduł, który odpowie',
      question: 'Czy coś w aucie nie działa?',
    },
    service: {
      title: 'Serwis',
      purpose: 'Czy minął termin serwisu',
      question: 'Czy mogę zobaczyć fakturę za ostatni serwis?',
    },
    battery: {
      title: 'Akumulator 12 V',
      purpose: 'Napięcie i naładowanie',
      question: 'Ile lat ma akumulator?',
    },
    dpf: {
      title: 'Filtr cząstek stałych',
      purpose: 'Sadza i regeneracja w dieslach',
      question: 'Czy filtr cząstek stałych jest oryginalny i czy był czyszczony?',
    },
  },
};
