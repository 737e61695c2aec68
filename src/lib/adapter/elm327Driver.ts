import type { Clock } from '../device/clock';
import { readUnsigned } from '../protocol/bytes';
import {
  hasErrorCode,
  LinkError,
  NegativeResponseError,
  NoResponseError,
} from '../protocol/errors';
import { formatHexNumber } from '../protocol/hex';
import type { ModuleAddress } from '../protocol/moduleAddress';
import { isCanProtocol, type ObdProtocol } from '../protocol/obdProtocol';
import { VIN_DID } from '../protocol/vin';
import { createTaskQueue } from '../taskQueue';
import type { AdapterDriver, AdapterKind, EcuResponse, RequestOptions } from './adapterDriver';
import {
  PROTOCOL_SEARCH_TIMEOUT_MS,
  querySupplyVoltage,
  runProtocolSearch,
} from './adapterQueries';
import { AdapterSettings } from './adapterSettings';
import type { AdapterTransport } from './adapterTransport';
import { CommandChannel } from './commandChannel';
import { runSlowExchange } from './exchange';
import {
  type AdapterLink,
  createExchangePlan,
  type ExchangePlan,
  needsSegmentation,
} from './exchangePlan';
import { type GenuinenessResult, runGenuinenessTest } from './genuinenessTest';
import { ReadExecutor } from './readExecutor';
import { extractResponses } from './replyErrors';
import {
  assertRequestAllowed,
  isFaultListRequest,
  isReadOnlyRequest,
  runWithOneRetry,
} from './requestPolicy';
import { getResponseCode } from './responseMatching';
import {
  createFunctionalRoute,
  createObdRoute,
  createPhysicalRoute,
  formatRoute,
  type Route,
} from './route';
import type { TrafficLog } from './trafficLog';

/** The request bytes that an adapter with `mayZeroThirdByte` transmits correctly. */
const INTACT_BYTE_COUNT = 2;

/** A read with a constant single-frame response. A null `address` means all emission modules. */
export interface ProbeRequest {
  address: ModuleAddress | null;
  payload: Uint8Array;
  /** A DID that the module at `address` answers. The default is that of the VIN. */
  supportedDid?: number;
}

/** Drives an ELM327 over a connected transport. `runHandshake` comes before any other call. */
export class Elm327Driver implements AdapterDriver {
  private readonly queue = createTaskQueue();
  private readonly link: AdapterLink;
  private readonly readExecutor: ReadExecutor;
  private firmware = '';
  private protocol: ObdProtocol = 'can11Bit500k';
  private genuineness: GenuinenessResult = {
    kind: 'unknown',
    isRawModeUsable: true,
    mayZeroThirdByte: false,
  };
  private wasLastRequestAnswered = false;

  constructor(transport: AdapterTransport, clock: Clock, trafficLog: TrafficLog) {
    const channel = new CommandChannel(transport, clock, trafficLog);
    this.link = { channel, settings: new AdapterSettings(channel), clock };
    this.readExecutor = new ReadExecutor(this.link);
  }

  /** Resets the adapter and resolves to its version banner. */
  async runHandshake(): Promise<string> {
    try {
      this.firmware = await this.enqueueRetryableTask(() => this.link.settings.resetAdapter());
      return this.firmware;
    } catch (cause) {
      if (!hasErrorCode(cause, ['adapterTimeout', 'adapterReset', 'adapterUnsupported'])) {
        throw cause;
      }
      throw new LinkError('handshakeFailed', 'The device does not answer as an ELM327', { cause });
    }
  }

  /** Resolves to null when the adapter finds no protocol. Pass a result to `selectProtocol`. */
  searchProtocol(): Promise<ObdProtocol | null> {
    return this.enqueueRetryableTask(() => runProtocolSearch(this.link));
  }

  selectProtocol(protocol: ObdProtocol): void {
    this.protocol = protocol;
  }

  /** Runs the genuineness test, whose result decides which requests the driver allows. */
  testGenuineness({
    address,
    payload,
    supportedDid = VIN_DID,
  }: ProbeRequest): Promise<AdapterKind> {
    const route = address
      ? createPhysicalRoute(this.protocol, address)
      : createObdRoute(this.protocol);
    return this.enqueueRetryableTask(async () => {
      const plan = createExchangePlan(route, payload);
      this.genuineness = await runGenuinenessTest(this.link, this.firmware, plan, supportedDid);
      return this.genuineness.kind;
    });
  }

