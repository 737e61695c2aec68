import type { ProcedureBinding } from '../../../catalog/procedures/procedureBinding';
import type { ActiveRun } from '../activeRun';
import { createOutcomeError } from '../procedureError';
import { isCounterReset, listResettableCounters } from '../readings';

/** A module needs some seconds to start after the ignition cycle and to store the reset. */
const VERIFICATION_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 1000;

/** Waits for the user to reset the counters in the car, and then reads them. */
export async function verifyManualReset(
  activeRun: ActiveRun,
  { resetScope }: ProcedureBinding<'manualReset'>,
): Promise<void> {
  const { control, flow } = activeRun;
  const counters = listResettableCounters(activeRun.progress.run.readingsBefore, flow.quantities);
  await activeRun.waitForUser('manualReset');

  activeRun.startStep('verify');
  const deadlineMs = control.getForegroundTimeMs() + VERIFICATION_TIMEOUT_MS;
  let wasReset = false;
  // A reset that is first seen at the deadline still gets its second sample.
  while (wasReset || control.getForegroundTimeMs() < deadlineMs) {
    const readings = await activeRun.readCurrentValues();
    const resetCount = counters.filter((counter) => isCounterReset(readings, counter)).length;
    const isReset = resetCount > 0 && (resetScope === 'any' || resetCount === counters.length);
    // A second sample must agree, because a module that is starting can report default values.
    if (isReset && wasReset) return;
    wasReset = isReset;
    await control.waitForInterval(POLL_INTERVAL_MS);
  }
  const { readingsAfter } = activeRun.progress.run;
  const areCountersRead = counters.every((counter) => counter in readingsAfter);
  throw createOutcomeError(areCountersRead ? 'notReset' : 'unverified');
}
