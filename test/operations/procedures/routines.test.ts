import { isBrakeOpen, markBrakeOpen } from '@/lib/db/openParkingBrakes';
import { getRunDurationMs, listUnfinishedRuns } from '@/lib/db/procedureRuns';
import { isStoppable, stopInterruptedRun } from '@/lib/operations/procedures/interruptedRuns';
import { RUN_TIMEOUT_MS, type RunControl } from '@/lib/operations/procedures/runControl';

import { ResponseCode } from '../../simulator/ecu/responseCodes';
import type { SimulatedCar } from '../../simulator/simulatedCar';
import { prepareProcedure } from '../../support/procedureFixture';

/** The start request has been sent by then, and no routine has finished. */
const MID_ROUTINE_MS = 4000;

function cancelMidRoutine(car: SimulatedCar, control: RunControl) {
  car.scheduler.clock.startTimer(MID_ROUTINE_MS, () => control.cancelRun());
}

function cycleAppState(_: SimulatedCar, control: RunControl) {
  control.setInBackground(true);
  control.setInBackground(false);
}

describe('a commanded regeneration', () => {
  const START_AND_STOP = ['3101FE03', '3102FE03'];

  it('sends the stop command on cancel', async () => {
    const { completeRun, listCommands } = await prepareProcedure('dpfRegeneration');

    const run = await completeRun({ stepActions: { regenerate: cancelMidRoutine } });

    expect(run).toMatchObject({ state: 'aborted', isStopConfirmed: true, isUnfinished: false });
    expect(listCommands()).toEqual(START_AND_STOP);
  });

  it('sends nothing when it is cancelled just before the start request', async () => {
    const { completeRun, listCommands } = await prepareProcedure('dpfRegeneration');

    const run = await completeRun({
      stepActions: { regenerate: (_, control) => control.cancelRun() },
    });

    expect(run.state).toBe('aborted');
    expect(listCommands()).toEqual([]);
  });

  it('sends the stop command after ten minutes', async () => {
    const { completeRun, car, listCommands } = await prepareProcedure('dpfRegeneration');
    car.getEcu('engine').forceResponse('3103', '71 03 FE03 01');

    const run = await completeRun();

    expect(run).toMatchObject({ state: 'failed', reason: { code: 'timeout' } });
    expect((getRunDurationMs(run) ?? 0) / RUN_TIMEOUT_MS).toBeCloseTo(1, 1);
    expect(listCommands()).toEqual(START_AND_STOP);
  });

  it('sends the stop command when the car moves', async () => {
    const { completeRun, clock, listCommands } = await prepareProcedure('dpfRegeneration');

    const run = await completeRun({
      stepActions: {
        regenerate: (car) => clock.startTimer(MID_ROUTINE_MS, () => car.setState({ speedKmh: 5 })),
      },
    });

    expect(run.reason).toMatchObject({ check: { id: 'parked' } });
    expect(listCommands()).toEqual(START_AND_STOP);
  });

  it('stops instead of repeating an unanswered start request', async () => {
    const { completeRun, car, listCommands } = await prepareProcedure('dpfRegeneration');
    car.getEcu('engine').forceResponse('3101', null);

    expect((await completeRun()).reason).toMatchObject({ code: 'noResponse' });
    expect(listCommands()).toEqual(START_AND_STOP);
  });

  it('fails on a negative result', async () => {
    const { completeRun, car } = await prepareProcedure('dpfRegeneration');
    car.getEcu('engine').forceResponse('3103', '71 03 FE03 03');

    expect((await completeRun()).reason).toMatchObject({ code: 'negativeResult' });
  });

  it.each([null, ResponseCode.busy])(
    'keeps polling after the result response %p',
    async (response) => {
      const { completeRun, car } = await prepareProcedure('dpfRegeneration');
      car.getEcu('engine').forceResponse('3103', response, 2);

      expect((await completeRun()).state).toBe('succeeded');
    },
  );

  it('stays unfinished when the stop command is not confirmed', async () => {
    const { completeRun, car } = await prepareProcedure('dpfRegeneration');
    car.getEcu('engine').forceResponse('3102', null);

    const run = await completeRun({ stepActions: { regenerate: cancelMidRoutine } });

    expect(run).toMatchObject({ state: 'aborted', isStopConfirmed: false, isUnfinished: true });
  });

  it('can be stopped on the connection after a lost link', async () => {
    const fixture = await prepareProcedure('dpfRegeneration');
    const { binding, car, clock, database, transport, vehicle } = fixture;
    if (!isStoppable(binding)) throw new Error('binding is not stoppable');
    const run = await fixture.completeRun({
      stepActions: {
        regenerate: () => clock.startTimer(MID_ROUTINE_MS, () => transport.dropLink()),
      },
    });
    const connection = await fixture.connect();
    expect(car.state.isRegenerating).toBe(true);

    await clock.runUntilSettled(
      stopInterruptedRun(database, { connection, vehicle }, binding, run),
    );

    expect(car.state.isRegenerating).toBe(false);
    expect(await listUnfinishedRuns(database)).toEqual([]);
  });
});

