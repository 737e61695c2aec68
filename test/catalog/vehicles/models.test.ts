import { getFamily, MAKE_CODES, type MakeCode } from '@/lib/catalog/vehicles/makes';
import {
  findModel,
  getPlatform,
  listModelNames,
  MODELS_BY_MAKE,
  requiresMakerAdapter,
} from '@/lib/catalog/vehicles/models';
import { PLATFORMS } from '@/lib/catalog/vehicles/platforms';

import { createVehicle } from '../../support/vehicleFixtures';

describe.each(MAKE_CODES.filter((make) => make !== 'other'))('the %s model table', (make) => {
  const models = MODELS_BY_MAKE[make];

  it('resolves every model by its own name', () => {
    const names = models.map(({ name }) => name);

    expect(names.map((model) => findModel(createVehicle({ make, model }))?.name)).toEqual(names);
  });

  it('uses only the platforms of its family', () => {
    const generations = models.flatMap((model) => model.generations);
    const families = new Set(generations.map(({ platform }) => PLATFORMS[platform].family));

    expect([...families]).toEqual([getFamily(make)]);
  });

  it('lists generations in order and without overlap', () => {
    const invalidModels = models.filter(({ generations }) =>
      generations.some(
        ({ firstYear, lastYear }, index) =>
          firstYear > lastYear || firstYear <= (generations[index - 1]?.lastYear ?? 0),
      ),
    );

    expect(invalidModels).toEqual([]);
  });
});

describe('findModel', () => {
  it.each<[MakeCode, string, string]>([
    ['volkswagen', ' golf ', 'Golf'],
    ['volkswagen', 'Golf 7', 'Golf'],
    ['volkswagen', 'VW GOLF VII 2.0 TDI', 'Golf'],
    ['volkswagen', 'golf plus', 'Golf Plus'],
    ['volkswagen', 'Polo GTI', 'Polo'],
    ['volkswagen', 'id4', 'ID.4'],
    ['seat', 'León', 'Leon'],
    ['ford', 'F150', 'F-150'],
    ['ford', 'f 150 raptor', 'F-150'],
    ['bmw', '320d', '3 Series'],
    ['bmw', '3 series', '3 Series'],
    ['bmw', 'E90', '3 Series'],
    ['bmw', 'i3 120Ah', 'i3'],
    ['bmw', 'X5 30d', 'X5'],
    ['mini', 'Hardtop', 'Cooper'],
    ['mini', 'Cooper S Countryman', 'Countryman'],
    ['lexus', 'CT200h', 'CT'],
    ['toyota', 'rav 4', 'RAV4'],
  ])('reads %s "%s" as %s', (make, model, expectedName) => {
    expect(findModel(createVehicle({ make, model }))?.name).toBe(expectedName);
  });

  it.each<[MakeCode, string]>([
    ['volkswagen', 'Golfer'],
    ['volkswagen', ''],
    ['audi', 'Q50'],
    ['other', 'Golf'],
  ])('returns null for %s "%s"', (make, model) => {
    expect(findModel(createVehicle({ make, model }))).toBeNull();
  });
});

describe('getPlatform', () => {
  it.each<[MakeCode, string, number, string]>([
    ['volkswagen', 'Golf', 2001, 'vagPreCan'],
    ['volkswagen', 'Golf', 2012, 'vagPq35'],
    ['volkswagen', 'Golf', 2018, 'vagMqb'],
    ['volkswagen', 'Golf', 2020, 'vagMqbEvo'],
    ['bmw', '320d', 2011, 'bmwE'],
    ['bmw', '320d', 2012, 'bmwF'],
    ['nissan', 'Pathfinder', 2008, 'nissanR51'],
    ['ford', 'F-150', 2020, 'fordF150Gen13'],
    ['ford', 'F-150', 2021, 'fordF150Gen14'],
  ])('selects the platform of a %s %s %d by its year', (make, model, year, expectedCode) => {
    expect(getPlatform(createVehicle({ make, model, year }))?.code).toBe(expectedCode);
  });

  it('prefers the VIN to the year at a changeover', () => {
    expect(getPlatform(createVehicle({ year: 2020, vin: 'WVWZZZAUZLW000001' }))?.code).toBe(
      'vagMqb',
    );
  });

  it('uses the year when a VIN code spans two generations', () => {
    const touran = createVehicle({ model: 'Touran', year: 2016, vin: 'WVGZZZ1TZGW000001' });

    expect(getPlatform(touran)?.code).toBe('vagMqb');
  });

  it('identifies a North American Passat by its VIN', () => {
    expect(getPlatform(createVehicle({ model: 'Passat', vin: '1VWAA7A30JC000001' }))?.code).toBe(
      'vagPq35',
    );
  });

  it.each(['Golf 7', 'golf mk7', 'Golf VII', 'Golf Mk7.5'])(
    'prefers "%s" to the year at a changeover',
    (model) => {
      expect(getPlatform(createVehicle({ model, year: 2020 }))?.code).toBe('vagMqb');
    },
  );

  it('does not read an engine size as a generation', () => {
    expect(
      getPlatform(createVehicle({ make: 'seat', model: 'Leon 2,0 TDI', year: 2013 }))?.code,
    ).toBe('vagMqb');
  });

  it('accepts a model year one year outside production', () => {
    expect(getPlatform(createVehicle({ make: 'ford', model: 'Kuga', year: 2007 }))?.code).toBe(
      'fordEarlyCan',
    );
  });

  it('returns null for a year in which the model was not built', () => {
    expect(getPlatform(createVehicle({ model: 'ID.4', year: 2005 }))).toBeNull();
  });

  it.each<[MakeCode, string]>([
    ['bmw', '3 Series'],
    ['mini', 'Cooper'],
  ])('requires the maker adapter for reads on a 2009 %s %s', (make, model) => {
    const platform = getPlatform(createVehicle({ make, model, year: 2009 }));

    expect(platform?.adapterRequired).toEqual(['diagnostics', 'liveData']);
  });
});

describe('requiresMakerAdapter', () => {
  it.each<[MakeCode, number, boolean]>([
    ['bmw', 2008, true],
    ['mini', 2012, true],
    ['bmw', 2016, false],
    ['ford', 2008, false],
  ])('for an unknown %s model of %d is %s', (make, year, expected) => {
    expect(
      requiresMakerAdapter(createVehicle({ make, model: 'Touring', year }), 'diagnostics'),
    ).toBe(expected);
  });
});

describe('listModelNames', () => {
  it('completes a typed prefix', () => {
    expect(listModelNames('volkswagen', ' tou')).toEqual(['Touareg', 'Touran']);
  });

  it('offers the model of an alias', () => {
    expect(listModelNames('bmw', '320d')).toEqual(['3 Series']);
  });
});
