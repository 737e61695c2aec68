import { waitForDelay } from '../device/clock';
import { formatHex } from '../protocol/hex';
import { RESPONSE_CODES } from '../protocol/uds/responseCodes';
import type { RequestOptions } from './adapterDriver';
import { ON } from './adapterSettings';
import { PENDING_TIMEOUT_MS, runExchange, runSlowExchange } from './exchange';
import type { AdapterLink, ExchangePlan } from './exchangePlan';
import { NO_DATA_REPLY } from './replyLines';
import type { ParsedReply } from './replyParser';
import {
  addResponseCount,
  estimateResponse,
  measureResponse,
  optimizePlan,
  raiseEstimate,
  type ResponseEstimate,
} from './responseEstimate';
import { getResponseCode, isPositiveResponse } from './responseMatching';
import { type CanRoute, formatRoute, isPhysicalRoute } from './route';

/** N_Bs of ISO 15765-2: a module that waits for flow control can ignore requests for this long. */
const FLOW_CONTROL_EXPIRY_MS = 1000;
const BUSY_REPEAT_DELAY_MS = 100;
/** The first estimate, then one for a pending frame and one for the length. */
const MAX_ESTIMATE_COUNT = 3;
/** Covers the jitter of the link when the adapter's wait is compared with its timeout. */
const TIMEOUT_TOLERANCE_MS = 15;

interface ReadOptions extends RequestOptions {
  isRawModeUsable: boolean;
}

function isComplete(reply: ParsedReply): boolean {
  return reply.responses.length > 0;
}

function isSilent(reply: ParsedReply): boolean {
  return reply.lines.every((line) => line === NO_DATA_REPLY);
}

function isBusy({ responses }: ParsedReply): boolean {
  return responses.some(
    ({ payload }) => getResponseCode(payload) === RESPONSE_CODES.busyRepeatRequest,
  );
}

function isRequestAccepted({ responses, incompleteMessage, isPending }: ParsedReply): boolean {
  return responses.some(isPositiveResponse) || incompleteMessage !== null || isPending;
}

function isCorrupt(reply: ParsedReply): boolean {
  const isUnrelated = reply.hasUnrelatedMessage && !reply.isPending && !isComplete(reply);
  return isUnrelated || reply.incompleteMessage !== null || reply.errorCode === 'malformedResponse';
}

/**
 * Runs read-only requests. Since they are safe to repeat, it first tries a plan that saves
 * commands and waiting, and repeats the request with a slower plan when that loses the response.
 */
export class ReadExecutor {
  private responseCountSupport: 'untested' | 'supported' | 'unsupported' = 'untested';
  private readonly estimatesByRequest = new Map<string, ResponseEstimate>();
  /** The modules that adaptive timing has cut off. */
  private readonly slowAddresses = new Set<string>();

  constructor(private readonly link: AdapterLink) {}

  async runRead(
    plan: ExchangePlan,
    { expectedResponseLength, expectedSourceIds, isRawModeUsable }: ReadOptions,
  ): Promise<ParsedReply> {
    const { route } = plan;
    const isPhysical = route.bus === 'can' && isPhysicalRoute(route);
    let reply = isPhysical
      ? await this.runWithFullTimeout(plan, route, expectedResponseLength)
      : await this.runFunctionalRead(plan, expectedSourceIds);
    if (isPhysical && isComplete(reply)) return reply;

    const hasCanError = route.bus === 'can' && reply.errorCode === 'busError';
    if (isCorrupt(reply) || hasCanError) {
      // Raw mode receives in blocks, which avoids both a full buffer and the adapter's flow control.
      const prefersRawMode = isPhysical && isRawModeUsable && reply.incompleteMessage !== null;
      const isRawMode = plan.isRawMode || prefersRawMode;
      reply = await this.runAttempt({ ...plan, isRawMode }, reply);
    }
    if (reply.isPending && plan.timing !== 'fixed') {
      reply = await this.runAttempt({ ...plan, timing: 'fixed' }, reply);
    }
    return reply.isPending ? this.repeatWhileBusy(() => runSlowExchange(this.link, plan)) : reply;
  }

  /** Expects one frame from each module, and repeats the request when that count cuts one off. */
  private async runFunctionalRead(
    plan: ExchangePlan,
    sourceIds: readonly number[] = [],
  ): Promise<ParsedReply> {
    if (sourceIds.length === 0 || this.responseCountSupport !== 'supported') {
      return this.runAttempt(plan);
    }
    const reply = await this.runAttempt(addResponseCount(plan, sourceIds.length));
    const respondingIds = reply.responses.map(({ sourceId }) => sourceId);
    const isCountReached = !isSilent(reply) && reply.lines.length >= sourceIds.length;
    const isCutOff = isCountReached && sourceIds.some((id) => !respondingIds.includes(id));
    return isCutOff || reply.errorCode === 'adapterUnsupported'
      ? this.runAttempt(plan, reply)
      : reply;
  }

