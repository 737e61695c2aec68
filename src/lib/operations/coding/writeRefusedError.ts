/** Each code is also an entry of the `errors` messages. */
export type WriteRefusalCode =
  | 'adapterNotGenuine'
  | 'otherCar'
  | 'carUnconfirmed'
  | 'readyUnconfirmed'
  | 'ignitionOff'
  | 'engineRunning'
  | 'vehicleMoving'
  | 'vehicleStateUnreadable'
  | 'lowBattery'
  | 'voltageUnreadable'
  | 'unknownModuleVersion'
  | 'moduleChanged'
  | 'unstableRecord'
  | 'unknownCurrentValue'
  | 'unfinishedWrite'
  | 'bonnetClosed'
  | 'loginRejected'
  | 'noWorkshopCode';

/** A rule of the app, or the module, stopped a write before the record changed. */
export class WriteRefusedError extends Error {
  readonly code: WriteRefusalCode;

  constructor(code: WriteRefusalCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
