import type { vehicle as englishVehicle } from '../en/vehicle';
import type { PolishMessages } from '../messageTypes';

export const vehicle: PolishMessages<typeof englishVehicle> = {
  stats: { battery: 'Napięcie', faults: 'Usterki', unknown: 'Nieznane' },
  enterDetails: 'Wpisz dane pojazdu',
  missingModel: {
    title: 'Jaki to model?',
    message: 'Podaj go, aby zobaczyć ustawienia i procedury serwisowe dla tego auta.',
  },
  scanned: 'Skan: %{date}',
  partlyScanned: 'Niepełny skan: %{date}',
};
