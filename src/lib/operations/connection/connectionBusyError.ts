import type { ExclusiveActivity } from './vehicleConnection';

export class ConnectionBusyError extends Error {
  readonly code = 'connectionBusy';

  constructor(activity: ExclusiveActivity) {
    super(`The connection lock is held by activity "${activity}"`);
  }
}
