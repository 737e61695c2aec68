import { MODES_BY_KIND } from '@/lib/catalog/procedures/procedureBinding';
import { PROCEDURE_FLOWS } from '@/lib/catalog/procedures/procedureFlows';
import { listProcedures, PROCEDURE_BINDINGS } from '@/lib/catalog/procedures/procedures';
import type { Vehicle } from '@/lib/db/vehicles';

import { DEV_PROCEDURE_BINDINGS } from '../../../dev/fakeProcedureBindings';
import { createVehicle } from '../../support/vehicleFixtures';

const COMMANDED_BINDINGS = PROCEDURE_BINDINGS.filter(
  ({ kind }) => MODES_BY_KIND[kind] === 'commanded',
);

function getModes(overrides: Partial<Vehicle>, bindings = PROCEDURE_BINDINGS) {
  return Object.fromEntries(
    listProcedures(createVehicle(overrides), bindings).map(({ procedure, binding }) => [
      procedure,
      binding && MODES_BY_KIND[binding.kind],
    ]),
  );
}

describe('the production bindings', () => {
  it('command only the inspection reset and the tyre sensor registration', () => {
    expect(COMMANDED_BINDINGS.map(({ procedure, ranges }) => [procedure, ranges])).toEqual([
      ['inspectionReset', [{ platform: 'vagMqb' }]],
      ['tireSensorRegistration', [{ platform: 'toyotaKwp', model: 'C-HR' }]],
    ]);
  });

  it.each(COMMANDED_BINDINGS)(
    'have admissible evidence for $procedure',
    ({ procedure, evidence }) => {
      const isAdmittedException =
        procedure === 'inspectionReset' && evidence.exception === 'mqbInspectionCounters';

      expect(evidence.grade !== 'reported' || isAdmittedException).toBe(true);
    },
  );

  it.each(PROCEDURE_BINDINGS)('cite a public source for $procedure', ({ evidence }) => {
    expect(evidence.sources).not.toEqual([]);
    for (const source of evidence.sources)
      expect(source).toMatch(/^(https?:\/\/|[\w-]+\/[\w.-]+$)/);
  });
});

describe.each(DEV_PROCEDURE_BINDINGS.filter(({ kind }) => MODES_BY_KIND[kind] === 'commanded'))(
  'the commanded $procedure',
  ({ procedure }) => {
    const { preconditions } = PROCEDURE_FLOWS[procedure];

    it.each([/^parked$/, /Voltage$/, /^genuineAdapter$/])('has the precondition %s', (pattern) => {
      expect(preconditions).toContainEqual(expect.stringMatching(pattern));
    });
  },
);

describe('listProcedures', () => {
  it('gives the Golf the bindings of the MQB platform', () => {
    expect(getModes({})).toEqual({
      oilServiceReset: 'guided',
      inspectionReset: 'commanded',
      dpfRegenerationDrive: 'guided',
      dpfRegeneration: null,
      parkingBrakeOpen: null,
      parkingBrakeClose: null,
      batteryRegistration: null,
    });
  });

  it.each<Partial<Vehicle>>([{}, { make: 'bmw', model: '5 Series' }])(
    'leaves nothing unbound for %j with the dev bindings',
    (overrides) => {
      expect(Object.values(getModes(overrides, DEV_PROCEDURE_BINDINGS))).not.toContain(null);
    },
  );

  it.each([
    ['diesel', true],
    [null, true],
    ['petrol', false],
    ['electric', false],
  ] as const)('with fuel %s lists regeneration: %s', (fuel, isListed) => {
    expect('dpfRegenerationDrive' in getModes({ fuel })).toBe(isListed);
  });

  it('binds nothing for an unknown model', () => {
    expect(new Set(Object.values(getModes({ model: 'Lavida' })))).toEqual(new Set([null]));
  });

  it.each<Partial<Vehicle>>([{ year: 1999 }, { make: 'other' }])(
    'lists nothing for %j',
    (overrides) => {
      expect(getModes(overrides)).toEqual({});
    },
  );
});
