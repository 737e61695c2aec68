import type { shell as englishShell } from '../en/shell';
import type { PolishMessages } from '../messageTypes';

export const shell: PolishMessages<typeof englishShell> = {
  tabs: { garage: 'Garaż', vehicle: 'Pojazd', history: 'Historia', settings: 'Ustawienia' },
  back: 'Wstecz',
  loading: 'Wczytywanie',
  clearSearch: 'Wyczyść wyszukiwanie',
  dismissSheet: 'Ukryj',
  dismissSheetHint: 'Wraca do ekranu pod spodem',
  technicalDetails: 'Szczegóły techniczne',
  checkStatus: {
    pending: 'Oczekuje',
    running: 'W toku',
    passed: 'W porządku',
    failed: 'Błąd',
    warning: 'Wymaga uwagi',
    unknown: 'Brak danych',
  },
  storageError: {
    title: 'Nie udało się otworzyć garażu',
    message:
      'Nic nie zostało usunięte. Sprawdź, czy w telefonie jest wolne miejsce, i spróbuj ponownie.',
  },
  unexpectedError: {
    title: 'Coś poszło nie tak',
    message:
      'Zapisane pojazdy i historia są bezpieczne. Spróbuj ponownie albo uruchom Telltale od nowa.',
  },
  notFound: {
    title: 'Nie ma takiego ekranu',
    message: 'Link może być nieaktualny.',
    action: 'Przejdź do garażu',
  },
};
