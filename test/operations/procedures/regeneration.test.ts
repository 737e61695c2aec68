import { markBrakeOpen } from '@/lib/db/openParkingBrakes';
import { getRunDurationMs, type Readings } from '@/lib/db/procedureRuns';
import { isRegenerationComplete } from '@/lib/operations/procedures/regenerationProgress';
import { RUN_TIMEOUT_MS } from '@/lib/operations/procedures/runControl';

import { PERSISTENT_P0420 } from '../../simulator/cars/obdData';
import type { CarState } from '../../simulator/carState';
import { startRoadDrive } from '../../simulator/userActions';
import { prepareProcedure } from '../../support/procedureFixture';

const REGENERATION_STATUS_PID = 0x8b;
const SOOT_LIMIT_DID = 0x1abb;
const FORTY_GRAMS_HEX = '0FA0';

describe.each(['dpfRegeneration', 'dpfRegenerationDrive'] as const)('%s', (procedure) => {
  it.each<[string, Partial<CarState>]>([
    ['engineRunning', { isEngineRunning: false }],
    ['parked', { speedKmh: 50 }],
    ['engineWarm', { coolantTemperatureC: 40 }],
    ['fuelLevel', { fuelLevelPercent: 15 }],
    ['sootBelowLimit', { sootMassGrams: 40 }],
  ])('fails %s in the state %j', async (id, carState) => {
    const { completeRun, car } = await prepareProcedure(procedure);
    car.getEcu('engine').dataIdentifiers.set(SOOT_LIMIT_DID, FORTY_GRAMS_HEX);
    car.setState(carState);

    expect((await completeRun()).reason).toMatchObject({ check: { id, status: 'failed' } });
  });

  it('is blocked by the engine lamp', async () => {
    const { completeRun, car } = await prepareProcedure(procedure);
    car.getEcu('engine').faults = [PERSISTENT_P0420];

    expect((await completeRun()).reason).toMatchObject({ check: { id: 'noBlockingFault' } });
  });

  it('is blocked by an open parking brake', async () => {
    const { completeRun, database, vehicle } = await prepareProcedure(procedure);
    await markBrakeOpen(database, vehicle.id);

    expect((await completeRun()).reason).toMatchObject({ check: { id: 'brakeClosed' } });
  });
});

describe('the preconditions of a regeneration', () => {
  it('compares the larger soot mass with the limit', async () => {
    const { completeRun, car } = await prepareProcedure('dpfRegenerationDrive');
    car.getEcu('engine').dataIdentifiers.set(SOOT_LIMIT_DID, FORTY_GRAMS_HEX);
    car.getEcu('engine').dataIdentifiers.set(0x114e, '1194');

    expect((await completeRun()).reason).toMatchObject({ check: { measurement: { value: 45 } } });
  });

  it('applies the limit when its first response is lost', async () => {
    const { completeRun, car } = await prepareProcedure('dpfRegenerationDrive');
    car.setState({ sootMassGrams: 44 });
    car.getEcu('engine').dataIdentifiers.set(SOOT_LIMIT_DID, FORTY_GRAMS_HEX);
    car.getEcu('engine').forceResponse('221ABB', null, 1);
    const planDrive = jest.fn();

    await completeRun({ stepActions: { planDrive } });

    expect(planDrive).not.toHaveBeenCalled();
  });

  it('assumes no limit for an engine that reports none', async () => {
    const { completeRun, car } = await prepareProcedure('dpfRegenerationDrive');
    car.setState({ sootMassGrams: 44 });

    expect((await completeRun()).state).toBe('succeeded');
  });

  it('takes the engine type from the car', async () => {
    const { completeRun, car } = await prepareProcedure('dpfRegenerationDrive');
    car.getEcu('engine').pids.set(0x01, '00 07 65 00');

    expect((await completeRun()).reason).toMatchObject({ check: { id: 'diesel' } });
  });

  it('accepts the confirmation where the car reports no fuel level', async () => {
    const { completeRun, car } = await prepareProcedure('dpfRegenerationDrive');
    car.getEcu('engine').pids.delete(0x2f);

    expect((await completeRun()).state).toBe('succeeded');
  });

  it('is blocked by BMW fault 480A that OBD-II also reports', async () => {
    const { completeRun, car } = await prepareProcedure('dpfRegenerationDrive', { car: 'bmwE90' });
    car.getEcu('engine').faults = [
      { obd: { code: 'P2002' }, maker: { code: '480A', status: 0x61 } },
    ];

    expect((await completeRun()).reason).toMatchObject({ check: { id: 'noBlockingFault' } });
  });

  it.each([
    [0x61, 'failed'],
    [0x21, 'succeeded'],
  ])('with BMW fault 480A in status %d ends as %s', async (status, expectedState) => {
    const { completeRun, car } = await prepareProcedure('dpfRegenerationDrive', { car: 'bmwE90' });
    car.getEcu('engine').faults = [{ maker: { code: '480A', status } }];

    expect((await completeRun()).state).toBe(expectedState);
  });
});

