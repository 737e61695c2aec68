import { findLatestScan } from '@/lib/db/scans';
import { findVehicle } from '@/lib/db/vehicles';
import {
  getClearProblem,
  listClearedFaults,
  listCountedFaults,
} from '@/lib/operations/diagnostics/faultRules';

import { PERSISTENT_P0420 } from '../../simulator/cars/obdData';
import type { SimulatedCar } from '../../simulator/simulatedCar';
import { getModule, prepareDiagnosis } from '../../support/diagnosisFixture';

function listClearRequests(car: SimulatedCar) {
  return car.ecus.flatMap((ecu) =>
    ecu.requestLog.filter((requestHex) => /^[01]4/.test(requestHex)),
  );
}

test.each([
  ['golf', '713', '14FFFFFF'],
  ['prius', '7E2', '04'],
  ['corolla', '700', '14FFFFFF'],
  ['bmwE90', '6F1/12', '14FFFF'],
  ['bmwG31', '6F1/12', '14FFFFFF'],
  ['pathfinder', '7E1', '14FF00'],
  ['rogue', '18DA2DF1', '14FFFFFF'],
  ['f150', '726', '14FFFFFF'],
  ['can29Bit', '18DA11F1', '04'],
  ['iso9141', '10', '04'],
] as const)(
  '%s module %s is cleared with the single request %s',
  async (carId, address, expectedRequest) => {
    const { car, runScan, runClear } = await prepareDiagnosis({ car: carId });
    const module = getModule(await runClear(await runScan(), [address]), address);
    expect(listClearRequests(car)).toEqual([expectedRequest]);
    expect(listCountedFaults(module)).toEqual([]);
    expect(listClearedFaults(module)).not.toEqual([]);
  },
);

describe('preconditions', () => {
  test('requires Pro', async () => {
    const { car, runScan, runClear } = await prepareDiagnosis();
    const pendingClear = runClear(await runScan(), ['7E0'], { entitlement: { pro: false } });
    await expect(pendingClear).rejects.toMatchObject({ code: 'proRequired' });
    expect(listClearRequests(car)).toEqual([]);
  });

  test('refuses a car whose VIN is not that of the vehicle', async () => {
    const { vehicle, runScan, runClear } = await prepareDiagnosis();
    const otherVehicle = { ...vehicle, vin: 'WVWZZZAUZJW654321' };
    const pendingClear = runClear(await runScan(), ['7E0'], { vehicle: otherVehicle });
    await expect(pendingClear).rejects.toMatchObject({ code: 'otherCar' });
  });

  test('refuses a moving car', async () => {
    const { car, runScan, runClear } = await prepareDiagnosis({ carState: { speedKmh: 5 } });
    const pendingClear = runClear(await runScan(), ['713']);
    await expect(pendingClear).rejects.toMatchObject({ code: 'vehicleMoving' });
    expect(listClearRequests(car)).toEqual([]);
  });

  test('clears no further module when the car moves off while the app is suspended', async () => {
    const { car, clock, database, runScan, runClear } = await prepareDiagnosis();
    const scan = await runScan();
    database.subscribeToWrites(() => {
      if (listClearRequests(car).length === 0) return;
      clock.skipTime(60_000);
      car.setState({ speedKmh: 50 });
    });
    await expect(runClear(scan, ['7E0', '713'])).rejects.toMatchObject({ code: 'vehicleMoving' });
    expect(listClearRequests(car)).toHaveLength(1);
  });

  test('a car without OBD-II is cleared when its wheel speeds are 0', async () => {
    const { car, runScan, runClear } = await prepareDiagnosis({ car: 'leaf' });
    await runClear(await runScan(), ['79B']);
    expect(listClearRequests(car)).toEqual(['14FFFFFF']);
  });

  test('a car without OBD-II is refused when its wheels turn', async () => {
    const { runScan, runClear } = await prepareDiagnosis({
      car: 'leaf',
      carState: { speedKmh: 30 },
    });
    await expect(runClear(await runScan(), ['79B'])).rejects.toMatchObject({
      code: 'vehicleMoving',
    });
  });

  test('a car that reports no speed at all is refused', async () => {
    const { car, runScan, runClear } = await prepareDiagnosis({ car: 'leaf' });
    car.getEcu('brakes').isSilent = true;
    await expect(runClear(await runScan(), ['79B'])).rejects.toMatchObject({
      code: 'vehicleStateUnreadable',
    });
  });

  test('refuses while a write holds the lock', async () => {
    const { connection, runScan, runClear } = await prepareDiagnosis();
    const scan = await runScan();
    await expect(
      connection.runExclusive('write', () => runClear(scan, ['7E0'])),
    ).rejects.toMatchObject({ code: 'connectionBusy' });
  });

  test('an unknown adapter sends mode 04 only', async () => {
    const { car, runScan, runClear } = await prepareDiagnosis({ adapterModel: 'formatsRawFrames' });
    const scan = await runClear(await runScan(), ['7E0', '713']);
    expect(listClearRequests(car)).toEqual(['04']);
    expect(getClearProblem(getModule(scan, '713'))).toBe('unknownAdapter');
  });
});

