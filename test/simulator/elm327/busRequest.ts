import { hasDefect } from '../adapterModels';
import { getMessagePayload, PreCanProtocol } from '../bus/preCanMessages';
import { formatBytes, parseBytes } from '../bytes';
import type { Bytes } from '../bytes';
import { ADAPTIVE_IDLE_WAIT_MS, PROTOCOL_SEARCH_MS } from '../linkModel';
import { REJECTED_REPLY } from './atCommands';
import type { Elm327State } from './atCommands';
import { CanInterface, isCanProtocol } from './canInterface';
import type { Operation } from './operation';

const RESPONSE_PENDING_TIMEOUT_MS = 5000;
const MAX_DIGIT_COUNT = 16;
const MAX_PRE_CAN_REQUEST_LENGTH = 7;

const SLOW_INITIALIZATION = { text: 'BUS INIT: ...', durationMs: 2500 };
const K_LINE_INITIALIZATIONS: Record<number, typeof SLOW_INITIALIZATION> = {
  [PreCanProtocol.iso9141]: SLOW_INITIALIZATION,
  [PreCanProtocol.kwpSlowInit]: SLOW_INITIALIZATION,
  [PreCanProtocol.kwpFastInit]: { text: 'BUS INIT: ', durationMs: 300 },
};

/** One line of hex digits: opens the protocol, sends the bytes and prints the responses. */
export class BusRequest {
  private request: Bytes;
  /** The count suffix, or 0 without one. */
  private readonly expectedResponseCount: number;
  private responseCount = 0;

  constructor(
    private readonly digits: string,
    private readonly state: Elm327State,
    private readonly operation: Operation,
  ) {
    const hasCountSuffix = digits.length % 2 === 1;
    this.request = parseBytes(hasCountSuffix ? digits.slice(0, -1) : digits);
    this.expectedResponseCount = hasCountSuffix ? parseInt(digits.slice(-1), 16) : 0;
  }

  start(): void {
    const { settings, model, car } = this.state;
    if (!this.isValid()) {
      this.operation.finish(REJECTED_REPLY);
      return;
    }
    if (hasDefect(model, 'sendsTwoRequestBytes')) this.request = this.request.slice(0, 2);

    const isProtocolCorrect = car.answersObdRequests() && settings.protocol === car.protocol;
    if (settings.isProtocolActive) this.transmitRequest();
    else if (settings.isProtocolAutomatic && !isProtocolCorrect) this.searchProtocol();
    else this.initializeBus(isProtocolCorrect);
  }

  private isValid(): boolean {
    const { settings, model } = this.state;
    if (this.digits.length > MAX_DIGIT_COUNT) return false;
    if (this.expectedResponseCount > 0 && hasDefect(model, 'rejectsResponseCount')) return false;
    const maxLength = isCanProtocol(settings.protocol)
      ? new CanInterface(settings, model).getMaxRequestLength()
      : MAX_PRE_CAN_REQUEST_LENGTH;
    return this.request.length > 0 && this.request.length <= maxLength;
  }

  /** A search ignores the header setting and probes each protocol with a functional `01 00`. */
  private searchProtocol(): void {
    const { settings, car } = this.state;
    this.operation.printLines('SEARCHING...');
    this.operation.restartTimer(PROTOCOL_SEARCH_MS, () => {
      const isBlocked = settings.isCanSearchBlocked && isCanProtocol(car.protocol);
      settings.protocol = car.answersObdRequests() && !isBlocked ? car.protocol : 0;
      if (settings.protocol === 0) this.operation.finish('UNABLE TO CONNECT');
      else this.transmitRequest();
    });
  }

  private initializeBus(isProtocolCorrect: boolean): void {
    const initialization = K_LINE_INITIALIZATIONS[this.state.settings.protocol];
    if (!initialization) {
      this.transmitRequest();
      return;
    }
    this.operation.restartTimer(initialization.durationMs, () => {
      this.operation.printLines(initialization.text + (isProtocolCorrect ? 'OK' : 'ERROR'));
      if (isProtocolCorrect) this.transmitRequest();
      else this.operation.finish();
    });
  }

  private transmitRequest(): void {
    const { settings, model, car } = this.state;
    settings.isProtocolActive = true;
    if (isCanProtocol(settings.protocol)) {
      const can = new CanInterface(settings, model);
      if (!car.state.isIgnitionOn || !can.matchesBitRate(car.protocol)) {
        this.operation.finish('CAN ERROR');
        return;
      }
      this.transmitCanFrame(can);
    } else {
      this.transmitPreCanMessage();
    }
    if (!settings.waitsForResponses) this.operation.finish();
    else this.operation.restartTimer(this.getTimeoutMs(), () => this.operation.finish('NO DATA'));
  }

  private transmitCanFrame(can: CanInterface): void {
    const { car } = this.state;
    this.operation.setBusSubscription(
      car.canFrames.addListener((frame) => {
        if (!can.acceptsFrame(frame)) return;
        const flowControl = can.createFlowControlFrame(frame);
        if (flowControl) car.receiveCanFrame(flowControl);
        this.printResponse(can.formatFrame(frame), can.detectsResponsePending(frame));
      }),
    );
    car.receiveCanFrame(can.createRequestFrame(this.request));
  }

  private transmitPreCanMessage(): void {
    const { settings, car } = this.state;
    const separator = settings.hasSpaces ? ' ' : '';
    this.operation.setBusSubscription(
      car.preCanMessages.addListener((message) => {
        const bytes = settings.hasHeaders ? message : getMessagePayload(message);
        this.printResponse([formatBytes(bytes, separator) + separator], false);
      }),
    );
    if (settings.protocol === car.protocol) car.receivePreCanRequest(settings.header, this.request);
  }

  private getTimeoutMs(): number {
    const { timeoutMs, canTimeoutMultiplier, protocol } = this.state.settings;
    return timeoutMs * (isCanProtocol(protocol) ? canTimeoutMultiplier : 1);
  }

  private printResponse(lines: string[], isResponsePending: boolean): void {
    this.operation.printLines(...lines);
    this.responseCount += 1;
    if (this.responseCount === this.expectedResponseCount) {
      this.operation.finish();
      return;
    }
    const { hasAdaptiveTiming } = this.state.settings;
    const timeoutMs = this.getTimeoutMs();
    const idleWaitMs = hasAdaptiveTiming ? Math.min(ADAPTIVE_IDLE_WAIT_MS, timeoutMs) : timeoutMs;
    const waitMs = isResponsePending ? RESPONSE_PENDING_TIMEOUT_MS : idleWaitMs;
    this.operation.restartTimer(waitMs, () => this.operation.finish());
  }
}
