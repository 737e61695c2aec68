import { listKnownModules } from '@/lib/db/modules';
import { FORD_BODY } from '@/lib/catalog/ford/modules';
import {
  readAdvancedDiagnostics,
  readAsBuiltData,
} from '@/lib/operations/diagnostics/readAdvancedDiagnostics';
import { readIdentification } from '@/lib/operations/diagnostics/readIdentification';
import { readScanDetails } from '@/lib/operations/diagnostics/readScanDetails';

import type { CarId } from '../../simulator/cars';
import { getModule, prepareDiagnosis } from '../../support/diagnosisFixture';

async function scanWithDetails(car: CarId) {
  const diagnosis = await prepareDiagnosis({ car });
  const { clock, context, request, runScan } = diagnosis;
  return {
    ...diagnosis,
    scan: await clock.runUntilSettled(readScanDetails(context, request, await runScan())),
  };
}

test('a VAG engine fault joins its OBD-II frame with the mileage, date and count', async () => {
  const { scan } = await scanWithDetails('golf');
  const freezeFrame = getModule(scan, '7E0').faults[0]?.freezeFrame;
  expect(freezeFrame).toMatchObject({
    mileageKm: 84_032,
    occurrenceCount: 7,
    localDateTime: '2027-01-03T17:52:22',
  });
  expect(freezeFrame?.values).toContainEqual({ id: 'engineSpeed', value: 1840, unit: 'rpm' });
});

test('an OBD-II frame belongs only to the code that caused it', async () => {
  const { scan } = await scanWithDetails('iso9141');
  expect(getModule(scan, '10').faults.filter(({ freezeFrame }) => freezeFrame)).toMatchObject([
    { code: 'P0133' },
  ]);
});

test.each([
  ['bmwE90', 182_760],
  ['bmwG31', 86_217],
  ['f150', 127_133],
] as const)('a fault of %s holds the mileage %d km', async (car, expectedMileageKm) => {
  const { scan } = await scanWithDetails(car);
  const faults = scan.modules.flatMap((module) => module.faults);
  expect(faults.map(({ freezeFrame }) => freezeFrame?.mileageKm)).toContain(expectedMileageKm);
});

test('the part number and software of a module with faults are stored', async () => {
  const { database, vehicle } = await scanWithDetails('golf');
  const [engine] = await listKnownModules(database, vehicle);
  expect(engine?.identification).toEqual({ partNumber: '04L906026BK', softwareVersion: '4410' });
});

test.each([
  ['golf', '7E0', { engineCode: 'CRLB', workshopCode: '01357 011 00200' }],
  ['prius', '750/40', { partNumber: '8922147210' }],
  ['corolla', '700', { partNumber: '896630725100' }],
  ['bmwE90', '6F1/60', { partNumber: '9166864', productionDate: '2007-10-09' }],
  ['pathfinder', '745', { partNumber: 'BR02A' }],
  ['f150', '716', { partNumber: 'HL3T-14F642-AC' }],
  ['iso9141', '10', { calibrationId: '30637733' }],
] as const)('identifies %s module %s', async (car, address, expectedFields) => {
  const { clock, request, runScan } = await prepareDiagnosis({ car });
  const module = getModule(await runScan(), address);
  expect(await clock.runUntilSettled(readIdentification(request, module))).toMatchObject(
    expectedFields,
  );
});

describe('advanced diagnostics', () => {
  test('requires Pro', async () => {
    const { request } = await prepareDiagnosis({ car: 'f150' });
    const freeRequest = { ...request, entitlement: { pro: false } };
    await expect(readAdvancedDiagnostics(freeRequest, [])).rejects.toMatchObject({
      code: 'proRequired',
    });
    await expect(readAsBuiltData(freeRequest, FORD_BODY)).rejects.toMatchObject({
      code: 'proRequired',
    });
  });

  test('counts the misfires of each cylinder', async () => {
    const { car, clock, request } = await prepareDiagnosis({ car: 'f150' });
    car.getEcu('engine').forceResponse('06A3', '46 A30B24 0009 0000 FFFF A30C24 002A 0000 FFFF');
    const { cylinders } = await clock.runUntilSettled(
      readAdvancedDiagnostics({ ...request, entitlement: { pro: true } }, []),
    );
    expect(cylinders).toContainEqual({ cylinderNumber: 2, lastDriveCount: 42, averageCount: 9 });
  });

  test('reads As-Built blocks beyond a gap in their numbers', async () => {
    const { clock, request } = await prepareDiagnosis({ car: 'f150' });
    const lines = await clock.runUntilSettled(
      readAsBuiltData({ ...request, entitlement: { pro: true } }, FORD_BODY),
    );
    expect(lines).toContain('726-41-02 0100 0001 0173');
  });
});
