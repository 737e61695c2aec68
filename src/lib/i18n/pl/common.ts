import type { common as englishCommon } from '../en/common';
import type { PolishMessages } from '../messageTypes';

export const common: PolishMessages<typeof englishCommon> = {
  cancel: 'Anuluj',
  close: 'Zamknij',
  done: 'Gotowe',
  retry: 'Spróbuj ponownie',
  save: 'Zapisz',
  delete: 'Usuń',
  continue: 'Dalej',
  offline: 'Brak połączenia z internetem',
};
