import type { ProcedureBinding } from '../../../catalog/procedures/procedureBinding';
import type { StepId } from '../../../catalog/procedures/procedureFlows';
import type { InspectionFinding, Readings } from '../../../db/procedureRuns';
import { decodeZeroPoints } from '../../../protocol/maker/toyotaZeroPoints';
import { createModuleChannel, type ModuleChannel } from '../../diagnostics/moduleChannel';
import type { ActiveRun } from '../activeRun';
import { createOutcomeError } from '../procedureError';
import { readOptionalRecord, readStatusBits } from '../readProcedureState';

const POLL_INTERVAL_MS = 250;
const MAX_MISSED_SAMPLE_COUNT = 8;

// These thresholds show that a sensor responds. They are not the manufacturer's tolerances.
const MIN_STEERING_ANGLE_DEGREES = 45;
const MIN_WHEEL_SPEED_KMH = 10;
const MIN_SLOWEST_WHEEL_RATIO = 0.6;
const WHEEL_SAMPLE_COUNT = 3;

type InspectionBinding = ProcedureBinding<'brakeInspection'>;
type InspectionResult = InspectionFinding['result'];

/** A check in which the user operates a control while its sensor is sampled. */
interface SensorCheck<Sample> {
  id: InspectionFinding['id'] & StepId;
  readSample: () => Promise<Sample | null>;
  /** Returns null until `samples` decide the check. */
  evaluateSamples: (samples: readonly Sample[]) => InspectionResult | null;
}

function evaluateSwitch(states: readonly boolean[]): InspectionResult | null {
  return states.includes(true) && states.includes(false) ? 'passed' : null;
}

function evaluateSteering(angles: readonly number[]): InspectionResult | null {
  const hasTurnedBothWays =
    angles.some((angle) => angle >= MIN_STEERING_ANGLE_DEGREES) &&
    angles.some((angle) => angle <= -MIN_STEERING_ANGLE_DEGREES);
  return hasTurnedBothWays ? 'passed' : null;
}

function areWheelSpeedsConsistent(speeds: readonly number[]): boolean {
  return Math.min(...speeds) >= Math.max(...speeds) * MIN_SLOWEST_WHEEL_RATIO;
}

/** The last `WHEEL_SAMPLE_COUNT` samples in motion must all give the same result. */
function evaluateWheelSpeeds(samples: readonly number[][]): InspectionResult | null {
  const latestSamples = samples
    .filter((speeds) => Math.max(...speeds) >= MIN_WHEEL_SPEED_KMH)
    .slice(-WHEEL_SAMPLE_COUNT);
  if (latestSamples.length < WHEEL_SAMPLE_COUNT) return null;
  const consistentCount = latestSamples.filter(areWheelSpeedsConsistent).length;
  if (consistentCount === WHEEL_SAMPLE_COUNT) return 'passed';
  return consistentCount === 0 ? 'failed' : null;
}

function listWheelSpeeds(readings: Readings): number[] | null {
  const speeds = [
    readings.wheelSpeedFrontLeft,
    readings.wheelSpeedFrontRight,
    readings.wheelSpeedRearLeft,
    readings.wheelSpeedRearRight,
  ];
  return speeds.every((speed) => speed !== undefined) ? speeds : null;
}

function evaluateFaultFlag(isFaulty: boolean | null): InspectionResult {
  if (isFaulty === null) return 'notReported';
  return isFaulty ? 'failed' : 'passed';
}

/** Replaces an earlier finding of the same check. */
function setFinding(activeRun: ActiveRun, finding: InspectionFinding): void {
  const otherFindings = activeRun.progress.run.findings.filter(({ id }) => id !== finding.id);
  activeRun.updateRun({ findings: [...otherFindings, finding] });
}

