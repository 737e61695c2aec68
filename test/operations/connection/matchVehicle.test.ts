import type { Vehicle } from '@/lib/db/vehicles';
import { isSameVehicle, matchVehicle } from '@/lib/operations/connection/matchVehicle';

import { createVehicle } from '../../support/vehicleFixtures';

const GOLF_2018_VIN = 'WVWZZZAUZJW000001';
const OTHER_VIN = 'WVWZZZAUZJW000002';
const CURRENT_YEAR = 2027;

function matchVin(vin: string | null, ...vehicleFields: Partial<Vehicle>[]) {
  const vehicles = vehicleFields.map((fields) => createVehicle({ id: 'active', ...fields }));
  return matchVehicle(
    { vin, confirmedVehicle: null },
    { vehicles, activeVehicleId: 'active' },
    CURRENT_YEAR,
  );
}

describe('matchVehicle', () => {
  it('matches the active vehicle by VIN', () => {
    expect(matchVin(GOLF_2018_VIN, { vin: GOLF_2018_VIN }).kind).toBe('activeVehicle');
  });

  it('prefers another vehicle with the VIN to a plausible active vehicle', () => {
    const match = matchVin(GOLF_2018_VIN, {}, { id: 'other', vin: GOLF_2018_VIN });
    expect(match).toMatchObject({ kind: 'otherVehicle', vehicle: { id: 'other' } });
  });

  it('proposes the active vehicle when several are plausible', () => {
    const match = matchVin(GOLF_2018_VIN, { id: 'other' }, {});
    expect(match).toMatchObject({ kind: 'plausibleVehicle', vehicle: { id: 'active' } });
  });

  it.each<Partial<Vehicle>>([{ year: 2017 }, { model: ' golf ' }, { id: 'other' }])(
    'proposes a vehicle without a VIN that has %j',
    (fields) => {
      expect(matchVin(GOLF_2018_VIN, fields).kind).toBe('plausibleVehicle');
    },
  );

  it.each<Partial<Vehicle>>([
    { vin: OTHER_VIN },
    { make: 'toyota' },
    { model: 'Polo' },
    { year: 2014 },
  ])('does not propose a vehicle that has %j', (fields) => {
    expect(matchVin(GOLF_2018_VIN, fields)).toEqual({ kind: 'unknownVin', vin: GOLF_2018_VIN });
  });

  it('reports an unknown VIN for an empty garage', () => {
    expect(matchVin(GOLF_2018_VIN).kind).toBe('unknownVin');
  });

  it('does not match a car without a VIN to a vehicle without a VIN', () => {
    expect(matchVin(null, { vin: null })).toEqual({ kind: 'noVin' });
  });
});

describe('isSameVehicle', () => {
  const confirmedVehicle = { id: 'first', vin: null };

  it('accepts the confirmed vehicle of a car without a VIN', () => {
    expect(isSameVehicle({ vin: null, confirmedVehicle }, confirmedVehicle)).toBe(true);
  });

  it('rejects a vehicle other than the confirmed one', () => {
    expect(isSameVehicle({ vin: null, confirmedVehicle }, { id: 'second', vin: null })).toBe(false);
  });

  it('rejects the confirmed vehicle after its VIN is edited', () => {
    expect(isSameVehicle({ vin: null, confirmedVehicle }, { id: 'first', vin: OTHER_VIN })).toBe(
      false,
    );
  });

  it('ignores a confirmation when the car reports a VIN', () => {
    expect(isSameVehicle({ vin: GOLF_2018_VIN, confirmedVehicle }, confirmedVehicle)).toBe(false);
  });
});
