import { decodeVin } from '@/lib/catalog/vehicles/decodeVin';

const CURRENT_YEAR = 2027;

describe('decodeVin', () => {
  it.each([
    ['WVWZZZAUZGW000000', 'volkswagen', 'Golf', 2016],
    ['WAUZZZ8K0BA000000', 'audi', 'A4', 2011],
    ['VSSZZZK1ZNP000000', 'cupra', 'Born', 2022],
    ['TMBJJ7NE0F0000000', 'skoda', 'Octavia', 2015],
  ])('decodes %s as a %s %s %d', (vin, make, model, year) => {
    expect(decodeVin(vin, CURRENT_YEAR)).toEqual({ make, model, year });
  });

  it.each([
    ['JTH', 'lexus'],
    ['JTK', 'scion'],
    ['JTD', 'toyota'],
    ['JNK', 'infiniti'],
    ['SJN', 'nissan'],
    ['WMW', 'mini'],
    ['WBA', 'bmw'],
    ['WF0', 'ford'],
    ['WB3', 'other'],
    ['JNA', 'other'],
  ])('maps the manufacturer identifier %s to %s', (identifier, expectedMake) => {
    expect(decodeVin(identifier.padEnd(17, '0'), CURRENT_YEAR).make).toBe(expectedMake);
  });

  it('omits the model when the Leon and Ateca share its code', () => {
    expect(decodeVin('VSSZZZ5FZJR000000', CURRENT_YEAR)).toEqual({
      make: 'seat',
      model: null,
      year: 2018,
    });
  });

  it('decodes the year of an unsupported make when the check digit is valid', () => {
    expect(decodeVin('1HGCM82633A004352', CURRENT_YEAR)).toEqual({
      make: 'other',
      model: null,
      year: 2003,
    });
  });

  it('omits the year of a European Ford, whose position 10 is not a year', () => {
    expect(decodeVin('WF0AXXGCDA8K12345', CURRENT_YEAR).year).toBeNull();
  });

  it('distinguishes 1998 from 2028 by the model code', () => {
    expect(decodeVin('WVWZZZ1JZWW000000', CURRENT_YEAR).year).toBe(1998);
  });
});
