import { formatHex } from '../protocol/hex';
import type { ExchangePlan } from './exchangePlan';
import { getFrameCapacity } from './isoTp/frameLayout';
import { countFrames } from './isoTp/segmentation';
import type { ParsedReply } from './replyParser';
import type { CanRoute } from './route';

/** The response count is one hex digit. */
const MAX_RESPONSE_COUNT = 0xf;
/** Session control, tester present, and DTC lists, which are empty in most modules. */
const SHORT_RESPONSE_PATTERN = /^(10|3E|13|17|18|1902)/;

/** The frames that a request is expected to bring. */
export interface ResponseEstimate {
  frameCount: number;
  hasPendingFrame: boolean;
}

function hasShortResponse(payload: Uint8Array): boolean {
  return SHORT_RESPONSE_PATTERN.test(formatHex(payload));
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

export function optimizePlan(
  plan: ExchangePlan,
  { frameCount, hasPendingFrame }: ResponseEstimate,
  isResponseCountUsable: boolean,
): ExchangePlan {
  // In raw mode a response pauses after its first frame until the host sends flow control.
  const totalFrameCount = (plan.isRawMode ? 1 : frameCount) + (hasPendingFrame ? 1 : 0);
  const isCounted = isResponseCountUsable && totalFrameCount <= MAX_RESPONSE_COUNT;
  // Adaptive timing can cut off a slow module, and saves nothing when the count ends the wait.
  const needsFixedTiming = hasPendingFrame || (isCounted && hasShortResponse(plan.payload));
  const defaultTiming = isCounted && plan.timing === 'adaptive' ? 'unchanged' : plan.timing;
  return {
    ...plan,
    responseCount: isCounted ? totalFrameCount : null,
    isSingleFrameExpected: totalFrameCount === 1,
    timing: needsFixedTiming ? 'fixed' : defaultTiming,
  };
}
