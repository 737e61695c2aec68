import type { connection as englishConnection } from '../en/connection';
import type { PolishMessages } from '../messageTypes';

export const connection: PolishMessages<typeof englishConnection> = {
  title: 'Połącz',
  status: { connected: 'Połączono', disconnected: 'Nie połączono', lost: 'Utracono połączenie' },
  actions: {
    connect: 'Połącz',
    reconnect: 'Połącz ponownie',
    disconnect: 'Rozłącz',
    openSettings: 'Otwórz ustawienia',
    searchAgain: 'Szukaj ponownie',
    chooseAdapter: 'Wybierz inny adapter',
    reviewConnection: 'Sprawdź połączenie',
    changeAdapter: 'Zmień adapter',
    addVehicle: 'Dodaj pojazd',
  },
  adapterKinds: {
    maker: 'adapter producenta',
    thirdParty: 'znany, innej firmy',
    unknown: 'nieznany',
  },
  unknownAdapter: {
    title: 'Wyniki mogą być niewiarygodne',
    message:
      'To może być podrobiony ELM327. Odczyta dane z auta, ale nie zmieni ustawień ani nie wykona procedur serwisowych.',
  },
  search: {
    searchingTitle: 'Szukamy adapterów',
    searchingMessage: 'Podłącz adapter do gniazda pod deską rozdzielczą i włącz zapłon.',
    foundTitle: 'Wybierz adapter',
    foundMessage: 'Włącz zapłon i wskaż swój adapter na liście.',
    emptyTitle: 'Nie znaleziono adaptera',
    emptyMessage: 'Sprawdź poniższe punkty i poszukaj ponownie.',
    adapters: 'Adaptery w pobliżu',
    lastAdapter: 'Twój ostatni adapter',
    otherDevices: 'Inne urządzenia',
    lastUsed: 'Ostatnio użyty %{date}',
    paired: 'Sparowano z tym telefonem',
    signalWeak: 'Słaby sygnał',
    signalMedium: 'Średni sygnał',
    signalStrong: 'Silny sygnał',
  },
  progress: {
    title: 'Łączymy się z autem',
    message: 'Nie wyłączaj zapłonu. To potrwa kilka sekund.',
    checkingAdapter: 'Sprawdzanie adaptera',
    adapterChecked: 'Adapter sprawdzony',
    adapterAnswered: 'Adapter odpowiedział',
    checkingIgnition: 'Sprawdzanie zapłonu',
    ignitionOn: 'Zapłon włączony',
    battery: 'Akumulator %{voltage}',
    batteryUnknown: 'Brak odczytu napięcia akumulatora',
    readingVin: 'Odczyt numeru VIN',
    vinRead: 'VIN odczytany',
    noVin: 'Brak numeru VIN',
    noVinDetail: 'To auto go nie podaje',
  },
  connected: {
    title: 'Połączono: %{name}',
    message: 'Nie wyłączaj zapłonu, gdy korzystasz z Telltale.',
    busy: 'Trwa operacja. Rozłączysz się po jej zakończeniu.',
  },
  details: {
    firmware: 'Oprogramowanie adaptera',
    transport: 'Łączność z adapterem',
    protocol: 'Protokół',
  },
  match: {
    otherVehicleTitle: 'To jest %{name}',
    otherVehicleMessage: 'Adapter jest podłączony do innego pojazdu z Twojego garażu.',
    switchVehicle: 'Przełącz na: %{name}',
    adoptTitle: 'Czy to %{name}?',
    adoptMessage: 'Potwierdź raz, a Telltale będzie odtąd rozpoznawać to auto po numerze VIN.',
    adopt: 'Tak, to właśnie to auto',
    newVinTitle: 'Nowe auto',
    newVinMessage:
      'Ten VIN nie pasuje do żadnego pojazdu w garażu. Dodaj auto, aby zapisywać jego wyniki osobno.',
    createFromVin: 'Utwórz pojazd z numeru VIN',
    noVinTitle: 'Który to pojazd?',
    noVinMessage:
      'To auto nie podaje numeru VIN. Wskaż je lub dodaj, aby wyniki trafiły we właściwe miejsce.',
    vehicles: 'Twoje pojazdy',
  },
  tips: {
    title: 'Co możesz zrobić',
    plugIn:
      'Wciśnij adapter do oporu w gniazdo pod deską rozdzielczą. Jego dioda powinna się zaświecić.',
    iosPermission: 'W ustawieniach Telltale włącz Bluetooth i wróć tutaj.',
    androidPermission:
      'W Uprawnieniach zezwól na „Urządzenia w pobliżu” (w Androidzie 11 i starszych na „Lokalizację”) i wróć tutaj.',
    iosBluetooth: 'Na głównej stronie Ustawień wybierz Bluetooth, włącz go i wróć tutaj.',
    androidBluetooth: 'Włącz w ustawieniach „Używaj Bluetootha” i wróć tutaj.',
    location: 'Włącz w ustawieniach „Używaj lokalizacji” i wróć tutaj.',
    replug: 'Wyjmij adapter, odczekaj pięć sekund i podłącz go ponownie.',
    otherApps: 'Zamknij inne aplikacje samochodowe. Adapter obsługuje jedną naraz.',
    pairFirst: 'Starsze adaptery sparuj najpierw w ustawieniach Bluetooth. PIN to zwykle 1234.',
    lowEnergyOnly:
      'iPhone wymaga adaptera Bluetooth LE (4.0 lub nowszego). Modele „tylko do Androida” się nie pojawią.',
    genuineAdapter:
      'Użyj Telltale Link lub oryginalnego ELM327 w wersji 1.4 albo nowszej. Wiele tanich adapterów „v2.1” to podróbki.',
    ignition:
      'Przekręć kluczyk, aż zaświecą się kontrolki. Jeśli masz przycisk Start, naciśnij go bez wciskania pedałów.',
  },
  gate: {
    noVehicleTitle: 'Nie wybrano pojazdu',
    noVehicleMessage: 'Połącz się z autem, a Telltale je rozpozna. Możesz też dodać je ręcznie.',
    disconnectedTitle: 'Połącz się z autem',
    disconnectedMessage: 'Podłącz adapter do pojazdu %{name} i włącz zapłon.',
    otherCarTitle: 'Połączono z innym autem',
    otherCarMessage:
      'Auto, do którego podłączony jest adapter, nie zostało rozpoznane jako %{name}.',
    lockedTitle: 'Wymaga adaptera producenta',
    lockedMessage: 'W tym aucie to narzędzie działa tylko z adapterem Telltale Link.',
  },
};
