import { waitForDelay } from '@/lib/device/clock';
import { writeRecord } from '@/lib/operations/coding/writeRecord';

import type { SimulatedCar } from '../../simulator/simulatedCar';
import { getSetting, prepareCoding, type CodingFixture } from '../../support/codingFixture';
import {
  BELT_CHIME,
  CLUSTER_CODING,
  LAP_TIMER,
  NEEDLE_SWEEP,
  REMOTE_HORN,
} from './codingConstants';

const OTHER_CODING = '07A409086B84000800087A021400000000000000';

async function expectRefusal(coding: CodingFixture, write: Promise<unknown>, code: string) {
  await expect(write).rejects.toMatchObject({ code });
  expect(coding.listSentWrites()).toEqual([]);
  expect(await coding.listBackups()).toEqual([]);
  expect(await coding.listWrites()).toEqual([]);
}

function removeVin(car: SimulatedCar) {
  car.getEcu('engine').vehicleInformation.delete(0x02);
}

describe('a refusal makes no backup and sends no write', () => {
  test.each([
    ['lowBattery', { fixedVoltage: 11.8 }],
    ['lowBattery', { fixedVoltage: 11.99 }],
    ['ignitionOff', { isIgnitionOn: false }],
    ['engineRunning', { isEngineRunning: true }],
    ['vehicleMoving', { speedKmh: 3 }],
  ])('%s in state %j', async (code, carState) => {
    const coding = await prepareCoding();
    coding.car.setState(carState);
    await expectRefusal(coding, coding.runWrite(NEEDLE_SWEEP, 'on'), code);
  });

  test.each([
    ['voltageUnreadable', '0142'],
    ['vehicleStateUnreadable', '010C'],
    ['vehicleStateUnreadable', '010D'],
  ])('%s when request %s gets no answer', async (code, requestHex) => {
    const coding = await prepareCoding();
    for (const ecu of coding.car.ecus) ecu.forceResponse(requestHex, null);
    await expectRefusal(coding, coding.runWrite(NEEDLE_SWEEP, 'on'), code);
  });

  test('vehicleMoving when the car drives off while the app is suspended', async () => {
    const coding = await prepareCoding({ car: 'prius' });
    const onProgress = (stage: string) => {
      if (stage !== 'backingUp') return;
      coding.clock.skipTime(60_000);
      coding.car.setState({ speedKmh: 50 });
    };
    await expectRefusal(
      coding,
      coding.runWrite(BELT_CHIME, 'off', { onProgress }),
      'vehicleMoving',
    );
  });

  test('proRequired without Pro', async () => {
    const coding = await prepareCoding();
    await expectRefusal(
      coding,
      coding.runWrite(NEEDLE_SWEEP, 'on', { entitlement: { pro: false } }),
      'proRequired',
    );
  });

  test('adapterNotGenuine with a fake ELM327', async () => {
    const coding = await prepareCoding({ adapterModel: 'fake' });
    await expectRefusal(coding, coding.runWrite(NEEDLE_SWEEP, 'on'), 'adapterNotGenuine');
  });

  test.each(['WVWZZZAUZJW654321', null])('otherCar when the saved VIN is %s', async (vin) => {
    const coding = await prepareCoding({ vehicle: { vin } });
    await expectRefusal(coding, coding.runWrite(NEEDLE_SWEEP, 'on'), 'otherCar');
  });

  test.each(['hybrid', 'electric', null] as const)(
    'readyUnconfirmed when the fuel is %s',
    async (fuel) => {
      const coding = await prepareCoding({ car: 'prius', vehicle: { fuel } });
      await expectRefusal(
        coding,
        coding.runWrite(BELT_CHIME, 'off', { confirmations: [] }),
        'readyUnconfirmed',
      );
    },
  );

  test('carUnconfirmed when the VIN is typed but not reported', async () => {
    const coding = await prepareCoding({ car: 'pathfinder', prepareCar: removeVin });
    await expectRefusal(
      coding,
      coding.runWrite(REMOTE_HORN, 'on', { confirmations: [] }),
      'carUnconfirmed',
    );
  });

  test.each([
    [
      'unknownModuleVersion',
      'another ODX name',
      0xf19e,
      Buffer.from('EV_DashBoardFPKAU37X').toString('hex'),
    ],
    ['unknownModuleVersion', 'a longer coding', 0x0600, `${CLUSTER_CODING}00`],
    ['unknownCurrentValue', 'seat-belt variant 2', 0x0600, `0B${CLUSTER_CODING.slice(2)}`],
  ])('%s for %s', async (code, _description, did, hex) => {
    const coding = await prepareCoding();
    coding.car.getEcu('cluster').dataIdentifiers.set(did, hex);
    await expectRefusal(coding, coding.runWrite('vagMqb.cluster.seatBeltWarning', 'off'), code);
  });

  test('unknownCurrentValue for the Toyota buzzer byte CE', async () => {
    const coding = await prepareCoding({ car: 'prius' });
    coding.car.getEcu('cluster').localIdentifiers.set(0xa7, 'CE');
    await expectRefusal(coding, coding.runWrite(BELT_CHIME, 'off'), 'unknownCurrentValue');
  });

  test('unstableRecord when two reads differ', async () => {
    const coding = await prepareCoding();
    coding.car.getEcu('cluster').forceResponse('220600', `620600${OTHER_CODING}`, 1);
    await expectRefusal(coding, coding.runWrite(NEEDLE_SWEEP, 'on'), 'unstableRecord');
  });

  test.each(['backups', 'write_journal'])('a full disk at the insert into %s', async (table) => {
    const coding = await prepareCoding();
    await coding.database.executeScript(
      `CREATE TRIGGER disk_full BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`,
    );
    await expect(coding.runWrite(NEEDLE_SWEEP, 'on')).rejects.toThrow('disk is full');
    expect([coding.listSentWrites(), await coding.listBackups()]).toEqual([[], []]);
  });
});

