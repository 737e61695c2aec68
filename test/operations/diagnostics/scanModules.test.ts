import { listKnownModules } from '@/lib/db/modules';
import { findLatestScan } from '@/lib/db/scans';
import { retryModule } from '@/lib/operations/diagnostics/scanModules';
import { getModuleStatus, summarizeScan } from '@/lib/operations/diagnostics/summarizeScan';

import { getModule, prepareDiagnosis } from '../../support/diagnosisFixture';

describe('discovery', () => {
  test.each([
    ['golf', 17, null],
    ['fabia', 4, 'tp20'],
    ['prius', 9, null],
    ['corolla', 9, null],
    ['bmwE90', 16, null],
    ['bmwG31', 24, null],
    ['pathfinder', 5, 'kLine'],
    ['rogue', 9, null],
    ['leaf', 8, null],
    ['f150', 7, 'secondCanBus'],
    ['can29Bit', 2, 'genericObd'],
    ['iso9141', 1, 'genericObd'],
    ['j1850Pwm', 1, 'genericObd'],
  ] as const)(
    '%s has %d reachable modules and the limitation %s',
    async (car, moduleCount, limitation) => {
      const scan = await (await prepareDiagnosis({ car })).runScan();
      expect([scan.modules.length, scan.limitation]).toEqual([moduleCount, limitation]);
    },
  );

  test('finds an unlisted module when functional requests get no answer', async () => {
    const { runScan } = await prepareDiagnosis({ carState: { ignoresFunctionalRequests: true } });
    expect(getModule(await runScan(), '76F').readFailure).toBeNull();
  });

  test('a silent module that the gateway lists has no response', async () => {
    const { car, runScan } = await prepareDiagnosis();
    car.getEcu('parkingAid').isSilent = true;
    const scan = await runScan();
    expect(getModule(scan, '70A').readFailure).toBe('noResponse');
    expect(summarizeScan(scan, null).isComplete).toBe(false);
  });

  test('a silent unlisted module is shown only if it answered before', async () => {
    const { car, runScan } = await prepareDiagnosis();
    const amplifier = car.getEcu('amplifier');
    amplifier.isSilent = true;
    expect((await runScan()).modules).toHaveLength(16);
    amplifier.isSilent = false;
    await runScan();
    amplifier.isSilent = true;
    expect(getModule(await runScan(), '76F').readFailure).toBe('noResponse');
  });

  test('a module that rejects every read is not healthy', async () => {
    const scan = await (await prepareDiagnosis({ car: 'prius' })).runScan();
    expect(getModuleStatus(scan, getModule(scan, '780'))).toBe('notRead');
  });

  test('a module that refuses the status mask is read with another', async () => {
    const { car, runScan } = await prepareDiagnosis();
    car.getEcu('brakes').forceResponse('1902AE', 0x31);
    expect(getModule(await runScan(), '713').faults).toMatchObject([{ code: '16401' }]);
  });

  test('finds KWP2000 modules that ignore service 19', async () => {
    const { car, runScan } = await prepareDiagnosis({ car: 'bmwE90' });
    for (const ecu of car.ecus) ecu.forceResponse('19', null);
    expect((await runScan()).modules).toHaveLength(16);
  });

  test('an engine with two possible addresses is read once before the search', async () => {
    const { car, runScan } = await prepareDiagnosis({ car: 'prius' });
    const controller = new AbortController();
    await runScan({
      signal: controller.signal,
      onProgress: ({ phase }) => phase === 'searching' && controller.abort(),
    });
    expect(car.getEcu('engine').requestLog.filter((request) => request === '13B0')).toHaveLength(1);
  });

  test('a truncated fault list is not healthy', async () => {
    const { car, runScan } = await prepareDiagnosis();
    car.getEcu('climate').forceResponse('1902', '5902FF0040');
    expect(getModule(await runScan(), '746').readFailure).toBe('malformed');
  });

  test('a module that gives only its OBD-II codes is partial', async () => {
    const { car, runScan } = await prepareDiagnosis();
    car.getEcu('gearbox').forceResponse('19', 0x11);
    const scan = await runScan();
    expect(getModuleStatus(scan, getModule(scan, '7E1'))).toBe('partial');
  });
});

describe('storage', () => {
  test('the stored scan equals the returned one', async () => {
    const { database, vehicle, runScan } = await prepareDiagnosis();
    const scan = await runScan();
    expect(await findLatestScan(database, vehicle.id)).toEqual(scan);
  });

  test('a cancelled scan keeps what was read', async () => {
    const { database, vehicle, runScan } = await prepareDiagnosis();
    const controller = new AbortController();
    const scan = await runScan({
      signal: controller.signal,
      onProgress({ currentAddress }) {
        if (currentAddress === '7E0') controller.abort();
      },
    });
    expect(summarizeScan(scan, null)).toMatchObject({ faultCount: 2, isComplete: false });
    expect(await findLatestScan(database, vehicle.id)).toMatchObject({ outcome: 'cancelled' });
  });

  test('the listed modules are stored before the search ends', async () => {
    const { database, vehicle, runScan } = await prepareDiagnosis();
    let storedScan: ReturnType<typeof findLatestScan> | undefined;
    await runScan({
      onProgress({ phase }) {
        if (phase === 'searching') storedScan ??= findLatestScan(database, vehicle.id);
      },
    });
    const scan = await storedScan;
    expect(scan && summarizeScan(scan, null)).toMatchObject({ faultCount: 3, isComplete: false });
  });

  test('a lost link keeps what was read', async () => {
    const { database, vehicle, transport, runScan } = await prepareDiagnosis();
    const pendingScan = runScan({
      onProgress({ currentAddress }) {
        if (currentAddress === '713') transport.dropLink();
      },
    });
    await expect(pendingScan).rejects.toMatchObject({ code: 'connectionLost' });
    const scan = await findLatestScan(database, vehicle.id);
    expect(scan && summarizeScan(scan, null)).toMatchObject({ faultCount: 2, isComplete: false });
  });

  test('a car that stops responding during the search interrupts the scan', async () => {
    const { car, runScan } = await prepareDiagnosis();
    const pendingScan = runScan({
      onProgress({ phase }) {
        for (const ecu of car.ecus) ecu.isSilent = phase === 'searching';
      },
    });
    await expect(pendingScan).rejects.toMatchObject({ code: 'ignitionOff' });
  });

  test('a scan without any response is not stored', async () => {
    const { car, database, vehicle, runScan } = await prepareDiagnosis();
    for (const ecu of car.ecus) ecu.isSilent = true;
    await expect(runScan()).rejects.toMatchObject({ code: 'ignitionOff' });
    expect(await findLatestScan(database, vehicle.id)).toBeNull();
  });

  test('a retry completes the stored scan', async () => {
    const { car, clock, context, request, runScan } = await prepareDiagnosis();
    car.getEcu('parkingAid').isSilent = true;
    const scan = await runScan();
    car.getEcu('parkingAid').isSilent = false;
    const retriedScan = await clock.runUntilSettled(
      retryModule(context, request, scan, getModule(scan, '70A')),
    );
    expect(summarizeScan(retriedScan, null).isComplete).toBe(true);
  });

  test('deleting the vehicle deletes its modules and faults', async () => {
    const { database, vehicle, runScan } = await prepareDiagnosis();
    await runScan();
    await database.runStatement('DELETE FROM vehicles');
    expect(await listKnownModules(database, vehicle)).toEqual([]);
    expect(await database.selectRows('SELECT * FROM faults')).toEqual([]);
  });
});
