import type { procedures as englishProcedures } from '../en/procedures';
import type { PolishMessages } from '../messageTypes';

export const procedures: PolishMessages<typeof englishProcedures> = {
  flows: {
    inspectionReset: {
      name: 'Reset serwisu: przegląd',
      description: 'Rozpoczyna od nowa odliczanie do następnego przeglądu.',
      safety: 'Resetuj dopiero po wykonaniu przeglądu. Tego nie da się cofnąć.',
      success: 'Oba liczniki wskazują zero. Wyłącz i włącz zapłon, aby odświeżyć wskaźniki.',
      interrupted: 'Liczniki mogły wyzerować się tylko częściowo. Uruchom reset ponownie.',
    },
    oilServiceReset: {
      name: 'Reset serwisu: olej',
      description: 'Kasuje przypomnienie o wymianie oleju przyciskami w aucie.',
      safety:
        'Zmienny interwał LongLife zostanie zastąpiony krótszym, stałym. Resetuj dopiero po wymianie oleju.',
      success:
        'Licznik wymiany oleju wskazuje zero. Przez pierwsze kilkaset kilometrów auto może nie pokazywać dystansu.',
      interrupted: 'Otwórz reset ponownie. Lista warunków pokaże, czy licznik jest wyzerowany.',
    },
    cbsReset: {
      name: 'Reset serwisu: olej lub klocki',
      description: 'Kasuje jedną pozycję Condition Based Service przyciskami w aucie.',
      safety:
        'Resetuj tylko to, co wymieniono. Data w aucie musi być poprawna, a pozycja musi wskazywać mniej niż 80%.',
      success: 'Pozycja wskazuje teraz 100%. Sprawdź poniżej, czy to ta właściwa.',
      interrupted: 'Otwórz reset ponownie, aby zobaczyć stan każdej pozycji.',
    },
    maintenanceReset: {
      name: 'Reset przypomnienia',
      description: 'Kasuje przypomnienie o serwisie przyciskiem licznika dziennego.',
      safety: 'Resetuj dopiero po wymianie oleju. Tego nie da się cofnąć.',
      success: 'Dystans od ostatniej wymiany oleju wynosi zero.',
      interrupted: 'Otwórz reset ponownie. Lista warunków pokaże, czy licznik jest wyzerowany.',
    },
    parkingBrakeOpen: {
      name: 'Otwarcie hamulca EPB',
      description: 'Otwiera elektryczny hamulec postojowy do wymiany tylnych klocków.',
      safety: 'Z otwartym hamulcem auto może się stoczyć. Nie zbliżaj rąk do tylnych zacisków.',
      success:
        'Odczekaj 30 sekund i wyłącz zapłon, zanim zaczniesz pracę. Po złożeniu hamulców zamknij je tutaj.',
      interrupted:
        'Hamulec postojowy może być częściowo otwarty. Nie jedź i nie wciskaj tłoczków na siłę. Zostaw kliny pod kołami, a potem otwórz go ponownie lub zamknij.',
    },
    parkingBrakeClose: {
      name: 'Zamknięcie hamulca EPB',
      description: 'Zamyka elektryczny hamulec postojowy po wymianie klocków.',
      safety: 'Zaciski zamykają się z dużą siłą. Nie zbliżaj do nich rąk ani narzędzi.',
      success:
        'Naciskaj pedał hamulca, aż stanie się twardy. Przed jazdą zaciągnij i zwolnij hamulec postojowy.',
      interrupted:
        'Hamulec postojowy może nie być domknięty. Nie jedź. Zostaw kliny pod kołami i zamknij go ponownie.',
    },
    dpfRegeneration: {
      name: 'Regeneracja DPF: postój',
      description: 'Wypala sadzę z filtra cząstek stałych, gdy auto stoi.',
      safety: 'Wydech mocno się nagrzewa. Stój na zewnątrz, z dala od trawy i liści.',
      success: 'Zostaw silnik na kilka minut na biegu jałowym, aby wydech ostygł.',
      interrupted:
        'Regeneracja może nadal trwać. Nie zbliżaj się do wydechu. Jeśli Telltale nie może jej zatrzymać, wyłącz silnik.',
    },
    dpfRegenerationDrive: {
      name: 'Regeneracja DPF: jazda',
      description:
        'Podpowiada, jak jechać, aby oczyścić filtr cząstek stałych, i mierzy ilość sadzy.',
      safety:
        'Najważniejsza jest sytuacja na drodze. Wydech mocno się nagrzewa, więc nie stawaj nad trawą ani liśćmi.',
      success: 'Auto zakończyło regenerację. Jeśli kontrolka DPF nie zgaśnie, jedź do warsztatu.',
      interrupted:
        'Filtr może nie być jeszcze czysty. Po zaparkowaniu otwórz procedurę, aby sprawdzić ilość sadzy.',
    },
    batteryRegistration: {
      name: 'Rejestracja akumulatora',
      description: 'Informuje auto o nowym akumulatorze, aby ładowało go prawidłowo.',
      safety: 'Przepisz dane z etykiety. Błędne skracają żywotność akumulatora.',
      success: 'Auto zapisało dane nowego akumulatora.',
      interrupted: 'Auto mogło nie zapisać akumulatora. Zarejestruj go ponownie.',
    },
    batteryMonitorReset: {
      name: 'Reset monitora akumulatora',
      description: 'Informuje auto, że akumulator 12 V jest nowy.',
      safety: 'Używaj tylko z nowym akumulatorem i po odłączeniu prostownika.',
      success: 'Wiek akumulatora wynosi zero dni.',
      interrupted: 'Otwórz reset ponownie. Lista warunków pokaże, czy wiek akumulatora to zero.',
    },
    tireSensorReading: {
      name: 'Odczyt czujników opon',
      description: 'Odczytuje ciśnienie, temperaturę i identyfikator każdego czujnika.',
      safety: 'Stojące auto podaje ostatnie odebrane wartości. Sprawdź je też manometrem.',
      success: 'Czujniki są podane w kolejności rejestracji, a nie według kół.',
      interrupted: 'W aucie nic się nie zmieniło. Odczytaj czujniki ponownie.',
    },
    tireSensorRegistration: {
      name: 'Rejestracja czujników opon',
      description: 'Zapisuje w aucie identyfikatory nowych czujników ciśnienia.',
      safety:
        'Wszystkie zapisane identyfikatory zostaną zastąpione. Najpierw ustaw ciśnienie podane na naklejce przy drzwiach.',
      success:
        'Jeśli auto ma przycisk SET, przytrzymaj go, aż kontrolka mignie trzy razy. Potem jedź przez 10–20 minut.',
      interrupted: 'Auto mogło zapisać tylko część identyfikatorów. Sprawdź je i zapisz ponownie.',
    },
    brakeInspection: {
      name: 'Kontrola ABS/VSC/TRAC',
      description: 'Sprawdza kontrolki, włączniki i czujniki układu hamulcowego.',
      safety: 'Ostatni krok to powolna jazda. Wybierz płaski, pusty plac z dala od ruchu.',
      success: 'Wszystkie czujniki zareagowały. To nie jest test klocków, tarcz ani płynu.',
      interrupted: 'W aucie nic się nie zmieniło. Zaparkuj i zacznij kontrolę od nowa.',
    },
  },
  ecuInformation: {
    name: 'Szczegółowe dane modułów',
    description: 'Numery części i wersje oprogramowania każdego modułu.',
  },
  preconditions: {
    ignitionOn: {
      label: 'Zapłon włączony',
      failure: 'Zapłon jest wyłączony',
      advice: 'Włącz zapłon.',
    },
    engineOff: {
      label: 'Silnik wyłączony',
      failure: 'Silnik pracuje',
      advice: 'Zgaś silnik i zostaw włączony zapłon.',
    },
    engineRunning: {
      label: 'Silnik pracuje',
      failure: 'Silnik nie pracuje',
      advice: 'Uruchom silnik i zostaw go na biegu jałowym.',
    },
    parked: {
      label: 'Auto stoi',
      failure: 'Auto jest w ruchu',
      advice: 'Zatrzymaj się w bezpiecznym, płaskim miejscu.',
    },
    routineVoltage: {
      label: 'Akumulator powyżej %{limit}',
      failure: 'Akumulator ma %{value}',
      advice: 'Naładuj akumulator lub podłącz prostownik.',
    },
    writeVoltage: {
      label: 'Akumulator powyżej %{limit}',
      failure: 'Akumulator ma %{value}',
      advice: 'Naładuj akumulator lub podłącz prostownik.',
    },
    diesel: {
      label: 'Silnik Diesla',
      failure: 'To nie jest silnik Diesla',
      advice: 'Ta regeneracja dotyczy tylko diesli. Sprawdź paliwo pojazdu w Garażu.',
    },
    engineWarm: {
      label: 'Płyn chłodzący powyżej %{limit}',
      failure: 'Płyn chłodzący ma %{value}',
      advice: 'Jedź, aż silnik się rozgrzeje.',
    },
    fuelLevel: {
      label: 'Co najmniej ćwierć baku',
      failure: 'Poziom paliwa: %{value}',
      advice: 'Najpierw zatankuj.',
    },
    noBlockingFault: {
      label: 'Bez kontrolki silnika i usterek filtra',
      failure: 'Usterka silnika blokuje regenerację',
      advice: 'Znajdź usterkę w Diagnostyce i najpierw ją napraw.',
    },
    sootReadable: {
      label: 'Filtr podaje swój stan',
      failure: 'Nie można odczytać stanu filtra',
      advice: 'Postępuj według opisu kontrolki DPF w instrukcji auta.',
    },
    sootBelowLimit: {
      label: 'Sadza poniżej limitu auta',
      failure: 'Za dużo sadzy: %{value}',
      advice: 'Przepełniony filtr może się zapalić. Oddaj auto do warsztatu.',
    },
    counterNotReset: {
      label: 'Licznik jeszcze niewyzerowany',
      failure: 'Nie ma czego resetować',
      advice: 'Licznik ma już wartość początkową.',
    },
    sensorsReadable: {
      label: 'Układ kontroli ciśnienia odpowiada',
      failure: 'Układ kontroli ciśnienia nie odpowiedział',
      advice: 'Sprawdź, czy auto ma czujniki ciśnienia w oponach.',
    },
    brakeModuleReadable: {
      label: 'Układ hamulcowy odpowiada',
      failure: 'Układ hamulcowy nie odpowiedział',
      advice: 'Odczytaj jego usterki w Diagnostyce.',
    },
    genuineAdapter: {
      label: 'Oryginalny adapter',
      failure: 'Ten adapter może być podróbką',
      advice: 'Użyj Telltale Link lub oryginalnego ELM327.',
    },
    brakeClosed: {
      label: 'Hamulec postojowy zamknięty',
      failure: 'Hamulec postojowy jest otwarty',
      advice: 'Najpierw złóż hamulce i zamknij hamulec postojowy.',
    },
  },
  unreadable: {
    title: 'Nie udało się sprawdzić: %{condition}',
    nextStep:
      'Auto nie podało tej wartości. Sprawdź, czy zapłon jest włączony; niektóre auta jej nie udostępniają.',
  },
  confirmations: {
    wheelsChocked:
      'Auto stoi na płaskim terenie, koła są zabezpieczone klinami, a hamulce złożone.',
    brakesReassembled: 'Oba tylne hamulce są w pełni złożone i nikt przy nich nie pracuje.',
    outdoors: 'Auto stoi na zewnątrz, a pod nim i za nim nie ma nic łatwopalnego.',
    dashboardChecked:
      'Paliwa jest co najmniej ćwierć baku i żadna kontrolka nie miga ani nie świeci na czerwono.',
    newBattery: 'Zamontowany jest nowy, naładowany akumulator.',
    notReady: 'Jeśli to hybryda lub auto elektryczne, nie jest w trybie READY.',
    sameCar: 'Adapter jest podłączony do pojazdu %{name}.',
  },
  steps: {
    checks: {
      title: 'Sprawdzanie auta',
      message: 'Nic się nie zmieni, dopóki wszystkie warunki nie będą spełnione.',
    },
    releaseBrake: {
      title: 'Zwolnij hamulec postojowy',
      message:
        'Podłącz prostownik. Trzymając nogę na hamulcu, raz zaciągnij i zwolnij hamulec postojowy.',
    },
    retractMotors: {
      title: 'Otwieranie hamulca',
      message: 'Usłyszysz silniczki. Nie dotykaj pedału ani przełącznika.',
    },
    closeMotors: {
      title: 'Zamykanie hamulca',
      message: 'Usłyszysz silniczki. Nie dotykaj pedału ani przełącznika.',
    },
    prepareRegeneration: {
      title: 'Przygotuj auto',
      message:
        'Zamknij maskę, wybierz P lub luz i zaciągnij hamulec postojowy. Włącz światła i ogrzewanie tylnej szyby.',
    },
    regenerate: { title: 'Wypalanie sadzy', message: 'Nie wyłączaj silnika. Nie dotykaj pedałów.' },
    planDrive: {
      title: 'Zaplanuj trasę',
      message:
        'Wybierz drogę, na której utrzymasz %{speed} przez 15 minut. Umieść telefon w uchwycie i nie zamykaj Telltale. Nie trzeba go już będzie dotykać.',
    },
    drive: {
      title: 'Jedź co najmniej %{speed}',
      message: 'Utrzymuj około 2000 obr./min na 4. lub 5. biegu albo w trybie S.',
    },
    manualReset: { title: 'Zrób to w aucie', message: 'Nie odłączaj adaptera.' },
    write: {
      title: 'Zapisywanie w aucie',
      message: 'Nie wyłączaj zapłonu i nie odłączaj adaptera.',
    },
    verify: { title: 'Sprawdzanie wyniku', message: 'Nie wyłączaj zapłonu.' },
    readSensors: { title: 'Odczyt czujników', message: 'Nie wyłączaj zapłonu.' },
    startCar: {
      title: 'Uruchom auto',
      message:
        'Uruchom silnik, a w hybrydzie włącz READY. Zostaw P lub luz i poczekaj, aż kontrolki zgasną.',
    },
    readBrakeStatus: {
      title: 'Odczyt układu hamulcowego',
      message: 'Nie ruszaj autem i ustaw koła na wprost.',
    },
    brakePedal: { title: 'Naciśnij pedał hamulca', message: 'Przytrzymaj go sekundę i puść.' },
    parkingBrakeSwitch: {
      title: 'Użyj hamulca postojowego',
      message: 'Trzymając nogę na hamulcu, zwolnij hamulec postojowy i zaciągnij go ponownie.',
    },
    steeringAngle: {
      title: 'Obróć kierownicę',
      message: 'Ćwierć obrotu w lewo od środka, a potem ćwierć obrotu w prawo od środka.',
    },
    wheelSpeeds: {
      title: 'Jedź powoli przed siebie',
      message: 'Jedź prosto w tempie roweru przez kilka sekund i stań. Patrz na drogę.',
    },
  },
  methods: {
    handbook: {
      step1: 'Znajdź w instrukcji auta rozdział o terminach przeglądów.',
      step2: 'Skasuj serwis olejowy według jej opisu.',
      step3: 'Potwierdź reset na wyświetlaczu auta.',
      step4: 'Zostaw włączony zapłon.',
    },
    vagTripButton: {
      step1: 'Wyłącz zapłon.',
      step2: 'Przytrzymaj przycisk 0.0 pod zegarami i włącz zapłon.',
      step3: 'Puść go, gdy pojawi się pytanie o skasowanie serwisu olejowego.',
      step4: 'Naciśnij przycisk raz, aby potwierdzić. Zostaw włączony zapłon.',
    },
    vagClusterMenu: {
      step1: 'Otwórz Ustawienia na wyświetlaczu między zegarami.',
      step2: 'Wybierz Serwis, potem Reset i potwierdź.',
      step3: 'Nie ma takiego menu? Wyłącz zapłon, przytrzymaj 0.0/SET i włącz zapłon.',
      step4: 'Puść przycisk i w ciągu 20 sekund naciśnij przycisk minut zegara.',
    },
    audiMmi: {
      step1: 'Otwórz menu Samochód w MMI.',
      step2: 'Wybierz Serwis i kontrola, a potem Terminy przeglądów.',
      step3: 'Skasuj termin wymiany oleju.',
      step4: 'Zostaw włączony zapłon.',
    },
    bmwStalk: {
      step1:
        'Trzymaj przycisk licznika dziennego około 10 sekund, aż pojawi się pozycja serwisowa.',
      step2: 'Wybierz olej lub klocki przełącznikiem na dźwigni kierunkowskazów.',
      step3: 'Przytrzymaj przycisk BC na dźwigni, aż pojawi się RESET.',
      step4: 'Przytrzymaj go ponownie, aż pojawi się potwierdzenie.',
    },
    bmwTripButton: {
      step1: 'Trzymaj przycisk licznika dziennego, aż pojawi się pozycja serwisowa.',
      step2: 'Sprawdź, czy to ta pozycja, którą wymieniono.',
      step3: 'Gdy pojawi się pytanie o reset, przytrzymaj przycisk ponownie.',
      step4: 'Puść go, gdy pasek postępu się wypełni.',
    },
    toyotaTripButton: {
      step1: 'Wyświetl licznik dzienny Trip A.',
      step2: 'Wyłącz zapłon.',
      step3: 'Przytrzymaj przycisk licznika i włącz zapłon, nie uruchamiając silnika.',
      step4: 'Trzymaj go, aż wyświetlacz potwierdzi reset.',
    },
    fordHighBeam: {
      step1: 'Zostaw włączony zapłon. Na dwa następne kroki masz 10 sekund.',
      step2: 'Mignij pięć razy światłami drogowymi.',
      step3: 'Naciśnij trzy razy pedał hamulca.',
      step4: 'Poczekaj, aż kontrolka akumulatora mignie trzy razy. Nie każdy model to obsługuje.',
    },
  },
  outcomes: {
    cancelled: {
      title: 'Procedura została anulowana',
      nextStep: 'Możesz ją uruchomić ponownie w każdej chwili.',
    },
    timeout: {
      title: 'Procedura nie zakończyła się w 10 minut',
      nextStep: 'Przed kolejną próbą sprawdź usterki w Diagnostyce.',
    },
    noProgress: {
      title: 'Sadzy nie ubyło przez 10 minut',
      nextStep: 'Spróbuj na szybszej drodze. Jeśli kontrolka DPF nie zgaśnie, jedź do warsztatu.',
    },
    appClosed: {
      title: 'Aplikację zamknięto w trakcie procedury',
      nextStep: 'Nie zamykaj Telltale, dopóki procedura się nie skończy.',
    },
    leftBeforeStart: {
      title: 'Aplikację zminimalizowano przed startem',
      nextStep: 'Nic nie zostało uruchomione. Spróbuj ponownie i nie wychodź z Telltale.',
    },
    negativeResult: {
      title: 'Auto nie dokończyło procedury',
      nextStep: 'Przed kolejną próbą sprawdź usterki w Diagnostyce.',
    },
    notReset: {
      title: 'Licznik nie został wyzerowany',
      nextStep: 'Powtórz kroki. Jeśli instrukcja auta podaje inne, postępuj według niej.',
    },
    unverified: {
      title: 'Nie udało się odczytać wyniku',
      nextStep: 'Włącz zapłon i otwórz procedurę ponownie, aby zobaczyć aktualne wartości.',
    },
    inspectionFault: {
      title: 'Kontrola wykryła problem',
      nextStep:
        'Odczytaj usterki hamulców w Diagnostyce i zleć ich sprawdzenie przed dalszą jazdą.',
    },
    inspectionIncomplete: {
      title: 'Nie wszystko udało się sprawdzić',
      nextStep: 'Jeśli w którymś kroku nie było reakcji, sprawdź ten czujnik w warsztacie.',
    },
  },
  findings: {
    lamps: 'Kontrolki',
    openCircuits: 'Przewody czujników',
    brakePedal: 'Włącznik pedału hamulca',
    parkingBrakeSwitch: 'Włącznik hamulca postojowego',
    steeringAngle: 'Czujnik kąta skrętu',
    wheelSpeeds: 'Czujniki prędkości kół',
  },
  findingResults: {
    passed: 'W porządku',
    failed: 'Wykryto problem',
    skipped: 'Pominięto',
    notReported: 'Brak odczytu',
  },
};
