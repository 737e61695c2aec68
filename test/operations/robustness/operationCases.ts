import type { ProcedureCode } from '@/lib/catalog/procedures/procedureFlows';
import { getSettingId } from '@/lib/catalog/coding/settingDefinition';
import type { Scan } from '@/lib/db/scans';
import { listVehicles } from '@/lib/db/vehicles';
import { prepareExport } from '@/lib/documents/exportEntry';
import { describeError } from '@/lib/i18n/describeError';
import { createLocalizer } from '@/lib/i18n/localizer';
import type { RecoveryResult } from '@/lib/operations/coding/runRecovery';
import { connectAndSaveAdapter } from '@/lib/operations/connection/connectAndSaveAdapter';
import { listClearedFaults } from '@/lib/operations/diagnostics/faultRules';
import {
  readScanDetails,
  refreshIdentification,
} from '@/lib/operations/diagnostics/readScanDetails';
import { isFullyRead, isScanComplete } from '@/lib/operations/diagnostics/summarizeScan';
import { deleteVehicleData } from '@/lib/operations/garage/deleteVehicleData';
import { saveVehicle } from '@/lib/operations/garage/saveVehicle';
import { discoverParameters } from '@/lib/operations/liveData/discoverParameters';
import { pollParameters } from '@/lib/operations/liveData/pollParameters';
import { resolveParameterIds } from '@/lib/operations/liveData/resolveParameters';
import { METRIC_UNITS } from '@/lib/units/regionalUnits';

import { FakeFileService } from '../../../dev/standIns/fakeFileService';
import { FakeMailService } from '../../../dev/standIns/fakeMailService';
import { ADAPTER_MODELS, type AdapterModelId } from '../../simulator/adapterModels';
import { prepareCoding, type CodingFixture } from '../../support/codingFixture';
import { getModule, prepareDiagnosis } from '../../support/diagnosisFixture';
import { recordSnapshot } from '../../support/historyFixture';
import { GOLF_IDS } from '../../support/liveDataFixture';
import { prepareProcedure } from '../../support/procedureFixture';
import { prepareUsedCarCheck } from '../../support/usedCarCheckFixture';
import { createVehicle } from '../../support/vehicleFixtures';

type Diagnosis = Awaited<ReturnType<typeof prepareDiagnosis>>;
export type Fixture = Pick<
  Diagnosis,
  'clock' | 'transport' | 'trafficLog' | 'database' | 'request'
>;

export interface Outcome {
  /** What the operation claims, one statement each. It leaves out what it could not read. */
  facts: string[];
  /** The key of the message that explains a failure. */
  failure?: string | null;
}

/** Does what precedes the operation, with a genuine adapter and free storage. */
export type PrepareOperation = () => Promise<{
  fixture: Fixture;
  runOperation: () => Promise<Outcome>;
}>;

const INSTANT_LINK = { link: 'instant' } as const;
const LAP_TIMER = 'vagMqb.cluster.lapTimer';
const CODING_DID = 0x0600;
const POLL_DURATION_MS = 1000;

export async function connectAdapter(fixture: Fixture, id: AdapterModelId) {
  const { clock, transport, trafficLog, request } = fixture;
  await request.connection.disconnect();
  transport.nearbyAdapters = [id];
  const adapter = { ...ADAPTER_MODELS[id], id };
  request.connection = await clock.runUntilSettled(
    connectAndSaveAdapter(fixture, { adapter, trafficLog }),
  );
}

function createOutcome(...facts: unknown[]): Outcome {
  return { facts: facts.map((fact) => JSON.stringify(fact)) };
}

function defineOperation(listFacts: (fixture: Diagnosis) => Promise<unknown[]>): PrepareOperation {
  return async () => {
    const fixture = await prepareDiagnosis(INSTANT_LINK);
    return { fixture, runOperation: async () => createOutcome(...(await listFacts(fixture))) };
  };
}

function defineOperationAfterScan(
  listFacts: (fixture: Diagnosis, scan: Scan) => Promise<unknown[]>,
): PrepareOperation {
  return async () => {
    const fixture = await prepareDiagnosis(INSTANT_LINK);
    const scan = await fixture.runScan();
    return {
      fixture,
      runOperation: async () => createOutcome(...(await listFacts(fixture, scan))),
    };
  };
}

/** Any result other than `unfinished` says whether the record has changed, so a change is a fact. */
function defineWrite(
  runWrite: (coding: CodingFixture) => Promise<RecoveryResult>,
): PrepareOperation {
  return async () => {
    const coding = await prepareCoding();
    await coding.runWrite(LAP_TIMER, 'on');
    const getCodingHex = () => coding.car.getEcu('cluster').dataIdentifiers.getHex(CODING_DID);
    const oldHex = getCodingHex();
    async function runOperation() {
      const { outcome, failure } = await runWrite(coding).catch((error: unknown) => ({
        outcome: 'failed',
        failure: describeError(error).kind,
      }));
      const hasNoClaim =
        outcome === 'unfinished' || (outcome === 'failed' && getCodingHex() === oldHex);
      return { facts: hasNoClaim ? [] : [`${outcome} ${getCodingHex()}`], failure };
    }
    return { fixture: coding, runOperation };
  };
}

