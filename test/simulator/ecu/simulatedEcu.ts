import { formatBytes, parseBytes } from '../bytes';
import type { Bytes } from '../bytes';
import { Emitter } from '../emitter';
import { ECU_RESPONSE_MS } from '../linkModel';
import type { SimulatedCar } from '../simulatedCar';
import type { EcuDefinition, RoutineHandler, SimulatedFault } from './ecuDefinition';
import { RecordStore } from './recordStore';
import { ResponseCode } from './responseCodes';

/** What an ECU forgets when its diagnostic session ends. */
export interface Session {
  id: number;
  seed: number | null;
  isLoggedIn: boolean;
  writtenIdentifiers: Set<number>;
}

interface ForcedResponse {
  requestPrefix: string;
  response: string | number | null;
  remainingCount: number;
}

export const DEFAULT_SESSION = 0x01;
export const LAST_OBD_MODE = 0x0a;

const SESSION_TIMEOUT_MS = 5000;
const PENDING_REPEAT_INTERVAL_MS = 2000;
const NEGATIVE_RESPONSE_ID = 0x7f;
const POSITIVE_RESPONSE_OFFSET = 0x40;

/** ISO 14229-1 suppresses these responses to a functional request. */
const SUPPRESSED_CODES = [
  ResponseCode.serviceNotSupported,
  ResponseCode.subFunctionNotSupported,
  ResponseCode.requestOutOfRange,
];

function createSession(id: number): Session {
  return { id, seed: null, isLoggedIn: false, writtenIdentifiers: new Set() };
}

/** One control unit. Tests read and change its public fields. */
export class SimulatedEcu {
  /** Every request received, as hex without spaces. */
  readonly requestLog: string[] = [];
  /** Emits the identifier of each record whose write is accepted. */
  readonly writes = new Emitter<number>();
  readonly pids: RecordStore;
  readonly monitorResults: RecordStore;
  readonly vehicleInformation: RecordStore;
  readonly dataIdentifiers: RecordStore;
  readonly localIdentifiers: RecordStore;
  readonly identificationOptions: RecordStore;
  readonly routines = new Map<number, RoutineHandler>();
  faults: SimulatedFault[];
  /** The codes of OBD-II mode 0A, which no request clears. */
  permanentCodes: string[] = [];
  /** Whether readiness and the counters since the last clear have been reset. */
  isRecentlyCleared = false;
  isSilent = false;
  /** Whether every write gets NRC 33, as with Volkswagen's SFD. */
  isLockedByMaker = false;
  /** Whether writes are acknowledged but not stored. */
  discardsWrites = false;
  maxIdentifierCount: number;
  maxPidCount = 6;
  responseDelayMs: number;
  pendingServices: readonly number[];
  /** The time from the first `7F xx 78` to the final response. */
  pendingDurationMs = 100;
  session = createSession(DEFAULT_SESSION);
  failedLoginCount = 0;
  lockoutEndTimeMs = 0;
  private forcedResponses: ForcedResponse[] = [];
  private lastActivityTimeMs = 0;
  private isBusy = false;

  constructor(
    readonly definition: EcuDefinition,
    readonly car: SimulatedCar,
  ) {
    this.pids = new RecordStore(this, definition.pids);
    this.monitorResults = new RecordStore(this, definition.monitorResults);
    this.vehicleInformation = new RecordStore(this, definition.vehicleInformation);
    this.dataIdentifiers = new RecordStore(this, definition.dataIdentifiers);
    this.localIdentifiers = new RecordStore(this, definition.localIdentifiers);
    this.identificationOptions = new RecordStore(this, definition.identificationOptions);
    this.faults = [...(definition.faults ?? [])];
    this.maxIdentifierCount = definition.maxIdentifierCount ?? 1;
    this.responseDelayMs = definition.responseDelayMs ?? ECU_RESPONSE_MS;
    this.pendingServices = definition.pendingServices ?? [];
    for (const [routineId, createHandler] of Object.entries(definition.routines ?? {})) {
      this.routines.set(Number(routineId), createHandler(this));
    }
  }

