import { listBackups } from '@/lib/db/backups';
import { formatHex, parseHex } from '@/lib/protocol/hex';

import { prepareProcedure } from '../../support/procedureFixture';

describe('the inspection reset', () => {
  it('writes zero to both counters', async () => {
    const { completeRun, listCommands } = await prepareProcedure('inspectionReset');

    await completeRun();

    expect(listCommands().filter((hex) => hex.startsWith('2E22'))).toEqual([
      '2E22A60000',
      '2E22A70000',
    ]);
  });

  it('stores the counters before and after', async () => {
    const { completeRun } = await prepareProcedure('inspectionReset');

    expect(await completeRun()).toMatchObject({
      readingsBefore: { distanceSinceInspection: 27_600, daysSinceInspection: 340 },
      readingsAfter: { distanceSinceInspection: 0, daysSinceInspection: 0 },
    });
  });

  it('fails when the cluster acknowledges the write without storing it', async () => {
    const { completeRun, car } = await prepareProcedure('inspectionReset');
    car.getEcu('cluster').discardsWrites = true;

    expect((await completeRun()).reason).toMatchObject({ code: 'readBackMismatch' });
  });

  it('writes nothing to a cluster of another platform', async () => {
    const { completeRun, car, listCommands } = await prepareProcedure('inspectionReset');
    car.getEcu('cluster').dataIdentifiers.set(0xf19e, Buffer.from('EV_Kombi_UDS').toString('hex'));

    expect((await completeRun()).reason).toMatchObject({ code: 'unknownModuleVersion' });
    expect(listCommands()).toEqual([]);
  });

  it('writes nothing when it is cancelled before the first write', async () => {
    const { completeRun, listCommands } = await prepareProcedure('inspectionReset');

    const run = await completeRun({ stepActions: { write: (_, control) => control.cancelRun() } });

    expect(run.state).toBe('aborted');
    expect(listCommands()).toEqual([]);
  });

  it('writes the second counter when it is cancelled after the first', async () => {
    const { completeRun } = await prepareProcedure('inspectionReset');

    const run = await completeRun({
      stepActions: {
        write: (car, control) =>
          car.getEcu('cluster').writes.addListener(() => control.cancelRun()),
      },
    });

    expect(run).toMatchObject({ state: 'succeeded', readingsAfter: { daysSinceInspection: 0 } });
  });

  it('writes nothing when the app went to the background before the first write', async () => {
    const { completeRun, listCommands } = await prepareProcedure('inspectionReset');

    const run = await completeRun({
      stepActions: { write: (_, control) => control.setInBackground(true) },
    });

    expect(run.reason).toMatchObject({ code: 'leftBeforeStart' });
    expect(listCommands()).toEqual([]);
  });

  it('is unfinished when the second counter is refused', async () => {
    const { completeRun, car } = await prepareProcedure('inspectionReset');
    car.getEcu('cluster').writes.addListener(() => car.setState({ fixedVoltage: 11.8 }));

    expect(await completeRun()).toMatchObject({
      reason: { code: 'lowBattery' },
      isUnfinished: true,
    });
  });

  it('is not unfinished when the first counter is refused', async () => {
    const { completeRun, car } = await prepareProcedure('inspectionReset');
    car.setState({ hasDiagnosticFirewall: true });

    expect(await completeRun()).toMatchObject({
      reason: { code: 'bonnetClosed' },
      isUnfinished: false,
    });
  });

  it('is unfinished when the link drops during a write', async () => {
    const { completeRun, transport } = await prepareProcedure('inspectionReset');
    void transport.dropLinkDuringNextWrite();

    expect(await completeRun()).toMatchObject({
      reason: { code: 'connectionLost' },
      isUnfinished: true,
    });
  });
});

describe('tyre sensors', () => {
  it('reads the pressures, temperatures and IDs', async () => {
    const { completeRun } = await prepareProcedure('tireSensorReading');

    const run = await completeRun();

    expect(run.sensorIds).toEqual(['A1B2C31', 'A1B2C42', 'A1B2C53', 'A1B2C64']);
    expect(run.readingsAfter.tirePressureSensor1).toBeCloseTo(257, 0);
    expect(run.readingsAfter.tireTemperatureSensor4).toBe(17);
  });

  it('sends the documented registration sequence once', async () => {
    const { completeRun, car } = await prepareProcedure('tireSensorRegistration');

    await completeRun();

    const registration = parseHex(
      '3B0E 0004 000001111111 000002222222 000003333333 000004444444 00000FFFFFFF',
    );
    const { requestLog } = car.getEcu('tyrePressure');
    expect(requestLog.filter((hex) => !/^(21|22|1A)/.test(hex))).toEqual([
      '105F',
      formatHex(registration),
    ]);
  });

  it('backs up the previous IDs', async () => {
    const { completeRun, database, vehicle } = await prepareProcedure('tireSensorRegistration');

    await completeRun();

    expect(await listBackups(database, vehicle.id)).toMatchObject([
      { records: [{ rawHex: '0A1B2C310A1B2C420A1B2C530A1B2C64' }] },
    ]);
  });

  it.each([
    ['a count of three', 0x06, '60 60'],
    ['an ID of three bytes', 0x10, '1B2C42'],
  ])('registers nothing on a module with %s', async (_, localId, hex) => {
    const { completeRun, car, listCommands } = await prepareProcedure('tireSensorRegistration');
    car.getEcu('tyrePressure').localIdentifiers.set(localId, hex);

    expect((await completeRun()).reason).toMatchObject({ check: { id: 'sensorsReadable' } });
    expect(listCommands()).toEqual([]);
  });

  it('does not change the number of sensors', async () => {
    const { completeRun, car, listCommands } = await prepareProcedure('tireSensorRegistration');
    car.getEcu('tyrePressure').localIdentifiers.set(0x06, 'A0 A0');

    expect((await completeRun()).state).toBe('failed');
    expect(listCommands()).toEqual([]);
  });
});

describe('battery registration', () => {
  it('writes the capacity, technology and serial number', async () => {
    const { completeRun, car } = await prepareProcedure('batteryRegistration');

    await completeRun();

    expect(car.getEcu('body').dataIdentifiers.getHex(0xfe10)).toBe('460241423132202020202020');
  });
});
