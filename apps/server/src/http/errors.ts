import { ERROR_STATUS_CODES, type ErrorCode, errorResponseSchema } from '@cycling/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { UpstreamError } from './upstream';

export const ERROR_RESPONSES = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };
export const NO_CONTENT_RESPONSES = { 204: z.undefined(), ...ERROR_RESPONSES };

/** A failure that is reported to the client as `{ code, message }`. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSec: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterSec?: number) {
    super(message);
    this.name = 'HttpError';
    this.code = code;
    this.retryAfterSec = retryAfterSec;
  }
}

export function sendError(
  error: FastifyError | HttpError | UpstreamError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { message } = error;
  if (error instanceof HttpError) {
    if (error.retryAfterSec !== undefined) reply.header('retry-after', error.retryAfterSec);
    return reply.code(ERROR_STATUS_CODES[error.code]).send({ code: error.code, message });
  }
  if (error instanceof UpstreamError) {
    request.log.warn({ err: error }, 'upstream request failed');
    return reply.code(503).send({ code: 'unavailable', message });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ code: 'invalid_request', message });
  }
  request.log.error({ err: error }, 'request failed');
  return reply.code(500).send({ code: 'internal_error', message: 'internal server error' });
}
