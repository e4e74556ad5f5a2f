import { z } from 'zod';

export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  invalid_state: 400,
  invalid_code: 401,
  unauthorized: 401,
  not_found: 404,
  not_connected: 409,
  purchase_in_use: 409,
  invalid_credentials: 422,
  invalid_purchase: 422,
  missing_scope: 422,
  quota_exceeded: 429,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

/** `code` is an `ErrorCode`. It is typed as a string so that an old app accepts a new code. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
