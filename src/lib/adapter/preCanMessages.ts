import { parseHex } from '../protocol/hex';
import type { ObdProtocol } from '../protocol/obdProtocol';
import type { EcuResponse } from './adapterDriver';
import { removeSpaces } from './replyLines';

/** Format or priority, target address, source address. */
const HEADER_LENGTH = 3;
const MAX_FIXED_FORMAT_PAYLOAD_LENGTH = 7;
const KWP_ADDRESSED_FORMAT_BIT = 0x80;
const KWP_LENGTH_MASK = 0x3f;
const J1850_CRC_POLYNOMIAL = 0x1d;

/** No status text of an ELM327 starts with a digit, and every response header does. */
const DATA_LINE_PATTERN = /^\d|^[0-9a-f]+$/i;
const WHOLE_BYTES_PATTERN = /^([0-9a-f]{2})+$/i;

/** The last byte of a message: CRC-8 on J1850, the sum modulo 256 on K-line. */
export function calculateChecksum(bytes: Uint8Array, protocol: ObdProtocol): number {
  if (!protocol.startsWith('j1850')) return bytes.reduce((sum, byte) => (sum + byte) & 0xff, 0);
  let crc = 0xff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = ((crc << 1) ^ (crc & 0x80 ? J1850_CRC_POLYNOMIAL : 0)) & 0xff;
    }
  }
  return crc ^ 0xff;
}

/** Parses K-line or J1850 messages, one a line. */
export function parsePreCanMessages(
  lines: readonly string[],
  protocol: ObdProtocol,
): { messages: EcuResponse[]; hasCorruptLine: boolean } {
  const dataLines = lines.map(removeSpaces).filter((line) => DATA_LINE_PATTERN.test(line));
  const messages = dataLines.flatMap((line) => parseMessage(line, protocol) ?? []);
  return { messages, hasCorruptLine: messages.length < dataLines.length };
}

function parseMessage(line: string, protocol: ObdProtocol): EcuResponse | null {
  if (!WHOLE_BYTES_PATTERN.test(line)) return null;
  const bytes = parseHex(line);
  const sourceId = bytes[HEADER_LENGTH - 1];
  const payload = protocol.startsWith('kwp2000')
    ? extractKwpPayload(bytes, protocol)
    : extractFixedFormatPayload(bytes, protocol);
  return sourceId !== undefined && payload?.length ? { sourceId, payload } : null;
}

function hasValidChecksum(bytes: Uint8Array, protocol: ObdProtocol): boolean {
  return calculateChecksum(bytes.subarray(0, -1), protocol) === bytes[bytes.length - 1];
}

function extractFixedFormatPayload(bytes: Uint8Array, protocol: ObdProtocol): Uint8Array | null {
  const payload = bytes.slice(HEADER_LENGTH, -1);
  const hasValidLength = payload.length <= MAX_FIXED_FORMAT_PAYLOAD_LENGTH;
  return hasValidLength && hasValidChecksum(bytes, protocol) ? payload : null;
}

/** The length is in the format byte or, when that holds zero, in a fourth header byte. */
function extractKwpPayload(bytes: Uint8Array, protocol: ObdProtocol): Uint8Array | null {
  const [formatByte = 0, , , lengthByte = 0] = bytes;
  if (!(formatByte & KWP_ADDRESSED_FORMAT_BIT)) return null;
  const inlineLength = formatByte & KWP_LENGTH_MASK;
  const payloadStart = inlineLength > 0 ? HEADER_LENGTH : HEADER_LENGTH + 1;
  const payloadEnd = payloadStart + (inlineLength > 0 ? inlineLength : lengthByte);

  // Some clones do not print the checksum.
  const isChecksumOmitted = bytes.length === payloadEnd;
  const isChecksumValid = bytes.length === payloadEnd + 1 && hasValidChecksum(bytes, protocol);
  return isChecksumOmitted || isChecksumValid ? bytes.slice(payloadStart, payloadEnd) : null;
}