describe('results', () => {
  test('a fault that is still present is active and has returned', async () => {
    const { car, runScan, runClear } = await prepareDiagnosis();
    car.getEcu('engine').faults.push(PERSISTENT_P0420);
    const scan = await runClear(await runScan(), ['7E0']);
    expect(listCountedFaults(getModule(scan, '7E0'))).toMatchObject([
      { code: 'P0420', status: 'active', hasReturnedAfterClear: true },
    ]);
  });

  test('a cleared fault that the next scan finds has returned', async () => {
    const { car, runScan, runClear } = await prepareDiagnosis();
    await runClear(await runScan(), ['713']);
    car.getEcu('brakes').faults.push({ maker: { code: '004011', status: 0x09 } });
    expect(getModule(await runScan(), '713').faults).toMatchObject([
      { hasReturnedAfterClear: true },
    ]);
  });

  test('a permanent code that remains has not returned', async () => {
    const { car, runScan, runClear } = await prepareDiagnosis();
    car.getEcu('engine').permanentCodes.push('P0401');
    const scan = await runClear(await runScan(), ['7E0']);
    expect(listCountedFaults(getModule(scan, '7E0'))).toMatchObject([
      { code: 'P0401', status: 'stored', hasReturnedAfterClear: false },
    ]);
  });

  test('a refusal gives its reason and marks no fault as returned', async () => {
    const { runScan, runClear } = await prepareDiagnosis({ carState: { isEngineRunning: true } });
    const engine = getModule(await runClear(await runScan(), ['7E0']), '7E0');
    expect(getClearProblem(engine)).toBe('conditionsNotMet');
    expect(engine.faults.map((fault) => fault.hasReturnedAfterClear)).toEqual([false, false]);
  });

  test('an emission module that does not support service 14 gets mode 04', async () => {
    const { car, runScan, runClear } = await prepareDiagnosis();
    car.getEcu('engine').forceResponse('14', 0x11);
    await runClear(await runScan(), ['7E0']);
    expect(listClearRequests(car)).toEqual(['14FFFFFF', '04']);
  });

  test('an unanswered clear is not sent again', async () => {
    const { car, runScan, runClear } = await prepareDiagnosis();
    car.getEcu('engine').forceResponse('14', null);
    const scan = await runClear(await runScan(), ['7E0']);
    expect(listClearRequests(car)).toEqual(['14FFFFFF']);
    expect(getClearProblem(getModule(scan, '7E0'))).toBe('unconfirmed');
  });

  test('a fault of a module that is silent in the rescan is not cleared', async () => {
    const { car, runScan, runClear } = await prepareDiagnosis();
    const scan = await runClear(await runScan(), ['713'], {
      onProgress() {
        car.getEcu('brakes').isSilent = true;
      },
    });
    expect(getModule(scan, '713').faults).toMatchObject([{ code: '16401', clearedAt: null }]);
  });

  test('freeze frames are stored before the clear request is sent', async () => {
    const { database, vehicle, transport, runScan, runClear } = await prepareDiagnosis();
    const scan = await runScan();
    transport.injectFault({ kind: 'dropLink', commandPattern: /^14FFFFFF/ });
    await expect(runClear(scan, ['713'])).rejects.toMatchObject({ code: 'connectionLost' });
    const storedScan = await findLatestScan(database, vehicle.id);
    expect(storedScan && getModule(storedScan, '713').faults).toMatchObject([
      { freezeFrame: { mileageKm: 37_651 } },
    ]);
  });

  test.each([
    ['golf', '713'],
    ['iso9141', '10'],
  ] as const)(
    'a clear of %s that loses the link is stored as unconfirmed',
    async (car, address) => {
      const { database, vehicle, transport, runScan, runClear } = await prepareDiagnosis({ car });
      const scan = await runScan();
      transport.injectFault({ kind: 'dropLink', timing: 'after', commandPattern: /^[01]4/ });
      await expect(runClear(scan, [address])).rejects.toMatchObject({ code: 'connectionLost' });
      const storedScan = await findLatestScan(database, vehicle.id);
      expect(storedScan && getClearProblem(getModule(storedScan, address))).toBe('unconfirmed');
    },
  );

  test('a K-line car is not cleared when its faults cannot be read first', async () => {
    const { car, runScan, runClear } = await prepareDiagnosis({ car: 'iso9141' });
    const scan = await runScan();
    car.getEcu('engine').forceResponse('03', null);
    await expect(runClear(scan, ['10'])).rejects.toMatchObject({ code: 'ignitionOff' });
    expect(listClearRequests(car)).toEqual([]);
  });

  test('the stored summary counts the cleared faults', async () => {
    const { database, vehicle, runScan, runClear } = await prepareDiagnosis();
    await runClear(await runScan(), ['7E0', '713']);
    const storedVehicle = await findVehicle(database, vehicle.id);
    expect(storedVehicle?.lastScan?.summary).toMatchObject({ faultCount: 0, clearedFaultCount: 3 });
  });

  test('nothing is cleared when the faults cannot be stored', async () => {
    const { car, database, runScan, runClear } = await prepareDiagnosis();
    const scan = await runScan();
    await database.executeScript('PRAGMA query_only = ON');
    await expect(runClear(scan, ['713'])).rejects.toThrow('readonly');
    expect(listClearRequests(car)).toEqual([]);
  });
});
