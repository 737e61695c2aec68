import { convertMeasurement } from '@/lib/units/convertMeasurement';
import { getRegionalUnits, METRIC_UNITS } from '@/lib/units/regionalUnits';

const US_UNITS = getRegionalUnits('US');

test.each([
  [100, 'km', 62.137, 'mi'],
  [100, 'km/h', 62.137, 'mph'],
  [100, '°C', 212, '°F'],
  [-40, '°C', -40, '°F'],
  [220, 'kPa', 31.908, 'psi'],
] as const)('%d %s is %d %s in US units', (value, unit, expectedValue, expectedUnit) => {
  const converted = convertMeasurement({ value, unit }, US_UNITS);

  expect(converted.value).toBeCloseTo(expectedValue, 3);
  expect(converted.unit).toBe(expectedUnit);
});

test('220 kPa is 2.2 bar', () => {
  expect(convertMeasurement({ value: 220, unit: 'kPa' }, METRIC_UNITS)).toEqual({
    value: 2.2,
    unit: 'bar',
  });
});

test.each(['V', 'hPa', 'rpm'] as const)('%s is not converted', (unit) => {
  expect(convertMeasurement({ value: 12, unit }, US_UNITS)).toEqual({ value: 12, unit });
});

test('Great Britain combines miles with degrees Celsius', () => {
  expect(getRegionalUnits('GB')).toEqual({ distance: 'mi', temperature: '°C', pressure: 'psi' });
});

test.each(['PL', null])('region %s is metric', (regionCode) => {
  expect(getRegionalUnits(regionCode)).toEqual(METRIC_UNITS);
});