  /** Reuses the result of a test that this adapter passed on an earlier connection. */
  restoreGenuineness(kind: Exclude<AdapterKind, 'unknown'>): void {
    this.genuineness = { kind, isRawModeUsable: true, mayZeroThirdByte: false };
  }

  async sendRequest(
    address: ModuleAddress,
    payload: Uint8Array,
    options?: RequestOptions,
  ): Promise<Uint8Array> {
    const route = createPhysicalRoute(this.protocol, address);
    const [response] = await this.enqueueRequest(route, payload, options);
    const serviceId = readUnsigned(payload, 0);
    if (!response) {
      throw new NoResponseError(
        `Module ${formatRoute(route)} sent no final response to service ${formatHexNumber(serviceId)}`,
      );
    }
    const responseCode = getResponseCode(response.payload);
    if (responseCode !== null) throw new NegativeResponseError(serviceId, responseCode);
    return response.payload;
  }

  sendObdRequest(payload: Uint8Array, options?: RequestOptions): Promise<EcuResponse[]> {
    return this.enqueueRequest(createObdRoute(this.protocol), payload, options);
  }

  sendFunctionalRequest(
    requestId: number,
    payload: Uint8Array,
    options?: RequestOptions,
  ): Promise<EcuResponse[]> {
    return this.enqueueRequest(createFunctionalRoute(this.protocol, requestId), payload, options);
  }

  readSupplyVoltage(): Promise<number | null> {
    return this.enqueueRetryableTask(() => querySupplyVoltage(this.link));
  }

  /** Rejects the running call and all later ones with `connectionLost`. */
  close(): void {
    this.link.channel.close();
  }

  private enqueueRetryableTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.queue.enqueueTask(() => runWithOneRetry(task));
  }

  private enqueueRequest(
    route: Route,
    payload: Uint8Array,
    options: RequestOptions = {},
  ): Promise<EcuResponse[]> {
    return this.queue.enqueueTask(async () => {
      const { kind, isRawModeUsable } = this.genuineness;
      assertRequestAllowed(payload, kind);
      // The CAN pins of a K-line or J1850 car can carry other signals, so nothing is sent on them.
      if (route.bus === 'can' && !isCanProtocol(this.protocol)) return [];

      const plan = this.planExchange(route, payload, options);
      const readOptions = { ...options, isRawModeUsable };
      const reply = isReadOnlyRequest(payload)
        ? await runWithOneRetry(() => this.readExecutor.runRead(plan, readOptions))
        : await runSlowExchange(this.link, plan);
      this.wasLastRequestAnswered = reply.responses.length > 0;
      return extractResponses(reply);
    });
  }

  private assertAdapterCanSend(route: Route, payload: Uint8Array): void {
    const { isRawModeUsable, mayZeroThirdByte } = this.genuineness;
    if (!isRawModeUsable && needsSegmentation(route, payload)) {
      throw new LinkError(
        'adapterUnsupported',
        `A request to ${formatRoute(route)} needs raw mode, which the adapter lacks`,
      );
    }
    // Other responses repeat their identifier, which reveals a zeroed byte.
    if (mayZeroThirdByte && isFaultListRequest(payload) && payload.length > INTACT_BYTE_COUNT) {
      throw new LinkError(
        'adapterUnsupported',
        `A request to ${formatRoute(route)} has ${payload.length} bytes; the adapter sends ${INTACT_BYTE_COUNT}`,
      );
    }
  }

  private planExchange(route: Route, payload: Uint8Array, options: RequestOptions): ExchangePlan {
    this.assertAdapterCanSend(route, payload);
    const defaultPlan = createExchangePlan(route, payload, options);
    const plan = this.genuineness.isRawModeUsable
      ? defaultPlan
      : { ...defaultPlan, isRawMode: false };
    const mayInitializeBus = route.bus === 'preCan' && !this.wasLastRequestAnswered;
    return mayInitializeBus ? { ...plan, commandTimeoutMs: PROTOCOL_SEARCH_TIMEOUT_MS } : plan;
  }
}
