import type { RecordDefinition } from '@/lib/catalog/coding/recordDefinition';
import { listRecoveryData } from '@/lib/db/recoveryData';
import { deleteVehicle } from '@/lib/db/vehicles';
import { listChangeTexts } from '@/lib/documents/writeTexts';
import { createMessageFormatter } from '@/lib/i18n/messageFormatter';
import { planRecovery } from '@/lib/operations/coding/recoveryPlan';
import { dismissOpenWrite } from '@/lib/operations/coding/openWrites';
import { createRestore } from '@/lib/operations/coding/restoreBackup';
import { writeRecord } from '@/lib/operations/coding/writeRecord';

import { getSetting, prepareCoding } from '../../support/codingFixture';
import { CLUSTER_CODING, LAP_TIMER, NEEDLE_SWEEP, REMOTE_HORN } from './codingConstants';

const CORRUPT_CODING = 'FF'.repeat(20);

async function prepareWrittenGolf({ isCorrupted = false } = {}) {
  const coding = await prepareCoding();
  const { dataIdentifiers, writes } = coding.car.getEcu('cluster');
  const removeListener = writes.addListener(() => {
    if (isCorrupted) dataIdentifiers.set(0x0600, CORRUPT_CODING);
  });
  await coding.runWrite(NEEDLE_SWEEP, 'on');
  removeListener();
  const [{ writeId } = { writeId: '' }] = await coding.listWrites();
  return { ...coding, dataIdentifiers, writeId };
}

async function prepareWrittenF150() {
  const coding = await prepareCoding({ car: 'f150' });
  await coding.runWrite('fordF150Gen13.body.block15.autoLock', 'off');
  await coding.runWrite('fordF150Gen13.body.block41.doubleHorn', 'on');
  return { ...coding, body: coding.car.getEcu('body') };
}

