import type { compatibility as englishCompatibility } from '../en/compatibility';
import type { PolishMessages } from '../messageTypes';

export const compatibility: PolishMessages<typeof englishCompatibility> = {
  title: 'Zgodność',
  question: 'Czy moje auto jest obsługiwane?',
  invitation: 'Sprawdź, zanim się połączysz',
  prompt: 'Wybierz markę, model i rok, aby zobaczyć, co potrafi Telltale.',
  addVehicle: 'Dodaj ten pojazd',
  summary: 'Co działa w tym aucie',
  groups: {
    customizations: 'Personalizacja',
    diagnostics: 'Diagnostyka',
    liveData: 'Dane na żywo',
    service: 'Serwis',
  },
  itemCounts: {
    customizations: {
      one: '%{count} ustawienie',
      few: 'Do %{count} ustawień',
      many: 'Do %{count} ustawień',
      other: '%{count} ustawienia',
    },
    diagnostics: {
      one: '%{count} moduł',
      few: 'Do %{count} modułów',
      many: 'Do %{count} modułów',
      other: '%{count} modułu',
    },
    liveData: {
      one: '%{count} parametr',
      few: 'Do %{count} parametrów',
      many: 'Do %{count} parametrów',
      other: '%{count} parametru',
    },
    service: {
      one: '%{count} procedura',
      few: '%{count} procedury',
      many: '%{count} procedur',
      other: '%{count} procedury',
    },
  },
  genericDiagnostics: 'Usterki silnika i emisji spalin',
  coverage: {
    knownModel: 'Wyposażenie bywa różne, więc pewność daje dopiero odczyt z Twojego auta.',
    unknownModel:
      'Nie znamy tego modelu z tego rocznika. Telltale spróbuje odczytać wszystko, co obsługuje w tej marce.',
    preCan:
      'Ta generacja ma starszą elektronikę, więc Telltale odczyta tylko standardowe dane silnika.',
    otherMake:
      'W innych markach Telltale odczytuje standardowe dane silnika, dostępne w każdym aucie.',
  },
  unavailableReasons: {
    knownModel: 'Brak funkcji dla tego auta',
    unknownModel: 'Wymaga znanego nam modelu',
    preCan: 'Wymaga nowszej elektroniki',
    otherMake: 'Tylko w obsługiwanych markach',
  },
  expected: 'Powinno działać',
  confirmed: 'Potwierdzone',
  notAvailable: 'Niedostępne',
  notAvailableOnCar: 'Niedostępne. %{reason}.',
  notAvailableYet: 'Jeszcze niedostępne',
  procedures: 'Procedury serwisowe',
};
