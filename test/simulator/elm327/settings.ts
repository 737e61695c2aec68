import type { Bytes } from '../bytes';

export const DEFAULT_TIMEOUT_MS = 200;

export interface ProtocolSelection {
  /** The digit of `ATSP`. 0 means that no protocol is known. */
  protocol: number;
  isProtocolAutomatic: boolean;
}

/** Everything that a reset restores, named after the ELM327 data sheet. */
export interface Elm327Settings extends ProtocolSelection {
  isProtocolActive: boolean;
  /** Set by a brownout until `ATFE` or another reset. */
  isCanSearchBlocked: boolean;
  hasEcho: boolean;
  hasLineFeeds: boolean;
  hasSpaces: boolean;
  hasHeaders: boolean;
  hasAutoFormatting: boolean;
  hasAutoFlowControl: boolean;
  hasAdaptiveTiming: boolean;
  hasVariableDataLength: boolean;
  printsDataLength: boolean;
  waitsForResponses: boolean;
  allowsLongMessages: boolean;
  timeoutMs: number;
  canTimeoutMultiplier: number;
  /** The low 24 bits of the header. Null selects the protocol's functional OBD-II header. */
  header: number | null;
  canPriority: number;
  /** Null selects the range of OBD-II response identifiers. */
  receiveFilter: number | null;
  receiveMask: number | null;
  flowControlMode: number;
  flowControlId: number | null;
  flowControlData: Bytes | null;
  extendedAddress: number | null;
  extendedReceiveAddress: number | null;
  testerAddress: number;
  protocolBOptions: number;
  protocolBDivisor: number;
}

export function createDefaultSettings(savedProtocol: ProtocolSelection): Elm327Settings {
  return {
    ...savedProtocol,
    isProtocolActive: false,
    isCanSearchBlocked: false,
    hasEcho: true,
    hasLineFeeds: false,
    hasSpaces: true,
    hasHeaders: false,
    hasAutoFormatting: true,
    hasAutoFlowControl: true,
    hasAdaptiveTiming: true,
    hasVariableDataLength: false,
    printsDataLength: false,
    waitsForResponses: true,
    allowsLongMessages: false,
    timeoutMs: DEFAULT_TIMEOUT_MS,
    canTimeoutMultiplier: 1,
    header: null,
    canPriority: 0x18,
    receiveFilter: null,
    receiveMask: null,
    flowControlMode: 0,
    flowControlId: null,
    flowControlData: null,
    extendedAddress: null,
    extendedReceiveAddress: null,
    testerAddress: 0xf1,
    protocolBOptions: 0xe0,
    protocolBDivisor: 4,
  };
}