describe('restoreBackup', () => {
  test('repairs a corrupt record', async () => {
    const { dataIdentifiers, runRestore } = await prepareWrittenGolf({ isCorrupted: true });
    expect((await runRestore()).outcome).toBe('verified');
    expect(dataIdentifiers.getHex(0x0600)).toBe(CLUSTER_CODING);
  });

  test('closes the open journal row of the record that it repairs', async () => {
    const coding = await prepareWrittenGolf({ isCorrupted: true });
    await coding.runRestore();
    expect(await coding.listWrites()).toMatchObject([
      { outcome: 'interrupted' },
      { action: 'repair', outcome: 'verified' },
    ]);
  });

  test('marks its backup of the corrupt bytes as such', async () => {
    const coding = await prepareWrittenGolf({ isCorrupted: true });
    await coding.runRestore();
    expect(await coding.listBackups()).toMatchObject([
      { reason: 'unfinishedWrite' },
      { reason: 'firstWrite' },
    ]);
  });

  test('writes only the records that differ, under one history entry', async () => {
    const coding = await prepareWrittenF150();
    await coding.runRestore();
    expect(coding.listSentWrites().slice(2)).toEqual([
      '2EDE0E01010101010000000000',
      '2EDE2801020001010100000101',
    ]);
    expect((await coding.listWrites()).slice(2)).toMatchObject([
      { action: 'restore', outcome: 'verified' },
    ]);
  });

  test('is interrupted when the voltage drops between two records', async () => {
    const { body, car, runRestore, listWrites } = await prepareWrittenF150();
    body.writes.addListener(() => car.setState({ fixedVoltage: 11.5 }));
    expect(await runRestore()).toEqual({ outcome: 'interrupted', failure: 'lowBattery' });
    expect((await listWrites()).at(-1)?.outcome).toBe('interrupted');
  });

  test('writes each changed Nissan field with its own request', async () => {
    const coding = await prepareCoding({ car: 'pathfinder' });
    await coding.runWrite(REMOTE_HORN, 'on');
    await coding.runWrite('nissanR51.body.headlightOffDelay', 'seconds180');
    await coding.runRestore();
    expect(coding.listSentWrites()).toEqual(['3B2A01', '3B3907', '3B2A00', '3B3900']);
  });

  test('does not restore a service counter', async () => {
    const { context, request, clock, car, runWrite, runRestore } = await prepareCoding();
    const record: RecordDefinition = {
      ...getSetting(NEEDLE_SWEEP).record,
      id: 'inspectionDistance',
      protocol: { kind: 'vagUds', did: 0x22a6, loginCode: null },
      length: { min: 2, max: 2 },
      isRestorable: false,
    };
    await clock.runUntilSettled(
      request.connection.runExclusive('procedure', () =>
        writeRecord(context, { ...request, record, createBytes: () => new Uint8Array(2) }),
      ),
    );
    await runWrite(NEEDLE_SWEEP, 'on');
    await runRestore();
    const { dataIdentifiers } = car.getEcu('cluster');
    expect([dataIdentifiers.getHex(0x0600), dataIdentifiers.getHex(0x22a6)]).toEqual([
      CLUSTER_CODING,
      '0000',
    ]);
  });

  test.each([
    ['otherCar', { vin: 'WVWZZZAUZJW654321' }],
    ['moduleChanged', { partNumber: '5G1920756B' }],
    ['moduleChanged', { softwareVersion: '7000' }],
  ])('is refused with %s for a backup of %j', async (code, identity) => {
    const coding = await prepareWrittenGolf();
    const backup = await coding.getFirstBackup();
    const sentWrites = coding.listSentWrites();
    await expect(
      coding.runRestore({ ...backup, identity: { ...backup.identity, ...identity } }),
    ).rejects.toMatchObject({ code });
    expect(coding.listSentWrites()).toEqual(sentWrites);
  });

  test('is refused at low voltage', async () => {
    const { car, runRestore } = await prepareWrittenGolf();
    car.setState({ fixedVoltage: 11.8 });
    await expect(runRestore()).rejects.toMatchObject({ code: 'lowBattery' });
  });

  test('has a plan that names changed settings and other changed bytes', async () => {
    const { clock, request, dataIdentifiers, getFirstBackup } = await prepareWrittenGolf();
    dataIdentifiers.set(0x0600, `07A5FF${CLUSTER_CODING.slice(6)}`);
    const plan = await clock.runUntilSettled(
      planRecovery(request, createRestore(await getFirstBackup())),
    );
    expect(listChangeTexts(createMessageFormatter('en'), plan)).toMatchObject([
      { title: 'Needle sweep at start', detail: 'On → Off' },
      { title: 'Other values in this module' },
    ]);
  });
});

describe('undoWrite', () => {
  test('keeps a later change in the same record', async () => {
    const { writeId, dataIdentifiers, runWrite, runUndo } = await prepareWrittenGolf();
    await runWrite(LAP_TIMER, 'on');
    await runUndo(writeId);
    expect(dataIdentifiers.getHex(0x0600)).toBe(`07AC${CLUSTER_CODING.slice(4)}`);
  });

  test('restores the whole record of an unfinished write', async () => {
    const { writeId, dataIdentifiers, runUndo } = await prepareWrittenGolf({ isCorrupted: true });
    await runUndo(writeId);
    expect(dataIdentifiers.getHex(0x0600)).toBe(CLUSTER_CODING);
  });

  test('never restores the corrupt bytes that a repair replaced', async () => {
    const { writeId, dataIdentifiers, runUndo, listWrites } = await prepareWrittenGolf({
      isCorrupted: true,
    });
    await runUndo(writeId);
    await runUndo((await listWrites()).at(-1)?.writeId);
    expect(dataIdentifiers.getHex(0x0600)).toBe(CLUSTER_CODING);
  });

  test('changes nothing the second time', async () => {
    const { writeId, runUndo, listWrites } = await prepareWrittenGolf();
    await runUndo(writeId);
    expect((await runUndo(writeId)).outcome).toBe('unchanged');
    expect(await listWrites()).toMatchObject([
      { action: 'setting' },
      { action: 'undo', settingId: NEEDLE_SWEEP },
    ]);
  });

  test('undoes every record of a restore', async () => {
    const { body, runRestore, runUndo, listWrites } = await prepareWrittenF150();
    const listBlocks = () => [0xde0e, 0xde28].map((did) => body.dataIdentifiers.getHex(did));
    const customizedBlocks = listBlocks();
    await runRestore();
    await runUndo((await listWrites()).at(-1)?.writeId);
    expect(listBlocks()).toEqual(customizedBlocks);
  });
});

