/** Negative response codes of ISO 14229-1. */
export const ResponseCode = {
  serviceNotSupported: 0x11,
  subFunctionNotSupported: 0x12,
  incorrectLength: 0x13,
  busy: 0x21,
  conditionsNotCorrect: 0x22,
  requestSequenceError: 0x24,
  requestOutOfRange: 0x31,
  securityAccessDenied: 0x33,
  invalidKey: 0x35,
  exceededAttemptCount: 0x36,
  delayNotExpired: 0x37,
  responsePending: 0x78,
  notSupportedInSession: 0x7f,
};
