import { padBytes, splitBytes } from '../bytes';
import type { Bytes } from '../bytes';

/** The `ATSP` digits of the protocols that precede CAN. */
export const PreCanProtocol = {
  j1850Pwm: 1,
  j1850Vpw: 2,
  iso9141: 3,
  kwpSlowInit: 4,
  kwpFastInit: 5,
};

const HEADER_LENGTH = 3;
const FUNCTIONAL_HEADERS = { kwp: 0xc033f1, j1850Pwm: 0x616af1, other: 0x686af1 };
/** Removes the length bits of the format byte. */
const KWP_HEADER_MASK = 0xc0ffff;
const INFORMATION_RESPONSE_ID = 0x49;
const DTC_RESPONSE_IDS = [0x43, 0x47, 0x4a];
const DTC_BYTES_PER_MESSAGE = 6;
const INFORMATION_BYTES_PER_MESSAGE = 4;

function isKwp(protocol: number): boolean {
  return protocol === PreCanProtocol.kwpSlowInit || protocol === PreCanProtocol.kwpFastInit;
}

/** Whether an emission ECU takes the request. `header` is null for the adapter's default. */
export function isPreCanRequestValid(
  protocol: number,
  header: number | null,
  request: Bytes,
): boolean {
  const hasSeveralPids =
    (request[0] === 0x01 && request.length > 2) || (request[0] === 0x02 && request.length > 3);
  if (hasSeveralPids) return false;
  if (header === null) return true;
  if (isKwp(protocol)) return (header & KWP_HEADER_MASK) === FUNCTIONAL_HEADERS.kwp;
  if (protocol === PreCanProtocol.j1850Pwm) return header === FUNCTIONAL_HEADERS.j1850Pwm;
  return header === FUNCTIONAL_HEADERS.other;
}

/** Converts a response in its CAN layout to whole messages with header and checksum. */
export function createPreCanMessages(protocol: number, source: number, response: Bytes): Bytes[] {
  return splitResponse(response).map((payload) => {
    const header = isKwp(protocol)
      ? [0x80 | payload.length, 0xf1, source]
      : [protocol === PreCanProtocol.j1850Pwm ? 0x41 : 0x48, 0x6b, source];
    const message = [...header, ...payload];
    const isJ1850 = protocol <= PreCanProtocol.j1850Vpw;
    return [...message, isJ1850 ? computeCrc(message) : computeSum(message)];
  });
}

export function getMessagePayload(message: Bytes): Bytes {
  return message.slice(HEADER_LENGTH, -1);
}

function splitResponse(response: Bytes): Bytes[] {
  const [responseId = 0, infoType = 0] = response;
  if (DTC_RESPONSE_IDS.includes(responseId)) {
    const codes = response.length > 2 ? response.slice(2) : [0, 0];
    return splitBytes(codes, DTC_BYTES_PER_MESSAGE).map((chunk) => [
      responseId,
      ...padBytes(chunk, DTC_BYTES_PER_MESSAGE),
    ]);
  }
  if (responseId !== INFORMATION_RESPONSE_ID) return [response];

  const data = response.slice(infoType === 0 ? 2 : 3);
  const messageCount = Math.ceil(data.length / INFORMATION_BYTES_PER_MESSAGE);
  const leadingZeros = padBytes([], messageCount * INFORMATION_BYTES_PER_MESSAGE - data.length);
  const chunks = splitBytes([...leadingZeros, ...data], INFORMATION_BYTES_PER_MESSAGE);
  return chunks.map((chunk, index) => [responseId, infoType, index + 1, ...chunk]);
}

function computeSum(bytes: Bytes): number {
  return bytes.reduce((sum, byte) => sum + byte, 0) & 0xff;
}

/** SAE J1850 CRC-8: polynomial 1D, initial value FF, result inverted. */
function computeCrc(bytes: Bytes): number {
  let crc = 0xff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x80 ? (crc << 1) ^ 0x1d : crc << 1) & 0xff;
    }
  }
  return crc ^ 0xff;
}
