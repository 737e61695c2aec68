import { LinkError, type LinkErrorCode, MalformedResponseError } from '../protocol/errors';
import type { EcuResponse } from './adapterDriver';
import { findErrorCode } from './replyLines';
import type { ParsedReply } from './replyParser';

function createReplyError(code: LinkErrorCode, lines: readonly string[]): LinkError {
  const message = `The adapter replied "${lines.join(' | ')}"`;
  return code === 'malformedResponse'
    ? new MalformedResponseError(message)
    : new LinkError(code, message);
}

export function assertNoErrorText(lines: readonly string[]): void {
  const errorCode = findErrorCode(lines);
  if (errorCode) throw createReplyError(errorCode, lines);
}

/**
 * Returns the complete responses in `reply`, also beside error text. Without one it throws the
 * error of `reply`, or returns an empty list when no module responded.
 */
export function extractResponses(reply: ParsedReply): EcuResponse[] {
  if (reply.responses.length > 0) return reply.responses;
  if (reply.errorCode) throw createReplyError(reply.errorCode, reply.lines);
  if (reply.incompleteMessage) {
    const { bytes, declaredLength } = reply.incompleteMessage;
    throw new MalformedResponseError(
      `Received ${bytes.length} of ${declaredLength} response bytes`,
    );
  }
  if (reply.hasUnrelatedMessage && !reply.isPending) {
    throw new MalformedResponseError(`Reply "${reply.lines.join(' | ')}" answers another request`);
  }
  return [];
}
