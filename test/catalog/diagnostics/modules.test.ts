import type { MakeCode } from '@/lib/catalog/vehicles/makes';
import { listModules } from '@/lib/catalog/diagnostics/modules';
import { formatModuleAddress } from '@/lib/protocol/moduleAddress';

import { createVehicle } from '../../support/vehicleFixtures';

function listAddresses(make: MakeCode, model: string, year: number) {
  return listModules(createVehicle({ make, model, year })).map(({ address }) =>
    formatModuleAddress(address),
  );
}

test.each<[MakeCode, string, number, string]>([
  ['skoda', 'Enyaq', 2022, '17FC0076'],
  ['skoda', 'Enyaq', 2022, '17FC007B'],
  ['volkswagen', 'Atlas', 2024, '70B'],
  ['bmw', 'X5', 2016, '6F1/19'],
  ['ford', 'Kuga', 2021, '7E6'],
])('the modules of a %s %s %d include the recorded address %s', (make, model, year, address) => {
  expect(listAddresses(make, model, year)).toContain(address);
});

test('an MQB car has no 29-bit address', () => {
  expect(listAddresses('volkswagen', 'Golf', 2018)).not.toContain('17FC0076');
});
