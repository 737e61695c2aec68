import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { calculateChecksum } from '@/lib/adapter/preCanMessages';
import { parseProtocolNumber } from '@/lib/adapter/protocolNumbers';
import { removeSpaces } from '@/lib/adapter/replyLines';
import { formatHexNumber, parseHex } from '@/lib/protocol/hex';
import { isCanProtocol, type ObdProtocol } from '@/lib/protocol/obdProtocol';

export const ENGINE_ADDRESS = { requestId: 0x7e0, responseId: 0x7e8 };

export interface ExpectedMessage {
  ecu: string | null;
  payload: string;
  supportedPids?: string[];
  dtcs?: string[];
  vin?: string;
  pidData?: Record<string, string>;
  milOn?: boolean;
  dtcCount?: number;
}

/** An entry of `field-cases.json`. */
export interface FieldCase {
  id: string;
  protocol: string | null;
  headersOn: boolean | null;
  autoFormatting?: boolean;
  requestHeader?: string;
  request: string;
  rawResponse: string;
  expected: {
    result: string;
    messages?: ExpectedMessage[];
    version?: string;
    vin?: string;
    service?: string;
    nrc?: string;
  };
}

export function loadFieldCases(dataDirectory: string): FieldCase[] {
  return JSON.parse(readFileSync(join(dataDirectory, 'field-cases.json'), 'utf8')) as FieldCase[];
}

export function getProtocol(fieldCase: FieldCase): ObdProtocol {
  return parseProtocolNumber(fieldCase.protocol ?? '') ?? 'can11Bit500k';
}

function addPreCanHeader(hex: string, protocol: ObdProtocol): string {
  const header =
    protocol === 'iso9141' ? '486B10' : `${formatHexNumber(0x80 + Math.ceil(hex.length / 2))}F110`;
  const hasWholeBytes = hex.length % 2 === 0;
  const checksum = hasWholeBytes ? calculateChecksum(parseHex(header + hex), protocol) : 0;
  return header + hex + formatHexNumber(checksum);
}

/** With headers off, a multi-frame message is a length line and lines numbered `0:`, `1:` and so on. */
function addMultiFrameHeaders(text: string): string {
  return text.replace(/^([0-9A-F]{3})\r0:/m, '7E81$1').replace(/^([0-9A-F]):/gm, '7E82$1');
}

/** The text that the same adapter would print with the app's settings: headers on, echo off. */
export function normalizeReply(fieldCase: FieldCase): string {
  const { headersOn, autoFormatting, rawResponse, request, expected } = fieldCase;
  const reply = rawResponse.replace(`${request}\r`, '');
  if (headersOn) return reply;
  const protocol = getProtocol(fieldCase);
  let responseId = ENGINE_ADDRESS.responseId - 1;

  const text = reply.replace(/^[0-9A-F ]{4,}$/gm, (line) => {
    const hex = removeSpaces(line);
    if (!isCanProtocol(protocol)) return addPreCanHeader(hex, protocol);

    responseId += 1;
    const unpaddedHex =
      expected.messages?.find(({ payload }) => hex.startsWith(payload))?.payload ?? hex;
    const pci = autoFormatting === false ? '' : formatHexNumber(unpaddedHex.length / 2);
    return formatHexNumber(responseId) + pci + hex;
  });
  return addMultiFrameHeaders(text);
}
