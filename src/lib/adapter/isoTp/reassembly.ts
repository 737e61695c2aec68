import { decodePci, FRAME_TYPES, SEQUENCE_NUMBER_MODULUS } from './frameLayout';

export interface CanFrame {
  canId: number;
  /** Starts with the PCI; an extended address is already removed. */
  data: Uint8Array;
}

/** A message is complete when `bytes` has `declaredLength` elements. */
export interface IsoTpMessage {
  canId: number;
  declaredLength: number;
  bytes: number[];
  frameCount: number;
}

export function countMissingBytes(message: IsoTpMessage): number {
  return message.declaredLength - message.bytes.length;
}

/**
 * Joins the possibly interleaved `frames` of several senders, in order of their first frames.
 * A lost or truncated frame leaves its message incomplete.
 */
export function reassembleMessages(
  frames: readonly CanFrame[],
  frameCapacity: number,
): IsoTpMessage[] {
  const messages: IsoTpMessage[] = [];
  const openMessages = new Map<number, IsoTpMessage>();

  for (const { canId, data } of frames) {
    const { frameType, parameter } = decodePci(data);
    const openMessage = openMessages.get(canId);
    if (frameType === FRAME_TYPES.single) {
      messages.push(startMessage(canId, parameter, data.subarray(1)));
    } else if (frameType === FRAME_TYPES.first) {
      const message = startMessage(canId, (parameter << 8) | (data[1] ?? 0), data.subarray(2));
      openMessages.set(canId, message);
      // ISO 15765-2 ignores a first frame whose payload would fit a single frame.
      if (message.declaredLength >= frameCapacity) messages.push(message);
    } else if (frameType === FRAME_TYPES.consecutive && openMessage) {
      if (isNextFrame(openMessage, data, frameCapacity)) appendData(openMessage, data.subarray(1));
      else openMessages.delete(canId);
    }
  }
  return messages;
}

function startMessage(canId: number, declaredLength: number, data: Uint8Array): IsoTpMessage {
  return { canId, declaredLength, bytes: [...data.subarray(0, declaredLength)], frameCount: 1 };
}

function isNextFrame(message: IsoTpMessage, frameData: Uint8Array, frameCapacity: number): boolean {
  const { bytes, frameCount } = message;
  if (decodePci(frameData).parameter !== frameCount % SEQUENCE_NUMBER_MODULUS) return false;

  const isFullFrame = frameData.length === frameCapacity;
  const surplusLength = frameData.length - 1 - countMissingBytes(message);
  if (surplusLength < 0) return isFullFrame;
  // Some modules send a short first frame. If it was truncated instead, padding would pass for
  // data, so such a message must end in a frame that is visibly unpadded.
  const hasShortFirstFrame = bytes.length < frameCount * (frameCapacity - 1) - 1;
  return !hasShortFirstFrame || (surplusLength === 0 && !isFullFrame);
}

function appendData(message: IsoTpMessage, data: Uint8Array): void {
  message.bytes.push(...data.subarray(0, countMissingBytes(message)));
  message.frameCount += 1;
}
