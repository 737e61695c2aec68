import { isBrakeOpen, markBrakeClosed, markBrakeOpen } from '../../../db/openParkingBrakes';
import { assertGenuineAdapter } from '../../coding/writePreconditions';
import type { ActiveRun } from '../activeRun';
import { assertChecksPassed, evaluatePreconditions } from '../preconditions';
import { createOutcomeError, getRunReason, isCancellation } from '../procedureError';
import { readBasicState } from '../readProcedureState';
import {
  isRefusal,
  openSession,
  readRoutineStatus,
  sendRoutineRequest,
  stopRoutine,
  type RoutineBinding,
} from '../routineRequests';
import { RUN_TIMEOUT_MS } from '../runControl';

const POLL_INTERVAL_MS = 500;

async function assertMonitoredPreconditions(activeRun: ActiveRun): Promise<void> {
  const { flow, request } = activeRun;
  if (!flow.monitoredPreconditions) return;
  const facts = { ...(await readBasicState(request)), flow };
  const monitoredChecks = evaluatePreconditions(flow.monitoredPreconditions, facts);
  activeRun.updateProgress({ monitoredChecks });
  assertChecksPassed(monitoredChecks);
}

async function waitForRoutineResult(activeRun: ActiveRun, binding: RoutineBinding): Promise<void> {
  const { driver, clock } = activeRun.request.connection;
  const { running, succeeded } = binding.statusCodes;
  const deadlineMs = clock.getMonotonicTimeMs() + RUN_TIMEOUT_MS;
  do {
    await activeRun.readCurrentValues();
    await assertMonitoredPreconditions(activeRun);
    await activeRun.control.waitForInterval(POLL_INTERVAL_MS);
    const status = await readRoutineStatus(driver, binding);
    if (status === succeeded) return;
    if (status !== null && status !== running) throw createOutcomeError('negativeResult');
  } while (clock.getMonotonicTimeMs() < deadlineMs);
  throw createOutcomeError('timeout');
}

/** A parking brake is stopped only on the user's request, since hands may be near the calipers. */
async function stopAfterError(
  activeRun: ActiveRun,
  binding: RoutineBinding,
  error: unknown,
): Promise<void> {
  if (activeRun.flow.brakeAction && !isCancellation(getRunReason(error))) return;
  const isStopConfirmed = await stopRoutine(activeRun.request.connection.driver, binding).then(
    () => true,
    () => false,
  );
  activeRun.updateRun({ isStopConfirmed });
}

/**
 * Sends the start request once. An unanswered one fails the run, because a result read after it
 * could be that of an earlier run. The brake then stays marked as open.
 */
async function startRoutine(activeRun: ActiveRun, binding: RoutineBinding): Promise<void> {
  const { database } = activeRun.context;
  const { connection, vehicle } = activeRun.request;
  const opensClosedBrake =
    activeRun.flow.brakeAction === 'open' && !(await isBrakeOpen(database, vehicle.id));
  await openSession(connection.driver, binding);
  // Stored before the request, so that an app exit cannot hide an open brake.
  if (opensClosedBrake) await markBrakeOpen(database, vehicle.id);
  let isRequestSent = false;
  try {
    activeRun.control.assertRequestIsCurrent();
    isRequestSent = true;
    await sendRoutineRequest(connection.driver, binding, 'start');
  } catch (error) {
    const mayHaveStarted = isRequestSent && !isRefusal(error);
    if (mayHaveStarted) {
      await stopAfterError(activeRun, binding, error);
    } else if (opensClosedBrake) {
      await markBrakeClosed(database, vehicle.id);
    }
    throw error;
  }
}

export async function runRoutine(activeRun: ActiveRun, binding: RoutineBinding): Promise<void> {
  const { flow, context, request } = activeRun;
  await assertGenuineAdapter(request);
  await startRoutine(activeRun, binding);
  try {
    await waitForRoutineResult(activeRun, binding);
  } catch (error) {
    await stopAfterError(activeRun, binding, error);
    throw error;
  }
  if (flow.brakeAction === 'close') await markBrakeClosed(context.database, request.vehicle.id);
  if (flow.steps.includes('verify')) activeRun.startStep('verify');
  // The routine's result has decided the run, so a link failure here only leaves older readings.
  await activeRun.readCurrentValues().catch(() => undefined);
}
