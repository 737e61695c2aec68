import { parseHex } from '../protocol/hex';
import { CAN_FRAME_LENGTH } from './isoTp/frameLayout';
import type { CanFrame } from './isoTp/reassembly';
import { removeSpaces } from './replyLines';
import { type CanRoute, formatCanId } from './route';

/** Recordings of a 2018 Toyota Tundra have it in place of the module's own extended address. */
const TESTER_ADDRESS = 0xf1;
const FRAME_DATA_PATTERN = new RegExp(`^([0-9a-f]{2}){1,${CAN_FRAME_LENGTH}}$`, 'i');

/** Extracts the frames that the modules of `route` sent. Any other line is ignored. */
export function parseCanFrames(
  lines: readonly string[],
  route: CanRoute,
): { frames: CanFrame[]; hasCorruptLine: boolean } {
  const idDigitCount = formatCanId(route.responseId).length;
  const frames: CanFrame[] = [];
  let hasCorruptLine = false;

  for (const line of lines.map(removeSpaces)) {
    const canId = Number(`0x${line.slice(0, idDigitCount)}`);
    const isFromRoute = canId >= route.responseId && canId <= route.lastResponseId;
    if (!isFromRoute) continue;

    const dataHex = line.slice(idDigitCount);
    if (!FRAME_DATA_PATTERN.test(dataHex)) {
      hasCorruptLine = true;
      continue;
    }
    const data = parseHex(dataHex);
    if (!route.extendedAddress) {
      frames.push({ canId, data });
    } else if (data[0] === route.extendedAddress.responseByte || data[0] === TESTER_ADDRESS) {
      frames.push({ canId, data: data.subarray(1) });
    }
  }
  return { frames, hasCorruptLine };
}
