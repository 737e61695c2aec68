import { LinkError, NegativeResponseError } from '../protocol/errors';
import { RESPONSE_CODES } from '../protocol/uds/responseCodes';
import type { errors } from './en/errors';
import type { MessageKey } from './messageFormatter';

/** An entry of the `errors` namespace. It does not depend on the language, so a row can store it. */
export type ErrorKind = keyof typeof errors;

export interface ErrorDescription {
  kind: ErrorKind;
  titleKey: MessageKey;
  nextStepKey: MessageKey;
}

const KINDS_BY_RESPONSE_CODE: Readonly<Record<number, ErrorKind>> = {
  [RESPONSE_CODES.serviceNotSupported]: 'requestUnsupported',
  [RESPONSE_CODES.subFunctionNotSupported]: 'requestUnsupported',
  [RESPONSE_CODES.requestOutOfRange]: 'requestUnsupported',
  [RESPONSE_CODES.busyRepeatRequest]: 'moduleBusy',
  [RESPONSE_CODES.responsePending]: 'moduleBusy',
  [RESPONSE_CODES.conditionsNotCorrect]: 'conditionsNotMet',
  [RESPONSE_CODES.securityAccessDenied]: 'moduleLocked',
  [RESPONSE_CODES.invalidKey]: 'moduleLocked',
  [RESPONSE_CODES.exceededNumberOfAttempts]: 'moduleLockedOut',
  [RESPONSE_CODES.requiredTimeDelayNotExpired]: 'moduleLockedOut',
  [RESPONSE_CODES.generalProgrammingFailure]: 'moduleWriteFailed',
};

/** The `code` values of errors from `operations/`, which this layer cannot import. */
const OPERATION_ERROR_CODES = ['connectionBusy', 'proRequired'] as const;

/** SQLITE_FULL, ENOSPC and Cocoa error 640. Expo modules pass them on only as message text. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|No space left|out of space|enough space/i;

function getErrorKind(error: unknown): ErrorKind {
  if (error instanceof NegativeResponseError) {
    return KINDS_BY_RESPONSE_CODE[error.responseCode] ?? error.code;
  }
  if (error instanceof LinkError) return error.code;
  if (!(error instanceof Error)) return 'unexpected';
  if (STORAGE_FULL_PATTERN.test(error.message)) return 'storageFull';
  const errorCode = 'code' in error ? error.code : null;
  return OPERATION_ERROR_CODES.find((code) => code === errorCode) ?? 'unexpected';
}

/** Maps any thrown value to what happened and what to do next, in a driver's words. */
export function describeError(error: unknown): ErrorDescription {
  const kind = getErrorKind(error);
  return { kind, titleKey: `errors.${kind}.title`, nextStepKey: `errors.${kind}.nextStep` };
}