describe('a car without a VIN', () => {
  test('is written once the user has confirmed it', async () => {
    const coding = await prepareCoding({ car: 'pathfinder', prepareCar: removeVin });
    expect((await coding.runWrite(REMOTE_HORN, 'on')).outcome).toBe('verified');
    expect((await coding.getFirstBackup()).identity.vin).toBeNull();
  });

  test('is another car when its part number differs from the saved one', async () => {
    const coding = await prepareCoding({ car: 'pathfinder', prepareCar: removeVin });
    await coding.runWrite(REMOTE_HORN, 'on');
    coding.car
      .getEcu('bodySettings')
      .localIdentifiers.set(0x83, Buffer.from('ZZ99Z').toString('hex'));
    await expect(coding.runWrite(REMOTE_HORN, 'off')).rejects.toMatchObject({ code: 'otherCar' });
  });
});

describe('the outcome', () => {
  test('is verified at exactly 12.0 V', async () => {
    const coding = await prepareCoding({ carState: { fixedVoltage: 12 } });
    expect(await coding.runWrite(NEEDLE_SWEEP, 'on')).toEqual({
      outcome: 'verified',
      failure: null,
    });
  });

  test('is saved to the history', async () => {
    const coding = await prepareCoding();
    await coding.runWrite(NEEDLE_SWEEP, 'on');
    expect(await coding.listWrites()).toMatchObject([
      {
        action: 'setting',
        settingId: NEEDLE_SWEEP,
        moduleKind: 'instruments',
        outcome: 'verified',
      },
    ]);
  });

  test('is unchanged, with nothing sent, for the current value', async () => {
    const coding = await prepareCoding();
    expect((await coding.runWrite(NEEDLE_SWEEP, 'off')).outcome).toBe('unchanged');
    expect(coding.listSentWrites()).toEqual([]);
  });

  test('is failed when an acknowledged write is not stored', async () => {
    const coding = await prepareCoding();
    coding.car.getEcu('cluster').discardsWrites = true;
    expect(await coding.runWrite(NEEDLE_SWEEP, 'on')).toEqual({
      outcome: 'failed',
      failure: 'readBackMismatch',
    });
    expect(await coding.listOpenRows()).toEqual([]);
  });

  test('is failed after one request when Ford answers NRC 33', async () => {
    const coding = await prepareCoding({ car: 'f150' });
    coding.car.getEcu('body').isLockedByMaker = true;
    expect(await coding.runWrite('fordF150Gen13.body.block15.autoLock', 'off')).toEqual({
      outcome: 'failed',
      failure: 'moduleLocked',
    });
    expect(coding.listSentWrites()).toEqual(['2EDE0E00000000000000000000']);
  });

  test('is verified when the module stores an unacknowledged write a second late', async () => {
    const coding = await prepareCoding({ car: 'prius' });
    const meter = coding.car.getEcu('cluster');
    meter.forceResponse('3B', null);
    const onProgress = (stage: string) => {
      if (stage === 'verifying') {
        coding.clock.startTimer(1000, () => meter.localIdentifiers.set(0xa7, '40'));
      }
    };
    expect((await coding.runWrite(BELT_CHIME, 'off', { onProgress })).outcome).toBe('verified');
  });

  test('is unfinished, with an open journal row, when the read-back gives other bytes', async () => {
    const coding = await prepareCoding();
    const cluster = coding.car.getEcu('cluster');
    cluster.writes.addListener(() => cluster.dataIdentifiers.set(0x0600, OTHER_CODING));
    expect((await coding.runWrite(NEEDLE_SWEEP, 'on')).outcome).toBe('unfinished');
    expect(await coding.listOpenRows()).toMatchObject([{ beforeHex: CLUSTER_CODING }]);
  });

  test('is reported when the disk fills up after the write', async () => {
    const coding = await prepareCoding();
    await coding.database.executeScript(
      "CREATE TRIGGER disk_full BEFORE UPDATE ON write_journal BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END",
    );
    expect((await coding.runWrite(NEEDLE_SWEEP, 'on')).outcome).toBe('verified');
    expect(await coding.listOpenRows()).toHaveLength(1);
  });

  test('is verified after a commit that outlasts the session timeout', async () => {
    const coding = await prepareCoding();
    const { database, clock } = coding;
    coding.context.database = {
      ...database,
      runTransaction: (task) => waitForDelay(clock, 7000).then(() => database.runTransaction(task)),
    };
    expect((await coding.runWrite(NEEDLE_SWEEP, 'on')).outcome).toBe('verified');
    expect(coding.car.getEcu('cluster').requestLog).toContain('3E00');
  });
});

