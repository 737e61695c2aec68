import type { ProcedureBinding } from '../../catalog/procedures/procedureBinding';
import { PROCEDURE_FLOWS } from '../../catalog/procedures/procedureFlows';
import type { Database } from '../../db/database';
import {
  isRunActive,
  listUnfinishedRuns,
  saveProcedureRun,
  type ProcedureRun,
} from '../../db/procedureRuns';
import { assertSameCar } from '../coding/writePreconditions';
import type { ConnectedVehicle } from '../connection/connectedCar';
import { stopRoutine } from './routineRequests';

/** Fails each run that an app exit left active. `activeRunId` is the run of this app process. */
export async function failAbandonedRuns(database: Database, activeRunId?: string): Promise<void> {
  for (const run of await listUnfinishedRuns(database)) {
    if (!isRunActive(run) || run.id === activeRunId) continue;
    const reason = { kind: 'outcome', code: 'appClosed' } as const;
    await saveProcedureRun(database, { ...run, state: 'failed', reason });
  }
}

/** Records that the user has seen what to do about the interrupted `run`. */
export function acknowledgeRun(database: Database, run: ProcedureRun): Promise<void> {
  return saveProcedureRun(database, { ...run, isUnfinished: false });
}

/** Whether an interrupted run of `binding` can still be going on in the car, and should be stopped. */
export function isStoppable(
  binding: ProcedureBinding | null,
): binding is ProcedureBinding<'routine'> {
  return binding?.kind === 'routine' && !PROCEDURE_FLOWS[binding.procedure].brakeAction;
}

/** Sends the stop command for the interrupted `run`. It needs neither Pro nor a network. */
export async function stopInterruptedRun(
  database: Database,
  car: ConnectedVehicle,
  binding: ProcedureBinding<'routine'>,
  run: ProcedureRun,
): Promise<void> {
  const { connection } = car;
  assertSameCar(car);
  await connection.runExclusive('procedure', () => stopRoutine(connection.driver, binding));
  await acknowledgeRun(database, { ...run, isStopConfirmed: true });
}