function defineProcedure(procedure: ProcedureCode): PrepareOperation {
  return async () => {
    const fixture = await prepareProcedure(procedure, INSTANT_LINK);
    async function runOperation() {
      const { reason, sensorIds, readingsBefore } = await fixture.completeRun();
      const failure = reason && ('code' in reason ? reason.code : reason.check.id);
      const successFacts = reason ? [] : [['succeeded after', fixture.listCommands()]];
      // The values of a running engine depend on the time of the read.
      const readings = fixture.car.state.isEngineRunning ? [] : Object.entries(readingsBefore);
      return { ...createOutcome(...successFacts, ...sensorIds, ...readings), failure };
    }
    return { fixture, runOperation };
  };
}

async function pollValues({ clock, request }: Diagnosis) {
  const parameters = await clock.runUntilSettled(resolveParameterIds(request, GOLF_IDS));
  const controller = new AbortController();
  const samples: unknown[] = [];
  clock.startTimer(POLL_DURATION_MS, () => controller.abort());
  await clock.runUntilSettled(
    pollParameters(request, parameters, {
      signal: controller.signal,
      onSample: (id, { value }) => value !== null && samples.push([id, value]),
    }),
  );
  return samples;
}

async function listNicknames({ database }: Diagnosis) {
  return (await listVehicles(database)).map(({ nickname }) => nickname);
}

export const OPERATIONS: Record<string, PrepareOperation> = {
  connect: defineOperation(async (fixture) => {
    await connectAdapter(fixture, fixture.transport.nearbyAdapters[0] ?? 'genuine');
    const { vin, protocol, emissionModules } = fixture.request.connection;
    return [vin ?? [], protocol, emissionModules[0]?.supportedPids ?? []].flat();
  }),
  scan: defineOperation(async ({ runScan }) => {
    const scan = await runScan();
    const faultLists = scan.modules
      .filter((module) => isFullyRead(scan, module))
      .map(({ address, faults }) => [address, faults.map(({ code, status }) => [code, status])]);
    return isScanComplete(scan) ? [...faultLists, ['complete', faultLists.length]] : faultLists;
  }),
  'fault details': defineOperationAfterScan(async ({ clock, context, request }, scan) => {
    const { modules } = await clock.runUntilSettled(readScanDetails(context, request, scan));
    return modules
      .flatMap(({ faults }) => faults)
      .flatMap(({ code, freezeFrame }) =>
        [freezeFrame?.mileageKm ?? [], freezeFrame?.values ?? []]
          .flat()
          .map((value) => [code, value]),
      );
  }),
  clear: defineOperationAfterScan(async ({ car, runClear }, scan) => {
    const engine = getModule(await runClear(scan, ['7E0']), '7E0');
    const remainingCount = car.getEcu('engine').faults.length;
    return listClearedFaults(engine).length > 0 ? [['cleared', remainingCount]] : [];
  }),
  'ECU information': defineOperationAfterScan(async ({ clock, context, request }, scan) =>
    Object.entries(
      await clock.runUntilSettled(refreshIdentification(context, request, getModule(scan, '714'))),
    ),
  ),
  'parameter discovery': defineOperation(({ clock, database, request }) =>
    clock.runUntilSettled(discoverParameters(database, request)),
  ),
  polling: defineOperation(pollValues),
  snapshot: defineOperation(async (fixture) => (await recordSnapshot(fixture)).values),
  async 'read settings'() {
    const coding = await prepareCoding();
    async function runOperation() {
      const readings = (await coding.runRead())
        .flatMap((module) => module.readings)
        .filter(({ unavailability }) => unavailability !== 'notRead');
      return createOutcome(
        ...readings.map(({ setting, ...reading }) => [getSettingId(setting), reading]),
      );
    }
    return { fixture: coding, runOperation };
  },
  write: defineWrite(({ runWrite }) => runWrite('vagMqb.cluster.needleSweep', 'on')),
  restore: defineWrite(({ runRestore }) => runRestore()),
  undo: defineWrite(async ({ runUndo, listWrites }) => runUndo((await listWrites())[0]?.writeId)),
  routine: defineProcedure('parkingBrakeOpen'),
  counterWrite: defineProcedure('inspectionReset'),
  batteryWrite: defineProcedure('batteryRegistration'),
  sensorIdWrite: defineProcedure('tireSensorRegistration'),
  sensorRead: defineProcedure('tireSensorReading'),
  manualReset: defineProcedure('oilServiceReset'),
  regenerationDrive: defineProcedure('dpfRegenerationDrive'),
  brakeInspection: defineProcedure('brakeInspection'),
  async 'used-car check'() {
    const fixture = await prepareUsedCarCheck({ ...INSTANT_LINK, condition: 'rollback' });
    async function runOperation() {
      const findings = (await fixture.runCheck()).findings.filter(
        ({ result }) => result !== 'notRead',
      );
      return createOutcome(...findings.map(({ checkId, result }) => [checkId, result]));
    }
    return { fixture, runOperation };
  },
  'save vehicle': defineOperation(async (fixture) => {
    await saveVehicle(fixture.context, null, createVehicle({ nickname: 'Added' }));
    return listNicknames(fixture);
  }),
  'delete vehicle': defineOperation(async (fixture) => {
    await deleteVehicleData({ ...fixture, files: new FakeFileService() }, fixture.vehicle.id);
    return listNicknames(fixture);
  }),
  export: defineOperationAfterScan(async ({ clock, database }, scan) => {
    const services = { database, files: new FakeFileService(), mail: new FakeMailService() };
    const localizer = createLocalizer({ language: 'en', units: METRIC_UNITS, clock });
    await prepareExport(services, localizer, scan.id, 'text');
    return [...services.files.contentsByUri.values()];
  }),
};