describe('the guided drive', () => {
  it('stores the soot before and after', async () => {
    const { completeRun } = await prepareProcedure('dpfRegenerationDrive');

    expect(await completeRun()).toMatchObject({
      readingsBefore: { sootMass: 20.49 },
      readingsAfter: { sootMass: 4.09, distanceSinceRegeneration: 0 },
    });
  });

  it('times out after ten minutes without progress', async () => {
    const { completeRun } = await prepareProcedure('dpfRegenerationDrive');

    const run = await completeRun({
      stepActions: { drive: (car) => car.setState({ speedKmh: 80 }) },
    });

    expect(run.reason).toMatchObject({ code: 'noProgress' });
    expect((getRunDurationMs(run) ?? 0) / RUN_TIMEOUT_MS).toBeCloseTo(1, 1);
  });

  it('continues beyond ten minutes while the soot falls', async () => {
    const { completeRun, car, clock } = await prepareProcedure('dpfRegenerationDrive');
    clock.startTimer(0.8 * RUN_TIMEOUT_MS, () => car.setState({ sootMassGrams: 18 }));
    clock.startTimer(1.5 * RUN_TIMEOUT_MS, () => startRoadDrive(car));

    expect((await completeRun({ stepActions: { drive: undefined } })).state).toBe('succeeded');
  });

  it('does not succeed on the status bit when a stop cut the regeneration short', async () => {
    const { completeRun, car, clock } = await prepareProcedure('dpfRegenerationDrive', {
      car: 'bmwG31',
    });
    const setDriveState = (speedKmh: number, statusHex: string) => {
      car.setState({ speedKmh });
      car.getEcu('engine').pids.set(REGENERATION_STATUS_PID, `01 ${statusHex} 00 0000 0000`);
    };
    setDriveState(0, '00');
    clock.startTimer(60_000, () => setDriveState(80, '01'));
    clock.startTimer(70_000, () => setDriveState(0, '00'));
    clock.startTimer(80_000, () => setDriveState(80, '00'));

    const run = await completeRun({ stepActions: { drive: undefined } });

    expect(run.reason).toMatchObject({ code: 'noProgress' });
  });

  it('sends nothing in the background', async () => {
    const { startRun, clock, transport } = await prepareProcedure('dpfRegenerationDrive');
    void startRun({ stepActions: { drive: (_, control) => control.setInBackground(true) } });
    await clock.advanceTime(30_000);
    const commandCount = transport.commandLog.length;

    await clock.advanceTime(RUN_TIMEOUT_MS);

    expect(transport.commandLog).toHaveLength(commandCount);
  });

  it('does not time out in the background', async () => {
    const { completeRun, clock } = await prepareProcedure('dpfRegenerationDrive');

    const run = await completeRun({
      stepActions: {
        drive(car, control) {
          control.setInBackground(true);
          clock.startTimer(3 * RUN_TIMEOUT_MS, () => control.setInBackground(false));
          clock.startTimer(3.1 * RUN_TIMEOUT_MS, () => startRoadDrive(car));
        },
      },
    });

    expect(run.state).toBe('succeeded');
  });
});

describe('isRegenerationComplete', () => {
  const LOADED_FILTER_READINGS = { sootMass: 24, distanceSinceRegeneration: 400 };

  it.each<[Readings, Readings, boolean]>([
    [LOADED_FILTER_READINGS, { sootMass: 6, distanceSinceRegeneration: 0.2 }, true],
    [LOADED_FILTER_READINGS, { sootMass: 6, distanceSinceRegeneration: 420 }, false],
    [LOADED_FILTER_READINGS, { sootMass: 24, distanceSinceRegeneration: 0 }, false],
    [LOADED_FILTER_READINGS, {}, false],
    [{ regenerationTrigger: 100 }, { regenerationTrigger: 5 }, true],
    [{ regenerationTrigger: 100 }, { regenerationTrigger: 90 }, false],
    [{ regenerationTrigger: 0 }, { regenerationTrigger: 0 }, false],
    [{ sootMass: 24, regenerationActive: 0 }, { sootMass: 6, regenerationActive: 1 }, false],
    [{ regenerationActive: 0 }, { regenerationActive: 0, vehicleSpeed: 80 }, true],
    [{ regenerationActive: 0 }, { regenerationActive: 0, vehicleSpeed: 0 }, false],
  ])('from %j to %j is %s', (before, current, isComplete) => {
    expect(isRegenerationComplete(before, current, true)).toBe(isComplete);
  });

  it('needs to have seen the status bit set where that is the only signal', () => {
    const readings = { regenerationActive: 0, vehicleSpeed: 80 };

    expect(isRegenerationComplete(readings, readings, false)).toBe(false);
  });
});
