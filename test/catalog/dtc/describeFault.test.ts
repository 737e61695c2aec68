import { describeFailureType } from '@/lib/catalog/dtc/describeFailureType';
import { describeFault } from '@/lib/catalog/dtc/describeFault';

import { createMakerFault, createSaeFault } from './faultFixtures';

describe('describeFault', () => {
  it.each([
    ['P0401', 'Too little exhaust gas is being recirculated'],
    ['P0303', 'Cylinder 3 is misfiring'],
    ['P0131', 'Oxygen sensor (bank 1, sensor 1): voltage too low'],
    ['P0347', 'Camshaft sensor A (bank 2): signal too low'],
    ['P2138', 'Throttle or pedal sensor D/E: signals do not agree'],
    ['P0A80', 'The drive battery is worn out and needs replacing'],
    ['C0031', 'Wheel speed sensor (front left): fault detected'],
    ['B0001', 'Front airbag (driver, stage 1): trigger circuit fault'],
    ['U0155', 'Instrument cluster: communication lost'],
  ])('describes %s in English', (code, expected) => {
    expect(describeFault(createSaeFault(code), 'en')).toBe(expected);
  });

  it.each([
    ['P0303', 'W cylindrze 3 wypadają zapłony'],
    ['P0131', 'Sonda lambda (rząd 1, czujnik 1): za niskie napięcie'],
    ['P0347', 'Czujnik wałka rozrządu (A, rząd 2): za niski sygnał'],
  ])('describes %s in Polish', (code, expected) => {
    expect(describeFault(createSaeFault(code), 'pl')).toBe(expected);
  });

  it('describes a generic code on a car of a supported family', () => {
    expect(describeFault(createSaeFault('P0217', 'ford'), 'en')).toBe('The engine has overheated');
  });

  it.each([
    ['vag', 'Fuel mixture (bank 1): too lean over a long period'],
    ['toyota', 'Throttle motor: stuck'],
    ['nissan', null],
    [null, null],
  ] as const)('looks a maker-range code up in family %s only', (family, expected) => {
    expect(describeFault(createSaeFault('P1128', family), 'en')).toBe(expected);
  });

  it('prefers the meaning of the family to the generic one', () => {
    expect(describeFault(createSaeFault('B0101', 'toyota'), 'en')).toBe(
      'Front airbag (driver): open circuit',
    );
  });

  it('describes a known BMW number', () => {
    expect(describeFault(createMakerFault('29CE', 'bmw'), 'en')).toBe('Cylinder 2 is misfiring');
  });

  it.each([
    ['15368', 'vag'],
    ['0401', 'bmw'],
    ['P0401', 'bmw'],
  ] as const)('does not decode the maker number %s of %s as an SAE code', (code, family) => {
    expect(describeFault(createMakerFault(code, family), 'en')).toBeNull();
  });

  it('returns null for a reserved code', () => {
    expect(describeFault(createSaeFault('P2999'), 'en')).toBeNull();
  });
});

describe('describeFailureType', () => {
  it.each([
    [0x13, 'en', 'Open circuit'],
    [0x1c, 'en', 'Voltage out of range'],
    [0x73, 'en', 'Stuck closed'],
    [0x11, 'pl', 'Zwarcie do masy'],
  ] as const)('describes byte %d in language %s', (failureType, language, expected) => {
    expect(describeFailureType(failureType, language)).toBe(expected);
  });

  it('returns null for the byte that means no detail', () => {
    expect(describeFailureType(0x00, 'en')).toBeNull();
  });

  it('returns null for a manufacturer-defined byte', () => {
    expect(describeFailureType(0xf0, 'en')).toBeNull();
  });
});
