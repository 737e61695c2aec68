import { concatBytes } from '../../protocol/bytes';
import { encodePci, FRAME_TYPES, SEQUENCE_NUMBER_MODULUS } from './frameLayout';

export const MAX_PAYLOAD_LENGTH = 0xfff;

/** Every frame has one PCI byte, and a first frame has a second one. */
export function countFrames(payloadLength: number, frameCapacity: number): number {
  return payloadLength < frameCapacity ? 1 : Math.ceil((payloadLength + 1) / (frameCapacity - 1));
}

/** Splits `payload` into unpadded frames of at most `frameCapacity` bytes, PCI included. */
export function segmentPayload(
  payload: Uint8Array,
  frameCapacity: number,
): [Uint8Array, ...Uint8Array[]] {
  const { length } = payload;
  if (length < frameCapacity) {
    return [concatBytes([encodePci(FRAME_TYPES.single, length)], payload)];
  }

  const firstFramePci = [encodePci(FRAME_TYPES.first, length >> 8), length & 0xff];
  const firstDataLength = frameCapacity - firstFramePci.length;
  const dataLength = frameCapacity - 1;
  const consecutiveFrames: Uint8Array[] = [];
  for (let offset = firstDataLength; offset < length; offset += dataLength) {
    const sequenceNumber = (consecutiveFrames.length + 1) % SEQUENCE_NUMBER_MODULUS;
    const pci = encodePci(FRAME_TYPES.consecutive, sequenceNumber);
    consecutiveFrames.push(concatBytes([pci], payload.subarray(offset, offset + dataLength)));
  }
  return [concatBytes(firstFramePci, payload.subarray(0, firstDataLength)), ...consecutiveFrames];
}