  /**
   * Answers the next `count` requests that start with `requestPrefixHex` without executing them.
   * `response` is a whole response as hex, a negative response code, or null for no response.
   * Returns a function that restores the normal behaviour.
   */
  forceResponse(
    requestPrefixHex: string,
    response: string | number | null,
    count = Infinity,
  ): () => void {
    const requestPrefix = formatBytes(parseBytes(requestPrefixHex));
    const forcedResponse = { requestPrefix, response, remainingCount: count };
    this.forcedResponses.unshift(forcedResponse);
    return () => {
      forcedResponse.remainingCount = 0;
    };
  }

  /** Erases the faults that `isSelected` accepts, except those that return after a clear. */
  clearFaults(isSelected: (fault: SimulatedFault) => boolean = () => true): void {
    this.faults = this.faults.filter((fault) => !isSelected(fault) || fault.returnsAfterClear);
    this.isRecentlyCleared = true;
  }

  startSession(sessionId: number): void {
    this.session = createSession(sessionId);
  }

  endSession(): void {
    this.startSession(DEFAULT_SESSION);
  }

  getTimeMs(): number {
    return this.car.scheduler.clock.getMonotonicTimeMs();
  }

  receiveRequest(request: Bytes, isFunctional: boolean, send: (response: Bytes) => void): void {
    const [serviceId = 0] = request;
    const { isIgnitionOn, ignoresFunctionalRequests } = this.car.state;
    if (this.isSilent || !isIgnitionOn) return;
    if (isFunctional && ignoresFunctionalRequests && serviceId > LAST_OBD_MODE) return;

    this.requestLog.push(formatBytes(request));
    if (this.getTimeMs() - this.lastActivityTimeMs > SESSION_TIMEOUT_MS) this.endSession();
    this.lastActivityTimeMs = this.getTimeMs();

    const result = this.isBusy ? ResponseCode.busy : this.executeRequest(request);
    if (result === null) return;
    if (typeof result === 'number' && isFunctional && SUPPRESSED_CODES.includes(result)) return;
    this.car.scheduler.scheduleEvent(this.responseDelayMs, () => {
      if (typeof result === 'number') send([NEGATIVE_RESPONSE_ID, serviceId, result]);
      else if (!this.pendingServices.includes(serviceId)) send(result);
      else this.sendAfterPending(serviceId, result, this.pendingDurationMs, send);
    });
  }

  private executeRequest(request: Bytes): Bytes | number | null {
    const requestHex = formatBytes(request);
    const forced = this.forcedResponses.find(
      (entry) => entry.remainingCount > 0 && requestHex.startsWith(entry.requestPrefix),
    );
    if (forced) {
      forced.remainingCount -= 1;
      return typeof forced.response === 'string' ? parseBytes(forced.response) : forced.response;
    }
    const [serviceId = 0, ...parameters] = request;
    const handler = this.definition.services[serviceId];
    const result = handler ? handler(parameters, this) : ResponseCode.serviceNotSupported;
    if (typeof result !== 'string') return result;
    return [serviceId + POSITIVE_RESPONSE_OFFSET, ...parseBytes(result)];
  }

  private sendAfterPending(
    serviceId: number,
    response: Bytes,
    remainingMs: number,
    send: (response: Bytes) => void,
  ): void {
    this.lastActivityTimeMs = this.getTimeMs();
    this.isBusy = remainingMs > 0;
    if (!this.isBusy) {
      send(response);
      return;
    }
    const delayMs = Math.min(remainingMs, PENDING_REPEAT_INTERVAL_MS);
    this.car.scheduler.scheduleEvent(delayMs, () =>
      this.sendAfterPending(serviceId, response, remainingMs - delayMs, send),
    );
    send([NEGATIVE_RESPONSE_ID, serviceId, ResponseCode.responsePending]);
  }
}
