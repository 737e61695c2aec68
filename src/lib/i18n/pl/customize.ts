import type { customize as englishCustomize } from '../en/customize';
import type { PolishMessages } from '../messageTypes';

export const customize: PolishMessages<typeof englishCustomize> = {
  title: 'Personalizacja',
  search: 'Szukaj ustawień',
  hiddenFeature: 'Ukryta funkcja fabryczna',
  unknownValue: 'Nieznana',
  noSettings: {
    title: 'Brak ustawień dla tego auta',
    message:
      'Udostępniamy tylko zmiany, o których wiadomo, że działają, a dla tego modelu jeszcze ich nie mamy. Nie dotyczy to diagnostyki ani danych na żywo.',
  },
  noMatches: {
    title: 'Brak pasujących ustawień',
    message: 'Wpisz inne słowo, na przykład „pas” lub „światła”.',
  },
  unavailable: {
    title: 'Niedostępne w tym aucie',
    notRead: '%{module}: brak odpowiedzi',
    unknownModuleVersion: '%{module}: nieznana wersja modułu',
    moduleLocked: '%{module}: blokada producenta',
    footnote: 'Zmieniamy tylko moduły, które potrafimy odczytać i rozpoznać.',
    readAgain: 'Odczytaj ponownie',
  },
  sheet: {
    currentValue: 'Obecna wartość',
    undoOnly: 'Aby włączyć to ponownie, cofnij zmianę w Historii lub przywróć kopię zapasową.',
    mixedValue: 'Obecnie to ustawienie różni się między profilami kierowców.',
    assurance:
      'Najpierw robimy kopię zapasową modułu, a po zapisie sprawdzamy, czy przyjął zmianę.',
    write: 'Zapisz',
  },
  conditions: {
    checking: 'Sprawdzanie auta…',
    ignitionOn: 'Zapłon wł.',
    ignitionOff: 'Zapłon wyłączony',
    battery: 'Akumulator %{voltage}',
    parked: 'Auto stoi',
    moving: 'W ruchu',
    engineRunning: 'Silnik pracuje',
  },
  confirmations: {
    safetyReminder: {
      title: 'Wyłączyć ostrzeżenie?',
      message:
        'Auto przestanie ostrzegać Ciebie i innych kierowców. W niektórych krajach to ostrzeżenie jest wymagane na przeglądzie.',
      confirm: 'Wyłącz',
    },
    notReady: {
      title: 'Czy kontrolka READY jest zgaszona?',
      message:
        'Hybryda lub auto elektryczne w trybie READY może w każdej chwili ruszyć albo uruchomić silnik. Włącz zapłon bez wciskania hamulca, aby kontrolka READY nie świeciła.',
      confirm: 'Tak, zgaszona',
      unknownFuel:
        'Auta benzynowe i diesle nie mają kontrolki READY. Wybierz paliwo w „Edytuj pojazd”, aby pominąć to pytanie.',
    },
    sameCar: {
      title: 'Czy to właściwe auto?',
      message:
        'To auto nie podaje numeru VIN, więc nie odróżnimy go od podobnego. Sprawdź, czy adapter jest podłączony do wybranego pojazdu.',
      confirm: 'Tak, to ono',
    },
  },
  progress: {
    setting: 'Zapisywanie…',
    restore: 'Przywracanie…',
    undo: 'Cofanie zmiany…',
    message: 'Nie wyłączaj zapłonu i zostań przy aucie.',
    stages: {
      checking: 'Sprawdzanie auta',
      backingUp: 'Kopia zapasowa modułu',
      writing: 'Wysyłanie zmiany',
      verifying: 'Odczyt kontrolny',
    },
  },
  results: {
    verified: {
      title: 'Zapisano i sprawdzono',
      message: 'Wyłącz i włącz zapłon, aby zmiana zaczęła działać.',
    },
    restored: {
      title: 'Przywrócono i sprawdzono',
      message: 'Wcześniejsze wartości wróciły. Wyłącz i włącz zapłon, aby zaczęły działać.',
    },
    unchanged: { title: 'Nie ma czego zmieniać', message: 'Auto ma już te wartości.' },
    refused: { title: 'Niczego nie zapisano', message: 'W aucie nic się nie zmieniło.' },
    failed: {
      title: 'Zapis się nie udał',
      message: 'Odczytaliśmy moduł ponownie i nic się w nim nie zmieniło.',
    },
    unfinished: {
      title: 'Zapis nie został dokończony',
      message:
        'Nie udało się potwierdzić, co jest teraz w module. Poprzednie wartości są bezpieczne w telefonie i przy następnym połączeniu zaproponujemy ich przywrócenie.',
    },
    interrupted: {
      title: 'Przywrócono tylko część wartości',
      message: 'Pozostałe się nie zmieniły.',
    },
  },
  unfinished: {
    title: 'Niedokończony zapis',
    message: '%{name}. Sprawdź to przed jazdą.',
    review: 'Sprawdź teraz',
    advice:
      'Nie udało się potwierdzić, co jest w module. Przed jazdą przywróć poprzednie wartości.',
  },
  prompt: {
    title: 'Zapis został przerwany',
    verified:
      'Ostatni zapis w pojeździe „%{vehicle}” został przerwany, ale auto go przyjęło. Zostaw zmianę lub przywróć poprzednie wartości.',
    failed:
      'Ostatni zapis w pojeździe „%{vehicle}” został przerwany. Sprawdziliśmy: auto ma poprzednie wartości, więc nie trzeba niczego przywracać.',
    unfinished:
      'Ostatni zapis w pojeździe „%{vehicle}” został przerwany i nie możemy potwierdzić, że z modułem wszystko w porządku. Przed jazdą przywróć poprzednie wartości.',
    interrupted:
      'Ostatni zapis w pojeździe „%{vehicle}” został przerwany po zapisaniu części wartości. Zostaw je lub przywróć poprzednie.',
    restore: 'Przywróć',
    keep: 'Zostaw',
    later: 'Nie teraz',
  },
  changes: {
    planned: 'Co się zmieni',
    made: 'Co się zmieniło',
    attempted: 'Co miało się zmienić',
    change: '%{oldValue} → %{newValue}',
    otherValues: 'Inne wartości w tym module',
    otherValuesDetail: 'Nie znamy ich nazw',
    none: 'Auto ma już te wartości.',
  },
  backups: {
    title: 'Kopie zapasowe',
    detailTitle: 'Kopia zapasowa',
    empty: {
      title: 'Nie ma jeszcze kopii',
      message: 'Kopia modułu powstaje automatycznie przed pierwszym zapisem.',
    },
    section: 'Kopie modułów',
    footnote: 'Kopie są tylko w tym telefonie. Przywracanie jest bezpłatne i działa bez internetu.',
    recentWrites: 'Ostatnie zmiany',
    reasons: {
      firstWrite: 'Przed pierwszą zmianą',
      moduleChanged: 'Po wymianie lub aktualizacji modułu',
      valuesChanged: 'Z wartościami, których nie było w kopii',
      unfinishedWrite: 'Po niedokończonym zapisie',
    },
    doubtful:
      'Ta kopia zawiera to, co zostało po przerwanym zapisie, więc jej wartości mogą być błędne. Wcześniejsza kopia jest bezpieczniejsza.',
    savedValues: 'Zapisane wartości',
    notRestorable:
      'Liczniki serwisowe i identyfikatory czujników są w tej kopii tylko do wglądu. Przywracanie ich nie zmienia.',
    restore: 'Przywróć kopię',
  },
  write: {
    title: 'Zmiana',
    actions: {
      setting: 'Zmiana ustawienia',
      restore: 'Przywrócenie kopii',
      undo: 'Cofnięcie zmiany',
      repair: 'Naprawa po niedokończonym zapisie',
      procedure: 'Procedura serwisowa',
    },
    undoOf: 'Cofnięcie: %{setting}',
    outcomes: {
      verified: 'Sprawdzono',
      failed: 'Błąd',
      unfinished: 'Nie dokończono',
      interrupted: 'Przerwano',
    },
    undo: 'Cofnij',
    connectToUndo: 'Połącz się z autem, aby cofnąć tę zmianę.',
    undoTitle: 'Przywrócić poprzednie wartości?',
    restorePrevious: 'Przywróć poprzednie wartości',
    dismiss: 'Zostaw bez zmian',
    dismissTitle: 'Zostawić moduł bez zmian?',
    dismissMessage:
      'Zrób to tylko wtedy, gdy auto działa prawidłowo lub zajął się nim warsztat. Przestaniemy o tym przypominać, a kopia zostanie.',
  },
  missing: { title: 'Tego wpisu już nie ma', message: 'Został usunięty razem z pojazdem.' },
  details: {
    address: 'Adres modułu',
    vin: 'VIN',
    partNumber: 'Numer części',
    softwareVersion: 'Wersja oprogramowania',
    before: 'Przed: %{record}',
    after: 'Po: %{record}',
  },
  deletion: {
    backups: {
      one: 'Stracisz %{count} kopię zapasową: %{modules}. Bez niej nie przywrócimy pierwotnych ustawień.',
      few: 'Stracisz %{count} kopie zapasowe: %{modules}. Bez nich nie przywrócimy pierwotnych ustawień.',
      many: 'Stracisz %{count} kopii zapasowych: %{modules}. Bez nich nie przywrócimy pierwotnych ustawień.',
      other:
        'Stracisz %{count} kopii zapasowej: %{modules}. Bez niej nie przywrócimy pierwotnych ustawień.',
    },
    unfinishedWrites: {
      one: '%{count} niedokończony zapis: %{modules}. Najpierw przywróć poprzednie wartości, inaczej przepadną.',
      few: '%{count} niedokończone zapisy: %{modules}. Najpierw przywróć poprzednie wartości, inaczej przepadną.',
      many: '%{count} niedokończonych zapisów: %{modules}. Najpierw przywróć poprzednie wartości, inaczej przepadną.',
      other:
        '%{count} niedokończonego zapisu: %{modules}. Najpierw przywróć poprzednie wartości, inaczej przepadną.',
    },
  },
};
