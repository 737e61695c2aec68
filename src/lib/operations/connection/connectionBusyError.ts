import type { ExclusiveActivity } from './vehicleConnection';

export class ConnectionBusyError extends Error {
  readonly code = 'connectionBusy';
  readonly activity: ExclusiveActivity;

  constructor(activity: ExclusiveActivity) {
    super(`The connection lock is held by activity "${activity}"`);
    this.activity = activity;
  }
}