describe('opening the parking brake', () => {
  it('sends nothing when "open" cannot be stored', async () => {
    const { completeRun, database, listCommands } = await prepareProcedure('parkingBrakeOpen');
    await database.executeScript(`CREATE TRIGGER fail_insert BEFORE INSERT ON open_parking_brakes
      BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);

    expect((await completeRun()).reason).toMatchObject({ code: 'storageFull' });
    expect(listCommands()).toEqual([]);
  });

  it.each([
    ['unanswered', null, true],
    ['refused', ResponseCode.conditionsNotCorrect, false],
  ])('with the request %s (%p) stores isBrakeOpen = %s', async (_, response, isOpen) => {
    const { completeRun, car, database, vehicle } = await prepareProcedure('parkingBrakeOpen');
    car.getEcu('brakes').forceResponse('3101', response);

    await completeRun();

    expect(await isBrakeOpen(database, vehicle.id)).toBe(isOpen);
  });

  it('keeps an open brake open when a second request is refused', async () => {
    const { completeRun, car, database, vehicle } = await prepareProcedure('parkingBrakeOpen');
    await completeRun();
    car.getEcu('brakes').isLockedByMaker = true;

    await completeRun();

    expect(await isBrakeOpen(database, vehicle.id)).toBe(true);
  });

  it('sends nothing when the user leaves the app between the tap and the request', async () => {
    const { completeRun, listCommands } = await prepareProcedure('parkingBrakeOpen');

    const run = await completeRun({ stepActions: { retractMotors: cycleAppState } });

    expect(run.reason).toMatchObject({ code: 'leftBeforeStart' });
    expect(listCommands()).toEqual([]);
  });

  it('sends nothing when the tap is minutes old', async () => {
    const { completeRun, clock, listCommands } = await prepareProcedure('parkingBrakeOpen');

    await completeRun({ stepActions: { retractMotors: () => clock.skipTime(RUN_TIMEOUT_MS) } });

    expect(listCommands()).toEqual([]);
  });

  it('sends nothing when the app is suspended while it stores the open brake', async () => {
    const { completeRun, clock, context, listCommands } =
      await prepareProcedure('parkingBrakeOpen');
    const { database } = context;
    const runStatement = database.runStatement.bind(database);
    jest.spyOn(database, 'runStatement').mockImplementation((sql, values) => {
      if (sql.includes('INTO open_parking_brakes')) clock.skipTime(RUN_TIMEOUT_MS);
      return runStatement(sql, values);
    });

    await completeRun();

    expect(listCommands()).toEqual([]);
  });

  it('allows leaving the app while it waits for the user', async () => {
    const { completeRun } = await prepareProcedure('parkingBrakeOpen');

    const run = await completeRun({ stepActions: { releaseBrake: cycleAppState } });

    expect(run.state).toBe('succeeded');
  });

  it('sends nothing on timeout', async () => {
    const { completeRun, car } = await prepareProcedure('parkingBrakeOpen');
    const { requestLog } = car.getEcu('brakes');
    car.getEcu('brakes').forceResponse('3103', '71 03 FE01 01');

    expect((await completeRun()).reason).toMatchObject({ code: 'timeout' });
    expect([...new Set(requestLog)]).toEqual(['1003', '3101FE01', '3103FE01']);
    expect(requestLog.at(-1)).toBe('3103FE01');
  });

  it('sends the stop command that the user asks for', async () => {
    const { completeRun, listCommands } = await prepareProcedure('parkingBrakeOpen');

    await completeRun({ stepActions: { retractMotors: cancelMidRoutine } });

    expect(listCommands()).toEqual(['3101FE01', '3102FE01']);
  });
});

describe('closing the parking brake', () => {
  async function prepareOpenBrake() {
    const fixture = await prepareProcedure('parkingBrakeClose');
    await markBrakeOpen(fixture.database, fixture.vehicle.id);
    return fixture;
  }

  it('needs no Pro', async () => {
    const { completeRun, database, vehicle } = await prepareOpenBrake();

    await completeRun({ entitlement: { pro: false } });

    expect(await isBrakeOpen(database, vehicle.id)).toBe(false);
  });

  it('accepts a battery that is too low for opening', async () => {
    const { completeRun, car } = await prepareOpenBrake();
    car.setState({ fixedVoltage: 12.1 });

    expect((await completeRun()).state).toBe('succeeded');
  });

  it('needs the confirmation that the brakes are reassembled', async () => {
    const { completeRun } = await prepareOpenBrake();

    await expect(completeRun({ confirmations: [] })).rejects.toThrow('brakesReassembled');
  });

  it('leaves the brake open after a negative result', async () => {
    const { completeRun, car, database, vehicle } = await prepareOpenBrake();
    car.getEcu('brakes').forceResponse('3103', '71 03 FE02 03');

    await completeRun();

    expect(await isBrakeOpen(database, vehicle.id)).toBe(true);
  });
});