describe('backups', () => {
  test('the first write saves the identity and the original bytes', async () => {
    const coding = await prepareCoding();
    await coding.runWrite(NEEDLE_SWEEP, 'on');
    expect(await coding.listBackups()).toMatchObject([
      {
        moduleAddress: '714',
        identity: { vin: 'WVWZZZAUZJW123456', partNumber: '5G1920756A', softwareVersion: '6420' },
        records: [{ rawHex: CLUSTER_CODING }],
      },
    ]);
  });

  test('a second write adds none', async () => {
    const coding = await prepareCoding();
    await coding.runWrite(NEEDLE_SWEEP, 'on');
    await coding.runWrite(LAP_TIMER, 'on');
    expect(await coding.listBackups()).toHaveLength(1);
  });

  test.each([
    ['valuesChanged', 0x0600, OTHER_CODING],
    ['moduleChanged', 0xf189, '37303030'],
  ])('another tool’s change adds one with reason %s', async (reason, did, hex) => {
    const coding = await prepareCoding();
    await coding.runWrite(NEEDLE_SWEEP, 'on');
    coding.car.getEcu('cluster').dataIdentifiers.set(did, hex);
    await coding.runWrite(LAP_TIMER, 'on');
    expect(await coding.listBackups()).toMatchObject([{ reason }, { reason: 'firstWrite' }]);
  });

  test('one backup holds every settings record of the module', async () => {
    const coding = await prepareCoding({ car: 'f150' });
    await coding.runWrite('fordF150Gen13.body.block15.autoLock', 'off');
    expect((await coding.getFirstBackup()).records).toHaveLength(6);
  });
});

describe('writeRecord', () => {
  const { record } = getSetting(NEEDLE_SWEEP);

  test('requires the connection lock', async () => {
    const { context, request } = await prepareCoding();
    await expect(
      writeRecord(context, { ...request, record, createBytes: (bytes) => bytes }),
    ).rejects.toThrow('runExclusive');
  });

  test('rejects new bytes of another length', async () => {
    const { context, request, clock } = await prepareCoding();
    const write = request.connection.runExclusive('procedure', () =>
      writeRecord(context, { ...request, record, createBytes: () => Uint8Array.of(0) }),
    );
    await expect(clock.runUntilSettled(write)).rejects.toThrow('expected 20');
  });
});