describe('an unfinished write', () => {
  test('blocks further settings in its record', async () => {
    const { runWrite } = await prepareWrittenGolf({ isCorrupted: true });
    await expect(runWrite(LAP_TIMER, 'off')).rejects.toMatchObject({ code: 'unfinishedWrite' });
  });

  test('blocks the undo of an earlier setting in its record', async () => {
    const { writeId, car, dataIdentifiers, runWrite, runUndo } = await prepareWrittenGolf();
    car.getEcu('cluster').writes.addListener(() => dataIdentifiers.set(0x0600, CORRUPT_CODING));
    await runWrite(LAP_TIMER, 'on');
    await expect(runUndo(writeId)).rejects.toMatchObject({ code: 'unfinishedWrite' });
  });

  test('raises the prompt on every connection while the record is corrupt', async () => {
    const { writeId, reconnectCar } = await prepareWrittenGolf({ isCorrupted: true });
    expect([await reconnectCar(), await reconnectCar()]).toEqual([[writeId], [writeId]]);
  });

  test('raises the only prompt when its repair was interrupted too', async () => {
    const coding = await prepareWrittenGolf({ isCorrupted: true });
    coding.transport.dropLinkDuringNextWrite();
    await coding.runUndo(coding.writeId);
    expect(await coding.reconnectCar()).toEqual([coding.writeId]);
    expect(await coding.listWrites()).toMatchObject([
      { outcome: 'failed' },
      { action: 'repair', outcome: 'verified' },
    ]);
  });

  test('raises the prompt when its module is silent', async () => {
    const { writeId, car, reconnectCar } = await prepareWrittenGolf({ isCorrupted: true });
    car.getEcu('cluster').isSilent = true;
    expect(await reconnectCar()).toEqual([writeId]);
  });

  test('raises no prompt after the user has dismissed it', async () => {
    const { writeId, context, reconnectCar } = await prepareWrittenGolf({ isCorrupted: true });
    await dismissOpenWrite(context, writeId);
    expect(await reconnectCar()).toEqual([]);
  });

  test('is listed with the backups for a deletion', async () => {
    const { database, vehicle } = await prepareWrittenGolf({ isCorrupted: true });
    expect(await listRecoveryData(database, vehicle.id)).toEqual({
      backups: ['instruments'],
      unfinishedWrites: ['instruments'],
    });
  });

  test('is deleted with its vehicle, as are the backups', async () => {
    const { database, vehicle } = await prepareWrittenGolf({ isCorrupted: true });
    await deleteVehicle(database, vehicle.id);
    expect(await listRecoveryData(database, null)).toEqual({ backups: [], unfinishedWrites: [] });
  });
});

test('a restore through an adapter that truncates requests is refused with adapterNotGenuine', async () => {
  const coding = await prepareCoding();
  await coding.runWrite(LAP_TIMER, 'on');
  const { runRestore } = await prepareCoding({ adapterModel: 'sendsTwoRequestBytes' });
  await expect(runRestore(await coding.getFirstBackup())).rejects.toMatchObject({
    code: 'adapterNotGenuine',
  });
});

test('an unfinished write stays open when bits outside the writable fields are wrong', async () => {
  const coding = await prepareCoding({ car: 'pathfinder' });
  const records = coding.car.getEcu('bodySettings').localIdentifiers;
  coding.transport.dropLinkDuringNextWrite();
  await coding.runWrite(REMOTE_HORN, 'on');
  records.set(0x01, `${records.getHex(0x01)?.slice(0, -2)}FF`);
  await coding.reconnectCar();

  expect(await coding.runRestore()).toEqual({
    outcome: 'interrupted',
    failure: 'unrepairableRecord',
  });
  expect(await coding.listOpenRows()).toHaveLength(1);
});
