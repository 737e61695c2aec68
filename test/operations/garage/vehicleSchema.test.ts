import {
  EMPTY_FORM_VALUES,
  type VehicleFormValues,
} from '@/lib/operations/garage/vehicleFormValues';
import { createVehicleSchema } from '@/lib/operations/garage/vehicleSchema';

const CURRENT_YEAR = 2027;

function parseForm(overrides: Partial<VehicleFormValues>) {
  const values = { ...EMPTY_FORM_VALUES, make: 'ford', model: 'F-150', year: '2018', ...overrides };
  return createVehicleSchema(CURRENT_YEAR).safeParse(values);
}

describe('createVehicleSchema', () => {
  it.each([
    ['model', ' f150 ', 'F-150'],
    ['model', 'f 150  Raptor', 'F-150 Raptor'],
    ['model', 'F-150   Raptor', 'F-150 Raptor'],
    ['year', ' 1996 ', 1996],
    ['year', '2028', 2028],
    ['vin', ' wvw zzz au z jw 000001', 'WVWZZZAUZJW000001'],
    ['vin', '  ', null],
    ['registration', 'ab12 cde', 'AB12CDE'],
    ['registration', 'tö-l 123', 'TÖL123'],
    ['engine', '2,0 TDI', '2.0 TDI'],
    ['engine', '', null],
  ])('normalises the %s "%s" to %p', (field, text, expectedValue) => {
    expect(parseForm({ [field]: text }).data).toHaveProperty(field, expectedValue);
  });

  it('names a vehicle with a VIN but no model after its make', () => {
    expect(parseForm({ model: '', vin: '1FTEW1EG3HFA12345' }).data?.nickname).toBe('Ford');
  });

  it('reports a missing model together with other errors', () => {
    expect(parseForm({ make: null, model: '', year: '' }).error?.issues).toHaveLength(3);
  });

  it('defaults the nickname to the model', () => {
    expect(parseForm({ model: 'f150', nickname: ' ' }).data?.nickname).toBe('F-150');
  });

  it.each([
    ['make', null, 'makeRequired'],
    ['model', '   ', 'modelRequired'],
    ['year', '', 'yearRange'],
    ['year', '1995', 'yearRange'],
    ['year', '2029', 'yearRange'],
    ['year', '2e3', 'yearRange'],
    ['vin', 'WVWZZZAUZJW00000', 'vinLength'],
    ['vin', 'WVWZZZAUZJW0000012', 'vinLength'],
    ['vin', 'WVWZZZAUZJWO00001', 'vinCharacters'],
    ['registration', 'AB12?CDE', 'registrationFormat'],
    ['nickname', 'x'.repeat(41), 'textTooLong'],
  ])('rejects the %s %p with %s', (field, value, errorName) => {
    expect(parseForm({ [field]: value }).error?.issues).toMatchObject([
      { path: [field], message: `garage.errors.${errorName}` },
    ]);
  });
});
