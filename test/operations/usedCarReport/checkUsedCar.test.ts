import type { UsedCarReport } from '@/lib/db/usedCarReports';
import { deleteVehicle } from '@/lib/db/vehicles';
import type { CheckProgress } from '@/lib/operations/usedCarReport/carRecordsReader';
import { applyDashboardMileage } from '@/lib/operations/usedCarReport/dashboardMileage';

import { CARS, type CarId } from '../../simulator/cars';
import { GOLF_ENGINE_FAULTS } from '../../simulator/cars/vag/faults';
import { getFinding, prepareUsedCarCheck } from '../../support/usedCarCheckFixture';

const CAR_IDS = Object.keys(CARS) as CarId[];

/** OBD-II, KWP2000 and UDS reads, BMW's measurement read, tester present and Nissan's sessions. */
const READ_ONLY_PATTERN = /^(01|03|07|09|0A|13|17|18|19|1A|21|22|2C10|3E|10C0|1081)/;

async function checkCar(options: Parameters<typeof prepareUsedCarCheck>[0]) {
  return (await prepareUsedCarCheck(options)).runCheck();
}

function listCheckIds({ findings }: UsedCarReport, expectedResult: string) {
  return findings.filter(({ result }) => result === expectedResult).map(({ checkId }) => checkId);
}

/** Returns an `onProgress` that calls `action` when the check reaches the module of `kind`. */
function triggerAtModule(kind: string, action: () => void) {
  return ({ currentModule }: CheckProgress) => {
    if (currentModule?.kind === kind) action();
  };
}

test.each(CAR_IDS)('the consistent %s gets no flag', async (car) => {
  const report = await checkCar({ car });
  expect(report.outcome).toBe('finished');
  expect(listCheckIds(report, 'flagged')).toEqual([]);
});

test.each(CAR_IDS)('%s receives only read requests', async (carId) => {
  const { car, runCheck } = await prepareUsedCarCheck({ car: carId, condition: 'default' });
  await runCheck();
  const requests = car.ecus.flatMap(({ requestLog }) => requestLog);
  expect(requests.length).toBeGreaterThan(0);
  expect(requests.filter((request) => !READ_ONLY_PATTERN.test(request))).toEqual([]);
});

test('the consistent Golf passes all eight checks, also without a model or fuel', async () => {
  const { vehicle, runCheck } = await prepareUsedCarCheck();
  const report = await runCheck({ vehicle: { ...vehicle, model: '', fuel: null } });
  expect(listCheckIds(report, 'passed')).toHaveLength(8);
});

test('every module of the Golf is read on the typical link', async () => {
  const report = await checkCar({ link: 'typical' });
  expect(getFinding(report, 'faults').readModuleCount).toBe(CARS.golf.ecus.length);
});

test.each([
  ['golf', 'rollback', ['mileage']],
  ['bmwG31', 'rollback', ['mileage']],
  ['f150', 'rollback', ['mileage']],
  ['noVin', 'rollback', ['mileage']],
  ['golf', 'recentClear', ['recentClear']],
  ['corolla', 'recentClear', ['recentClear']],
  ['iso9141', 'recentClear', ['recentClear']],
  ['golf', 'crash', ['airbag']],
  ['corolla', 'crash', ['airbag', 'faults']],
  ['bmwE90', 'crash', ['airbag', 'faults']],
  ['golf', 'foreignModule', ['vin']],
  ['corolla', 'foreignModule', ['vin']],
  ['bmwG31', 'foreignModule', ['vin']],
  ['pathfinder', 'foreignModule', ['vin']],
  ['f150', 'foreignModule', ['vin']],
  ['golf', 'default', ['faults']],
] as const)('%s in condition %s is flagged for %j', async (car, condition, expectedIds) => {
  expect(listCheckIds(await checkCar({ car, condition }), 'flagged')).toEqual(expectedIds);
});

test.each(['f150', 'prius', 'leaf'] as const)('%s has no DPF finding', async (car) => {
  const { findings } = await checkCar({ car });
  expect(findings.map(({ checkId }) => checkId)).not.toContain('dpf');
});

test.each([
  ['crash', 'airbag', '222353', 'airbag'],
  ['foreignModule', 'cluster', '22F190', 'vin'],
] as const)('one lost response does not hide %s', async (condition, ecuName, request, checkId) => {
  const { car, runCheck } = await prepareUsedCarCheck({ condition });
  car.getEcu(ecuName).forceResponse(request, null, 1);
  expect(listCheckIds(await runCheck(), 'flagged')).toEqual([checkId]);
});

test('a check is refused while a write holds the connection', async () => {
  const { connection, runCheck } = await prepareUsedCarCheck();
  await expect(connection.runExclusive('write', () => runCheck())).rejects.toMatchObject({
    code: 'connectionBusy',
  });
});

test('a silent airbag module is not read', async () => {
  const { car, runCheck } = await prepareUsedCarCheck();
  car.getEcu('airbag').isSilent = true;
  expect(getFinding(await runCheck(), 'airbag').result).toBe('notRead');
});

