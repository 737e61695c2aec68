import type { vehicle as englishVehicle } from '../en/vehicle';
import type { PolishMessages } from '../messageTypes';

export const vehicle: PolishMessages<typeof englishVehicle> = {
  stats: { battery: 'Napięcie', faults: 'Usterki', unknown: 'Nieznane' },
  enterDetails: 'Wpisz dane pojazdu',
  scanned: 'Skan: %{date}',
  partlyScanned: 'Niepełny skan: %{date}',
};
