import { formatHex } from '../protocol/hex';
import type { ExchangePlan } from './exchangePlan';
import { getFrameCapacity } from './isoTp/frameLayout';
import { countFrames } from './isoTp/segmentation';
import type { ParsedReply } from './replyParser';
import { isFaultListRequest } from './requestPolicy';
import type { CanRoute } from './route';

/** The response count is one hex digit. */
const MAX_RESPONSE_COUNT = 0xf;
/** Session control and tester present. */
const SHORT_RESPONSE_PATTERN = /^(10|3E)/;

/** The expected size of a response. */
export interface ResponseEstimate {
  frameCount: number;
  hasPendingFrame: boolean;
}

/** A fault list is empty in most modules. */
function hasShortResponse(payload: Uint8Array): boolean {
  return SHORT_RESPONSE_PATTERN.test(formatHex(payload)) || isFaultListRequest(payload);
}

/** Returns null when nothing is known about the response. */
export function estimateResponse(
  route: CanRoute,
  payload: Uint8Array,
  expectedLength: number | undefined,
): ResponseEstimate | null {
  if (expectedLength === undefined && !hasShortResponse(payload)) return null;
  const frameCount = countFrames(expectedLength ?? 1, getFrameCapacity(route));
  return { frameCount, hasPendingFrame: false };
}

/** What `reply`, complete or cut short, shows about the response. */
export function measureResponse(route: CanRoute, reply: ParsedReply): ResponseEstimate {
  const length = reply.responses[0]?.payload.length ?? reply.incompleteMessage?.declaredLength ?? 1;
  const frameCount = countFrames(length, getFrameCapacity(route));
  return { frameCount, hasPendingFrame: reply.hasPendingFrame };
}

/** Returns an estimate that also covers `measured`, or null when `estimate` already does. */
export function raiseEstimate(
  estimate: ResponseEstimate,
  measured: ResponseEstimate,
): ResponseEstimate | null {
  const frameCount = Math.max(estimate.frameCount, measured.frameCount);
  const hasPendingFrame = estimate.hasPendingFrame || measured.hasPendingFrame;
  const isRaised = frameCount > estimate.frameCount || hasPendingFrame !== estimate.hasPendingFrame;
  return isRaised ? { frameCount, hasPendingFrame } : null;
}

/** Adaptive timing can cut off a slow module, and saves nothing when the count ends the wait. */
export function addResponseCount(plan: ExchangePlan, responseCount: number): ExchangePlan {
  if (responseCount > MAX_RESPONSE_COUNT) return plan;
  const isFixed = plan.timing === 'fixed' || hasShortResponse(plan.payload);
  return { ...plan, responseCount, timing: isFixed ? 'fixed' : 'unchanged' };
}

export function optimizePlan(
  plan: ExchangePlan,
  { frameCount, hasPendingFrame }: ResponseEstimate,
  { isResponseCountUsable }: { isResponseCountUsable: boolean },
): ExchangePlan {
  // In raw mode a response pauses after its first frame until the host sends flow control.
  const totalFrameCount = (plan.isRawMode ? 1 : frameCount) + (hasPendingFrame ? 1 : 0);
  const uncountedPlan: ExchangePlan = {
    ...plan,
    isSingleFrameExpected: totalFrameCount === 1,
    timing: hasPendingFrame ? 'fixed' : plan.timing,
  };
  return isResponseCountUsable ? addResponseCount(uncountedPlan, totalFrameCount) : uncountedPlan;
}
