import type { faultGuidance as englishFaultGuidance } from '../en/faultGuidance';
import type { PolishMessages } from '../messageTypes';

export const faultGuidance: PolishMessages<typeof englishFaultGuidance> = {
  urgencies: {
    stop: 'Zatrzymaj się w bezpiecznym miejscu',
    urgent: 'Zleć kontrolę jeszcze dziś',
    soon: 'Zleć kontrolę w najbliższych dniach',
    routine: 'Zgłoś to przy najbliższym przeglądzie',
  },
  systems: {
    engine: 'Silnik',
    fuelAndAir: 'Zasilanie paliwem i powietrzem',
    ignition: 'Układ zapłonowy',
    turbo: 'Doładowanie',
    emissions: 'Układ kontroli emisji spalin',
    lubrication: 'Układ smarowania',
    cooling: 'Układ chłodzenia',
    electrical: 'Akumulator i instalacja elektryczna',
    transmission: 'Skrzynia biegów',
    fourWheelDrive: 'Napęd na cztery koła',
    hybrid: 'Napęd hybrydowy lub elektryczny',
    brakes: 'Hamulce',
    stability: 'Stabilizacja toru jazdy',
    steering: 'Układ kierowniczy',
    restraints: 'Poduszki powietrzne i pasy',
    tires: 'Opony',
    suspension: 'Zawieszenie',
    chassis: 'Hamulce, układ kierowniczy lub zawieszenie',
    climate: 'Ogrzewanie i klimatyzacja',
    driverAssistance: 'Systemy wspomagania kierowcy',
    lighting: 'Oświetlenie',
    body: 'Elektronika nadwozia',
    infotainment: 'Multimedia i nawigacja',
    network: 'Komunikacja między modułami',
    other: 'Elektronika auta',
  },
  nextSteps: {
    watchEngineLight:
      'Zwykle można jechać dalej. Zatrzymaj się, jeśli kontrolka zacznie migać lub auto straci moc.',
    unknownEngineFault:
      'Sprawdź poziom oleju i płynu chłodzącego, a ten kod podaj w warsztacie. Zatrzymaj się, jeśli zapali się czerwona kontrolka, zacznie migać kontrolka silnika lub silnik pracuje nierówno.',
    engineTiming:
      'Zużyty łańcuch lub pasek rozrządu może zniszczyć silnik. Jeśli silnik grzechocze lub pracuje nierówno, wyłącz go i wezwij pomoc drogową.',
    powerLoss:
      'Silnik może bez ostrzeżenia stracić moc lub zgasnąć. Unikaj autostrad i wyprzedzania, jedź prosto do warsztatu.',
    misfire:
      'Wypadanie zapłonów może przegrzać i zniszczyć katalizator. Jeśli kontrolka miga lub silnik się trzęsie, zatrzymaj się i go wyłącz. W innym razie jedź spokojnie do warsztatu.',
    engineStrain:
      'Ta usterka może uszkodzić silnik. Jedź spokojnie do warsztatu i zatrzymaj się, jeśli usłyszysz stuki lub zobaczysz dym.',
    fuelLeak:
      'Wyciekające paliwo może się zapalić. Wyłącz silnik, nie używaj ognia i wezwij pomoc drogową. Nie dotykaj przewodów paliwowych.',
    fuelVapor:
      'Sprawdź, czy korek wlewu paliwa jest dokręcony. Zwykle można jechać dalej, ale jeśli czujesz paliwo lub widzisz wyciek, zatrzymaj się i wezwij pomoc.',
    waterInFuel:
      'Woda szybko niszczy układ wtryskowy. Ogranicz jazdę do minimum i zleć odwodnienie filtra paliwa.',
    particulateFilter:
      'Do czasu kontroli unikaj krótkich tras. Jeśli auto traci moc lub przybywa oleju, od razu jedź do warsztatu.',
    particulateFilterBlocked:
      'Zapchany filtr może uszkodzić turbosprężarkę i silnik. Jedź spokojnie do warsztatu i nie parkuj na suchej trawie.',
    exhaustOverheating:
      'Przegrzany układ wydechowy może wywołać pożar. Zatrzymaj się z dala od suchej trawy, wyłącz silnik i wezwij pomoc drogową.',
    adBlue:
      'Sprawdź poziom AdBlue. Jeśli na wyświetlaczu trwa odliczanie dystansu, usuń usterkę przed jego końcem, bo silnik się nie uruchomi.',
    oilPressure:
      'Bez właściwego smarowania silnik zaciera się w kilka minut. Wyłącz go i sprawdź poziom oleju. Jeśli poziom jest prawidłowy lub kontrolka oleju nie gaśnie, wezwij lawetę.',
    oilSupply:
      'Przed jazdą sprawdź poziom oleju i zleć pomiar jego ciśnienia. Jeśli zapali się czerwona kontrolka oleju lub silnik zacznie stukać, natychmiast go wyłącz.',
    oilMonitoring:
      'Sprawdź poziom i stan oleju. Zwykle można jechać dalej, ale natychmiast wyłącz silnik, jeśli zapali się czerwona kontrolka oleju.',
    overheating:
      'Wyłącz silnik i poczekaj, aż ostygnie. Nie odkręcaj korka płynu chłodzącego, póki jest gorący. Potem sprawdź poziom płynu i oleju, a jeśli ostrzeżenie wróci, wezwij pomoc.',
    cooling:
      'Silnik może się przegrzać. Sprawdź poziom płynu chłodzącego na zimnym silniku, unikaj korków i natychmiast się zatrzymaj, jeśli temperatura rośnie.',
    engineTemperature:
      'Sprawdź poziom płynu chłodzącego na zimnym silniku. Zwykle można jechać dalej, ale natychmiast się zatrzymaj, jeśli temperatura rośnie lub widać parę.',
    charging:
      'Auto może zgasnąć lub się nie uruchomić. Zleć test akumulatora i ładowania. Zatrzymaj się, jeśli kontrolka akumulatora nie gaśnie lub kierownica stawia duży opór.',
    supplyVoltage:
      'Najpierw zleć test akumulatora 12 V i jego zacisków. Słaby akumulator często wywołuje usterki także w innych modułach.',
    starting:
      'Następnym razem silnik może się nie uruchomić. Miej przy sobie zapasowy kluczyk i umów naprawę.',
    transmission:
      'Jedź spokojnie i nie holuj przyczepy. Zatrzymaj się, jeśli skrzynia się ślizga, szarpie lub nie zmienia biegów.',
    transmissionDamage:
      'Dalsza jazda może uszkodzić skrzynię, a auto może stracić napęd. Jedź prosto do warsztatu i na każdym postoju zaciągaj hamulec postojowy.',
    transmissionOverheating:
      'Zaparkuj i odczekaj co najmniej 20 minut, aż skrzynia ostygnie. Jeśli ostrzeżenie wróci lub czujesz spaleniznę, wezwij lawetę.',
    fourWheelDrive:
      'Napędzane mogą być tylko dwa koła. Uważaj na śliskiej drodze i zatrzymaj się, jeśli usłyszysz zgrzyty.',
    hybrid:
      'Auto może stracić moc lub się nie uruchomić. Jedź do warsztatu z uprawnieniami do wysokiego napięcia i zatrzymaj się, jeśli nakaże to komunikat. Nie dotykaj pomarańczowych przewodów.',
    highVoltage:
      'Istnieje ryzyko porażenia prądem lub pożaru. Wyłącz auto, nie ładuj go i wezwij pomoc drogową. Nie dotykaj pomarańczowych przewodów.',
    abs: 'ABS i stabilizacja toru jazdy mogą nie działać, więc koła mogą się blokować. Zachowaj większy odstęp. Zatrzymaj się, jeśli świeci czerwona kontrolka hamulców lub pedał działa inaczej.',
    stability:
      'Auto może nie skorygować poślizgu. Zwolnij, zwłaszcza na mokrej drodze. Zatrzymaj się, jeśli hamulce lub kierownica działają inaczej.',
    brakeFailure:
      'Droga hamowania może być znacznie dłuższa. Nie jedź dalej i wezwij pomoc drogową.',
    brakes:
      'Najpierw sprawdź hamulce przy minimalnej prędkości. Nie jedź, jeśli pedał jest twardy lub miękki albo czerwona kontrolka hamulców nie gaśnie.',
    brakeLights:
      'Sprawdź, czy światła stopu zapalają się i gasną razem z pedałem hamulca. Nie jedź, jeśli nie działają.',
    parkingBrake:
      'Hamulec postojowy może nie trzymać lub się nie zwalniać. Parkuj na płaskim terenie, na biegu lub w położeniu P. Nie jedź, jeśli któreś koło jest przyhamowane.',
    steering:
      'Wspomaganie kierownicy może nagle przestać działać. Nie jedź, jeśli kierownica stawia duży opór, ma luz albo jej kontrolka świeci na czerwono.',
    airbag:
      'Poduszki powietrzne lub napinacze pasów mogą nie zadziałać w razie wypadku albo zadziałać bez powodu. Naprawę zostaw warsztatowi i nie dotykaj ich przewodów.',
    tyrePressure:
      'Przed jazdą sprawdź manometrem ciśnienie we wszystkich oponach. Auto może nie ostrzec o przebiciu.',
    suspension:
      'Zwalniaj na nierównościach i nie przeciążaj auta. Zatrzymaj się, jeśli nadwozie opadło lub przechyla się na bok.',
    chassis:
      'Najpierw sprawdź hamulce i kierownicę przy minimalnej prędkości. Nie jedź, jeśli działają inaczej lub świeci czerwona kontrolka.',
    climate:
      'Można jechać dalej, o ile szyby nie parują. Ogrzewanie lub chłodzenie może działać słabiej.',
    cruiseControl: 'Do czasu naprawy nie używaj tempomatu. Poza tym można jechać dalej.',
    driverAssistance:
      'Na razie nie polegaj na systemach wspomagania. Oczyść czujniki i kamery, a potem powtórz skan.',
    lighting: 'Sprawdź wszystkie światła zewnętrzne i nie jedź po zmroku, jeśli któreś nie działa.',
    body: 'Można jechać dalej, jeśli działają światła, wycieraczki, zamki i wskaźniki.',
    infotainment:
      'Ta usterka nie wpływa na jazdę. Może nie działać radio, nawigacja, telefon lub połączenie alarmowe.',
    network:
      'Zwykle winny jest słaby akumulator lub luźne złącze. Zacznij od ich sprawdzenia i zatrzymaj się, jeśli zapali się czerwona kontrolka.',
    informational:
      'To zapis zdarzenia lub niezakończonego autotestu, a nie uszkodzenie części. Można jechać dalej.',
    other:
      'Podaj ten kod w warsztacie. Zatrzymaj się, jeśli zapali się czerwona kontrolka lub auto prowadzi się inaczej.',
  },
  lights: {
    engine: 'Silnik',
    abs: 'ABS',
    brake: 'Hamulce',
    stability: 'ESP',
    airbag: 'Poduszki',
    battery: 'Akumulator',
    hybrid: 'Napęd',
    tyrePressure: 'Opony',
    steering: 'Kierownica',
    coolant: 'Chłodzenie',
    oil: 'Olej',
    dpf: 'DPF',
    adBlue: 'AdBlue',
    gearbox: 'Skrzynia',
    glowPlug: 'Świece',
  },
  lightBadges: {
    engine: 'Kontrolka silnika',
    abs: 'Kontrolka ABS',
    brake: 'Kontrolka hamulców',
    stability: 'Kontrolka ESP',
    airbag: 'Kontrolka poduszek powietrznych',
    battery: 'Kontrolka akumulatora',
    hybrid: 'Kontrolka napędu elektrycznego',
    tyrePressure: 'Kontrolka ciśnienia w oponach',
    steering: 'Kontrolka układu kierowniczego',
    coolant: 'Kontrolka płynu chłodzącego',
    oil: 'Kontrolka oleju',
    dpf: 'Kontrolka DPF',
    adBlue: 'Kontrolka AdBlue',
    gearbox: 'Kontrolka skrzyni biegów',
    glowPlug: 'Kontrolka świec żarowych',
  },
  causes: {
    wiring: 'Uszkodzony przewód lub skorodowane złącze',
    fuse: 'Przepalony bezpiecznik lub uszkodzony przekaźnik',
    groundConnection: 'Luźny zacisk akumulatora lub przewód masowy',
    weakBattery: 'Słaby akumulator 12 V',
    alternator: 'Uszkodzony alternator lub regulator napięcia',
    driveBelt: 'Luźny lub zużyty pasek osprzętu',
    controlModule: 'Uszkodzony lub zalany moduł',
    software: 'Nieaktualne lub zmodyfikowane oprogramowanie modułu',
    networkWiring: 'Przerwa lub zwarcie w przewodach między modułami',
    oilCondition: 'Za mało oleju lub zużyty olej',
    oilPump: 'Zużyta pompa oleju lub zatkany smok olejowy',
    oilPressureSensor: 'Uszkodzony czujnik ciśnienia oleju',
    engineBearings: 'Zużyte panewki silnika',
    camshaftSolenoid: 'Zacinający się elektrozawór faz rozrządu',
    camshaftAdjuster: 'Zużyty wariator faz rozrządu',
    timingChain: 'Rozciągnięty łańcuch lub przestawiony pasek rozrządu',
    camshaftSensor: 'Uszkodzony czujnik wałka rozrządu',
    crankshaftSensor: 'Uszkodzony czujnik wału korbowego',
    sensorRing: 'Zabrudzony lub uszkodzony pierścień impulsowy',
    knockSensor: 'Poluzowany lub uszkodzony czujnik spalania stukowego',
    sparkPlugs: 'Zużyte świece zapłonowe (silniki benzynowe)',
    ignitionCoil: 'Uszkodzona cewka zapłonowa (silniki benzynowe)',
    injector: 'Zatkany lub uszkodzony wtryskiwacz',
    leakingInjector: 'Nieszczelny wtryskiwacz',
    compression: 'Niska kompresja w cylindrze',
    glowPlug: 'Przepalona świeca żarowa',
    glowPlugModule: 'Uszkodzony moduł świec żarowych',
    intakeLeak: 'Nieszczelny układ dolotowy',
    vacuumHose: 'Pęknięty przewód podciśnienia',
    crankcaseVentilation: 'Uszkodzony zawór odpowietrzania skrzyni korbowej (odma)',
    airFlowSensor: 'Uszkodzony przepływomierz powietrza',
    airFilter: 'Zatkany filtr powietrza',
    intakePressureSensor: 'Zabrudzony lub uszkodzony czujnik ciśnienia w dolocie',
    temperatureSensor: 'Uszkodzony czujnik temperatury',
    pressureSensor: 'Uszkodzony czujnik ciśnienia',
    speedSensor: 'Uszkodzony czujnik prędkości',
    shortedSensor: 'Czujnik zwierający wspólne zasilanie',
    throttleDeposits: 'Zabrudzona przepustnica',
    throttleBody: 'Zużyta przepustnica',
    pedalSensor: 'Zużyty czujnik pedału przyspieszenia',
    intakeFlaps: 'Nagar na klapach kolektora lub uszkodzone cięgno',
    flapActuator: 'Uszkodzony nastawnik klap',
    fuelFilter: 'Zatkany filtr paliwa',
    fuelPump: 'Niewydajna pompa paliwa',
    fuelPressureRegulator: 'Uszkodzony regulator ciśnienia paliwa',
    fuelPipe: 'Pęknięty lub poluzowany przewód paliwowy',
    fuelLevelSensor: 'Zużyty czujnik poziomu paliwa w zbiorniku',
    thermostat: 'Zacinający się termostat',
    coolantLeak: 'Za mało płynu chłodzącego lub wyciek',
    coolantPump: 'Uszkodzona pompa płynu chłodzącego',
    radiatorFan: 'Uszkodzony wentylator chłodnicy',
    oxygenSensor: 'Zużyta sonda lambda',
    oxygenSensorHeater: 'Przepalona grzałka sondy lambda',
    exhaustLeak: 'Nieszczelny układ wydechowy',
    catalyst: 'Zużyty katalizator',
    unburntFuel: 'Wypadanie zapłonów lub spalanie oleju',
    egrSoot: 'Sadza blokująca zawór lub chłodnicę EGR',
    egrValve: 'Zacinający się lub uszkodzony zawór EGR',
    secondaryAirPump: 'Uszkodzona pompa powietrza wtórnego',
    secondaryAirValve: 'Zacinający się zawór powietrza wtórnego',
    fuelCap: 'Niedokręcony korek wlewu paliwa lub zużyta uszczelka',
    vaporHose: 'Pęknięty przewód oparów paliwa',
    purgeValve: 'Zacinający się zawór odsysania oparów paliwa',
    ventValve: 'Zatkany zawór odpowietrzający lub filtr węglowy',
    boostLeak: 'Pęknięty przewód doładowania lub intercooler',
    turboActuator: 'Zacinające się kierownice turbiny lub zawór wastegate',
    boostSolenoid: 'Uszkodzony zawór sterujący doładowaniem',
    turbo: 'Zużyta turbosprężarka',
    shortTrips: 'Częste krótkie trasy, na których filtr nie może się oczyścić',
    particulateFilter: 'Pęknięty lub wypełniony popiołem filtr cząstek stałych',
    pressureHose: 'Zatkany lub pęknięty wężyk czujnika',
    noxSensor: 'Uszkodzony czujnik NOx',
    adBlueQuality: 'Stary lub zanieczyszczony płyn AdBlue',
    adBlueInjector: 'Kryształy blokujące wtryskiwacz AdBlue',
    adBluePump: 'Uszkodzona pompa AdBlue',
    transmissionFluid: 'Za mało oleju w skrzyni biegów lub zużyty olej',
    transmissionSolenoid: 'Zacinający się elektrozawór w skrzyni biegów',
    transmissionClutches: 'Zużyte sprzęgła w skrzyni biegów',
    transmissionFault: 'Inna usterka zapisana w module skrzyni biegów',
    torqueConverter: 'Zużyty konwerter momentu obrotowego',
    selectorSensor: 'Rozregulowany lub uszkodzony czujnik położenia dźwigni',
    brakeSwitch: 'Rozregulowany lub uszkodzony włącznik przy pedale hamulca',
    brakeFluidLeak: 'Wyciek płynu hamulcowego',
    brakePads: 'Zużyte klocki hamulcowe',
    wheelSpeedSensor: 'Zabrudzony lub uszkodzony czujnik prędkości koła',
    wheelBearing: 'Zużyte łożysko koła',
    clockSpring: 'Przerwana taśma zwijana za kierownicą',
    seatConnector: 'Luźne złącze pod fotelem',
    refrigerant: 'Za mało czynnika chłodniczego',
    hybridBatteryCells: 'Zużyte ogniwa akumulatora wysokonapięciowego',
    hybridBatteryTerminals: 'Skorodowane łączniki ogniw akumulatora',
    hybridBatteryCooling: 'Zatkany wentylator lub filtr chłodzenia akumulatora',
    highVoltageMoisture: 'Wilgoć w podzespole wysokiego napięcia',
    highVoltageInsulation: 'Uszkodzona izolacja przewodu, silnika lub sprężarki klimatyzacji',
  },
};
