import { driveSlowly, performManualReset } from '../../simulator/userActions';
import { prepareProcedure } from '../../support/procedureFixture';

describe.each(['oilServiceReset', 'cbsReset', 'maintenanceReset', 'batteryMonitorReset'] as const)(
  '%s',
  (procedure) => {
    it('fails when the user confirms without resetting', async () => {
      const { completeRun } = await prepareProcedure(procedure);

      const run = await completeRun({ stepActions: { manualReset: undefined } });

      expect(run).toMatchObject({ state: 'failed', reason: { code: 'notReset' } });
    });

    it('does not succeed on a counter that was already reset', async () => {
      const { completeRun, car } = await prepareProcedure(procedure);
      performManualReset(car);

      expect((await completeRun()).state).toBe('failed');
    });
  },
);

describe('a manual reset', () => {
  it('does not start when the counters are unreadable', async () => {
    const { completeRun, car } = await prepareProcedure('oilServiceReset');
    car.getEcu('cluster').isSilent = true;

    expect((await completeRun()).reason).toMatchObject({
      check: { id: 'counterNotReset', status: 'unknown' },
    });
  });

  it('fails when only one of two counters is zero', async () => {
    const { completeRun } = await prepareProcedure('oilServiceReset');

    const run = await completeRun({
      stepActions: {
        manualReset: (car) => car.getEcu('cluster').dataIdentifiers.set(0x2244, '0000'),
      },
    });

    expect(run.reason).toMatchObject({ code: 'notReset' });
  });

  it('does not succeed on a single reading of zero', async () => {
    const { completeRun } = await prepareProcedure('batteryMonitorReset');

    const run = await completeRun({
      stepActions: {
        manualReset: (car) => car.getEcu('body').forceResponse('224027', '6240270000', 1),
      },
    });

    expect(run.reason).toMatchObject({ code: 'notReset' });
  });

  it('waits for the cluster after the ignition cycle', async () => {
    const { completeRun, clock } = await prepareProcedure('oilServiceReset');

    const run = await completeRun({
      stepActions: {
        verify(car) {
          car.setState({ isIgnitionOn: false });
          clock.startTimer(5000, () => car.setState({ isIgnitionOn: true }));
        },
      },
    });

    expect(run.state).toBe('succeeded');
  });
});

describe('the brake inspection', () => {
  it.each([
    ['lamps', 0x3d, '80'],
    ['openCircuits', 0xbe, '40 00 00 00'],
    ['wheelSpeeds', 0x03, '0F 0F 00 0F'],
  ])('fails %s when record %d is %s', async (id, localId, hex) => {
    const { completeRun, car } = await prepareProcedure('brakeInspection');
    car.getEcu('brakes').localIdentifiers.set(localId, hex);

    const run = await completeRun();

    expect(run.reason).toMatchObject({ code: 'inspectionFault' });
    expect(run.findings.filter(({ result }) => result !== 'passed')).toEqual([
      { id, result: 'failed' },
    ]);
  });

  it.each([
    ['40', 'passed'],
    ['00', 'failed'],
  ])(
    'with the brake lamp on and the switches at %s rates the lamps %s',
    async (switches, result) => {
      const { completeRun, car } = await prepareProcedure('brakeInspection');
      car.getEcu('brakes').localIdentifiers.set(0x3d, '40');
      car.getEcu('brakes').localIdentifiers.set(0x1f, switches);

      expect((await completeRun()).findings).toContainEqual({ id: 'lamps', result });
    },
  );

  it('does not pass a brake lamp while the parking brake state is unread', async () => {
    const { completeRun, car } = await prepareProcedure('brakeInspection');
    car.getEcu('brakes').localIdentifiers.set(0x3d, '40');
    car.getEcu('brakes').forceResponse('211F', 0x12, 1);

    expect((await completeRun()).findings).toContainEqual({ id: 'lamps', result: 'notReported' });
  });

  it('fails when the ABS lamp lights during the drive', async () => {
    const { completeRun } = await prepareProcedure('brakeInspection');

    const run = await completeRun({
      stepActions: {
        wheelSpeeds(car) {
          driveSlowly(car);
          car.getEcu('brakes').localIdentifiers.set(0x3d, '80');
        },
      },
    });

    expect(run.reason).toMatchObject({ code: 'inspectionFault' });
  });

  it('does not succeed with a skipped check', async () => {
    const { completeRun } = await prepareProcedure('brakeInspection');

    const run = await completeRun({
      stepActions: { wheelSpeeds: (_, control) => control.confirmStep('wheelSpeeds') },
    });

    expect(run).toMatchObject({ state: 'failed', reason: { code: 'inspectionIncomplete' } });
  });

  it.each([
    ['01 FE 7F', { accelerationsG: [0.02, -0.04], yawRateDegreesPerSecond: -1 }],
    ['00 00 80 00 00 00', null],
  ])('reads the zero points %s as %j', async (hex, expectedZeroPoints) => {
    const { completeRun, car } = await prepareProcedure('brakeInspection');
    car.getEcu('brakes').localIdentifiers.set(0x46, hex);

    expect((await completeRun()).zeroPoints).toEqual(expectedZeroPoints);
  });
});
