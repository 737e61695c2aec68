import { randomUUID } from 'node:crypto';

import type { SettingValue } from '@/lib/catalog/settingDefinition';
import type { Database } from '@/lib/db/database';

import type { CarId } from '../../simulator/cars';
import type { LinkFault } from '../../simulator/linkFaults';
import type { SimulatedCar } from '../../simulator/simulatedCar';
import { prepareCoding, type CodedCar } from '../../support/codedCar';
import { createMemoryDatabase } from '../../support/memoryDatabase';

interface WriteCase {
  protocol: string;
  car: CarId;
  settingId: string;
  value: SettingValue;
  getRecordHex: (car: SimulatedCar) => string | null;
}

interface Interruption {
  name: string;
  fault: LinkFault;
  /** Whether the app also stops, so that it stores nothing after the fault. */
  isAppStopped?: boolean;
}

type OperationName = 'write' | 'restore';

const WRITE_CASES: WriteCase[] = [
  {
    protocol: 'vagUds',
    car: 'fabia',
    settingId: 'vagPq26.cluster.needleSweep',
    value: 'on',
    getRecordHex: (car) => car.getEcu('cluster').dataIdentifiers.getHex(0x0600),
  },
  {
    protocol: 'uds',
    car: 'f150',
    settingId: 'fordSync3.infotainment.block1.ambientLightMenu',
    value: 'on',
    getRecordHex: (car) => car.getEcu('infotainment').dataIdentifiers.getHex(0xde00),
  },
  {
    protocol: 'kwp',
    car: 'prius',
    settingId: 'toyotaKwp.seatBeltBuzzers.driverBeltChime',
    value: 'off',
    getRecordHex: (car) => car.getEcu('cluster').localIdentifiers.getHex(0xa7),
  },
  {
    protocol: 'kwpFields',
    car: 'pathfinder',
    settingId: 'nissanR51.body.headlightOffDelay',
    value: 'seconds180',
    getRecordHex: (car) => car.getEcu('bodySettings').localIdentifiers.getHex(0x01),
  },
];

/** With `before` the adapter never executes the command. With `after` its reply is lost. */
const INTERRUPTIONS: Interruption[] = [
  { name: 'a dropped link after', fault: { kind: 'dropLink', timing: 'after' } },
  { name: 'an adapter reset before', fault: { kind: 'reset', timing: 'before' } },
  { name: 'an adapter reset after', fault: { kind: 'reset', timing: 'after' } },
  {
    name: 'an app restart before',
    fault: { kind: 'dropLink', timing: 'before' },
    isAppStopped: true,
  },
];

const TEST_TIMEOUT_MS = 30_000;

let database: Database;
beforeEach(async () => {
  database = await createMemoryDatabase();
});

async function prepareOperation(
  { car, settingId, value, getRecordHex }: WriteCase,
  operationName: OperationName,
) {
  const coding = await prepareCoding({ car, database, vehicle: { id: randomUUID() } });
  const originalHex = getRecordHex(coding.car);
  const runWrite = () => coding.runWrite(settingId, value);
  if (operationName === 'restore') await runWrite();
  coding.transport.commandLog.length = 0;
  for (const ecu of coding.car.ecus) ecu.requestLog.length = 0;
  return {
    coding,
    originalHex,
    runOperation: operationName === 'write' ? runWrite : coding.runRestore,
  };
}

async function runWithoutFault(writeCase: WriteCase, operationName: OperationName) {
  // This fills the connection cache, so that all later runs send the same commands.
  await prepareCoding({ car: writeCase.car, database });
  const { coding, runOperation } = await prepareOperation(writeCase, operationName);
  const oldHex = writeCase.getRecordHex(coding.car);
  expect((await runOperation()).outcome).toBe('verified');
  return {
    oldHex,
    newHex: writeCase.getRecordHex(coding.car),
    commands: coding.transport.commandLog,
  };
}

function stopAppWithLink({ context, transport }: CodedCar) {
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
    test.each(INTERRUPTIONS)(
      '$name each command',
      async ({ fault, isAppStopped }) => {
        const { oldHex, newHex, commands } = await runWithoutFault(writeCase, operationName);

        for (const [commandIndex, command] of commands.entries()) {
          const { coding, originalHex, runOperation } = await prepareOperation(
            writeCase,
            operationName,
          );
          if (isAppStopped) stopAppWithLink(coding);
          coding.transport.injectFault({ ...fault, commandIndex });
          const { outcome } = await runOperation().catch(() => ({ outcome: 'refused' }));
          const recordHex = writeCase.getRecordHex(coding.car);
          const sentWrites = coding.listSentWrites();
          const interruptedCommand = coding.transport.commandLog[commandIndex];
          const promptCount = (await coding.reconnectCar()).length;
          if ((await coding.listBackups()).length > 0) await coding.runRestore();

          const allowedHexes = { verified: [newHex], unfinished: [oldHex, newHex] }[outcome] ?? [
            oldHex,
          ];
          expect({
            commandIndex,
            interruptedCommand,
            doesRecordMatchOutcome: allowedHexes.includes(recordHex),
            repeatedWriteCount: sentWrites.length - new Set(sentWrites).size,
            wasSentDespiteRefusal: outcome === 'refused' && sentWrites.length > 0,
            isPromptMissing: outcome === 'unfinished' && promptCount !== 1,
            restoredHex: writeCase.getRecordHex(coding.car),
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
      },
      TEST_TIMEOUT_MS,
    );
  });
});
