import { getFaultGuidance, getWarningLight } from '@/lib/catalog/dtc/faultGuidance';
import { createMessageFormatter } from '@/lib/i18n/messageFormatter';

import { createMakerFault, createSaeFault } from './faultFixtures';

const formatMessage = createMessageFormatter('en');
const unknownFault = createMakerFault('9459995', 'vag');

describe('getFaultGuidance', () => {
  it('advises a check soon for an EGR fault', () => {
    const { urgencyKey, nextStepKey } = getFaultGuidance(createSaeFault('P0401'), 'engine');

    expect(formatMessage(urgencyKey)).toBe('Have it checked soon');
    expect(formatMessage(nextStepKey)).toBe(
      'You can usually keep driving. Stop if the light flashes or the car loses power.',
    );
  });

  it('lists the common causes of a frequent code', () => {
    const { causeKeys } = getFaultGuidance(createSaeFault('P0401'), 'engine');

    expect(causeKeys.map((key) => formatMessage(key))).toEqual([
      'Soot blocking the EGR valve or cooler',
      'A split vacuum hose',
      'A faulty air flow sensor',
    ]);
  });

  it('lists no causes for an unknown code', () => {
    expect(getFaultGuidance(unknownFault, 'engine').causeKeys).toEqual([]);
  });

  it.each([
    ['low oil pressure', 'stop', 'P0524'],
    ['overheating', 'stop', 'P0217'],
    ['a fuel leak', 'stop', 'P0094'],
    ['low brake fluid', 'stop', 'C0049'],
    ['a high-voltage isolation fault', 'stop', 'P0AA6'],
    ['an oil pressure sensor fault', 'urgent', 'P0522'],
    ['a misfire', 'urgent', 'P0301'],
    ['a wheel speed sensor fault', 'urgent', 'C0031'],
    ['a silent power steering module', 'urgent', 'U0131'],
    ['an airbag fault', 'urgent', 'B0001'],
  ])('rates %s as %s even in a non-critical module', (_subject, expected, code) => {
    expect(getFaultGuidance(createSaeFault(code), 'instruments').urgency).toBe(expected);
  });

  it('uses the category of a maker code', () => {
    expect(getFaultGuidance(createSaeFault('P1299', 'ford'), 'engine').urgency).toBe('stop');
  });

  it('uses the code range for a generic code without a description', () => {
    const { systemKey } = getFaultGuidance(createSaeFault('P07E0'), 'engine');

    expect(formatMessage(systemKey)).toBe('Gearbox');
  });

  it('does not apply SAE ranges to a BMW number that sorts inside one', () => {
    const { systemKey } = getFaultGuidance(createMakerFault('B00010', 'bmw'), 'radio');

    expect(formatMessage(systemKey)).toBe('Radio and navigation');
  });

  it.each([
    ['brakes', 'urgent'],
    ['airbag', 'urgent'],
    ['steering', 'urgent'],
    ['highVoltageBattery', 'urgent'],
    ['engine', 'soon'],
    ['unidentified', 'soon'],
    ['radio', 'routine'],
  ] as const)('rates an unknown code of module %s as %s', (moduleKind, expected) => {
    expect(getFaultGuidance(unknownFault, moduleKind).urgency).toBe(expected);
  });

  it('does not say that the car can be driven with an unknown engine fault', () => {
    const { nextStepKey } = getFaultGuidance(unknownFault, 'engine');

    expect(formatMessage(nextStepKey)).not.toContain('keep driving');
  });

  it('raises a minor code to the urgency of a safety-critical module', () => {
    expect(getFaultGuidance(createSaeFault('U3003'), 'airbag').urgency).toBe('urgent');
  });

  it('does not lower a stop code to the urgency of its module', () => {
    expect(getFaultGuidance(createSaeFault('C0049'), 'brakes').urgency).toBe('stop');
  });
});

describe('getWarningLight', () => {
  it.each([
    ['P0420', 'engine', 'engine'],
    ['P0524', 'engine', 'oil'],
    ['P0217', 'engine', 'coolant'],
    ['P0562', 'engine', 'battery'],
    ['P2463', 'engine', 'dpf'],
    ['P20EE', 'engine', 'adBlue'],
    ['P0671', 'engine', 'glowPlug'],
    ['P0532', 'engine', null],
    ['P0741', 'transmission', 'gearbox'],
    ['P0A80', 'hybridControl', 'hybrid'],
    ['C0031', 'brakes', 'abs'],
    ['C0049', 'brakes', 'brake'],
    ['C0051', 'brakes', 'stability'],
    ['C0077', 'brakes', 'tyrePressure'],
    ['B0001', 'airbag', 'airbag'],
  ] as const)('relates %s of module %s to light %s', (code, moduleKind, expected) => {
    expect(getWarningLight(createSaeFault(code), moduleKind)).toBe(expected);
  });

  it.each([
    ['brakes', 'abs'],
    ['steering', 'steering'],
    ['parkingAid', null],
  ] as const)('relates an unknown code of module %s to light %s', (moduleKind, expected) => {
    expect(getWarningLight(unknownFault, moduleKind)).toBe(expected);
  });

  it.each([
    ['U0100', 'brakes', 'abs'],
    ['U0121', 'airbag', 'airbag'],
    ['U0155', 'radio', null],
  ] as const)(
    'relates the network code %s to the light of its reporting module %s',
    (code, moduleKind, expected) => {
      expect(getWarningLight(createSaeFault(code), moduleKind)).toBe(expected);
    },
  );

  it('uses the light of the silent module where the reporting module has none', () => {
    expect(getWarningLight(createSaeFault('U0121'), 'instruments')).toBe('abs');
  });

  it('uses the light of a safety-critical module where the code has none', () => {
    expect(getWarningLight(createSaeFault('C0226'), 'brakes')).toBe('abs');
  });
});
