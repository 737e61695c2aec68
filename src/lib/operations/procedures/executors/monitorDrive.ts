import type { ActiveRun } from '../activeRun';
import { createOutcomeError } from '../procedureError';
import { getRemovedShare, isRegenerationComplete } from '../regenerationProgress';
import { RUN_TIMEOUT_MS } from '../runControl';

const POLL_INTERVAL_MS = 1000;

/** Follows a regeneration that the engine starts by itself. It only reads, and needs no input. */
export async function monitorDrive(activeRun: ActiveRun): Promise<void> {
  const { control } = activeRun;
  const before = activeRun.progress.run.readingsBefore;
  let progressTimeMs = control.getForegroundTimeMs();
  let maxRemovedShare = 0;
  let wasActive = false;

  while (control.getForegroundTimeMs() - progressTimeMs < RUN_TIMEOUT_MS) {
    await control.waitForForeground();
    const readings = await activeRun.readCurrentValues();
    if (isRegenerationComplete(before, readings, wasActive)) {
      // A second sample must agree, because the link to the adapter has no checksum.
      if (activeRun.progress.stepId === 'verify') return;
      activeRun.startStep('verify');
    } else {
      activeRun.startStep('drive');
    }

    const removedShare = getRemovedShare(before, readings);
    const isActive = readings.regenerationActive === 1;
    // Without a soot mass, the status bit is the only sign of progress until the end.
    const isActivityProgress = isActive && (!wasActive || !('sootMass' in before));
    if (removedShare > maxRemovedShare || isActivityProgress) {
      progressTimeMs = control.getForegroundTimeMs();
    }
    maxRemovedShare = Math.max(maxRemovedShare, removedShare);
    // A regeneration that a stop has cut short does not count as complete when the car drives on.
    wasActive = isActive || (wasActive && readings.vehicleSpeed !== 0);
    await control.waitForInterval(POLL_INTERVAL_MS);
  }
  throw createOutcomeError('noProgress');
}
