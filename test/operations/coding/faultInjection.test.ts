import { TOYOTA_PROCEDURE_BINDINGS } from '@/lib/catalog/toyota/procedures';
import { deleteVehicle, insertVehicle } from '@/lib/db/vehicles';
import { WRITE_PROTOCOLS } from '@/lib/operations/coding/protocols/writeProtocols';
import type { RecoveryResult } from '@/lib/operations/coding/runRecovery';
import { writeRecord } from '@/lib/operations/coding/writeRecord';
import type { WriteResult } from '@/lib/operations/coding/writeRequest';

import type { CarId } from '../../simulator/cars';
import type { LinkFault } from '../../simulator/linkFaults';
import { prepareCoding, type CodingFixture } from '../../support/codingFixture';

interface WriteCase {
  protocol: string;
  car: CarId;
  runWrite: (coding: CodingFixture) => Promise<WriteResult>;
  /** The default restores the first backup. */
  runRecovery?: (coding: CodingFixture) => Promise<RecoveryResult>;
  record: [ecuName: string, storeName: 'dataIdentifiers' | 'localIdentifiers', identifier: number];
}

interface Interruption {
  name: string;
  /** With `before` the adapter never executes the command. With `after` its reply is lost. */
  fault: LinkFault;
  /** Whether the app also stops, so that it stores nothing after the fault. */
  isAppStopped?: boolean;
}

const SENSOR_WRITE_ID = 'sensor-write';

function writeFirstSensorId({ clock, context, request }: CodingFixture) {
  const binding = TOYOTA_PROCEDURE_BINDINGS.find((candidate) => candidate.kind === 'sensorIdWrite');
  if (!binding) throw new Error('The catalog has no binding of kind sensorIdWrite');
  const write = request.connection.runExclusive('procedure', () =>
    writeRecord(context, {
      ...request,
      record: binding.sensorRecord,
      createBytes: (bytes) => bytes.fill(0x01, 0, 4),
      origin: { writeId: SENSOR_WRITE_ID, action: 'procedure', settingId: null, stepCount: 1 },
    }),
  );
  return clock.runUntilSettled(write);
}

const WRITE_CASES: WriteCase[] = [
  {
    protocol: 'vagUds',
    car: 'fabia',
    runWrite: ({ runWrite }) => runWrite('vagPq26.cluster.needleSweep', 'on'),
    record: ['cluster', 'dataIdentifiers', 0x0600],
  },
  {
    protocol: 'uds',
    car: 'f150',
    runWrite: ({ runWrite }) => runWrite('fordSync3.infotainment.block1.ambientLightMenu', 'on'),
    record: ['infotainment', 'dataIdentifiers', 0xde00],
  },
  {
    protocol: 'kwp',
    car: 'prius',
    runWrite: ({ runWrite }) => runWrite('toyotaKwp.seatBeltBuzzers.driverBeltChime', 'off'),
    record: ['cluster', 'localIdentifiers', 0xa7],
  },
  {
    protocol: 'kwpFields',
    car: 'pathfinder',
    runWrite: ({ runWrite }) => runWrite('nissanR51.body.headlightOffDelay', 'seconds180'),
    record: ['bodySettings', 'localIdentifiers', 0x01],
  },
  {
    protocol: 'toyotaSensorIds',
    car: 'chr',
    runWrite: writeFirstSensorId,
    runRecovery: ({ runUndo }) => runUndo(SENSOR_WRITE_ID),
    record: ['tyrePressure', 'localIdentifiers', 0x0f],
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
  const runWrite = () => writeCase.runWrite(coding);
  const runRecovery = () => writeCase.runRecovery?.(coding) ?? coding.runRestore();

  const originalHex = getRecordHex();
  await runWrite();
  const changedHex = getRecordHex();
  const isWrite = operationName === 'write';
  const [oldHex, newHex] = isWrite ? [originalHex, changedHex] : [changedHex, originalHex];

  /** Runs the operation on a new connection. A write also starts without a backup. */
  async function runFromStart(fault?: LinkFault) {
    store.set(identifier, oldHex);
    if (isWrite && (await coding.listBackups()).length > 0) {
      await deleteVehicle(database, vehicle.id);
      await insertVehicle(database, vehicle);
    }
    await coding.reconnectCar();
    transport.commandLog.length = 0;
    ecu.requestLog.length = 0;
    ecu.endSession();
    if (fault) transport.injectFault(fault);
    const { outcome } = await (isWrite ? runWrite() : runRecovery()).catch(() => ({
      outcome: 'refused',
    }));
    return {
      outcome,
      recordHex: getRecordHex(),
      commands: [...transport.commandLog],
      sentWrites: coding.listSentWrites(),
    };
  }

  return { coding, originalHex, oldHex, newHex, getRecordHex, runFromStart, runRecovery };
}

function failTransactionsWhileDisconnected({ context, database, transport }: CodingFixture) {
  context.database = {
    ...database,
    runTransaction: (task) =>
      transport.isConnected()
        ? database.runTransaction(task)
        : Promise.reject(new Error('The app has stopped')),
  };
}

/** What the record may hold after an operation with `outcome`. */
function listAllowedHexes(outcome: string, oldHex: string, newHex: string) {
  if (outcome === 'verified') return [newHex];
  return outcome === 'unfinished' ? [oldHex, newHex] : [oldHex];
}

test('every write protocol has a case', () => {
  expect(WRITE_CASES.map(({ protocol }) => protocol).sort()).toEqual(
    Object.keys(WRITE_PROTOCOLS).sort(),
  );
});

describe.each(WRITE_CASES)('protocol $protocol', (writeCase) => {
  describe.each(['write', 'restore'] as const)('a %s is recoverable from', (operationName) => {
    test.each(INTERRUPTIONS)('$name at each command', async ({ fault, isAppStopped }) => {
      const { coding, originalHex, oldHex, newHex, getRecordHex, runFromStart, runRecovery } =
        await prepareOperation(writeCase, operationName);
      if (isAppStopped) failTransactionsWhileDisconnected(coding);
      const uninterruptedRun = await runFromStart();
      expect(uninterruptedRun).toMatchObject({ outcome: 'verified', recordHex: newHex });

      for (const [commandIndex, command] of uninterruptedRun.commands.entries()) {
        const { outcome, recordHex, commands, sentWrites } = await runFromStart({
          ...fault,
          commandIndex,
        });
        const wasRefused = outcome === 'refused';
        const promptCount = wasRefused ? 0 : (await coding.reconnectCar()).length;
        // A refusal must leave the initial state, from which `uninterruptedRun` has succeeded.
        if (!wasRefused) await runRecovery();

        expect({
          commandIndex,
          interruptedCommand: commands[commandIndex],
          doesRecordMatchOutcome: listAllowedHexes(outcome, oldHex, newHex).includes(recordHex),
          repeatedWriteCount: sentWrites.length - new Set(sentWrites).size,
          wasSentDespiteRefusal: wasRefused && sentWrites.length > 0,
          isPromptMissing: outcome === 'unfinished' && promptCount !== 1,
          finalHex: getRecordHex(),
          openRows: await coding.listOpenRows(),
        }).toEqual({
          commandIndex,
          interruptedCommand: command,
          doesRecordMatchOutcome: true,
          repeatedWriteCount: 0,
          wasSentDespiteRefusal: false,
          isPromptMissing: false,
          finalHex: wasRefused ? oldHex : originalHex,
          openRows: [],
        });
      }
    });
  });
});
