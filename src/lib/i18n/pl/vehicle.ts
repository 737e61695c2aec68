import type { vehicle as englishVehicle } from '../en/vehicle';
import type { PolishMessages } from '../messageTypes';

export const vehicle: PolishMessages<typeof englishVehicle> = {
  stats: { battery: 'Napięcie', faults: 'Usterki' },
  scanned: 'Skan: %{date}',
  partlyScanned: 'Niepełny skan: %{date}',
  compatibility: 'Co działa w tym aucie',
};