/** The brake lamp is no fault while the parking brake is applied. Null when a state is unread. */
async function readLampFault(
  channel: ModuleChannel,
  { statusBits }: InspectionBinding,
): Promise<boolean | null> {
  const isBrakeLampOn = await readStatusBits(channel, statusBits.brakeLamp);
  const isParkingBrakeApplied = await readStatusBits(channel, statusBits.parkingBrake);
  if (isBrakeLampOn && isParkingBrakeApplied === false) return true;
  const isFaultLampOn = await readStatusBits(channel, statusBits.faultLamps);
  if (isFaultLampOn) return true;
  const isBrakeLampNormal = isBrakeLampOn === false || (isBrakeLampOn && isParkingBrakeApplied);
  return isBrakeLampNormal ? isFaultLampOn : null;
}

async function inspectAtRest(
  activeRun: ActiveRun,
  channel: ModuleChannel,
  binding: InspectionBinding,
): Promise<void> {
  const hasLampFault = await readLampFault(channel, binding);
  setFinding(activeRun, { id: 'lamps', result: evaluateFaultFlag(hasLampFault) });
  const hasOpenCircuit = await readStatusBits(channel, binding.statusBits.openCircuits);
  setFinding(activeRun, { id: 'openCircuits', result: evaluateFaultFlag(hasOpenCircuit) });
  // No source gives a tolerance for the zero points, so they are shown and not evaluated.
  const record = await readOptionalRecord(channel, {
    kind: 'kwp',
    localId: binding.zeroPointsLocalId,
  });
  activeRun.updateRun({ zeroPoints: record && decodeZeroPoints(record) });
}

/** Waits for the user, so it has no timeout. */
async function sampleUntilDecided<Sample>(
  { control }: ActiveRun,
  { id, readSample, evaluateSamples }: SensorCheck<Sample>,
): Promise<InspectionResult> {
  const samples: Sample[] = [];
  let missedSampleCount = 0;
  while (!control.isStepConfirmed(id)) {
    await control.waitForForeground();
    const sample = await readSample();
    missedSampleCount = sample === null ? missedSampleCount + 1 : 0;
    if (missedSampleCount === MAX_MISSED_SAMPLE_COUNT) return 'notReported';
    if (sample !== null) samples.push(sample);
    const result = evaluateSamples(samples);
    if (result) return result;
    await control.waitForInterval(POLL_INTERVAL_MS);
  }
  return 'skipped';
}

async function runSensorCheck<Sample>(
  activeRun: ActiveRun,
  check: SensorCheck<Sample>,
): Promise<void> {
  activeRun.startStep(check.id, 'skip');
  setFinding(activeRun, { id: check.id, result: await sampleUntilDecided(activeRun, check) });
}

/** Succeeds only when the car has shown every check to pass. */
export async function inspectBrakes(
  activeRun: ActiveRun,
  binding: InspectionBinding,
): Promise<void> {
  const channel = createModuleChannel(activeRun.request, binding.address);
  await inspectAtRest(activeRun, channel, binding);
  await runSensorCheck(activeRun, {
    id: 'brakePedal',
    readSample: () => readStatusBits(channel, binding.statusBits.pedal),
    evaluateSamples: evaluateSwitch,
  });
  await runSensorCheck(activeRun, {
    id: 'parkingBrakeSwitch',
    readSample: () => readStatusBits(channel, binding.statusBits.parkingBrake),
    evaluateSamples: evaluateSwitch,
  });
  await runSensorCheck(activeRun, {
    id: 'steeringAngle',
    readSample: async () => (await activeRun.readCurrentValues()).steeringAngle ?? null,
    evaluateSamples: evaluateSteering,
  });
  await runSensorCheck(activeRun, {
    id: 'wheelSpeeds',
    readSample: async () => listWheelSpeeds(await activeRun.readCurrentValues()),
    evaluateSamples: evaluateWheelSpeeds,
  });
  // Some faults light a lamp only once the wheels turn or the parking brake is released.
  if (await readLampFault(channel, binding)) {
    setFinding(activeRun, { id: 'lamps', result: 'failed' });
  }

  const results = activeRun.progress.run.findings.map(({ result }) => result);
  if (results.includes('failed')) throw createOutcomeError('inspectionFault');
  if (results.some((result) => result !== 'passed')) {
    throw createOutcomeError('inspectionIncomplete');
  }
}
