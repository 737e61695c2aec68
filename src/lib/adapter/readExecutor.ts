import { waitForDelay } from '../device/clock';
import { formatHex } from '../protocol/hex';
import { RESPONSE_CODES } from '../protocol/uds/responseCodes';
import { runExchange, runSlowExchange } from './exchange';
import type { AdapterLink, ExchangePlan } from './exchangePlan';
import { getFrameCapacity } from './isoTp/frameLayout';
import { countFrames } from './isoTp/segmentation';
import type { ParsedReply } from './replyParser';
import { getResponseCode } from './responseMatching';
import { formatRoute, isPhysicalRoute } from './route';

/** The response count is one hex digit. */
const MAX_RESPONSE_COUNT = 0xf;
/** Session control, tester present, and DTC lists, which are empty in most modules. */
const SHORT_RESPONSE_PATTERN = /^(10|3E|13|17|18|1902)/;
/** N_Bs of ISO 15765-2: a module that waits for flow control can ignore requests for this long. */
const FLOW_CONTROL_EXPIRY_MS = 1000;
const REPEAT_DELAY_MS = 250;
const MAX_BUSY_REPEAT_COUNT = 4;

function isComplete(reply: ParsedReply): boolean {
  return reply.responses.length > 0;
}

function isSilent(reply: ParsedReply): boolean {
  const hasMessage = isComplete(reply) || reply.isPending || reply.hasUnrelatedMessage;
  return !hasMessage && !reply.incompleteMessage && !reply.errorCode;
}

function isBusy({ responses }: ParsedReply): boolean {
  return responses.some(
    ({ payload }) => getResponseCode(payload) === RESPONSE_CODES.busyRepeatRequest,
  );
}

function isDamaged(reply: ParsedReply): boolean {
  const isCorrupt = reply.hasUnrelatedMessage || reply.errorCode === 'malformedResponse';
  return reply.incompleteMessage !== null || (isCorrupt && !isComplete(reply));
}

/**
 * Runs read-only requests. Since they are safe to repeat, it first tries a plan that saves
 * commands and waiting, and repeats the request without its assumptions when one was wrong.
 */
export class ReadExecutor {
  private responseCountSupport: 'untested' | 'supported' | 'unsupported' = 'untested';
  /** Requests whose optimized plan has lost a response. */
  private readonly unoptimizedRequestKeys = new Set<string>();

  constructor(private readonly link: AdapterLink) {}

  async runRead(
    plan: ExchangePlan,
    expectedResponseLength: number | undefined,
    isRawModeUsable: boolean,
  ): Promise<ParsedReply> {
    let reply = await this.runOptimized(plan, expectedResponseLength);
    if (isDamaged(reply)) {
      // Raw mode receives in blocks, which avoids both a full buffer and the adapter's flow control.
      const needsRawMode = reply.incompleteMessage !== null && isPhysicalRoute(plan.route);
      const isRawMode = plan.isRawMode || (needsRawMode && isRawModeUsable);
      this.link.settings.requestCheckpoint();
      reply = await this.repeatExchange({ ...plan, isRawMode }, reply);
    }
    if (reply.isPending) reply = await runSlowExchange(this.link, plan);
    for (let count = 0; isBusy(reply) && count < MAX_BUSY_REPEAT_COUNT; count += 1) {
      await waitForDelay(this.link.clock, REPEAT_DELAY_MS);
      reply = await runSlowExchange(this.link, plan);
    }
    return reply;
  }

  private async runOptimized(
    plan: ExchangePlan,
    expectedLength: number | undefined,
  ): Promise<ParsedReply> {
    const requestKey = `${formatRoute(plan.route)} ${formatHex(plan.payload)}`;
    const optimizedPlan = this.unoptimizedRequestKeys.has(requestKey)
      ? null
      : this.optimizePlan(plan, expectedLength);
    if (!optimizedPlan) return runExchange(this.link, plan);

    const isCountProbe =
      optimizedPlan.responseCount !== null && this.responseCountSupport === 'untested';
    const reply = await runExchange(this.link, optimizedPlan);
    if (isComplete(reply)) {
      if (isCountProbe) this.responseCountSupport = 'supported';
      return reply;
    }
    if (isSilent(reply) && !isCountProbe) return reply;

    const repeatedReply = await this.repeatExchange(plan, reply);
    if (
      reply.errorCode === 'adapterUnsupported' ||
      (isSilent(reply) && isComplete(repeatedReply))
    ) {
      this.responseCountSupport = 'unsupported';
    } else if (reply.isPending || reply.incompleteMessage) {
      this.unoptimizedRequestKeys.add(requestKey);
    }
    return repeatedReply;
  }

  /** Returns null when nothing can be saved. The number of functional responses is never known. */
  private optimizePlan(
    plan: ExchangePlan,
    expectedLength: number | undefined,
  ): ExchangePlan | null {
    const { route, payload } = plan;
    if (route.bus !== 'can' || !isPhysicalRoute(route)) return null;
    if (expectedLength === undefined) {
      const isSingleFrameExpected =
        !plan.isRawMode && SHORT_RESPONSE_PATTERN.test(formatHex(payload));
      return isSingleFrameExpected ? { ...plan, isSingleFrameExpected } : null;
    }
    const frameCount = countFrames(expectedLength, getFrameCapacity(route));
    const canCount =
      this.responseCountSupport !== 'unsupported' && frameCount <= MAX_RESPONSE_COUNT;
    return {
      ...plan,
      responseCount: canCount ? frameCount : null,
      isSingleFrameExpected: frameCount === 1,
    };
  }

  private async repeatExchange(
    plan: ExchangePlan,
    previousReply: ParsedReply,
  ): Promise<ParsedReply> {
    const reply = await runExchange(this.link, plan);
    const isModuleOccupied = previousReply.incompleteMessage !== null || previousReply.isPending;
    if (!isModuleOccupied || !isSilent(reply)) return reply;
    await waitForDelay(this.link.clock, FLOW_CONTROL_EXPIRY_MS);
    const lastReply = await runExchange(this.link, plan);
    return isSilent(lastReply) ? previousReply : lastReply;
  }
}
