import type { ActiveRun } from '../activeRun';
import { createOutcomeError } from '../procedureError';
import { getRemovedSootFraction, isRegenerationComplete } from '../regenerationProgress';
import { RUN_TIMEOUT_MS } from '../runControl';

const POLL_INTERVAL_MS = 1000;

/** Monitors a regeneration that the engine starts by itself. It only reads, and needs no input. */
export async function monitorDrive(activeRun: ActiveRun): Promise<void> {
  const { control } = activeRun;
  const { readingsBefore } = activeRun.progress.run;
  let lastProgressTimeMs = control.getForegroundTimeMs();
  let maxRemovedFraction = 0;
  let wasRegenerating = false;

  while (control.getForegroundTimeMs() - lastProgressTimeMs < RUN_TIMEOUT_MS) {
    await control.waitForForeground();
    const readings = await activeRun.readCurrentValues();
    activeRun.updateProgress({ isCarUnresponsive: Object.keys(readings).length === 0 });
    if (isRegenerationComplete(readingsBefore, readings, wasRegenerating)) {
      // A second sample must agree, because the link to the adapter has no checksum.
      if (activeRun.progress.stepId === 'verify') return;
      activeRun.startStep('verify');
    } else {
      activeRun.startStep('drive');
    }

    const removedFraction = getRemovedSootFraction(readingsBefore, readings);
    const isRegenerating = readings.regenerationActive === 1;
    // Without a soot mass, the status bit is the only sign of progress until the end.
    const showsProgressByStatus =
      isRegenerating && (!wasRegenerating || !('sootMass' in readingsBefore));
    if (removedFraction > maxRemovedFraction || showsProgressByStatus) {
      lastProgressTimeMs = control.getForegroundTimeMs();
    }
    maxRemovedFraction = Math.max(maxRemovedFraction, removedFraction);
    // A regeneration that a stop has cut short does not count as complete when the car drives on.
    wasRegenerating = isRegenerating || (wasRegenerating && readings.vehicleSpeed !== 0);
    await control.waitForInterval(POLL_INTERVAL_MS);
  }
  throw createOutcomeError('noProgress');
}
