import { waitForDelay } from '../device/clock';
import { concatBytes } from '../protocol/bytes';
import { MalformedResponseError, NoResponseError } from '../protocol/errors';
import { parseCanFrames } from './canFrames';
import { type AdapterLink, type ExchangePlan, formatDataCommand } from './exchangePlan';
import {
  decodeFlowControl,
  encodeFlowControl,
  FLOW_STATUSES,
  type FlowControl,
  UNLIMITED_BLOCK_SIZE,
} from './isoTp/flowControl';
import { CAN_FRAME_LENGTH, getFrameCapacity } from './isoTp/frameLayout';
import { countMissingBytes } from './isoTp/reassembly';
import { segmentPayload } from './isoTp/segmentation';
import { assertNoErrorText } from './replyErrors';
import { type ParsedReply, parseReply } from './replyParser';
import { type CanRoute, formatRoute } from './route';
import { applyResponseTimeout } from './routeSettings';

/** Eight printed frames fit the 256-byte output buffer of version 1.4. */
const RECEIVE_BLOCK_SIZE = 8;
/** Short enough for the next frame to follow a flow control frame within the module's 1 s limit. */
const WAIT_MONITOR_DURATION_MS = 600;
const MAX_WAIT_MONITOR_COUNT = 8;

/** One request and its response with ISO-TP on the host. The adapter must be in raw mode. */
export class RawTransfer {
  constructor(
    private readonly link: AdapterLink,
    private readonly route: CanRoute,
    private readonly plan: ExchangePlan,
  ) {}

  async exchangeMessages(): Promise<ParsedReply> {
    return this.receiveResponse(await this.sendRequest());
  }

  /** Returns the reply to the last frame. */
  private async sendRequest(): Promise<string[]> {
    const { payload, responseCount, responseTimeoutMs, flowControlTimeoutMs } = this.plan;
    const { settings, clock } = this.link;
    const [firstFrame, ...remainingFrames] = segmentPayload(payload, getFrameCapacity(this.route));
    const lastFrame = remainingFrames[remainingFrames.length - 1];
    if (!lastFrame) return this.sendFrame(firstFrame, responseCount);

    await applyResponseTimeout(settings, flowControlTimeoutMs);
    let lines = await this.sendFrame(firstFrame, null);
    while (remainingFrames.length > 0) {
      const { blockSize, separationTimeMs } = await this.waitForFlowControl(lines);
      const frameCount = blockSize === UNLIMITED_BLOCK_SIZE ? remainingFrames.length : blockSize;
      for (const frame of remainingFrames.splice(0, frameCount)) {
        assertNoErrorText(lines);
        if (separationTimeMs > 0) await waitForDelay(clock, separationTimeMs);
        if (frame === lastFrame) await applyResponseTimeout(settings, responseTimeoutMs);
        lines = await this.sendFrame(frame, null);
      }
    }
    return lines;
  }

  /** Returns the flow control frame that lets the next block start, monitoring after "wait". */
  private async waitForFlowControl(lines: readonly string[]): Promise<FlowControl> {
    let flowControl = this.findLastFlowControl(lines);
    if (!flowControl) {
      this.link.channel.assertNoReset();
      assertNoErrorText(lines);
      throw new NoResponseError(`Module ${formatRoute(this.route)} sent no flow control frame`);
    }
    for (let monitorCount = 0; monitorCount < MAX_WAIT_MONITOR_COUNT; monitorCount += 1) {
      if (flowControl.flowStatus !== FLOW_STATUSES.wait) break;
      const monitoredLines = await this.link.channel.monitorBus(WAIT_MONITOR_DURATION_MS);
      flowControl = this.findLastFlowControl(monitoredLines) ?? flowControl;
    }
    if (flowControl.flowStatus === FLOW_STATUSES.continueToSend) return flowControl;
    throw new MalformedResponseError(
      `Module ${formatRoute(this.route)} ended the transfer with flowStatus ${flowControl.flowStatus}`,
    );
  }

  private findLastFlowControl(lines: readonly string[]): FlowControl | undefined {
    const { frames } = parseCanFrames(lines, this.route);
    return frames.flatMap(({ data }) => decodeFlowControl(data) ?? []).pop();
  }

  /** Requests block after block for as long as each arrives whole and the response is incomplete. */
  private async receiveResponse(lines: readonly string[]): Promise<ParsedReply> {
    const bytesPerFrame = getFrameCapacity(this.route) - 1;
    let reply = parseReply(lines, this.route, this.plan.payload);
    let expectedFrameCount = 1;
    while (reply.incompleteMessage?.frameCount === expectedFrameCount) {
      const missingFrameCount = Math.ceil(
        countMissingBytes(reply.incompleteMessage) / bytesPerFrame,
      );
      const blockLines = await this.sendFrame(
        encodeFlowControl(RECEIVE_BLOCK_SIZE),
        this.plan.responseCount === null ? null : Math.min(missingFrameCount, RECEIVE_BLOCK_SIZE),
      );
      reply = parseReply([...reply.lines, ...blockLines], this.route, this.plan.payload);
      expectedFrameCount += RECEIVE_BLOCK_SIZE;
    }
    return reply;
  }

  /** The firmware accepts a response count only after fewer than eight bytes, which it then pads. */
  private sendFrame(frameData: Uint8Array, responseCount: number | null): Promise<string[]> {
    const { extendedAddress } = this.route;
    const frame = concatBytes(extendedAddress ? [extendedAddress.requestByte] : [], frameData);
    const padding = new Uint8Array(CAN_FRAME_LENGTH - frame.length);
    const command =
      responseCount !== null && padding.length > 0
        ? formatDataCommand(frame, responseCount)
        : formatDataCommand(concatBytes(frame, padding), null);
    return this.link.channel.sendData(command, this.plan.commandTimeoutMs);
  }
}
