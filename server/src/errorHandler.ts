import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUS_CODES, type ErrorResponse } from '../../contract/errors.ts';
import { isDatabaseOutage } from './db/database.ts';
import { createUnavailableError, getErrorCode, HttpError } from './errors.ts';

const FIRST_SERVER_ERROR_STATUS = 500;

function convertToHttpError(error: Error): HttpError {
  if (error instanceof HttpError) return error;
  if (isDatabaseOutage(error)) return createUnavailableError('PostgreSQL', error);
  return new HttpError({ code: 'internalError', message: 'Unexpected error' }, { cause: error });
}

/** Omits the error message, in which PostgreSQL and SMTP servers can quote the user's data. */
function summarizeCause(cause: unknown): object {
  const stackLines = cause instanceof Error ? (cause.stack?.split('\n') ?? []) : [];
  return {
    causeName: cause instanceof Error ? cause.name : undefined,
    causeCode: getErrorCode(cause),
    stackFrames: stackLines.filter((line) => line.startsWith('    at ')),
  };
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  // Fastify sets `statusCode` on its own parsing, size and validation errors.
  if (error.statusCode !== undefined && error.statusCode < FIRST_SERVER_ERROR_STATUS) {
    const response: ErrorResponse = { code: 'invalidRequest', message: error.message };
    return reply.code(error.statusCode).send(response);
  }

  const { response, cause } = convertToHttpError(error);
  const statusCode = ERROR_STATUS_CODES[response.code];
  if (statusCode >= FIRST_SERVER_ERROR_STATUS) {
    request.log.error(summarizeCause(cause), response.message);
  }
  if (response.retryAfterSeconds !== undefined) {
    reply.header('retry-after', response.retryAfterSeconds);
  }
  return reply.code(statusCode).send(response);
}
