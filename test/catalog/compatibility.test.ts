import { getCompatibility } from '@/lib/catalog/compatibility';
import { PROCEDURE_BINDINGS } from '@/lib/catalog/procedures/procedures';
import type { Vehicle } from '@/lib/db/vehicles';

import { createVehicle } from '../support/vehicleFixtures';

function getDiagnostics(overrides: Partial<Vehicle>) {
  return getCompatibility(createVehicle(overrides), []).groups.diagnostics;
}

describe('getCompatibility', () => {
  it.each<[Partial<Vehicle>, string]>([
    [{ model: 'Golf' }, 'knownModel'],
    [{ model: 'Lavida' }, 'unknownModel'],
    [{ year: 1999 }, 'preCan'],
    [{ make: 'other' }, 'otherMake'],
  ])('classifies %j as %s', (overrides, expectedCoverage) => {
    expect(getCompatibility(createVehicle(overrides), []).coverage).toBe(expectedCoverage);
  });

  it('gives an unknown model the modules of its family', () => {
    expect(getDiagnostics({ model: 'Lavida' }).itemCount).toBeGreaterThan(1);
  });

  it.each<Partial<Vehicle>>([{ year: 1999 }, { make: 'other' }])(
    'counts only the engine for %j',
    (overrides) => {
      expect(getDiagnostics(overrides).itemCount).toBe(1);
    },
  );

  it.each([
    [2009, true],
    [2015, false],
  ])('sets requiresMakerAdapter of a %d BMW 3 Series to %s', (year, isRequired) => {
    expect(getDiagnostics({ make: 'bmw', model: '320d', year }).requiresMakerAdapter).toBe(
      isRequired,
    );
  });

  it('does not count a procedure that has no binding', () => {
    const compatibility = getCompatibility(createVehicle(), PROCEDURE_BINDINGS);

    expect(compatibility.procedures).toHaveLength(8);
    expect(compatibility.groups.service.itemCount).toBe(4);
  });
});
