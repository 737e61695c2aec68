import { NegativeResponseError, type LinkErrorCode } from '../protocol/errors';
import { RESPONSE_CODES } from '../protocol/uds/responseCodes';
import { errors } from './en/errors';
import type { MessageKey } from './messageFormatter';

/** An entry of the `errors` namespace. It does not depend on the language, so a row can store it. */
export type ErrorKind = keyof typeof errors;

interface ErrorDescription {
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

/** SQLITE_FULL, ENOSPC and Cocoa error 640. Expo modules pass them on only as message text. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|No space left|out of space|enough space/i;

/** The `code` of a `LinkError` or of an operation's error selects the entry with that name. */
function isErrorKind(code: unknown): code is ErrorKind {
  return typeof code === 'string' && code in (errors satisfies Record<LinkErrorCode, unknown>);
}

function getErrorKind(error: unknown): ErrorKind {
  if (error instanceof NegativeResponseError) {
    return KINDS_BY_RESPONSE_CODE[error.responseCode] ?? error.code;
  }
  if (!(error instanceof Error)) return 'unexpected';
  if ('code' in error && isErrorKind(error.code)) return error.code;
  return STORAGE_FULL_PATTERN.test(error.message) ? 'storageFull' : 'unexpected';
}

/** Maps any thrown value to what happened and what to do next, in a driver's words. */
export function describeError(error: unknown): ErrorDescription {
  const kind = getErrorKind(error);
  return { kind, titleKey: `errors.${kind}.title`, nextStepKey: `errors.${kind}.nextStep` };
}
