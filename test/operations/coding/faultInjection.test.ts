import type { SettingValue } from '@/lib/catalog/settingDefinition';
import { deleteVehicle, insertVehicle } from '@/lib/db/vehicles';

import type { CarId } from '../../simulator/cars';
import type { LinkFault } from '../../simulator/linkFaults';
import { prepareCoding, type CodedCar } from '../../support/codedCar';

interface WriteCase {
  protocol: string;
  car: CarId;
  settingId: string;
  value: SettingValue;
  record: [ecuName: string, storeName: 'dataIdentifiers' | 'localIdentifiers', identifier: number];
}

interface Interruption {
  name: string;
  /** With `before` the adapter never executes the command. With `after` its reply is lost. */
  fault: LinkFault;
  /** Whether the app also stops, so that it stores nothing after the fault. */
  isAppStopped?: boolean;
}

const WRITE_CASES: WriteCase[] = [
  {
    protocol: 'vagUds',
    car: 'fabia',
    settingId: 'vagPq26.cluster.needleSweep',
    value: 'on',
    record: ['cluster', 'dataIdentifiers', 0x0600],
  },
  {
    protocol: 'uds',
    car: 'f150',
    settingId: 'fordSync3.infotainment.block1.ambientLightMenu',
    value: 'on',
    record: ['infotainment', 'dataIdentifiers', 0xde00],
  },
  {
    protocol: 'kwp',
    car: 'prius',
    settingId: 'toyotaKwp.seatBeltBuzzers.driverBeltChime',
    value: 'off',
    record: ['cluster', 'localIdentifiers', 0xa7],
  },
  {
    protocol: 'kwpFields',
    car: 'pathfinder',
    settingId: 'nissanR51.body.headlightOffDelay',
    value: 'seconds180',
    record: ['bodySettings', 'localIdentifiers', 0x01],
  },
];

const INTERRUPTIONS: Interruption[] = [
  { name: 'a dropped link', fault: { kind: 'dropLink', timing: 'after' } },
  { name: 'an adapter reset', fault: { kind: 'reset', timing: 'after' } },
  { name: 'an app restart', fault: { kind: 'dropLink', timing: 'before' }, isAppStopped: true },
];

jest.setTimeout(30_000);

async function prepareOperation(writeCase: WriteCase, operationName: 'write' | 'restore') {
  const coding = await prepareCoding({ car: writeCase.car });
  const { car, database, transport, vehicle } = coding;
  const [ecuName, storeName, identifier] = writeCase.record;
  const ecu = car.getEcu(ecuName);
  const store = ecu[storeName];
  const getRecordHex = () => store.getHex(identifier) ?? '';
  const runWrite = () => coding.runWrite(writeCase.settingId, writeCase.value);

  const originalHex = getRecordHex();
  await runWrite();
  const changedHex = getRecordHex();
  const isWrite = operationName === 'write';
  const [oldHex, newHex] = isWrite ? [originalHex, changedHex] : [changedHex, originalHex];

  /** Runs the operation on a new connection. A write also starts without a backup. */
  async function runFromStart(fault?: LinkFault) {
    store.set(identifier, oldHex);
    if (isWrite) {
      await deleteVehicle(database, vehicle.id);
      await insertVehicle(database, vehicle);
    }
    await coding.reconnectCar();
    transport.commandLog.length = 0;
    ecu.requestLog.length = 0;
    ecu.endSession();
    if (fault) transport.injectFault(fault);
    const { outcome } = await (isWrite ? runWrite() : coding.runRestore()).catch(() => ({
      outcome: 'refused',
    }));
    return {
      outcome,
      recordHex: getRecordHex(),
      commands: [...transport.commandLog],
      sentWrites: coding.listSentWrites(),
    };
  }

  return { coding, originalHex, oldHex, newHex, getRecordHex, runFromStart };
}

function stopAppWithLink({ context, database, transport }: CodedCar) {
  context.database = {
    ...database,
    runTransaction: (task) =>
      transport.isConnected()
        ? database.runTransaction(task)
        : Promise.reject(new Error('The app has stopped')),
  };
}

describe.each(WRITE_CASES)('protocol $protocol', (writeCase) => {
  describe.each(['write', 'restore'] as const)('a %s is recoverable from', (operationName) => {
    test.each(INTERRUPTIONS)('$name at each command', async ({ fault, isAppStopped }) => {
      const { coding, originalHex, oldHex, newHex, getRecordHex, runFromStart } =
        await prepareOperation(writeCase, operationName);
      if (isAppStopped) stopAppWithLink(coding);
      const faultlessRun = await runFromStart();
      expect(faultlessRun).toMatchObject({ outcome: 'verified', recordHex: newHex });

      for (const [commandIndex, command] of faultlessRun.commands.entries()) {
        const { outcome, recordHex, commands, sentWrites } = await runFromStart({
          ...fault,
          commandIndex,
        });
        const promptCount = (await coding.reconnectCar()).length;
        if ((await coding.listBackups()).length > 0) await coding.runRestore();

        const allowedHexes = { verified: [newHex], unfinished: [oldHex, newHex] }[outcome] ?? [
          oldHex,
        ];
        expect({
          commandIndex,
          interruptedCommand: commands[commandIndex],
          doesRecordMatchOutcome: allowedHexes.includes(recordHex),
          repeatedWriteCount: sentWrites.length - new Set(sentWrites).size,
          wasSentDespiteRefusal: outcome === 'refused' && sentWrites.length > 0,
          isPromptMissing: outcome === 'unfinished' && promptCount !== 1,
          restoredHex: getRecordHex(),
          openRows: await coding.listOpenRows(),
        }).toEqual({
          commandIndex,
          interruptedCommand: command,
          doesRecordMatchOutcome: true,
          repeatedWriteCount: 0,
          wasSentDespiteRefusal: false,
          isPromptMissing: false,
          restoredHex: originalHex,
          openRows: [],
        });
      }
    });
  });
});
