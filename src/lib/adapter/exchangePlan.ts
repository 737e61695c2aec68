import type { Clock } from '../device/clock';
import { formatHex, formatHexNumber } from '../protocol/hex';
import type { RequestOptions } from './adapterDriver';
import type { AdapterSettings } from './adapterSettings';
import { COMMAND_TIMEOUT_MS, type CommandChannel } from './commandChannel';
import { getFrameCapacity } from './isoTp/frameLayout';
import { countFrames } from './isoTp/segmentation';
import { isFaultListRequest } from './requestPolicy';
import type { Route } from './route';
import { DEFAULT_RESPONSE_TIMEOUT_MS, MAX_RESPONSE_TIMEOUT_MS } from './routeSettings';

/** A module abandons a transfer after 1 s without a frame, and each frame waits out this timeout. */
const MAX_FLOW_CONTROL_TIMEOUT_MS = 400;
/** A caller that asks for this much knows of a slow module, which adaptive timing would cut off. */
const MIN_FIXED_TIMEOUT_MS = 400;
/** From version 2.1 the adapter itself waits 5 s after each "response pending". */
const SLOW_COMMAND_TIMEOUT_MS = 12_000;

export interface AdapterLink {
  channel: CommandChannel;
  settings: AdapterSettings;
  clock: Clock;
}

/** How one request is transmitted once. */
export interface ExchangePlan {
  route: Route;
  payload: Uint8Array;
  /** The host does the ISO-TP framing instead of the adapter. */
  isRawMode: boolean;
  /** How long the host waits for the prompt. */
  commandTimeoutMs: number;
  /** How long the adapter waits for the response. */
  responseTimeoutMs: number;
  /** How long the adapter waits after each frame of a request but the last. */
  flowControlTimeoutMs: number;
  /** Adaptive timing lets the adapter shorten `responseTimeoutMs` to the delays that it has seen. */
  timing: 'adaptive' | 'fixed' | 'unchanged';
  /** The number of frames after which the adapter stops waiting, or null for no limit. */
  responseCount: number | null;
  /** Allows the flow control setup to be skipped. */
  isSingleFrameExpected: boolean;
}

export function needsSegmentation(route: Route, payload: Uint8Array): boolean {
  return route.bus === 'can' && countFrames(payload.length, getFrameCapacity(route)) > 1;
}

/** A plan that assumes nothing about the response. */
export function createExchangePlan(
  route: Route,
  payload: Uint8Array,
  options: RequestOptions = {},
): ExchangePlan {
  const { responseTimeoutMs = DEFAULT_RESPONSE_TIMEOUT_MS } = options;
  const isSegmented = needsSegmentation(route, payload);
  const needsFixedTiming =
    isSegmented || isFaultListRequest(payload) || responseTimeoutMs >= MIN_FIXED_TIMEOUT_MS;
  return {
    route,
    payload,
    isRawMode: isSegmented || (route.bus === 'can' && route.extendedAddress !== undefined),
    commandTimeoutMs: COMMAND_TIMEOUT_MS,
    responseTimeoutMs,
    flowControlTimeoutMs: Math.min(responseTimeoutMs, MAX_FLOW_CONTROL_TIMEOUT_MS),
    timing: needsFixedTiming ? 'fixed' : 'adaptive',
    responseCount: null,
    isSingleFrameExpected: false,
  };
}

export function maximizeTimeouts(plan: ExchangePlan): ExchangePlan {
  return {
    ...plan,
    commandTimeoutMs: Math.max(plan.commandTimeoutMs, SLOW_COMMAND_TIMEOUT_MS),
    responseTimeoutMs: MAX_RESPONSE_TIMEOUT_MS,
    timing: 'fixed',
  };
}

export function formatDataCommand(bytes: Uint8Array, responseCount: number | null): string {
  return formatHex(bytes) + (responseCount === null ? '' : formatHexNumber(responseCount, 1));
}
