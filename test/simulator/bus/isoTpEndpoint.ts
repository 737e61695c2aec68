import { padBytes, splitBytes } from '../bytes';
import type { Bytes } from '../bytes';
import { LAST_OBD_MODE } from '../ecu/simulatedEcu';
import type { SimulatedEcu } from '../ecu/simulatedEcu';
import { ECU_RESPONSE_MS, FRAME_INTERVAL_MS } from '../linkModel';
import type { Scheduler } from '../scheduler';
import { FRAME_LENGTH, FrameType, getFrameType, is29BitId } from './canFrame';
import type { CanAddress, CanFrame, CanTarget } from './canFrame';

interface IncomingTransfer {
  payloadLength: number;
  payload: number[];
  frameCount: number;
  isFlowControlSent: boolean;
  earliestFrameTimeMs: number;
  deadlineMs: number;
}

interface OutgoingTransfer {
  frames: Bytes[];
  deadlineMs: number;
}

const TRANSFER_TIMEOUT_MS = 1000;
const MAX_SEPARATION_TIME_MS = 0x7f;
const DEFAULT_FLOW_CONTROL = { blockSize: 0, separationTimeMs: 0 };

function matchesTarget(frame: CanFrame, { id, addressByte }: CanTarget): boolean {
  const hasAddressByte = addressByte === undefined || frame.data[0] === addressByte;
  return frame.id === id && frame.is29Bit === is29BitId(id) && hasAddressByte;
}

/** ISO 15765-2 for one address of one ECU. A transfer that breaks a rule is silently abandoned. */
export class IsoTpEndpoint {
  private incoming: IncomingTransfer | null = null;
  private outgoing: OutgoingTransfer | null = null;

  constructor(
    private readonly address: CanAddress,
    private readonly ecu: SimulatedEcu,
    private readonly scheduler: Scheduler,
  ) {}

  receiveFrame(frame: CanFrame): void {
    const { request, functionalRequests = [] } = this.address;
    const target = [request, ...functionalRequests].find((entry) => matchesTarget(frame, entry));
    if (!target || this.ecu.isSilent) return;
    if (frame.data.length < FRAME_LENGTH && !this.ecu.definition.acceptsShortFrames) return;

    const data = frame.data.slice(target.addressByte === undefined ? 0 : 1);
    const frameType = getFrameType(data);
    const isFunctional = target !== request;
    if (frameType === FrameType.single) this.receiveSingleFrame(data, isFunctional);
    // A functional request is always a single frame.
    if (isFunctional) return;
    if (frameType === FrameType.first) this.receiveFirstFrame(data);
    if (frameType === FrameType.consecutive) this.receiveConsecutiveFrame(data);
    if (frameType === FrameType.flowControl) this.receiveFlowControl(data);
  }

  private receiveSingleFrame([length = 0, ...data]: Bytes, isFunctional: boolean): void {
    if (length === 0 || length > data.length) return;
    if (!isFunctional) this.incoming = null;
    this.deliverRequest(data.slice(0, length), isFunctional);
  }

  private receiveFirstFrame([control = 0, lengthLowByte = 0, ...payload]: Bytes): void {
    const payloadLength = ((control & 0x0f) << 8) | lengthLowByte;
    if (payloadLength <= this.getFrameCapacity()) return;
    this.incoming = {
      payloadLength,
      payload,
      frameCount: 0,
      isFlowControlSent: false,
      earliestFrameTimeMs: 0,
      deadlineMs: 0,
    };
    this.sendFlowControl(this.incoming);
  }

  private receiveConsecutiveFrame([control = 0, ...data]: Bytes): void {
    const transfer = this.incoming;
    this.incoming = null;
    if (!transfer || !this.isFrameExpected(transfer, control & 0x0f)) return;

    transfer.payload.push(...data);
    transfer.frameCount += 1;
    if (transfer.payload.length >= transfer.payloadLength) {
      this.deliverRequest(transfer.payload.slice(0, transfer.payloadLength), false);
      return;
    }
    const { blockSize, separationTimeMs } = this.ecu.definition.flowControl ?? DEFAULT_FLOW_CONTROL;
    transfer.earliestFrameTimeMs = this.ecu.getTimeMs() + separationTimeMs;
    transfer.deadlineMs = this.ecu.getTimeMs() + TRANSFER_TIMEOUT_MS;
    this.incoming = transfer;
    if (blockSize > 0 && transfer.frameCount % blockSize === 0) this.sendFlowControl(transfer);
  }

