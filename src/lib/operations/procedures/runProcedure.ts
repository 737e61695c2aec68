import type { BindingKind, ProcedureBinding } from '../../catalog/procedures/procedureBinding';
import {
  saveProcedureRun,
  type ProcedureRun,
  type RunReason,
  type RunState,
} from '../../db/procedureRuns';
import { LinkError } from '../../protocol/errors';
import type { OperationContext } from '../operationContext';
import { ActiveRun } from './activeRun';
import { inspectBrakes } from './executors/inspectBrakes';
import { monitorDrive } from './executors/monitorDrive';
import { readSensors } from './executors/readSensors';
import { runRoutine } from './executors/runRoutine';
import { verifyManualReset } from './executors/verifyManualReset';
import { writeBattery, writeCounters, writeSensorIds } from './executors/writeRecords';
import { getRunReason, isCancellation, wasRunInterrupted } from './procedureError';
import { authorizeRun, type RunRequest } from './runRequest';

/** An executor resolves when the car has shown the procedure to be complete, and rejects otherwise. */
const PROCEDURE_EXECUTORS: {
  [Kind in BindingKind]: (activeRun: ActiveRun, binding: ProcedureBinding<Kind>) => Promise<void>;
} = {
  routine: runRoutine,
  counterWrite: writeCounters,
  batteryWrite: writeBattery,
  sensorIdWrite: writeSensorIds,
  sensorRead: readSensors,
  manualReset: verifyManualReset,
  regenerationDrive: monitorDrive,
  brakeInspection: inspectBrakes,
};

async function performSteps<Kind extends BindingKind>(
  activeRun: ActiveRun,
  binding: ProcedureBinding<Kind>,
): Promise<void> {
  const { preparationStep, steps } = activeRun.flow;
  activeRun.startStep('checks');
  await activeRun.assertPreconditions();
  await activeRun.saveRun({ state: 'running' });
  if (preparationStep) {
    await activeRun.waitForUser(preparationStep);
    // The wait has no time limit, so the car's state may have changed.
    await activeRun.assertPreconditions();
  }
  activeRun.startStep(steps[0]);
  await PROCEDURE_EXECUTORS[binding.kind](activeRun, binding);
}

function getFinalState(reason: RunReason | null): RunState {
  if (!reason) return 'succeeded';
  return isCancellation(reason) ? 'aborted' : 'failed';
}

async function finishRun(activeRun: ActiveRun, reason: RunReason | null): Promise<ProcedureRun> {
  const { run, startTimeMs } = activeRun.progress;
  const durationMs = activeRun.context.clock.getMonotonicTimeMs() - startTimeMs;
  await activeRun.saveRun({
    state: getFinalState(reason),
    reason,
    endedAt: run.startedAt + Math.round(durationMs),
    isUnfinished: wasRunInterrupted({ ...run, reason }),
  });
  return activeRun.progress.run;
}

/**
 * Runs one procedure under the connection's lock, and resolves to the stored run in its final
 * state. Rejects only when no run may start or the run cannot be stored.
 */
export async function runProcedure(
  context: OperationContext,
  request: RunRequest,
): Promise<ProcedureRun> {
  const { connection, control } = request;
  const binding = authorizeRun(request);
  return connection.runExclusive('procedure', async () => {
    const activeRun = new ActiveRun(context, request, binding);
    await saveProcedureRun(context.database, activeRun.progress.run);
    const removeListener = connection.addStateListener(({ status }) => {
      if (status === 'connected') return;
      control.interruptRun(new LinkError('connectionLost', `connection status is "${status}"`));
    });
    const reason = await performSteps(activeRun, binding).then(() => null, getRunReason);
    removeListener();
    return finishRun(activeRun, reason);
  });
}
