import type { diagnostics as englishDiagnostics } from '../en/diagnostics';
import type { PolishMessages } from '../messageTypes';

export const diagnostics: PolishMessages<typeof englishDiagnostics> = {
  title: 'Diagnostyka',
  actions: {
    scan: 'Skanuj wszystkie moduły',
    scanAgain: 'Skanuj ponownie',
    stop: 'Zatrzymaj skan',
    clear: 'Skasuj kody',
    retry: 'Ponów',
    retryModule: 'Odczytaj ponownie: %{moduleName}',
    readAgain: 'Odczytaj ponownie',
  },
  start: {
    title: 'Sprawdź, co wie auto',
    message:
      'Telltale odczyta kody usterek ze wszystkich dostępnych modułów i je objaśni. Skan niczego nie zmienia w aucie.',
    tip: 'Zostaw włączony zapłon. Zwykle trwa to niecałe pół minuty.',
  },
  progress: {
    label: 'Postęp skanowania',
    starting: 'Pobieranie listy modułów',
    reading: 'Odczyt: %{moduleName}',
    searching: 'Szukanie pozostałych modułów',
    scanTitle: 'Skanowanie',
    clearTitle: 'Kasowanie kodów',
    clearing: 'Zapisywanie danych usterek i kasowanie',
    rescanTitle: 'Sprawdzanie wyniku',
    modulesRead: {
      one: 'Odczytano %{count} moduł',
      few: 'Odczytano %{count} moduły',
      many: 'Odczytano %{count} modułów',
      other: 'Odczytano %{count} modułu',
    },
  },
  result: {
    faults: {
      one: 'usterka %{inModules}',
      few: 'usterki %{inModules}',
      many: 'usterek %{inModules}',
      other: 'usterki %{inModules}',
    },
    inModules: {
      one: 'w %{count} module',
      few: 'w %{count} modułach',
      many: 'w %{count} modułach',
      other: 'w %{count} modułu',
    },
    cleared: {
      one: 'skasowana usterka czeka na test',
      few: 'skasowane usterki czekają na test',
      many: 'skasowanych usterek czeka na test',
      other: 'skasowanej usterki czeka na test',
    },
    noFaults: 'wykrytych usterek',
    noFaultsPartial: 'usterek w odczytanych modułach',
    answered: {
      one: 'Odpowiedź od %{answeredCount} z %{count} modułu',
      few: 'Odpowiedź od %{answeredCount} z %{count} modułów',
      many: 'Odpowiedź od %{answeredCount} z %{count} modułów',
      other: 'Odpowiedź od %{answeredCount} z %{count} modułu',
    },
    needsAttention: 'Wymaga uwagi',
    healthy: 'Bez usterek · %{moduleCount}',
    healthyEmissions: 'Bez usterek emisji · %{moduleCount}',
    skipped: 'Nieodczytane · %{moduleCount}',
    more: 'Więcej',
    cancelled: {
      title: 'Skan został zatrzymany',
      message: 'Powtórz go, aby odczytać pozostałe moduły.',
    },
    interrupted: {
      title: 'Skan został przerwany',
      message: 'To wynik do chwili przerwania. Skanuj ponownie, aby poznać całość.',
    },
    missing: {
      title: 'Ten wynik nie jest już zapisany',
      message: 'Zeskanuj auto, aby uzyskać nowy.',
    },
  },
  limitations: {
    title: 'Część modułów jest niedostępna',
    tp20: 'Telltale nie odczytuje starszych modułów grupy Volkswagen, a mogą one zawierać usterki.',
    kLine:
      'W starszych autach niektóre używają osobnej linii, której Telltale nie odczytuje, a mogą zawierać usterki.',
    secondCanBus:
      'W wielu Fordach hamulce, poduszki lub nadwozie są w drugiej sieci, której Telltale nie odczytuje. Mogą zawierać usterki.',
    genericObd:
      'W tym aucie Telltale odczytuje tylko usterki silnika i emisji. Hamulce, poduszki i inne układy nie zostały sprawdzone.',
    unaddressableNodes:
      'Auto zgłasza dodatkowe moduły, których Telltale nie odczytuje. Mogą zawierać usterki.',
    adapter:
      'Ten adapter nie łączy się z częścią modułów. Aby je odczytać, użyj oryginalnego adaptera.',
  },
  module: {
    title: 'Moduł',
    unidentified: 'Moduł %{address}',
    faultCount: {
      one: '%{count} usterka',
      few: '%{count} usterki',
      many: '%{count} usterek',
      other: '%{count} usterki',
    },
    statusCounts: {
      active: {
        one: '%{count}\u00a0aktywna',
        few: '%{count}\u00a0aktywne',
        many: '%{count}\u00a0aktywnych',
        other: '%{count}\u00a0aktywnej',
      },
      stored: {
        one: '%{count}\u00a0zapisana',
        few: '%{count}\u00a0zapisane',
        many: '%{count}\u00a0zapisanych',
        other: '%{count}\u00a0zapisanej',
      },
      pending: {
        one: '%{count}\u00a0oczekująca',
        few: '%{count}\u00a0oczekujące',
        many: '%{count}\u00a0oczekujących',
        other: '%{count}\u00a0oczekującej',
      },
    },
    noFaults: 'Brak usterek',
    noFaultsMessage: 'W tym skanie moduł nie zgłosił żadnych kodów usterek.',
    faults: 'Usterki',
    makerNumbers: 'Według numerów producenta',
    overlap: {
      one: '%{count} z nich to usterka wymieniona wyżej, liczona tylko raz. Auto nie podaje, która.',
      few: '%{count} z nich to usterki wymienione wyżej, liczone tylko raz. Auto nie podaje, które.',
      many: '%{count} z nich to usterki wymienione wyżej, liczone tylko raz. Auto nie podaje, które.',
      other:
        '%{count} z nich to usterki wymienione wyżej, liczone tylko raz. Auto nie podaje, które.',
    },
    software: 'oprogramowanie %{version}',
    address: 'Adres modułu',
  },
  unread: {
    partial: {
      title: 'Tylko usterki emisji',
      message:
        'Moduł podał kody emisji, ale nie całą pamięć usterek, więc może zawierać inne usterki.',
    },
    skipped: {
      title: 'Nie odczytano',
      message: 'Skan zakończył się przed odczytem tego modułu.',
    },
    noResponse: {
      title: 'Brak odpowiedzi',
      message:
        'Auto powinno mieć ten moduł, ale nie ma od niego odpowiedzi. Sprawdź, czy zapłon jest włączony. Jeśli to nie pomoże, zleć sprawdzenie bezpiecznika i przewodów.',
    },
    rejected: {
      title: 'Odmowa odczytu kodów',
      message:
        'Moduł odpowiada, ale odrzucił wszystkie zapytania znane Telltale. Może zawierać usterki, które odczyta tester warsztatowy.',
    },
    malformed: {
      title: 'Nieczytelna odpowiedź',
      message: 'Odpowiedź dotarła uszkodzona. Dociśnij adapter i spróbuj ponownie.',
    },
    adapterUnsupported: {
      title: 'Poza zasięgiem tego adaptera',
      message: 'Ten adapter nie łączy się z tym modułem. Użyj oryginalnego adaptera.',
    },
  },
  fault: {
    title: 'Usterka',
    statuses: {
      active: 'Aktywna',
      stored: 'Zapisana',
      pending: 'Oczekująca',
    },
    returned: 'Wróciła po skasowaniu',
    cleared: 'Skasowana, jeszcze niesprawdzona',
    permanent: 'Nie można skasować',
    notes: {
      active: 'Auto zgłosiło, że ta usterka nadal występuje.',
      stored:
        'Auto zapisało tę usterkę wcześniej. Może pojawiać się okresowo albo być już naprawiona.',
      pending: 'Auto wykryło to raz i potwierdzi usterkę dopiero, gdy się powtórzy.',
      unreported: 'Auto nie podało statusu, więc nie wiadomo, czy usterka nadal występuje.',
      permanent:
        'To kod trwały. Nie skasuje go żadne narzędzie: auto usunie go samo, gdy po naprawie przejdzie własne testy.',
      cleared:
        'Kod zniknął, ale auto jeszcze nie sprawdziło tej części. Dla pewności powtórz skan po kilku jazdach.',
    },
    undescribed: '%{systemName}: usterka bez opisu',
    noDescription:
      'Telltale nie ma opisu tego kodu. Zwykle można go znaleźć w internecie, podając kod i markę.',
    searchWeb: 'Szukaj w internecie',
    searchQuery: '%{makeName} kod usterki %{code}',
    searchFailed: 'Nie udało się otworzyć przeglądarki',
    causes: 'Częste przyczyny',
    code: 'Kod',
    makerNumber: 'Numer producenta',
    statusByte: 'Bajt statusu',
  },
  freezeFrame: {
    title: 'W chwili usterki',
    mileage: 'Przebieg',
    seen: 'Wystąpiła',
    times: {
      one: 'raz',
      few: '%{count} razy',
      many: '%{count} razy',
      other: '%{count} razy',
    },
    fields: {
      engineSpeed: 'Obroty',
      vehicleSpeed: 'Prędkość',
      coolantTemperature: 'Płyn chłodz.',
      engineLoad: 'Obciążenie',
      throttlePosition: 'Przepustnica',
      manifoldPressure: 'Kolektor',
      intakeTemperature: 'Dolot',
      airFlow: 'Przepływ',
      shortTermFuelTrimBank1: 'Korekta krótka',
      longTermFuelTrimBank1: 'Korekta długa',
      batteryVoltage: 'Napięcie',
    },
  },
  lights: {
    title: 'Kontrolki',
    lit: 'Świeci',
    banner: 'Świeci kontrolka silnika. Dlaczego?',
    faults: 'Powiązane usterki',
    on: {
      title: 'Auto zgłasza, że ta kontrolka świeci',
      message: 'Tak było w chwili skanu.',
    },
    related: {
      title: 'Te usterki mogą ją zapalić',
      message: 'Auto nie zgłosiło, że ta kontrolka świeci.',
    },
    unrelated: {
      title: 'Nie znaleziono powiązanej usterki',
      message:
        'Jeśli świeci na desce rozdzielczej, przyczyna może tkwić w nieodczytanym module. Niski poziom płynu lub niskie ciśnienie często nie zapisuje kodu. Zajrzyj do instrukcji auta.',
    },
  },
  readiness: {
    title: 'Gotowość testów emisji',
    summary: 'Ukończone autotesty: %{completeCount} z %{totalCount}',
    ofTotal: 'z %{totalCount} autotestów ukończono',
    allComplete:
      'Od ostatniego kasowania kodów auto wykonało wszystkie autotesty emisji. Ukończony nie znaczy zaliczony: niezaliczony test pojawia się jako usterka.',
    incomplete:
      'Kasowanie kodów lub odłączenie akumulatora zeruje te testy. Kończą się po kilku dniach zróżnicowanej jazdy i mogą być wymagane na przeglądzie.',
    complete: 'Ukończony',
    notComplete: 'Jeszcze niewykonany',
  },
  monitors: {
    misfire: 'Wypadanie zapłonów',
    fuelSystem: 'Układ paliwowy',
    components: 'Czujniki i elementy wykonawcze',
    catalyst: 'Katalizator',
    heatedCatalyst: 'Podgrzewany katalizator',
    evaporativeSystem: 'Układ oparów paliwa',
    secondaryAir: 'Powietrze wtórne',
    oxygenSensor: 'Sondy lambda',
    oxygenSensorHeater: 'Grzałki sond lambda',
    exhaustGasRecirculation: 'EGR i fazy rozrządu',
    noxTreatment: 'Redukcja NOx',
    boostPressure: 'Ciśnienie doładowania',
    exhaustGasSensor: 'Czujniki spalin',
    particulateFilter: 'Filtr cząstek stałych',
    maker: 'Testy producenta',
  },
  changes: {
    title: 'Od ostatniego skanu',
    summary: 'Nowe: %{newCount} · ustąpiły: %{goneCount}',
    none: 'Bez zmian',
    new: 'Nowe',
    gone: 'Ustąpiły',
    comparedWith:
      'Porównanie ze skanem z %{dateTime}. Obejmuje tylko moduły odczytane za każdym razem.',
  },
  clear: {
    confirmTitle: {
      one: 'Skasować %{count} kod?',
      few: 'Skasować %{count} kody?',
      many: 'Skasować %{count} kodów?',
      other: 'Skasować %{count} kodu?',
    },
    confirmMessage:
      '%{moduleNames}: wszystkie kody zostaną skasowane. Kasowanie niczego nie naprawia, więc nieusunięta usterka wróci.',
    savedFirst: 'Kody i dane z chwili usterki najpierw trafią do Historii',
    readinessResets:
      'Gotowość testów emisji się wyzeruje: przed przeglądem trzeba pojeździć kilka dni',
    conditions: 'Zaparkuj, zgaś silnik i zostaw włączony zapłon',
    resultTitle: 'Wynik kasowania',
    refusedTitle: '%{moduleName}: nie skasowano',
    unconfirmedTitle: '%{moduleName}: brak potwierdzenia',
    refusals: {
      conditionsNotMet:
        'Auto na razie odmówiło. Zgaś silnik, zostaw włączony zapłon i spróbuj ponownie.',
      locked: 'Producent zablokował ten moduł. Kody skasuje tylko autoryzowany serwis.',
      busy: 'Moduł był zajęty. Odczekaj chwilę i spróbuj ponownie.',
      unsupported:
        'Ten moduł nie przyjmuje standardowego polecenia. Kody skasuje tester warsztatowy.',
      unknownAdapter:
        'Nieznany adapter może kasować tylko kody silnika i emisji. Użyj oryginalnego adaptera.',
      notRead: 'Nie udało się odczytać i zapisać kodów, więc zostały bez zmian. Spróbuj ponownie.',
      unconfirmed:
        'Nie udało się potwierdzić, że kody zniknęły. Skanuj ponownie i skasuj je, jeśli nadal są.',
    },
  },
  ecu: {
    title: 'Dane modułów',
    subtitle: 'Numery części i oprogramowanie',
    emptyTitle: 'Najpierw znajdź moduły auta',
    emptyMessage:
      'Skan utworzy ich listę. Potem sprawdzisz numer części i oprogramowanie każdego z nich.',
    noDataTitle: 'Moduł nie podał swoich danych',
    noDataMessage:
      'Sprawdź, czy zapłon jest włączony, i odczytaj ponownie. Niektóre moduły ich nie podają.',
    stored: 'Dane z wcześniejszego odczytu.',
    fields: {
      componentName: 'Nazwa',
      partNumber: 'Numer części',
      softwareVersion: 'Oprogramowanie',
      hardwareNumber: 'Numer sprzętu',
      hardwareVersion: 'Wersja sprzętu',
      serialNumber: 'Numer seryjny',
      productionDate: 'Data produkcji',
      vin: 'VIN',
      modelCode: 'Kod modelu',
      engineCode: 'Kod silnika',
      calibrationId: 'Kalibracja',
      integrationLevel: 'Poziom integracji',
      productionStamp: 'Oznaczenie produkcyjne',
      wiringDesignator: 'Oznaczenie na schemacie',
      dataSet: 'Zestaw danych diagnostycznych',
      dataSetVersion: 'Wersja zestawu danych',
      workshopCode: 'Warsztat ostatniego kodowania',
      coding: 'Kodowanie',
    },
  },
  advanced: {
    title: 'Diagnostyka rozszerzona',
    subtitle: 'Wypadanie zapłonów, autotesty i As-Built',
    lockedTitle: 'Dostępne w Telltale Pro',
    lockedMessage:
      'Zobacz wypadanie zapłonów w cylindrach, wyniki autotestów, rozszerzone zapisy usterek i konfigurację fabryczną. Kody i dane z chwili usterki są bezpłatne.',
    unlock: 'Odblokuj z Pro',
    unsupportedTitle: 'Niedostępne dla tej marki',
    unsupportedMessage:
      'Diagnostyka rozszerzona działa w Fordach. Usterki tego auta odczytasz w Diagnostyce.',
    misfires: 'Wypadanie zapłonów w ostatniej jeździe',
    cylinder: 'Cylinder %{cylinderNumber}',
    average: 'Średnia z 10 jazd: %{value}',
    misfireTotal: 'Licznik wypadania zapłonów silnika',
    notReported: 'Auto nie podało danych',
    monitors: 'Wyniki autotestów',
    testSummary:
      'Zaliczone: %{passedCount} · niezaliczone: %{failedCount} · niewykonane: %{notRunCount}',
    testLabel: 'Monitor %{monitorId}, test %{testId}',
    testValue: '%{value} (zakres od %{minimum} do %{maximum}, bez skalowania)',
    faultRecords: 'Rozszerzone zapisy usterek',
    flags: {
      testFailed: 'występuje teraz',
      failedThisCycle: 'wystąpiła w tej jeździe',
      pending: 'oczekująca',
      confirmed: 'potwierdzona',
      notCompletedSinceClear: 'niesprawdzona od kasowania',
      failedSinceClear: 'wystąpiła od kasowania',
      notCompletedThisCycle: 'niesprawdzona w tej jeździe',
      lampRequested: 'zapala kontrolkę',
    },
    asBuilt: 'Konfiguracja As-Built',
    asBuiltHint: 'Bieżąca konfiguracja modułu w zapisie Forda. Przytrzymaj, aby ją skopiować.',
    asBuiltEmpty: 'Ten moduł nie ma danych As-Built',
    asBuiltEmptyMessage: 'Sprawdź moduł nadwozia lub zestaw wskaźników.',
    scanFirst: 'Zeskanuj auto, aby zobaczyć moduły',
  },
};
