import { createTaskQueue, type TaskQueue } from '../../taskQueue';
import type { VehicleConnection } from '../connection/vehicleConnection';

const queuesByConnection = new WeakMap<VehicleConnection, TaskQueue>();

/**
 * Runs the reads and writes of records one at a time. A read can open and close a diagnostic
 * session, which would otherwise end the session of another. `task` must not call this again.
 */
export function enqueueRecordAccess<Result>(
  connection: VehicleConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  const queue = queuesByConnection.get(connection) ?? createTaskQueue();
  queuesByConnection.set(connection, queue);
  return queue.enqueueTask(task);
}
