import type { writeErrors as englishWriteErrors } from '../en/writeErrors';
import type { PolishMessages } from '../messageTypes';

export const writeErrors: PolishMessages<typeof englishWriteErrors> = {
  adapterNotGenuine: {
    title: 'Zapis przez ten adapter nie jest bezpieczny',
    nextStep:
      'Nie przeszedł naszego testu. Użyj Telltale Link lub oryginalnego ELM327 w wersji 1.4 albo nowszej.',
  },
  otherCar: {
    title: 'To wygląda na inne auto',
    nextStep: 'Połącz się z właściwym autem lub wybierz odpowiedni pojazd w Garażu.',
  },
  carUnconfirmed: {
    title: 'Potwierdź, które to auto',
    nextStep: 'Auto nie podaje numeru VIN, więc przed zapisem potrzebujemy Twojego potwierdzenia.',
  },
  readyUnconfirmed: {
    title: 'Potwierdź, że tryb READY jest wyłączony',
    nextStep: 'Wyłącz auto i włącz je ponownie, nie wciskając hamulca.',
  },
  engineRunning: {
    title: 'Silnik pracuje',
    nextStep: 'Zgaś silnik, a potem włącz sam zapłon.',
  },
  vehicleMoving: {
    title: 'Auto jest w ruchu',
    nextStep: 'Zaparkuj w bezpiecznym miejscu, wyłącz silnik i spróbuj ponownie.',
  },
  vehicleStateUnreadable: {
    title: 'Nie udało się sprawdzić, czy auto stoi',
    nextStep: 'Wyłącz i włącz zapłon, nie uruchamiaj silnika i spróbuj ponownie.',
  },
  lowBattery: {
    title: 'Za niskie napięcie akumulatora',
    nextStep:
      'Zapis wymaga co najmniej 12,0 V. Wyłącz światła i nawiew lub podłącz prostownik i spróbuj ponownie.',
  },
  voltageUnreadable: {
    title: 'Nie udało się zmierzyć napięcia',
    nextStep:
      'Zapisujemy tylko wtedy, gdy wiemy, że akumulator jest naładowany. Połącz się ponownie.',
  },
  unknownModuleVersion: {
    title: 'Nie znamy tej wersji modułu',
    nextStep:
      'Może inaczej przechowywać dane, więc niczego w nim nie zmieniamy. Napisz do nas z Ustawień.',
  },
  moduleChanged: {
    title: 'Ten moduł wymieniono lub zaktualizowano',
    nextStep:
      'Zapisane wartości pasują tylko do modułu i oprogramowania, z których pochodzą. Wybierz nowszą kopię.',
  },
  unstableRecord: {
    title: 'Auto podało dwie różne odpowiedzi',
    nextStep: 'Dociśnij adapter, trzymaj telefon blisko niego i spróbuj ponownie.',
  },
  unknownCurrentValue: {
    title: 'Nie rozpoznajemy obecnej wartości',
    nextStep:
      'Zmieniamy tylko wartości, które znamy. Jeśli to skutek wcześniejszego zapisu, przywróć kopię.',
  },
  unfinishedWrite: {
    title: 'Wcześniejszy zapis nie został dokończony',
    nextStep: 'Otwórz go u góry listy ustawień auta i najpierw przywróć poprzednie wartości.',
  },
  bonnetClosed: {
    title: 'Otwórz maskę',
    nextStep:
      'To auto przyjmuje zmiany tylko przy otwartej masce i zaciągniętym hamulcu postojowym. Potem spróbuj ponownie.',
  },
  loginRejected: {
    title: 'Moduł odrzucił kod dostępu',
    nextStep:
      'Nie wyślemy go ponownie, bo mogłoby to zablokować moduł. Tę zmianę może wykonać warsztat.',
  },
  noWorkshopCode: {
    title: 'Ten moduł nie ma kodu warsztatu',
    nextStep:
      'Bez niego nie przyjmie zmiany, a my nigdy go nie wymyślamy. Tę zmianę może wykonać warsztat.',
  },
  unrepairableRecord: {
    title: 'W module są też inne zmiany',
    nextStep: 'Telltale nie może zapisać tych wartości. Zleć sprawdzenie modułu w warsztacie.',
  },
  readBackMismatch: {
    title: 'Auto nie zachowało nowej wartości',
    nextStep: 'Wyłącz i włącz zapłon, a potem sprawdź wartość jeszcze raz.',
  },
};
