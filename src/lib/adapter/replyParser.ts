import type { LinkErrorCode } from '../protocol/errors';
import { RESPONSE_CODES } from '../protocol/uds/responseCodes';
import type { EcuResponse } from './adapterDriver';
import { parseCanFrames } from './canFrames';
import { getFrameCapacity } from './isoTp/frameLayout';
import { countMissingBytes, type IsoTpMessage, reassembleMessages } from './isoTp/reassembly';
import { parsePreCanMessages } from './preCanMessages';
import { findErrorCode } from './replyLines';
import { getResponseCode, isPositiveResponse, isResponseTo } from './responseMatching';
import type { Route } from './route';

/** On K-line and J1850 these services answer in several messages that carry no total count. */
const MULTI_MESSAGE_SERVICE_IDS = [0x03, 0x06, 0x07, 0x09, 0x0a];

/** What the lines of a reply say about one request. */
export interface ParsedReply {
  lines: readonly string[];
  /** The complete, final responses, positive or negative. */
  responses: EcuResponse[];
  /** A response of which frames are missing. */
  incompleteMessage: IsoTpMessage | null;
  hasPendingFrame: boolean;
  /** A module sent "response pending" and no final response. */
  isPending: boolean;
  /** An addressed module sent a message that answers another request. */
  hasUnrelatedMessage: boolean;
  /** Set for error text and for a corrupt line, also beside a complete response. */
  errorCode: LinkErrorCode | null;
}

interface BusMessages {
  messages: EcuResponse[];
  incompleteMessages: IsoTpMessage[];
  hasCorruptLine: boolean;
}

export function parseReply(
  lines: readonly string[],
  route: Route,
  request: Uint8Array,
): ParsedReply {
  const { messages, incompleteMessages, hasCorruptLine } = parseBusMessages(lines, route);
  const errorCode = findErrorCode(lines) ?? (hasCorruptLine ? 'malformedResponse' : null);
  const responses = messages.filter(({ payload }) => isResponseTo(request, payload));
  const finalResponses = responses.filter(
    ({ payload }) => getResponseCode(payload) !== RESPONSE_CODES.responsePending,
  );
  const finishedSourceIds = finalResponses.map(({ sourceId }) => sourceId);
  const incompleteMessage =
    incompleteMessages.find(({ bytes }) => isResponseTo(request, Uint8Array.from(bytes))) ?? null;
  return {
    lines,
    responses:
      route.bus === 'can'
        ? selectCanResponses(finalResponses, incompleteMessage)
        : selectPreCanResponses(finalResponses, request, errorCode),
    incompleteMessage,
    hasPendingFrame: finalResponses.length < responses.length,
    isPending: responses.some(({ sourceId }) => !finishedSourceIds.includes(sourceId)),
    hasUnrelatedMessage: responses.length < messages.length,
    errorCode,
  };
}

function parseBusMessages(lines: readonly string[], route: Route): BusMessages {
  if (route.bus === 'preCan') {
    return { ...parsePreCanMessages(lines, route.protocol), incompleteMessages: [] };
  }
  const { frames, hasCorruptLine } = parseCanFrames(lines, route);
  const isoTpMessages = reassembleMessages(frames, getFrameCapacity(route));
  return {
    messages: isoTpMessages
      .filter((message) => countMissingBytes(message) === 0)
      .map(({ canId, bytes }) => ({ sourceId: canId, payload: Uint8Array.from(bytes) })),
    incompleteMessages: isoTpMessages.filter((message) => countMissingBytes(message) > 0),
    hasCorruptLine,
  };
}

/**
 * Keeps the latest response of each module. A negative response names no identifier and may
 * answer another request, so it is dropped when its module has begun a positive one.
 */
function selectCanResponses(
  responses: readonly EcuResponse[],
  incompleteMessage: IsoTpMessage | null,
): EcuResponse[] {
  const positiveResponses = responses.filter(isPositiveResponse);
  const acceptingIds = [
    incompleteMessage?.canId,
    ...positiveResponses.map(({ sourceId }) => sourceId),
  ];
  const candidates = responses.filter(
    (response) => positiveResponses.includes(response) || !acceptingIds.includes(response.sourceId),
  );
  return [...new Map(candidates.map((response) => [response.sourceId, response])).values()];
}

/** After an error a line may be lost, so only positive single-message responses are kept. */
function selectPreCanResponses(
  responses: EcuResponse[],
  request: Uint8Array,
  errorCode: LinkErrorCode | null,
): EcuResponse[] {
  if (errorCode === null) return responses;
  const [serviceId = 0] = request;
  return MULTI_MESSAGE_SERVICE_IDS.includes(serviceId) ? [] : responses.filter(isPositiveResponse);
}
