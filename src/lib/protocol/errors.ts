import { formatHexNumber } from './hex';

/** Selects the message and next step that the user sees, and is printed by the `obd` command. */
export type LinkErrorCode =
  | 'permissionDenied'
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'locationOff'
  | 'connectionFailed'
  | 'connectionLost'
  | 'handshakeFailed'
  | 'ignitionOff'
  | 'adapterTimeout'
  | 'adapterReset'
  | 'adapterUnsupported'
  | 'busError'
  | 'noResponse'
  | 'negativeResponse'
  | 'malformedResponse';

/** Base class of every failure between the phone and a module of the car. */
export class LinkError extends Error {
  readonly code: LinkErrorCode;

  constructor(code: LinkErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** The module refused a request with `7F <serviceId> <responseCode>`. */
export class NegativeResponseError extends LinkError {
  readonly responseCode: number;

  constructor(serviceId: number, responseCode: number) {
    super(
      'negativeResponse',
      `Service ${formatHexNumber(serviceId)} was refused with NRC ${formatHexNumber(responseCode)}`,
    );
    this.responseCode = responseCode;
  }
}

/** A response arrived, but it is truncated, corrupt or has an unexpected layout. */
export class MalformedResponseError extends LinkError {
  constructor(message: string) {
    super('malformedResponse', message);
  }
}

/** The adapter sent the request and the module did not answer it. */
export class NoResponseError extends LinkError {
  constructor(message: string) {
    super('noResponse', message);
  }
}

export function hasErrorCode(error: unknown, codes: readonly LinkErrorCode[]): boolean {
  return error instanceof LinkError && codes.includes(error.code);
}

export function hasResponseCode(error: unknown, responseCode: number): boolean {
  return error instanceof NegativeResponseError && error.responseCode === responseCode;
}

/** Whether `error` concerns one request only, so that the link is usable for the next request. */
export function isModuleError(
  error: unknown,
): error is NegativeResponseError | MalformedResponseError | NoResponseError {
  return (
    error instanceof NegativeResponseError ||
    error instanceof MalformedResponseError ||
    error instanceof NoResponseError
  );
}

/** Resolves to null when `read` fails with a module error. Any other failure is rethrown. */
export async function readOptional<Value>(read: () => Promise<Value>): Promise<Value | null> {
  try {
    return await read();
  } catch (error) {
    if (isModuleError(error)) return null;
    throw error;
  }
}

/** Resolves to null when `read` fails in one of the ways that it does with the ignition off. */
export async function readUnlessSilent<Value>(read: () => Promise<Value>): Promise<Value | null> {
  try {
    return await read();
  } catch (error) {
    if (hasErrorCode(error, ['noResponse', 'malformedResponse', 'busError', 'ignitionOff'])) {
      return null;
    }
    throw error;
  }
}

/** Returns null when `decode` finds its bytes malformed. Any other failure is rethrown. */
export function decodeOptional<Value>(decode: () => Value): Value | null {
  try {
    return decode();
  } catch (error) {
    if (error instanceof MalformedResponseError) return null;
    throw error;
  }
}