test("a car that reports no voltage gets the adapter's", async () => {
  const { values } = getFinding(await checkCar({ car: 'iso9141' }), 'battery');
  expect(values).toMatchObject([{ quantity: 'batteryVoltage', value: 12.6 }]);
});

describe('mileage records', () => {
  test('a stored fault reveals a rollback of every odometer', async () => {
    const { car, runCheck } = await prepareUsedCarCheck({ carState: { odometerKm: 50_000 } });
    car.getEcu('engine').faults = GOLF_ENGINE_FAULTS;
    const { comparisons } = getFinding(await runCheck(), 'mileage');
    expect(comparisons.filter(({ relation }) => relation === 'higher')).toMatchObject([
      { source: 'fault', mileageKm: 84_201 },
    ]);
  });

  test.each([
    ['little-endian', 'C8 DA 0C 00', 'matches'],
    ['plausible in both byte orders, of which one matches', '00 0D 00 00', 'matches'],
    ['higher in both byte orders', '00 20 30 00', 'higher'],
    ['not available', 'FF FF FF FF', undefined],
  ])('a gearbox odometer that is %s (%s) has the relation %s', async (_, hex, expectedRelation) => {
    const { car, runCheck } = await prepareUsedCarCheck();
    car.getEcu('gearbox').dataIdentifiers.set(0x3841, hex);
    const { comparisons } = getFinding(await runCheck(), 'mileage');
    expect(comparisons.find(({ module }) => module.kind === 'transmission')?.relation).toBe(
      expectedRelation,
    );
  });

  test('a fault mileage of 0FFFFF is ignored', async () => {
    const { car, runCheck } = await prepareUsedCarCheck();
    const extendedData = '010201 021F 0FFFFF 0000 4956B0A3';
    car.getEcu('brakes').faults = [{ maker: { code: '004011', status: 0x08, extendedData } }];
    expect(getFinding(await runCheck(), 'mileage').result).toBe('passed');
  });

  test.each([
    ['kilometres', 184_020, 'passed'],
    ['miles', 296_150, 'passed'],
    ['neither unit', 120_000, 'flagged'],
  ])(
    "an entered figure that equals the Prius's records in %s (%i km) is %s",
    async (_, enteredKm, expectedResult) => {
      const report = applyDashboardMileage(await checkCar({ car: 'prius' }), enteredKm);
      expect(getFinding(report, 'mileage').result).toBe(expectedResult);
    },
  );
});

describe('an unfinished check', () => {
  async function dropLinkAtBody(condition: 'rollback' | 'consistent') {
    const { transport, runCheck, getStoredReport } = await prepareUsedCarCheck({ condition });
    const onProgress = triggerAtModule('body', () => transport.dropLink());
    await expect(runCheck({ onProgress })).rejects.toMatchObject({ code: 'connectionLost' });
    return getStoredReport();
  }

  test('keeps a flag that was found before the link dropped', async () => {
    const report = await dropLinkAtBody('rollback');
    expect(report.outcome).toBe('interrupted');
    expect(listCheckIds(report, 'flagged')).toEqual(['mileage']);
  });

  test('passes only the checks whose sources were all read', async () => {
    const report = await dropLinkAtBody('consistent');
    expect(listCheckIds(report, 'passed')).toEqual(['recentClear', 'service', 'battery', 'dpf']);
  });

  test('sends nothing to later modules after an abort', async () => {
    const { car, runCheck } = await prepareUsedCarCheck();
    const controller = new AbortController();
    const onProgress = triggerAtModule('engine', () => controller.abort());
    const report = await runCheck({ signal: controller.signal, onProgress });
    expect(report.outcome).toBe('cancelled');
    expect(car.getEcu('airbag').requestLog).toEqual([]);
  });

  test('is interrupted when the ignition goes off', async () => {
    const { car, runCheck, getStoredReport } = await prepareUsedCarCheck();
    const onProgress = triggerAtModule('airbag', () => car.setState({ isIgnitionOn: false }));
    await expect(runCheck({ onProgress })).rejects.toMatchObject({ code: 'busError' });
    expect((await getStoredReport()).outcome).toBe('interrupted');
  });

  test('stores nothing when no module has answered', async () => {
    const { transport, database, runCheck } = await prepareUsedCarCheck();
    transport.dropLink();
    await expect(runCheck()).rejects.toMatchObject({ code: 'connectionLost' });
    expect(await database.selectRows('SELECT id FROM history_entries')).toEqual([]);
  });
});

describe('storage', () => {
  test('the history entry has the id of the report', async () => {
    const { database, runCheck } = await prepareUsedCarCheck();
    const { id } = await runCheck();
    expect(await database.selectRows('SELECT id, kind FROM history_entries')).toEqual([
      { id, kind: 'usedCarCheck' },
    ]);
  });

  test('deleting the vehicle deletes its reports', async () => {
    const { database, vehicle, runCheck } = await prepareUsedCarCheck();
    await runCheck();
    await deleteVehicle(database, vehicle.id);
    expect(await database.selectRows('SELECT id FROM used_car_reports')).toEqual([]);
  });
});
