import type { usedCarReasons as englishReasons } from '../en/usedCarReasons';
import type { PolishMessages } from '../messageTypes';

export const usedCarReasons: PolishMessages<typeof englishReasons> = {
  notReported: {
    summary: 'Auto nie podało tych danych',
    explanation: 'Auto nie podało zapisów potrzebnych do oceny. To ani dobry, ani zły znak.',
  },
  unfinished: {
    summary: 'Kontrola nie dobiegła końca',
    explanation:
      'Kontrola skończyła się przed odczytaniem wszystkich zapisów. Powtórz ją, aby poznać wynik.',
  },
  mileageHigher: {
    summary: 'Zapis o %{detail} wyższy niż na liczniku',
    explanation:
      'Auto pamięta wyższy przebieg, niż pokazuje licznik. Tak bywa po wymianie lub korekcie licznika albo po montażu używanej części.',
    question:
      'Czy wymieniano licznik, silnik lub skrzynię biegów i czy mogę zobaczyć faktury z przebiegiem?',
  },
  mileageMatches: {
    summary: 'Zgodny z przebiegiem w %{detail}',
    explanation:
      'Moduły liczą osobno, więc dopuszczamy różnicę do %{drift}. Mniejszej zmiany ani zmiany we wszystkich modułach naraz nie da się tu wykryć.',
  },
  dashboardUnread: {
    summary: 'Nie udało się odczytać licznika',
    explanation: 'Auto nie podało stanu licznika, więc nie porównano z nim pozostałych zapisów.',
  },
  mileageUncertain: {
    summary: 'Nie udało się porównać zapisów',
    explanation:
      'Zapis można odczytać na kilka sposobów, np. w milach lub kilometrach, a wynik zależy od tego, który jest właściwy.',
  },
  mileageUnconfirmed: {
    summary: 'Żaden inny moduł nie potwierdza licznika',
    explanation:
      'Żaden inny moduł nie podał zgodnego przebiegu. Moduł z niższym przebiegiem mógł być po prostu wymieniony.',
  },
  clearedRecently: {
    summary: 'Wyzerowano %{detail} temu',
    explanation:
      'Pamięć usterek silnika niedawno wyzerowano, jak po naprawie lub wymianie akumulatora. Nieusunięta usterka mogła jeszcze nie wrócić.',
    question: 'Czy ostatnio kasowano kody usterek lub odłączano akumulator? Z jakiego powodu?',
  },
  permanentCodes: {
    summary: 'Skasowane, bez ponownego testu: %{detail}',
    explanation:
      'Auto przechowuje trwałą kopię skasowanego kodu, dopóki własny test nie potwierdzi, że usterka ustąpiła.',
    question: 'Co naprawiono, gdy ostatnio świeciła kontrolka silnika, i czy jest na to faktura?',
  },
  monitorsIncomplete: {
    summary: 'Niewykonane autotesty: %{detail}',
    explanation:
      'Skasowanie kodów lub odłączenie akumulatora zeruje autotesty emisji. Dopóki się nie wykonają, usterka może pozostać ukryta.',
    question: 'Czy ostatnio kasowano kody usterek lub odłączano akumulator?',
  },
  notClearedRecently: {
    summary: 'Bez kasowania przez %{detail}',
    explanation:
      'Liczniki silnika nie wskazują na niedawne kasowanie. Inne moduły tego nie zliczają.',
  },
  crashRecorded: {
    summary: 'Zapisane zderzenia: %{detail}',
    explanation:
      'Moduł poduszek zapisał zderzenie. Nie podaje, kiedy do niego doszło, jak było silne ani czy moduł był wtedy w tym aucie.',
    question: 'Czy auto miało wypadek i czy mogę zobaczyć fakturę za naprawę?',
  },
  airbagFaults: {
    summary: '%{detail} w pamięci',
    explanation:
      'Układ poduszek zapisał usterkę. Dopóki ona występuje, poduszka lub napinacz pasa może nie zadziałać.',
    question: 'Czy świeciła kontrolka poduszek albo naprawiano poduszki, fotele lub pasy?',
  },
  noCrashes: {
    summary: 'Brak usterek i zapisów zderzeń',
    explanation:
      'Moduł poduszek nie ma usterek, a liczniki zderzeń wskazują zero. Wymieniony moduł też liczy od zera.',
  },
  noAirbagFaults: {
    summary: 'Bez usterek; brak danych o zderzeniach',
    explanation:
      'Moduł poduszek nie ma usterek. Nie udało się odczytać zapisów zderzeń, więc wynik nic nie mówi o dawnych wypadkach.',
  },
  airbagUnread: {
    summary: 'Nie udało się odczytać modułu',
    explanation:
      'Sprawdź kontrolkę poduszek: powinna zapalić się po włączeniu zapłonu i zgasnąć po kilku sekundach.',
  },
  vinDiffers: {
    summary: 'Inny numer: %{detail}',
    explanation:
      'Nie wszystkie moduły mają ten sam VIN. Używana część zachowuje VIN auta, z którego pochodzi.',
    question: 'Które części wymieniono na używane i dlaczego?',
  },
  vinMatches: {
    summary: 'Ten sam w %{detail}',
    explanation: 'Wszystkie moduły, które podały pełny VIN, mają ten sam numer.',
  },
  singleVin: {
    summary: 'Podał go tylko jeden moduł',
    explanation:
      'Nie ma drugiego numeru do porównania. Porównaj go z numerem na nadwoziu i w dokumentach.',
  },
  faultsFound: {
    summary: '%{detail} w pamięci',
    explanation:
      'Usterka aktywna występuje teraz. Zapisana wystąpiła wcześniej, a oczekująca nie jest jeszcze potwierdzona.',
    question: 'Czy te usterki są znane i czy sprawdzał je warsztat?',
  },
  noFaults: {
    summary: 'Brak usterek w %{detail}',
    explanation: 'Odczytano wszystkie znalezione moduły i żaden nie ma usterek.',
  },
  minorFaults: {
    summary: 'Tylko drobne dawne usterki',
    explanation:
      'Te usterki teraz nie występują i nie są pilne. Większość używanych aut ma ich kilka.',
  },
  modulesUnread: {
    summary: 'Nie odczytano części modułów',
    explanation:
      'W odczytanych modułach nic nie budzi zastrzeżeń. Auto ma też inne, w których mogą być usterki.',
  },
  serviceOverdue: {
    summary: 'Minął termin serwisu',
    explanation:
      'Według auta termin serwisu minął. Serwis pominięto albo nie wyzerowano po nim przypomnienia.',
    question: 'Kiedy auto było ostatnio w serwisie i czy mogę zobaczyć fakturę?',
  },
  serviceNotDue: {
    summary: '%{detail}',
    explanation:
      'Liczniki nie wskazują zaległego serwisu. Pokazują, kiedy wyzerowano przypomnienie, a nie co zrobiono.',
  },
  batteryLow: {
    summary: '%{detail}',
    explanation:
      'Akumulator jest słaby. Może być zużyty albo rozładowany przez postój, krótkie trasy lub długo włączony zapłon.',
    question: 'Ile lat ma akumulator i jak długo auto stało?',
  },
  batteryOvercharged: {
    summary: '%{detail}',
    explanation: 'Napięcie jest wyższe, niż zwykle daje układ ładowania.',
    question: 'Czy podłączony jest prostownik albo były problemy z ładowaniem?',
  },
  batteryNormal: {
    summary: '%{detail}',
    explanation:
      'Odczyty są w normie. Tylko test pod obciążeniem pokaże, jak akumulator radzi sobie z zimnym rozruchem.',
  },
  batteryCharging: {
    summary: 'Brak oceny podczas ładowania',
    explanation: 'To napięcie ładowania. Zgaś silnik, zostaw włączony zapłon i sprawdź ponownie.',
  },
  dpfFull: {
    summary: 'Sadza osiągnęła limit silnika',
    explanation:
      'W filtrze jest więcej sadzy, niż silnik może bezpiecznie wypalić podczas jazdy. Potrzebny jest warsztat.',
    question: 'Czy świeciła kontrolka filtra i czy sprawdzał go warsztat?',
  },
  dpfIrregular: {
    summary: 'Nietypowe odstępy regeneracji',
    explanation:
      'Filtr wypala sadzę dużo częściej lub dużo rzadziej niż zwykle. Powodem mogą być krótkie trasy, zużycie filtra lub usterka.',
    question: 'Czy auto jeździ głównie na krótkich trasach i czy coś robiono z filtrem?',
  },
  dpfNormal: {
    summary: 'Odczyty w normie',
    explanation:
      'Filtr niedawno się zregenerował albo ilość sadzy jest poniżej limitu silnika. Nie wiadomo, ile jest w nim popiołu.',
  },
  dpfLimitUnknown: {
    summary: 'Za mało danych do oceny',
    explanation: 'Auto podało część odczytów, ale nie te, które pokazują, czy filtr działa.',
  },
};
