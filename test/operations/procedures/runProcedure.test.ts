import type { ProcedureCode } from '@/lib/catalog/procedures/procedureFlows';
import { PROCEDURE_BINDINGS } from '@/lib/catalog/procedures/procedures';
import { findProcedureRun, listUnfinishedRuns, type RunState } from '@/lib/db/procedureRuns';
import { deleteVehicle } from '@/lib/db/vehicles';
import { waitForDelay } from '@/lib/device/clock';
import { failAbandonedRuns } from '@/lib/operations/procedures/interruptedRuns';

import { ResponseCode } from '../../simulator/ecu/responseCodes';
import { prepareProcedure, PROCEDURE_CARS } from '../../support/procedureFixture';

const PROCEDURES = Object.keys(PROCEDURE_CARS) as ProcedureCode[];
const MINUTE_MS = 60_000;

describe.each(PROCEDURES)('%s', (procedure) => {
  it('succeeds and is stored', async () => {
    const { completeRun, database } = await prepareProcedure(procedure);

    const run = await completeRun();

    expect(run).toMatchObject({ state: 'succeeded', reason: null, isUnfinished: false });
    expect(await findProcedureRun(database, run.id)).toEqual(run);
  });

  it('fails a precondition with the ignition off, without a command', async () => {
    const { completeRun, car, listCommands } = await prepareProcedure(procedure);
    car.setState({ isIgnitionOn: false });

    const run = await completeRun();

    const id = procedure.startsWith('dpf') ? 'engineRunning' : 'ignitionOn';
    expect(run).toMatchObject({ state: 'failed', reason: { check: { id, status: 'failed' } } });
    expect(listCommands()).toEqual([]);
  });
});

describe('a refusal by the car', () => {
  it.each([
    ['inspectionReset', 'write', 'cluster', '2E22A6', 'moduleLocked'],
    ['oilServiceReset', 'verify', 'cluster', '22', 'unverified'],
    ['cbsReset', 'verify', 'engine', '22', 'unverified'],
    ['maintenanceReset', 'verify', 'cluster', '21', 'unverified'],
    ['parkingBrakeOpen', 'retractMotors', 'brakes', '3101', 'moduleLocked'],
    ['parkingBrakeClose', 'closeMotors', 'brakes', '3101', 'moduleLocked'],
    ['dpfRegeneration', 'regenerate', 'engine', '3101', 'moduleLocked'],
    ['dpfRegenerationDrive', 'drive', 'engine', '22', 'noProgress'],
    ['batteryRegistration', 'write', 'body', '2EFE10', 'moduleLocked'],
    ['batteryMonitorReset', 'verify', 'body', '22', 'unverified'],
    ['tireSensorReading', 'readSensors', 'tyrePressure', '21', 'unverified'],
    ['tireSensorRegistration', 'write', 'tyrePressure', '3B', 'moduleLocked'],
    ['brakeInspection', 'readBrakeStatus', 'brakes', '21', 'inspectionIncomplete'],
  ] as const)('fails %s', async (procedure, stepId, ecuName, requestPrefix, code) => {
    const { completeRun, car } = await prepareProcedure(procedure);
    const refuseRequests = () =>
      car.getEcu(ecuName).forceResponse(requestPrefix, ResponseCode.securityAccessDenied);

    const run = await completeRun({ stepActions: { [stepId]: refuseRequests } });

    expect(run).toMatchObject({ state: 'failed', reason: { code } });
  });
});

