/** A negative response is `7F <service identifier> <negative response code>`. */
export const NEGATIVE_RESPONSE_SERVICE_ID = 0x7f;

/** Negative response codes (NRC) of ISO 14229-1. KWP2000 and OBD-II use the same values. */
export const RESPONSE_CODES = {
  serviceNotSupported: 0x11,
  subFunctionNotSupported: 0x12,
  busyRepeatRequest: 0x21,
  conditionsNotCorrect: 0x22,
  requestSequenceError: 0x24,
  requestOutOfRange: 0x31,
  securityAccessDenied: 0x33,
  invalidKey: 0x35,
  exceededNumberOfAttempts: 0x36,
  requiredTimeDelayNotExpired: 0x37,
  generalProgrammingFailure: 0x72,
  responsePending: 0x78,
  serviceNotSupportedInActiveSession: 0x7f,
} as const;
