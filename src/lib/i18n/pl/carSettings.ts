import type * as english from '../en/carSettings';
import type { PolishMessages } from '../messageTypes';

export const carSettings: PolishMessages<typeof english.carSettings> = {
  needleSweep: {
    title: 'Test wskazówek',
    description: 'Po włączeniu zapłonu wskazówki zegarów wychylają się do końca skali i wracają.',
  },
  lapTimer: {
    title: 'Stoper okrążeń',
    description: 'Dodaje stoper z czasami okrążeń do wyświetlacza między zegarami.',
  },
  refuelAmount: {
    title: 'Ilość do zatankowania',
    description: 'Obok zasięgu widać, ile paliwa zmieści się w baku.',
  },
  twelveHourClock: {
    title: 'Zegar 12-godzinny',
    description: 'Zegar na desce rozdzielczej pokazuje czas w formacie 12-godzinnym.',
  },
  seatBeltWarning: {
    title: 'Sygnał niezapiętych pasów',
    description:
      'Dźwięk i kontrolka ostrzegające o niezapiętym pasie. Wyłączenie może usunąć jedno i drugie.',
  },
  driverBeltChime: {
    title: 'Sygnał pasa kierowcy',
    description: 'Rozlega się podczas jazdy z niezapiętym pasem kierowcy.',
  },
  passengerBeltChime: {
    title: 'Sygnał pasa pasażera',
    description: 'Rozlega się, gdy przedni fotel pasażera jest zajęty, a pas niezapięty.',
  },
  rearBeltChime: {
    title: 'Sygnał tylnych pasów',
    description:
      'Rozlega się przy niezapiętym pasie z tyłu, jeśli tylne zamki pasów mają czujniki.',
  },
  doorAjarChime: {
    title: 'Sygnał otwartych drzwi',
    description: 'Rozlega się, gdy drzwi są otwarte przy włączonym zapłonie.',
  },
  keyInIgnitionChime: {
    title: 'Sygnał kluczyka w stacyjce',
    description: 'Rozlega się po otwarciu drzwi kierowcy, gdy kluczyk został w stacyjce.',
  },
  reverseBuzzer: {
    title: 'Sygnał biegu wstecznego',
    description:
      'Dźwięk w kabinie po włączeniu biegu wstecznego. Nie dotyczy czujników parkowania.',
  },
  autoLock: {
    title: 'Ryglowanie po ruszeniu',
    description: 'Zamki ryglują się same po ruszeniu. Zmiana dotyczy wszystkich profili kierowców.',
  },
  autoUnlock: {
    title: 'Odryglowanie po jeździe',
    description:
      'Po zaparkowaniu i otwarciu drzwi kierowcy otwierają się wszystkie zamki. Zmiana dotyczy wszystkich profili kierowców.',
  },
  relockTime: {
    title: 'Ponowne ryglowanie',
    description: 'Po jakim czasie auto zamknie się ponownie, jeśli nie otworzysz żadnych drzwi.',
  },
  singleDoorUnlock: {
    title: 'Najpierw drzwi kierowcy',
    description: 'Pierwsze naciśnięcie pilota otwiera tylko drzwi kierowcy, a drugie pozostałe.',
  },
  mislockHorn: {
    title: 'Klakson przy niedomknięciu',
    description: 'Klakson ostrzega, gdy zamykasz auto z niedomkniętymi drzwiami.',
  },
  doubleHorn: {
    title: 'Klakson po wyjściu z auta',
    description: 'Klakson odzywa się dwa razy, gdy wysiadasz z kluczykiem przy pracującym silniku.',
  },
  remoteHorn: {
    title: 'Klakson przy zamykaniu',
    description: 'Krótki sygnał klaksonu potwierdza zamknięcie auta pilotem.',
  },
  remoteFlash: {
    title: 'Mignięcie po użyciu pilota',
    description: 'Kiedy kierunkowskazy mają potwierdzać naciśnięcie pilota.',
  },
  remoteWindowsClose: {
    title: 'Zamykanie szyb pilotem',
    description:
      'Przytrzymaj przycisk zamykania, aby podnieść automatyczne szyby. Niektóre auta wymagają też zmian, których Telltale nie wykonuje.',
  },
  remoteWindowsOpen: {
    title: 'Otwieranie szyb pilotem',
    description:
      'Przytrzymaj przycisk otwierania, aby opuścić automatyczne szyby. Niektóre auta wymagają też zmian, których Telltale nie wykonuje.',
  },
  fogWithHighBeam: {
    title: 'Przeciwmgłowe z drogowymi',
    description:
      'Przednie światła przeciwmgłowe nie gasną po włączeniu drogowych. Sprawdź, czy pozwalają na to przepisy.',
  },
  daytimeLightsMenu: {
    title: 'Menu świateł dziennych',
    description: 'Dodaje przełącznik świateł do jazdy dziennej do menu między zegarami.',
  },
  laneChangeFlashes: {
    title: 'Komfortowe kierunkowskazy',
    description: 'Ile razy mignie kierunkowskaz po lekkim naciśnięciu dźwigni.',
  },
  automaticInteriorLight: {
    title: 'Automatyczne światło w kabinie',
    description: 'Oświetlenie wnętrza włącza się po otwarciu zamków.',
  },
  headlightSensitivity: {
    title: 'Czułość czujnika zmierzchu',
    description: 'Jak wcześnie po zmroku włączają się automatyczne światła.',
  },
  headlightOffDelay: {
    title: 'Opóźnienie gaszenia świateł',
    description: 'Jak długo automatyczne światła świecą po wyjściu z auta.',
  },
  foldedMirrorLight: {
    title: 'Lampka złożonego lusterka',
    description: 'Lampka pod lusterkiem w tych drzwiach świeci także po jego złożeniu.',
  },
  mirrorHeating: {
    title: 'Grzanie lusterek z tylną szybą',
    description: 'Ogrzewanie lusterek włącza się razem z ogrzewaniem tylnej szyby.',
  },
  mirrorDip: {
    title: 'Lusterko przy cofaniu',
    description:
      'Na biegu wstecznym lusterko pasażera obniża się w stronę krawężnika. Działa tylko wtedy, gdy ta opcja jest też w menu auta.',
  },
  speedDependentWipers: {
    title: 'Wycieraczki zależne od prędkości',
    description: 'W trybie przerywanym wycieraczki pracują tym częściej, im szybciej jedziesz.',
  },
  courtesyWipeMenu: {
    title: 'Menu dodatkowego przetarcia',
    description: 'Dodaje do menu między zegarami opcję dodatkowego przetarcia szyby po spryskaniu.',
  },
  easyExitSeat: {
    title: 'Odsuwanie fotela',
    description: 'Fotel kierowcy odsuwa się przy wysiadaniu i wraca po zajęciu miejsca.',
  },
  fanSpeedInAuto: {
    title: 'Siła nawiewu w trybie Auto',
    description: 'Panel klimatyzacji pokazuje siłę nawiewu także w trybie automatycznym.',
  },
  automaticWheelHeating: {
    title: 'Automatyczne grzanie kierownicy',
    description: 'Podgrzewana kierownica, jeśli jest w aucie, włącza się sama, gdy jest zimno.',
  },
  digitalSpeedometer: {
    title: 'Cyfrowy prędkościomierz',
    description: 'Dodaje do wyświetlacza między zegarami ekran z prędkością podaną cyframi.',
  },
  engineTemperatureNumber: {
    title: 'Cyfrowa temperatura silnika',
    description: 'Pokazuje temperaturę nad wskaźnikiem silnika na 8-calowym wyświetlaczu.',
  },
  gearboxTemperatureNumber: {
    title: 'Cyfrowa temperatura skrzyni',
    description: 'Pokazuje temperaturę nad wskaźnikiem skrzyni biegów na 8-calowym wyświetlaczu.',
  },
  startScreen: {
    title: 'Ekran powitalny',
    description: 'Logo widoczne na ekranie systemu multimedialnego podczas uruchamiania.',
  },
  heatedWheelButton: {
    title: 'Przycisk grzania kierownicy',
    description:
      'Pokazuje na ekranie SYNC przycisk ogrzewania kierownicy. Kierownica musi być podgrzewana.',
  },
  seatClimateButtons: {
    title: 'Przyciski grzania foteli',
    description:
      'Pokazuje na ekranie SYNC przyciski ogrzewania i wentylacji foteli. Wybierz to, co mają Twoje fotele.',
  },
  ambientLightMenu: {
    title: 'Menu oświetlenia nastrojowego',
    description: 'Pokazuje na ekranie SYNC menu oświetlenia nastrojowego. Auto musi je mieć.',
  },
};

