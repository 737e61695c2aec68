import type { FamilyCode } from '@/lib/catalog/vehicles/makes';
import { MODELS_BY_MAKE } from '@/lib/catalog/vehicles/models';
import { FULL_SCALE_OVERRIDES, STANDARD_PARAMETERS } from '@/lib/catalog/obd/parameters';
import type { ParameterDefinition } from '@/lib/catalog/liveData/parameterDefinition';
import { listParameterDefinitions, PARAMETERS_BY_FAMILY } from '@/lib/catalog/liveData/parameters';
import { QUANTITIES } from '@/lib/catalog/liveData/quantities';
import { parseHex } from '@/lib/protocol/hex';
import { decodeSignal, getByteCount } from '@/lib/protocol/signal';

const DEFINITIONS = [...STANDARD_PARAMETERS, ...Object.values(PARAMETERS_BY_FAMILY).flat()];

const countQuantities = (definitions: readonly ParameterDefinition[]) =>
  new Set(definitions.map(({ quantity }) => quantity)).size;

function decodeValue(definitions: readonly ParameterDefinition[], id: string, hex: string) {
  const layouts = definitions.filter((definition) => definition.id === id);
  return (
    layouts[0] &&
    decodeSignal({ ...QUANTITIES[layouts[0].quantity], layouts }, parseHex(hex))?.value
  );
}

test('has at least 80 distinct standard quantities', () => {
  expect(countQuantities(STANDARD_PARAMETERS)).toBeGreaterThanOrEqual(80);
});

test('has at least 250 manufacturer values, counting a quantity once for each family', () => {
  const counts = Object.values(PARAMETERS_BY_FAMILY).map(countQuantities);
  expect(counts.reduce((sum, count) => sum + count)).toBeGreaterThanOrEqual(250);
});

test('every quantity has a source', () => {
  expect(new Set(DEFINITIONS.map(({ quantity }) => quantity))).toEqual(
    new Set(Object.keys(QUANTITIES)),
  );
});

test('every field lies inside its record', () => {
  const overruns = DEFINITIONS.filter(
    ({ byteOffset, format, lengths }) => byteOffset + getByteCount(format) > Math.min(...lengths),
  );
  expect(overruns).toEqual([]);
});

test('every model condition names a model of the catalog', () => {
  const knownNames = Object.values(MODELS_BY_MAKE)
    .flat()
    .map(({ name }) => name);
  const usedNames = DEFINITIONS.flatMap(({ models = [], excludedModels = [] }) => [
    ...models,
    ...excludedModels,
  ]);
  expect(knownNames).toEqual(expect.arrayContaining(usedNames));
});

test('every full-scale override names a standard parameter', () => {
  const overriddenIds = FULL_SCALE_OVERRIDES.flatMap(({ parameterIds }) => parameterIds);
  expect(STANDARD_PARAMETERS.map(({ id }) => id)).toEqual(expect.arrayContaining(overriddenIds));
});

test.each([
  ['Titan', '46'],
  ['Rogue', '8C'],
])('a Nissan %s reports 35 psi as %s', (model, hex) => {
  const definitions = listParameterDefinitions({ make: 'nissan', model, year: 2021, fuel: null });
  expect(decodeValue(definitions, '743.0E25.tirePressureFrontRight', hex)).toBeCloseTo(241.3, 1);
});

test.each<[FamilyCode, string, string, number]>([
  ['vag', '710.2A07.batteryVoltage', '28E5', 14.469],
  ['vag', '710.2A09.batteryCurrent', 'FFFFCA05', -13.819],
  ['vag', '7E0.202A.boostPressure', '0409', 103.3],
  ['vag', '7E0.114E.sootMassMeasured', '0301', 7.69],
  ['vag', '7E0.1ABE.sootMassMeasured', 'FDF3', -5.25],
  ['vag', '7E0.1ABB.sootDrivingLimit', '0FA0', 40],
  ['vag', '714.1014.ambientTemperature', '97', 25.5],
  ['vag', '714.2203.odometer', '00D3EC', 54_252],
  ['vag', '714.2203.odometer', '8F14', 366_280],
  ['vag', '7E1.3841.odometer', '0008472E', 54_251],
  ['vag', '7E1.3841.odometer', '62390500', 34_237],
  ['vag', '713.180E.odometerAtBrakeDrying', '80026066', 155_750],
  ['vag', '714.22A6.distanceSinceInspection', '0018', 2400],
  ['toyota', '700.0103.odometer', '01000D20', 3360],
  ['toyota', '700.0103.odometer', '02000D20', 5407.4],
  ['toyota', '7D2.15F7.batteryCurrent', '80FF', 0.97],
  ['toyota', '750/2A.30.tirePressureSensor3', 'B2B2B6B000', 263.8],
  ['bmw', '6F1/12.01F4.boostPressureTarget', '2B84', 102],
  ['bmw', '6F1/12.03EB.distanceSinceRegeneration', '00029AFB', 170.75],
  ['bmw', '6F1/12.4425.oilTemperature', '0186', 39],
  ['bmw', '6F1/60.D112.ambientTemperature', '8D', 30.5],
  ['bmw', '6F1/07.DD68.highVoltageVoltage', '9500', 381.44],
  ['bmw', '6F1/29.1001.brakePadLifeRear', '0218A201022B910000000000 060D5F0102255D0000000000', 37],
  ['nissan', '742.01.batteryVoltage', '0BF8', 12.26],
  ['nissan', '7E0.2006.odometer', '01FDAD', 130_477],
  ['nissan', '79B.61.highVoltageHealth', '00002563', 95.71],
  ['ford', '726.4025.quiescentCurrent', '075C', -58],
  ['ford', '7E0.033E.boostPressure', '33FD', 101.5],
  ['ford', '7E0.0353.barometricPressure', '0199', 102.25],
  ['ford', '7E0.03EC.knockCorrection', '02FE', 1.5],
  ['ford', '7E0.0318.intakeCamAngle', 'FF0F', -15.1],
  ['ford', '760.3302.steeringAngle', '1E17', -9.7],
  ['ford', '7E4.480D.highVoltageVoltage', '7600', 302.1],
])('decodes the captured %s record of %s, %s', (family, id, hex, expected) => {
  expect(decodeValue(PARAMETERS_BY_FAMILY[family], id, hex)).toBeCloseTo(expected, 1);
});

test.each<[FamilyCode, string, string]>([
  ['vag', '7E0.295A.odometer', '0FFFFF'],
  ['vag', '714.202F.oilTemperature', '00'],
  ['vag', '7E0.202A.boostPressure', '2F72'],
  ['vag', '7E0.11F6.sootRegenerationThreshold', '6E6F'],
  ['toyota', '750/2A.30.tirePressureSensor5', 'B2B2B6B0FF'],
  ['ford', '726.2813.tirePressureFrontLeft', '0BB8'],
])('gives no value for the captured %s record of %s, %s', (family, id, hex) => {
  expect(PARAMETERS_BY_FAMILY[family].map((definition) => definition.id)).toContain(id);
  expect(decodeValue(PARAMETERS_BY_FAMILY[family], id, hex)).toBeUndefined();
});