describe('runProcedure', () => {
  it.each([
    ['parkingBrakeOpen', 'bmwG31'],
    ['parkingBrakeClose', 'bmwG31'],
    ['dpfRegeneration', 'bmwG31'],
    ['dpfRegenerationDrive', 'bmwG31'],
    ['dpfRegenerationDrive', 'bmwE90'],
    ['batteryRegistration', 'bmwG31'],
    ['cbsReset', 'bmwG31'],
    ['tireSensorReading', 'corolla'],
  ] as const)('completes %s on the %s', async (procedure, car) => {
    const { completeRun } = await prepareProcedure(procedure, { car });

    expect(await completeRun()).toMatchObject({ state: 'succeeded', reason: null });
  });

  it('goes from checking through running to succeeded', async () => {
    const { completeRun } = await prepareProcedure('inspectionReset');
    const states = new Set<RunState>();

    await completeRun({ onProgress: ({ run }) => states.add(run.state) });

    expect([...states]).toEqual(['checking', 'running', 'succeeded']);
  });

  it.each([
    'oilServiceReset',
    'cbsReset',
    'maintenanceReset',
    'batteryMonitorReset',
    'dpfRegenerationDrive',
    'tireSensorReading',
    'brakeInspection',
  ] as const)('sends no command in %s', async (procedure) => {
    const { completeRun, listCommands } = await prepareProcedure(procedure);

    await completeRun();

    expect(listCommands()).toEqual([]);
  });

  it('adds a history entry with the failed condition and its reading', async () => {
    const { completeRun, car, database } = await prepareProcedure('batteryRegistration');
    car.setState({ fixedVoltage: 11.8 });

    await completeRun();

    const [entry] = await database.selectRows<{ json: string }>(
      "SELECT summary_json AS json FROM history_entries WHERE kind = 'procedure'",
    );
    expect(JSON.parse(entry?.json ?? '')).toMatchObject({
      state: 'failed',
      reason: { check: { id: 'writeVoltage', measurement: { value: 11.8, unit: 'V' } } },
    });
  });

  it('does not round a failing voltage up to the limit', async () => {
    const { completeRun, car } = await prepareProcedure('inspectionReset');
    car.setState({ fixedVoltage: 11.96 });

    expect((await completeRun()).reason).toMatchObject({ check: { measurement: { value: 11.9 } } });
  });

  it('requires Pro', async () => {
    const { completeRun } = await prepareProcedure('inspectionReset');

    await expect(completeRun({ entitlement: { pro: false } })).rejects.toMatchObject({
      code: 'proRequired',
    });
  });

  it('rejects a procedure that has no production binding', async () => {
    const { completeRun } = await prepareProcedure('parkingBrakeOpen');

    await expect(completeRun({ bindings: PROCEDURE_BINDINGS })).rejects.toThrow('has no binding');
  });

  it('rejects a car with another VIN', async () => {
    const { completeRun, vehicle } = await prepareProcedure('parkingBrakeOpen');

    await expect(
      completeRun({ vehicle: { ...vehicle, vin: 'WVWZZZAUZJW654321' } }),
    ).rejects.toMatchObject({ code: 'otherCar' });
  });

  it('rejects a second run on the connection', async () => {
    const { startRun, completeRun } = await prepareProcedure('dpfRegeneration');
    void startRun();

    await expect(completeRun()).rejects.toMatchObject({ code: 'connectionBusy' });
  });

  it('sends no command through an adapter that failed the genuineness test', async () => {
    const { completeRun, listCommands } = await prepareProcedure('parkingBrakeOpen', {
      adapterModel: 'fake',
    });

    expect((await completeRun()).reason).toMatchObject({ check: { id: 'genuineAdapter' } });
    expect(listCommands()).toEqual([]);
  });

  it('does not count the wait for the user towards the timeout', async () => {
    const { completeRun, clock } = await prepareProcedure('dpfRegeneration');

    const run = await completeRun({
      stepActions: { prepareRegeneration: () => waitForDelay(clock, 40 * MINUTE_MS) },
    });

    expect(run.state).toBe('succeeded');
  });

  it('checks the preconditions again after the wait for the user', async () => {
    const { completeRun, listCommands } = await prepareProcedure('parkingBrakeOpen');

    const run = await completeRun({
      stepActions: { releaseBrake: (car) => car.setState({ speedKmh: 3 }) },
    });

    expect(run.reason).toMatchObject({ check: { id: 'parked' } });
    expect(listCommands()).toEqual([]);
  });

  it('fails as unfinished when the link is lost while it waits for the user', async () => {
    const { completeRun, clock, transport } = await prepareProcedure('oilServiceReset');
    clock.startTimer(MINUTE_MS, () => transport.dropLink());

    const run = await completeRun({
      stepActions: { manualReset: () => waitForDelay(clock, 60 * MINUTE_MS) },
    });

    expect(run).toMatchObject({
      state: 'failed',
      reason: { code: 'connectionLost' },
      isUnfinished: true,
    });
  });

  it('deletes a run with its vehicle', async () => {
    const { completeRun, database, vehicle } = await prepareProcedure('parkingBrakeOpen');
    const run = await completeRun();

    await deleteVehicle(database, vehicle.id);

    expect(await findProcedureRun(database, run.id)).toBeNull();
  });
});

describe('failAbandonedRuns', () => {
  async function prepareActiveRun() {
    const { startRun, clock, database } = await prepareProcedure('dpfRegeneration');
    void startRun();
    await clock.advanceTime(20_000);
    return database;
  }

  it('fails the run that an app exit left active', async () => {
    const database = await prepareActiveRun();

    await failAbandonedRuns(database);

    expect(await listUnfinishedRuns(database)).toMatchObject([
      { state: 'failed', reason: { code: 'appClosed' } },
    ]);
  });

  it('leaves the run of this app process active', async () => {
    const database = await prepareActiveRun();
    const [run] = await listUnfinishedRuns(database);

    await failAbandonedRuns(database, run?.id);

    expect(await listUnfinishedRuns(database)).toMatchObject([{ state: 'running' }]);
  });
});