  /** Adaptive timing learns from fast modules, so silence counts only after the whole timeout. */
  private async runWithFullTimeout(
    plan: ExchangePlan,
    route: CanRoute,
    expectedLength: number | undefined,
  ): Promise<ParsedReply> {
    const address = formatRoute(route);
    if (!this.slowAddresses.has(address)) {
      const reply = await this.runPhysicalRead(plan, route, expectedLength);
      if (!isSilent(reply) || !this.wasTimeoutShortened(plan)) return reply;
    }
    const reply = await this.runPhysicalRead({ ...plan, timing: 'fixed' }, route, expectedLength);
    if (!isSilent(reply)) this.slowAddresses.add(address);
    return reply;
  }

  private wasTimeoutShortened({ timing, responseTimeoutMs }: ExchangePlan): boolean {
    const { settings, channel } = this.link;
    return (
      timing !== 'fixed' &&
      settings.getValue('adaptiveTiming') === ON &&
      channel.getLastExecutionTimeMs() < responseTimeoutMs - TIMEOUT_TOLERANCE_MS
    );
  }

  /** The measured size of an earlier response to the same request overrides `expectedLength`. */
  private async runPhysicalRead(
    plan: ExchangePlan,
    route: CanRoute,
    expectedLength: number | undefined,
  ): Promise<ParsedReply> {
    const requestKey = `${formatRoute(route)} ${formatHex(plan.payload)}`;
    const estimate =
      this.estimatesByRequest.get(requestKey) ??
      estimateResponse(route, plan.payload, expectedLength);
    const reply = estimate
      ? await this.runEstimatedRead(plan, route, estimate)
      : await this.runAttempt(plan);
    if (isComplete(reply)) this.estimatesByRequest.set(requestKey, measureResponse(route, reply));
    return reply;
  }

  /** Raises the estimate while it truncates the response, then falls back to `plan` itself. */
  private async runEstimatedRead(
    plan: ExchangePlan,
    route: CanRoute,
    firstEstimate: ResponseEstimate,
  ): Promise<ParsedReply> {
    let estimate: ResponseEstimate | null = firstEstimate;
    let reply: ParsedReply | undefined;
    for (let attempt = 0; estimate && attempt < MAX_ESTIMATE_COUNT; attempt += 1) {
      const isResponseCountUsable = this.responseCountSupport !== 'unsupported';
      const optimizedPlan = optimizePlan(plan, estimate, { isResponseCountUsable });
      const isProbe =
        optimizedPlan.responseCount !== null && this.responseCountSupport === 'untested';
      reply = isProbe
        ? await this.probeResponseCount(optimizedPlan)
        : await this.runAttempt(optimizedPlan, reply);
      if (isComplete(reply) || isSilent(reply) || reply.errorCode === 'busError') return reply;
      if (reply.errorCode === 'adapterUnsupported') this.responseCountSupport = 'unsupported';
      estimate = raiseEstimate(estimate, measureResponse(route, reply));
    }
    return this.runAttempt(plan, reply);
  }

  /** The response count is unsupported when a request fails with it and succeeds without it. */
  private async probeResponseCount(plan: ExchangePlan): Promise<ParsedReply> {
    const reply = await this.runAttempt(plan);
    if (isRequestAccepted(reply)) {
      this.responseCountSupport = 'supported';
      return reply;
    }
    const uncountedReply = await this.runAttempt({ ...plan, responseCount: null });
    if (reply.errorCode === 'adapterUnsupported' || isRequestAccepted(uncountedReply)) {
      this.responseCountSupport = 'unsupported';
    }
    return uncountedReply;
  }

  /** Resolves to `previousReply` when the module accepted that attempt and ignores this one. */
  private async runAttempt(plan: ExchangePlan, previousReply?: ParsedReply): Promise<ParsedReply> {
    const runPlan = (): Promise<ParsedReply> => runExchange(this.link, plan);
    let reply = await this.repeatWhileBusy(runPlan);
    if (!previousReply || !isRequestAccepted(previousReply)) return reply;
    if (isSilent(reply)) {
      await waitForDelay(this.link.clock, FLOW_CONTROL_EXPIRY_MS);
      reply = await this.repeatWhileBusy(runPlan);
    }
    return isSilent(reply) ? previousReply : reply;
  }

  private async repeatWhileBusy(exchange: () => Promise<ParsedReply>): Promise<ParsedReply> {
    const { clock } = this.link;
    const deadlineMs = clock.getMonotonicTimeMs() + PENDING_TIMEOUT_MS;
    let reply = await exchange();
    while (isBusy(reply) && clock.getMonotonicTimeMs() < deadlineMs) {
      await waitForDelay(clock, BUSY_REPEAT_DELAY_MS);
      reply = await exchange();
    }
    return reply;
  }
}
