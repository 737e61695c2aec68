import { OFF, ON } from './adapterSettings';
import {
  type AdapterLink,
  type ExchangePlan,
  formatDataCommand,
  maximizeTimeouts,
} from './exchangePlan';
import { RawTransfer } from './rawTransfer';
import { assertNoErrorText } from './replyErrors';
import { type ParsedReply, parseReply } from './replyParser';
import { runWithOneRetry } from './requestPolicy';
import { applyFlowControl, applyFraming, applyResponseTimeout, applyRoute } from './routeSettings';

/** P2* of ISO 14229-2: a module follows "response pending" with a message within this time. */
export const PENDING_TIMEOUT_MS = 5000;
const MAX_PENDING_MONITOR_COUNT = 6;

/** Applies the adapter settings that `plan` requires. Transmits nothing to the car. */
async function prepareAdapter({ settings }: AdapterLink, plan: ExchangePlan): Promise<void> {
  const { route } = plan;
  await settings.restoreReplyFormat();
  await applyRoute(settings, route);
  if (route.bus === 'can') {
    await applyFraming(settings, route, plan.isRawMode);
    if (!plan.isRawMode) await applyFlowControl(settings, route, plan.isSingleFrameExpected);
  }
  if (plan.timing !== 'unchanged') {
    await settings.applyOptionalValue('adaptiveTiming', plan.timing === 'adaptive' ? ON : OFF);
  }
  await applyResponseTimeout(settings, plan.responseTimeoutMs);
}

async function transferMessages(link: AdapterLink, plan: ExchangePlan): Promise<ParsedReply> {
  const { route, payload, responseCount, commandTimeoutMs } = plan;
  if (plan.isRawMode && route.bus === 'can') {
    return new RawTransfer(link, route, plan).exchangeMessages();
  }
  const command = formatDataCommand(payload, responseCount);
  return parseReply(await link.channel.sendData(command, commandTimeoutMs), route, payload);
}

/** Rejects when the adapter timed out, restarted or was interrupted before a complete response. */
async function transmitRequest(link: AdapterLink, plan: ExchangePlan): Promise<ParsedReply> {
  const reply = await transferMessages(link, plan);
  if (reply.responses.length > 0) return reply;
  link.channel.assertNoReset();
  if (reply.errorCode === 'adapterTimeout') assertNoErrorText(reply.lines);
  if (reply.hasUnrelatedMessage) link.settings.requestCheckpoint();
  return reply;
}

/** Adapters before version 2.1 return to the prompt while a response is still pending. */
async function monitorWhilePending(
  { channel }: AdapterLink,
  { route, payload }: ExchangePlan,
  firstReply: ParsedReply,
): Promise<ParsedReply> {
  let reply = firstReply;
  for (let monitorCount = 0; monitorCount < MAX_PENDING_MONITOR_COUNT; monitorCount += 1) {
    if (!reply.isPending || reply.incompleteMessage) break;
    const lines = await channel.monitorBus(PENDING_TIMEOUT_MS);
    reply = parseReply([...reply.lines, ...lines], route, payload);
    const isPendingRepeated = parseReply(lines, route, payload).isPending;
    if (!isPendingRepeated) break;
  }
  return reply;
}

/** Transmits the request once. */
export async function runExchange(link: AdapterLink, plan: ExchangePlan): Promise<ParsedReply> {
  await prepareAdapter(link, plan);
  return transmitRequest(link, plan);
}

/** Transmits the request once, on verified settings, and waits as long as the module may take. */
export async function runSlowExchange(link: AdapterLink, plan: ExchangePlan): Promise<ParsedReply> {
  const slowPlan = maximizeTimeouts(plan);
  link.settings.requestCheckpoint();
  await runWithOneRetry(async () => {
    await prepareAdapter(link, slowPlan);
    // Behind a gateway no other node acknowledges the frames that arrive during monitoring.
    await link.settings.applyOptionalValue('silentMonitoring', OFF);
  });
  return monitorWhilePending(link, slowPlan, await transmitRequest(link, slowPlan));
}