export const settingValues: PolishMessages<typeof english.settingValues> = {
  off: 'Wył.',
  on: 'Wł.',
  mixed: 'Zależnie od kierowcy',
  standard: 'Standard',
  alwaysShown: 'Zawsze',
  byWheelTemperature: 'Gdy kierownica jest zimna',
  byOutsideTemperature: 'Gdy na zewnątrz jest zimno',
  continuous: 'Ciągły',
  singleBeep: 'Pojedynczy',
  onUnlock: 'Przy otwieraniu',
  onLock: 'Przy zamykaniu',
  onLockAndUnlock: 'Zawsze',
  heated: 'Ogrzewanie',
  cooled: 'Wentylacja',
  heatedAndCooled: 'Ogrzewanie i wentylacja',
  flashes2: '2 mignięcia',
  flashes3: '3 mignięcia',
  flashes4: '4 mignięcia',
  level1: 'Poziom 1',
  level2: 'Poziom 2',
  level3: 'Poziom 3',
  level4: 'Poziom 4',
  seconds30: '30 sekund',
  seconds45: '45 sekund',
  seconds60: '60 sekund',
  seconds90: '90 sekund',
  seconds120: '120 sekund',
  seconds150: '150 sekund',
  seconds180: '180 sekund',
  minutes1: '1 minuta',
  minutes5: '5 minut',
  hybrid: 'Hybrid',
  gtd: 'GTD',
  gti: 'GTI',
  blueMotion: 'BlueMotion',
  eGolf: 'e-Golf',
  rLine: 'R-Line',
  r: 'R',
};