  private isFrameExpected(transfer: IncomingTransfer, sequenceNumber: number): boolean {
    const timeMs = this.ecu.getTimeMs();
    const isEarly = !this.scheduler.link.isInstant && timeMs < transfer.earliestFrameTimeMs;
    const isInSequence = sequenceNumber === (transfer.frameCount + 1) % 16;
    return transfer.isFlowControlSent && isInSequence && !isEarly && timeMs <= transfer.deadlineMs;
  }

  private sendFlowControl(transfer: IncomingTransfer): void {
    const { blockSize, separationTimeMs } = this.ecu.definition.flowControl ?? DEFAULT_FLOW_CONTROL;
    transfer.isFlowControlSent = false;
    this.scheduler.scheduleEvent(ECU_RESPONSE_MS, () => {
      transfer.isFlowControlSent = true;
      transfer.deadlineMs = this.ecu.getTimeMs() + TRANSFER_TIMEOUT_MS;
      this.sendFrame([FrameType.flowControl, blockSize, separationTimeMs]);
    });
  }

  private receiveFlowControl([control, blockSize = 0, separationTime = 0]: Bytes): void {
    const transfer = this.outgoing;
    this.outgoing = null;
    if (!transfer || this.ecu.getTimeMs() > transfer.deadlineMs) return;
    if (control !== FrameType.flowControl) return;

    const separationTimeMs = separationTime > MAX_SEPARATION_TIME_MS ? 0 : separationTime;
    const block = transfer.frames.slice(0, blockSize || undefined);
    const remainingFrames = transfer.frames.slice(block.length);
    this.sendBlock(block, Math.max(FRAME_INTERVAL_MS, separationTimeMs), remainingFrames);
  }

  private sendBlock([frame, ...block]: Bytes[], intervalMs: number, laterFrames: Bytes[]): void {
    if (!frame) {
      this.awaitFlowControl(laterFrames);
      return;
    }
    this.scheduler.scheduleEvent(intervalMs, () => {
      this.sendBlock(block, intervalMs, laterFrames);
      this.sendFrame(frame);
    });
  }

  private awaitFlowControl(frames: Bytes[]): void {
    this.outgoing = { frames, deadlineMs: this.ecu.getTimeMs() + TRANSFER_TIMEOUT_MS };
  }

  private deliverRequest(request: Bytes, isFunctional: boolean): void {
    if (this.address.servesObdOnly && (request[0] ?? 0) > LAST_OBD_MODE) return;
    this.outgoing = null;
    this.ecu.receiveRequest(request, isFunctional, (response) => this.sendResponse(response));
  }

  private sendResponse(response: Bytes): void {
    const capacity = this.getFrameCapacity();
    if (response.length <= capacity) {
      this.sendFrame([response.length, ...response]);
      return;
    }
    const chunks = splitBytes(response.slice(capacity - 1), capacity);
    this.awaitFlowControl(
      chunks.map((chunk, index) => [FrameType.consecutive | ((index + 1) % 16), ...chunk]),
    );
    const lengthBytes = [FrameType.first | (response.length >> 8), response.length & 0xff];
    this.sendFrame([...lengthBytes, ...response.slice(0, capacity - 1)]);
  }

  /** The payload bytes that fit a single or a consecutive frame. */
  private getFrameCapacity(): number {
    return FRAME_LENGTH - (this.address.response.addressByte === undefined ? 1 : 2);
  }

  private sendFrame(bytes: Bytes): void {
    const { id, addressByte } = this.address.response;
    const content = addressByte === undefined ? bytes : [addressByte, ...bytes];
    const data = padBytes(content, FRAME_LENGTH, this.ecu.definition.paddingByte);
    this.ecu.car.canFrames.emit({ id, is29Bit: is29BitId(id), data });
  }
}
